// Copies what can be read of one table from `main` into `rebuilt`.
import { faultOf, StorageFailure } from '@/application/ports/storage';

import { PAGE_BYTES } from './migrations';
import type { Sql } from './sql';

/** Worked out again, so that one garbled letter does not fail a whole row at its table's check. */
const DERIVED: Record<string, string> = {
  'listItems.status': `iif(confessedAt IS NULL, 'active', 'confessed')`,
};

type RowKey = { n: number; id: string };

/** Resolves to null where the file is too damaged to answer. */
function unlessDamaged<T>(reading: Promise<T>): Promise<T | null> {
  return reading.catch((error: unknown) => {
    if (faultOf(error) === 'damaged') return null;
    throw error;
  });
}

const keysIn = (sql: Sql, source: string): Promise<RowKey[]> =>
  sql.all(`SELECT rowid AS n, CAST(id AS TEXT) AS id FROM ${source}`);

/** Every row that the table, or any of its indexes, says that it has. */
async function expectedRows(sql: Sql, table: string): Promise<RowKey[]> {
  const indexes = await sql.all<{ name: string }>(`PRAGMA rebuilt.index_list(${table})`);
  const lists = [];
  for (const by of ['NOT INDEXED', ...indexes.map(({ name }) => `INDEXED BY ${name}`)]) {
    lists.push(await unlessDamaged(keysIn(sql, `main.${table} ${by}`)));
  }
  if (lists.some(Boolean)) return lists.flatMap((list) => list ?? []);
  // Only the tables of one row have no index. Of any other, nobody could say how much is lost.
  if (indexes.length > 0) throw new StorageFailure('damaged');
  return [{ n: 1, id: '1' }];
}

/** Columns go by position, as their stored names may be garbled. Resolves to the rows left behind. */
export async function copyTable(sql: Sql, table: string): Promise<string[]> {
  const columns = await sql.all<{ name: string }>(`PRAGMA rebuilt.table_info(${table})`);
  const names = columns.map(({ name }) => name).filter((name) => name !== 'spacer');
  // A row with a spacer in any other column is from another table's page, and has its words.
  const copy = `
    WITH old (n, ${columns.map(({ name }) => name).join()})
      AS (SELECT rowid, * FROM main.${table} NOT INDEXED)
    INSERT OR IGNORE INTO rebuilt.${table} (rowid, ${names.join()})
    SELECT n, ${names.map((name) => DERIVED[`${table}.${name}`] ?? name).join()} FROM old
    WHERE zeroblob(${PAGE_BYTES}) IN (${names.join()}) IS NOT TRUE`;
  const expected = await expectedRows(sql, table);

  async function leftBehind(): Promise<RowKey[]> {
    const copied = new Set((await keysIn(sql, `rebuilt.${table}`)).map(({ id }) => id));
    return expected.filter(({ id }) => !copied.has(id));
  }

  // A scan reaches rows that a search cannot, but it stops at the first broken one.
  await unlessDamaged(sql.run(copy));
  for (const n of new Set((await leftBehind()).map((row) => row.n))) {
    await unlessDamaged(sql.run(`${copy} AND n = ?`, n));
  }
  return [...new Set((await leftBehind()).map(({ id }) => `${table} ${id}`))];
}
