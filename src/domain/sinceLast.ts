import { daysBetween, type Day } from './day';
import { estimatedDay, type ManualEstimate } from './estimate';
import { countWithNoun } from './wording';

/** From the date of the last confession, or else from an estimate. */
export function daysSince(
  last: Day | null,
  estimate: ManualEstimate | null,
  today: Day,
): number | null {
  const day = last ?? (estimate && estimatedDay(estimate, today));
  return day === null ? null : Math.max(0, daysBetween(day, today));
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
  const on = (day: Day): string => roughly(daysSince(null, estimate, day) ?? 0);
  if (on(today) !== on(estimate.enteredOn)) return on(today);
  return `About ${countWithNoun(estimate.value, estimate.unit.slice(0, -1))}`;
}

export function sinceLastSentence(days: number | null): string {
  if (days === null) return 'It has been … since my last confession.';
  if (days === 0) return 'Your last confession was today';
  return `${roughly(days)} since your last confession`;
}
