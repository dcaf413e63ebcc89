import type { ConfessionForm } from './confession';
import type { EstimateForm } from './estimate';
import type { EntryForm } from './journal';
import type { ActiveItem, ItemForm, LastChange } from './list';
import type { PenanceForm } from './penanceForm';

export interface Forms {
  item: ItemForm;
  entry: EntryForm;
  penance: PenanceForm;
  confession: ConfessionForm;
  estimate: EstimateForm;
}

export type DraftKind = keyof Forms;

/** Each visit to an editor has a slot of its own, so no earlier draft is ever met by surprise. */
export interface DraftSlot<K extends DraftKind = DraftKind> {
  /** A new record takes this id when it is saved. */
  id: string;
  kind: K;
  /** The stored record being edited. It has one draft at most, which is erased with it. */
  recordId?: string;
}

export interface Draft<K extends DraftKind = DraftKind> extends DraftSlot<K>, LastChange {
  /** Where an unfinished item stands in the list. */
  position: number;
  form: Forms[K];
  /** Its editor has been emptied, and it is here only until it has been erased from storage. */
  cleared?: boolean;
}

/** What drafts of the estimate and of After Confession give as their record, so each has one. */
export const THE_ESTIMATE = 'estimate';
export const THE_CONFESSION = 'confession';

export function isOfKind<K extends DraftKind>(kind: K): (draft: Draft) => draft is Draft<K> {
  return (draft): draft is Draft<K> => draft.kind === kind;
}

export function isUnfinishedItem(slot: DraftSlot): slot is Draft<'item'> {
  return slot.kind === 'item' && !slot.recordId;
}

/** The last change, saved or not, to each row of the list. */
export function lastChanges(active: ActiveItem[], drafts: Draft[]): Map<string, LastChange> {
  const changes = new Map<string, LastChange>(active.map((item) => [item.id, item]));
  for (const draft of drafts.filter(isOfKind('item'))) {
    const id = draft.recordId ?? draft.id;
    const saved = changes.get(id);
    if (saved ? draft.changedAt > saved.changedAt : !draft.recordId) changes.set(id, draft);
  }
  return changes;
}
