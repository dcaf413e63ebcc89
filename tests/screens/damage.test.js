import fs from 'node:fs';

import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/presentation/shell/ErrorBoundary';

import { dump, seed } from '../support/headless';
import { launch, launchWith, tap, title, type, visibleText } from '../support/phone';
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

test('erasing a damaged database takes a leftover rollback journal with it', async () => {
  await seedItem();
  fs.writeFileSync(disk.file, 'not a database'.repeat(99));
  await launch();
  fs.copyFileSync(disk.file, `${disk.file}-journal`);
  fs.appendFileSync(`${disk.file}-journal`, 'Alpha');
  await tap('Erase and start again');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  expect(title()).toBe('Peace be with you');
  expect(disk.holds('Alpha')).toBe(false);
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
