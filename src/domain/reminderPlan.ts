import { dayOf, shiftDay, type ClockTime, type Day, type Instant } from './day';
import { daysLeft, isMarked, isOpen, type Penance, type Reminder } from './penance';
import { instantInPenanceDay, penanceDay } from './penanceDay';
import { momentAt, type Moment } from './reminderTime';

/** iOS keeps 64 pending requests and drops the rest. */
const MAX_PENDING = 60;
/** A skipped day makes a penance longer, so even a short one is given a week. */
const FEWEST_DAILY = 7;

export interface Occurrence {
  id: string;
  at: Instant;
}

export interface ReminderPlan {
  upcoming: Occurrence[];
  /** Their time has come and they still apply: one may be in the tray, or late on its way. */
  due: string[];
}

type DailyTime = Pick<Extract<Reminder, { time: ClockTime }>, 'time' | 'notBefore'>;

/** Today's, even if it has gone by, and then `count` that are ahead. Marked days have none. */
function dailyInstants(
  daily: DailyTime,
  penance: Penance | undefined,
  now: Instant,
  count: number,
): Instant[] {
  const instants: Instant[] = [];
  let ahead = 0;
  const today = penanceDay(now);
  // From the day before: when the clocks skip its time, that day's reminder falls into today.
  const first = shiftDay(daily.notBefore && daily.notBefore > today ? daily.notBefore : today, -1);
  for (let day: Day = first; ahead < count; day = shiftDay(day, 1)) {
    const at = instantInPenanceDay(day, daily.time);
    if (day < today && penanceDay(at) < today) continue;
    if (daily.notBefore && dayOf(at) < daily.notBefore) continue;
    if (penance && isMarked(penance, day, today)) continue;
    instants.push(at);
    if (at > now) ahead++;
  }
  return instants;
}

export function nextDailyInstant(
  daily: DailyTime,
  penance: Penance | undefined,
  now: Instant,
): Instant {
  return Math.max(...dailyInstants(daily, penance, now, 1));
}

/** Says which reminders should exist now, in the phone's present time zone. */
export function planReminders(penances: Penance[], now: Instant): ReminderPlan {
  const single: Occurrence[] = [];
  const daily: Occurrence[] = [];
  for (const penance of penances.filter(isOpen)) {
    const { reminder } = penance;
    if (!reminder) continue;
    const { notificationId } = reminder;
    if ('at' in reminder) single.push({ id: notificationId, at: reminder.at });
    else {
      const count = Math.max(FEWEST_DAILY, daysLeft(penance));
      // The instant is in the id, so one set in another zone is not taken for one that is late.
      for (const at of dailyInstants(reminder, penance, now, count)) {
        daily.push({ id: `${notificationId}.${at}`, at });
      }
    }
  }
  const all = [...single, ...daily.sort((a, b) => a.at - b.at)];
  return {
    upcoming: all.filter(({ at }) => at > now).slice(0, MAX_PENDING),
    due: all.filter(({ at }) => at <= now).map(({ id }) => id),
  };
}

/** The time to show for a stored reminder: a single one's own, or a daily one's next. */
export function reminderMoment(penance: Penance, now: Instant): Moment | null {
  const { reminder } = penance;
  if (!reminder) return null;
  if ('at' in reminder) return momentAt(reminder.at);
  return { ...momentAt(nextDailyInstant(reminder, penance, now)), time: reminder.time };
}
