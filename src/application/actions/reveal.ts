import { requireAccess } from '@/domain/entitlement';
import { entryPreview } from '@/domain/journal';

import type { Context } from '../context';
import type { Tables } from '../ports/storage';

/** `key` names the row, so the same item on two screens is not revealed on both. */
export interface RevealActions {
  toggleItem(key: string, id: string): Promise<void>;
  toggleEntry(key: string, id: string): Promise<void>;
  mask(): void;
}

export function revealActions({ store, storage, device }: Context): RevealActions {
  let wanted: string | null = null;

  function mask(): void {
    wanted = null;
    if (store.getState().revealed) store.setState({ revealed: null });
  }

  async function toggle(
    key: string,
    read: (tables: Tables) => Promise<string | undefined>,
  ): Promise<void> {
    if (store.getState().revealed?.key === key) return mask();
    wanted = key;
    const text = await storage.read(read);
    // The person may have left, or tapped another row, while the database was busy.
    if (wanted !== key || text === undefined) return;
    store.setState({ revealed: { key, text } });
    device.lightHaptic();
  }

  return {
    mask,
    toggleItem: (key, id) => toggle(key, async ({ items }) => (await items.find(id))?.text),
    toggleEntry: (key, id) =>
      toggle(key, async ({ journal }) => {
        requireAccess(store.getState().entitlement);
        const entry = await journal.find(id);
        return entry ? entryPreview(entry) : undefined;
      }),
  };
}
