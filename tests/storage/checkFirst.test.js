// A write to a damaged file can land on other rows' pages, so none may come before the check.
import fs from 'node:fs';

import { DAY } from '@/domain/day';
import { PAGE_BYTES } from '@/infrastructure/sqlite/migrations';

import { filled, flipBit, seeded, wordsOnDisk } from '../support/damage';
import { dump, form, idle, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

const MAIN = 'quiet-prep.db';
const DRAWS = Number(process.env.DRAWS ?? 60);
const BITS = [0, 1, 2, 3, 4, 5, 6, 7];

/** One save to each table. None of them deletes anything. */
async function saveEverything(app) {
  app.mode.setStage('mode');
  app.drafts.write({ id: 'another', kind: 'penance' }, form({ text: 'Typing' }));
  const saves = await Promise.allSettled([
    app.addItem('n'.repeat(500)),
    app.addEntry('', 'n'.repeat(5000)),
    app.addPenance({ text: 'New' }),
    app.list.leaveForNextTime('an-item', true),
    app.history.changeDates({ historyEnabled: true }),
    app.unlock(),
  ]);
  app.mode.setStage(null);
  await idle();
  return saves.every(({ status }) => status === 'fulfilled') && !app.state().draftProblems.another;
}

/** Launches, saves and repairs, but agrees to no loss. Resolves to how that ended. */
async function endingAfterFlip(files, offset, bit) {
  flipBit(files, MAIN, offset, bit);
  const words = wordsOnDisk();
  const holds = (facts, expected) =>
    expect({ offset, bit, ...facts }).toEqual({ offset, bit, ...expected });
  const gone = (left = wordsOnDisk().join()) => words.filter((each) => !left.includes(each));

  const app = await startHeadless();
  let ending = app.state().status === 'ready' && (await saveEverything(app)) && 'saved';
  holds({ gone: gone() }, { gone: [] });
  if (!ending) {
    const { status, metDamage } = app.state();
    holds({ offersRepair: status === 'damaged' || metDamage }, { offersRepair: true });
    const repair = app.lifecycle.repair([]);
    ending = await repair.then((lost) => (lost ? 'asked' : 'repaired')).catch(() => 'refused');
    holds({ gone: gone() }, { gone: [] });
  }
  if (ending === 'repaired') holds({ saves: await saveEverything(app) }, { saves: true });
  await app.kill();
  return ending;
}

test.each(['modePlace', 'entitlement', 'drafts', 'settings', 'itemMarks', 'listItems', 'penances'])(
  'no bit of the root page number of %s costs a word, at launch, in a save or in a repair',
  async (table) => {
    const { files } = await filled();
    jest.setSystemTime(Date.now() + DAY);
    // In the schema's row, that number is the byte before the statement.
    const offset = files[MAIN].indexOf(`CREATE TABLE ${table}`) - 1;
    const [{ rootpage }] = disk.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
    expect(files[MAIN][offset]).toBe(rootpage);
    for (const bit of BITS) expect(await endingAfterFlip(files, offset, bit)).not.toBe('saved');
  },
);

test('nor does a bit of the list of free pages', async () => {
  const { files } = await filled();
  const trunk = (files[MAIN].readUInt32BE(32) - 1) * PAGE_BYTES;
  expect(files[MAIN].readUInt32BE(trunk + 4)).toBeGreaterThan(1);
  for (const offset of [35, trunk + 11, trunk + 15]) {
    for (const bit of BITS) expect(await endingAfterFlip(files, offset, bit)).toBe('repaired');
  }
});

test('nor does a garbled letter of the schema, and a save that it stops offers Repair', async () => {
  const { files } = await filled();
  const offsets = disk
    .query('SELECT sql FROM sqlite_schema WHERE sql NOT NULL')
    .flatMap(({ sql }) => {
      const start = files[MAIN].indexOf(sql);
      return [...sql.matchAll(/\S/g)].map(({ index }) => start + index);
    });
  const endings = new Set();
  for (let draw = 0; draw < DRAWS; draw++) {
    const random = seeded(`schema ${draw}`, 5);
    const offset = offsets[random.readUInt32BE() % offsets.length];
    endings.add(await endingAfterFlip(files, offset, random[4] % 8));
  }
  expect([...endings]).toEqual(expect.arrayContaining(['saved', 'repaired']));
}, 900_000);

test('the file is checked once, behind Home, and again at each save until it passes', async () => {
  const { files } = await filled();
  flipBit(files, MAIN, 35, 0);
  let checks = 0;
  let finishCheck;
  const slowCheck = new Promise((resolve) => (finishCheck = resolve));
  disk.beforeStatement = (source) => source.includes('integrity_check') && ++checks && slowCheck;
  const app = await startHeadless();
  expect([app.state().status, checks]).toEqual(['ready', 1]);
  finishCheck();
  await expect(app.addItem('Refused')).rejects.toMatchObject({ fault: 'damaged' });

  fs.writeFileSync(disk.file, files[MAIN]);
  for (const words of ['One', 'Two']) await app.addItem(words);
  expect([checks, dump().listItems.length]).toEqual([3, 10]);
});
