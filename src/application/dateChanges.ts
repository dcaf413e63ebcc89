// The changes that can move the date that Home counts from. The action that makes one and the
// question that comes before it both go by `afterDateChange`.
import { latestCredibleDay, type Day } from '@/domain/day';

import { selectLastConfession, selectToday } from './selectors';
import type { State } from './state';

export interface DateChange {
  /** One of history's dates, or all of them. */
  erase?: Day | 'all';
  historyEnabled?: boolean;
  /** Clears the last confession or the estimate. There is never more than one of the two. */
  forget?: true;
}

function changed(state: State, change: Partial<State['settings']>): State {
  return { ...state, settings: { ...state.settings, ...change } };
}

/** The last confession goes with the history date that it matches, and the latest left succeeds it. */
function afterErasing(state: State, erase: Day | 'all'): State {
  const last = state.settings.lastConfessionMarkedAt;
  const goes = (day: Day): boolean => erase === 'all' || day === erase;
  const recentDates = state.recentDates.filter((day) => !goes(day));
  const lastGoes = state.recentDates.some((day) => day === last && goes(day));
  const lastConfessionMarkedAt = lastGoes
    ? latestCredibleDay(recentDates, selectToday(state))
    : last;
  return changed({ ...state, recentDates }, { lastConfessionMarkedAt });
}

export function afterDateChange(
  before: State,
  { erase, historyEnabled, forget }: DateChange,
): State {
  if (forget) return changed(before, { manualEstimate: null, lastConfessionMarkedAt: null });
  const state = erase ? afterErasing(before, erase) : before;
  if (historyEnabled === undefined) return state;
  if (historyEnabled) return changed(state, { historyEnabled });
  // Home goes on counting from the same date, unless the person has cleared it.
  const last = state.settings.lastConfessionMarkedAt;
  const lastConfessionMarkedAt = last && (selectLastConfession(state) ?? last);
  return changed(state, { historyEnabled, lastConfessionMarkedAt });
}
