import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import sqlite from 'node-sqlite3-wasm';

/**
 * @param {Buffer} bytes A database file.
 * @param {(database: import('node-sqlite3-wasm').Database) => void} change
 * @returns {Buffer}
 */
export function changedDatabase(bytes, change) {
  const folder = mkdtempSync(path.join(tmpdir(), 'quiet-prep-'));
  const file = path.join(folder, 'changed.db');
  writeFileSync(file, bytes);
  const database = new sqlite.Database(file);
  change(database);
  database.close();
  const changed = readFileSync(file);
  rmSync(folder, { recursive: true });
  return changed;
}

/** @type {(table: string, bytes: Buffer) => Buffer} */
export function withoutFirstPageOf(table, bytes) {
  const pageBytes = bytes.readUInt16BE(16);
  let end = 0;
  const copy = changedDatabase(bytes, (database) => {
    const row = database.get('SELECT rootpage FROM sqlite_schema WHERE name = ?', table);
    end = Number(row?.rootpage) * pageBytes;
  });
  return copy.fill(0, end - pageBytes, end);
}

/**
 * Runs in the page. It takes and gives base64.
 * @param {string | undefined} replacement
 * @returns {Promise<string>}
 */
async function swap(replacement) {
  // expo-sqlite keeps a pool of files, each opening with a header that names what it holds.
  const HEADER = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const entry of pool.values()) {
    const handle = /** @type {FileSystemFileHandle} */ (entry);
    // This is refused for as long as the worker of a closed tab holds the file.
    await (await handle.createWritable()).abort();
  }
  for await (const entry of pool.values()) {
    const handle = /** @type {FileSystemFileHandle} */ (entry);
    const file = await handle.getFile();
    if (!(await file.slice(0, HEADER).text()).includes('quiet-prep.db\0')) continue;
    if (!replacement) return new Uint8Array(await file.slice(HEADER).arrayBuffer()).toBase64();
    const header = await file.slice(0, HEADER).arrayBuffer();
    const writer = await handle.createWritable();
    await writer.write(new Blob([header, Uint8Array.fromBase64(replacement)]));
    await writer.close();
    return '';
  }
  throw new Error('The browser holds no database');
}

/**
 * Reads the app's database from the browser's storage, or replaces it if bytes are given. It waits
 * until no tab has the app open.
 * @param {{ context: import('@playwright/test').BrowserContext, url: string }} site
 * @param {Buffer} [bytes]
 */
export async function browserDatabase({ context, url }, bytes) {
  const page = await context.newPage();
  await page.goto(`${url}metadata.json`);
  let stored = '';
  await expect(async () => {
    stored = await page.evaluate(swap, bytes?.toString('base64'));
  }).toPass({ timeout: 60_000 });
  await page.close();
  return Buffer.from(stored, 'base64');
}
