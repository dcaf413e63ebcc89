import { requireAccess } from '@/domain/entitlement';
import { entryPreview } from '@/domain/journal';

import type { Context } from '../context';
import type { Tables } from '../ports/storage';

export interface MaskedRecord {
  /** Names the row, so the same item on two screens is not revealed on both. */
  key: string;
  kind: 'item' | 'entry';
  id: string;
}

export interface RevealActions {
  /** Begins the read as a finger lands, so that the words are ready when it lifts. Shows nothing. */
  anticipate(record: MaskedRecord): void;
  toggle(record: MaskedRecord): Promise<void>;
  mask(): void;
}

interface Reading {
  key: string;
  text: Promise<string | undefined>;
}

export function revealActions({ memory, storage, device }: Context): RevealActions {
  let latest: Reading | null = null;

  function mask(): void {
    latest = null;
    if (memory.getState().revealed) memory.setState({ revealed: null });
  }

  async function wordsOf({ kind, id }: MaskedRecord, tables: Tables): Promise<string | undefined> {
    if (kind === 'item') return (await tables.items.find(id))?.text;
    requireAccess(memory.getState().entitlement);
    const entry = await tables.journal.find(id);
    return entry ? entryPreview(entry) : undefined;
  }

  function read(record: MaskedRecord): Reading {
    latest = { key: record.key, text: storage.read((tables) => wordsOf(record, tables)) };
    return latest;
  }

  const isRevealed = ({ key }: MaskedRecord): boolean => memory.getState().revealed?.key === key;

  return {
    mask,

    anticipate(record) {
      // A failure matters only if the tap is completed, and `toggle` reports it then.
      if (!isRevealed(record)) void Promise.allSettled([read(record).text]);
    },

    async toggle(record) {
      if (isRevealed(record)) return mask();
      const reading = latest?.key === record.key ? latest : read(record);
      try {
        const text = await reading.text;
        // The person may have left, or touched another row, while the database was busy.
        if (latest !== reading || text === undefined) return;
        memory.setState({ revealed: { key: record.key, text } });
        device.lightHaptic();
      } finally {
        if (latest === reading) latest = null;
      }
    },
  };
}
