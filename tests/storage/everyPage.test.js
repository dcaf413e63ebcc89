import { failureMessage } from '@/application/failure';
import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import { damage, ENTRIES, filled, ITEMS, seeded } from '../support/damage';
import { startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

/** The records that do not give their words back. A failure must say that it is damage. */
async function unreadable(app, records, mayGoUnnoticed) {
  const lost = [];
  for (const record of records) {
    const found = await app[record.actions].read(record.id).catch((error) => {
      expect(failureMessage(error)).toMatch(/damaged/);
      return undefined;
    });
    expect(found).not.toBeNull();
    if (found && !mayGoUnnoticed) expect(found[record.field]).toBe(record.words);
    if (found?.[record.field] !== record.words) lost.push(record);
  }
  return lost;
}

/** The pages without which the app cannot open: the schema's, and the roots of these tables. */
function vitalPages(files) {
  const roots = disk
    .query(`SELECT rootpage FROM sqlite_schema WHERE name IN ('settings', 'entitlement')`)
    .map(({ rootpage }) => rootpage - 1);
  return (page) =>
    page === 0 ||
    roots.includes(page) ||
    /CREATE |sqlite_autoindex|NOT NULL/.test(
      files['quiet-prep.db'].toString('latin1', page * PAGE_BYTES, (page + 1) * PAGE_BYTES),
    );
}

test.each([
  ['zeroed', () => Buffer.alloc(PAGE_BYTES)],
  ['filled with noise', (page) => seeded(page, PAGE_BYTES)],
])('with each page %s in turn, the damage stays small and erasing works', async (how, bytesFor) => {
  const { files, records } = await filled();
  const isVital = vitalPages(files);
  const seen = { unopened: 0, lostOne: 0, lostSeveral: 0, lostNone: 0 };

  for (let page = 0; page < files['quiet-prep.db'].length / PAGE_BYTES; page++) {
    damage(files, page, bytesFor(page));
    const app = await startHeadless();
    const status = isVital(page) ? expect.stringMatching(/ready|damaged/) : 'ready';
    expect({ page, status: app.state().status }).toEqual({ page, status });

    if (app.state().status === 'damaged') seen.unopened++;
    else {
      await app.journal.load();
      expect(app.state().journal.rows).toHaveLength(ENTRIES.length);
      expect(app.state().active).toHaveLength(ITEMS.length);
      // Noise with no NUL in it can read as text.
      const lost = await unreadable(app, records, how !== 'zeroed');
      seen[['lostNone', 'lostOne'][lost.length] ?? 'lostSeveral']++;
      // Only a table's own page, which opens with 5 or 13, is shared between records.
      if (lost.length > 1) expect([5, 13]).toContain(files['quiet-prep.db'][page * PAGE_BYTES]);

      const deleted = lost.filter(({ actions }, n) => actions === 'journal' || n % 2 === page % 2);
      for (const { actions, id } of deleted) await app[actions].remove(id);
      const intact = records.filter((record) => !lost.includes(record));
      expect(await unreadable(app, intact)).toEqual([]);
      await app.confess('2027-01-06');
      expect(disk.query('SELECT 1 FROM listItems')).toEqual([]);
      expect(app.state().active).toEqual([]);
      expect(disk.holds('Secret item')).toBe(false);
      for (const { words } of deleted) expect(disk.holds(words.slice(0, 15))).toBe(false);
    }
    await app.kill();

    damage(files, page, bytesFor(page));
    const erased = await startHeadless();
    await erased.erase.everything('DELETE');
    expect(disk.holds('Secret')).toBe(false);
    expect(disk.query('SELECT unlocked FROM entitlement')).toEqual([{ unlocked: 1 }]);
    await erased.kill();
  }
  expect(Object.values(seen)).not.toContain(0);
});
