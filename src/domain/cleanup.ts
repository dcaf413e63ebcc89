import type { ConfessionForm } from './confession';
import { isDay, isFromWrongClock, type Day, type Instant } from './day';
import { isUnfinishedItem, type Draft } from './draft';
import type { ActiveItem, LastChange, ListRow } from './list';

export type ReasonToStay = 'chosen' | 'changedAfterTheDay' | 'changedSinceTheDraft';

export interface CleanupRow extends ListRow {
  /** Its latest change, saved or not. */
  changedAt: Instant;
  /** Null when the cleanup covers it. */
  stays: ReasonToStay | null;
}

export interface CleanupFacts {
  active: ActiveItem[];
  drafts: Draft[];
  today: Day;
  /** When the form was begun, if it has been left and resumed since. */
  resumedFrom: Instant | null;
}

function presetReason(
  changes: LastChange[],
  form: ConfessionForm,
  { today, resumedFrom }: CleanupFacts,
): ReasonToStay | null {
  const credible = changes.filter(({ changedOn }) => !isFromWrongClock(changedOn, today));
  const dayDecides = form.day !== form.coversAllOn;
  if (dayDecides && credible.some(({ changedOn }) => changedOn > form.day && isDay(form.day))) {
    return 'changedAfterTheDay';
  }
  const sinceBegun = resumedFrom !== null && credible.some((one) => one.changedAt > resumedFrom);
  return sinceBegun ? 'changedSinceTheDraft' : null;
}

/** Says of each row of the list whether saving this form takes it, and if not, why it stays. */
export function planCleanup(form: ConfessionForm, facts: CleanupFacts): CleanupRow[] {
  const chosenToStay = new Set(form.chosenToStay);
  const unfinished = facts.drafts.filter(isUnfinishedItem);

  function rowOf(item: ActiveItem, isUnfinished: boolean): CleanupRow {
    const { id } = item;
    const changes = [item, ...facts.drafts.filter(({ recordId }) => recordId === id)];
    const changedAt = Math.max(...changes.map((change) => change.changedAt));
    // A choice to cover an item does not reach words that were added to it afterwards.
    const preset = form.chosenToCover[id] === changedAt ? null : presetReason(changes, form, facts);
    const stays = chosenToStay.has(id) ? 'chosen' : preset;
    return { id, unfinished: isUnfinished, changedAt, stays };
  }

  return [
    ...facts.active.map((item) => rowOf(item, false)),
    ...unfinished.map((draft) => rowOf(draft, true)),
  ];
}

/** The change to the form that makes a covered row stay, or a staying one covered. */
export function toggleStaying(form: ConfessionForm, row: CleanupRow): Partial<ConfessionForm> {
  if (!row.stays) return { chosenToStay: [...form.chosenToStay, row.id] };
  return {
    chosenToStay: form.chosenToStay.filter((id) => id !== row.id),
    chosenToCover: { ...form.chosenToCover, [row.id]: row.changedAt },
  };
}
