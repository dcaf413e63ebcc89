import { acceptPastDay, laterDay } from '@/domain/day';
import { writtenBy } from '@/domain/list';
import { isLeftBlank, type PenanceForm } from '@/domain/penanceForm';
import { retentionWhenKeeping } from '@/domain/retention';

import type { Context } from '../context';
import { selectHistoryOn, selectRetention, selectToday } from '../selectors';
import { refreshHistory } from './history';
import { eraseItems, keepAsConfessed } from './list';
import type { PenanceActions } from './penance';

export type Cleanup = 'delete' | 'keep';

export interface ConfessionActions {
  /** Date, penance and cleanup all happen, or none does. */
  record(day: string, cleanup: Cleanup, penance: PenanceForm): Promise<void>;
  /** While it is open, reminders arrive in silence and a tap on one does nothing. */
  setModeOpen(open: boolean): void;
}

export function confessionActions(
  { store, device }: Context,
  penances: PenanceActions,
): ConfessionActions {
  return {
    record: (chosenDay, cleanup, penance) =>
      penances.saving(penance, async (transaction, writePenance) => {
        const state = transaction.state();
        const day = acceptPastDay(chosenDay, selectToday(state));

        if (!isLeftBlank(penance)) await writePenance({ assignedOn: day });
        await transaction.eraseDraft({ kind: 'penance' });

        const ids = writtenBy(state.active, day).map(({ id }) => id);
        const keeps = cleanup === 'keep' && ids.length > 0;
        await (keeps ? keepAsConfessed : eraseItems)(transaction, ids);

        await transaction.saveSettings({
          lastConfessionMarkedAt: laterDay(day, state.settings.lastConfessionMarkedAt),
          manualEstimate: null,
          ...(keeps && { retention: retentionWhenKeeping(selectRetention(state)) }),
        });
        if (selectHistoryOn(state)) {
          await transaction.tables.history.add(device.newId(), day);
          await refreshHistory(transaction);
        }
      }),

    setModeOpen: (inConfession) => store.setState({ inConfession }),
  };
}
