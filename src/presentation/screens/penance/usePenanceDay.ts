import { selectPenanceDay, selectToday } from '@/application/selectors';
import { daysBetween, type Day } from '@/domain/day';
import { isOpen, type Penance } from '@/domain/penance';

import { useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';

interface PenanceDay {
  /** The day that a mark made now counts for. */
  day: Day;
  isPastMidnight: boolean;
  /** "today", "Wednesday", or a date for one that is not of this week. */
  nameOf(day: Day): string;
  doneFor(day: Day): string;
}

export function usePenanceDay(penance: Penance): PenanceDay {
  const dates = useDateWords();
  const today = useAppState(selectToday);
  const day = useAppState(selectPenanceDay);

  function nameOf(other: Day): string {
    if (other === today) return 'today';
    return Math.abs(daysBetween(other, today)) < 7 ? dates.weekday(other) : dates.inFull(other);
  }

  return {
    day,
    isPastMidnight: day !== today,
    nameOf,
    doneFor: (marked) =>
      isOpen(penance) ? `Done for ${nameOf(marked)}.` : 'Your penance is complete',
  };
}
