import { AccessibilityInfo } from 'react-native';

import { DAY, MINUTE } from '@/domain/day';

import { dump } from '../support/headless';
import {
  awayFor,
  controls,
  launchWith,
  restart,
  settle,
  tap,
  title,
  valueOf,
  visibleText,
  wholeTree,
  write,
} from '../support/phone';
import { disk } from '../support/standIns/sqlite';
import { system } from '../support/standIns/system';

async function openWith(change) {
  await launchWith((app) => app.addPenance(change));
  await tap('Penance');
}

describe('recording', () => {
  test('prayers and words make a penance together, and the words are not rewritten', async () => {
    await launchWith();
    await tap('Penance');
    expect(visibleText()).toContain('No penance recorded');
    await tap('Add penance', 'Save');
    expect(visibleText()).toContain('The penance is empty');
    await tap('Our Father', 'Our Father', 'One fewer Our Father', 'Decade of the Rosary');
    await write('  3 hail marys\n& be kind ');
    await tap('Save');
    expect(visibleText()).toContain(
      '1 Our Father, 1 decade of the Rosary\n3 hail marys\n& be kind\n',
    );
  });

  test('a count stops at 20, and says so', async () => {
    await openWith({ prayers: { gloryBe: 20 } });
    await tap('Edit penance', 'Glory Be');
    await settle(10);
    expect(visibleText()).toContain('The count stops at 20');
    await tap('Save');
    expect(visibleText()).toContain('20 Glory Bes');
  });

  test('a new one never replaces an open one, and Home says only that one is open', async () => {
    await launchWith((app) => app.addPenance({ text: 'The first' }));
    expect(visibleText()).toContain('Penance\nOpen');
    expect(visibleText()).not.toContain('The first');
    await tap('I went to confession');
    await write('The second');
    await tap('Save');
    expect(visibleText()).toMatch(/The second[^]*The first/);
  });

  test('a half-entered one survives being killed, and saving erases the draft', async () => {
    await launchWith();
    await tap('I went to confession', 'Hail Mary', 'Each day', '9 days', 'More days');
    await write('Half of it');
    await restart();
    await tap('Penance', 'Open the draft');
    expect(valueOf('In your own words')).toBe('Half of it');
    await tap('Save');
    expect(visibleText()).toContain('1 Hail Mary\nHalf of it\nEach day for 10 days');
    expect(dump().drafts).toEqual([]);
  });

  test('the twenty-first open one is refused, and can wait as a draft until there is room', async () => {
    await launchWith(async (app) => {
      for (let count = 0; count < 20; count++) await app.addPenance({ text: 'One' });
    });
    await tap('I went to confession');
    await write('One more');
    await tap('Save');
    expect(visibleText()).toContain('20 open penances at most');
    await tap('Cancel', 'Keep as a draft', 'Penance', 'Mark done', 'Open the draft', 'Save');
    expect(dump().penances.at(-1).text).toBe('One more');
  });
});

describe('doing it', () => {
  test('Mark done gives a haptic and Undo, and the next sweep erases it', async () => {
    await openWith({ text: 'A kindness' });
    await tap('Mark done', 'Undo');
    expect(system.haptics).toEqual(['light']);
    await awayFor(400 * DAY);
    await tap('Mark done');
    await awayFor(10 * MINUTE);
    expect(visibleText()).toContain('No penance recorded');
    expect(disk.holds('A kindness')).toBe(false);
  });

  test('a daily one is marked once a day, and a skipped day only makes it longer', async () => {
    await openWith({ text: 'A psalm', days: 3 });
    await tap('Mark done');
    expect(controls('Mark done')).toEqual([]);
    await awayFor(5 * DAY);
    expect(visibleText()).toContain('Each day for 3 days, 1 done');
    expect(visibleText()).not.toMatch(/missed|overdue|late/i);
    await tap('Mark done', 'Undo', 'Mark done');
    await awayFor(DAY);
    await tap('Mark done');
    expect(visibleText()).toContain('3 done\nDone.');
  });

  test('a mark is announced once, and not again at the next launch', async () => {
    await openWith({ text: 'A psalm', days: 3 });
    await tap('Mark done');
    await restart();
    await tap('Penance');
    expect(wholeTree()).toContain('Done for today.');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Done for today.']]);
  });

  test('Pray now goes one prayer at a time, stays awake, and keeps its place', async () => {
    await openWith({ prayers: { decade: 1 } });
    await tap('Pray now');
    expect(visibleText()).toMatch(
      /^Decade of the Rosary\nOur Father\nOur Father, who art in heaven/,
    );
    expect(system.awake.size).toBe(1);
    await tap('Next', 'Next', 'Previous');
    await restart();
    await tap('Penance', 'Pray now');
    expect(visibleText()).toMatch(/Hail Mary, 1 of 10/);
    await tap(...Array(10).fill('Next'));
    expect(visibleText()).toMatch(/Glory Be\n/);
    await tap('Next', 'Mark done');
    expect(title()).toBe('Penance');
    expect(visibleText()).toContain('Done.');
    expect(system.awake.size).toBe(0);
  });

  test('deleting is confirmed first', async () => {
    await openWith({ text: 'A kindness' });
    await tap('Delete penance', 'Cancel');
    expect(dump().penances).toHaveLength(1);
    await tap('Delete penance', 'Delete');
    expect(dump().penances).toEqual([]);
  });

  test('"I forgot my penance" opens the help note at that answer', async () => {
    await launchWith();
    await tap('Penance', 'I forgot my penance');
    expect(visibleText()).toMatch(/^Be at peace\nIf you forgot your penance\n.*does not undo/);
  });
});
