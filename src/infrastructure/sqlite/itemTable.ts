import type { ItemTable } from '@/application/ports/storage';
import type { ItemWords } from '@/domain/list';

import { EACH_ID, removeRows, upsert, type Sql } from './sql';
import { holdsNul, requireIntact } from './stored';

export function itemTable(sql: Sql): ItemTable {
  return {
    active: () =>
      sql.all(`SELECT id, position, updatedAt AS changedAt, updatedOn AS changedOn FROM listItems
               WHERE status = 'active' ORDER BY position`),

    confessed: () =>
      sql.all(`SELECT id, confessedAt FROM listItems WHERE status = 'confessed'
               ORDER BY confessedAt DESC, position`),

    find: async (id) =>
      requireIntact<ItemWords>(
        await sql.first(
          `SELECT text, promptId, ${holdsNul('text')} AS damaged FROM listItems WHERE id = ?`,
          id,
        ),
      ),

    async damagedIds() {
      const damaged = `SELECT id FROM listItems WHERE status = 'active' AND ${holdsNul('text')}`;
      return (await sql.all<{ id: string }>(damaged)).map(({ id }) => id);
    },

    async add({ id, position, changedAt, changedOn }, { text, promptId }) {
      const times = { createdAt: changedAt, updatedAt: changedAt, updatedOn: changedOn };
      await upsert(sql, 'listItems', { id, position, status: 'active', ...times, promptId, text });
    },

    async rewrite(id, text, { changedAt, changedOn }) {
      const changed = await sql.run(
        'UPDATE listItems SET text = ?1, updatedAt = ?2, updatedOn = ?3 WHERE id = ?4 AND text != ?1',
        text,
        changedAt,
        changedOn,
        id,
      );
      return changed > 0;
    },

    async reposition(positions) {
      await sql.run(
        `UPDATE listItems SET position = moved.value FROM json_each(?) AS moved
         WHERE listItems.id = moved.key`,
        JSON.stringify(Object.fromEntries(positions)),
      );
    },

    async confess(ids, now) {
      await sql.run(
        `UPDATE listItems SET status = 'confessed', confessedAt = ? WHERE id IN ${EACH_ID}`,
        now,
        JSON.stringify(ids),
      );
    },

    async putBack({ id, position, changedAt, changedOn }) {
      await sql.run(
        `UPDATE listItems
         SET status = 'active', confessedAt = NULL, position = ?, updatedAt = ?, updatedOn = ?
         WHERE id = ? AND status = 'confessed'`,
        position,
        changedAt,
        changedOn,
        id,
      );
    },

    remove: (ids) => removeRows(sql, 'listItems', ids),
  };
}
