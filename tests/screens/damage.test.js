import fs from 'node:fs';

import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DAY } from '@/domain/day';
import { ErrorBoundary } from '@/presentation/shell/ErrorBoundary';

import { damage, failReads, flipBit, pageHolding, rootOf } from '../support/damage';
import { dump, seed } from '../support/headless';
import {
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
  test('is offered once damage is met, and says how many records it would erase', async () => {
    await seed(withItems(['Alpha', `Harmed ${'é'.repeat(490)}`]));
    damage(disk.files(), pageHolding(disk.files(), 'Harmed'));
    const before = disk.files();
    await launch();
    expect(controls('Repair')).toEqual([]);
    await tap('My List', 'Item 2', 'Home', 'Repair');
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
    await tap('Keep these settings');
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
