import { subMonths } from 'date-fns/subMonths';

import { dayOf, latestCredibleDay, type Day, type Instant } from '@/domain/day';
import { requireAccess } from '@/domain/entitlement';

import type { Context, Transaction } from '../context';
import { BATCH_SIZE, reread, withNextBatch, type Loaded, type Pager } from '../paging';
import type { HistoryTable } from '../ports/storage';
import { selectLastConfession, selectToday } from '../selectors';
import type { State } from '../state';

async function historyState(
  table: HistoryTable,
  loaded: Loaded<Day>,
  now: Instant,
): Promise<Pick<State, 'history' | 'recentDates'>> {
  const inLastYear = await table.countAfter(dayOf(subMonths(now, 12)));
  return { history: { ...loaded, inLastYear }, recentDates: loaded.rows.slice(0, BATCH_SIZE) };
}

export async function refreshHistory({ tables, state, set }: Transaction): Promise<void> {
  const loaded = await reread(state().history, tables.history.newest);
  set(await historyState(tables.history, loaded, state().now));
}

/** The kept date goes with the history date that it matches, and the latest one left succeeds it. */
async function eraseDates(
  transaction: Transaction,
  erase: (table: HistoryTable) => Promise<void>,
): Promise<void> {
  const { history } = transaction.tables;
  const { entitlement, settings } = transaction.state();
  requireAccess(entitlement);
  const keptDate = settings.lastConfessionMarkedAt;
  const wasListed = keptDate !== null && (await history.has(keptDate));
  await erase(history);
  await refreshHistory(transaction);
  if (!wasListed || (await history.has(keptDate))) return;
  const state = transaction.state();
  const lastConfessionMarkedAt = latestCredibleDay(state.recentDates, selectToday(state));
  await transaction.saveSettings({ lastConfessionMarkedAt });
}

export interface HistoryActions extends Pager {
  /** History then begins with the date that Home counts from. */
  turnOn(): Promise<void>;
  turnOff(dates: 'keep' | 'clear'): Promise<void>;
  remove(day: Day): Promise<void>;
  clear(): Promise<void>;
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
    remove: (day) => transact((transaction) => eraseDates(transaction, (all) => all.remove(day))),
    clear: () => transact((transaction) => eraseDates(transaction, (all) => all.clear())),

    turnOn: () =>
      transact(async (transaction) => {
        requireAccess(transaction.state().entitlement);
        const countedFrom = selectLastConfession(transaction.state());
        await transaction.saveSettings({ historyEnabled: true });
        if (countedFrom) await transaction.tables.history.add(device.newId(), countedFrom);
        await refreshHistory(transaction);
      }),

    turnOff: (dates) =>
      transact(async (transaction) => {
        if (dates === 'clear') await eraseDates(transaction, (all) => all.clear());
        const state = transaction.state();
        // Home goes on counting from the same date, unless the person has cleared the kept one.
        const lastConfessionMarkedAt =
          state.settings.lastConfessionMarkedAt &&
          (selectLastConfession(state) ?? state.settings.lastConfessionMarkedAt);
        await transaction.saveSettings({ historyEnabled: false, lastConfessionMarkedAt });
      }),
  };
}
