import { DAY, shiftDay } from '@/domain/day';

import { at, dump } from '../../support/headless';
import {
  awayFor,
  control,
  controls,
  launchUnlocked,
  launchWith,
  tap,
  type,
  valueOf,
  visibleText,
} from '../../support/phone';
import { batchesOfTheList } from '../../support/scrolling';
import { system } from '../../support/standIns/system';

const FORGETS = 'Home will no longer know when your last confession was.';

const withDates =
  (...days) =>
  async (app) => {
    await app.history.changeDates({ historyEnabled: true });
    for (const day of days) await app.confess(day);
  };

describe('the manual estimate', () => {
  test('"Not set" opens it, and it ages from the day it was entered', async () => {
    await launchWith();
    await tap('Not set');
    await type('How many', ' 3 ');
    await tap('Weeks', 'Save');
    await awayFor(14 * DAY);
    expect(visibleText()).toContain('About 5 weeks');
  });

  test('bad input is refused by name and changes nothing', async () => {
    await launchWith((app) => app.confess('2027-01-01'));
    const { settings } = dump();
    await tap('Settings', 'Manual estimate', 'Years');
    for (const [typed, cause] of [
      ['0', '1 or more'],
      ['-3', '1 or more'],
      ['2.5', 'whole number'],
      ['abc', 'in digits'],
      ['500', 'The most is 100 years'],
    ]) {
      await type('How many', typed);
      await tap('Save');
      expect(visibleText()).toContain(cause);
    }
    expect(dump().settings).toEqual(settings);
  });

  test('the last confession is shown, and can be cleared', async () => {
    await launchWith((app) => app.confess('2027-01-01'));
    await tap('Settings');
    expect(visibleText()).toMatch(/Last confession\nJanuary 1, 2027[^]*even with history off/);
    await tap('Clear last confession', 'Clear', 'Back');
    expect(visibleText()).toContain('Not set');
  });

  test('with history on, clearing the last confession deletes that date, and no other', async () => {
    await launchUnlocked(withDates('2026-11-22', '2027-01-01'));
    await tap('Settings', 'Clear last confession');
    expect(visibleText()).toMatch(/from History too.*Home will count from November 22, 2026/);
    await tap('Clear', 'Back');
    expect(visibleText()).toContain('Days since last confession\n45 days');
    await tap('Settings', 'Clear last confession', 'Clear', 'Back');
    expect(visibleText()).toContain('Not set');
  });
});

describe('history', () => {
  test('it is off by default, so a confession adds no date', async () => {
    await launchUnlocked();
    await tap('I went to confession', 'Save');
    expect(dump().confessionDates).toEqual([]);
  });

  test('it holds a date once, counts 12 months, and forgets the last confession with its date', async () => {
    await launchUnlocked(withDates('2026-01-06', '2026-01-07', '2027-01-01', '2027-01-01'));
    await tap('Settings');
    expect(controls('Manual estimate')).toEqual([]);
    await tap('History');
    expect(visibleText()).toContain(
      '2 confessions in the last 12 months\nClear all\nJanuary 1, 2027\nJanuary 7, 2026\n',
    );
    await tap('Delete January 1, 2027', 'Delete', 'Back', 'Back');
    expect(visibleText()).toContain('364 days');
    await tap('Settings', 'History', 'Clear all', 'Clear all', 'Back', 'Back');
    expect(visibleText()).toContain('Not set');
  });

  test.each([
    ['keep', 1],
    ['clear', 0],
  ])('turning it off offers to %s the dates', async (verb, left) => {
    await launchUnlocked(withDates('2027-01-01'));
    await tap('Settings', 'Date-only history', `Turn off and ${verb} the dates`);
    expect(control('Date-only history')).not.toBeChecked();
    expect(dump().confessionDates).toHaveLength(left);
  });

  test('it is paged', async () => {
    await launchUnlocked(
      withDates(...Array.from({ length: 45 }, (_, n) => shiftDay('2026-01-01', n))),
    );
    await tap('Settings', 'History');
    expect(await batchesOfTheList()).toEqual([30, 45, 45]);
  });

  test('with 27 December deleted and last March recorded, Home counts from November', async () => {
    await launchUnlocked(async (app) => {
      await app.history.changeDates({ historyEnabled: true });
      for (const day of ['2026-11-22', '2026-12-27']) await app.confess(day);
      await app.history.changeDates({ erase: '2026-12-27' });
      await app.confess('2026-03-14');
    });
    await tap('Settings', 'Date-only history', 'Turn off and keep the dates', 'Back');
    expect(visibleText()).toContain('Days since last confession\n45 days');
  });

  test('deleting the last confession’s date puts the latest one left in its place', async () => {
    await launchUnlocked(async (app) => {
      await app.history.changeDates({ historyEnabled: true });
      for (const day of ['2026-11-22', '2026-12-27']) await app.confess(day);
    });
    await tap('Settings', 'History', 'Delete December 27, 2026', 'Delete', 'Back');
    expect(visibleText()).toContain('Last confession\nNovember 22, 2026');
  });

  test('turning it on takes in the date that Home counts from', async () => {
    await launchUnlocked((app) => app.confess('2027-01-01'));
    await tap('Settings', 'Date-only history', 'History');
    expect(visibleText()).toContain('January 1, 2027');
    await tap('Clear all');
    expect(visibleText()).toContain(FORGETS);
  });

  test('"Clear all" leaves a last confession that history never held', async () => {
    await launchUnlocked(async (app) => {
      await app.history.changeDates({ historyEnabled: true });
      await app.confess('2026-11-22');
      await app.history.changeDates({ historyEnabled: false });
      await app.confess('2027-01-01');
    });
    await tap('Settings', 'History', 'Clear all');
    expect(visibleText()).not.toContain('Home will');
    await tap('Clear all', 'Back', 'Back');
    expect(visibleText()).toContain('5 days');
  });
});

describe('a step that changes what Home counts from says so first', () => {
  test('deleting the only date in history', async () => {
    await launchUnlocked(withDates('2027-01-01'));
    await tap('Settings', 'History', 'Delete January 1, 2027');
    expect(visibleText()).toContain(FORGETS);
    await tap('Delete', 'Back', 'Back');
    expect(visibleText()).toContain('Not set');
  });

  test('deleting the later of two dates, but not the earlier', async () => {
    await launchUnlocked(withDates('2026-11-22', '2027-01-01'));
    await tap('Settings', 'History', 'Delete November 22, 2026');
    expect(visibleText()).not.toContain('Home will');
    await tap('Cancel', 'Delete January 1, 2027');
    expect(visibleText()).toContain('Home will count from November 22, 2026.');
  });

  test('with history off, Home never counts from one of its dates', async () => {
    await launchUnlocked(withDates('2026-10-01', '2026-11-22', '2027-01-01'));
    await tap('Settings', 'History', 'Delete January 1, 2027', 'Delete', 'Back');
    await tap('Date-only history', 'Turn off and keep the dates');
    expect(visibleText()).toContain('Last confession\nNovember 22, 2026');
    await tap('History');
    expect(visibleText()).toContain('History is off');
    await tap('Delete November 22, 2026');
    expect(visibleText()).toContain(FORGETS);
    await tap('Delete');
    await tap('Back', 'Back');
    expect(visibleText()).toContain('Not set');
  });

  test('turning history on over an estimate, whose draft is then no longer offered', async () => {
    await launchUnlocked(async (app) => {
      await withDates('2026-11-22')(app);
      await app.history.changeDates({ historyEnabled: false });
      await app.setEstimate('1', 'weeks');
    });
    await tap('Settings', 'Manual estimate');
    await type('How many', '4');
    await tap('Cancel', 'Keep as a draft');
    expect(visibleText()).toMatch(/draft/i);
    await tap('Date-only history');
    expect(visibleText()).toContain('Home will count from November 22, 2026.');
    await tap('Turn on');
    expect(visibleText()).not.toMatch(/draft/i);
    await tap('Back');
    expect(visibleText()).toContain('45 days');
  });
});

test('Settings shows an estimate as it was given until it has aged, and Home’s opens it', async () => {
  await launchWith((app) => app.setEstimate('2', 'months'));
  await tap('Settings');
  expect(visibleText()).toContain('Manual estimate\nAbout 2 months');
  await awayFor(30 * DAY);
  expect(visibleText()).toContain('Manual estimate\nAbout 3 months');
  await tap('Back', 'About 3 months');
  expect(valueOf('How many')).toBe('3');
});

test('the estimate reopens as it has aged, and saving it so changes nothing', async () => {
  await launchWith((app) => app.setEstimate('3', 'weeks'));
  const { settings } = dump();
  await awayFor(16 * DAY);
  await tap('Settings', 'Manual estimate');
  expect(valueOf('How many')).toBe('5');
  expect(control('Weeks')).toBeChecked();
  await tap('Save');
  expect(dump().settings).toEqual(settings);
});

test('an estimate entered while the clock was years ahead never reads as today', async () => {
  await launchWith(async (app) => {
    jest.setSystemTime(at('2031-05-05T12:00'));
    await app.setEstimate('3', 'weeks');
  });
  expect(visibleText()).toContain('About 3 weeks');
});

test.each([
  ['en', 'US', 'Wednesday, January 6', 'January 1, 2027'],
  ['en', 'GB', 'Wednesday 6 January', '1 January 2027'],
  ['it', 'IT', 'Wednesday 6 January', '1 January 2027'],
  ['ar', 'EG', 'Wednesday 6 January', '1 January 2027'],
  ['ja', 'JP', 'Wednesday, January 6', 'January 1, 2027'],
  ['en', null, 'Wednesday, January 6', 'January 1, 2027'],
])('on a phone in %s and %s, today is %s', async (language, region, today, kept) => {
  Object.assign(system, { language, region });
  await launchWith((app) => app.confess('2027-01-01'));
  expect(visibleText()).toContain(today);
  await tap('Settings');
  expect(visibleText()).toContain(`Last confession\n${kept}`);
});

test('an estimate that is typed again counts from today', async () => {
  await launchWith((app) => app.setEstimate('1', 'months'));
  await awayFor(10 * DAY);
  await tap('About 6 weeks');
  await type('How many', '1');
  await tap('Save');
  expect(visibleText()).toContain('About 4 weeks');
});

test.each([[['Clear the estimate', 'Clear']], [['Back', 'I went to confession', 'Save']]])(
  'the estimate’s draft goes with it, after %j',
  async (taps) => {
    await launchWith((app) => app.setEstimate('1', 'months'));
    await tap('Settings', 'Manual estimate');
    await type('How many', '4');
    await tap('Cancel', 'Keep as a draft', ...taps);
    expect(dump().drafts).toEqual([]);
  },
);
