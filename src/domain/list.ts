import { dayOf, type Day, type Instant } from './day';
import { Refusal } from './refusal';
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

/** An item without its words. Those stay in the database until one is revealed or edited. */
export interface ActiveItem extends LastChange {
  id: string;
}

export interface ConfessedItem {
  id: string;
  confessedAt: Instant;
}

/** A row of the list: an active item, or after those a new one that is still a draft. */
export interface ListRow {
  id: string;
  unfinished?: boolean;
}

export interface ItemForm {
  text: string;
  promptId: string | null;
}

export function changeMadeAt(now: Instant): LastChange {
  return { changedAt: now, changedOn: dayOf(now) };
}

export function requireRoomForItem(count: number): void {
  if (count >= MAX_ITEMS) {
    throw new Refusal(
      `The list is full: it holds ${numeral(MAX_ITEMS)} items, confessed ones included. Delete one to add another.`,
    );
  }
}

export function moved<T>(items: T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
