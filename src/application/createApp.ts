import { createStore } from 'zustand/vanilla';

import { confessionActions, type ConfessionActions } from './actions/confession';
import { draftActions, type DraftActions } from './actions/drafts';
import { eraseActions, type EraseActions } from './actions/erase';
import { historyActions, type HistoryActions } from './actions/history';
import { journalActions, type JournalActions } from './actions/journal';
import { lifecycleActions, type LifecycleActions } from './actions/lifecycle';
import { listActions, type ListActions } from './actions/list';
import { lockActions, type LockActions } from './actions/lock';
import { modeActions, type ModeActions } from './actions/mode';
import { penanceActions, type PenanceActions } from './actions/penance';
import { purchaseActions, type PurchaseActions } from './actions/purchase';
import { reminderActions, type ReminderActions } from './actions/reminders';
import { revealActions, type RevealActions } from './actions/reveal';
import { settingsActions, type SettingsActions } from './actions/settings';
import { createContext, type Context } from './context';
import type { Ports } from './ports';
import { initialState } from './state';

type Shared = 'memory' | 'device' | 'clock' | 'showToast' | 'dismissToast' | 'attempt';

/** All that the screens can reach. */
export interface Application extends Pick<Context, Shared> {
  dayFirst: boolean;
  confession: ConfessionActions;
  drafts: DraftActions;
  erase: EraseActions;
  history: HistoryActions;
  journal: JournalActions;
  lifecycle: LifecycleActions;
  list: ListActions;
  lock: LockActions;
  mode: ModeActions;
  penance: PenanceActions;
  purchase: PurchaseActions;
  reminders: ReminderActions;
  reveal: RevealActions;
  settings: SettingsActions;
}

export function createApp(ports: Ports): Application {
  const { device, clock } = ports;
  const memory = createStore(() => initialState(clock.now(), device.phase()));
  const context = createContext(ports, memory);
  const reminders = reminderActions(context);
  const reveal = revealActions(context);
  const app = {
    ...context,
    dayFirst: clock.writesDayFirst(),
    confession: confessionActions(context, reminders),
    drafts: draftActions(context),
    erase: eraseActions(context, reminders),
    history: historyActions(context),
    journal: journalActions(context),
    list: listActions(context),
    lock: lockActions(context),
    mode: modeActions(context, reveal),
    penance: penanceActions(context, reminders),
    purchase: purchaseActions(context),
    reminders,
    reveal,
    settings: settingsActions(context),
  };
  return { ...app, lifecycle: lifecycleActions(context, app) };
}
