import fs from 'node:fs';
import path from 'node:path';

import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import {
  damage,
  ENTRIES,
  filled,
  ITEMS,
  pageHolding,
  repairAgreeing,
  failReads,
  flipBit,
  rootOf,
  watchKills,
} from '../support/damage';
import { dump, seed, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

describe('an entry whose chain of pages is broken', () => {
  async function withBrokenEntry() {
    const { files, records } = await filled();
    const before = dump();
    damage(files, pageHolding(files, 'Secret entry 1') + 1);
    const { id } = records.find(({ words }) => words === ENTRIES[1]);
    const journalEntries = before.journalEntries.filter((row) => row.id !== id);
    return { app: await startHeadless(), id, files, afterDeleting: { ...before, journalEntries } };
  }

  test('goes only with leave, which changes no other row and leaves none of its words', async () => {
    const { app, afterDeleting } = await withBrokenEntry();
    const before = disk.files();
    const unreadable = await app.lifecycle.repair([]);
    expect(await app.lifecycle.repair(['another record'])).toEqual(unreadable);
    expect(disk.files()).toEqual(before);

    expect(await repairAgreeing(app)).toBe(1);
    expect(dump()).toEqual(afterDeleting);
    expect(disk.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(disk.holds('Secret entry 1') || disk.holds('y'.repeat(950))).toBe(false);
  });

  test('is kept, leave or no leave, if it can be read again by then', async () => {
    const { app, id, files } = await withBrokenEntry();
    const unreadable = await app.lifecycle.repair([]);
    fs.writeFileSync(disk.file, files['quiet-prep.db']);
    await app.lifecycle.repair(unreadable);
    expect(await app.journal.read(id)).toMatchObject({ body: ENTRIES[1] });
  });

  test('costs nothing else after a kill at any step of the repair', async () => {
    const { app, afterDeleting } = await withBrokenEntry();
    const kills = watchKills();
    await repairAgreeing(app);
    await app.kill();

    expect(kills.size).toBeGreaterThan(1);
    for (const files of kills.values()) {
      disk.format(files);
      await repairAgreeing(await startHeadless());
      expect(dump()).toEqual(afterDeleting);
    }
  });

  test('is left as it is while the disk is too full for the repair', async () => {
    const { app, afterDeleting } = await withBrokenEntry();
    const before = disk.files();
    disk.setFull(true);
    await expect(repairAgreeing(app)).rejects.toMatchObject({ fault: 'full' });
    expect(disk.files()).toEqual(before);
    disk.setFull(false);
    await repairAgreeing(app);
    expect(dump()).toEqual(afterDeleting);
  });
});

test('a kill before the repaired file is cut short leaves no erased words at its end', async () => {
  await seed(async (app) => {
    await app.unlock();
    // These use up the file's free pages, so that the last entry lies at its end.
    for (let n = 0; n < 3; n++) await app.addEntry('', 'y'.repeat(4900));
    await app.addEntry('', `Opening ${'z'.repeat(4900)}`);
  });
  expect(disk.files()['quiet-prep.db'].includes('zzzz', -3 * PAGE_BYTES)).toBe(true);
  damage(disk.files(), pageHolding(disk.files(), 'Opening'));
  const app = await startHeadless();
  const beforeTheCut = [];
  disk.beforeFileStep = (step) => step === 'truncate' && beforeTheCut.push(disk.holds('zzzz'));
  expect(await repairAgreeing(app)).toBe(1);
  expect(beforeTheCut).toEqual([false]);
});

test('with any bit of a divider key flipped, a repair keeps all 40 items and asks nothing', async () => {
  await seed(async (app) => {
    for (let n = 0; n < 40; n++) await app.addItem(`Item ${n}`);
  });
  const [files, before, root] = [disk.files(), dump(), rootOf('listItems')];
  const main = files['quiet-prep.db'];
  // An interior page opens with 5. Each of its cells is a child's page number and then a key.
  expect(main[root]).toBe(5);
  for (let bit = 0; bit < 7; bit++) {
    flipBit(files, 'quiet-prep.db', root + main.readUInt16BE(root + 14) + 4, bit);
    expect(await repairAgreeing(await startHeadless())).toBe(0);
    expect(dump()).toEqual(before);
  }
});

test('a row whose number is garbled is kept, and not counted as lost', async () => {
  await seed(async (app) => {
    for (const words of ['Alpha', 'Beta', 'Gamma']) await app.addItem(words);
  });
  const [files, before, root] = [disk.files(), dump(), rootOf('listItems')];
  // A leaf's cell is two bytes of length, and then the row's number.
  const lastCell = root + files['quiet-prep.db'].readUInt16BE(root + 12);
  expect(files['quiet-prep.db'][lastCell + 2]).toBe(3);
  flipBit(files, 'quiet-prep.db', lastCell + 2, 4);
  expect(await repairAgreeing(await startHeadless())).toBe(0);
  expect(dump()).toEqual(before);
});

test('a row that a page no longer counts is asked about, since the index still has it', async () => {
  await seed(async (app) => {
    for (const words of ['Alpha', 'Beta', 'Gamma']) await app.addItem(words);
  });
  flipBit(disk.files(), 'quiet-prep.db', rootOf('listItems') + 4, 0);
  expect(await (await startHeadless()).lifecycle.repair([])).toHaveLength(1);
  expect(disk.holds('Gamma')).toBe(true);
});

test('no run of read errors, at any point of a repair, costs a row without a question', async () => {
  const { files } = await filled();
  const before = dump();
  const outcomes = new Set();
  for (let skipped = 0; skipped < 110; skipped += 3) {
    disk.format(files);
    const app = await startHeadless();
    failReads([1, 2, 10][(skipped / 3) % 3], skipped);
    const ending = app.lifecycle.repair([]);
    outcomes.add(await ending.then((lost) => (lost ? 'asked' : 'done')).catch(() => 'refused'));
    await app.kill();
    expect(dump()).toEqual(before);
  }
  expect([...outcomes]).toEqual(expect.arrayContaining(['done', 'refused']));
});

test('a damaged file of an earlier format is neither migrated nor repaired unasked', async () => {
  const files = { 'quiet-prep.db': fs.readFileSync(path.join(__dirname, 'released/format-1.db')) };
  damage(files, pageHolding(files, 'é'.repeat(400)));
  const before = disk.files();
  const app = await startHeadless();
  expect(app.state().status).toBe('damaged');
  expect(disk.files()).toEqual(before);

  expect(await repairAgreeing(app)).toBe(1);
  await app.journal.load();
  const [intact] = app.state().journal.rows;
  expect(await app.journal.read(intact.id)).toEqual({ title: 'A title', body: 'A body' });
  expect(disk.holds('éé')).toBe(false);
});

test('a table that has lost its pages and its index never passes for empty', async () => {
  await filled();
  const roots = disk.query(`SELECT rootpage FROM sqlite_schema WHERE tbl_name = 'journalEntries'`);
  for (const { rootpage } of roots) damage(disk.files(), rootpage - 1);
  const before = disk.files();
  const app = await startHeadless();
  await expect(app.journal.load()).rejects.toMatchObject({ fault: 'damaged' });
  await expect(app.lifecycle.repair([])).rejects.toThrow('nothing has been changed');
  expect(disk.files()).toEqual(before);
  expect(await app.list.read(app.state().active[0].id)).toMatchObject({ text: ITEMS[0] });
});
