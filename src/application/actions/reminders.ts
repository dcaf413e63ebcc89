import { requireAccess } from '@/domain/entitlement';
import { setsNewReminder, type ReminderForm } from '@/domain/reminderForm';
import { planReminders } from '@/domain/reminderPlan';

import type { Context } from '../context';
import { createQueue } from '../queue';
import { selectPurchased } from '../selectors';

export interface ReminderActions {
  caveat: string | null;
  /** Makes the phone's reminders match the database. Resolves to whether it managed to. */
  sync(): Promise<boolean>;
  /** Before a form is saved: resolves to an id for a new reminder, or null if none may be set. */
  newIdIfPermitted(form: ReminderForm): Promise<string | null>;
  /** After penances have changed: syncs behind the screen, and says what could not be done. */
  followChange(form?: ReminderForm): void;
  requestPermission(): Promise<void>;
  openSettings: (() => Promise<void>) | null;
  /** The screens have acted on a tapped reminder. */
  clearTap(): void;
}

export function reminderActions(context: Context): ReminderActions {
  const { memory, notifier, withTimeout, clock, attempt, showToast } = context;
  const isPermitted = (): boolean => memory.getState().permission === 'granted';
  const inTurn = createQueue();

  async function refreshPermission(): Promise<void> {
    memory.setState({ permission: await withTimeout(notifier.permission()) });
  }

  async function matchPlan(): Promise<boolean> {
    await refreshPermission();
    const existing = await withTimeout(notifier.list());
    const state = memory.getState();
    const plan = planReminders(selectPurchased(state) ? state.penances : [], clock.now());
    const wanted = state.permission === 'granted' ? plan.upcoming : [];
    // Android's alarms run late. One that is due is left alone: setting it again would drop it.
    const mayStay = new Set([...plan.due, ...wanted.map(({ id }) => id)]);
    const stale = [
      ...existing.pending.filter((id) => !mayStay.has(id)),
      ...existing.delivered.filter((id) => !plan.due.includes(id)),
    ];
    const cancelled = await Promise.allSettled(stale.map((id) => withTimeout(notifier.cancel(id))));
    // All are scheduled again: after a force stop Android still lists alarms that are gone.
    const scheduled = await Promise.allSettled(
      wanted.map(({ at, id }) => withTimeout(notifier.schedule(at, id))),
    );
    return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
  }

  const sync = (): Promise<boolean> =>
    inTurn(async () => {
      const matched = await matchPlan().catch(() => false);
      memory.setState({ schedulingFailed: !matched });
      return matched;
    });

  return {
    caveat: notifier.caveat,
    openSettings: notifier.openSettings,
    sync,

    async newIdIfPermitted(form) {
      if (setsNewReminder(form)) {
        requireAccess(memory.getState().entitlement);
        await attempt(refreshPermission());
      }
      return isPermitted() ? context.device.newId() : null;
    },

    followChange(form) {
      const isNew = !!form && setsNewReminder(form);
      if (isNew && !isPermitted())
        showToast('Notifications are off. Saved without a new reminder.');
      const ifUnmatched = isNew
        ? 'The penance is saved, but its reminder could not be set.'
        : 'The change is saved, but reminders could not be updated.';
      void sync().then((matched) => matched || showToast(ifUnmatched));
    },

    async requestPermission() {
      memory.setState({ permission: await withTimeout(notifier.requestPermission()) });
    },

    clearTap: () => memory.setState({ reminderTapped: false }),
  };
}
