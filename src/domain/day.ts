import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { Refusal } from './refusal';

/** A local calendar date, `2027-03-14`. Travel never shifts one, and they sort as strings. */
export type Day = string;
/** A local clock reading, `20:00`. */
export type ClockTime = string;
/** Milliseconds since 1970. */
export type Instant = number;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function dayOf(at: Instant | Date): Day {
  return formatISO(at, { representation: 'date' });
}

export function clockTimeOf(at: Instant | Date): ClockTime {
  return formatISO(at, { representation: 'time' }).slice(0, 5);
}

export function instantOf(day: Day, time: ClockTime = '00:00'): Instant {
  return parseISO(`${day}T${time}`).getTime();
}

/** Days are counted from noon: where the clocks skip a midnight, Hermes reads it as the day before. */
export function noonOf(day: Day): Instant {
  return instantOf(day, '12:00');
}

export function isDay(day: string): boolean {
  return /^(19|[2-9]\d)\d\d-\d\d-\d\d$/.test(day) && isValid(instantOf(day));
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(noonOf(day), days));
}

/** `Date.parse` reads a bare date as UTC, where every day is as long as the next. */
export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY;
}

/** Travel can leave a stored day one ahead of today. Only a wrong clock can do more. */
export function isFromWrongClock(day: Day, today: Day): boolean {
  return day > today && daysBetween(today, day) > 1;
}

export function latestCredibleDay(days: (Day | null)[], today: Day): Day | null {
  const credible = days.filter((day) => day && !isFromWrongClock(day, today));
  return credible.sort().pop() ?? null;
}

export function acceptPastDay(day: string, today: Day): Day {
  if (!isDay(day)) throw new Refusal('The date is not complete. Check its day, month and year.');
  if (day > today) throw new Refusal('The date cannot be in the future.');
  return day;
}
