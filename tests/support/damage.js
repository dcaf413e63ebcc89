// A filled database that is the same on every run, and ways to damage it.
import crypto from 'node:crypto';

import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import { dump, form, idle, startHeadless } from './headless';
import { disk } from './standIns/sqlite';

export const ITEMS = Array.from({ length: 8 }, (_, n) => `Secret item ${n} ${'x'.repeat(n * 50)}.`);
export const ENTRIES = [5, 2500, 900].map(
  (length, n) => `Secret entry ${n} ${'y'.repeat(length)}.`,
);

export const seeded = (seed, length) =>
  crypto.createHash('shake256', { outputLength: length }).update(`${seed}`).digest();

export async function filled() {
  let idsGiven = 0;
  jest.spyOn(crypto, 'randomUUID').mockImplementation(() => seeded(idsGiven++, 18).toString('hex'));
  const app = await startHeadless();
  await app.settings.finishOnboarding();
  await app.unlock();
  await app.confess('2027-01-05', 'delete', form({ text: 'Secret penance' }));
  for (const words of ITEMS) await app.addItem(words);
  for (const words of [...ENTRIES, 'z'.repeat(4000)]) await app.addEntry('', words);
  // This leaves free pages, and a list of them, to be damaged too.
  await app.journal.remove(dump().journalEntries.at(-1).id);
  app.drafts.write({ id: 'draft', kind: 'penance' }, form({ text: 'Secret draft' }));
  await idle();
  await app.kill();
  disk.query(`INSERT INTO confessionDates VALUES ('a', '2026-12-05'), ('b', '2027-01-05')`);
  const { listItems, journalEntries } = dump();
  return {
    files: disk.files(),
    records: [
      ...listItems.map(({ id, text }) => ({ id, actions: 'list', field: 'text', words: text })),
      ...journalEntries.map(({ id, body }) => ({
        id,
        actions: 'journal',
        field: 'body',
        words: body,
      })),
    ],
  };
}

export function damage(files, page, bytes = Buffer.alloc(PAGE_BYTES)) {
  const main = Buffer.from(files['quiet-prep.db']);
  bytes.copy(main, page * PAGE_BYTES);
  disk.format({ ...files, 'quiet-prep.db': main });
}

export const pageHolding = (files, words) =>
  Math.floor(files['quiet-prep.db'].indexOf(words) / PAGE_BYTES);

/** Collects each distinct state in which a kill, from now on, could leave the files. */
export function watchKills() {
  const kills = new Map();
  disk.beforeStatement = disk.beforeFileStep = () => {
    const files = disk.files();
    const bytes = Buffer.concat(Object.values(files)).toString('latin1');
    kills.set(`${Object.keys(files)} ${bytes}`, files);
  };
  return kills;
}

export function flipBit(files, name, offset, bit) {
  const bytes = Buffer.from(files[name]);
  bytes[offset] ^= 1 << bit;
  disk.format({ ...files, [name]: bytes });
}

/** Where a table's first page begins in the main file. */
export const rootOf = (table) =>
  (disk.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table])[0].rootpage - 1) *
  PAGE_BYTES;

/** Repairs as a person who agrees to the question does. Resolves to the number of records lost. */
export async function repairAgreeing(app) {
  const unreadable = await app.lifecycle.repair([]);
  if (unreadable) expect(await app.lifecycle.repair(unreadable)).toBeNull();
  await idle();
  return unreadable?.length ?? 0;
}

/** After `skipped` statements, fails the next `count` as SQLite does at a passing read error. */
export function failReads(count, skipped = 0) {
  let seen = 0;
  disk.beforeStatement = () => {
    if (++seen > skipped && seen <= skipped + count) {
      throw new Error('database disk image is malformed');
    }
  };
}

export const wordsOnDisk = () =>
  disk
    .files()
    ['quiet-prep.db'].toString('latin1')
    .match(/Secret [\w ]+/g) ?? [];
