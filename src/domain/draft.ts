import type { ConfessionForm } from './confession';
import type { EstimateForm } from './estimate';
import type { EntryForm } from './journal';
import type { ItemForm } from './list';
import type { PenanceForm } from './penanceForm';

export interface Forms {
  item: ItemForm;
  entry: EntryForm;
  penance: PenanceForm;
  confession: ConfessionForm;
  estimate: EstimateForm;
}

export type DraftKind = keyof Forms;

/** Which editor a draft belongs to. */
export interface DraftSlot<K extends DraftKind = DraftKind> {
  kind: K;
  /** The stored record being edited. The draft is erased with it. */
  recordId?: string;
  /** The prompt that a new item was begun from. */
  promptId?: string;
}

export interface Draft<K extends DraftKind = DraftKind> {
  slot: DraftSlot<K>;
  form: Forms[K];
}

export function draftKey({ kind, recordId, promptId }: DraftSlot): string {
  return `${kind}:${recordId ?? promptId ?? ''}`;
}
