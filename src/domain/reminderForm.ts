// Which reminder time applies while a penance is being edited, and which is stored by Save.
import { dayOf, isDay, type Instant } from './day';
import { isDaily, type Penance, type Reminder } from './penance';
import { nextDailyInstant, reminderMoment } from './reminderPlan';
import {
  acceptClockTime,
  acceptReminderTime,
  EVENING,
  inOneHour,
  isClockTime,
  isComplete,
  momentAt,
  momentOn,
  type Moment,
} from './reminderTime';

export interface ReminderForm {
  days: number;
  remind: boolean;
  /**
   * Null leaves the stored time alone, so editing the words never trips the five-minute rule. A
   * daily reminder takes only its clock time.
   */
  newTime: Moment | null;
}

/** What the pickers show, and when the first reminder would come. */
export function momentInForm(
  form: ReminderForm,
  stored: Penance | undefined,
  now: Instant,
): Moment {
  const chosen = form.newTime ?? (stored && reminderMoment(stored, now)) ?? inOneHour(now);
  // A single reminder is its instant, which reads differently in a draft that has travelled.
  if (!isDaily(form)) return isComplete(chosen) ? momentAt(chosen.at) : chosen;
  const isUnchanged = !form.newTime && !!stored?.reminder && isDaily(stored);
  if (isUnchanged || !isClockTime(chosen.time)) return chosen;
  const time = chosen.soon ? EVENING : chosen.time;
  return { ...momentAt(nextDailyInstant({ time, notBefore: null }, stored, now)), time };
}

/** A stored time is offered again only while it is still ahead. */
export function turnReminderOn(stored: Penance | undefined, now: Instant): Partial<ReminderForm> {
  const stillAhead = !!stored && (reminderMoment(stored, now)?.at ?? now) > now;
  return { remind: true, newTime: stillAhead ? null : inOneHour(now) };
}

/** A new time for a reminder whose day has gone by means today. */
export function withClockTime(moment: Moment, time: string, now: Instant): Moment {
  const today = dayOf(now);
  return momentOn(isDay(moment.day) && moment.day < today ? today : moment.day, time);
}

export function setsNewReminder(form: ReminderForm): boolean {
  return form.remind && form.newTime !== null;
}

/** `newId` is for a new reminder, and is null while notifications are off. */
export function reminderFromForm(
  form: ReminderForm,
  stored: Penance,
  now: Instant,
  newId: string | null,
): Reminder | null {
  if (!form.remind) return null;
  const newTime = newId ? form.newTime : null;
  const { reminder } = stored;
  const notificationId = newId ?? reminder?.notificationId;
  if (!notificationId) return null;
  if (reminder && !newTime && isDaily(form) === isDaily(stored)) return reminder;
  // With no time in the form or in store, this is the one that the editor showed.
  const moment = momentInForm({ ...form, newTime }, stored, now);
  if (!isDaily(form)) {
    return { notificationId, at: (newTime ? acceptReminderTime(moment, now) : moment).at };
  }
  const time = acceptClockTime(moment.time);
  // Choosing the same time again keeps the id, and so an alarm that is late on its way.
  const isSameTime = reminder && 'time' in reminder && reminder.time === time;
  return {
    notificationId: isSameTime ? reminder.notificationId : notificationId,
    time,
    notBefore: null,
  };
}
