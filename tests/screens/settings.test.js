import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { DAY, shiftDay } from '@/domain/day';

import { dump } from '../support/headless';
import {
  ANDROID,
  awayFor,
  control,
  controls,
  happen,
  launchUnlocked,
  launchWith,
  maskedRows,
  skip,
  tap,
  title,
  type,
  valueOf,
  visibleText,
  wholeTree,
} from '../support/phone';
import { notifications } from '../support/standIns/notifications';

const withDates =
  (...days) =>
  async (app) => {
    await app.history.turnOn();
    for (const day of days) await app.confess(day);
  };

async function pagesOfTheList() {
  const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;
  const sizes = [list().data.length];
  for (let turn = 0; turn < 2; turn++) {
    await happen(list().onEndReached);
    sizes.push(list().data.length);
  }
  return sizes;
}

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

  test('the kept date is shown, and can be cleared', async () => {
    await launchWith((app) => app.confess('2027-01-01'));
    await tap('Settings');
    expect(visibleText()).toMatch(/Kept date\nJanuary 1, 2027[^]*even with history off/);
    await tap('Clear the kept date', 'Clear', 'Back');
    expect(visibleText()).toContain('Not set');
  });

  test('with dates in history, clearing the kept date says that those still count', async () => {
    await launchUnlocked(withDates('2027-01-01'));
    await tap('Settings', 'Clear the kept date');
    expect(visibleText()).toContain('the app will count from those');
    await tap('Clear', 'Back');
    expect(visibleText()).toContain('Days since last confession\n5 days');
  });
});

describe('retention', () => {
  test('the longer periods open Unlock for a free user', async () => {
    await launchWith();
    await tap('Settings', 'Keep for 7 days', 'Keep for 30 days');
    expect(title()).toBe('Unlock');
    expect(dump().settings[0].retention).toBe('days7');
  });

  test('shortening it says how many items will go before it applies', async () => {
    await launchUnlocked(async (app) => {
      await app.settings.setRetention('days90');
      for (const days of [-40, 30]) {
        skip(days * DAY);
        await app.addItem('Kept');
        await app.markAllConfessed();
      }
    });
    await tap('Settings', 'Keep for 30 days');
    expect(visibleText()).toContain('1 confessed item will be deleted now');
    await tap('Cancel');
    expect(control('Keep for 90 days')).toBeChecked();
    await tap('Keep for 30 days', 'Delete 1 item');
    expect(dump().listItems).toHaveLength(1);
  });
});

describe('history', () => {
  test('it is off by default, so a confession adds no date', async () => {
    await launchUnlocked();
    await tap('I went to confession', 'Save');
    expect(dump().confessionDates).toEqual([]);
  });

  test('it holds a date once, counts 12 months, and forgets the kept date with its own', async () => {
    await launchUnlocked(withDates('2026-01-06', '2026-01-07', '2027-01-01', '2027-01-01'));
    await tap('Settings');
    expect(controls('Manual estimate')).toEqual([]);
    await tap('History');
    expect(visibleText()).toContain(
      '2 in the last 12 months\nClear all\nJanuary 1, 2027\nJanuary 7, 2026\n',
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
    expect(await pagesOfTheList()).toEqual([30, 45, 45]);
  });
});

describe('the journal', () => {
  test('an entry is written, masked, revealed, edited and deleted', async () => {
    await launchUnlocked();
    await tap('Journal', 'New entry');
    await type('Title (optional)', 'Advent');
    await type('Entry', 'First line\nSecond line');
    await tap('Save');
    expect(maskedRows()).toBe(1);
    expect(wholeTree()).not.toMatch(/Advent|First line/);
    await tap('Entry');
    expect(visibleText()).toContain('Advent\nFirst line\nSecond line\nJanuary 6, 2027');

    await tap('Open the entry of January 6, 2027');
    await type('Title (optional)', '');
    await tap('Save');
    expect(dump().journalEntries).toMatchObject([{ title: '', body: 'First line\nSecond line' }]);
    await tap('Open the entry of January 6, 2027', 'Delete entry', 'Delete');
    expect(visibleText()).toContain('No entries');
  });

  test('a blank body, a long title and a long body are refused by name', async () => {
    await launchUnlocked();
    await tap('Journal', 'New entry');
    for (const [heading, body, cause] of [
      ['Advent', '  ', 'The entry cannot be empty'],
      ['x'.repeat(81), 'Words', 'The title is too long. The limit is 80'],
      ['', 'x'.repeat(5001), 'The entry is too long. The limit is 5,000'],
    ]) {
      await type('Title (optional)', heading);
      await type('Entry', body);
      await tap('Save');
      expect(visibleText()).toContain(cause);
      expect(valueOf('Entry')).toBe(body);
    }
    expect(dump().journalEntries).toEqual([]);
  });

  test('it is paged', async () => {
    await launchUnlocked(async (app) => {
      for (let count = 0; count < 70; count++) await app.addEntry('', 'Words');
    });
    await tap('Journal');
    expect(await pagesOfTheList()).toEqual([30, 60, 70]);
  });
});

test('the reminder permission is shown as it stands', async () => {
  await launchWith();
  await tap('Settings');
  expect(visibleText()).toContain(
    ANDROID ? 'Notifications are off' : 'You are asked when you turn on a reminder',
  );
  notifications.permission = 'denied';
  await awayFor(1000);
  expect(control('Reminder permission, Notifications are off')).toBeEnabled();
});

test('About has the disclaimer, the help note and the credits', async () => {
  await launchWith();
  await tap('Settings', 'About');
  expect(visibleText()).toMatch(
    /does not replace[^]*honestly forgot[^]*no imprimatur[^]*Baltimore/,
  );
});

test('Delete everything refuses a wrong word, takes any case, and turns the lock off', async () => {
  await launchWith(async (app) => {
    await app.addItem('Alpha');
    await app.lock.setEnabled(true);
  });
  await tap('Settings', 'Delete everything');
  expect(visibleText()).toContain('turns the app lock off');
  await type('Type DELETE to confirm', 'DELET');
  await tap('Delete everything');
  expect(visibleText()).toContain('Type the word DELETE to confirm. Nothing was deleted.');
  expect(dump().listItems).toHaveLength(1);
  await type('Type DELETE to confirm', ' Delete ');
  await tap('Delete everything');
  expect(dump()).toMatchObject({ listItems: [], settings: [{ appLock: 0 }] });
});
