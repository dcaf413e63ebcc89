import { subMonths } from 'date-fns/subMonths';

import { acceptPastDay, dayOf, latestCredibleDay, type Day, type Instant } from '@/domain/day';
import { THE_ESTIMATE } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';

import type { Context, Transaction } from '../context';
import { afterDateChange, type DateChange } from '../dateChanges';
import { BATCH_SIZE, reread, withNextBatch, type Loaded, type Pager } from '../paging';
import type { HistoryTable } from '../ports/storage';
import { selectHistoryOn, selectLastConfession, selectToday } from '../selectors';
import type { State } from '../state';
import { redatePenances } from './penance';

async function historyState(
  table: HistoryTable,
  loaded: Loaded<Day>,
  now: Instant,
): Promise<Pick<State, 'history' | 'recentDates'>> {
  const inLastYear = await table.countAfter(dayOf(subMonths(now, 12)));
  return { history: { ...loaded, inLastYear }, recentDates: loaded.rows.slice(0, BATCH_SIZE) };
}

async function refreshHistory({ tables, state, set }: Transaction): Promise<void> {
  const loaded = await reread(state().history, tables.history.newest);
  set(await historyState(tables.history, loaded, state().now));
}

/** The date takes the place of any estimate, and of its draft. */
export async function recordDate(transaction: Transaction, day: Day, id: string): Promise<void> {
  const state = transaction.state();
  const latest = latestCredibleDay([day, selectLastConfession(state)], selectToday(state));
  await transaction.saveSettings({ lastConfessionMarkedAt: latest, manualEstimate: null });
  await transaction.eraseDraft(THE_ESTIMATE);
  if (!selectHistoryOn(state)) return;
  await transaction.tables.history.add(id, day);
  await refreshHistory(transaction);
}

export interface HistoryActions extends Pager {
  changeDates(change: DateChange): Promise<void>;
  /** Moves the date that Home counts from, in history and on its penances too. */
  correctLastConfession(day: string): Promise<void>;
}

export function historyActions(context: Context): HistoryActions {
  const { memory, storage, transact, clock, device } = context;

  const load = (read: typeof reread): Promise<void> =>
    storage.read(async ({ history }) => {
      requireAccess(memory.getState().entitlement);
      const loaded = await read(memory.getState().history, history.newest);
      memory.setState(await historyState(history, loaded, clock.now()));
    });

  return {
    load: () => load(reread),
    loadMore: () => load(withNextBatch),

    changeDates: (change) =>
      transact(async (transaction) => {
        const { history } = transaction.tables;
        const before = transaction.state();
        if (change.erase || change.historyEnabled) requireAccess(before.entitlement);
        if (change.erase)
          await (change.erase === 'all' ? history.clear() : history.remove(change.erase));
        // History begins with the date that Home counts from.
        const countedFrom = change.historyEnabled && selectLastConfession(before);
        if (countedFrom) await history.add(device.newId(), countedFrom);
        const { historyEnabled, manualEstimate, lastConfessionMarkedAt } = afterDateChange(
          before,
          change,
        ).settings;
        await transaction.saveSettings({ historyEnabled, manualEstimate, lastConfessionMarkedAt });
        if (change.forget) await transaction.eraseDraft(THE_ESTIMATE);
        await refreshHistory(transaction);
      }),

    correctLastConfession: (picked) =>
      transact(async (transaction) => {
        const { history } = transaction.tables;
        const state = transaction.state();
        const day = acceptPastDay(picked, selectToday(state));
        const mistaken =
          selectLastConfession(state) ?? state.settings.lastConfessionMarkedAt ?? day;
        if (await history.remove(mistaken)) await history.add(device.newId(), day);
        await transaction.saveSettings({ lastConfessionMarkedAt: day });
        await redatePenances(transaction, mistaken, day);
        await refreshHistory(transaction);
      }),
  };
}
