// Copies what can be read of one table from `main` into `rebuilt`.
import { StorageFailure } from '@/application/ports/storage';

import type { Sql } from './sql';

/** Worked out again, so that one garbled letter does not fail a whole row at its table's check. */
const DERIVED: Record<string, string> = {
  'listItems.status': `iif(confessedAt IS NULL, 'active', 'confessed')`,
};

/** Resolves to null where the file is too damaged to answer. */
function unlessDamaged<T>(reading: Promise<T>): Promise<T | null> {
  return reading.catch((error: unknown) => {
    if (error instanceof StorageFailure && error.fault === 'damaged') return null;
    throw error;
  });
}

async function rowids(sql: Sql, source: string): Promise<number[]> {
  const rows = await sql.all<{ n: number }>(`SELECT rowid AS n FROM ${source}`);
  return rows.map(({ n }) => n);
}

/** The rows that the table, and each of its indexes, says that it has. */
async function rollCalls(sql: Sql, table: string): Promise<number[][]> {
  const indexes = await sql.all<{ name: string }>(
    `SELECT name FROM pragma_index_list(?, 'main')`,
    table,
  );
  const calls = [];
  for (const by of ['NOT INDEXED', ...indexes.map(({ name }) => `INDEXED BY ${name}`)]) {
    const found = await unlessDamaged(rowids(sql, `main.${table} ${by}`));
    if (found) calls.push(found);
  }
  if (calls.length > 0) return calls;
  // Only the tables of one row have no index. Of any other, nobody could say how much is lost.
  if (indexes.length > 0) throw new StorageFailure('damaged');
  return [[1]];
}

/** Resolves to a key for each row that was left behind. */
export async function copyTable(sql: Sql, table: string): Promise<string[]> {
  const columns = await sql.all<{ name: string }>(
    `SELECT name FROM pragma_table_info(?, 'main') WHERE name != 'spacer'`,
    table,
  );
  const names = columns.map(({ name }) => name);
  const values = names.map((name) => DERIVED[`${table}.${name}`] ?? name);
  const copy = `INSERT OR IGNORE INTO rebuilt.${table} (rowid, ${names.join()})
                SELECT rowid, ${values.join()} FROM main.${table} NOT INDEXED`;
  const calls = await rollCalls(sql, table);

  async function leftBehind(): Promise<number[]> {
    const copied = new Set(await rowids(sql, `rebuilt.${table}`));
    // A row whose number is garbled comes across under that number, and is not lost.
    if (calls.every(({ length }) => length <= copied.size)) return [];
    return [...new Set(calls.flat())].filter((rowid) => !copied.has(rowid));
  }

  // A scan reaches rows that a search cannot, but it stops at the first broken one.
  await unlessDamaged(sql.run(copy));
  for (const rowid of await leftBehind()) {
    await unlessDamaged(sql.run(`${copy} WHERE rowid = ?`, rowid));
  }
  return (await leftBehind()).map((rowid) => `${table} ${rowid}`);
}
