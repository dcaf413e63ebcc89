import type { DraftTable } from '@/application/ports/storage';
import { draftKey, type Draft } from '@/domain/draft';

import { upsert, type Sql } from './sql';

export function draftTable(sql: Sql): DraftTable {
  return {
    async all() {
      const rows = await sql.all<{ draft: string }>('SELECT draft FROM drafts');
      return rows.map(({ draft }) => JSON.parse(draft) as Draft);
    },

    save: (draft) =>
      upsert(sql, 'drafts', {
        id: draftKey(draft.slot),
        recordId: draft.slot.recordId ?? null,
        draft: JSON.stringify(draft),
      }),

    async remove(key) {
      await sql.run('DELETE FROM drafts WHERE id = ?', key);
    },

    async removeOrphans() {
      const rows = await sql.all<{ id: string }>(
        `DELETE FROM drafts WHERE recordId IS NOT NULL
           AND NOT EXISTS (SELECT 1 FROM listItems WHERE id = recordId)
           AND NOT EXISTS (SELECT 1 FROM penances WHERE id = recordId)
           AND NOT EXISTS (SELECT 1 FROM journalEntries WHERE id = recordId)
         RETURNING id`,
      );
      return rows.map(({ id }) => id);
    },
  };
}
