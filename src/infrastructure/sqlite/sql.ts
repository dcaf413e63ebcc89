import type { SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';

import { StorageFailure } from '@/application/ports/storage';

type Value = string | number | boolean | null;

/** People's words reach SQLite only as bound values. */
export interface Sql {
  /** Statements with no values and no rows. */
  script(source: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(source: string, ...values: Value[]): Promise<number>;
  all<Row>(source: string, ...values: Value[]): Promise<Row[]>;
  first<Row>(source: string, ...values: Value[]): Promise<Row | null>;
}

/** Keeps the kind of fault and drops the driver's message. */
export function asStorageFailure(error: unknown): never {
  if (error instanceof StorageFailure) throw error;
  throw new StorageFailure(/disk is full|QuotaExceeded/i.test(String(error)) ? 'full' : 'unknown');
}

export function createSql(database: SQLiteDatabase): Sql {
  /** The library's shorthands report a failed finalize in place of the failure that caused it. */
  async function execute<Row, T>(
    source: string,
    values: Value[],
    collect: (result: SQLiteExecuteAsyncResult<Row>) => T | Promise<T>,
  ): Promise<T> {
    const statement = await database.prepareAsync(source);
    try {
      return await collect(await statement.executeAsync<Row>(values));
    } finally {
      // Awaited: a phone runs these calls concurrently, and an open statement holds its table.
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  }

  return {
    script: (source) => database.execAsync(source).catch(asStorageFailure),
    run: (source, ...values) =>
      execute(source, values, (result) => result.changes).catch(asStorageFailure),
    all: <Row>(source: string, ...values: Value[]) =>
      execute<Row, Row[]>(source, values, (result) => result.getAllAsync()).catch(asStorageFailure),
    first: <Row>(source: string, ...values: Value[]) =>
      execute<Row, Row | null>(source, values, (result) => result.getFirstAsync()).catch(
        asStorageFailure,
      ),
  };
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
