import { dayOf, type Day } from '@/domain/day';
import { allows } from '@/domain/entitlement';
import { retentionInForce, type Retention } from '@/domain/retention';
import { sinceLast, type SinceLast } from '@/domain/sinceLast';

import type { State } from './state';

export const selectToday = (state: State): Day => dayOf(state.now);

export const selectPurchased = (state: State): boolean => allows(state.entitlement);

export const selectRetention = (state: State): Retention =>
  retentionInForce(state.settings.retention, state.entitlement);

export const selectHistoryOn = (state: State): boolean =>
  state.settings.historyEnabled && selectPurchased(state);

/** The date that history contributes to the time since the last confession. */
export const selectHistoryDate = (state: State): Day | null =>
  selectHistoryOn(state) ? state.latestInHistory : null;

export const selectSinceLast = (state: State): SinceLast | null =>
  sinceLast(state.settings, selectHistoryDate(state), selectToday(state));
