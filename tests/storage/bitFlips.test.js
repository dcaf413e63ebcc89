// Opens the app on a harmed disk and reads all that any screen would show.
import { DAY } from '@/domain/day';
import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import { failReads, filled, flipBit, seeded, wordsOnDisk } from '../support/damage';
import { idle, startHeadless } from '../support/headless';
import { authentication } from '../support/standIns/authentication';
import { disk } from '../support/standIns/sqlite';

const DRAWS = Number(process.env.DRAWS ?? 60);

/** Locked, with one confessed item that is due to be swept and one that has 20 days to go. */
async function lockedPhone() {
  const { records } = await filled();
  const app = await startHeadless();
  await app.settings.setRetention('days30');
  await app.lock.setEnabled(true);
  await app.addItem('Secret and confessed');
  await app.addItem('Expired');
  await app.kill();
  for (const [text, days] of [
    ['Secret and confessed', 10],
    ['Expired', 40],
  ]) {
    disk.query(`UPDATE listItems SET status = 'confessed', confessedAt = ? WHERE text = ?`, [
      Date.now() - days * DAY,
      text,
    ]);
  }
  return { files: disk.files(), records };
}

async function lookAtEverything(records, harm) {
  const words = wordsOnDisk();
  authentication.answer = 'cancel';
  const app = await startHeadless();
  expect({ harm, locked: app.state().locked }).toEqual({ harm, locked: true });
  authentication.answer = 'pass';
  await app.lock.authenticate();
  await Promise.allSettled([
    app.journal.load(),
    app.history.load(),
    ...records.map(({ actions, id }) => app[actions].read(id)),
  ]);
  await idle();
  const left = wordsOnDisk().join();
  expect({ harm, gone: words.filter((each) => !left.includes(each)) }).toEqual({ harm, gone: [] });
  const swept = app.state().confessed.length === 1;

  disk.beforeStatement = null;
  await app.erase.everything('DELETE');
  await app.lifecycle.open();
  await app.addEntry('', 'Afterwards');
  expect({ harm, held: ['Secret', 'Afterwards'].filter(disk.holds) }).toEqual({
    harm,
    held: ['Afterwards'],
  });
  await app.kill();
  return swept;
}

/** A page's header and its first cell pointers. The first page has the file's header before them. */
const inAHeader = (offset) =>
  offset - (offset % PAGE_BYTES) + (offset % (offset < PAGE_BYTES ? 116 : 16));

test.each([
  ['quiet-prep.db', 'in a page’s header', inAHeader],
  ['quiet-prep.db', 'anywhere', (offset) => offset],
  ['unlock.db', 'in a page’s header', inAHeader],
  ['unlock.db', 'anywhere', (offset) => offset],
])(
  'a bit of %s flipped %s costs no other word, nor the lock',
  async (name, where, aim) => {
    const { files, records } = await lockedPhone();
    // Most of a file is zeros that nothing reads.
    const inUse = [...files[name].keys()].filter((offset) => files[name][offset] !== 0);
    for (let draw = 0; draw < DRAWS; draw++) {
      const random = seeded(`${name} ${where} ${draw}`, 5);
      const [offset, bit] = [aim(inUse[random.readUInt32BE() % inUse.length]), random[4] % 8];
      flipBit(files, name, offset, bit);
      await lookAtEverything(records, { offset, bit });
    }
  },
  600_000,
);

test.each([1, 10, 100])('nor does a run of %i read errors, wherever it begins', async (count) => {
  const { files, records } = await lockedPhone();
  const swept = new Set();
  for (let skipped = 0; skipped < 30; skipped++) {
    disk.format(files);
    failReads(count, skipped);
    swept.add(await lookAtEverything(records, { skipped }));
  }
  expect([...swept]).toEqual([false, true]);
});
