import { requireAccess } from '@/domain/entitlement';
import { entryWords } from '@/domain/journal';
import type { ItemForm } from '@/domain/list';
import { Refusal } from '@/domain/refusal';
import { cleanText } from '@/domain/text';

import type { Context } from '../context';
import { DAMAGED_RECORD } from '../failure';
import type { Tables } from '../ports/storage';
import { selectDraftOf } from '../selectors';
import type { MaskedRecord, Revealed, State } from '../state';

export function selectRevealed({ revealed }: State, { screen, id }: MaskedRecord): Revealed | null {
  return revealed?.screen === screen && revealed.id === id ? revealed : null;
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

  async function withWords(record: MaskedRecord, tables: Tables): Promise<Revealed | null> {
    const { screen, id } = record;
    const state = memory.getState();
    if (screen === 'journal') {
      requireAccess(state.entitlement);
      const entry = await tables.journal.find(id);
      return entry && { ...record, ...entryWords(entry, record.whole) };
    }
    // Beside its notice in My List, an edit waits to be opened. Elsewhere the latest words count.
    const draft = state.drafts[id] ?? (screen === 'list' ? undefined : selectDraftOf(state, id));
    const latest = draft && cleanText((draft.form as ItemForm).text);
    const text = latest || (await tables.items.find(id))?.text;
    return text === undefined ? null : { ...record, text };
  }

  async function show(record: MaskedRecord, also?: Partial<State>): Promise<void> {
    const request = (wanted = { ...record });
    const others = (): string[] => memory.getState().unreadableIds.filter((id) => id !== record.id);
    try {
      const revealed = await storage.read((tables) => withWords(record, tables));
      if (!revealed) throw new Refusal(DAMAGED_RECORD);
      // The person may have left, or touched another row, while the database was busy.
      if (wanted !== request) return;
      memory.setState({ revealed, unreadableIds: others(), ...also });
      device.lightHaptic();
    } catch (error) {
      if (wanted !== request) return;
      mask();
      memory.setState({ unreadableIds: [...others(), record.id] });
      throw error;
    }
  }

  return {
    mask,
    show,
    toggle: async (record) => (selectRevealed(memory.getState(), record) ? mask() : show(record)),
  };
}
