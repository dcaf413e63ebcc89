import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY, HOUR, MINUTE } from '@/domain/day';
import { momentOn } from '@/domain/reminderTime';
import { Beads } from '@/presentation/screens/penance/Beads';

import { at, dump } from '../../support/headless';
import {
  awayFor,
  control,
  controls,
  launchWith,
  openWithPenance,
  restart,
  returnAt,
  settle,
  tap,
  title,
  visibleText,
  wholeTree,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';
import { disk } from '../../support/standIns/sqlite';
import { system } from '../../support/standIns/system';
import { flyTo } from '../../support/travel';

describe('doing it', () => {
  test('Mark done gives a haptic and Undo, and the next sweep erases it', async () => {
    await openWithPenance({ text: 'A kindness' });
    await tap('Mark done', 'Undo');
    expect(system.haptics).toEqual(['light']);
    await awayFor(400 * DAY);
    await tap('Mark done');
    await awayFor(10 * MINUTE);
    expect(visibleText()).toContain('No penance recorded');
    expect(disk.holds('A kindness')).toBe(false);
  });

  test('a daily one is marked once a day, and a skipped day only makes it longer', async () => {
    await openWithPenance({ text: 'A psalm', days: 3 });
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
    await openWithPenance({ text: 'A psalm', days: 3 });
    await tap('Mark done');
    await restart();
    await tap('Penance');
    expect(wholeTree()).toContain('Done for today.');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Done for today.']]);
  });

  test('Pray now goes one prayer at a time, stays awake, and keeps its place', async () => {
    await openWithPenance({ prayers: { decade: 1 } });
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
    await openWithPenance({ text: 'A kindness' });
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

const atTen = (day = '2027-01-06') => ({ days: 9, remind: true, newTime: momentOn(day, '22:00') });
const next = (times) => tap(...Array(times).fill('Next'));
const marks = () => JSON.parse(dump().penances[0].marks);

describe('counting', () => {
  test('each decade counts its own ten, with beads and a light haptic', async () => {
    await openWithPenance({ prayers: { decade: 2 } });
    await tap('Pray now');
    await next(15);
    expect(visibleText()).toMatch(/^Decade of the Rosary, 2 of 2\nHail Mary, 3 of 10\n/);
    expect(screen.UNSAFE_getByType(Beads).props).toEqual({ bead: 3, beads: 10 });
    expect(system.haptics).toEqual(Array(15).fill('light'));
  });

  test('Previous and Next keep their places from the first prayer to the end', async () => {
    await openWithPenance({ prayers: { hailMary: 2 } });
    await tap('Pray now');
    expect(control('Previous')).toBeDisabled();
    for (const heading of ['Hail Mary, 1 of 2', 'Hail Mary, 2 of 2', 'Amen']) {
      expect(title()).toBe(heading);
      expect(visibleText()).toMatch(/\nPrevious\nNext$/);
      await tap('Next');
    }
    expect(control('Next')).toBeDisabled();
  });
});

describe('the day from 03:00 to 03:00', () => {
  test('begun at 23:55 and marked at 00:05, it can be prayed the next evening, and reminds', async () => {
    await openWithPenance({ ...atTen(), prayers: { hailMary: 2 } });
    await returnAt('2027-01-06T23:55');
    await tap('Pray now', 'Next');
    await settle(10 * MINUTE);
    await tap('Next', 'Mark done');
    expect(visibleText()).toContain('Done for Wednesday.');
    await returnAt('2027-01-07T21:00');
    expect(notifications.times()[0]).toBe(at('2027-01-07T22:00'));
    await tap('Pray now');
    expect(title()).toBe('Hail Mary, 1 of 2');
  });

  test('after midnight the card says which day is counted, until it turns', async () => {
    await openWithPenance({ text: 'A psalm', days: 9 });
    await returnAt('2027-01-07T02:59');
    expect(visibleText()).toContain('Until 3:00 AM, this counts for Wednesday.');
    await tap('Mark done');
    await settle(MINUTE);
    expect(visibleText()).not.toContain('Wednesday');
    await tap('Mark done');
    expect(marks()).toEqual(['2027-01-06', '2027-01-07']);
  });

  test('prayers under way at 03:00 go on, and count for the day that they began in', async () => {
    await openWithPenance({ ...atTen(), prayers: { hailMary: 2 } });
    await returnAt('2027-01-07T02:58');
    await tap('Pray now', 'Next');
    await settle(5 * MINUTE);
    expect(title()).toBe('Hail Mary, 2 of 2');
    await tap('Next', 'Mark done');
    expect(marks()).toEqual(['2027-01-06']);
    expect(notifications.times()[0]).toBe(at('2027-01-07T22:00'));
    await tap('Pray now');
    expect(title()).toBe('Hail Mary, 1 of 2');
  });

  test('Pray now left open overnight starts the new day at the first prayer', async () => {
    await openWithPenance({ days: 9, prayers: { hailMary: 2 } });
    await tap('Pray now', 'Next', 'Next');
    await returnAt('2027-01-07T07:00');
    expect(title()).toBe('Hail Mary, 1 of 2');
    await tap('Next', 'Next', 'Mark done');
    expect(marks()).toEqual(['2027-01-07']);
  });

  test('a single penance keeps its place from one day to the next', async () => {
    await openWithPenance({ prayers: { hailMary: 2 } });
    await tap('Pray now', 'Next', 'Back');
    await awayFor(DAY);
    await tap('Pray now');
    expect(title()).toBe('Hail Mary, 2 of 2');
  });
});

describe('Undo', () => {
  test.each([1, 9])('of %i days, it resumes at the sixth Hail Mary, and reminds', async (days) => {
    await openWithPenance({ ...atTen(), days, prayers: { decade: 1 } });
    await tap('Pray now');
    await next(6);
    await tap('Back', 'Mark done');
    expect(notifications.times()).not.toContain(at('2027-01-06T22:00'));
    await tap('Undo', 'Pray now');
    expect(title()).toBe('Hail Mary, 6 of 10');
    expect(notifications.times()).toContain(at('2027-01-06T22:00'));
  });

  test('the last mark can be taken back on a later day', async () => {
    await openWithPenance({ text: 'A psalm', days: 9 });
    await tap('Mark done');
    await awayFor(DAY);
    await tap('Mark done');
    await awayFor(3 * DAY);
    await tap('Undo the last mark');
    expect(visibleText()).toContain('It was made for January 7, 2027.');
    await tap('Take it back');
    expect(marks()).toEqual(['2027-01-06']);
  });

  test('it outlasts another app and a restart for ten minutes, and then the words are gone', async () => {
    await openWithPenance({ text: 'A kindness' });
    await tap('Mark done');
    expect(controls('I forgot my penance')).toEqual([]);
    await awayFor(10 * MINUTE - 1);
    await restart();
    await tap('Penance');
    expect(controls('Undo')).toHaveLength(1);
    await awayFor(1);
    expect(disk.holds('A kindness')).toBe(false);
    expect(controls('I forgot my penance')).toHaveLength(1);
  });
});

describe('east over the date line', () => {
  async function fly() {
    const flight = flyTo('Pacific/Honolulu');
    await awayFor(9 * HOUR);
    await flight.finishReload();
    await tap('Penance');
  }

  beforeEach(() => {
    global.setTimeZone((system.zone = 'Pacific/Auckland'));
    jest.setSystemTime(at('2027-01-07T08:00'));
  });

  test('a date takes no second mark, and nothing was "Given tomorrow"', async () => {
    await openWithPenance({ text: 'A psalm', days: 9 });
    await tap('Mark done');
    await fly();
    expect(visibleText()).toContain('Given on January 7, 2027');
    await tap('Mark done');
    await returnAt('2027-01-07T12:00');
    expect(visibleText()).toContain('2 done\nDone for today.');
    expect(controls('Mark done')).toEqual([]);
  });

  test('Undo beside "Done for today" takes back today’s mark, and not the later one', async () => {
    jest.setSystemTime(at('2027-01-06T08:00'));
    await openWithPenance({ text: 'A psalm', days: 9 });
    await tap('Mark done');
    await awayFor(DAY);
    await tap('Mark done');
    await fly();
    expect(visibleText()).toContain('2 done\nDone for today.');
    await tap('Undo');
    expect(marks()).toEqual(['2027-01-07']);
    expect(controls('Mark done')).toHaveLength(1);
  });
});

describe('a clock that was years ahead', () => {
  beforeEach(() => jest.setSystemTime(at('2031-01-06T12:00')));

  test('a daily penance set and marked by it reminds, and can be marked, once it is right', async () => {
    await openWithPenance({ ...atTen('2031-01-06'), text: 'A psalm' });
    await tap('Mark done');
    await returnAt('2027-01-06T12:00');
    expect(notifications.times()[0]).toBe(at('2027-01-06T22:00'));
    await tap('Mark done');
    expect(visibleText()).toContain('2 done\nReminder each day around 10:00 PM, next one tomorrow');
  });

  test('a penance finished by it is not kept for those years', async () => {
    await openWithPenance({ text: 'A kindness' });
    await tap('Mark done');
    await returnAt('2027-01-06T12:00');
    expect(disk.holds('A kindness')).toBe(false);
  });
});
