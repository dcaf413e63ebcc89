import { DAY, MINUTE, type ClockTime, type Day, type Instant } from './day';
import type { PrayerCounts } from './prayers';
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
  lastMarkedAt: Instant | null;
  /** How many prayers Pray now has moved past, and on which penance day. */
  prayerIndex: number;
  prayedOn: Day | null;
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
    lastMarkedAt: null,
    prayerIndex: 0,
    prayedOn: null,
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

/** Where Pray now opens. Each day of a daily penance starts at the first prayer. */
export function prayerIndexOn(penance: Penance, day: Day): number {
  return isDaily(penance) && penance.prayedOn !== day ? 0 : penance.prayerIndex;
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
  return { ...penance, marks: [...penance.marks, day], lastMarkedAt: now };
}

/** Takes back the last mark. Beside "Done for today" it is this day's, which travel can make another. */
export function withMarkUndone(penance: Penance, day: Day): Penance {
  const { marks } = penance;
  const undone = isOpen(penance) && marks.includes(day) ? marks.indexOf(day) : marks.length - 1;
  return { ...penance, marks: marks.filter((_, index) => index !== undone), lastMarkedAt: null };
}

/** A mark dated by a clock that was far ahead would otherwise keep the words for years. */
export function isPastUndo(penance: Penance, now: Instant): boolean {
  const elapsed = now - (penance.lastMarkedAt ?? 0);
  return !isOpen(penance) && (elapsed >= UNDO_MINUTES * MINUTE || elapsed < -2 * DAY);
}
