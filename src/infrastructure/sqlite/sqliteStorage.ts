import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { StorageFailure, type Storage, type Tables } from '@/application/ports/storage';
import { createQueue } from '@/application/queue';

import { claimDatabase } from './claimDatabase';
import { migrate, PAGE_SIZE } from './migrations';
import { asStorageFailure, createSql, inTransaction, type Sql } from './sql';
import { createTables } from './tables';

const FILE_NAME = 'quiet-prep.db';

// The journal stays in its default mode: a write-ahead log would keep erased text in a side file.
const PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA busy_timeout = 2000;
  PRAGMA page_size = ${PAGE_SIZE};
  PRAGMA synchronous = EXTRA;
`;

export function createSqliteStorage(): Storage {
  const inTurn = createQueue();
  let database: SQLiteDatabase | null = null;
  let ready: { sql: Sql; tables: Tables } | null = null;

  function opened(): { sql: Sql; tables: Tables } {
    if (!ready) throw new StorageFailure('unknown');
    return ready;
  }

  async function close(): Promise<void> {
    const closing = database;
    database = ready = null;
    await closing?.closeAsync();
  }

  async function open(): Promise<void> {
    await close();
    await claimDatabase();
    // A connection of our own is not shared, and not offered to Expo's development tools.
    database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true });
    const sql = createSql(database);
    await sql.script(PRAGMAS);
    await migrate(sql);
    ready = { sql, tables: createTables(sql) };
  }

  async function destroy(): Promise<void> {
    await close();
    await deleteDatabaseAsync(FILE_NAME);
  }

  return {
    open: () => inTurn(open).catch(asStorageFailure),
    close: () => inTurn(close).catch(asStorageFailure),
    destroy: () => inTurn(destroy).catch(asStorageFailure),
    read: (work) => inTurn(() => work(opened().tables)),
    write: (work, onDurable) =>
      inTurn(async () => {
        const { sql, tables } = opened();
        onDurable(await inTransaction(sql, () => work(tables)));
      }),
  };
}
