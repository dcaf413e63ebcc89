import type { JournalTable } from '@/application/ports/storage';
import type { EntryForm, EntryStub } from '@/domain/journal';

import { columnsFor } from './columns';
import { removeRows, update, upsert, type Sql } from './sql';
import { findIntact, holdsNul } from './stored';

const TABLE = 'journalEntries';
const STUB = columnsFor<EntryStub>({ id: 'id', writtenOn: 'writtenOn' });
const WORDS = columnsFor<EntryForm>({ title: 'title', body: 'body' });
/** The order of writing, which is the order of dates unless the phone's clock was wrong. */
const NEWEST = `SELECT ${STUB.select} FROM ${TABLE} ORDER BY rowid DESC LIMIT ? OFFSET ?`;

export function journalTable(sql: Sql): JournalTable {
  return {
    newest: (limit, offset) => sql.all(NEWEST, limit, offset),
    find: (id) => findIntact(sql, `${WORDS.select} FROM ${TABLE}`, holdsNul('title', 'body'), id),
    add: (stub, form, now) =>
      upsert(sql, TABLE, { ...STUB.row(stub), ...WORDS.row(form), createdAt: now, updatedAt: now }),
    rewrite: (id, form, now) => update(sql, TABLE, { id, ...WORDS.row(form), updatedAt: now }),
    remove: (id) => removeRows(sql, TABLE, [id]),
  };
}
