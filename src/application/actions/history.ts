import { subMonths } from 'date-fns/subMonths';

import { dayOf, type Day, type Instant } from '@/domain/day';
import { requireAccess } from '@/domain/entitlement';

import type { Context, Transaction } from '../context';
import { reread, withNextPage, type Page, type Pager } from '../paging';
import type { HistoryTable } from '../ports/storage';
import type { State } from '../state';

async function summarised(
  table: HistoryTable,
  page: Page<Day>,
  now: Instant,
): Promise<Pick<State, 'history' | 'latestInHistory'>> {
  const inLastYear = await table.countAfter(dayOf(subMonths(now, 12)));
  return { history: { ...page, inLastYear }, latestInHistory: page.rows[0] ?? null };
}

export async function refreshHistory({ tables, state, set }: Transaction): Promise<void> {
  const page = await reread(state().history, tables.history.newest);
  set(await summarised(tables.history, page, state().now));
}

export interface HistoryActions extends Pager {
  remove(day: Day): Promise<void>;
  clear(): Promise<void>;
}

export function historyActions({ memory, storage, transact, clock }: Context): HistoryActions {
  const load = (read: typeof reread): Promise<void> =>
    storage.read(async ({ history }) => {
      requireAccess(memory.getState().entitlement);
      const page = await read(memory.getState().history, history.newest);
      memory.setState(await summarised(history, page, clock.now()));
    });

  /** The kept date is forgotten with the history date that it matches. */
  const forget = (erase: (table: HistoryTable) => Promise<void>): Promise<void> =>
    transact(async (transaction) => {
      const { history } = transaction.tables;
      const { entitlement, settings } = transaction.state();
      requireAccess(entitlement);
      const keptDate = settings.lastConfessionMarkedAt;
      const wasListed = keptDate !== null && (await history.has(keptDate));
      await erase(history);
      if (wasListed && !(await history.has(keptDate))) {
        await transaction.saveSettings({ lastConfessionMarkedAt: null });
      }
      await refreshHistory(transaction);
    });

  return {
    load: () => load(reread),
    loadMore: () => load(withNextPage),
    remove: (day) => forget((table) => table.remove(day)),
    clear: () => forget((table) => table.clear()),
  };
}
