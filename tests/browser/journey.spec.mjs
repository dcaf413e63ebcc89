import { personAt } from '../../scripts/lib/person.mjs';
import { expect, stored, test } from './fixtures.mjs';

const ITEMS = ['Alpha', 'Beta 🙏\nsecond line', 'Gamma'];

async function withItems({ person, url }) {
  await person.begin(url);
  await person.tap('My List');
  for (const item of ITEMS) await person.addItem(item);
}

async function expectOrder(page, items) {
  const rows = page.getByRole('button').filter({ hasText: 'tap to reveal' });
  await expect(rows).toHaveCount(items.length);
  for (const [index, item] of items.entries()) {
    await personAt(page).tap(`Item ${index + 1}`);
    await expect(page.getByTestId(/^(revealed|spoken)$/)).toHaveText(item);
    const hide = personAt(page).control('Hide');
    if (await hide.isVisible()) await personAt(page).press(hide);
  }
}

/** The rollback journal goes at the commit. */
async function draftIsStored(page, words) {
  await expect(async () => {
    const { files } = await stored(page);
    expect(files).toContain(words);
    expect(files).not.toContain('.db-journal');
  }).toPass({ timeout: 15_000 });
}

async function drag(page, handle, x, y, pause = 0) {
  const box = await handle.boundingBox();
  const [left, top] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(left, top);
  await page.mouse.down();
  await page.waitForTimeout(pause);
  await page.mouse.move(left + x, top + y, { steps: 25 });
  await page.waitForTimeout(pause);
  await page.mouse.up();
}

test('from first launch, through confession, to an empty list', async ({ page, person, url }) => {
  await withItems({ person, url });
  await page.reload();
  await person.tap('My List');
  await expectOrder(page, ITEMS);

  await drag(page, page.getByTestId('drag-handle').first(), 0, 150, 1200);
  // The revealed item was third. Only once the drop has landed is a hidden one third.
  await person.control('Item 3').waitFor();
  // A read waits its turn behind the move, so when this shows, the move is stored.
  await person.tap('Item 1');
  await expect(page.getByRole('button', { expanded: true })).toContainText(ITEMS[1]);
  await person.tap('Confession Mode', 'Act of Contrition');
  await expect(person.text(/heartily sorry/)).toBeVisible();
  await person.tap('Back');
  await expectOrder(page, [ITEMS[1], ITEMS[2], ITEMS[0]]);

  await person.holdDone();
  await person.tap('Yes');
  await person.field('In your own words').fill('Pray one decade');
  await person.tap('Save');
  await person.control('Mark done').waitFor();
  await expect(person.text('Pray one decade')).toBeVisible();
  await page.reload();
  await expect(person.control('Penance, Still to do')).toBeVisible();
  await person.tap('My List');
  await expect(person.text('Your list is empty')).toBeVisible();
});

test('a swipe asks before it deletes', async ({ page, person, url }) => {
  await withItems({ person, url });
  await drag(page, person.control('Item 2'), -160, 0);
  await expect(person.heading('Delete item 2?')).toBeVisible();
  await person.tap('Delete');
  await expectOrder(page, [ITEMS[0], ITEMS[2]]);
});

test('a half-entered penance, and the place in a prayer, outlast a reload', async ({
  page,
  person,
  url,
}) => {
  await person.begin(url);
  await person.tap('I went to confession', 'Hail Mary', 'Hail Mary', 'Hail Mary');
  await draftIsStored(page, '"hailMary":3');
  await page.reload();
  await person.tap('Penance', 'Open the draft', 'Save', 'Pray now');
  const prayer = person.text(/^Hail Mary, full of grace/);
  await person.press(prayer);
  await person.heading('Hail Mary, 2 of 3').waitFor();
  // A prayer does not wait for its place to be stored. Opened again, it shows the stored one.
  await person.tap('Back', 'Continue');
  await person.heading('Hail Mary, 2 of 3').waitFor();
  await page.reload();
  await person.tap('Penance', 'Continue');
  await expect(person.heading('Hail Mary, 2 of 3')).toBeVisible();
});

test('a date that is half typed or in the future is refused by name', async ({
  page,
  person,
  url,
}) => {
  await person.begin(url);
  await person.tap('I went to confession');
  for (const [typed, cause] of [
    ['', 'The date is not complete'],
    ['0027-01-01', 'The date is not complete'],
    ['2999-01-01', 'cannot be in the future'],
  ]) {
    await page.getByLabel('Date', { exact: true }).fill(typed);
    await person.tap('Save');
    await expect(page.getByRole('alert')).toContainText(cause);
  }
});

test('a 5 MB paste is turned away, and what was typed stays', async ({ page, person, url }) => {
  await person.begin(url);
  await person.tap('Add to my list');
  await page.keyboard.type('Typed first');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('words '.repeat(900_000)));
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByRole('alert')).toContainText('The limit is 500 characters');
  await expect(person.field('In your own words')).toHaveValue('Typed first');
});

test('a second tab says that the app is open elsewhere', async ({ page, person, url, context }) => {
  await withItems({ person, url });
  const tab = await context.newPage();
  const second = personAt(tab);
  await tab.goto(url);
  await expect(second.heading('The app is open elsewhere')).toBeVisible();
  await page.close();
  await expect(async () => {
    await second.control('Try again').click({ timeout: 1000 });
    await expect(second.control('My List, 3 items')).toBeVisible({ timeout: 5000 });
  }).toPass();
});

test('when the browser’s storage is full, it says so and keeps the words', async ({
  page,
  person,
  url,
}) => {
  await person.begin(url);
  const session = await page.context().newCDPSession(page);
  const origin = new URL(url).origin;
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await page.reload();
  await person.tap('Add to my list');
  await person.field('In your own words').fill('Not to be lost');
  await person.tap('Save');
  await expect(person.control('Save')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('alert')).toContainText('Check that it is not full');

  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await person.tap('Save');
  await expect(person.control('My List, 1 item')).toBeVisible();
});
