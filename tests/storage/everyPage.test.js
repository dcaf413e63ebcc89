import { failureMessage } from '@/application/failure';
import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import { damage, filled, repairAgreeing, seeded } from '../support/damage';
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
    if (found && !mayGoUnnoticed) expect(found[record.field]).toBe(record.words);
    if (found?.[record.field] !== record.words) lost.push(record);
  }
  return lost;
}

/** Without these pages nobody can say what the file held. */
const holdsSchema = (files, page) =>
  page === 0 ||
  /CREATE |sqlite_autoindex|NOT NULL/.test(
    files['quiet-prep.db'].toString('latin1', page * PAGE_BYTES, (page + 1) * PAGE_BYTES),
  );

test.each([
  ['zeroed', () => Buffer.alloc(PAGE_BYTES)],
  ['filled with noise', (page) => seeded(page, PAGE_BYTES)],
])('with each page %s in turn, the damage stays small and erasing works', async (how, bytesFor) => {
  const { files, records } = await filled();
  const seen = { unopened: 0, lostOne: 0, lostSeveral: 0, lostNone: 0 };

  for (let page = 0; page < files['quiet-prep.db'].length / PAGE_BYTES; page++) {
    damage(files, page, bytesFor(page));
    const app = await startHeadless();
    // Noise with no NUL in it can read as text.
    const mayGoUnnoticed = how !== 'zeroed';
    if (app.state().status === 'ready') await unreadable(app, records, mayGoUnnoticed);
    const agreedTo = await repairAgreeing(app).catch(() => null);

    if (agreedTo === null) {
      expect({ page, schema: holdsSchema(files, page) }).toEqual({ page, schema: true });
      seen.unopened++;
    } else {
      await app.journal.load();
      const { journal, active } = app.state();
      expect(records.length - journal.rows.length - active.length).toBeLessThanOrEqual(agreedTo);
      const lost = await unreadable(app, records, mayGoUnnoticed);
      seen[['lostNone', 'lostOne'][lost.length] ?? 'lostSeveral']++;
      // Only a table's own page, which opens with 5 or 13, is shared between records.
      if (lost.length > 1) expect([5, 13]).toContain(files['quiet-prep.db'][page * PAGE_BYTES]);

      const intact = records.filter((record) => !lost.includes(record));
      expect(await unreadable(app, intact)).toEqual([]);
      for (const { actions, id } of lost) await app[actions].remove(id);
      await app.confess('2027-01-06');
      expect(disk.query('SELECT 1 FROM listItems')).toEqual([]);
      expect(app.state().active).toEqual([]);
      expect(disk.holds('Secret item')).toBe(false);
      for (const { words } of lost) expect(disk.holds(words.slice(0, 15))).toBe(false);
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
