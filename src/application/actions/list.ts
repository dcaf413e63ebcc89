import { isUnfinishedItem, type DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { changeMadeAt, ITEM_TEXT, moved, requireRoomForItem, type ItemForm } from '@/domain/list';
import { Refusal } from '@/domain/refusal';
import { acceptText, cleanText } from '@/domain/text';

import type { Context, Transaction } from '../context';

/** An id may also be that of an unfinished item. */
export async function eraseItems(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.tables.items.remove(ids);
  await transaction.eraseDraftsOf(ids);
  const gone = new Set(ids);
  const { active, confessed } = transaction.state();
  transaction.set({
    active: active.filter(({ id }) => !gone.has(id)),
    confessed: confessed.filter(({ id }) => !gone.has(id)),
    revealed: null,
  });
}

async function rereadItems({ tables: { items }, set }: Transaction): Promise<void> {
  set({ active: await items.active(), confessed: await items.confessed(), revealed: null });
}

/** An unfinished item among them is stored with the words that it has. */
export async function keepAsConfessed(transaction: Transaction, ids: string[]): Promise<void> {
  const { items } = transaction.tables;
  const { drafts, now } = transaction.state();
  for (const draft of Object.values(drafts).filter(isUnfinishedItem)) {
    if (!ids.includes(draft.id)) continue;
    const text = cleanText(draft.form.text);
    if (text) await items.append(draft.id, { ...draft.form, text }, draft);
    await transaction.eraseDraft(draft.id);
  }
  await items.confess(ids, now);
  await rereadItems(transaction);
}

async function addItem(transaction: Transaction, id: string, form: ItemForm): Promise<void> {
  const { active, confessed, now } = transaction.state();
  requireRoomForItem(active.length + confessed.length);
  const change = changeMadeAt(now);
  await transaction.tables.items.append(id, form, change);
  transaction.set({ active: [...active, { id, ...change }] });
}

async function rewriteItem(transaction: Transaction, id: string, text: string): Promise<void> {
  const { active, now } = transaction.state();
  const stored = await transaction.tables.items.find(id);
  if (!stored) throw new Refusal('This item has been deleted.');
  if (stored.text === text) return;
  const change = changeMadeAt(now);
  await transaction.tables.items.rewrite(id, text, change);
  transaction.set({ active: active.map((item) => (item.id === id ? { id, ...change } : item)) });
}

export interface ListActions {
  read(id: string): Promise<ItemForm | null>;
  save(slot: DraftSlot<'item'>, form: ItemForm): Promise<void>;
  move(id: string, to: number): Promise<void>;
  remove(id: string): Promise<void>;
  /** Makes a confessed item active again. That counts as a change to it. */
  putBack(id: string): Promise<void>;
  finishReview(removedIds: string[]): Promise<void>;
}

export function listActions({ storage, transact }: Context): ListActions {
  return {
    read: (id) => storage.read(({ items }) => items.find(id)),

    save: (slot, form) =>
      transact(async (transaction) => {
        const text = acceptText(form.text, ITEM_TEXT);
        if (slot.recordId) await rewriteItem(transaction, slot.recordId, text);
        else await addItem(transaction, slot.id, { ...form, text });
        await transaction.eraseDraft(slot.id);
      }),

    move: (id, to) =>
      transact(async ({ tables, state, set }) => {
        const { active } = state();
        const from = active.findIndex((item) => item.id === id);
        const onto = active[to];
        if (from < 0 || !onto) return;
        await tables.items.move(id, onto.id);
        set({ active: moved(active, from, to) });
      }),

    remove: (id) => transact((transaction) => eraseItems(transaction, [id])),

    putBack: (id) =>
      transact(async (transaction) => {
        await transaction.tables.items.putBack(id, changeMadeAt(transaction.state().now));
        await rereadItems(transaction);
      }),

    finishReview: (removedIds) =>
      transact((transaction) => {
        requireAccess(transaction.state().entitlement);
        return eraseItems(transaction, removedIds);
      }),
  };
}
