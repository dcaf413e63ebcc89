import type { ConfessionForm } from '@/domain/confession';
import { acceptPastDay, laterDay, type Day } from '@/domain/day';
import { draftKey } from '@/domain/draft';
import { writtenBy } from '@/domain/list';
import { isLeftBlank } from '@/domain/penanceForm';
import { retentionWhenKeeping } from '@/domain/retention';

import type { Context } from '../context';
import { selectHistoryOn, selectRetention, selectToday } from '../selectors';
import type { DraftActions } from './drafts';
import { refreshHistory } from './history';
import { eraseItems, keepAsConfessed } from './list';
import type { PenanceActions } from './penance';

const SLOT = { kind: 'confession' } as const;

export interface ConfessionActions {
  /** Date, penance and cleanup all happen, or none does. */
  record(form: ConfessionForm): Promise<void>;
  /** For a confession just made, which must not take the date of a draft left from another. */
  redateDraft(day: Day): void;
  /** While it is open, reminders arrive in silence and a tap on one does nothing. */
  setModeOpen(open: boolean): void;
}

export function confessionActions(
  { memory, device }: Context,
  penances: PenanceActions,
  drafts: DraftActions,
): ConfessionActions {
  return {
    record: (form) =>
      penances.saving(form, async (transaction, writePenance) => {
        const state = transaction.state();
        const day = acceptPastDay(form.day, selectToday(state));

        if (!isLeftBlank(form)) await writePenance({ assignedOn: day });
        await transaction.eraseDraft(SLOT);

        const ids = writtenBy(state.active, day).map(({ id }) => id);
        const keeps = form.cleanup === 'keep' && ids.length > 0;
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

    redateDraft(day) {
      const form = memory.getState().drafts[draftKey(SLOT)]?.form as ConfessionForm | undefined;
      if (form) drafts.write(SLOT, { ...form, day });
    },

    setModeOpen: (inConfession) => memory.setState({ inConfession }),
  };
}
