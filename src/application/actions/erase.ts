import { requireConfirmationWord } from '@/domain/erasure';

import type { Context } from '../context';
import { EMPTY } from '../state';
import type { ReminderActions } from './reminders';

export interface EraseActions {
  /** Keeps only the unlock. It needs no free space, and no database that will open. */
  everything(confirmation: string): Promise<void>;
}

export function eraseActions(
  { memory, storage, transact, showToast }: Context,
  reminders: ReminderActions,
): EraseActions {
  return {
    async everything(confirmation) {
      requireConfirmationWord(confirmation);
      const settings = { ...EMPTY.settings, onboardingDone: true };
      await storage.erase(() => memory.setState({ ...EMPTY, settings }));
      // The words are gone by now. If this write fails, it costs only a second welcome.
      const [cancelled] = await Promise.all([
        reminders.sync(),
        Promise.allSettled([
          transact(({ saveSettings }) => saveSettings({ onboardingDone: true })),
        ]),
      ]);
      showToast(
        cancelled
          ? 'Everything has been deleted.'
          : 'Deleted, but a reminder could not be cancelled. The app will try again.',
      );
    },
  };
}
