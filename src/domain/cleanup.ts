import type { ConfessionForm } from './confession';
import { isDay, isFromWrongClock, type Day, type Instant } from './day';
import type { LastChange, ListRow } from './list';

export type ReasonToStay =
  | 'chosen'
  | 'unreadable'
  | 'notNoted'
  | 'alreadyCleanedUp'
  | 'leftForNextTime'
  | 'changedAfterTheDay';

export interface CleanupRow extends ListRow {
  changedAt: Instant;
  /** Null when the cleanup covers it. */
  stays: ReasonToStay | null;
}

export interface CleanupFacts {
  rows: (ListRow & LastChange)[];
  today: Day;
  lastConfession: Day | null;
  /** The day on which each item was last left for next time. */
  leftOn: Record<string, Day>;
}

/** Says of each row of the list whether saving this form takes it, and if not, why it stays. */
export function planCleanup(form: ConfessionForm, facts: CleanupFacts): CleanupRow[] {
  const { rows, today, lastConfession, leftOn } = facts;
  const chosenToStay = new Set(form.chosenToStay);
  const day = isDay(form.day) ? form.day : today;
  const isBelieved = (stored?: Day): stored is Day => !!stored && !isFromWrongClock(stored, today);

  function reasonToStay({ id, changedAt, changedOn }: (typeof rows)[number]): ReasonToStay | null {
    if (chosenToStay.has(id)) return 'chosen';
    // Neither a choice nor the note reaches words that were written afterwards.
    if (form.chosenToCover[id] === changedAt) return null;
    if (form.noted[id] !== changedAt) return 'notNoted';
    if (form.unreadable.includes(id)) return 'unreadable';
    if (day === form.coversAllOn) return null;
    if (lastConfession && day <= lastConfession) return 'alreadyCleanedUp';
    if (isBelieved(leftOn[id]) && day <= leftOn[id]) return 'leftForNextTime';
    return isBelieved(changedOn) && changedOn > day ? 'changedAfterTheDay' : null;
  }

  return rows.map((row) => ({ ...row, stays: reasonToStay(row) }));
}

/** What `leftOn` becomes once this cleanup is done. */
export function leftAfter(
  plan: CleanupRow[],
  { leftOn, today }: CleanupFacts,
): Record<string, Day> {
  return Object.fromEntries(
    plan.flatMap(({ id, stays }) => {
      const day = stays === 'chosen' ? today : leftOn[id];
      return stays && day ? [[id, day]] : [];
    }),
  );
}

/** The change to the form that makes a covered row stay, or a staying one covered. */
export function toggleStaying(form: ConfessionForm, row: CleanupRow): Partial<ConfessionForm> {
  if (!row.stays) return { chosenToStay: [...form.chosenToStay, row.id] };
  return {
    chosenToStay: form.chosenToStay.filter((id) => id !== row.id),
    chosenToCover: { ...form.chosenToCover, [row.id]: row.changedAt },
  };
}
