import fs from 'node:fs';
import path from 'node:path';

import { damage, ENTRIES, filled, ITEMS, pageHolding, watchKills } from '../support/damage';
import { dump, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

describe('an entry whose chain of pages is broken', () => {
  async function withBrokenEntry() {
    const { files, records } = await filled();
    const before = dump();
    damage(files, pageHolding(files, 'Secret entry 1') + 1);
    const { id } = records.find(({ words }) => words === ENTRIES[1]);
    const journalEntries = before.journalEntries.filter((row) => row.id !== id);
    return { app: await startHeadless(), id, afterDeleting: { ...before, journalEntries } };
  }

  test('can be deleted unread, which changes no other row and leaves none of its words', async () => {
    const { app, id, afterDeleting } = await withBrokenEntry();
    await app.journal.remove(id);
    expect(dump()).toEqual(afterDeleting);
    expect(disk.query('SELECT rowid FROM journalEntries ORDER BY rowid')).toEqual([
      { rowid: 1 },
      { rowid: 3 },
    ]);
    expect(disk.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(disk.holds('Secret entry 1') || disk.holds('y'.repeat(950))).toBe(false);
  });

  test('costs nothing else after a kill at any step of the repair', async () => {
    const { app, id, afterDeleting } = await withBrokenEntry();
    const kills = watchKills();
    await app.journal.remove(id);
    await app.kill();

    expect(kills.size).toBeGreaterThan(1);
    for (const files of kills.values()) {
      disk.format(files);
      await (await startHeadless()).journal.remove(id);
      expect(dump()).toEqual(afterDeleting);
    }
  });

  test('is left as it is while the disk is too full for the repair', async () => {
    const { app, id, afterDeleting } = await withBrokenEntry();
    const before = disk.files();
    disk.setFull(true);
    await expect(app.journal.remove(id)).rejects.toMatchObject({ fault: 'full' });
    expect(disk.files()).toEqual(before);
    disk.setFull(false);
    await app.journal.remove(id);
    expect(dump()).toEqual(afterDeleting);
  });
});

test('a file of an earlier format is repaired on its way to the present one', async () => {
  const files = { 'quiet-prep.db': fs.readFileSync(path.join(__dirname, 'released/format-1.db')) };
  damage(files, pageHolding(files, 'é'.repeat(400)));
  const app = await startHeadless();
  await app.journal.load();
  const [broken, intact] = app.state().journal.rows;
  await app.journal.remove(broken.id);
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
  expect(disk.files()).toEqual(before);
  await app.addItem('The list is still in use');
  expect(disk.query('SELECT 1 FROM listItems')).toHaveLength(ITEMS.length + 1);
});
