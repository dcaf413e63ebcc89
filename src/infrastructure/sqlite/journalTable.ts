import type { JournalTable } from '@/application/ports/storage';

import type { Sql } from './sql';

export function journalTable(sql: Sql): JournalTable {
  return {
    // The order of writing, which is the order of dates unless the phone's clock was wrong.
    newest: (limit, offset) =>
      sql.all(
        'SELECT id, createdAt FROM journalEntries ORDER BY rowid DESC LIMIT ? OFFSET ?',
        limit,
        offset,
      ),

    find: (id) => sql.first('SELECT title, body FROM journalEntries WHERE id = ?', id),

    async save(id, { title, body }, now) {
      await sql.run(
        `INSERT INTO journalEntries (id, createdAt, updatedAt, title, body) VALUES (?1, ?2, ?2, ?3, ?4)
         ON CONFLICT (id) DO UPDATE SET updatedAt = ?2, title = ?3, body = ?4`,
        id,
        now,
        title,
        body,
      );
    },

    async remove(id) {
      await sql.run('DELETE FROM journalEntries WHERE id = ?', id);
    },
  };
}
