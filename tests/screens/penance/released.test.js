import fs from 'node:fs';
import path from 'node:path';

import { DAY } from '@/domain/day';

import { installFormat1 } from '../../support/format1';
import { at, dump } from '../../support/headless';
import {
  awayFor,
  controls,
  launch,
  press,
  tap,
  title,
  valueOf,
  visibleText,
  write,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';
import { disk } from '../../support/standIns/sqlite';

const NOVENA = '1 Our Father, 3 Hail Marys, 1 decade of the Rosary\nEach day, 祈り 🙏\nGiven today';

async function openPenance() {
  await launch();
  await tap('Penance');
}

test('the prayers, marks, place and reminders are the same, and an edit keeps them', async () => {
  installFormat1();
  await openPenance();
  const card = `${NOVENA}\n1 of 9 days done\nReminder each day around 8:00 PM, next one tomorrow\nDone for today.`;
  expect(visibleText()).toContain(card);
  expect(visibleText()).toContain(
    'Once\nGiven today\nReminder on January 9, 2027 around 9:00 AM\nMark done',
  );
  await tap('Actions for penance', 'Edit');
  await write('Changed');
  await tap('Save', 'Undo', 'Continue');
  expect(title()).toBe('Hail Mary, 2 of 3');
  expect(notifications.times()[0]).toBe(at('2027-01-06T20:00'));
});

test.each([
  ['penance', 0, 'Half entered', '2027-01-06'],
  ['After Confession', 1, 'Just given', '2027-01-05'],
])('the %s draft opens and saves', async (_, nth, text, assignedOn) => {
  installFormat1();
  await openPenance();
  await press(controls('Open the draft')[nth]);
  expect(valueOf('In your own words')).toBe(text);
  await tap('Hail Mary', 'Save');
  expect(dump().penances.at(-1)).toMatchObject({ text, assignedOn, prayers: '{"hailMary":1}' });
});

test('a draft of an edit opens on its penance, with its reminder', async () => {
  installFormat1();
  const [{ id, prayers }] = disk.query('SELECT id, prayers FROM penances WHERE days = 9');
  const newTime = { at: at('2027-01-06T21:00'), day: '2027-01-06', time: '21:00' };
  const form = { text: 'Edited', prayers: JSON.parse(prayers), days: 30, remind: true, newTime };
  const draft = JSON.stringify({ slot: { kind: 'penance', recordId: id }, form });
  disk.query('DELETE FROM drafts');
  disk.query('INSERT INTO drafts (id, recordId, draft) VALUES (?, ?, ?)', [
    `penance:${id}`,
    id,
    draft,
  ]);
  await openPenance();
  await tap('Open the draft', 'Save');
  expect(visibleText()).toContain('1 of 30 days done\nReminder each day around 9:00 PM');
  await tap('Undo', 'Continue');
  expect(title()).toBe('Hail Mary, 2 of 3');
});

test('one that was stored as done with 8 of its 9 days left is open', async () => {
  installFormat1({ status: 'done' });
  await openPenance();
  await awayFor(DAY);
  expect(visibleText()).toContain(
    '1 of 9 days done\nReminder each day around 8:00 PM, next one today\n',
  );
});

test('one that was done with no mark is done, and can be undone', async () => {
  installFormat1({ status: 'done', days: 1, marks: 0, lastMarkedOn: null });
  await openPenance();
  expect(visibleText()).toContain('🙏\nGiven today\nYour penance is complete');
  await tap('Undo');
  await awayFor(DAY);
  expect(visibleText()).toContain('card’s menu.\nContinue');
});

test('a reminder that was to begin in five days says so, until a new time is chosen', async () => {
  installFormat1({ reminderDay: '2027-01-11' });
  await openPenance();
  await tap('Actions for penance', 'Edit', 'Hail Mary', 'Save');
  expect(visibleText()).toContain('around 8:00 PM, next one on January 11, 2027');
  await tap('Actions for penance', 'Edit', 'Bedtime', 'Save');
  expect(visibleText()).toContain('around 10:00 PM, next one tomorrow');
});

describe('from format 2', () => {
  const PRAYERS = '{"ourFather":1,"decade":2,"psalm23":2,"psalm51":1}';

  function installFormat2(changes) {
    fs.copyFileSync(path.join(__dirname, '../../storage/released/format-2.db'), disk.file);
    disk.query(`DELETE FROM penances WHERE days = 1`);
    disk.query(`UPDATE penances SET marks = '[]', prayers = '${PRAYERS}', ${changes}`);
  }

  test.each([
    [0, 'Our Father'],
    [17, 'Decade of the Rosary, 2 of 2\nHail Mary, 4 of 10'],
    [25, 'Reading 1 of 2\nPsalm 23, 1 of 3'],
    [26, 'Reading 2 of 2\nPsalm 23, 1 of 3'],
    [27, 'Psalm 51, 1 of 6'],
  ])('after %i prayers it resumes at the same one', async (index, opening) => {
    installFormat2(`prayerIndex = ${index}`);
    await openPenance();
    await tap(index ? 'Continue' : 'Pray now');
    expect(visibleText().slice(0, opening.length)).toBe(opening);
  });

  test('prayers that were finished stay so, and their day is asked about afterwards', async () => {
    installFormat2('prayerIndex = 28');
    await openPenance();
    expect(visibleText()).toContain('The prayers are done.');
    await awayFor(DAY);
    await tap('Yes, mark it');
    expect(dump().penances).toMatchObject([{ daysDone: 1 }]);
  });
});

test.each([
  ['an Amen that marked the day', '["2027-01-06"]', '["2027-01-06"]', ['Undo']],
  ['an Amen that was undone', '[]', '[]', []],
])('from format 3, after %s only the last prayer is left', async (_, marks, finishedOn, taps) => {
  fs.copyFileSync(path.join(__dirname, '../../storage/released/format-3.db'), disk.file);
  disk.query(`DELETE FROM penances WHERE days = 1`);
  disk.query(
    `UPDATE penances SET text = '', prayed = prayers, prayedOn = '2027-01-06', marks = ?, finishedOn = ?`,
    [marks, finishedOn],
  );
  disk.query('DELETE FROM modePlace');
  await openPenance();
  await tap(...taps, 'Continue');
  expect(title()).toBe('Psalm 51, 6 of 6');
});
