import type { Day, Instant } from './day';
import { isDaily, type Penance, type Reminder } from './penance';
import {
  hasPrayers,
  MAX_PRAYER_COUNT,
  NO_PRAYERS,
  PRAYER_CHOICES,
  type PrayerCounts,
} from './prayers';
import { Refusal } from './refusal';
import { acceptReminderTime, requireWithinDailyReach, type Moment } from './reminderTime';
import { acceptText, cleanText, type TextRule } from './text';
import { countWithNoun } from './wording';

export const PENANCE_TEXT: TextRule = { subject: 'The penance', max: 300, required: false };
export const DAILY_RANGE = { min: 2, max: 40 };

export interface PenanceForm {
  text: string;
  prayers: PrayerCounts;
  days: number;
  remind: boolean;
  /** Null leaves the stored time alone, so editing the words never trips the five-minute rule. */
  newTime: Moment | null;
}

export function penanceForm(penance?: Penance): PenanceForm {
  return {
    text: penance?.text ?? '',
    prayers: penance?.prayers ?? NO_PRAYERS,
    days: penance?.days ?? 1,
    remind: !!penance?.reminder,
    newTime: null,
  };
}

export function blankPenance(id: string, assignedOn: Day): Penance {
  return {
    id,
    assignedOn,
    text: '',
    prayers: NO_PRAYERS,
    status: 'open',
    days: 1,
    marks: 0,
    lastMarkedOn: null,
    place: 0,
    reminder: null,
  };
}

function namesPenance(form: PenanceForm): boolean {
  return cleanText(form.text) !== '' || hasPrayers(form.prayers);
}

/** After Confession may be saved without a penance. */
export function isLeftBlank(form: PenanceForm): boolean {
  return !namesPenance(form) && !form.remind && !isDaily(form);
}

function isWithin(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

interface Circumstances {
  now: Instant;
  mayNotify: boolean;
  newId: () => string;
}

function reminderFor(penance: Penance, form: PenanceForm, at: Circumstances): Reminder | null {
  if (!form.remind) return null;
  let { reminder } = penance;
  if (form.newTime && at.mayNotify) {
    reminder = { ...acceptReminderTime(form.newTime, at.now), notificationId: at.newId() };
  }
  const restarts = reminder !== penance.reminder || !isDaily(penance);
  if (reminder && isDaily(form) && restarts) requireWithinDailyReach(reminder, at.now);
  return reminder;
}

/** Applies the editor's form to a stored penance, or to a blank one. */
export function edited(penance: Penance, form: PenanceForm, at: Circumstances): Penance {
  const { prayers, days } = form;
  if (!namesPenance(form)) {
    const need = form.remind ? 'A reminder needs a penance.' : 'The penance is empty.';
    throw new Refusal(`${need} Choose a prayer or write a few words.`);
  }
  if (!PRAYER_CHOICES.every((choice) => isWithin(prayers[choice], 0, MAX_PRAYER_COUNT))) {
    throw new Refusal(`A prayer can be counted up to ${MAX_PRAYER_COUNT} times.`);
  }
  if (!isWithin(days, 1, DAILY_RANGE.max)) {
    throw new Refusal(`"Each day" runs for ${DAILY_RANGE.min} to ${DAILY_RANGE.max} days.`);
  }
  if (isDaily(form) && days <= penance.marks) {
    throw new Refusal(
      `You have already marked ${countWithNoun(penance.marks, 'day')}. Choose more days than that.`,
    );
  }
  const samePrayers = PRAYER_CHOICES.every((choice) => prayers[choice] === penance.prayers[choice]);
  return {
    ...penance,
    ...(!isDaily(form) && { marks: 0, lastMarkedOn: null }),
    text: acceptText(form.text, PENANCE_TEXT),
    prayers,
    days,
    place: samePrayers ? penance.place : 0,
    reminder: reminderFor(penance, form, at),
  };
}
