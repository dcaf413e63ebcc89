// The part of expo-sqlite that the app uses, over real SQLite and real files. Where the platforms
// differ it does as the least forgiving one. File names are those in the library's package.
import fs from 'node:fs';

import type * as Library from 'expo-sqlite';
import { Database, type BindValues, type QueryResult, type Statement } from 'node-sqlite3-wasm';

import { connections, disk, DISK_FULL, hasRoomFor, onDisk } from './disk';

export { disk };

type Result<Row> = Pick<
  Library.SQLiteExecuteAsyncResult<Row>,
  'changes' | 'getAllAsync' | 'getFirstAsync'
>;

interface Prepared extends Pick<Library.SQLiteStatement, 'finalizeAsync'> {
  executeAsync<Row>(values: Library.SQLiteBindParams): Promise<Result<Row>>;
}

interface Opened extends Pick<Library.SQLiteDatabase, 'databasePath' | 'execAsync' | 'closeAsync'> {
  prepareAsync(...call: Parameters<Library.SQLiteDatabase['prepareAsync']>): Promise<Prepared>;
}

const drivers = new WeakMap<Opened, Database>();

/** Text ends at a NUL, both ways: ios/SQLiteModule.swift, and web/wa-sqlite/sqlite-api.js. */
const upToNul = (value: unknown): unknown =>
  typeof value === 'string' ? value.split('\0')[0] : value;

function fromDriver<Row>(row: QueryResult): Row {
  return Object.fromEntries(Object.entries(row).map(([name, v]) => [name, upToNul(v)])) as Row;
}

/** Only the first row is read here, so a later one can still fail: src/SQLiteStatement.ts. */
function start<Row>(statement: Statement, values: Library.SQLiteBindParams): Result<Row> {
  const bound = Object.values(values).map(upToNul) as BindValues;
  const rows = statement.iterate(bound);
  const first = onDisk(() => rows.next());
  return {
    changes: Number(statement.database.get('SELECT changes() AS changes')?.changes),
    getAllAsync: async () =>
      first.done ? [] : [first.value, ...onDisk(() => Array.from(rows))].map(fromDriver<Row>),
    async getFirstAsync() {
      // With no first row it steps again, which runs the statement twice: src/SQLiteStatement.ts.
      const row = first.done ? onDisk(() => statement.get(bound)) : first.value;
      return row && fromDriver<Row>(row);
    },
  };
}

export async function openDatabaseAsync(
  ...[name]: Parameters<typeof Library.openDatabaseAsync>
): Promise<Opened> {
  await disk.beforeFileStep?.(`open ${name}`);
  const driver = new Database(name === ':memory:' ? undefined : disk.path(name));
  const statements = new Set<Statement>();

  function end(): void {
    for (const statement of statements) {
      try {
        statement.finalize();
      } catch {
        // It repeats a failure that its caller has had.
      }
    }
    driver.close();
    connections.delete(end);
  }
  connections.set(end, name);

  /** Calls share a concurrent queue, so nothing waits for a statement: ios/SQLiteModule.swift. */
  function requireIdle(): void {
    if (statements.size > 0) throw new Error('database table is locked');
  }

  const opened: Opened = {
    databasePath: disk.path(name),

    async execAsync(source) {
      requireIdle();
      await disk.beforeStatement?.(source);
      onDisk(() => driver.exec(source));
    },

    async prepareAsync(source) {
      const statement = driver.prepare(source);
      statements.add(statement);
      return {
        async executeAsync(values) {
          await disk.beforeStatement?.(source);
          return start(statement, values);
        },
        /** Rejects again after a failed step: `finalize` in ios/SQLiteModule.swift. */
        async finalizeAsync() {
          for (let turns = 0; turns < 20; turns++) await null;
          statements.delete(statement);
          onDisk(() => statement.finalize());
        },
      };
    },

    /** It would free a statement under the thread that runs it: `closeDatabase`, same file. */
    async closeAsync() {
      if (!driver.isOpen) return;
      requireIdle();
      end();
    },
  };
  drivers.set(opened, driver);
  return opened;
}

/** Removes the one file, and no journal beside it: `deleteDatabase` in ios/SQLiteModule.swift. */
export const deleteDatabaseAsync: typeof Library.deleteDatabaseAsync = async (name) => {
  await disk.beforeFileStep?.(`delete ${name}`);
  if ([...connections.values()].includes(name)) throw new Error('The database is currently open');
  // The words are those of ios/Exceptions.swift. SQLExceptions.kt has them too.
  if (!fs.existsSync(disk.path(name))) throw new Error(`Database ${name} not found`);
  fs.rmSync(disk.path(name));
};

type Backup = Omit<Parameters<typeof Library.backupDatabaseAsync>[0], `${string}Database`> &
  Record<'sourceDatabase' | 'destDatabase', Opened>;

/**
 * This SQLite has no backup call, so the pages are overwritten in one step, and then the file is cut
 * to their number. The real one is a transaction, which tests/browser/erase.spec.mjs runs.
 */
export async function backupDatabaseAsync(backup: Backup): Promise<void> {
  const { sourceDatabase, sourceDatabaseName = 'main', destDatabase } = backup;
  await disk.beforeFileStep?.('overwrite');
  if (sourceDatabase === destDatabase) throw new Error('source and destination must be distinct');
  if (!hasRoomFor(fs.statSync(destDatabase.databasePath).size)) throw new Error(DISK_FULL);
  const copy = disk.path('backup');
  const source = drivers.get(sourceDatabase);
  const setting = (name: string): number =>
    Number(source?.get(`PRAGMA ${sourceDatabaseName}.${name}`)?.[name]);
  onDisk(() => source?.run(`VACUUM ${sourceDatabaseName} INTO ?`, copy));
  // A backup copies free pages too, which VACUUM leaves out.
  const pages = Buffer.concat(
    [fs.readFileSync(copy)],
    setting('page_count') * setting('page_size'),
  );
  fs.rmSync(copy);
  fs.writeFileSync(destDatabase.databasePath, pages, { flag: 'r+' });
  await disk.beforeFileStep?.('truncate');
  fs.truncateSync(destDatabase.databasePath, pages.length);
}
