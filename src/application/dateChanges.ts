// The changes that can move the date that Home counts from. The action that makes one and the
// question that comes before it both go by `afterDateChange`.
import type { Day } from '@/domain/day';

import { selectLastConfession } from './selectors';
import type { State } from './state';

export interface DateChange {
  /** One of history's dates, or all of them. */
  erase?: Day | 'all';
  historyEnabled?: boolean;
  /** Clears the last confession or the estimate. There is never more than one of the two. */
  forget?: true;
}

export function afterDateChange(before: State, change: DateChange): State {
  const { erase, forget, historyEnabled = before.settings.historyEnabled } = change;
  const erased = before.recentDates.filter((day) => erase === 'all' || day === erase);
  const recentDates = before.recentDates.filter((day) => !erased.includes(day));
  const settings = { ...before.settings };
  // A date that is deleted from history is kept nowhere else.
  if (forget || erased.some((day) => day === settings.lastConfessionMarkedAt)) {
    Object.assign(settings, { manualEstimate: null, lastConfessionMarkedAt: null });
  }
  // As history is turned off, Home goes on counting from the same date, or from an estimate.
  if (!historyEnabled && !settings.manualEstimate) {
    const last = selectLastConfession({ ...before, recentDates, settings });
    settings.lastConfessionMarkedAt = last ?? settings.lastConfessionMarkedAt;
  }
  return { ...before, recentDates, settings: { ...settings, historyEnabled } };
}
