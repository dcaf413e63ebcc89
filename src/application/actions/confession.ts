import { leftAfter, planCleanup } from '@/domain/cleanup';
import { confessionForm, type ConfessionForm, type ConfessionOrigin } from '@/domain/confession';
import { acceptPastDay, latestCredibleDay, type Day } from '@/domain/day';
import { isOfKind, type DraftSlot } from '@/domain/draft';
import { blankPenance } from '@/domain/penance';
import { isLeftBlank } from '@/domain/penanceForm';
import { retentionWhenKeeping } from '@/domain/retention';

import type { Context, Transaction } from '../context';
import {
  selectCleanupFacts,
  selectHistoryOn,
  selectLastConfession,
  selectRetention,
  selectToday,
} from '../selectors';
import { refreshHistory } from './history';
import { eraseItems, keepAsConfessed } from './list';
import { endMode } from './mode';
import { redatePenances, writePenanceForm } from './penance';
import type { ReminderActions } from './reminders';

async function cleanUpList(transaction: Transaction, form: ConfessionForm): Promise<void> {
  const state = transaction.state();
  const facts = selectCleanupFacts(state);
  const plan = planCleanup(form, facts);
  const ids = plan.filter(({ stays }) => !stays).map(({ id }) => id);
  await transaction.saveSettings({ leftOn: leftAfter(plan, facts) });
  if (form.cleanup === 'delete' || ids.length === 0) return eraseItems(transaction, ids);
  await keepAsConfessed(transaction, ids);
  await transaction.saveSettings({ retention: retentionWhenKeeping(selectRetention(state)) });
}

/** What a waiting draft says was confessed was said before this confession, and may not hold. */
async function withdrawDraftsClaims({ state, saveDraft }: Transaction): Promise<void> {
  for (const draft of Object.values(state().drafts).filter(isOfKind('confession'))) {
    await saveDraft({ ...draft, form: { ...draft.form, coversAllOn: null, chosenToCover: {} } });
  }
}

async function moveLastConfession(transaction: Transaction, day: Day, id: string): Promise<void> {
  const { history } = transaction.tables;
  const mistaken = selectLastConfession(transaction.state());
  if (!mistaken) return;
  if (await history.has(mistaken)) {
    await history.remove(mistaken);
    await history.add(id, day);
    await refreshHistory(transaction);
  }
  await redatePenances(transaction, mistaken, day);
  await transaction.saveSettings({ lastConfessionMarkedAt: null });
}

async function recordDate(transaction: Transaction, day: Day, historyId: string): Promise<void> {
  const state = transaction.state();
  const latest = latestCredibleDay([day, selectLastConfession(state)], selectToday(state));
  await transaction.saveSettings({ lastConfessionMarkedAt: latest, manualEstimate: null });
  if (!selectHistoryOn(state)) return;
  await transaction.tables.history.add(historyId, day);
  await refreshHistory(transaction);
}

export interface ConfessionActions {
  /** A new form, which notes the list as it now stands. */
  begin(origin: ConfessionOrigin): ConfessionForm;
  /**
   * Date, penance and cleanup all happen, or none does. With `corrects`, the date takes the place
   * of the one that the app counts from.
   */
  record(slot: DraftSlot<'confession'>, form: ConfessionForm, corrects?: boolean): Promise<void>;
}

export function confessionActions(
  { memory, transact, device, clock }: Context,
  reminders: ReminderActions,
): ConfessionActions {
  return {
    begin(origin) {
      const state = { ...memory.getState(), now: clock.now() };
      return confessionForm(
        origin,
        selectRetention(state),
        selectCleanupFacts(state),
        state.unreadableIds,
      );
    },

    async record(slot, form, corrects) {
      const mayNotify = await reminders.checkPermissionFor(form);
      await transact(async (transaction) => {
        const day = acceptPastDay(form.day, selectToday(transaction.state()));
        if (!isLeftBlank(form)) {
          const means = { mayNotify, newId: device.newId };
          await writePenanceForm(transaction, blankPenance(slot.id, day), form, means);
        }
        await cleanUpList(transaction, form);
        await withdrawDraftsClaims(transaction);
        if (corrects) await moveLastConfession(transaction, day, device.newId());
        await recordDate(transaction, day, device.newId());
        await transaction.eraseDraft(slot.id);
        await endMode(transaction);
        transaction.set({ lastRecordedDay: day });
      });
      reminders.followChange(form);
    },
  };
}
