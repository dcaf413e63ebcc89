import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
} from 'expo-sqlite';

import { StorageFailure } from '@/application/ports/storage';

import { claimDatabase } from './claimDatabase';
import { PAGE_BYTES } from './migrations';
import { asStorageFailure, type Sql, type Value } from './sql';

// The journal stays in its default mode: a write-ahead log would keep erased text in a side file.
const PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA busy_timeout = 2000;
  PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA synchronous = EXTRA;
`;

/** For a repair: SQLite then skips a garbled part of the schema, and reads the rest. */
export const TOLERANT = `PRAGMA writable_schema = ON; ${PRAGMAS}`;

export interface Connection extends Sql {
  database: SQLiteDatabase;
  /** Never fails: the library lets go of the file even when it reports an error. */
  close(): Promise<void>;
}

function connectionTo(database: SQLiteDatabase): Connection {
  const running = new Set<Promise<unknown>>();
  let closed = false;

  async function call<T>(driverCall: () => Promise<T>): Promise<T> {
    if (closed) throw new StorageFailure('unknown');
    const result = driverCall();
    running.add(result);
    return result.catch(asStorageFailure).finally(() => running.delete(result));
  }

  /** The library's shorthands report a failed finalize in place of the failure that caused it. */
  const execute = <Row, T>(
    source: string,
    values: Value[],
    collect: (result: SQLiteExecuteAsyncResult<Row>) => T | Promise<T>,
  ): Promise<T> =>
    call(async () => {
      const statement = await database.prepareAsync(source);
      try {
        return await collect(await statement.executeAsync<Row>(values));
      } finally {
        // Awaited: a phone runs these calls concurrently, and an open statement holds its table.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    });

  return {
    database,
    script: (source) => call(() => database.execAsync(source)),
    run: (source, ...values) => execute(source, values, (result) => result.changes),
    all: <Row>(source: string, ...values: Value[]) =>
      execute<Row, Row[]>(source, values, (result) => result.getAllAsync()),
    first: <Row>(source: string, ...values: Value[]) =>
      execute<Row, Row | null>(source, values, (result) => result.getFirstAsync()),

    async close() {
      closed = true;
      // Closing frees every statement, even one that another thread is still running.
      await Promise.allSettled(running);
      await Promise.allSettled([database.closeAsync()]);
    },
  };
}

/** Creates the file if there is none. */
export async function connect(fileName: string, pragmas: string = PRAGMAS): Promise<Connection> {
  await claimDatabase();
  // A connection of our own is not shared, and not offered to Expo's development tools.
  const opening = openDatabaseAsync(fileName, { useNewConnection: true });
  const connection = connectionTo(await opening.catch(asStorageFailure));
  try {
    await connection.script(pragmas);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function withConnection<T>(
  fileName: string,
  work: (connection: Connection) => Promise<T>,
  pragmas?: string,
): Promise<T> {
  const connection = await connect(fileName, pragmas);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

/** Replaces a file's pages with those of a database attached to `source`, in one transaction. */
export function overwriteFile(fileName: string, source: Connection, name: string): Promise<void> {
  const from = { sourceDatabase: source.database, sourceDatabaseName: name };
  const overwrite = ({ database }: Connection): Promise<void> =>
    backupDatabaseAsync({ ...from, destDatabase: database }).catch(asStorageFailure);
  return withConnection(fileName, overwrite, TOLERANT);
}

export async function deleteFile(fileName: string): Promise<void> {
  await claimDatabase();
  // The library leaves a journal behind. It goes first, so that no kill leaves it alone with words.
  for (const name of [`${fileName}-journal`, fileName]) {
    await deleteDatabaseAsync(name).catch((error: unknown) => {
      if (!/not found/.test(String(error))) asStorageFailure(error);
    });
  }
}
