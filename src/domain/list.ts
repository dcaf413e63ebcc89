import { dayOf, isFromWrongClock, type Day, type Instant } from './day';
import type { TextRule } from './text';
import { numeral } from './wording';

export const ITEM_TEXT: TextRule = {
  max: 500,
  tooLong: 'The item is too long.',
  blank: 'The item cannot be empty. Write a few words first.',
};
const MAX_ITEMS = 1000;

export interface LastChange {
  changedAt: Instant;
  /** What the calendar read where the change was made. */
  changedOn: Day;
}

/** Saved and unfinished items share one order, so a new one always comes last. */
export interface Placed {
  id: string;
  position: number;
}

/** An item without its words. Those stay in the database until one is revealed or edited. */
export interface ActiveItem extends Placed, LastChange {}

export interface ConfessedItem {
  id: string;
  confessedAt: Instant;
}

/** A row of the list: an active item, or a new one that is still a draft. */
export interface ListRow extends Placed {
  unsaved?: 'item' | 'changes';
}

export interface ItemWords {
  text: string;
  promptId: string | null;
}

/** What is known of a row that bears on whether a confession covers it. */
export interface ItemMarks {
  /** "Leave for next time". It holds through the next Save, and then through the day of that Save. */
  leftThrough?: Day | typeof NEXT_SAVE;
  addedInModeOn?: Day;
}

export const NEXT_SAVE = 'nextSave';

export type ItemForm = ItemWords & Pick<ItemMarks, 'addedInModeOn'>;

/** Whether the mark keeps its item out of a confession that is dated `day`. */
export function isLeftForNextTime(marks: ItemMarks | undefined, day: Day, today: Day): boolean {
  const through = marks?.leftThrough;
  if (!through) return false;
  return through === NEXT_SAVE || (day <= through && !isFromWrongClock(through, today));
}

/** It is always later than the change before it, whatever the clock says, so no two are alike. */
export function changeMadeAt(now: Instant, before?: LastChange): LastChange {
  return { changedAt: Math.max(now, (before?.changedAt ?? 0) + 1), changedOn: dayOf(now) };
}

/** A note of these rows that tells, later, which of them still have the same words. */
export function changeTimes(rows: ActiveItem[]): Record<string, Instant> {
  return Object.fromEntries(rows.map(({ id, changedAt }) => [id, changedAt]));
}

export const byPosition = (a: Placed, b: Placed): number => a.position - b.position;

export function positionAfter(rows: Placed[]): number {
  return (rows.at(-1)?.position ?? 0) + 1;
}

/** Why a list of this many can take no more, or null if it can. */
export function whyListIsFull(count: number): string | null {
  if (count < MAX_ITEMS) return null;
  return `The list is full: it holds ${numeral(MAX_ITEMS)} items, unfinished and confessed ones included. Delete one to add another.`;
}

export function moved<T>(items: T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** The new position of each row that needs one, when one is moved. */
export function positionsAfterMove(rows: Placed[], from: number, to: number): Map<string, number> {
  const changed = new Map<string, number>();
  let position = -Infinity;
  moved(rows, from, to).forEach((row, index) => {
    position = Math.max(position + 1, rows[index]?.position ?? 0);
    if (position !== row.position) changed.set(row.id, position);
  });
  return changed;
}
