import { requireAccess } from '@/domain/entitlement';
import { entryPreview } from '@/domain/journal';
import type { ItemForm } from '@/domain/list';
import { Refusal } from '@/domain/refusal';
import { cleanText } from '@/domain/text';

import type { Context } from '../context';
import { DAMAGED_RECORD } from '../failure';
import type { Tables } from '../ports/storage';
import { selectDraftOf } from '../selectors';
import type { State } from '../state';

export interface MaskedRecord {
  /** The same item on two screens is never revealed on both. */
  screen: 'list' | 'mode' | 'review' | 'nextTime' | 'journal';
  id: string;
}

export function rowKey({ screen, id }: MaskedRecord): string {
  return `${screen}:${id}`;
}

export interface RevealActions {
  /** Reads a row's words and shows them in place of any other's. `also` changes with them. */
  show(record: MaskedRecord, also?: Partial<State>): Promise<void>;
  /** The same, but hides them if they show. */
  toggle(record: MaskedRecord): Promise<void>;
  mask(): void;
}

export function revealActions({ memory, storage, device }: Context): RevealActions {
  let wanted: MaskedRecord | null = null;

  function mask(): void {
    wanted = null;
    if (memory.getState().revealed) memory.setState({ revealed: null });
  }

  async function wordsOf(
    { screen, id }: MaskedRecord,
    tables: Tables,
  ): Promise<string | undefined> {
    const state = memory.getState();
    if (screen === 'journal') {
      requireAccess(state.entitlement);
      const entry = await tables.journal.find(id);
      return entry ? entryPreview(entry) : undefined;
    }
    // Beside its notice in My List, an edit waits to be opened. Elsewhere the latest words count.
    const draft = state.drafts[id] ?? (screen === 'list' ? undefined : selectDraftOf(state, id));
    const latest = draft && cleanText((draft.form as ItemForm).text);
    return latest || (await tables.items.find(id))?.text;
  }

  async function show(record: MaskedRecord, also?: Partial<State>): Promise<void> {
    const request = (wanted = { ...record });
    try {
      const text = await storage.read((tables) => wordsOf(record, tables));
      if (text === undefined) throw new Refusal(DAMAGED_RECORD);
      // The person may have left, or touched another row, while the database was busy.
      if (wanted !== request) return;
      memory.setState({ revealed: { key: rowKey(record), text }, ...also });
      device.lightHaptic();
    } catch (error) {
      if (wanted !== request) return;
      mask();
      throw error;
    }
  }

  return {
    mask,
    show,
    toggle: async (record) =>
      memory.getState().revealed?.key === rowKey(record) ? mask() : show(record),
  };
}
