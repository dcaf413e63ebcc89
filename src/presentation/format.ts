import { format } from 'date-fns/format';

import { daysBetween, noonOf, type ClockTime, type Day } from '@/domain/day';

const NEARBY: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export interface DateWords {
  weekday(day: Day): string;
  /** "Sunday, March 14" or "Sunday 14 March". */
  withWeekday(day: Day): string;
  /** "March 14, 2027" or "14 March 2027". */
  inFull(day: Day): string;
  /** For the middle of a sentence: "tomorrow", or "on March 14, 2027". */
  onDay(day: Day, today: Day): string;
  /** The same for what has already happened, which after travel can be dated ahead of today. */
  onPastDay(day: Day, today: Day): string;
}

/** The app is in English, so only the order follows the phone. */
export function dateWords(dayFirst: boolean): DateWords {
  const inFull = (day: Day): string =>
    format(noonOf(day), dayFirst ? 'd MMMM yyyy' : 'MMMM d, yyyy');
  const onDay = (day: Day, today: Day): string =>
    NEARBY[daysBetween(today, day)] ?? `on ${inFull(day)}`;

  return {
    inFull,
    onDay,
    weekday: (day) => format(noonOf(day), 'EEEE'),
    withWeekday: (day) => format(noonOf(day), dayFirst ? 'EEEE d MMMM' : 'EEEE, MMMM d'),
    onPastDay: (day, today) => (day > today ? `on ${inFull(day)}` : onDay(day, today)),
  };
}

export function clockReading(time: ClockTime, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
