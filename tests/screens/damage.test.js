import fs from 'node:fs';

import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DAY } from '@/domain/day';
import { ErrorBoundary } from '@/presentation/shell/ErrorBoundary';

import { damage, failReads, flipBit, pageHolding, rootOf } from '../support/damage';
import { dump, seed } from '../support/headless';
import {
  addItem,
  control,
  controls,
  launch,
  launchWith,
  restart,
  revealedList,
  skip,
  tap,
  threeItems,
  title,
  type,
  visibleText,
  withItems,
} from '../support/phone';
import { authentication } from '../support/standIns/authentication';
import { disk } from '../support/standIns/sqlite';

const seedItem = () => seed((app) => app.addItem('Alpha'));

test.each([
  ['damaged', () => fs.writeFileSync(disk.file, 'not a database'.repeat(99)), 'are damaged'],
  ['newer', () => disk.query('PRAGMA user_version = 99'), 'needs an update'],
])(
  'a %s database is left untouched, until it is erased with the usual word',
  async (_, harm, words) => {
    await seed((app) => app.unlock().then(() => app.addItem('Alpha')));
    harm();
    const before = disk.files();
    await launch();
    await tap('Try again');
    expect(title()).toContain(words);
    await tap('Erase and start again', 'Delete everything');
    expect(disk.files()).toEqual(before);

    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete everything');
    expect(title()).toBe('Peace be with you');
    expect(disk.holds('Alpha')).toBe(false);
    expect(dump().entitlement).toMatchObject([{ unlocked: 1 }]);
  },
);

describe('Repair', () => {
  test('is offered on Home, and says how many records it would erase', async () => {
    await seed(withItems(['Alpha', `Harmed ${'é'.repeat(490)}`]));
    damage(disk.files(), pageHolding(disk.files(), 'Harmed'));
    const before = disk.files();
    await launch();
    await tap('Repair');
    expect(visibleText()).toContain('1 record cannot be read');
    await tap('Cancel');
    expect(disk.files()).toEqual(before);

    await tap('Repair', 'Repair and erase 1 record');
    expect(controls('Repair')).toEqual([]);
    await tap('My List');
    expect(await revealedList()).toEqual(['Alpha']);
    expect(disk.holds('éé')).toBe(false);
  });

  test('after ten read errors on an intact file, asks nothing and loses nothing', async () => {
    await launchWith(threeItems);
    await tap('My List');
    failReads(10);
    await tap(...Array(11).fill('Item 1'), 'Home', 'Repair', 'My List');
    expect(await revealedList()).toEqual(['Alpha', 'Beta', 'Gamma']);
  });
});

describe('a table of one row that reads as empty', () => {
  async function launchWithout(table) {
    await seed(async (app) => {
      await app.unlock();
      await app.settings.setRetention('days30');
      await app.addItem('Confessed');
      await app.confess('2027-01-06', 'keep');
      await app.lock.setEnabled(true);
    });
    flipBit(disk.files(), 'quiet-prep.db', rootOf(table) + 4, 0);
    skip(10 * DAY);
    authentication.prompts = 0;
    await launch();
    expect([authentication.prompts, title()]).toEqual([1, 'Peace be with you']);
    expect(disk.holds('Confessed')).toBe(true);
  }

  test('settings: the lock is asked for, nothing is swept, and Home says so', async () => {
    await launchWithout('settings');
    expect(visibleText()).toContain('Your settings could not be read');
    await tap('Repair', 'Check them in Settings', 'Keep these settings');
    await restart();
    expect(visibleText()).not.toContain('could not be read');
    expect([authentication.prompts, disk.holds('Confessed')]).toEqual([2, true]);
  });

  test('entitlement: the unlock is taken from its copy', async () => {
    await launchWithout('entitlement');
    await tap('Settings');
    expect(control('Keep for 30 days')).toBeChecked();
  });
});

describe('settings in doubt', () => {
  async function launchAfter(harm) {
    await seed(async (app) => {
      await app.addItem('Kept');
      await app.confess('2027-01-06', 'keep');
    });
    disk.query(harm);
    skip(10 * DAY);
    await launch();
  }
  const HARMS = [
    `UPDATE settings SET retention = 'dayz7'`,
    'UPDATE settings SET appLock = 4',
    'DELETE FROM settings',
  ];

  test.each(HARMS)('after %s, no save but a choice in Settings ends it', async (harm) => {
    await launchAfter(harm);
    await tap('My List');
    await addItem('New');
    await tap(
      'Mark all confessed',
      'Save',
      'Close',
      'Today',
      'Save',
      'Settings',
      'Manual estimate',
    );
    await type('How many', '3');
    await tap('Save', 'Clear the estimate', 'Clear');
    authentication.prompts = 0;
    await restart();
    expect(visibleText()).toContain('Your settings could not be read');
    expect([authentication.prompts, disk.holds('Kept')]).toEqual([1, true]);
    expect(dump().settings[0].appLock).not.toBe(255);

    await tap('Settings', 'App lock');
    authentication.prompts = 0;
    await restart();
    expect([authentication.prompts, visibleText().includes('not be read')]).toEqual([0, false]);
  });

  test('choosing the retention again stores no lock', async () => {
    await launchAfter(HARMS[0]);
    await tap('Settings', 'Keep for 7 days', 'Delete 1 item');
    expect(control('App lock')).not.toBeChecked();
    expect(dump().settings).toMatchObject([{ appLock: 0, retention: 'days7' }]);
  });
});

test('on a file that fails its check, the mode and Pray now work and nothing is written', async () => {
  await seed(async (app) => {
    await threeItems(app);
    await app.addPenance({ prayers: { hailMary: 2 } });
  });
  flipBit(disk.files(), 'quiet-prep.db', 39, 0);
  const before = disk.files();
  await launch();
  await tap('Penance', 'Pray now', 'Next');
  expect(title()).toBe('Hail Mary, 2 of 2');
  await tap('Back', 'Confession Mode');
  expect(await revealedList()).toEqual(['Alpha', 'Beta', 'Gamma']);
  expect(visibleText()).not.toContain('damaged');
  expect(disk.files()).toEqual(before);
});

test('a save that fails on a garbled schema offers Repair, and works after it', async () => {
  await seedItem();
  const column = disk.files()['quiet-prep.db'].indexOf('promptId TEXT');
  flipBit(disk.files(), 'quiet-prep.db', column, 0);
  await launch();
  await tap('My List');
  await addItem('Beta');
  await tap('Repair', 'Save');
  expect(await revealedList()).toEqual(['Alpha', 'Beta']);
});

test.each([{ hailMarx: 1 }, { gloryBe: 1, hailMarx: 1 }])(
  'the stored prayers %j can be prayed to an Amen',
  async (prayers) => {
    await launchWith((app) => app.addPenance({ prayers }));
    await tap('Penance', 'Pray now', ...(prayers.gloryBe ? ['Next'] : []));
    expect([title(), controls('Back').length]).toEqual(['Unknown prayer', 1]);
    await tap('Amen');
    expect(visibleText()).toContain('Your penance is complete');
  },
);

test('the refusal of a wrong word goes once the word is changed', async () => {
  await launchWith();
  await tap('Settings', 'Delete everything');
  await type('Type DELETE to confirm', 'DELET');
  await tap('Delete everything');
  expect(visibleText()).toContain('Nothing was deleted');
  await type('Type DELETE to confirm', 'DELETE');
  expect(visibleText()).not.toContain('Nothing was deleted');
});

test('after a passing fault, Try again opens everything', async () => {
  await seedItem();
  disk.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  await launch();
  disk.beforeStatement = null;
  await tap('Try again');
  expect(visibleText()).toContain('My List\n1 item');
});

test('a screen that throws gives way to a calm one, which can try again', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('The details');
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(title()).toBe('Something went wrong');
  expect(visibleText()).not.toContain('The details');
  broken = false;
  await tap('Try again');
  expect(visibleText()).toBe('Mended');
  quiet.mockRestore();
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
  await tap('Actions for penance', 'Delete', 'Delete');
  expect(dump().penances).toEqual([]);
});
