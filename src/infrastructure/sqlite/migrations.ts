import { StorageFailure } from '@/application/ports/storage';

import { FORMAT_2 } from './format2';
import { FORMAT_3 } from './format3';
import { FORMAT_4 } from './format4';
import { inTransaction, pragma, type Sql } from './sql';

/*
 * Why `spacer`: when SQLite 3.50 rebalances a table it can leave a stale copy of a row in the unused
 * part of a page, where `secure_delete` never finds it. A spacer as long as a page pushes the
 * columns after it onto overflow pages, which are never copied and are zeroed when freed. So every
 * column that holds someone's words comes after one, and is never indexed.
 */
export const PAGE_BYTES = 1024;

/** Migration n is at index n - 1. A released one is never edited: add the next. */
export const MIGRATIONS: (string | ((sql: Sql) => Promise<void>))[][] = [
  [
    `CREATE TABLE listItems (
       id TEXT PRIMARY KEY,
       position INTEGER NOT NULL,
       status TEXT NOT NULL CHECK (status IN ('active', 'confessed')),
       createdAt INTEGER NOT NULL,
       updatedAt INTEGER NOT NULL,
       confessedAt INTEGER CHECK ((confessedAt IS NULL) = (status = 'active')),
       spacer BLOB NOT NULL DEFAULT (zeroblob(1024)),
       promptId TEXT,
       text TEXT NOT NULL
     )`,
    `CREATE INDEX listItemsInOrder ON listItems (status, position, updatedAt, confessedAt, id)`,
    `CREATE TABLE penances (
       id TEXT PRIMARY KEY,
       assignedOn TEXT NOT NULL,
       status TEXT NOT NULL CHECK (status IN ('open', 'done')),
       days INTEGER NOT NULL,
       marks INTEGER NOT NULL,
       lastMarkedOn TEXT,
       place INTEGER NOT NULL,
       reminderAt INTEGER,
       reminderDay TEXT,
       reminderTime TEXT,
       notificationId TEXT,
       spacer BLOB NOT NULL DEFAULT (zeroblob(1024)),
       prayers TEXT NOT NULL,
       text TEXT NOT NULL
     )`,
    `CREATE TABLE journalEntries (
       id TEXT PRIMARY KEY,
       createdAt INTEGER NOT NULL,
       updatedAt INTEGER NOT NULL,
       spacer BLOB NOT NULL DEFAULT (zeroblob(1024)),
       title TEXT NOT NULL,
       body TEXT NOT NULL
     )`,
    `CREATE TABLE confessionDates (id TEXT PRIMARY KEY, date TEXT NOT NULL UNIQUE)`,
    `CREATE TABLE drafts (
       id TEXT PRIMARY KEY,
       recordId TEXT,
       spacer BLOB NOT NULL DEFAULT (zeroblob(1024)),
       draft TEXT NOT NULL
     )`,
    `CREATE TABLE settings (
       id INTEGER PRIMARY KEY CHECK (id = 1),
       onboardingDone INTEGER NOT NULL,
       historyEnabled INTEGER NOT NULL,
       manualEstimate TEXT,
       retention TEXT NOT NULL,
       appLock INTEGER NOT NULL,
       lastConfessionMarkedAt TEXT
     )`,
    `CREATE TABLE entitlement (
       id INTEGER PRIMARY KEY CHECK (id = 1),
       unlocked INTEGER NOT NULL,
       productId TEXT NOT NULL,
       purchaseToken TEXT NOT NULL,
       verifiedAt INTEGER,
       unfinishedSince INTEGER
     )`,
  ],
  FORMAT_2,
  FORMAT_3,
  FORMAT_4,
];

/** Resolves to whether there was anything to do. */
export async function migrate(sql: Sql, format: number = MIGRATIONS.length): Promise<boolean> {
  const version = (await pragma(sql, 'user_version')) ?? 0;
  if (version === format) return false;
  if (version > format) throw new StorageFailure('newer');
  for (const [index, steps] of MIGRATIONS.slice(version, format).entries()) {
    await inTransaction(sql, async () => {
      for (const step of steps) await (typeof step === 'string' ? sql.script(step) : step(sql));
      await sql.script(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
  return true;
}
