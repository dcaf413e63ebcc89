import { faultOf, StorageFailure, type Storage, type Tables } from '@/application/ports/storage';
import { createQueue } from '@/application/queue';
import type { Entitlement } from '@/domain/entitlement';

import type { Connection } from './connection';
import { updateEntitlementCopy } from './entitlement';
import { eraseMainFile, MAIN_FILE, openMainFile } from './mainFile';
import { rebuild } from './rebuild';
import { inTransaction, requireSound, type Sql } from './sql';
import { createTables } from './tables';

/** Ends a write that was waiting while everything was erased. */
class Overtaken extends Error {}
const overtake = (): Promise<never> => Promise.reject(new Overtaken());
const ERASED: Sql = { script: overtake, run: overtake, all: overtake, first: overtake };

export function createSqliteStorage(): Storage {
  const inTurn = createQueue();
  let inUse = false;
  let onDamage: (() => void) | undefined;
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
      const fault = faultOf(error);
      if (fault === 'damaged') onDamage?.();
      // A new connection checks the file again. A browser's quota error leaves this one unusable.
      if (fault === 'damaged' || fault === 'full') await disconnect();
      throw error;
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
        onDurable(await connected((sql) => inTransaction(sql, () => work(writableTables(sql)))));
      } catch (error) {
        if (error instanceof Overtaken) return;
        throw error;
      }
      if (saved) await updateEntitlementCopy(saved);
    });
  }

  return {
    onDamage: (listener) => void (onDamage = listener),

    open: () =>
      inTurn(async () => {
        await disconnect();
        inUse = true;
        await connected(async () => {});
      }),

    repair: (mayLose) =>
      inTurn(async () => {
        await disconnect();
        return rebuild(MAIN_FILE, mayLose);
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

    read: (work) => inTurn(() => connected((sql) => work(createTables(sql)))),
    check: () => inTurn(() => connected(requireSound)),
    write,
  };
}
