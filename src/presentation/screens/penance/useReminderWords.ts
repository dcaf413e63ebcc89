import { selectToday } from '@/application/selectors';
import type { Moment } from '@/domain/reminderTime';

import { clockReading } from '../../format';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';

/** "Around", because Android may hold an alarm back for up to about an hour. */
export function useReminderWords(): (moment: Moment, daily: boolean) => string {
  const { clock } = useApp();
  const dates = useDateWords();
  const today = useAppState(selectToday);
  return ({ day, time }, daily) => {
    const [onDay, reading] = [dates.onDay(day, today), clockReading(time, clock.uses24Hours())];
    return daily
      ? `Reminder each day around ${reading}, next one ${onDay}`
      : `Reminder ${onDay} around ${reading}`;
  };
}
