import type { SingleRow } from '@/application/ports/storage';
import type { StoredPlace } from '@/domain/stepping';

import { columnsFor } from './columns';
import { upsert, type Sql } from './sql';
import { CHANGE_TIMES, parseStored } from './stored';

const COLUMNS = columnsFor<StoredPlace>({ rowId: 'placeId', readRows: 'readRows', at: 'at' });

type Row = Omit<StoredPlace, 'readRows'> & { readRows: string };

export function modePlaceRow(sql: Sql): SingleRow<StoredPlace | null> {
  return {
    async get() {
      const row = await sql.first<Row>(`SELECT ${COLUMNS.select} FROM modePlace`);
      return row && { ...row, readRows: parseStored(row.readRows, CHANGE_TIMES) ?? {} };
    },
    save: (place) =>
      place
        ? upsert(sql, 'modePlace', { id: 1, ...COLUMNS.row(place) })
        : sql.script('DELETE FROM modePlace'),
  };
}
