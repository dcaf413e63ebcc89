import { planCleanup } from '@/domain/cleanup';
import type { ConfessionForm } from '@/domain/confession';
import { acceptPastDay, latestCredibleDay, type Day } from '@/domain/day';
import type { DraftSlot } from '@/domain/draft';
import { blankPenance } from '@/domain/penance';
import { isLeftBlank } from '@/domain/penanceForm';
import { retentionWhenKeeping } from '@/domain/retention';

import type { Context, Transaction } from '../context';
import {
  cleanupFacts,
  selectHistoryOn,
  selectLastConfession,
  selectRetention,
  selectToday,
} from '../selectors';
import { MODE_UNBEGUN } from '../state';
import { refreshHistory } from './history';
import { eraseItems, keepAsConfessed } from './list';
import { writePenanceForm } from './penance';
import type { ReminderActions } from './reminders';

export interface RecordOptions {
  /** The form was left as a draft, and opened again. */
  resumed?: boolean;
  /** The date is a correction of the one that the app counts from. */
  corrects?: boolean;
}

async function cleanUpList(
  transaction: Transaction,
  form: ConfessionForm,
  resumedDraftId: string | null,
): Promise<void> {
  const state = transaction.state();
  const rows = planCleanup(form, cleanupFacts(state, resumedDraftId));
  const ids = rows.filter(({ stays }) => !stays).map(({ id }) => id);
  if (form.cleanup === 'delete' || ids.length === 0) return eraseItems(transaction, ids);
  await keepAsConfessed(transaction, ids);
  await transaction.saveSettings({ retention: retentionWhenKeeping(selectRetention(state)) });
}

async function withdrawLastConfession(transaction: Transaction): Promise<void> {
  const mistaken = selectLastConfession(transaction.state());
  if (mistaken) await transaction.tables.history.remove(mistaken);
  await transaction.saveSettings({ lastConfessionMarkedAt: null });
  await refreshHistory(transaction);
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
  /** Date, penance and cleanup all happen, or none does. */
  record(slot: DraftSlot<'confession'>, form: ConfessionForm, how?: RecordOptions): Promise<void>;
  /** While it is true, reminders arrive in silence and a tap on one does nothing. */
  setInConfession(inConfession: boolean): void;
  /** Moves on from the last row of Confession Mode to the closing words. */
  reachClosingWords(): void;
}

export function confessionActions(
  { memory, transact, device }: Context,
  reminders: ReminderActions,
): ConfessionActions {
  return {
    async record(slot, form, { resumed, corrects } = {}) {
      const mayNotify = await reminders.checkPermissionFor(form);
      await transact(async (transaction) => {
        const day = acceptPastDay(form.day, selectToday(transaction.state()));
        if (!isLeftBlank(form)) {
          const means = { mayNotify, newId: device.newId };
          await writePenanceForm(transaction, blankPenance(slot.id, day), form, means);
        }
        await cleanUpList(transaction, form, resumed ? slot.id : null);
        if (corrects) await withdrawLastConfession(transaction);
        await recordDate(transaction, day, device.newId());
        await transaction.eraseDraft(slot.id);
        transaction.set({ lastRecordedDay: day });
      });
      reminders.followChange(form);
    },

    setInConfession: (inConfession) =>
      memory.setState({ inConfession, ...(!inConfession && { modeProgress: MODE_UNBEGUN }) }),

    reachClosingWords: () =>
      memory.setState(({ modeProgress }) => ({ modeProgress: { ...modeProgress, closed: true } })),
  };
}
