import { planReminders } from '@/domain/reminderPlan';

import type { Context } from '../context';
import { createQueue } from '../queue';
import { selectPurchased } from '../selectors';

export interface ReminderActions {
  caveat: string | null;
  /** Makes the phone's reminders match the database. Resolves to whether it managed to. */
  sync(): Promise<boolean>;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  openSettings: (() => Promise<void>) | null;
  /** The screens have acted on a tapped reminder. */
  clearTap(): void;
}

export function reminderActions({ memory, reminders, clock }: Context): ReminderActions {
  const inTurn = createQueue();

  async function refreshPermission(): Promise<void> {
    memory.setState({ permission: await reminders.permission() });
  }

  async function matchPlan(): Promise<boolean> {
    await refreshPermission();
    const existing = await reminders.list();
    const state = memory.getState();
    const plan = planReminders(selectPurchased(state) ? state.penances : [], clock.now());
    const wanted = state.permission === 'granted' ? plan.pending : [];
    const stale = [
      ...existing.pending.filter((id) => !wanted.some((reminder) => reminder.id === id)),
      ...existing.delivered.filter((id) => !plan.mayStay.includes(id)),
    ];
    const cancelled = await Promise.allSettled(stale.map((id) => reminders.cancel(id)));
    // All are scheduled again: after a force stop Android still lists alarms that are gone.
    const scheduled = await Promise.allSettled(
      wanted.map(({ at, id }) => reminders.schedule(at, id)),
    );
    return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
  }

  return {
    caveat: reminders.caveat,
    openSettings: reminders.openSettings,
    refreshPermission,

    sync: () =>
      inTurn(async () => {
        const matched = await matchPlan().catch(() => false);
        memory.setState({ schedulingFailed: !matched });
        return matched;
      }),

    async requestPermission() {
      memory.setState({ permission: await reminders.requestPermission() });
    },

    clearTap: () => memory.setState({ reminderTapped: false }),
  };
}
