import { expect, expectWhole, listOf, PHONES, test, wordsOf } from './phone.mjs';

const SMALL = ['a small phone', (page) => page.setViewportSize({ width: 320, height: 568 })];

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

for (const [phone, prepare] of [...PHONES, SMALL]) {
  test(`on ${phone}, a toast covers no title`, async ({ page, person, thumb, openWith }) => {
    await openWith({ items: listOf(2) });
    await prepare(page);
    async function expectClear(words, title) {
      const toast = await person.text(words).locator('..').boundingBox();
      const heading = await person.heading(title).boundingBox();
      expect(overlap(toast, heading), words).toBe(false);
    }
    await thumb.tap('Add to my list');
    await person.field('In your own words').fill('One more');
    await thumb.tap('Save');
    await expectClear('Added to your list.', 'Peace be with you');
    await thumb.tap('Settings', 'Delete everything');
    await person.field('Type DELETE to confirm').fill('DELETE');
    await thumb.tap('Delete everything');
    await expectClear('Everything has been deleted.', 'Peace be with you');
  });
}

test('a toast does not lie over a sheet’s choices', async ({ page, person, thumb, openWith }) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('My List');
  await thumb.tap('Actions for Item 1', 'Move down');
  await person.text('It is now item 2.').waitFor();
  await thumb.tap('Actions for Item 2');
  await person.dialog.waitFor();
  // Asked once, since the toast would also go if it were waited for.
  expect(await page.locator('#toasts').isVisible()).toBe(false);
});

test('"Feeling anxious?" is clear of the moon', async ({ person, thumb, openWith }) => {
  await openWith();
  await thumb.tap('Prepare');
  await expectWhole(person.control('Feeling anxious?'));
  const [link, moon] = ['Feeling anxious?', 'Confession Mode'].map(person.control);
  expect(overlap(await link.boundingBox(), await moon.boundingBox())).toBe(false);
});

test('an entry of 3,000 characters uses the page', async ({ page, person, thumb, openWith }) => {
  await openWith({ entries: [wordsOf(1, 3000)] });
  await thumb.tap('Journal', page.getByRole('button', { name: /^Open the entry/ }));
  const body = person.field('Entry');
  await expect(body).toHaveValue(wordsOf(1, 3000));
  expect(await body.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
  expect((await body.boundingBox()).height).toBeGreaterThan(844);

  await body.press('ControlOrMeta+End');
  await page.keyboard.type('\n\n\nThe end');
  const save = await person.control('Save').boundingBox();
  const { y, height } = await body.boundingBox();
  expect(y + height - 24).toBeLessThan(save.y);
  await expectWhole(person.control('Save'));
});

/** How far below its resting place a sheet is, each time that its style is written. */
async function sheetOffsets(page, thumb) {
  await thumb.tap('I went to confession', 'Glory Be');
  const offsets = await page.evaluateHandle(() => {
    const seen = [];
    new MutationObserver(() => {
      const sheet = document.querySelector('[role=dialog]');
      if (sheet) seen.push(new DOMMatrix(getComputedStyle(sheet).transform).f);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  await thumb.tap('Cancel');
  await expect.poll(async () => (await offsets.jsonValue()).at(-1)).toBe(0);
  return offsets.jsonValue();
}

test('a sheet begins low and only rises', async ({ page, thumb, openWith }) => {
  await openWith();
  const offsets = await sheetOffsets(page, thumb);
  expect(offsets[0]).toBeGreaterThan(0);
  expect(offsets).toEqual(offsets.toSorted((a, b) => b - a));
});

test('under Reduce Motion a sheet is only ever at rest', async ({ page, thumb, openWith }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWith();
  expect(new Set(await sheetOffsets(page, thumb))).toEqual(new Set([0]));
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('the day comes before the month', async ({ person, thumb, openWith }) => {
    const evening = { days: 9, notificationId: 'daily', reminderTime: '20:00', text: 'Kindness' };
    await openWith({ entries: ['Words'], dates: ['2024-11-22'], penances: [evening] });
    await expect(person.text(/^[A-Z][a-z]+day \d+ [A-Z][a-z]+$/)).toBeVisible();
    await thumb.tap('Penance');
    await expect(person.text(/^Given on 1 March 2025/)).toBeVisible();
    await expect(person.text(/^Reminder each day around 20:00,/)).toBeVisible();
    await thumb.tap('Home', 'Journal');
    await expect(person.text('1 March 2025')).toBeVisible();
    await thumb.tap('Back', 'Settings', 'History');
    await expect(person.text('22 November 2024')).toBeVisible();
  });
});
