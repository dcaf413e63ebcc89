import {
  clockTimeOf,
  DAY,
  dayOf,
  HOUR,
  instantOf,
  isDay,
  MINUTE,
  shiftDay,
  type ClockTime,
  type Day,
  type Instant,
} from './day';
import { Refusal } from './refusal';

const LEAD_MINUTES = 5;
export const DAILY_REACH_DAYS = 7;

/** An instant, with what the clock and the calendar read at it where it was chosen. */
export interface Moment {
  at: Instant;
  day: Day;
  time: ClockTime;
}

export function momentAt(at: Instant): Moment {
  return { at, day: dayOf(at), time: clockTimeOf(at) };
}

function isComplete({ day, time }: Omit<Moment, 'at'>): boolean {
  return isDay(day) && /^\d\d:\d\d$/.test(time);
}

/** A browser's picker can be half filled in. Such a moment has no instant, and Save refuses it. */
export function momentOn(day: string, time: string): Moment {
  return { at: isComplete({ day, time }) ? instantOf(day, time) : 0, day, time };
}

export function isFarEnoughAhead(at: Instant, now: Instant): boolean {
  return at - now >= LEAD_MINUTES * MINUTE;
}

export function acceptReminderTime(moment: Moment, now: Instant): Moment {
  if (!isComplete(moment)) throw new Refusal('The reminder needs both a day and a time.');
  if (!isFarEnoughAhead(moment.at, now)) {
    const cause = moment.at <= now ? 'That time has gone by.' : 'That time is too near.';
    throw new Refusal(`${cause} A reminder must be at least ${LEAD_MINUTES} minutes ahead.`);
  }
  return moment;
}

export function isWithinDailyReach(at: Instant, now: Instant): boolean {
  return at - now <= DAILY_REACH_DAYS * DAY;
}

/** One that began later would be scheduled only if the app happened to be opened in time. */
export function requireWithinDailyReach({ at }: Moment, now: Instant): void {
  if (!isWithinDailyReach(at, now)) {
    throw new Refusal(`A daily reminder must begin within ${DAILY_REACH_DAYS} days.`);
  }
}

export function inOneHour(now: Instant): Moment {
  return momentAt(now - (now % MINUTE) + HOUR);
}

export interface Preset {
  label: string;
  moment: Moment;
}

export function reminderPresets(now: Instant): Preset[] {
  const today = dayOf(now);
  return [
    { label: 'In 1 hour', moment: inOneHour(now) },
    { label: 'This evening', moment: momentOn(today, '19:00') },
    { label: 'Tomorrow morning', moment: momentOn(shiftDay(today, 1), '09:00') },
  ].filter(({ moment }) => isFarEnoughAhead(moment.at, now));
}
