import {
  DAY,
  isFromWrongClock,
  MINUTE,
  shiftDay,
  type ClockTime,
  type Day,
  type Instant,
} from './day';
import { isAllPrayed, type PrayerCounts } from './prayers';
import { Refusal } from './refusal';

const MAX_OPEN_PENANCES = 20;
export const UNDO_MINUTES = 10;

export type Reminder = {
  /** Random, and new whenever the time changes, which is how a stale notification is known. */
  notificationId: string;
} & ({ at: Instant } | { time: ClockTime; notBefore: Day | null });

export interface Penance {
  id: string;
  text: string;
  prayers: PrayerCounts;
  assignedOn: Day;
  /** How many marks finish it: 1, or 2 to 40 for "Each day". */
  days: number;
  /** The penance day of each mark, in the order made. Null where it was not recorded. */
  marks: (Day | null)[];
  /** When its last mark finished it. */
  doneAt: Instant | null;
  /** How much of each prayer Pray now has moved past, and on which penance day. */
  prayed: PrayerCounts;
  prayedOn: Day | null;
  /** The penance days whose prayers were said to the end, marked or not. */
  finishedOn: Day[];
  reminder: Reminder | null;
  /** Its words and prayers could not be read back. */
  damaged?: boolean;
}

export function blankPenance(id: string, assignedOn: Day): Penance {
  return {
    id,
    assignedOn,
    text: '',
    prayers: {},
    days: 1,
    marks: [],
    doneAt: null,
    prayed: {},
    prayedOn: null,
    finishedOn: [],
    reminder: null,
  };
}

export function daysLeft({ days, marks }: Penance): number {
  return days - marks.length;
}

export function isOpen(penance: Penance): boolean {
  return daysLeft(penance) > 0;
}

export function isDaily({ days }: { days: number }): boolean {
  return days > 1;
}

export function awaitsMark(penance: Penance, day: Day): boolean {
  return isOpen(penance) && !penance.marks.includes(day);
}

/** Each day of a daily penance starts at the first prayer. */
export function prayedSoFar(penance: Penance, day: Day): PrayerCounts {
  return isDaily(penance) && penance.prayedOn !== day ? {} : penance.prayed;
}

export function prayersAreDone(penance: Penance, day: Day): boolean {
  const { finishedOn, prayers } = penance;
  const finished = isDaily(penance) ? finishedOn.includes(day) : finishedOn.length > 0;
  return finished && isAllPrayed(prayers, prayedSoFar(penance, day));
}

/** Another day whose prayers were finished, and which has not been marked or answered for. */
export function dayToAskAbout(penance: Penance, today: Day): Day | undefined {
  if (!isDaily(penance)) return undefined;
  return penance.finishedOn.find((day) => day !== today && awaitsMark(penance, day));
}

/** The day before this one, if the penance had been given by then and it has no mark. */
export function markableDayBefore(penance: Penance, today: Day): Day | undefined {
  const day = shiftDay(today, -1);
  const wasGiven = penance.assignedOn <= day || isFromWrongClock(penance.assignedOn, today);
  return isDaily(penance) && wasGiven && awaitsMark(penance, day) ? day : undefined;
}

export function requireRoomForPenance(penances: Penance[]): void {
  if (penances.filter(isOpen).length >= MAX_OPEN_PENANCES) {
    throw new Refusal(
      `The app holds ${MAX_OPEN_PENANCES} open penances at most. Mark one done or delete one first.`,
    );
  }
}

/** A mark touches neither the prayers nor the reminder, which is what lets Undo restore both. */
export function withMark(penance: Penance, day: Day, now: Instant): Penance {
  if (!awaitsMark(penance, day)) return penance;
  return {
    ...penance,
    marks: [...penance.marks, day],
    doneAt: daysLeft(penance) === 1 ? now : null,
  };
}

export function withFinishedDay(penance: Penance, day: Day): Penance {
  return { ...penance, finishedOn: [...new Set([...penance.finishedOn, day])] };
}

export function withoutFinishedDay(penance: Penance, day: Day | null | undefined): Penance {
  const finishedOn = penance.finishedOn.filter((other) => isDaily(penance) && other !== day);
  return { ...penance, finishedOn };
}

/** "Amen" on the last prayer. With no words of one's own to see to, that is the penance done. */
export function withAmen(penance: Penance, day: Day, now: Instant): Penance {
  const finished = withFinishedDay({ ...penance, prayed: penance.prayers, prayedOn: day }, day);
  return penance.text === '' ? withMark(finished, day, now) : finished;
}

/** Takes back the last mark. Beside "Done for today" it is this day's, which travel can make another. */
export function withMarkUndone(penance: Penance, day: Day): Penance {
  const { marks } = penance;
  const undone = isOpen(penance) && marks.includes(day) ? marks.indexOf(day) : marks.length - 1;
  const unmarked = { ...penance, marks: marks.filter((_, n) => n !== undone), doneAt: null };
  // Where "Amen" and the mark were two steps, this takes back only the second.
  const keepsAmen = penance.text !== '' && (!isDaily(penance) || marks[undone] === day);
  return keepsAmen ? unmarked : withoutFinishedDay(unmarked, marks[undone]);
}

/** A mark dated by a clock that was far ahead would otherwise keep the words for years. */
export function isPastUndo(penance: Penance, now: Instant): boolean {
  // Both must say so, since one damaged bit can make a penance look shorter than it is.
  if (isOpen(penance) || penance.doneAt === null) return false;
  const elapsed = now - penance.doneAt;
  return elapsed >= UNDO_MINUTES * MINUTE || elapsed < -2 * DAY;
}
