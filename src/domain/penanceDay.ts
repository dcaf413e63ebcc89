import {
  clockTimeOf,
  dayOf,
  HOUR,
  instantOf,
  shiftDay,
  type ClockTime,
  type Day,
  type Instant,
} from './day';

/** A penance is often prayed at bedtime, so its day turns well after midnight. */
export const DAY_TURNS_AT: ClockTime = '03:00';

/** The day that a mark, a prayer or a reminder at this instant belongs to. */
export function penanceDay(at: Instant): Day {
  return clockTimeOf(at) < DAY_TURNS_AT ? shiftDay(dayOf(at), -1) : dayOf(at);
}

/** When the clock shows this time during this penance day. */
export function instantInPenanceDay(day: Day, time: ClockTime): Instant {
  return instantOf(time < DAY_TURNS_AT ? shiftDay(day, 1) : day, time);
}

/** Prayers that are under way as the day turns have an hour in which to count for it. */
export function dayBeingPrayed(begunOn: Day, now: Instant): Day {
  return penanceDay(now - HOUR) === begunOn ? begunOn : penanceDay(now);
}
