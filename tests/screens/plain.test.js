import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { DAY, MINUTE } from '@/domain/day';

import { at, dump, seed } from '../support/headless';
import {
  ANDROID,
  awayFor,
  control,
  happen,
  kill,
  launch,
  launchUnlocked,
  launchWith,
  settle,
  skip,
  tap,
  title,
  type,
  valueOf,
  visibleText,
  write,
} from '../support/phone';
import { lastScrolledTo, layOut, scrollTo } from '../support/scrolling';
import { disk } from '../support/standIns/sqlite';
import { system } from '../support/standIns/system';

test('the first screen mentions the lock', async () => {
  await launch();
  expect(visibleText()).toMatch(/lock/);
});

describe('unlocking', () => {
  beforeEach(() => launchWith((app) => app.lock.setEnabled(true)));

  test('returns to the tab that was left, and not to the one last asked for by name', async () => {
    await tap('I went to confession');
    await write('A secret penance');
    await tap('Save', 'Close', 'Penance, Open', 'Home');
    await awayFor(3 * MINUTE);
    expect(title()).toBe('Peace be with you');
    expect(visibleText()).not.toContain('secret');
  });

  test.each([['Settings'], ['Confession Mode'], ['Penance'], ['I went to confession']])(
    'returns to the same scroll position on %s',
    async (name) => {
      await tap(name);
      await layOut();
      await scrollTo(640);
      await awayFor(3 * MINUTE);
      await layOut();
      expect(lastScrolledTo()).toBe(640);
    },
  );
});

describe('the journal', () => {
  test('an entry written on 6 January in Auckland keeps that day in Rome', async () => {
    global.setTimeZone('Pacific/Auckland');
    jest.setSystemTime(at('2027-01-06T08:00'));
    await launchUnlocked((app) => app.addEntry('', 'Words'));
    await kill();
    global.setTimeZone('Europe/Rome');
    await launch();
    await tap('Journal');
    expect(visibleText()).toContain('January 6, 2027');
  });

  test('a damaged entry says so and can be deleted, and the others open', async () => {
    await seed(async (app) => {
      await app.unlock();
      await app.addEntry('', 'Intact');
      skip(DAY);
      await app.addEntry('', 'Harmed');
    });
    disk.query(`UPDATE journalEntries SET body = 'Har' || char(0, 0, 0) WHERE rowid = 2`);
    await launch();
    await tap('Journal', 'Open the entry of January 7, 2027');
    expect(visibleText()).toMatch(/damaged/);
    expect(visibleText()).not.toMatch(/full/);
    await tap('Delete entry', 'Delete', 'Entry');
    expect(visibleText()).toContain('Intact');
    expect(dump().journalEntries).toHaveLength(1);
  });

  test('one that cannot be read does not pass for empty', async () => {
    await launchUnlocked((app) => app.addEntry('', 'Words'));
    disk.beforeStatement = () => Promise.reject(new Error('I/O'));
    await tap('Journal');
    await settle(20_000);
    expect(visibleText()).toContain('storage failed');
    expect(visibleText()).not.toContain('No entries');
  });
});

test('Next item gets past a damaged item, which says that it is damaged', async () => {
  await seed(async (app) => {
    for (const words of ['Alpha', 'Beta']) await app.addItem(words);
  });
  disk.query(`UPDATE listItems SET text = char(0) WHERE position = 1`);
  await launch();
  await tap('Confession Mode', 'Next item');
  await settle(10);
  expect(visibleText()).toContain('damaged');
  await tap('Next item');
  expect(visibleText()).toContain('Beta');
});

test('the Final Review shows what was chosen, and asks before Back drops it', async () => {
  await launchUnlocked(async (app) => {
    for (const words of ['Alpha', 'Beta']) await app.addItem(words);
  });
  await tap('My List', 'Final Review', 'Back', 'Final Review', 'Remove', 'Keep', 'Previous item');
  expect(visibleText()).toContain('You chose to keep this one.');
  await tap('Previous item');
  expect(visibleText()).toContain('You chose to remove this one.');
  await tap('Back', 'Cancel');
  expect(title()).toBe('Final Review');
  await tap('Back', 'Leave');
  expect(title()).toBe('My List');
  expect(dump().listItems).toHaveLength(2);
});

describe('history', () => {
  test('with 27 December deleted and last March recorded, Home counts from November', async () => {
    await launchUnlocked(async (app) => {
      await app.history.turnOn();
      for (const day of ['2026-11-22', '2026-12-27']) await app.confess(day);
      await app.history.remove('2026-12-27');
      await app.confess('2026-03-14');
    });
    await tap('Settings', 'Date-only history', 'Turn off and keep the dates', 'Back');
    expect(visibleText()).toContain('Days since last confession\n45 days');
  });

  test('deleting the kept date’s own puts the latest one left in its place', async () => {
    await launchUnlocked(async (app) => {
      await app.history.turnOn();
      for (const day of ['2026-11-22', '2026-12-27']) await app.confess(day);
    });
    await tap('Settings', 'History', 'Delete December 27, 2026', 'Delete', 'Back');
    expect(visibleText()).toContain('Kept date\nNovember 22, 2026');
  });

  test('turning it on takes in the date that Home counts from', async () => {
    await launchUnlocked((app) => app.confess('2027-01-01'));
    await tap('Settings', 'Date-only history', 'History');
    expect(visibleText()).toContain('January 1, 2027');
    await tap('Clear all');
    expect(visibleText()).toContain('also clears the one that Home counts from');
  });

  test('"Clear all" says when the kept date stays, and it does', async () => {
    await launchUnlocked(async (app) => {
      await app.history.turnOn();
      await app.confess('2026-11-22');
      await app.history.turnOff('keep');
      await app.confess('2027-01-01');
    });
    await tap('Settings', 'History', 'Clear all');
    expect(visibleText()).toContain('The kept date of your last confession stays');
    await tap('Clear all', 'Back', 'Back');
    expect(visibleText()).toContain('5 days');
  });
});

test('each section leads to the next, and the last says that it is enough', async () => {
  await launchWith();
  await tap('Prepare', 'Relationship with God', 'Next section, Family', 'Next section, Honesty');
  expect(title()).toBe('Unlock');
  await tap('Buy', ...Array(6).fill('Next section'));
  expect(title()).toBe('Desires of the Heart');
  expect(visibleText()).toContain('That is enough');
  await tap('Back');
  expect(title()).toBe('Examination');
});

test('the editor shows the question above an empty field, and stores none of it', async () => {
  const question = 'Have I neglected someone who depends on me?';
  await launchWith();
  await tap('Prepare', 'Family', question, 'Add to my list');
  expect(visibleText()).toContain(`${question}\nIn your own words`);
  await write('Mine');
  await tap('Save');
  expect(disk.holds('neglected')).toBe(false);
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

test('a damaged retention setting or estimate deletes nothing, and the app opens', async () => {
  await seed(async (app) => {
    await app.addItem('Kept');
    await app.confess('2027-01-06', 'keep');
  });
  disk.query(`UPDATE settings SET retention = 'dayz7', manualEstimate = '{'`);
  await launch();
  expect(title()).toBe('Peace be with you');
  expect(dump().listItems).toHaveLength(1);
});

test.each([
  `reminderTime = '2?:00'`,
  `reminderNotBefore = 'z027-01-09'`,
  'days = 900000000',
  `prayers = '{'`,
])('a penance with %s says that it is damaged, hangs nothing, and can be deleted', async (harm) => {
  await seed(async (app) => {
    await app.unlock();
    await app.addPenance({ text: 'Words', days: 9 });
  });
  disk.query(`UPDATE penances SET notificationId = 'n', reminderTime = '20:00'`);
  disk.query(`UPDATE penances SET ${harm}`);
  await launch();
  await tap('Penance');
  expect(visibleText()).toContain('This penance is damaged');
  await tap('Delete penance', 'Delete');
  expect(dump().penances).toEqual([]);
});

test('a kept row never says that it will be deleted yesterday', async () => {
  await launchWith(async (app) => {
    await app.addItem('Alpha');
    await app.confess('2027-01-06', 'keep');
  });
  await tap('My List');
  skip(9 * DAY);
  await settle(MINUTE);
  expect(visibleText()).toContain('Will be deleted when you next open the app');
});

test('text that shows nothing is blank in every field', async () => {
  const NOTHING = '\u200b\u00ad\ufe0f\u3164\u200e\u202b';
  await launchUnlocked();
  await tap('Add to my list');
  await write(NOTHING);
  await tap('Save');
  expect(visibleText()).toContain('The item cannot be empty');
  await tap('Cancel', 'Discard', 'I went to confession');
  await write(NOTHING);
  await tap('Save', 'Close', 'Journal', 'New entry');
  await type('Title (optional)', NOTHING);
  await type('Entry', NOTHING);
  await tap('Save');
  expect(visibleText()).toContain('The entry cannot be empty');
  await type('Entry', '❤️');
  await tap('Save');
  expect(dump()).toMatchObject({ penances: [], journalEntries: [{ title: '', body: '❤️' }] });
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
  expect(visibleText()).toContain(`Kept date\n${kept}`);
});

test('a screen reader is told the number of days', async () => {
  await launchWith();
  await tap('Penance', 'Add penance', 'Each day', 'More days');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('For 8 days');
});

test('dragging a form dismisses the keyboard, and the caret is kept clear of the whole footer', async () => {
  await launchWith();
  await tap('Add to my list');
  const [form, footer] = screen.UNSAFE_getAllByType(ScrollView).slice(-2);
  await happen(() => footer.props.onLayout({ nativeEvent: { layout: { height: 130 } } }));
  expect(form.props.keyboardDismissMode).toBe(ANDROID ? 'on-drag' : 'interactive');
  expect(form.props.bottomOffset).toBeGreaterThan(130);
});
