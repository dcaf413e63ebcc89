import type { ItemMarkTable } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import { NEXT_SAVE, type ItemMarks } from '@/domain/list';

import { columnsFor } from './columns';
import { removeRows, upsert, type Sql } from './sql';

type Row = { id: string } & Record<keyof ItemMarks, string | null>;

const MARKS = columnsFor<ItemMarks>({ leftThrough: 'leftThrough', addedInModeOn: 'addedInModeOn' });

/** A day that cannot be read is no reason to erase the item, so its mark holds afresh. */
const marksIn = ({ leftThrough, addedInModeOn }: Row): ItemMarks => ({
  ...(leftThrough !== null && { leftThrough: isDay(leftThrough) ? leftThrough : NEXT_SAVE }),
  ...(addedInModeOn && { addedInModeOn }),
});

export function itemMarkTable(sql: Sql): ItemMarkTable {
  return {
    async all() {
      const rows = await sql.all<Row>(`SELECT id, ${MARKS.select} FROM itemMarks`);
      return Object.fromEntries(rows.map((row) => [row.id, marksIn(row)]));
    },
    save: (id, marks) => upsert(sql, 'itemMarks', { id, ...MARKS.row(marks) }),
    remove: (ids) => removeRows(sql, 'itemMarks', ids),
  };
}
