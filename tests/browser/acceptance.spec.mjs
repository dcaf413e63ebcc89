import { awayAndBack, expect, setVisibility, test, watchNotifications } from './fixtures.mjs';

const BROTHER = 'Impatient with my brother';

test.beforeEach(async ({ page, person, url }) => {
  await page.clock.install({ time: new Date('2027-01-06T12:00-05:00') });
  await watchNotifications(page);
  await person.begin(url);
});

async function addItems(person, ...items) {
  await person.tap('My List');
  for (const item of items) await person.addItem(item);
}

async function withHistoryOn(person) {
  await person.buyUnlock();
  await person.tap('Settings', 'Date-only history', 'Back');
}

async function beginReminder(person) {
  await person.tap('Penance', 'Add penance');
  await person.field('In your own words').fill('Pray one decade');
  await person.tap('Remind me');
}

test('1. A locked section opens Unlock, and the free prompts are readable', async ({ person }) => {
  await person.tap('Prepare', 'Honesty');
  await expect(person.text('Test store: no money is taken')).toBeVisible();
  await person.tap('Back', 'Family', 'Have I neglected someone who depends on me?');
  await expect(person.text(/being tired is not neglect/)).toBeVisible();
});

test('2. An item is masked, revealed by a tap, and masked by backgrounding', async ({
  page,
  person,
}) => {
  await addItems(person, BROTHER);
  expect(await page.content()).not.toContain(BROTHER);
  await person.tap('Item 1');
  await expect(person.text(BROTHER)).toBeVisible();
  await setVisibility(page, 'hidden');
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  expect(await page.content()).not.toContain(BROTHER);
});

test('3. An item saved empty is refused, and the original is kept', async ({ page, person }) => {
  await addItems(person, BROTHER);
  await person.tap('Actions for Item 1', 'Edit');
  await person.field('In your own words').fill('');
  await person.tap('Save');
  await expect(page.getByRole('alert').filter({ hasText: 'cannot be empty' })).toBeVisible();
  await person.tap('Cancel', 'Discard', 'Item 1');
  await expect(person.text(BROTHER)).toBeVisible();
});

test('4. With history on, 45 days reads "About 6 weeks"', async ({ page, person }) => {
  await withHistoryOn(person);
  await person.tap('I went to confession');
  await page.getByLabel('Date', { exact: true }).fill('2026-11-22');
  await person.tap('Save', 'Close', 'Confession Mode');
  await expect(person.text('About 6 weeks since your last confession')).toBeVisible();
});

test('5. The Act of Contrition is shown, and Back keeps the list', async ({ person }) => {
  await addItems(person, BROTHER);
  await person.tap('Confession Mode', 'Act of Contrition');
  await expect(person.text(/heartily sorry/)).toBeVisible();
  await person.tap('Back', 'Item 1');
  await expect(person.text(BROTHER)).toBeVisible();
});

test('6. After confession the list is empty, and history has one date', async ({ person }) => {
  await withHistoryOn(person);
  await addItems(person, 'a', 'b', 'c');
  await person.tap('Confession Mode');
  await person.holdDone();
  await person.tap('Yes', 'Save', 'Close');
  await expect(person.control('My List, No items')).toBeVisible();
  await person.tap('Settings', 'History');
  await expect(person.text('1 confession in the last 12 months')).toBeVisible();
});

test('7. A reminder 10 minutes ahead fires without the penance text', async ({ page, person }) => {
  await person.buyUnlock();
  await beginReminder(person);
  await expect(person.text(/only while this page is open/)).toBeVisible();
  await page.getByLabel('Reminder time').fill('12:10');
  await person.tap('Save');
  await person.text('Reminder today around 12:10 PM').waitFor();
  await page.clock.runFor('05:00');
  expect(await page.evaluate(() => window.shown)).toEqual([]);
  await page.clock.runFor('05:00');
  expect(await page.evaluate(() => window.shown)).toEqual([
    {
      title: 'Quiet Prep',
      body: 'A gentle reminder from the app',
      tag: expect.stringMatching(/^[\da-f-]+$/),
    },
  ]);
  await person.tap('Actions for penance');
  await expect(person.control('Remind me again')).toBeVisible();
});

test('8. Denied, "Notifications are off" shows and the penance is saved', async ({
  page,
  person,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await person.buyUnlock();
  await beginReminder(person);
  await expect(person.text('Notifications are off')).toBeVisible();
  await person.tap('Save');
  await person.control('Mark done').waitFor();
  await page.clock.runFor('02:00:00');
  await expect(person.text('Pray one decade')).toBeVisible();
  await expect(person.text(/remind/i)).toBeHidden();
  expect(await page.evaluate(() => window.shown)).toEqual([]);
});

test('9. Delete everything leaves nothing but the unlock', async ({ page, person }) => {
  await withHistoryOn(person);
  await person.tap('I went to confession', 'Save', 'Close', 'Journal', 'New entry');
  await person.field('Entry').fill('Words');
  await person.tap('Save');
  await person.heading('Journal').waitFor();
  await person.tap('Back');
  await addItems(person, BROTHER);
  await beginReminder(person);
  await person.tap('Save', 'Home', 'Settings', 'Delete everything');
  await person.field('Type DELETE to confirm').fill('DELETE');
  await person.tap('Delete everything');
  await person.text('Not set').waitFor();
  await page.clock.runFor('02:00:00');
  expect(await page.evaluate(() => window.shown)).toEqual([]);

  await page.reload();
  await expect(person.control('My List, No items')).toBeVisible();
  await expect(person.control('Penance, None')).toBeVisible();
  await person.tap('Journal');
  await expect(person.text('No entries')).toBeVisible();
  await person.tap('Back', 'Settings', 'History');
  await expect(person.text('No dates')).toBeVisible();
});

// The test store forgets a purchase with the page, so a browser cannot show a restore succeeding.
test('10. With the store unreachable, Restore says so and stays free', async ({
  page,
  person,
  url,
}) => {
  await page.goto(`${url}?store=throw`);
  await person.tap('Settings', 'Restore purchase');
  await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again later');
  await expect(person.control('History, locked')).toBeVisible();
});

test('11. An item confessed 8 days ago is deleted on opening', async ({ page, person }) => {
  await addItems(person, BROTHER);
  await person.tap('Home', 'I went to confession', 'Keep for 7 days', 'Save', 'Close', 'My List');
  await expect(person.control('Confessed item 1')).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-01-14T12:00-05:00'));
  await page.reload();
  await person.tap('My List');
  await person.text('Your list is empty').waitFor();
  await expect(person.control('Confessed item 1')).toBeHidden();
});

test('12. With the network off, every free feature works', async ({ page, person, context }) => {
  await context.setOffline(true);
  await person.tap('Not set');
  await person.field('How many').fill('3');
  await person.tap('Save', 'Prepare', 'Feeling anxious?', 'Back', 'Family');
  await person.tap('Have I neglected someone who depends on me?', 'Add to my list');
  await person.field('In your own words').fill(BROTHER);
  await person.tap('Save', 'Back', 'My List');
  await person.tap('Item 1', 'Confession Mode', 'Act of Contrition', 'Back');
  await person.holdDone();
  await person.tap('Yes', 'Glory Be', 'Save', 'Pray now', 'Amen', 'Close');
  await person.heading('Peace be with you').waitFor();
  await person.tap('Penance');
  await awayAndBack(page);
  await expect(person.control('Undo')).toBeVisible();
  await page.clock.fastForward('10:01');
  await awayAndBack(page);
  await expect(person.text('No penance recorded')).toBeVisible();
  await person.tap('Home', 'Settings');
  await expect(person.control('App lock')).toBeDisabled();
  await person.tap('About', 'Back', 'Delete everything');
  await person.field('Type DELETE to confirm').fill('delete');
  await person.tap('Delete everything');
  await expect(page.getByRole('alert')).toHaveText('Everything has been deleted.');
});
