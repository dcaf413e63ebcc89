import { StorageFailure } from '@/application/ports/storage';

export type Value = string | number | boolean | null;

/** People's words reach SQLite only as bound values. */
export interface Sql {
  /** Statements with no values and no rows. */
  script(source: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(source: string, ...values: Value[]): Promise<number>;
  all<Row>(source: string, ...values: Value[]): Promise<Row[]>;
  first<Row>(source: string, ...values: Value[]): Promise<Row | null>;
}

// Told by the words: `execAsync` gives no code, and Android writes a code as one character.
const CORRUPT = /disk image is malformed|malformed database schema|not a database|file format/i;
const FULL = /disk is full|QuotaExceeded/i;

/** Keeps the kind of fault and drops the driver's message. */
export function asStorageFailure(error: unknown): never {
  if (error instanceof StorageFailure) throw error;
  if (CORRUPT.test(String(error))) throw new StorageFailure('damaged');
  throw new StorageFailure(FULL.test(String(error)) ? 'full' : 'unknown');
}

export async function pragma<T = number>(sql: Sql, name: string): Promise<T | undefined> {
  return Object.values((await sql.first<Record<string, T>>(`PRAGMA ${name}`)) ?? {})[0];
}

/** Comes before any change that nobody asked for: in a damaged file, one can erase other rows. */
export async function requireSound(sql: Sql): Promise<void> {
  if ((await pragma<string>(sql, 'integrity_check(1)')) !== 'ok') {
    throw new StorageFailure('damaged');
  }
}

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some failures, a full disk among them.
    await Promise.allSettled([sql.script('ROLLBACK')]);
    throw error;
  }
}

/** Inserts a row, or updates the one with its `id`. The object's keys are the columns. */
export async function upsert(sql: Sql, table: string, row: Record<string, Value>): Promise<void> {
  const columns = Object.keys(row);
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    ...Object.values(row),
  );
}

/** For `WHERE id IN`, with a JSON array of ids as the bound value. */
export const EACH_ID = '(SELECT value FROM json_each(?))';

export async function removeRows(sql: Sql, table: string, ids: string[]): Promise<void> {
  await sql.run(`DELETE FROM ${table} WHERE id IN ${EACH_ID}`, JSON.stringify(ids));
}
