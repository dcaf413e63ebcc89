import { StorageFailure } from '@/application/ports/storage';

export type Value = string | number | boolean | null;
/** By column. */
export type Row = Record<string, Value>;

/** People's words reach SQLite only as bound values. */
export interface Sql {
  /** Statements with no values and no rows. */
  script(source: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(source: string, ...values: Value[]): Promise<number>;
  all<T>(source: string, ...values: Value[]): Promise<T[]>;
  first<T>(source: string, ...values: Value[]): Promise<T | null>;
}

// Told by the words: `execAsync` gives no code, and Android writes a code as one character.
const CORRUPT = /malformed|not a database|file format/i;
/** The app's statements are fixed, so only a garbled schema or row can make one of them wrong. */
const MISFIT =
  /no such (table|column|function)|has no column|unknown function|constraint|mismatch/i;
const FULL = /disk is full|QuotaExceeded/i;

/** Keeps the kind of fault and drops the driver's message. */
export function asStorageFailure(error: unknown): never {
  if (error instanceof StorageFailure) throw error;
  const words = String(error);
  if (CORRUPT.test(words) || MISFIT.test(words)) throw new StorageFailure('damaged');
  throw new StorageFailure(FULL.test(words) ? 'full' : 'unknown');
}

export async function pragma<T = number>(sql: Sql, name: string): Promise<T | undefined> {
  return Object.values((await sql.first<Record<string, T>>(`PRAGMA ${name}`)) ?? {})[0];
}

const foundSound = new WeakSet<Sql>();

/** Reads the whole file, once for each connection. In a damaged one, any write can erase other rows. */
export async function requireSound(sql: Sql): Promise<void> {
  if (foundSound.has(sql)) return;
  const verdict = await pragma<string>(sql, 'integrity_check(1)');
  if (verdict !== 'ok') throw new StorageFailure('damaged');
  foundSound.add(sql);
}

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await requireSound(sql);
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

/** Inserts a row, or updates the one with its `id`. `ifNew` gives more columns, for inserting alone. */
export async function upsert(sql: Sql, table: string, row: Row, ifNew?: Row): Promise<void> {
  const whole = { ...ifNew, ...row };
  const columns = Object.keys(whole);
  const updated = Object.keys(row).filter((name) => name !== 'id');
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${updated.map((name) => `${name} = excluded.${name}`).join()}`,
    ...Object.values(whole),
  );
}

/** Changes some columns of the row with this `id`. Resolves to whether there is one. */
export async function update(
  sql: Sql,
  table: string,
  { id = null, ...row }: Row,
): Promise<boolean> {
  const assignments = Object.keys(row).map((name) => `${name} = ?`);
  const source = `UPDATE ${table} SET ${assignments.join()} WHERE id = ?`;
  return (await sql.run(source, ...Object.values(row), id)) > 0;
}

/** For `WHERE id IN`, with a JSON array of ids as the bound value. */
export const EACH_ID = '(SELECT value FROM json_each(?))';

export async function removeRows(sql: Sql, table: string, ids: string[]): Promise<void> {
  await sql.run(`DELETE FROM ${table} WHERE id IN ${EACH_ID}`, JSON.stringify(ids));
}
