import { isUnfinishedItem, type DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import {
  byPosition,
  changeMadeAt,
  ITEM_TEXT,
  NEXT_SAVE,
  positionAfter,
  positionsAfterMove,
  type ItemForm,
} from '@/domain/list';
import { Refusal } from '@/domain/refusal';
import { acceptText, cleanText } from '@/domain/text';

import type { Context, Transaction } from '../context';
import { selectListRows, selectWhyListIsFull } from '../selectors';
import { eraseMarks, markItem } from './itemMarks';

/** An id may also be that of an unfinished item. */
export async function eraseItems(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.tables.items.remove(ids);
  await transaction.eraseDraftsOf(ids);
  await eraseMarks(transaction, ids);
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
    const text = draft.cleared ? '' : cleanText(draft.form.text);
    if (text) await items.add(draft, { ...draft.form, text });
    await transaction.eraseDraft(draft.id);
  }
  await items.confess(ids, now);
  await eraseMarks(transaction, ids);
  await rereadItems(transaction);
}

async function addItem(transaction: Transaction, id: string, form: ItemForm): Promise<void> {
  const state = transaction.state();
  const refusal = selectWhyListIsFull(state, id);
  if (refusal) throw new Refusal(refusal);
  const draft = state.drafts[id];
  const position = draft?.position ?? positionAfter(selectListRows(state));
  const item = { id, position, ...changeMadeAt(state.now, draft) };
  await transaction.tables.items.add(item, form);
  if (form.addedInModeOn) await markItem(transaction, id, { addedInModeOn: form.addedInModeOn });
  transaction.set({ active: [...state.active, item].sort(byPosition) });
}

async function rewriteItem(transaction: Transaction, slot: DraftSlot, text: string): Promise<void> {
  const { active, confessed, drafts, now } = transaction.state();
  const isThisOne = ({ id }: { id: string }): boolean => id === slot.recordId;
  const stored = active.find(isThisOne) ?? confessed.find(isThisOne);
  if (!stored) throw new Refusal('This item has been deleted.');
  const change = changeMadeAt(now, drafts[slot.id] ?? active.find(isThisOne));
  if (!(await transaction.tables.items.rewrite(stored.id, text, change))) return;
  transaction.set({
    active: active.map((item) => (isThisOne(item) ? { ...item, ...change } : item)),
  });
}

async function moveRow(transaction: Transaction, id: string, to: number): Promise<void> {
  const state = transaction.state();
  const rows = selectListRows(state);
  const from = rows.findIndex((row) => row.id === id);
  if (from < 0 || !rows[to]) return;
  const positions = positionsAfterMove(rows, from, to);
  await transaction.tables.items.reposition(positions);
  for (const [movedId, position] of positions) {
    if (movedId in state.drafts)
      await transaction.changeDraft(movedId, (draft) => ({ ...draft, position }));
  }
  const active = state.active.map((item) => {
    const position = positions.get(item.id);
    return position === undefined ? item : { ...item, position };
  });
  transaction.set({ active: active.sort(byPosition) });
}

export interface ListActions {
  read(id: string): Promise<ItemForm | null>;
  save(slot: DraftSlot<'item'>, form: ItemForm): Promise<void>;
  move(id: string, to: number): Promise<void>;
  remove(id: string): Promise<void>;
  /** Makes a confessed item active again. That counts as a change to it. */
  putBack(id: string): Promise<void>;
  leaveForNextTime(id: string, leave: boolean): Promise<void>;
  finishReview(removedIds: string[]): Promise<void>;
}

export function listActions({ storage, transact }: Context): ListActions {
  return {
    read: (id) => storage.read(({ items }) => items.find(id)),

    save: (slot, form) =>
      transact(async (transaction) => {
        const text = acceptText(form.text, ITEM_TEXT);
        if (slot.recordId) await rewriteItem(transaction, slot, text);
        else await addItem(transaction, slot.id, { ...form, text });
        await transaction.eraseDraft(slot.id);
      }),

    move: (id, to) => transact((transaction) => moveRow(transaction, id, to)),

    remove: (id) => transact((transaction) => eraseItems(transaction, [id])),

    putBack: (id) =>
      transact(async (transaction) => {
        const state = transaction.state();
        const position = positionAfter(selectListRows(state));
        await transaction.tables.items.putBack({ id, position, ...changeMadeAt(state.now) });
        await rereadItems(transaction);
      }),

    leaveForNextTime: (id, leave) =>
      transact((transaction) =>
        markItem(transaction, id, { leftThrough: leave ? NEXT_SAVE : undefined }),
      ),

    finishReview: (removedIds) =>
      transact((transaction) => {
        requireAccess(transaction.state().entitlement);
        return eraseItems(transaction, removedIds);
      }),
  };
}
