import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { ITEM_TEXT, moved, requireRoomForItem, type ItemForm } from '@/domain/list';
import { Refusal } from '@/domain/refusal';
import { acceptText } from '@/domain/text';

import type { Context, Transaction } from '../context';
import { selectRetention } from '../selectors';

export async function eraseItems(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.tables.items.remove(ids);
  await transaction.eraseOrphanDrafts();
  const gone = new Set(ids);
  const { active, kept } = transaction.state();
  transaction.set({
    active: active.filter(({ id }) => !gone.has(id)),
    kept: kept.filter(({ id }) => !gone.has(id)),
    revealed: null,
  });
}

export async function keepAsConfessed(transaction: Transaction, ids: string[]): Promise<void> {
  const { items } = transaction.tables;
  await items.confess(ids, transaction.state().now);
  transaction.set({ active: await items.active(), kept: await items.kept(), revealed: null });
}

async function addItem(transaction: Transaction, id: string, form: ItemForm): Promise<void> {
  const { active, kept, now } = transaction.state();
  requireRoomForItem(active.length + kept.length);
  await transaction.tables.items.append(id, form, now);
  transaction.set({ active: [...active, { id, updatedAt: now }] });
}

async function rewriteItem(transaction: Transaction, id: string, text: string): Promise<void> {
  const { active, now } = transaction.state();
  if ((await transaction.tables.items.find(id))?.text === text) return;
  if (!(await transaction.tables.items.rewrite(id, text, now))) {
    throw new Refusal('This item reached the end of its keeping time and has been deleted.');
  }
  transaction.set({
    active: active.map((item) => (item.id === id ? { id, updatedAt: now } : item)),
  });
}

export interface ListActions {
  read(id: string): Promise<ItemForm | null>;
  save(slot: DraftSlot<'item'>, form: ItemForm): Promise<void>;
  move(id: string, to: number): Promise<void>;
  remove(id: string): Promise<void>;
  markAllConfessed(): Promise<void>;
  finishReview(removedIds: string[]): Promise<void>;
}

export function listActions({ storage, transact, device }: Context): ListActions {
  return {
    read: (id) => storage.read(({ items }) => items.find(id)),

    save: (slot, form) =>
      transact(async (transaction) => {
        const text = acceptText(form.text, ITEM_TEXT);
        if (slot.recordId) await rewriteItem(transaction, slot.recordId, text);
        else await addItem(transaction, device.newId(), { ...form, text });
        await transaction.eraseDraft(slot);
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

    markAllConfessed: () =>
      transact((transaction) => {
        const state = transaction.state();
        const ids = state.active.map(({ id }) => id);
        return selectRetention(state) === 'deleteAfterConfession'
          ? eraseItems(transaction, ids)
          : keepAsConfessed(transaction, ids);
      }),

    finishReview: (removedIds) =>
      transact((transaction) => {
        requireAccess(transaction.state().entitlement);
        return eraseItems(transaction, removedIds);
      }),
  };
}
