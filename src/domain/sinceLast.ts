import { daysBetween, latestCredibleDay, type Day } from './day';
import { estimatedDay, type ManualEstimate } from './estimate';
import type { Settings } from './settings';
import { countWithNoun } from './wording';

export interface SinceLast {
  days: number;
  /** False when the figure comes from the person's own estimate. */
  exact: boolean;
}

/** `latestInHistory` is null while history is off, empty or behind the unlock. */
export function sinceLast(
  { lastConfessionMarkedAt, manualEstimate }: Settings,
  latestInHistory: Day | null,
  today: Day,
): SinceLast | null {
  const known = latestCredibleDay([latestInHistory, lastConfessionMarkedAt], today);
  const day = known ?? (manualEstimate && estimatedDay(manualEstimate, today));
  return day === null ? null : { days: Math.max(0, daysBetween(day, today)), exact: !!known };
}

const DAYS_A_YEAR = 365.25;

export function roughly(days: number): string {
  if (days < 14) return `About ${countWithNoun(days, 'day')}`;
  if (days < 12 * 7) return `About ${countWithNoun(Math.round(days / 7), 'week')}`;
  if (days < 2 * 365)
    return `About ${countWithNoun(Math.round((days * 12) / DAYS_A_YEAR), 'month')}`;
  return `About ${countWithNoun(Math.round(days / DAYS_A_YEAR), 'year')}`;
}

/** In the unit that it was given in, until enough days have passed to change what Home says. */
export function estimateInWords(estimate: ManualEstimate, today: Day): string {
  const on = (day: Day): string =>
    roughly(Math.max(0, daysBetween(estimatedDay(estimate, day), day)));
  if (on(today) !== on(estimate.enteredOn)) return on(today);
  return `About ${countWithNoun(estimate.value, estimate.unit.slice(0, -1))}`;
}

export function sinceLastSentence(since: SinceLast | null): string {
  if (since === null) return 'It has been … since my last confession.';
  if (since.days === 0) return 'Your last confession was today';
  return `${roughly(since.days)} since your last confession`;
}
