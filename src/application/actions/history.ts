import { subMonths } from 'date-fns/subMonths';

import { dayOf, type Day, type Instant } from '@/domain/day';
import { requireAccess } from '@/domain/entitlement';

import type { Context, Transaction } from '../context';
import { afterStep, type DateStep } from '../dateSteps';
import { BATCH_SIZE, reread, withNextBatch, type Loaded, type Pager } from '../paging';
import type { HistoryTable } from '../ports/storage';
import { selectLastConfession } from '../selectors';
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

export interface HistoryActions extends Pager {
  take(step: DateStep): Promise<void>;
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

    take: (step) =>
      transact(async (transaction) => {
        const { history } = transaction.tables;
        const before = transaction.state();
        if (step.erase || step.historyEnabled) requireAccess(before.entitlement);
        if (step.erase) await (step.erase === 'all' ? history.clear() : history.remove(step.erase));
        // History begins with the date that Home counts from.
        const countedFrom = step.historyEnabled && selectLastConfession(before);
        if (countedFrom) await history.add(device.newId(), countedFrom);
        await transaction.saveSettings(afterStep(before, step).settings);
        await refreshHistory(transaction);
      }),
  };
}
