import { isUnfinishedItem } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { entryPreview } from '@/domain/journal';
import { cleanText } from '@/domain/text';

import type { Context } from '../context';
import type { Tables } from '../ports/storage';

export interface MaskedRecord {
  /** The same item on two screens is never revealed on both. */
  screen: 'list' | 'mode' | 'review' | 'nextTime' | 'journal';
  id: string;
}

export function rowKey({ screen, id }: MaskedRecord): string {
  return `${screen}:${id}`;
}

export interface RevealActions {
  /** Reads a row's words and shows them in place of any other's, or hides them if they show. */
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
    const { entitlement, drafts } = memory.getState();
    const draft = drafts[id];
    if (draft && isUnfinishedItem(draft)) return cleanText(draft.form.text) || 'No words yet';
    if (screen !== 'journal') return (await tables.items.find(id))?.text;
    requireAccess(entitlement);
    const entry = await tables.journal.find(id);
    return entry ? entryPreview(entry) : undefined;
  }

  return {
    mask,

    async toggle(record) {
      const key = rowKey(record);
      if (memory.getState().revealed?.key === key) return mask();
      const request = (wanted = { ...record });
      const progress = record.screen === 'mode' && {
        modeProgress: { rowId: record.id, closed: false },
      };
      let text: string | undefined;
      try {
        text = await storage.read((tables) => wordsOf(record, tables));
      } finally {
        // The person may have left, or touched another row, while the database was busy. A row
        // that cannot be read is still passed, or "Next item" would never get beyond it.
        if (wanted === request) {
          memory.setState({ revealed: text === undefined ? null : { key, text }, ...progress });
          if (text !== undefined) device.lightHaptic();
        }
      }
    },
  };
}
