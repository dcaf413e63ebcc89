import { format } from 'date-fns/format';

import { daysBetween, instantOf, type ClockTime, type Day } from '@/domain/day';

export function dayInFull(day: Day): string {
  return format(instantOf(day), 'MMMM d, yyyy');
}

const NEARBY: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** For the middle of a sentence: "today", or "on March 14, 2027". */
export function onDay(day: Day, today: Day): string {
  return NEARBY[daysBetween(today, day)] ?? `on ${dayInFull(day)}`;
}

export function clockReading(time: ClockTime, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
