import type { ConfessionForm } from './confession';
import type { Instant } from './day';
import type { EstimateForm } from './estimate';
import type { EntryForm } from './journal';
import type { ItemForm, LastChange } from './list';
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
  /** The stored record being edited. The draft is erased with it. */
  recordId?: string;
}

export interface Draft<K extends DraftKind = DraftKind> extends DraftSlot<K>, LastChange {
  begunAt: Instant;
  form: Forms[K];
}

export function isUnfinishedItem(draft: Draft): draft is Draft<'item'> {
  return draft.kind === 'item' && !draft.recordId;
}
