import type { Day } from './day';
import type { PrayerCounts } from './prayers';
import { Refusal } from './refusal';
import type { Moment } from './reminderTime';

const MAX_OPEN_PENANCES = 20;

/** A single reminder comes at the instant; a daily one at the clock time, from the day onward. */
export interface Reminder extends Moment {
  /** Random, and new whenever the time changes, which is how a stale notification is known. */
  notificationId: string;
}

export interface Penance {
  id: string;
  text: string;
  prayers: PrayerCounts;
  assignedOn: Day;
  status: 'open' | 'done';
  /** How many marks finish it: 1, or 2 to 40 for "Each day". */
  days: number;
  marks: number;
  lastMarkedOn: Day | null;
  /** How many prayers "Pray now" has moved past. */
  place: number;
  reminder: Reminder | null;
}

export function isOpen(penance: Penance): boolean {
  return penance.status === 'open';
}

export function isDaily({ days }: { days: number }): boolean {
  return days > 1;
}

export function awaitsMark(penance: Penance, today: Day): boolean {
  return isOpen(penance) && penance.lastMarkedOn !== today;
}

export function requireRoomForPenance(penances: Penance[]): void {
  if (penances.filter(isOpen).length >= MAX_OPEN_PENANCES) {
    throw new Refusal(
      `The app holds ${MAX_OPEN_PENANCES} open penances at most. Mark one done or delete one first.`,
    );
  }
}

export function marked(penance: Penance, today: Day): Penance {
  if (!awaitsMark(penance, today)) return penance;
  const marks = penance.marks + 1;
  const status = marks >= penance.days ? 'done' : 'open';
  return { ...penance, marks, status, lastMarkedOn: today, place: 0 };
}

export function unmarked(penance: Penance): Penance {
  if (penance.lastMarkedOn === null) return penance;
  return { ...penance, marks: penance.marks - 1, status: 'open', lastMarkedOn: null };
}
