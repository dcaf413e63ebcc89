import { DAY } from '@/domain/day';
import { momentOn } from '@/domain/reminderTime';

import {
  awayFor,
  controls,
  launchWith,
  openWithPenance,
  pick,
  restart,
  returnAt,
  tap,
  title,
  visibleText,
  write,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';

const changeCount = (...taps) => tap('Actions for penance', 'Change days done', ...taps, 'Save');
const more = (days) => Array(days).fill('More days');

describe('a novena', () => {
  beforeEach(() =>
    openWithPenance({
      prayers: { hailMary: 2 },
      days: 9,
      remind: true,
      newTime: momentOn('2027-01-06', '22:00'),
    }),
  );

  test.each([
    ['the menu', () => tap('Actions for penance', 'I have finished this penance')],
    ['its count', () => changeCount(...more(7))],
    ['shortening it', () => tap('Actions for penance', 'Edit', '3 days', 'Fewer days', 'Save')],
  ])('with two days marked is finished by %s, and Undo takes back just that', async (_, finish) => {
    for (const days of [1, 90]) await tap('Mark done').then(() => awayFor(days * DAY));
    await finish();
    expect(visibleText()).toContain('Your penance is complete\nUndo');
    expect(notifications.pending.size).toBe(0);
    await restart();
    await tap('Penance', 'Undo');
    expect(visibleText()).toMatch(/2 of 9 days done\n.*next one today\nPray now/);
    expect(notifications.pending.size).toBe(7);
  });

  test('a mistaken count is put right without touching today’s Amen', async () => {
    await tap('Pray now', 'Next', 'Amen', 'Close');
    await changeCount('More days');
    await changeCount('Fewer days');
    expect(visibleText()).toMatch(/1 of 9 days done\n.*\nDone for today/);
  });

  test('after Wednesday’s mark and Tuesday’s count, Thursday’s card names neither', async () => {
    await tap('Mark done');
    await changeCount('More days');
    await awayFor(DAY);
    expect(visibleText()).toMatch(/2 of 9 days done\n.*next one today\nPray now/);
  });

  test.each([
    ['Yes', () => awayFor(DAY).then(() => tap('Yes, mark it'))],
    ['the count', () => awayFor(DAY).then(() => changeCount('More days'))],
    ['the count, that same day', () => changeCount('More days').then(() => awayFor(DAY))],
  ])('a day left at its last prayer counts once, by %s', async (_, answer) => {
    await tap('Pray now', 'Next', 'Back');
    expect(visibleText()).toContain('You reached the last prayer.\nContinue\nMark done');
    await answer();
    await tap('Mark done', 'Undo');
    expect(visibleText()).toMatch(/1 of 9 days done\n.*\nPray now/);
  });

  test('left open overnight at the last prayer, it asks about that day first', async () => {
    await tap('Pray now', 'Next');
    await returnAt('2027-01-07T07:00');
    expect(visibleText()).toContain('Is your penance done for Wednesday?');
    await tap('Mark done', 'Back');
    expect(visibleText()).toContain('1 of 9 days done');
  });
});

test('a confession that is recorded late can count its first days', async () => {
  await launchWith();
  await tap('I went to confession', 'Hail Mary', 'Each day');
  await pick('Date', '2027-01-03');
  await tap('Save');
  await changeCount(...more(3));
  expect([title(), controls('Pray now').length]).toEqual(['Go in peace', 1]);
  expect(visibleText()).toContain('3 of 7 days done');
});

describe('two Hail Marys for two days', () => {
  const ASKS = 'You reached the last prayer for Wednesday';
  beforeEach(() => openWithPenance({ prayers: { hailMary: 2 }, days: 2 }));

  test.each([
    ['unprayed', [], 'Leave out today', 'Pray now\nMark done'],
    ['prayed', ['Pray now', 'Next', 'Back'], 'Include today', 'Done for today'],
  ])('with today %s, the count says whether to include it', async (_, praying, asks, card) => {
    await tap(...praying, 'Actions for penance', 'Change days done');
    expect(visibleText()).toContain(asks);
    await tap('More days', 'Save');
    expect(visibleText()).toContain(`1 of 2 days done\n${card}`);
  });

  test('a count that is left open overnight no longer asks to include today', async () => {
    await tap('Mark done', 'Actions for penance', 'Change days done');
    expect(visibleText()).toContain('Include today');
    await awayFor(DAY);
    expect(visibleText()).toContain('Leave out today');
  });

  test('Previous, from the last prayer, does not take away the question', async () => {
    await tap('Pray now', 'Next', 'Previous', 'Back');
    expect(visibleText()).toContain('You reached the last prayer.\nContinue');
    await awayFor(DAY);
    expect(visibleText()).toContain(ASKS);
  });

  test('what follows Amen is still there the next day, and begins no prayer', async () => {
    await tap('Pray now', 'Next', 'Amen');
    await awayFor(DAY);
    expect([title(), visibleText().includes('Done for Wednesday')]).toEqual(['Amen', true]);
  });

  test('opened again by more words, its last day is asked about and not prayed twice', async () => {
    await changeCount(...more(2));
    await tap('Actions for penance', 'Edit');
    await write('Give alms');
    await tap('Save');
    await awayFor(DAY);
    expect(visibleText()).toContain(ASKS);
  });
});
