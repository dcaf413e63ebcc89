import fs from 'node:fs';

import { watchKills } from '../support/damage';
import { dump, form, idle, seed, startHeadless } from '../support/headless';
import { disk } from '../support/standIns/sqlite';

const MARKER = 'MARKER-7f3a';
const DRAFT = { id: 'draft', kind: 'penance' };

const filledWith = (entries) => async (app) => {
  await app.unlock();
  await app.confess('2027-01-05', 'delete', form({ text: MARKER }));
  await app.addItem(MARKER);
  for (let count = 0; count < entries; count++) await app.addEntry(MARKER, MARKER.repeat(400));
  app.drafts.write(DRAFT, form({ text: MARKER }));
};

const erase = (app) => app.erase.everything('DELETE');

/** As a release that kept no copy of the unlock left it. */
const withoutTheCopy = () => fs.rmSync(disk.path('unlock.db'));

function misnameAColumn() {
  const copy = disk.files()['unlock.db'];
  copy.write('k', copy.indexOf('json TEXT'));
  fs.writeFileSync(disk.path('unlock.db'), copy);
}

async function newUnlockedPhone() {
  await seed((app) => app.unlock());
  const files = disk.files();
  disk.format();
  return files;
}

test.each([
  ['as it is', () => {}],
  ['on a full disk', () => disk.setFull(true)],
  ['with no copy of the unlock', withoutTheCopy],
  ['with a damaged copy of the unlock', () => fs.writeFileSync(disk.path('unlock.db'), MARKER)],
  ['with a column of that copy misnamed', misnameAColumn],
  ['with no copy, on a full disk', () => [withoutTheCopy(), disk.setFull(true)]],
  ['with its header gone', () => fs.writeFileSync(disk.file, Buffer.alloc(100), { flag: 'r+' })],
  ['with half of it gone', () => fs.truncateSync(disk.file, fs.statSync(disk.file).size >> 1)],
])('erasing a database %s leaves the very bytes of a new one with the unlock', async (_, harm) => {
  const fresh = await newUnlockedPhone();
  await seed(filledWith(10));
  const app = await startHeadless();
  harm();
  await erase(app);
  await idle();
  expect(app.state().toast.text).toBe('Everything has been deleted.');
  expect(disk.files()).toEqual(fresh);
});

test('with no room even for an empty database, the words still go and the unlock waits', async () => {
  await seed((app) => app.unlock().then(() => app.addItem(MARKER)));
  const app = await startHeadless();
  disk.beforeFileStep = (step) => step.startsWith('open') && disk.setFull(true);
  await erase(app);
  expect(disk.holds(MARKER)).toBe(false);
  expect(app.state().active).toEqual([]);
  await erase(app);

  disk.beforeFileStep = null;
  disk.setFull(false);
  await app.addItem('Afterwards');
  expect(dump()).toMatchObject({
    listItems: [{ text: 'Afterwards' }],
    entitlement: [{ unlocked: 1 }],
  });
});

test('it takes the same steps at any size, and none of them reads a record', async () => {
  async function stepsWith(entries) {
    disk.format();
    await seed(filledWith(entries));
    const app = await startHeadless();
    const steps = [];
    disk.beforeStatement = disk.beforeFileStep = (step) => void steps.push(step);
    await erase(app);
    return steps;
  }
  const steps = await stepsWith(1);
  expect(await stepsWith(40)).toEqual(steps);
  expect(steps.slice(0, steps.indexOf('delete quiet-prep.db')).join()).not.toMatch(/journalE|list/);
});

test.each([
  ['as it is', () => {}],
  ['on a full disk', () => disk.setFull(true)],
  ['with no copy of the unlock', withoutTheCopy],
])('a kill at any step of erasing a database %s leaves all or nothing', async (_, harm) => {
  await seed(filledWith(10));
  const everything = dump();
  const app = await startHeadless();
  harm();
  const kills = watchKills();
  await erase(app);
  await app.kill();

  const outcomes = new Set();
  for (const files of kills.values()) {
    disk.format(files);
    const { 'quiet-prep.db': main, ...others } = files;
    expect(Buffer.concat(Object.values(others)).includes(MARKER)).toBe(false);
    const next = await startHeadless();
    expect(next.state()).toMatchObject({ status: 'ready', entitlement: { unlocked: true } });
    await next.kill();
    const survived = main?.includes(MARKER) ?? false;
    if (survived) expect(dump()).toEqual(everything);
    else expect(next.state()).toMatchObject({ active: [], penances: [] });
    outcomes.add(survived);
  }
  expect([...outcomes]).toEqual([true, false]);
});

test('a journal that no opening played back goes first, so no kill leaves it alone', async () => {
  await seed(filledWith(1));
  const app = await startHeadless();
  fs.writeFileSync(`${disk.file}-journal`, MARKER);
  disk.beforeFileStep = (step) => step === 'open quiet-prep.db' && Promise.reject(new Error('?'));
  await erase(app);
  expect(Object.keys(disk.files())).toEqual(['unlock.db']);
});

test('if the file cannot be deleted, it says so and everything is still in use', async () => {
  await seed(filledWith(1));
  const app = await startHeadless();
  disk.beforeFileStep = (step) => step === 'delete quiet-prep.db' && Promise.reject(new Error('?'));
  await expect(erase(app)).rejects.toMatchObject({ fault: 'unknown' });
  expect(await app.list.read(app.state().active[0].id)).toMatchObject({ text: MARKER });
});

test('writes that were waiting bring no words back, but a purchase among them is kept', async () => {
  await seed();
  const app = await startHeadless();
  app.drafts.write(DRAFT, form({ text: MARKER }));
  await idle();
  app.drafts.write(DRAFT, form({ text: `${MARKER} before` }));
  const erasing = erase(app);
  app.drafts.write({ id: 'other', kind: 'estimate' }, { value: MARKER, unit: 'years' });
  await Promise.all([erasing, app.addItem(MARKER), app.addPenance({ text: MARKER }), app.unlock()]);
  app.drafts.retry();
  await idle();

  expect(disk.holds(MARKER)).toBe(false);
  expect(JSON.stringify(app.state())).not.toContain(MARKER);
  expect(app.state().active).toEqual([]);
  expect(dump().entitlement).toMatchObject([{ unlocked: 1 }]);
  await app.addItem('Afterwards');
  expect(dump().listItems).toMatchObject([{ text: 'Afterwards' }]);
});

test('an ordinary launch opens the main file alone', async () => {
  await seed(filledWith(1));
  const opened = [];
  disk.beforeFileStep = (step) => void opened.push(step);
  await startHeadless();
  expect(opened).toEqual(['open quiet-prep.db']);
});

test('a save waits for the disk, in the first file and in the one that replaces it', async () => {
  const app = await startHeadless();
  for (const step of [idle, () => erase(app)]) {
    await step();
    disk.syncs = 0;
    await app.addItem('Alpha');
    // The journal, its header, the database, and the folder once the journal is deleted.
    expect(disk.syncs).toBeGreaterThanOrEqual(4);
  }
});
