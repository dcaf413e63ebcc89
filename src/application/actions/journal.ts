import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { acceptEntry, type EntryForm } from '@/domain/journal';

import type { Context, Transaction } from '../context';
import { reread, withNextPage } from '../paging';
import type { JournalTable } from '../ports/storage';

export interface JournalActions {
  load(): Promise<void>;
  loadMore(): Promise<void>;
  read(id: string): Promise<EntryForm | null>;
  save(slot: DraftSlot<'entry'>, form: EntryForm): Promise<void>;
  remove(id: string): Promise<void>;
}

export function journalActions({ store, storage, transact, device }: Context): JournalActions {
  const reading = <T>(work: (journal: JournalTable) => Promise<T>): Promise<T> =>
    storage.read(({ journal }) => {
      requireAccess(store.getState().entitlement);
      return work(journal);
    });

  const load = (read: typeof reread): Promise<void> =>
    reading(async ({ newest }) => {
      store.setState({ journal: await read(store.getState().journal, newest) });
    });

  const changing = (work: (transaction: Transaction) => Promise<void>): Promise<void> =>
    transact(async (transaction) => {
      const { tables, state, set } = transaction;
      requireAccess(state().entitlement);
      await work(transaction);
      set({ journal: await reread(state().journal, tables.journal.newest), revealed: null });
    });

  return {
    load: () => load(reread),
    loadMore: () => load(withNextPage),
    read: (id) => reading((journal) => journal.find(id)),

    save: (slot, form) =>
      changing(async ({ tables, state, eraseDraft }) => {
        await tables.journal.save(slot.recordId ?? device.newId(), acceptEntry(form), state().now);
        await eraseDraft(slot);
      }),

    remove: (id) =>
      changing(async ({ tables, eraseOrphanDrafts }) => {
        await tables.journal.remove(id);
        await eraseOrphanDrafts();
      }),
  };
}
