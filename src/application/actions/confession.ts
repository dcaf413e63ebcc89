import { planCleanup } from '@/domain/cleanup';
import { confessionForm, type ConfessionForm, type ConfessionOrigin } from '@/domain/confession';
import { acceptPastDay } from '@/domain/day';
import type { DraftSlot } from '@/domain/draft';
import { NEXT_SAVE } from '@/domain/list';
import { blankPenance } from '@/domain/penance';
import { isLeftBlank } from '@/domain/penanceForm';
import { retentionWhenKeeping } from '@/domain/retention';

import type { Context, Transaction } from '../context';
import { selectCleanupFacts, selectRetention, selectToday } from '../selectors';
import { recordDate } from './history';
import { eraseMarks, markItem } from './itemMarks';
import { eraseItems, keepAsConfessed } from './list';
import { endMode } from './mode';
import { writePenanceForm } from './penance';
import type { ReminderActions } from './reminders';

async function cleanUpList(transaction: Transaction, form: ConfessionForm): Promise<void> {
  const state = transaction.state();
  const plan = planCleanup(form, selectCleanupFacts(state));
  for (const [id, { leftThrough }] of Object.entries(state.itemMarks)) {
    // An unfinished item that was emptied leaves its mark, in case it is typed again.
    if (!plan.some((row) => row.id === id)) await eraseMarks(transaction, [id]);
    else if (leftThrough === NEXT_SAVE)
      await markItem(transaction, id, { leftThrough: selectToday(state) });
  }
  const ids = plan.filter(({ reasonToStay }) => !reasonToStay).map(({ id }) => id);
  if (form.cleanup === 'delete' || ids.length === 0) return eraseItems(transaction, ids);
  await keepAsConfessed(transaction, ids);
  const retention = retentionWhenKeeping(selectRetention(state));
  if (retention !== selectRetention(state)) await transaction.saveSettings({ retention });
}

export interface ConfessionActions {
  /** A new form, which notes the list as it now stands. */
  begin(origin: ConfessionOrigin): ConfessionForm;
  /** Finds the items that cannot be read, which the cleanup leaves. */
  findUnreadable(): Promise<void>;
  /** Date, penance and cleanup all happen, or none does. */
  record(slot: DraftSlot<'confession'>, form: ConfessionForm): Promise<void>;
}

export function confessionActions(
  { memory, storage, transact, device, clock }: Context,
  reminders: ReminderActions,
): ConfessionActions {
  async function findUnreadable(): Promise<void> {
    const ids = await storage.read(({ items }) => items.damagedIds());
    if (ids.length > 0)
      memory.setState({ unreadableIds: [...memory.getState().unreadableIds, ...ids] });
  }

  return {
    findUnreadable,

    begin(origin) {
      const state = { ...memory.getState(), now: clock.now() };
      const { readWhole } = state.modeProgress;
      return confessionForm(origin, selectRetention(state), selectCleanupFacts(state), readWhole);
    },

    async record(slot, form) {
      const reminderId = await reminders.newIdIfPermitted(form);
      await findUnreadable();
      await transact(async (transaction) => {
        const day = acceptPastDay(form.day, selectToday(transaction.state()));
        if (!isLeftBlank(form)) {
          await writePenanceForm(transaction, blankPenance(slot.id, day), form, reminderId);
        }
        await cleanUpList(transaction, form);
        await recordDate(transaction, day, device.newId());
        await transaction.eraseDraft(slot.id);
        await endMode(transaction);
        transaction.set({ lastRecordedDay: day });
      });
      reminders.followChange(form);
    },
  };
}
