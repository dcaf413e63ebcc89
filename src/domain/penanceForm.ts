import type { Day, Instant } from './day';
import {
  awaitsMark,
  dayToAskAbout,
  isDaily,
  isOpen,
  placeOn,
  withCount,
  type Penance,
  type Place,
} from './penance';
import { penanceDay } from './penanceDay';
import { hasPrayers, isAllPrayed, MAX_PRAYER_COUNT, type PrayerCounts } from './prayers';
import { Refusal } from './refusal';
import { reminderFromForm, type ReminderForm } from './reminderForm';
import { acceptText, cleanText, type TextRule } from './text';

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
  return penance.daysDone + (dayToAskAbout(penance, today) ? 1 : 0);
}

function isWithin(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function requireSoundForm(form: PenanceForm): void {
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
}

/** What was prayed stays prayed, though the last prayer may now be another. */
function placeAfterEdit(stored: Penance, form: PenanceForm, today: Day): Place | null {
  const place = placeOn(stored, today);
  if (isDaily(stored) !== isDaily(form)) return isOpen(stored) ? { ...place, day: today } : null;
  if (place !== stored.place) return stored.place;
  if (!isAllPrayed(form.prayers, stored.prayers)) return { ...place, needsAnswer: false };
  const isCutToWhatWasSaid =
    isAllPrayed(form.prayers, place.said) && !isAllPrayed(stored.prayers, place.said);
  return isCutToWhatWasSaid && hasPrayers(form.prayers) ? { ...place, needsAnswer: true } : place;
}

/** Applies the editor's form to a stored penance, or to a blank one. */
export function applyPenanceForm(
  stored: Penance,
  form: PenanceForm,
  now: Instant,
  newReminderId: string | null,
): Penance {
  requireSoundForm(form);
  const { prayers, days } = form;
  const day = penanceDay(now);
  const text = acceptText(form.text, PENANCE_TEXT);
  const reminder = reminderFromForm(form, stored, now, newReminderId);
  const dropped = isDaily(stored) && !isDaily(form) && { daysDone: 0, markedOn: null };
  const place = placeAfterEdit(stored, form, day);
  const edited = withCount(
    { ...stored, text, prayers, reminder, place },
    { days, ...dropped },
    now,
  );
  const asksMore = !stored.text.includes(text) || !isAllPrayed(prayers, stored.prayers);
  if (isOpen(edited) || !asksMore) return edited;
  // It opens again, for what was added alone.
  const prayed = awaitsMark(stored, day)
    ? place
    : { day, said: stored.prayers, needsAnswer: isDaily(form) };
  return withCount({ ...edited, place: prayed }, { daysDone: days - 1, markedOn: null }, now);
}
