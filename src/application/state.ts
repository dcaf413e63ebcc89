import type { Day, Instant } from '@/domain/day';
import type { Draft } from '@/domain/draft';
import { FREE_TIER, type Entitlement } from '@/domain/entitlement';
import type { EntryStub } from '@/domain/journal';
import type { ActiveItem, ConfessedItem, ItemMarks } from '@/domain/list';
import type { Penance } from '@/domain/penance';
import type { Refusal } from '@/domain/refusal';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { UNBEGUN, type ModeProgress } from '@/domain/stepping';

import type { Loaded } from './paging';
import type { Phase } from './ports/device';
import type { Permission } from './ports/reminders';
import type { StorageFault } from './ports/storage';

/** How an editor's Save stands. It is held here so that it outlasts the lock screen. */
export type Submission = 'busy' | 'done' | { problem: string; field?: Refusal['field'] };

/**
 * Where the person is among the dark screens. Confession Mode is open in the first two: After
 * Confession lies over it, so that Cancel returns there.
 */
export type DarkStage = 'mode' | 'afterConfession' | 'closing';

export interface MaskedRecord {
  /** The same item on two screens is never revealed on both. */
  screen: 'list' | 'mode' | 'review' | 'nextTime' | 'journal';
  id: string;
  /** All of a long journal entry, and not only its beginning. */
  whole?: boolean;
}

export interface Revealed extends MaskedRecord {
  text: string;
  isCut?: boolean;
}

/** What the person has written or chosen. Delete everything puts all of it back to `EMPTY`. */
export interface PersonalState {
  settings: Settings;
  active: ActiveItem[];
  confessed: ConfessedItem[];
  itemMarks: Record<string, ItemMarks>;
  penances: Penance[];
  drafts: Record<string, Draft>;
  /** For each draft whose last change is only in memory, the reason. */
  draftProblems: Record<string, string>;
  hasDamagedDraft: boolean;
  /** A read or a write has met damage since the file was opened. */
  metDamage: boolean;
  submissions: Record<string, Submission>;
  /** Records deleted since the app started. An editor that is still open on one stores nothing. */
  deletedIds: ReadonlySet<string>;
  modeProgress: ModeProgress;
  /** The records whose words could not be read when that was last tried. */
  unreadableIds: string[];
  /** The date that After Confession last saved, for its closing page. */
  lastRecordedDay: Day | null;
  /** New at each save, for the Penance screen to scroll to. */
  lastSavedPenance: { id: string } | null;
  /** The one text that is showing, until anything interrupts it. */
  revealed: Revealed | null;
  /** The newest few dates in history. */
  recentDates: Day[];
  /** Null until their screens are first opened. */
  journal: Loaded<EntryStub> | null;
  history: (Loaded<Day> & { inLastYear: number }) | null;
}

export interface State extends PersonalState {
  status: 'opening' | 'ready' | StorageFault;
  phase: Phase;
  /** Moves on each minute, so that screens follow the clock. */
  now: Instant;
  entitlement: Entitlement;
  locked: boolean;
  deviceHasLock: boolean;
  darkStage: DarkStage | null;
  permission: Permission;
  schedulingFailed: boolean;
  reminderTapped: boolean;
  /** The phone has changed time zone, and the app has not yet reloaded into it. */
  zoneIsBehind: boolean;
  /** A short message for a toast. Never holds anyone's words. */
  toast: { text: string } | null;
}

export const EMPTY: PersonalState = {
  settings: DEFAULT_SETTINGS,
  active: [],
  confessed: [],
  itemMarks: {},
  penances: [],
  drafts: {},
  draftProblems: {},
  hasDamagedDraft: false,
  metDamage: false,
  submissions: {},
  deletedIds: new Set(),
  modeProgress: UNBEGUN,
  unreadableIds: [],
  lastRecordedDay: null,
  lastSavedPenance: null,
  revealed: null,
  recentDates: [],
  journal: null,
  history: null,
};

export function initialState(now: Instant, phase: Phase): State {
  return {
    ...EMPTY,
    status: 'opening',
    phase,
    now,
    entitlement: FREE_TIER,
    locked: false,
    deviceHasLock: true,
    darkStage: null,
    permission: 'granted',
    schedulingFailed: false,
    reminderTapped: false,
    zoneIsBehind: false,
    toast: null,
  };
}
