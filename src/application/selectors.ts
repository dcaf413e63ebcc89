import type { CleanupFacts } from '@/domain/cleanup';
import { dayOf, latestCredibleDay, type Day } from '@/domain/day';
import { isUnfinishedItem } from '@/domain/draft';
import { allows } from '@/domain/entitlement';
import type { ActiveItem, ListRow } from '@/domain/list';
import { penanceDay } from '@/domain/penanceDay';
import { retentionInForce, type Retention } from '@/domain/retention';
import { sinceLast, type SinceLast } from '@/domain/sinceLast';

import type { State } from './state';

export const selectToday = (state: State): Day => dayOf(state.now);

export const selectPenanceDay = (state: State): Day => penanceDay(state.now);

export const selectPurchased = (state: State): boolean => allows(state.entitlement);

export const selectRetention = (state: State): Retention =>
  retentionInForce(state.settings.retention, state.entitlement);

export const selectHistoryOn = (state: State): boolean =>
  state.settings.historyEnabled && selectPurchased(state);

/** The date that history contributes to the time since the last confession. */
export const selectHistoryDate = (state: State): Day | null =>
  selectHistoryOn(state) ? latestCredibleDay(state.recentDates, selectToday(state)) : null;

/** The date that Home counts from. */
export const selectLastConfession = (state: State): Day | null =>
  latestCredibleDay(
    [state.settings.lastConfessionMarkedAt, selectHistoryDate(state)],
    selectToday(state),
  );

export const selectSinceLast = (state: State): SinceLast | null =>
  sinceLast(state.settings, selectHistoryDate(state), selectToday(state));

const rowsByItems = new WeakMap<ActiveItem[], { unfinishedIds: string; rows: ListRow[] }>();

/** The same array for as long as the rows are the same, so typing a draft redraws no list. */
export function selectListRows({ active, drafts }: State): ListRow[] {
  const ids = Object.values(drafts)
    .filter(isUnfinishedItem)
    .map(({ id }) => id);
  if (ids.length === 0) return active;
  const known = rowsByItems.get(active);
  if (known?.unfinishedIds === ids.join()) return known.rows;
  const rows = [...active, ...ids.map((id) => ({ id, unfinished: true }))];
  rowsByItems.set(active, { unfinishedIds: ids.join(), rows });
  return rows;
}

const indexesByRows = new WeakMap<ListRow[], Map<string, number>>();

/** The index of the row last revealed in Confession Mode, or -1. Every row drawn asks for it. */
export function selectModeIndex(state: State): number {
  const { rowId } = state.modeProgress;
  if (rowId === null) return -1;
  const rows = selectListRows(state);
  if (!indexesByRows.has(rows)) indexesByRows.set(rows, new Map(rows.map(({ id }, n) => [id, n])));
  return indexesByRows.get(rows)?.get(rowId) ?? -1;
}

export function cleanupFacts(
  { active, drafts, now }: Pick<State, 'active' | 'drafts' | 'now'>,
  resumedDraftId: string | null,
): CleanupFacts {
  const resumedFrom = drafts[resumedDraftId ?? '']?.begunAt ?? null;
  return { active, drafts: Object.values(drafts), today: dayOf(now), resumedFrom };
}
