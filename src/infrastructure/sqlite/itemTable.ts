import type { ItemTable } from '@/application/ports/storage';
import type { ItemForm } from '@/domain/list';

import { EACH_ID, type Sql } from './sql';
import { holdsNul, requireIntact } from './stored';

const NEXT_POSITION = `(SELECT coalesce(max(position), 0) + 1 FROM listItems WHERE status = 'active')`;

export function itemTable(sql: Sql): ItemTable {
  const positionOf = async (id: string): Promise<number | undefined> =>
    (await sql.first<{ position: number }>('SELECT position FROM listItems WHERE id = ?', id))
      ?.position;

  return {
    active: () =>
      sql.all(`SELECT id, updatedAt AS changedAt, updatedOn AS changedOn FROM listItems
               WHERE status = 'active' ORDER BY position`),

    confessed: () =>
      sql.all(`SELECT id, confessedAt FROM listItems WHERE status = 'confessed'
               ORDER BY confessedAt DESC, position`),

    find: async (id) =>
      requireIntact<ItemForm>(
        await sql.first(
          `SELECT text, promptId, ${holdsNul('text')} AS damaged FROM listItems WHERE id = ?`,
          id,
        ),
      ),

    async append(id, { text, promptId }, { changedAt, changedOn }) {
      await sql.run(
        `INSERT INTO listItems (id, position, status, createdAt, updatedAt, updatedOn, promptId, text)
         VALUES (?1, ${NEXT_POSITION}, 'active', ?2, ?2, ?3, ?4, ?5)`,
        id,
        changedAt,
        changedOn,
        promptId,
        text,
      );
    },

    async rewrite(id, text, { changedAt, changedOn }) {
      await sql.run(
        'UPDATE listItems SET text = ?, updatedAt = ?, updatedOn = ? WHERE id = ?',
        text,
        changedAt,
        changedOn,
        id,
      );
    },

    async move(id, ontoId) {
      const from = await positionOf(id);
      const to = await positionOf(ontoId);
      if (from === undefined || to === undefined) return;
      await sql.run(
        `UPDATE listItems
         SET position = CASE WHEN position = ?1 THEN ?2 ELSE position + sign(?1 - ?2) END
         WHERE status = 'active' AND position BETWEEN min(?1, ?2) AND max(?1, ?2)`,
        from,
        to,
      );
    },

    async confess(ids, now) {
      await sql.run(
        `UPDATE listItems SET status = 'confessed', confessedAt = ? WHERE id IN ${EACH_ID}`,
        now,
        JSON.stringify(ids),
      );
    },

    async putBack(id, { changedAt, changedOn }) {
      await sql.run(
        `UPDATE listItems
         SET status = 'active', confessedAt = NULL, position = ${NEXT_POSITION},
             updatedAt = ?, updatedOn = ?
         WHERE id = ? AND status = 'confessed'`,
        changedAt,
        changedOn,
        id,
      );
    },

    async remove(ids) {
      await sql.run(`DELETE FROM listItems WHERE id IN ${EACH_ID}`, JSON.stringify(ids));
    },
  };
}
