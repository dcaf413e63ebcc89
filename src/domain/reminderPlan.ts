import { dayOf, instantOf, shiftDay, type Day, type Instant } from './day';
import { isDaily, isOpen, type Penance, type Reminder } from './penance';
import { DAILY_REACH_DAYS, isWithinDailyReach, momentAt, type Moment } from './reminderTime';

/** iOS keeps 64 pending requests and drops the rest. */
const MAX_PENDING = 60;

export interface Occurrence {
  id: string;
  at: Instant;
}

export interface ReminderPlan {
  pending: Occurrence[];
  /** Reminders whose time has come and that still apply, so they may stay in the tray. */
  mayStay: string[];
}

function comingDays(now: Instant): Day[] {
  const today = dayOf(now);
  return Array.from({ length: DAILY_REACH_DAYS + 2 }, (_, offset) => shiftDay(today, offset));
}

function dailyOccurrences(penance: Penance, reminder: Reminder, days: Day[]): Occurrence[] {
  return days
    .filter((day) => day >= reminder.day && day !== penance.lastMarkedOn)
    .map((day) => ({ id: `${reminder.notificationId}.${day}`, at: instantOf(day, reminder.time) }));
}

/** Says which reminders should exist now, in the phone's present time zone. */
export function planReminders(penances: Penance[], now: Instant): ReminderPlan {
  const single: Occurrence[] = [];
  const daily: Occurrence[] = [];
  const days = penances.some(isDaily) ? comingDays(now) : [];
  for (const penance of penances.filter(isOpen)) {
    const { reminder } = penance;
    if (!reminder) continue;
    if (isDaily(penance)) daily.push(...dailyOccurrences(penance, reminder, days));
    else single.push({ id: reminder.notificationId, at: reminder.at });
  }
  const soonest = daily.filter(({ at }) => isWithinDailyReach(at, now)).sort((a, b) => a.at - b.at);
  const all = [...single, ...soonest];
  return {
    pending: all.filter(({ at }) => at > now).slice(0, MAX_PENDING),
    mayStay: all.filter(({ at }) => at <= now).map(({ id }) => id),
  };
}

/** The time to show for a stored reminder: a single one's own, or a daily one's next. */
export function reminderMoment(penance: Penance, now: Instant): Moment | null {
  if (!penance.reminder) return null;
  const [next] = planReminders([penance], now).pending;
  return momentAt(next?.at ?? penance.reminder.at);
}
