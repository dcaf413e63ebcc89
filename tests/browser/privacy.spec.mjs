import { tour } from '../../scripts/lib/tour.mjs';
import { awayAndBack, expect, stored, test, watchNotifications } from './fixtures.mjs';

const MARKER = 'MARKER7f3a';

test('on every screen, typed words reach no log, toast, address, title or history', async ({
  page,
  url,
  activity,
}) => {
  const seen = [];
  await watchNotifications(page);
  const items = ['a', 'b', 'c'].map((letter) => MARKER + letter);
  await tour(
    page,
    url,
    async () => {
      seen.push(page.url(), await page.title(), await page.getByRole('alert').allTextContents());
      seen.push(await page.evaluate(() => [history.state, window.name, window.shown]));
      for (const field of await page
        .locator('textarea, input:not([type=date], [type=time], [type=checkbox])')
        .all()) {
        await expect(field).toHaveAttribute('autocomplete', 'off');
        await expect(field).toHaveAttribute('spellcheck', 'false');
      }
    },
    { items, penance: MARKER, title: MARKER, entry: MARKER },
  );
  expect(activity.requests.length).toBeGreaterThan(3);
  expect(JSON.stringify([seen, activity])).not.toContain(MARKER);
  expect(await stored(page)).toEqual({ files: expect.not.stringContaining(MARKER), others: [] });
});

test('erased words are in no byte of the browser’s storage', async ({ page, person, url }) => {
  const words = person.field('In your own words');
  const holds = async () => (await stored(page)).files.includes(MARKER);
  const addItem = () => person.tap('My List').then(() => person.addItem(MARKER));
  async function erases(write, erase) {
    await write();
    await expect(async () => expect(await holds()).toBe(true)).toPass({ timeout: 15_000 });
    await erase();
    await expect(async () => expect(await holds()).toBe(false)).toPass({ timeout: 15_000 });
  }

  await page.clock.install();
  await person.begin(url);
  await erases(addItem, () => person.tap('Actions for Item 1', 'Delete', 'Delete'));
  await erases(addItem, async () => {
    await person.tap('Actions for Item 1', 'Edit');
    await words.fill('Something else');
    await person.tap('Save');
  });
  await erases(
    () => person.tap('Add').then(() => words.fill(MARKER)),
    () => person.tap('Cancel', 'Discard'),
  );
  await erases(addItem, () => person.tap('Home', 'I went to confession', 'Save', 'Close'));
  await erases(addItem, async () => {
    await person.tap('Mark all confessed', 'Keep for 7 days');
    await words.fill(MARKER);
    await person.tap('Save', 'Mark done');
    await person.control('Undo').waitFor();
    await page.clock.fastForward(8 * 86_400_000);
    await awayAndBack(page);
    await person.tap('Close');
  });
  await erases(addItem, async () => {
    await person.tap('Home', 'Settings', 'Delete everything');
    await person.field('Type DELETE to confirm').fill('DELETE');
    await person.tap('Delete everything');
  });
});
