import type { ItemMarkTable } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import { NEXT_SAVE, type ItemMarks } from '@/domain/list';

import { removeRows, upsert, type Sql } from './sql';

type Row = { id: string } & Record<keyof ItemMarks, string | null>;

/** A day that cannot be read is no reason to erase the item, so its mark holds afresh. */
const marksIn = ({ leftThrough, addedInModeOn }: Row): ItemMarks => ({
  ...(leftThrough !== null && { leftThrough: isDay(leftThrough) ? leftThrough : NEXT_SAVE }),
  ...(addedInModeOn && { addedInModeOn }),
});

export function itemMarkTable(sql: Sql): ItemMarkTable {
  return {
    async all() {
      const rows = await sql.all<Row>('SELECT id, leftThrough, addedInModeOn FROM itemMarks');
      return Object.fromEntries(rows.map((row) => [row.id, marksIn(row)]));
    },
    save: (id, { leftThrough = null, addedInModeOn = null }) =>
      upsert(sql, 'itemMarks', { id, leftThrough, addedInModeOn } satisfies Row),
    remove: (ids) => removeRows(sql, 'itemMarks', ids),
  };
}
