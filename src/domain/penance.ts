import { DAY, isFromWrongClock, MINUTE, type ClockTime, type Day, type Instant } from './day';
import { penanceDay } from './penanceDay';
import type { Prayer } from './prayerBook';
import {
  hasPrayers,
  isAllPrayed,
  prayerSteps,
  type PrayerCounts,
  type PrayersSaid,
} from './prayers';
import { Refusal } from './refusal';

const MAX_OPEN_PENANCES = 20;
const UNDO_MINUTES = 10;

export type Reminder = {
  /** Random, and new whenever the time changes, which is how a stale notification is known. */
  notificationId: string;
} & ({ at: Instant } | { time: ClockTime; notBefore: Day | null });

export interface DayCount {
  /** How many days finish it: 1, or 2 to 40 for "Each day". */
  days: number;
  daysDone: number;
  /** The penance day of the last mark, so that no day takes two. */
  markedOn: Day | null;
}

/** How far Pray now has come. */
export interface Place {
  /** The day whose prayers these are. */
  day: Day;
  said: PrayersSaid;
  /** The last prayer was reached, and the person has not said whether that day counts. */
  needsAnswer: boolean;
}

export interface Penance extends DayCount {
  id: string;
  text: string;
  prayers: PrayerCounts;
  assignedOn: Day;
  /** When it was completed, and the count that Undo goes back to. */
  finish: { at: Instant; before: DayCount } | null;
  place: Place | null;
  reminder: Reminder | null;
  /** Its words and prayers could not be read back. */
  damaged?: boolean;
}

export function blankPenance(id: string, assignedOn: Day): Penance {
  const unbegun = { daysDone: 0, markedOn: null, finish: null, place: null };
  return { id, assignedOn, text: '', prayers: {}, days: 1, reminder: null, ...unbegun };
}

export function daysLeft({ days, daysDone }: DayCount): number {
  return days - daysDone;
}

export function isOpen(penance: DayCount): boolean {
  return daysLeft(penance) > 0;
}

export function isDaily({ days }: { days: number }): boolean {
  return days > 1;
}

/** Travel can bring someone back to the day before their last mark. */
export function isMarked({ markedOn }: DayCount, day: Day, today: Day = day): boolean {
  return markedOn !== null && day <= markedOn && !isFromWrongClock(markedOn, today);
}

export function awaitsMark(penance: Penance, day: Day): boolean {
  return isOpen(penance) && !isMarked(penance, day);
}

/** Each day of a daily penance starts at the first prayer. A single one is of the day it was given. */
export function placeOn(penance: Penance, day: Day): Place {
  const { place, assignedOn } = penance;
  if (place && (place.day === day || !isDaily(penance))) return place;
  return { day: isDaily(penance) ? day : assignedOn, said: {}, needsAnswer: false };
}

export function prayersAreDone(penance: Penance, day: Day): boolean {
  return hasPrayers(penance.prayers) && isAllPrayed(penance.prayers, placeOn(penance, day).said);
}

/** Where Undo goes back to after an Amen that made no mark. */
export function placeBeforeAmen(book: Prayer[], penance: Penance, day: Day): Place {
  const place = placeOn(penance, day);
  const last = prayerSteps(book, penance.prayers, day).at(-1);
  return last ? { ...place, said: { ...place.said, [last.prayerId]: last.from } } : place;
}

/** An earlier day whose last prayer was reached, and which has not been marked or answered for. */
export function dayToAskAbout(penance: Penance, today: Day): Day | null {
  const day = isDaily(penance) && penance.place?.needsAnswer && penance.place.day;
  return day && day < today && awaitsMark(penance, day) ? day : null;
}

export function requireRoomForPenance(penances: Penance[]): void {
  if (penances.filter(isOpen).length >= MAX_OPEN_PENANCES) {
    throw new Refusal(
      `The app holds ${MAX_OPEN_PENANCES} open penances at most. Mark one done or delete one first.`,
    );
  }
}

/** Every change of the count comes through here, so whichever finishes the penance can be undone. */
export function withCount(penance: Penance, change: Partial<DayCount>, now: Instant): Penance {
  const { days, daysDone, markedOn } = penance;
  const changed = { ...penance, ...change };
  if (isOpen(changed)) return { ...changed, finish: null };
  const finish = penance.finish ?? { at: now, before: { days, daysDone, markedOn } };
  return { ...changed, daysDone: changed.days, finish };
}

/** A mark touches neither that day's prayers nor the reminder, which lets Undo restore both. */
export function withMark(penance: Penance, day: Day, now: Instant): Penance {
  if (!awaitsMark(penance, day)) return penance;
  const change = { daysDone: penance.daysDone + 1, markedOn: day };
  return withCount({ ...penance, place: placeOn(penance, day) }, change, now);
}

/** Going back does not undo having reached the last prayer. */
export function withPlace(penance: Penance, place: Place): Penance {
  const needsAnswer = place.needsAnswer || placeOn(penance, place.day).needsAnswer;
  return { ...penance, place: { ...place, needsAnswer } };
}

export function withQuestionAnswered(penance: Penance): Penance {
  return { ...penance, place: penance.place && { ...penance.place, needsAnswer: false } };
}

/** Whether a count that the person sets takes in this day, as it has been marked or prayed. */
export function countIncludes(penance: Penance, day: Day): boolean {
  return !awaitsMark(penance, day) || placeOn(penance, day).needsAnswer;
}

/** The person's own count, which takes in any day that the card would ask about. */
export function withDaysDone(penance: Penance, daysDone: number, now: Instant): Penance {
  const today = penanceDay(now);
  const marksToday =
    daysDone > penance.daysDone && awaitsMark(penance, today) && countIncludes(penance, today);
  const markedOn = marksToday ? today : daysDone > 0 ? penance.markedOn : null;
  const changed = withCount(penance, { daysDone, markedOn }, now);
  return isOpen(changed) ? withQuestionAnswered(changed) : changed;
}

/** "Amen" on the last prayer. With no words of one's own to see to, that is the day's mark. */
export function withAmen(penance: Penance, day: Day, now: Instant): Penance {
  if (penance.text === '') return withMark(penance, day, now);
  return {
    ...penance,
    place: { ...placeOn(penance, day), said: penance.prayers, needsAnswer: true },
  };
}

/** Takes back what finished the penance or, while it is open, the mark that its card shows. */
export function withUndo(penance: Penance): Penance {
  const { finish, markedOn, daysDone } = penance;
  if (finish) return { ...penance, ...finish.before, finish: null };
  return markedOn || !isOpen(penance)
    ? { ...penance, daysDone: daysDone - 1, markedOn: null }
    : penance;
}

/** A mark dated by a clock that was far ahead would otherwise keep the words for years. */
export function isPastUndo(penance: Penance, now: Instant): boolean {
  // Both must say so, since one damaged bit can make a penance look shorter than it is.
  if (isOpen(penance) || !penance.finish) return false;
  const elapsed = now - penance.finish.at;
  return elapsed >= UNDO_MINUTES * MINUTE || elapsed < -2 * DAY;
}
