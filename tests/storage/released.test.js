// Each file in released/ was written by a released version. Never write one again: add the next.
import fs from 'node:fs';
import path from 'node:path';

import { selectListRows } from '@/application/selectors';
import { MIGRATIONS } from '@/infrastructure/sqlite/migrations';

import { at, dump, form, startHeadless } from '../support/headless';
import { notifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';

const NONE = { ourFather: 0, hailMary: 0, gloryBe: 0, decade: 0 };
const fixture = (format) => path.join(__dirname, `released/format-${format}.db`);

test('the present format has a fixture, with every table filled', () => {
  fs.copyFileSync(fixture(MIGRATIONS.length), disk.file);
  expect(Object.values(dump()).map((rows) => rows.length)).not.toContain(0);
  expect(disk.query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('format 1 opens whole', async () => {
  fs.copyFileSync(fixture(1), disk.file);
  notifications.permission = 'granted';
  const app = await startHeadless();
  await app.journal.load();
  await app.history.load();
  const { active, confessed, penances, journal, history, drafts, settings, entitlement } =
    app.state();

  expect(await Promise.all([...active, ...confessed].map(({ id }) => app.list.read(id)))).toEqual([
    { text: 'First', promptId: 'family.words' },
    { text: 'Second\nline', promptId: null },
    { text: 'A kept item', promptId: null },
  ]);
  expect(confessed).toMatchObject([{ confessedAt: at('2027-01-06T12:00') }]);
  expect(await Promise.all(journal.rows.map(({ id }) => app.journal.read(id)))).toEqual([
    { title: '', body: 'é'.repeat(5000) },
    { title: 'A title', body: 'A body' },
  ]);
  expect(penances).toMatchObject([
    { text: 'Once', days: 1, daysDone: 0 },
    {
      text: 'Each day, 祈り 🙏',
      prayers: { ourFather: 1, hailMary: 3, gloryBe: 0, decade: 1 },
      assignedOn: '2027-01-06',
      days: 9,
      daysDone: 1,
      markedOn: '2027-01-06',
      place: { day: '2027-01-06', said: { ourFather: 1, hailMary: 1 } },
    },
  ]);
  expect(notifications.times().slice(0, 3)).toEqual(
    ['2027-01-07T20:00', '2027-01-08T20:00', '2027-01-09T09:00'].map(at),
  );
  expect(history.rows).toEqual(['2027-01-06', '2026-12-05']);
  expect(Object.values(drafts).map((draft) => draft.form)).toEqual([
    { text: 'First, being edited', promptId: 'family.words' },
    { title: 'Unsaved', body: '' },
    form({ text: 'Half entered', prayers: NONE }),
    { value: '2', unit: 'years' },
    form({
      text: 'Just given',
      prayers: NONE,
      day: '2027-01-05',
      cleanup: 'keep',
      knownConfessed: null,
      noted: expect.any(Object),
      chosenToCover: {},
    }),
  ]);
  expect(settings).toEqual({
    onboardingDone: true,
    historyEnabled: true,
    manualEstimate: { value: 6, unit: 'weeks', enteredOn: '2027-01-06' },
    retention: 'days30',
    appLock: true,
    lastConfessionMarkedAt: null,
    inDoubt: false,
  });
  expect(entitlement).toMatchObject({ unlocked: true, purchaseToken: 'token-1' });
});

describe('on the way from format 1', () => {
  beforeEach(() => fs.copyFileSync(fixture(1), disk.file));

  test('items and entries take the day that the phone’s zone gives their time', async () => {
    global.setTimeZone('Pacific/Auckland');
    await startHeadless();
    const { listItems, journalEntries } = dump();
    const days = [
      ...listItems.map((row) => row.updatedOn),
      ...journalEntries.map((row) => row.writtenOn),
    ];
    expect(days).toEqual(Array(5).fill('2027-01-07'));
  });

  test('no second copy of anyone’s words is left in the file', async () => {
    const app = await startHeadless();
    await app.list.remove(app.state().confessed[0].id);
    expect(disk.holds('A kept item')).toBe(false);
  });

  test('a damaged draft costs only itself, and one that outlived its record is erased', async () => {
    disk.query(`UPDATE drafts SET draft = '{"slot":' WHERE id = 'entry:'`);
    disk.query(`UPDATE drafts SET id = 'estima?e:' WHERE id = 'estimate:'`);
    disk.query(`UPDATE drafts SET recordId = 'gone' WHERE recordId IS NOT NULL`);
    const { drafts, hasDamagedDraft, active } = (await startHeadless()).state();
    expect(Object.values(drafts).map(({ kind }) => kind)).toEqual([
      'penance',
      'estimate',
      'confession',
    ]);
    expect([hasDamagedDraft, active.length, dump().drafts.length]).toEqual([true, 2, 4]);
  });

  test('a new item’s draft becomes an unfinished row, with its prompt and its exact words', async () => {
    const written = { text: ' é\n"🙏\u0000\ud83d', promptId: 'god.mass' };
    const draft = JSON.stringify({ slot: { kind: 'item', promptId: 'god.mass' }, form: written });
    disk.query(`INSERT INTO drafts (id, draft) VALUES ('item:god.mass', ?)`, [draft]);
    const state = (await startHeadless()).state();
    const { id, unsaved } = selectListRows(state).at(-1);
    expect([unsaved, state.drafts[id].form]).toEqual(['item', written]);
  });
});

test('format 2 opens whole', async () => {
  fs.copyFileSync(fixture(2), disk.file);
  notifications.permission = 'granted';
  const app = await startHeadless();
  await app.journal.load();
  const { active, confessed, penances, journal, recentDates, drafts, settings, entitlement } =
    app.state();

  expect(await Promise.all([...active, ...confessed].map(({ id }) => app.list.read(id)))).toEqual([
    { text: 'First\nline 🙏', promptId: 'family.words' },
    { text: 'A kept item', promptId: null },
  ]);
  expect(active).toMatchObject([{ changedOn: '2027-01-06' }]);
  expect(journal.rows).toMatchObject([{ writtenOn: '2027-01-06' }]);
  expect(await app.journal.read(journal.rows[0].id)).toEqual({ title: 'A title', body: 'A body' });
  expect(penances).toMatchObject([
    { text: 'Once', reminder: { at: at('2027-01-09T09:00') } },
    {
      text: 'Each day',
      prayers: { hailMary: 3, psalm51: 1 },
      days: 9,
      daysDone: 1,
      markedOn: '2027-01-06',
      place: { said: { hailMary: 2 } },
      reminder: { time: '22:00' },
    },
  ]);
  expect(Object.values(drafts)).toMatchObject([
    { kind: 'item', changedOn: '2027-01-06', form: { text: 'Unfinished' } },
    { kind: 'item', recordId: active[0].id, form: { text: 'Being edited' } },
    { kind: 'entry', form: { title: 'Unsaved' } },
    { kind: 'penance', form: { text: 'Half entered' } },
    { kind: 'estimate', form: { value: '2', unit: 'years' } },
    { kind: 'confession', form: { day: '2027-01-05' } },
  ]);
  expect(app.state().itemMarks).toEqual({ [active[0].id]: { leftThrough: 'nextSave' } });
  expect(recentDates).toEqual(['2027-01-06']);
  expect(settings).toMatchObject({ retention: 'days7', lastConfessionMarkedAt: '2027-01-06' });
  expect(entitlement).toMatchObject({ unlocked: true, purchaseToken: 'token-1' });
});

test.each([3, 4])('format %i opens whole', async (format) => {
  fs.copyFileSync(fixture(format), disk.file);
  const app = await startHeadless();
  await app.journal.load();
  const { active, confessed, journal, drafts } = app.state();
  const [{ id }] = active;

  expect(await Promise.all([id, confessed[0].id].map(app.list.read))).toEqual([
    { text: 'First\nline 🙏', promptId: 'family.words' },
    { text: 'A confessed item', promptId: null },
  ]);
  expect(await app.journal.read(journal.rows[0].id)).toEqual({ title: 'A title', body: 'A body' });
  expect(Object.values(drafts)).toMatchObject([
    { kind: 'item', form: { text: 'Unfinished' } },
    { kind: 'item', recordId: id, form: { text: 'Being edited' } },
    { kind: 'entry', form: { title: 'Unsaved' } },
    { kind: 'penance', form: { text: 'Half entered', givenOn: '2027-01-05' } },
    { kind: 'estimate', form: { value: '2', unit: 'years' } },
    { kind: 'confession', form: { day: '2027-01-05', noted: { [id]: expect.any(Number) } } },
  ]);
  expect(app.state()).toMatchObject({
    penances: [
      { text: 'Once', reminder: { at: at('2027-01-09T09:00') } },
      {
        text: 'Each day',
        days: 9,
        daysDone: 1,
        markedOn: '2027-01-05',
        place: { said: { hailMary: 3, psalm51: 0.5 } },
        reminder: { time: '22:00' },
      },
    ],
    recentDates: ['2027-01-06'],
    settings: { appLock: true, retention: 'days7' },
    itemMarks: { [id]: { leftThrough: '2027-01-06' } },
    entitlement: { unlocked: true },
    darkStage: 'mode',
    modeProgress: { place: id },
  });
});
