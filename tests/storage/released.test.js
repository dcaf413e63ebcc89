// Each file in released/ was written by a released version. Never write one again: add the next.
import fs from 'node:fs';
import path from 'node:path';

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
  const { active, kept, penances, journal, history, drafts, settings, entitlement } = app.state();

  expect(await Promise.all([...active, ...kept].map(({ id }) => app.list.read(id)))).toEqual([
    { text: 'First', promptId: 'family.words' },
    { text: 'Second\nline', promptId: null },
    { text: 'A kept item', promptId: null },
  ]);
  expect(kept).toMatchObject([{ confessedAt: at('2027-01-06T12:00') }]);
  expect(await Promise.all(journal.rows.map(({ id }) => app.journal.read(id)))).toEqual([
    { title: '', body: 'é'.repeat(5000) },
    { title: 'A title', body: 'A body' },
  ]);
  expect(penances).toMatchObject([
    { text: 'Once', days: 1, marks: [] },
    {
      text: 'Each day, 祈り 🙏',
      prayers: { ourFather: 1, hailMary: 3, gloryBe: 0, decade: 1 },
      assignedOn: '2027-01-06',
      days: 9,
      marks: ['2027-01-06'],
      prayerIndex: 2,
      prayedOn: '2027-01-06',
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
      coversAllOn: null,
      chosenToStay: [],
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
  });
  expect(entitlement).toMatchObject({ unlocked: true, purchaseToken: 'token-1' });
});
