import { dayOf } from '@/domain/day';
import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { acceptEntry, type EntryForm, type EntryStub } from '@/domain/journal';
import { Refusal } from '@/domain/refusal';

import type { Context, Transaction } from '../context';
import { reread, withNextBatch, type Pager } from '../paging';
import type { JournalTable } from '../ports/storage';

function changeRows({ state, set }: Transaction, change: (rows: EntryStub[]) => EntryStub[]): void {
  const { journal } = state();
  if (journal) set({ journal: { ...journal, rows: change(journal.rows) } });
}

export interface JournalActions extends Pager {
  read(id: string): Promise<EntryForm | null>;
  save(slot: DraftSlot<'entry'>, form: EntryForm): Promise<void>;
  remove(id: string): Promise<void>;
}

export function journalActions({ memory, storage, transact }: Context): JournalActions {
  const reading = <T>(work: (journal: JournalTable) => Promise<T>): Promise<T> =>
    storage.read(({ journal }) => {
      requireAccess(memory.getState().entitlement);
      return work(journal);
    });

  const load = (read: typeof reread): Promise<void> =>
    reading(async ({ newest }) => {
      memory.setState({ journal: await read(memory.getState().journal, newest) });
    });

  const changing = (work: (transaction: Transaction) => Promise<void>): Promise<void> =>
    transact((transaction) => {
      requireAccess(transaction.state().entitlement);
      return work(transaction);
    });

  return {
    load: () => load(reread),
    loadMore: () => load(withNextBatch),
    read: (id) => reading((journal) => journal.find(id)),

    save: (slot, form) =>
      changing(async (transaction) => {
        const { tables, state } = transaction;
        const { now } = state();
        const entry = acceptEntry(form);
        if (!slot.recordId) {
          const stub = { id: slot.id, writtenOn: dayOf(now) };
          await tables.journal.add(stub, entry, now);
          changeRows(transaction, (rows) => [stub, ...rows]);
        } else if (!(await tables.journal.rewrite(slot.recordId, entry, now))) {
          throw new Refusal('This entry has been deleted.');
        }
        await transaction.eraseDraft(slot.id);
      }),

    remove: (id) =>
      changing(async (transaction) => {
        await transaction.tables.journal.remove(id);
        await transaction.eraseDraftsOf([id]);
        changeRows(transaction, (rows) => rows.filter((row) => row.id !== id));
      }),
  };
}
