import type { ItemTable } from '@/application/ports/storage';
import type { ActiveItem, ConfessedItem, ItemWords } from '@/domain/list';

import { columnsFor } from './columns';
import { EACH_ID, removeRows, update, upsert, type Sql } from './sql';
import { findIntact, holdsNul } from './stored';

const ACTIVE = columnsFor<ActiveItem>({
  id: 'id',
  position: 'position',
  changedAt: 'updatedAt',
  changedOn: 'updatedOn',
});
const CONFESSED = columnsFor<ConfessedItem>({ id: 'id', confessedAt: 'confessedAt' });
const WORDS = columnsFor<ItemWords>({ text: 'text', promptId: 'promptId' });
const IS_ACTIVE = { status: 'active', confessedAt: null };

export function itemTable(sql: Sql): ItemTable {
  return {
    active: () =>
      sql.all(`SELECT ${ACTIVE.select} FROM listItems WHERE status = 'active' ORDER BY position`),

    confessed: () =>
      sql.all(`SELECT ${CONFESSED.select} FROM listItems WHERE status = 'confessed'
               ORDER BY confessedAt DESC, position`),

    find: (id) => findIntact(sql, `${WORDS.select} FROM listItems`, holdsNul('text'), id),

    async damagedIds() {
      const damaged = `SELECT id FROM listItems WHERE status = 'active' AND ${holdsNul('text')}`;
      return (await sql.all<{ id: string }>(damaged)).map(({ id }) => id);
    },

    add(item, words) {
      const row = { ...ACTIVE.row(item), ...WORDS.row(words), ...IS_ACTIVE };
      return upsert(sql, 'listItems', row, { createdAt: item.changedAt });
    },

    async rewrite(id, text, { changedAt, changedOn }) {
      const source = `UPDATE listItems SET text = ?1, updatedAt = ?2, updatedOn = ?3
                      WHERE id = ?4 AND text != ?1`;
      return (await sql.run(source, text, changedAt, changedOn, id)) > 0;
    },

    async reposition(positions) {
      await sql.run(
        `UPDATE listItems SET position = moved.value FROM json_each(?) AS moved
         WHERE listItems.id = moved.key`,
        JSON.stringify(Object.fromEntries(positions)),
      );
    },

    async confess(ids, now) {
      const source = `UPDATE listItems SET status = 'confessed', confessedAt = ? WHERE id IN ${EACH_ID}`;
      await sql.run(source, now, JSON.stringify(ids));
    },

    putBack: (item) => update(sql, 'listItems', { ...ACTIVE.row(item), ...IS_ACTIVE }),
    remove: (ids) => removeRows(sql, 'listItems', ids),
  };
}
