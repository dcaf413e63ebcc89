import { format } from 'date-fns/format';

import { daysBetween, instantOf, type Day, type Instant } from '@/domain/day';

export function dayInFull(day: Day): string {
  return format(instantOf(day), 'MMMM d, yyyy');
}

const NEARBY: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** For the middle of a sentence: "today", or "on March 14, 2027". */
export function onDay(day: Day, today: Day): string {
  return NEARBY[daysBetween(today, day)] ?? `on ${dayInFull(day)}`;
}

export function clockReading(at: Instant, uses24Hours: boolean): string {
  return format(at, uses24Hours ? 'HH:mm' : 'h:mm a');
}
