import {
  clockTimeOf,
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
import { penanceDay } from './penanceDay';
import { Refusal } from './refusal';

const LEAD_MINUTES = 5;
const MORNING: ClockTime = '09:00';
export const EVENING: ClockTime = '19:00';

/** An instant, with what the clock and the calendar read at it where it was chosen. */
export interface Moment {
  at: Instant;
  day: Day;
  time: ClockTime;
  /** It is "In 1 hour", which is no time to be reminded at every day. */
  soon?: boolean;
}

export function momentAt(at: Instant): Moment {
  return { at, day: dayOf(at), time: clockTimeOf(at) };
}

export function isClockTime(time: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
}

export function isComplete({ day, time }: Omit<Moment, 'at'>): boolean {
  return isDay(day) && isClockTime(time);
}

/** A browser's picker can be half filled in. Such a moment has no instant, and Save refuses it. */
export function momentOn(day: string, time: string): Moment {
  return { at: isComplete({ day, time }) ? instantOf(day, time) : 0, day, time };
}

function isFarEnoughAhead(at: Instant, now: Instant): boolean {
  return at - now >= LEAD_MINUTES * MINUTE;
}

export function acceptReminderTime(moment: Moment, now: Instant): Moment {
  if (!isComplete(moment))
    throw new Refusal('The reminder needs both a day and a time.', 'reminder');
  if (!isFarEnoughAhead(moment.at, now)) {
    const cause = moment.at <= now ? 'That time has gone by.' : 'That time is too near.';
    throw new Refusal(
      `${cause} A reminder must be at least ${LEAD_MINUTES} minutes ahead.`,
      'reminder',
    );
  }
  return moment;
}

export function acceptClockTime(time: string): ClockTime {
  if (!isClockTime(time)) throw new Refusal('The reminder needs a time.', 'reminder');
  return time;
}

export function inOneHour(now: Instant): Moment {
  return { ...momentAt(now - (now % MINUTE) + HOUR), soon: true };
}

export interface Preset {
  label: string;
  moment: Moment;
}

export function reminderPresets(now: Instant): Preset[] {
  const today = dayOf(now);
  const evening = { label: 'This evening', moment: momentOn(today, EVENING) };
  const comingMorning = momentOn(shiftDay(penanceDay(now), 1), MORNING);
  return [
    { label: 'In 1 hour', moment: inOneHour(now) },
    ...(comingMorning.day === today
      ? [{ label: 'This morning', moment: comingMorning }, evening]
      : [evening, { label: 'Tomorrow morning', moment: comingMorning }]),
  ].filter(({ moment }) => isFarEnoughAhead(moment.at, now));
}

export const DAILY_PRESETS: { label: string; time: ClockTime }[] = [
  { label: 'Morning', time: MORNING },
  { label: 'Evening', time: EVENING },
  { label: 'Bedtime', time: '22:00' },
];
