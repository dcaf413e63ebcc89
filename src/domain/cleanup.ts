import { isDay, isFromWrongClock, type Day, type Instant } from './day';
import { isLeftForNextTime, type ItemMarks, type LastChange, type ListRow } from './list';

export type ReasonToStay =
  | 'leftForNextTime'
  | 'unreadable'
  | 'notNoted'
  | 'alreadyCleanedUp'
  | 'addedInMode'
  | 'changedAfterTheDay';

/** The part of After Confession that says which items it covers. */
export interface Coverage {
  /** In a browser it is empty while half filled in. */
  day: string;
  /** Each item that was on the list when the form was first opened, with its last change by then. */
  noted: Record<string, Instant>;
  /** Items that cannot have been written after a confession on this day, by the way in. */
  knownConfessed: { on: Day; ids: string[] } | null;
  /** Items that the person chose to cover, each with the time of its last change by then. */
  chosenToCover: Record<string, Instant>;
}

export interface CleanupRow extends ListRow, LastChange {
  /** Null when the cleanup covers it. */
  reasonToStay: ReasonToStay | null;
}

export interface CleanupFacts {
  rows: (ListRow & LastChange)[];
  today: Day;
  /** Yesterday until 03:00, since a form opened just after midnight may be for last evening. */
  wakingDay: Day;
  lastConfession: Day | null;
  itemMarks: Record<string, ItemMarks>;
  unreadableIds: string[];
}

/** Says of each row of the list whether saving this form takes it, and if not, why it stays. */
export function planCleanup(form: Coverage, facts: CleanupFacts): CleanupRow[] {
  const { rows, today, lastConfession, itemMarks, unreadableIds } = facts;
  const day = isDay(form.day) ? form.day : today;
  const earliest = day === today ? facts.wakingDay : day;
  const known = new Set(form.knownConfessed?.on === day ? form.knownConfessed.ids : []);
  const isBelieved = (stored?: Day): stored is Day => !!stored && !isFromWrongClock(stored, today);

  function reasonFor({ id, changedAt, changedOn }: (typeof rows)[number]): ReasonToStay | null {
    if (isLeftForNextTime(itemMarks[id], earliest, today)) return 'leftForNextTime';
    // Neither a choice nor the note reaches words that were written afterwards.
    if (form.chosenToCover[id] === changedAt) return null;
    if (unreadableIds.includes(id)) return 'unreadable';
    if (form.noted[id] !== changedAt) return 'notNoted';
    if (known.has(id)) return null;
    if (lastConfession && earliest <= lastConfession) return 'alreadyCleanedUp';
    const addedOn = itemMarks[id]?.addedInModeOn;
    if (isBelieved(addedOn) && earliest <= addedOn) return 'addedInMode';
    return isBelieved(changedOn) && day < changedOn ? 'changedAfterTheDay' : null;
  }

  return rows.map((row) => ({ ...row, reasonToStay: reasonFor(row) }));
}
