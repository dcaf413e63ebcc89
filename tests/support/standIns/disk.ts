// The phone's storage: a real folder, which tests can search, fill up and cut the power to.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Database, type BindValues, type QueryResult } from 'node-sqlite3-wasm';

type Files = Record<string, Buffer>;

/** Each open connection's file name, by the function that ends the connection. */
export const connections = new Map<() => void, string>();

let capacity = Infinity;

const fileNames = (): string[] =>
  fs
    .readdirSync(disk.folder, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

const bytesUsed = (): number =>
  fileNames().reduce((sum, name) => sum + fs.statSync(disk.path(name)).size, 0);

export const disk = {
  folder: '',
  /** Called with each statement before it runs. It may wait, or throw. */
  beforeStatement: null as ((source: string) => unknown) | null,
  /** The same, before a file is opened, deleted or overwritten. */
  beforeFileStep: null as ((step: string) => unknown) | null,
  /** How often SQLite has waited for its writes to reach the disk. */
  syncs: 0,

  path: (name: string): string => path.join(disk.folder, name),

  get file(): string {
    return disk.path('quiet-prep.db');
  },

  /** A new, empty disk, or one that holds these files. */
  format(files: Files = {}): void {
    disk.discard();
    disk.folder = fs.mkdtempSync(path.join(os.tmpdir(), 'quiet-prep-'));
    disk.beforeStatement = disk.beforeFileStep = null;
    capacity = Infinity;
    for (const [name, bytes] of Object.entries(files)) fs.writeFileSync(disk.path(name), bytes);
  },

  discard(): void {
    disk.crash();
    if (disk.folder) fs.rmSync(disk.folder, { recursive: true, force: true });
  },

  files: (): Files =>
    Object.fromEntries(fileNames().map((name) => [name, fs.readFileSync(disk.path(name))])),

  /** Ends every connection and leaves the files as they stood, a half-written journal included. */
  crash(): void {
    if (connections.size === 0) return;
    const files = disk.files();
    for (const end of connections.keys()) end();
    for (const [name, bytes] of Object.entries(files)) fs.writeFileSync(disk.path(name), bytes);
  },

  /** Whether these words are in any byte of any file. */
  holds: (words: string): boolean =>
    Object.values(disk.files()).some((bytes) => bytes.includes(words)),

  query(source: string, values?: BindValues): QueryResult[] {
    const connection = new Database(disk.file);
    try {
      return connection.all(source, values);
    } finally {
      connection.close();
    }
  },

  /** Leaves no byte free, not even for a journal, until a file is deleted. Or gives room back. */
  setFull(full: boolean): void {
    capacity = full ? bytesUsed() : Infinity;
  },
};

export const hasRoomFor = (bytes: number): boolean =>
  capacity === Infinity || bytes <= 0 || bytesUsed() + bytes <= capacity;

export const DISK_FULL = 'database or disk is full';

/** Runs a call into SQLite with its writes held to the room that is left, and its syncs counted. */
export function onDisk<T>(call: () => T): T {
  const { writeSync, fsyncSync } = fs;
  let refused = false;
  Object.assign(fs, {
    // Waiting on the real disk would only slow the tests.
    fsyncSync: () => disk.syncs++,
    writeSync(file: number, bytes: Uint8Array, from: number, length: number, at: number | bigint) {
      if (capacity < Infinity && !hasRoomFor(Number(at) + length - fs.fstatSync(file).size)) {
        refused = true;
        throw new Error(DISK_FULL);
      }
      return writeSync(file, bytes, from, length, Number(at));
    },
  });
  try {
    return call();
  } catch (error) {
    // This SQLite calls every failed write an I/O error. A phone's tells a full disk apart.
    throw refused ? new Error(DISK_FULL) : error;
  } finally {
    Object.assign(fs, { writeSync, fsyncSync });
  }
}
