import type { HistoryTable } from '@/application/ports/storage';
import type { Day } from '@/domain/day';

import type { Sql } from './sql';

export function historyTable(sql: Sql): HistoryTable {
  return {
    async newest(limit, offset) {
      const rows = await sql.all<{ date: Day }>(
        'SELECT date FROM confessionDates ORDER BY date DESC LIMIT ? OFFSET ?',
        limit,
        offset,
      );
      return rows.map(({ date }) => date);
    },

    async countAfter(day) {
      const row = await sql.first<{ count: number }>(
        'SELECT count(*) AS count FROM confessionDates WHERE date > ?',
        day,
      );
      return row?.count ?? 0;
    },

    async add(id, day) {
      await sql.run('INSERT OR IGNORE INTO confessionDates (id, date) VALUES (?, ?)', id, day);
    },

    remove: async (day) => (await sql.run('DELETE FROM confessionDates WHERE date = ?', day)) > 0,

    clear: () => sql.script('DELETE FROM confessionDates'),
  };
}
