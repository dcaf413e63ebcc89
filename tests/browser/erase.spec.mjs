// Erasing and repair, on the SQLite and the file layer that expo-sqlite ships for browsers.
import { chromiumOptions } from '../../scripts/lib/chromium.mjs';
import {
  browserDatabase,
  changedDatabase,
  withoutFirstPageOf,
} from '../../scripts/lib/database.mjs';
import { expect, stored, test as base } from './fixtures.mjs';

// A profile on disk, as people have. A private one keeps its files in memory, and fails otherwise.
const test = base.extend({
  async context({ playwright }, provide) {
    const context = await playwright.chromium.launchPersistentContext('', chromiumOptions());
    await provide(context);
    await context.close();
  },
});

const PAGE = 1024;
const WORDS = `Secret ${'x'.repeat(450)}`;
const HOME = 'Peace be with you';

/** An unlocked app with two items, whose file `change` has then been at. */
async function reopenedAfter({ page, context, url, person }, change) {
  await person.begin(url);
  await person.buyUnlock();
  await person.tap('My List');
  await person.addItem(WORDS);
  await person.addItem('Intact');
  await page.goto('about:blank');
  await browserDatabase({ context, url }, change(await browserDatabase({ context, url })));
  await page.goto(url);
}

const withBulk = (bytes) =>
  changedDatabase(bytes, (database) =>
    database.run('CREATE TABLE bulk AS SELECT ? AS words', 'Secret '.repeat(2_000_000)),
  );

async function confirmErasing(person) {
  await person.field('Type DELETE to confirm').fill('DELETE');
  await person.tap('Delete everything');
  await expect(person.text('Everything has been deleted.')).toBeVisible();
}

async function expectEmptyAndUnlocked({ page, context, url, person }) {
  await expect(person.heading(HOME)).toBeVisible();
  expect((await stored(page)).files).not.toContain('Secret');
  await page.goto('about:blank');
  expect((await browserDatabase({ context, url })).length).toBeLessThan(40 * PAGE);
  await page.goto(url);
  await person.tap('Journal');
  await expect(person.control('New entry')).toBeVisible();
}

const expectSoundAndUnlocked = (bytes) =>
  changedDatabase(bytes, (database) => {
    expect(database.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(database.all('SELECT unlocked FROM entitlement')).toEqual([{ unlocked: 1 }]);
  });

/** Resolves to the way to give the room back. */
async function fillTheDisk({ page, context, url }) {
  const session = await context.newCDPSession(page);
  const { origin } = new URL(url);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

test('Delete everything works with no room left', async ({ page, context, url, person }) => {
  const site = { page, context, url, person };
  await reopenedAfter(site, withBulk);
  await person.tap('Settings', 'Delete everything');
  await fillTheDisk(site);
  await confirmErasing(person);
  await expectEmptyAndUnlocked(site);
});

test('a save that found no room works once there is', async ({
  page,
  context,
  url,
  person,
  activity,
}) => {
  const site = { page, context, url, person };
  // With no free pages, a save must lengthen the file, and so it fails in the middle of its commit.
  await reopenedAfter(site, (bytes) => changedDatabase(bytes, (db) => db.exec('VACUUM')));
  await person.tap('My List');
  await person.tap('Add');
  const giveRoom = await fillTheDisk(site);
  await person.field('In your own words').fill('Not to be lost');
  await person.tap('Save');
  await expect(person.text(/storage is full/)).toBeVisible();
  await giveRoom();
  await person.tap('Save');
  await expect(person.control('Item 3')).toBeVisible();
  await page.reload();
  await person.tap('My List');
  await person.tap('Item 3');
  await expect(person.text('Not to be lost')).toBeVisible();
  await page.goto('about:blank');
  expectSoundAndUnlocked(await browserDatabase({ context, url }));
  // The library's worker meets the error again as it tidies up, and does not catch it there.
  activity.errors = activity.errors.filter((error) => !error.startsWith('QuotaExceededError'));
});

test('a file that will not open is erased, unlock kept', async ({ page, context, url, person }) => {
  const site = { page, context, url, person };
  await reopenedAfter(site, (bytes) => bytes.fill(0, 0, PAGE));
  await expect(person.heading('Your notes are damaged')).toBeVisible();
  await person.tap('Erase and start again');
  await confirmErasing(person);
  await expectEmptyAndUnlocked(site);
});

test('items whose page is lost go once the person agrees', async ({
  page,
  context,
  url,
  person,
}) => {
  let sizeBefore = 0;
  await reopenedAfter({ page, context, url, person }, (bytes) => {
    sizeBefore = bytes.length;
    return withoutFirstPageOf('listItems', bytes);
  });
  await person.tap('My List', 'Item 1', 'Home', 'Repair', 'Repair and erase 2 records');
  await expect(person.control('My List, No items')).toBeVisible();
  expect((await stored(page)).files).not.toMatch(/Secret|Intact/);

  await page.goto('about:blank');
  const rebuilt = await browserDatabase({ context, url });
  expect(rebuilt.length).toBeGreaterThanOrEqual(sizeBefore);
  expectSoundAndUnlocked(rebuilt);
});
