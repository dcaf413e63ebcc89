import type { Day, Instant } from './day';
import { isDaily, isOpen, prayedSoFar, withFinishedDay, type Penance } from './penance';
import { dayOfPenance } from './penanceDay';
import { hasPrayers, isAllPrayed, MAX_PRAYER_COUNT, type PrayerCounts } from './prayers';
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

/** How many marked or prayed days saving this form would drop, by turning "Each day" off. */
export function daysDroppedBy(form: PenanceForm, penance: Penance, today: Day): number {
  if (!isDaily(penance) || isDaily(form)) return 0;
  const unmarked = penance.finishedOn.filter(
    (day) => day !== today && !penance.marks.includes(day),
  );
  return penance.marks.length + unmarked.length;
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

/** A prayer that is added to a done penance opens it again, for that prayer alone. */
function reopened(penance: Penance, day: Day): Penance {
  const { marks, prayers } = penance;
  const open = { ...penance, marks: marks.slice(0, -1), prayed: prayers, prayedOn: day };
  return withFinishedDay(open, marks.at(-1) ?? day);
}

/** Applies the editor's form to a stored penance, or to a blank one. What was prayed stays prayed. */
export function applyPenanceForm(
  stored: Penance,
  form: PenanceForm,
  now: Instant,
  means: ReminderMeans,
): Penance {
  requireSoundForm(form, stored);
  const { prayers, days } = form;
  const day = dayOfPenance(stored, now);
  let penance = stored;
  if (isDaily(stored) && !isDaily(form)) {
    const finishedOn = stored.finishedOn.filter((other) => other === day);
    penance = { ...stored, marks: [], prayed: prayedSoFar(stored, day), finishedOn };
  }
  if (!isOpen({ ...penance, days })) {
    if (isAllPrayed(prayers, stored.prayers)) {
      throw new Refusal(
        'This penance is done, and will soon be erased. To change it, first tap Undo on its card.',
      );
    }
    penance = reopened(penance, day);
  }
  const prayed = prayedSoFar(penance, day);
  const isCutToWhatWasPrayed =
    hasPrayers(prayers) && isAllPrayed(prayers, prayed) && !isAllPrayed(stored.prayers, prayed);
  return {
    ...(isCutToWhatWasPrayed ? withFinishedDay(penance, day) : penance),
    text: acceptText(form.text, PENANCE_TEXT),
    prayers,
    days,
    doneAt: null,
    reminder: reminderFromForm(form, stored, now, means),
  };
}
