import { StorageFailure, type Storage, type Tables } from '@/application/ports/storage';
import { createQueue } from '@/application/queue';
import type { Entitlement } from '@/domain/entitlement';

import type { Connection } from './connection';
import { updateEntitlementCopy } from './entitlementCopy';
import { eraseMainFile, MAIN_FILE, openMainFile } from './mainFile';
import { rebuild } from './rebuild';
import { Corruption, inTransaction, type Sql } from './sql';
import { createTables } from './tables';

/** Ends a write that was waiting while everything was erased. */
class Overtaken extends Error {}
const overtake = (): Promise<never> => Promise.reject(new Overtaken());
const ERASED: Sql = { script: overtake, run: overtake, all: overtake, first: overtake };

export function createSqliteStorage(): Storage {
  const inTurn = createQueue();
  let inUse = false;
  let connection: Connection | null = null;
  let erasures = 0;

  async function disconnect(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.close();
  }

  async function connected<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    if (!inUse) throw new StorageFailure('unknown');
    try {
      connection ??= await openMainFile();
      return await work(connection);
    } catch (error) {
      // A browser's quota error is thrown through SQLite, which leaves the connection unusable.
      if (error instanceof StorageFailure && error.fault === 'full') await disconnect();
      throw error;
    }
  }

  async function withRepair<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      return await connected(work);
    } catch (error) {
      if (!(error instanceof Corruption)) throw error;
      await disconnect();
      await rebuild(MAIN_FILE);
      return connected(work);
    }
  }

  function write<T>(
    work: (tables: Tables) => Promise<T>,
    onDurable: (result: T) => void,
  ): Promise<void> {
    const erasuresBefore = erasures;
    let saved: Entitlement | undefined;

    function writableTables(sql: Sql): Tables {
      const tables = createTables(sql);
      const { get, save } = tables.entitlement;
      return {
        ...(erasures === erasuresBefore ? tables : createTables(ERASED)),
        entitlement: { get, save: (entitlement) => save((saved = entitlement)) },
      };
    }

    return inTurn(async () => {
      try {
        onDurable(await withRepair((sql) => inTransaction(sql, () => work(writableTables(sql)))));
      } catch (error) {
        if (error instanceof Overtaken) return;
        throw error;
      }
      if (saved) await updateEntitlementCopy(saved);
    });
  }

  return {
    open: () =>
      inTurn(async () => {
        await disconnect();
        inUse = true;
        await withRepair(async () => {});
      }),

    close: () =>
      inTurn(() => {
        inUse = false;
        return disconnect();
      }),

    erase: (onErased) =>
      inTurn(async () => {
        await disconnect();
        await eraseMainFile();
        erasures++;
        onErased();
      }),

    read: (work) => inTurn(() => withRepair((sql) => work(createTables(sql)))),
    write,
  };
}
