import type { Day, Instant } from './day';
import { isDaily, prayerIndexOn, type Penance } from './penance';
import { penanceDay } from './penanceDay';
import { areSamePrayers, hasPrayers, MAX_PRAYER_COUNT, type PrayerCounts } from './prayers';
import { Refusal } from './refusal';
import { reminderFromForm, type ReminderForm, type ReminderMeans } from './reminderForm';
import { acceptText, cleanText, type TextRule } from './text';
import { countWithNoun } from './wording';

export const PENANCE_TEXT: TextRule = { max: 300, tooLong: 'The penance is too long.' };
export const DAILY_RANGE = { min: 2, max: 40 };

export interface PenanceForm extends ReminderForm {
  text: string;
  prayers: PrayerCounts;
  /** For a new one, the date of the confession that it was given at. Without it, today. */
  givenOn?: Day;
}

export function penanceForm(penance?: Penance): PenanceForm {
  return {
    text: penance?.text ?? '',
    prayers: penance?.prayers ?? {},
    days: penance?.days ?? 1,
    remind: !!penance?.reminder,
    newTime: null,
  };
}

function namesPenance(form: PenanceForm): boolean {
  return cleanText(form.text) !== '' || hasPrayers(form.prayers);
}

/** After Confession may be saved without a penance. */
export function isLeftBlank(form: PenanceForm): boolean {
  return !namesPenance(form) && !form.remind && !isDaily(form);
}

/** How many marks saving this form would drop, by turning "Each day" off. */
export function marksDroppedBy(form: PenanceForm, penance: Penance): number {
  return isDaily(penance) && !isDaily(form) ? penance.marks.length : 0;
}

function isWithin(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function requireSoundForm(form: PenanceForm, penance: Penance): void {
  const { prayers, days } = form;
  if (!namesPenance(form)) {
    const cause = form.remind ? 'A reminder needs a penance.' : 'The penance is empty.';
    throw new Refusal(`${cause} Choose a prayer or write a few words.`);
  }
  if (!Object.values(prayers).every((count) => isWithin(count, 0, MAX_PRAYER_COUNT))) {
    throw new Refusal(`A prayer can be counted up to ${MAX_PRAYER_COUNT} times.`);
  }
  if (!isWithin(days, 1, DAILY_RANGE.max)) {
    throw new Refusal(`"Each day" runs for ${DAILY_RANGE.min} to ${DAILY_RANGE.max} days.`);
  }
  if (isDaily(form) && days !== penance.days && days <= penance.marks.length) {
    const marked = countWithNoun(penance.marks.length, 'day');
    throw new Refusal(`You have already marked ${marked}. Choose more days than that.`);
  }
}

/** Applies the editor's form to a stored penance, or to a blank one. */
export function applyPenanceForm(
  penance: Penance,
  form: PenanceForm,
  now: Instant,
  means: ReminderMeans,
): Penance {
  requireSoundForm(form, penance);
  const dropsMarks = marksDroppedBy(form, penance) > 0;
  const startsOver = dropsMarks || !areSamePrayers(form.prayers, penance.prayers);
  return {
    ...penance,
    ...(dropsMarks && { marks: [], lastMarkedAt: null }),
    text: acceptText(form.text, PENANCE_TEXT),
    prayers: form.prayers,
    days: form.days,
    prayerIndex: startsOver ? 0 : prayerIndexOn(penance, penanceDay(now)),
    prayedOn: penanceDay(now),
    reminder: reminderFromForm(form, penance, now, means),
  };
}
