import type { JournalTable } from '@/application/ports/storage';
import type { EntryForm } from '@/domain/journal';
import { Refusal } from '@/domain/refusal';

import { removeRows, upsert, type Sql } from './sql';
import { holdsNul, requireIntact } from './stored';

export function journalTable(sql: Sql): JournalTable {
  return {
    // The order of writing, which is the order of dates unless the phone's clock was wrong.
    newest: (limit, offset) =>
      sql.all(
        'SELECT id, writtenOn FROM journalEntries ORDER BY rowid DESC LIMIT ? OFFSET ?',
        limit,
        offset,
      ),

    find: async (id) =>
      requireIntact<EntryForm>(
        await sql.first(
          `SELECT title, body, ${holdsNul('title', 'body')} AS damaged
         FROM journalEntries WHERE id = ?`,
          id,
        ),
      ),

    add: (stub, { title, body }, now) =>
      upsert(sql, 'journalEntries', { ...stub, createdAt: now, updatedAt: now, title, body }),

    async rewrite(id, { title, body }, now) {
      const changed = await sql.run(
        'UPDATE journalEntries SET updatedAt = ?, title = ?, body = ? WHERE id = ?',
        now,
        title,
        body,
        id,
      );
      if (changed === 0) throw new Refusal('This entry has been deleted.');
    },

    remove: (id) => removeRows(sql, 'journalEntries', [id]),
  };
}
