import { clockTimeOf, type Day } from '@/domain/day';
import type { Moment } from '@/domain/reminderTime';

import { clockReading, onDay } from '../../format';

/** "Around", because Android may hold an alarm back for up to about an hour. */
export function reminderInWords(
  { at, day }: Moment,
  daily: boolean,
  today: Day,
  uses24Hours: boolean,
): string {
  const time = `around ${clockReading(clockTimeOf(at), uses24Hours)}`;
  return daily
    ? `Reminder each day ${time}, next one ${onDay(day, today)}`
    : `Reminder ${onDay(day, today)} ${time}`;
}
