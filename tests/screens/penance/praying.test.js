import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY, HOUR, MINUTE } from '@/domain/day';
import { momentOn } from '@/domain/reminderTime';

import { at, dump } from '../../support/headless';
import {
  awayFor,
  control,
  controls,
  launchWith,
  openWithPenance,
  press,
  restart,
  returnAt,
  settle,
  tap,
  title,
  visibleText,
  wholeTree,
} from '../../support/phone';
import { lastScrolledTo } from '../../support/scrolling';
import { lineHeight, linesOf, setScreen, viewport } from '../../support/standIns/layout';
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
    expect(visibleText()).toContain('1 of 3 days done');
    expect(visibleText()).not.toMatch(/missed|overdue|late/i);
    await tap('Mark done', 'Undo', 'Mark done');
    await awayFor(DAY);
    await tap('Mark done');
    expect(visibleText()).toContain('3 of 3 days done\nYour penance is complete');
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
    await tap('Penance', 'Continue');
    expect(visibleText()).toMatch(/Hail Mary, 1 of 10/);
    await tap(...Array(10).fill('Next'));
    expect(visibleText()).toMatch(/Glory Be\n/);
    await tap('Amen', 'Close');
    expect(title()).toBe('Penance');
    expect(visibleText()).toContain('Your penance is complete');
    expect(system.awake.size).toBe(0);
  });

  test('deleting is confirmed first', async () => {
    await openWithPenance({ text: 'A kindness' });
    await tap('Actions for penance', 'Delete', 'Cancel');
    expect(dump().penances).toHaveLength(1);
    await tap('Actions for penance', 'Delete', 'Delete');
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
const editAndAdd = (prayer) => tap('Actions for penance', 'Edit', prayer, 'Save');
/** The count of days, and the day of the last mark. */
const marks = () => [dump().penances[0].daysDone, dump().penances[0].markedOn];

describe('counting', () => {
  test('each decade counts its own ten, with a light haptic', async () => {
    await openWithPenance({ prayers: { decade: 2 } });
    await tap('Pray now');
    await next(15);
    expect(visibleText()).toMatch(/^Decade of the Rosary, 2 of 2\nHail Mary, 3 of 10\n/);
    expect(system.haptics).toEqual(Array(15).fill('light'));
  });

  test('a psalm is prayed in counted parts, whose place is kept', async () => {
    await openWithPenance({ prayers: { psalm51: 1 } });
    await tap('Pray now', 'Next');
    await restart();
    await tap('Penance', 'Continue');
    expect(title()).toBe('Psalm 51, 2 of 6');
    await next(4);
    expect(visibleText()).toMatch(/lay calves upon thy altar.\nPrevious\nAmen$/);
  });

  test.each([
    ['the button', () => tap(controls('Read on').length > 0 ? 'Read on' : 'Amen')],
    ['the prayer', () => press(screen.getByText(/^Remember, O most/))],
  ])('on a small screen, %s reads on to the end before it says Amen', async (_, onward) => {
    setScreen({ height: 380, fontScale: 2 });
    await openWithPenance({ prayers: { memorare: 1 } });
    await tap('Pray now');
    const height = linesOf(screen.getByText(/^Remember, O most/).props.children) * lineHeight();
    let seenTo = viewport.height;
    while (seenTo < height) {
      expect(control('Read on')).toBeEnabled();
      await onward();
      expect(lastScrolledTo()).toBeLessThanOrEqual(seenTo - lineHeight());
      seenTo = lastScrolledTo() + viewport.height;
    }
    expect(marks()).toEqual([0, null]);
    await onward();
    expect(marks()).toEqual([1, '2027-01-06']);
  });
});

describe('counted once it is prayed', () => {
  test('one Hail Mary on each of three evenings, left with Back, is done', async () => {
    await openWithPenance({ prayers: { hailMary: 1 }, days: 3 });
    for (const outcome of ['Done for today.', 'Done for today.', 'Your penance is complete']) {
      await awayFor(DAY);
      await tap('Pray now', 'Amen');
      expect(visibleText()).toContain(outcome);
      await tap('Back');
    }
    expect(marks()).toEqual([3, '2027-01-09']);
  });

  test.each([
    ['on the page that follows', '', ['Undo']],
    ['on the card', '', ['Close', 'Undo', 'Continue']],
    ['with words, on the page that follows', 'A kindness', ['Undo']],
    [
      'with words, from the menu',
      'A kindness',
      ['Back', 'Actions for penance', 'Undo “Amen”', 'Continue'],
    ],
  ])('a mistaken Amen is undone %s, and leaves only the last prayer', async (_, text, taps) => {
    await openWithPenance({ prayers: { hailMary: 2 }, text, days: 3 });
    await tap('Pray now', 'Next', 'Amen', ...taps);
    expect(title()).toBe('Hail Mary, 2 of 2');
    expect(marks()).toEqual([0, null]);
  });

  test('with words too it asks, keeps the reminder, and does not offer the prayers again', async () => {
    const newTime = momentOn('2027-01-07', '09:00');
    await openWithPenance({ prayers: { hailMary: 1 }, text: 'A kindness', remind: true, newTime });
    await tap('Pray now', 'Amen', 'Not yet');
    await restart();
    await tap('Penance', 'Mark done', 'Undo');
    expect(visibleText()).toMatch(/Reminder tomorrow.*\nThe prayers are done.\nMark done\n/);
    expect(notifications.times()).toEqual([at('2027-01-07T09:00')]);
  });

  test.each([
    ['Yes, mark it', [1, '2027-01-06']],
    ['No, leave it', [0, null]],
  ])('a day that was prayed and never marked is asked about once: %s', async (answer, marked) => {
    await openWithPenance({ prayers: { hailMary: 1 }, text: 'A kindness', days: 3 });
    await tap('Pray now', 'Amen', 'Not yet');
    await awayFor(3 * DAY);
    expect(visibleText()).toContain('You reached the last prayer for Wednesday. Is that day done?');
    expect(controls('Pray now')).toEqual([]);
    await tap(answer);
    await restart();
    await tap('Penance');
    expect(visibleText()).not.toContain('Is that day done?');
    expect(marks()).toEqual(marked);
  });

  test.each([
    ['Glory Be', '', ['Close']],
    ['Glory Be', 'A kindness', ['Back']],
    ['Our Father', 'A kindness', ['Back']],
  ])(
    'a forgotten %s, with words "%s", after %j, is all that is asked for',
    async (prayer, text, taps) => {
      await openWithPenance({ prayers: { hailMary: 3 }, text });
      await tap('Pray now', 'Next', 'Next', 'Amen', ...taps);
      await editAndAdd(prayer);
      await awayFor(HOUR);
      await tap('Continue');
      expect(title()).toBe(prayer);
      await tap('Amen');
      expect(title()).toBe('Amen');
    },
  );

  test('Home says when today’s part is done', async () => {
    await openWithPenance({ text: 'A psalm', days: 9 });
    await tap('Mark done', 'Home');
    expect(visibleText()).toContain('Penance\nDone for today');
    await awayFor(DAY);
    expect(visibleText()).toContain('Penance\nStill to do');
  });
});

describe('the day from 03:00 to 03:00', () => {
  test('begun at 23:55 and marked at 00:05, it can be prayed the next evening, and reminds', async () => {
    await openWithPenance({ ...atTen(), prayers: { hailMary: 2 } });
    await returnAt('2027-01-06T23:55');
    await tap('Pray now', 'Next');
    await settle(10 * MINUTE);
    await tap('Amen', 'Close');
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
    expect(visibleText()).not.toContain('Until');
    await tap('Mark done');
    expect(marks()).toEqual([2, '2027-01-07']);
  });

  test('prayers under way at 03:00 go on, and count for the day that they began in', async () => {
    await openWithPenance({ ...atTen(), prayers: { hailMary: 2 } });
    await returnAt('2027-01-07T02:58');
    await tap('Pray now', 'Next');
    await settle(5 * MINUTE);
    expect(title()).toBe('Hail Mary, 2 of 2');
    await tap('Amen');
    expect(visibleText()).toContain('Done for Wednesday.');
    await tap('Close');
    expect(marks()).toEqual([1, '2027-01-06']);
    expect(notifications.times()[0]).toBe(at('2027-01-07T22:00'));
    await tap('Pray now');
    expect(title()).toBe('Hail Mary, 1 of 2');
  });

  test('Pray now left open overnight starts the new day at the first prayer', async () => {
    await openWithPenance({ days: 9, prayers: { hailMary: 3 } });
    await tap('Pray now', 'Next');
    await returnAt('2027-01-07T07:00');
    expect(title()).toBe('Hail Mary, 1 of 3');
    await tap('Next', 'Next', 'Amen');
    expect(marks()).toEqual([1, '2027-01-07']);
  });

  test('one given on Thursday at 00:30 counts for Wednesday, and that evening has Pray now and its reminder', async () => {
    jest.setSystemTime(at('2027-01-07T00:30'));
    await openWithPenance({
      prayers: { hailMary: 1 },
      days: 9,
      remind: true,
      newTime: momentOn('2027-01-07', '19:00'),
    });
    await tap('Pray now', 'Amen', 'Close');
    expect(visibleText()).toMatch(/Given today[^]*Done for Wednesday/);
    await returnAt('2027-01-07T18:00');
    expect(controls('Pray now')).toHaveLength(1);
    expect(notifications.times()[0]).toBe(at('2027-01-07T19:00'));
  });

  test('a single penance keeps its place from one day to the next', async () => {
    await openWithPenance({ prayers: { hailMary: 2 } });
    await tap('Pray now', 'Next', 'Back');
    await awayFor(DAY);
    await tap('Continue');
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
    await tap('Undo', 'Continue');
    expect(title()).toBe('Hail Mary, 6 of 10');
    expect(notifications.times()).toContain(at('2027-01-06T22:00'));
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
    expect(visibleText()).toMatch(/No penance recorded[^]*I forgot my penance/);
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
    await returnAt('2027-01-07T12:00');
    expect(visibleText()).toContain('1 of 9 days done\nDone for today.');
    expect(controls('Mark done')).toEqual([]);
  });

  test('Undo beside "Done for today" takes back one day', async () => {
    jest.setSystemTime(at('2027-01-06T08:00'));
    await openWithPenance({ text: 'A psalm', days: 9 });
    await tap('Mark done');
    await awayFor(DAY);
    await tap('Mark done');
    await fly();
    expect(visibleText()).toContain('2 of 9 days done\nDone for today.');
    await tap('Undo');
    expect(visibleText()).toContain('1 of 9 days done');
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
    expect(visibleText()).toContain(
      '2 of 9 days done\nReminder each day around 10:00 PM, next one tomorrow',
    );
  });

  test('a penance finished by it is not kept for those years', async () => {
    await openWithPenance({ text: 'A kindness' });
    await tap('Mark done');
    await returnAt('2027-01-06T12:00');
    expect(disk.holds('A kindness')).toBe(false);
  });
});
