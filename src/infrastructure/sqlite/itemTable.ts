import type { ItemTable } from '@/application/ports/storage';

import { EACH_ID, type Sql } from './sql';

export function itemTable(sql: Sql): ItemTable {
  const positionOf = async (id: string): Promise<number | undefined> =>
    (await sql.first<{ position: number }>('SELECT position FROM listItems WHERE id = ?', id))
      ?.position;

  return {
    active: () =>
      sql.all(`SELECT id, updatedAt FROM listItems WHERE status = 'active' ORDER BY position`),

    kept: () =>
      sql.all(`SELECT id, confessedAt FROM listItems WHERE status = 'confessed'
               ORDER BY confessedAt DESC, position`),

    find: (id) => sql.first('SELECT text, promptId FROM listItems WHERE id = ?', id),

    async append(id, { text, promptId }, now) {
      await sql.run(
        `INSERT INTO listItems (id, position, status, createdAt, updatedAt, promptId, text)
         SELECT ?1, coalesce(max(position), 0) + 1, 'active', ?2, ?2, ?3, ?4
         FROM listItems WHERE status = 'active'`,
        id,
        now,
        promptId,
        text,
      );
    },

    rewrite: async (id, text, now) =>
      (await sql.run('UPDATE listItems SET text = ?, updatedAt = ? WHERE id = ?', text, now, id)) >
      0,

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

    async remove(ids) {
      await sql.run(`DELETE FROM listItems WHERE id IN ${EACH_ID}`, JSON.stringify(ids));
    },
  };
}
