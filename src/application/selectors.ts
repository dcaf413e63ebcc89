import memoizeOne from 'memoize-one';

import type { CleanupFacts } from '@/domain/cleanup';
import { dayOf, latestCredibleDay, type Day, type Instant } from '@/domain/day';
import { isOfKind, isUnfinishedItem, lastChanges, type Draft } from '@/domain/draft';
import { allows } from '@/domain/entitlement';
import {
  byPosition,
  isLeftForNextTime,
  whyListIsFull,
  type ActiveItem,
  type ListRow,
} from '@/domain/list';
import { penanceDay } from '@/domain/penanceDay';
import { retentionInForce, type Retention } from '@/domain/retention';
import { daysSince } from '@/domain/sinceLast';

import type { State } from './state';

// Every mounted screen asks for these at each change of state, and the time moves once a minute.
const daysAt = memoizeOne((now: Instant) => ({ today: dayOf(now), penanceDay: penanceDay(now) }));

export const selectToday = (state: State): Day => daysAt(state.now).today;

export const selectPenanceDay = (state: State): Day => daysAt(state.now).penanceDay;

export const selectPurchased = (state: State): boolean => allows(state.entitlement);

export const selectRetention = (state: State): Retention =>
  retentionInForce(state.settings.retention, state.entitlement);

/** Where the settings cannot be read, a phone that has a lock asks for it. */
export const selectLockOn = ({ settings, deviceHasLock }: State): boolean =>
  settings.appLock || (settings.inDoubt && deviceHasLock);

export const selectHistoryOn = (state: State): boolean =>
  state.settings.historyEnabled && selectPurchased(state);

/** The date that history contributes to the time since the last confession. */
export const selectHistoryDate = (state: State): Day | null =>
  selectHistoryOn(state) ? latestCredibleDay(state.recentDates, selectToday(state)) : null;

/** The date that Home counts from. */
export const selectLastConfession = (state: State): Day | null =>
  latestCredibleDay(
    [state.settings.lastConfessionMarkedAt, selectHistoryDate(state)],
    selectToday(state),
  );

export const selectDaysSince = (state: State): number | null =>
  daysSince(selectLastConfession(state), state.settings.manualEstimate, selectToday(state));

export const selectDraftOf = (state: State, recordId: string): Draft | undefined =>
  Object.values(state.drafts).find((draft) => draft.recordId === recordId);

const rowsByItems = new WeakMap<ActiveItem[], { draftsKey: string; rows: ListRow[] }>();

/** The same array for as long as the rows are the same, so typing a draft redraws no list. */
export function selectListRows({ active, drafts }: State): ListRow[] {
  const unsaved = Object.values(drafts).filter(isOfKind('item'));
  if (unsaved.length === 0) return active;
  const draftsKey = unsaved.map(({ id, position }) => id + position).join();
  const known = rowsByItems.get(active);
  if (known?.draftsKey === draftsKey) return known.rows;

  const edited = new Set(unsaved.map(({ recordId }) => recordId));
  const rows = [
    ...active.map((item): ListRow =>
      edited.has(item.id) ? { ...item, unsaved: 'changes' } : item,
    ),
    ...unsaved
      .filter(isUnfinishedItem)
      .map(({ id, position }): ListRow => ({ id, position, unsaved: 'item' })),
  ].sort(byPosition);
  rowsByItems.set(active, { draftsKey, rows });
  return rows;
}

/** "item 2" or "confessed item 1", as its row is numbered. */
export function selectItemName(state: State, id: string): string {
  const numberIn = (rows: { id: string }[]): number => rows.findIndex((row) => row.id === id) + 1;
  const number = numberIn(selectListRows(state));
  return number > 0 ? `item ${number}` : `confessed item ${numberIn(state.confessed)}`;
}

/** Why the new item of this id cannot be added, or null if it can. */
export function selectWhyListIsFull(state: State, id: string): string | null {
  const others = selectListRows(state).length - (id in state.drafts ? 1 : 0);
  return whyListIsFull(others + state.confessed.length);
}

/** The list's rows, each with its last change, saved or not. */
export function selectDatedRows(state: State): CleanupFacts['rows'] {
  const changes = lastChanges(state.active, Object.values(state.drafts));
  return selectListRows(state).flatMap((row) => {
    const change = changes.get(row.id);
    return change ? [{ ...row, changedAt: change.changedAt, changedOn: change.changedOn }] : [];
  });
}

export function selectCleanupFacts(state: State): CleanupFacts {
  const itemMarks = { ...state.itemMarks };
  // Until it is saved, an item has this mark in its form.
  for (const { id, form } of Object.values(state.drafts).filter(isUnfinishedItem)) {
    itemMarks[id] = { ...itemMarks[id], addedInModeOn: form.addedInModeOn };
  }
  return {
    rows: selectDatedRows(state),
    today: selectToday(state),
    wakingDay: selectPenanceDay(state),
    lastConfession: selectLastConfession(state),
    itemMarks,
    unreadableIds: state.unreadableIds,
  };
}

/** Whether an item's mark would keep it out of a confession made today. */
export const selectIsLeftForNextTime = (state: State, id: string): boolean =>
  id in state.itemMarks &&
  isLeftForNextTime(state.itemMarks[id], selectPenanceDay(state), selectToday(state));

export const selectHasUnstoredTyping = (state: State): boolean =>
  Object.keys(state.draftProblems).length > 0;
