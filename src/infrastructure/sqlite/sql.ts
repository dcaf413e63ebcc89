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

/** SQLite itself found the file's structure broken. A record that reads as nonsense is not this. */
export class Corruption extends StorageFailure {
  constructor() {
    super('damaged');
  }
}

// Told by the words: `execAsync` gives no code, and Android writes a code as one character.
const CORRUPT = /disk image is malformed|malformed database schema|not a database|file format/i;
const FULL = /disk is full|QuotaExceeded/i;

/** Keeps the kind of fault and drops the driver's message. */
export function asStorageFailure(error: unknown): never {
  if (error instanceof StorageFailure) throw error;
  if (CORRUPT.test(String(error))) throw new Corruption();
  throw new StorageFailure(FULL.test(String(error)) ? 'full' : 'unknown');
}

/** Resolves to null where the file is too damaged to answer. */
export function unlessCorrupt<T>(reading: Promise<T>): Promise<T | null> {
  return reading.catch((error: unknown) => {
    if (error instanceof Corruption) return null;
    throw error;
  });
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
