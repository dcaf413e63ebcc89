import { instantOf, shiftDay, type Day, type Instant } from './day';
import { Refusal } from './refusal';
import type { TextRule } from './text';
import { numeral } from './wording';

export const ITEM_TEXT: TextRule = { subject: 'The item', max: 500, required: true };
const MAX_ITEMS = 1000;

/** An item without its words. Those stay in the database until one is revealed or edited. */
export interface ActiveItem {
  id: string;
  updatedAt: Instant;
}

export interface KeptItem {
  id: string;
  confessedAt: Instant;
}

export interface ItemForm {
  text: string;
  promptId: string | null;
}

export function requireRoomForItem(count: number): void {
  if (count >= MAX_ITEMS) {
    throw new Refusal(
      `The list is full: it holds ${numeral(MAX_ITEMS)} items, confessed ones included. Delete one to add another.`,
    );
  }
}

/** Words written or changed after the day of a confession cannot have been part of it. */
export function writtenBy(items: ActiveItem[], day: Day): ActiveItem[] {
  const nextMidnight = instantOf(shiftDay(day, 1));
  return items.filter((item) => item.updatedAt < nextMidnight);
}

export function moved<T>(items: T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
