// The part of expo-sqlite that the app uses, over real SQLite and real files.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

const connections = new Set();

export const disk = {
  folder: null,
  /** Called with each statement before it runs. It may wait, or throw. */
  beforeStatement: null,

  get file() {
    return path.join(disk.folder, 'quiet-prep.db');
  },

  format() {
    disk.discard();
    disk.folder = fs.mkdtempSync(path.join(os.tmpdir(), 'quiet-prep-'));
    disk.beforeStatement = null;
  },

  discard() {
    disk.crash();
    if (disk.folder) fs.rmSync(disk.folder, { recursive: true, force: true });
  },

  files: () =>
    Object.fromEntries(
      fs
        .readdirSync(disk.folder, { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => [name, fs.readFileSync(path.join(disk.folder, name))]),
    ),

  /** Ends every connection and leaves the files as they stood, a half-written journal included. */
  crash() {
    if (connections.size === 0) return;
    const files = disk.files();
    connections.forEach((connection) => connection.close());
    connections.clear();
    for (const [name, bytes] of Object.entries(files)) {
      fs.writeFileSync(path.join(disk.folder, name), bytes);
    }
  },

  /** Whether these words are in any byte of the database or its side files. */
  holds: (words) => Object.values(disk.files()).some((bytes) => bytes.includes(words)),

  query(source, values) {
    const connection = new Database(disk.file);
    try {
      return connection.all(source, values);
    } finally {
      connection.close();
    }
  },

  /** Makes SQLite itself answer that the disk is full, or gives the room back. */
  setFull(full) {
    for (const connection of connections) {
      connection.exec(
        full ? 'VACUUM; PRAGMA max_page_count = 1' : 'PRAGMA max_page_count = 999999',
      );
    }
  },
};

export async function openDatabaseAsync(name) {
  const connection = new Database(path.join(disk.folder, name));
  connections.add(connection);

  // On a phone, calls run on a concurrent queue, and a half-read statement holds its table locked.
  let unfinished = 0;

  return {
    async execAsync(source) {
      if (unfinished > 0) throw new Error('database table is locked');
      await disk.beforeStatement?.(source);
      // Waiting on the real disk would only slow the tests.
      connection.exec(source.replace(/synchronous = \w+/, 'synchronous = OFF'));
    },

    prepareAsync: async (source) => ({
      async executeAsync(values) {
        unfinished++;
        await disk.beforeStatement?.(source);
        const rows = connection.all(source, values);
        const { changes } = connection.get('SELECT changes() AS changes');
        return {
          changes,
          getAllAsync: async () => rows,
          getFirstAsync: async () => rows[0] ?? null,
        };
      },
      async finalizeAsync() {
        for (let turns = 0; turns < 20; turns++) await null;
        unfinished--;
      },
    }),

    async closeAsync() {
      if (connections.delete(connection)) connection.close();
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if (connections.size > 0) throw new Error('The database is open');
  fs.rmSync(path.join(disk.folder, name));
}
