import { expect, listOf, revealed, scrollToRow, smallWithLargeText, test } from './phone.mjs';

const topOf = async (target) => (await target.boundingBox()).y;

for (const screen of ['Confession Mode', 'My List']) {
  test(`a finger that scrolls ${screen} reveals nothing`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    await openWith({ items: listOf(30) });
    await thumb.tap(screen);
    await person.control('Item 14').waitFor();
    const spot = await thumb.spotOf('Item 6');
    await thumb.scroll(spot, -200);
    await expect.poll(() => topOf(person.control('Item 6'))).toBeLessThan(spot.y - 100);
    await expect(revealed(page)).toHaveCount(0);
    await expect(person.dialog).toBeHidden();
  });
}

test('a finger’s swipe asks before it deletes', async ({ person, thumb, openWith }) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('My List');
  const spot = await thumb.spotOf('Item 2');
  await thumb.down(spot);
  await thumb.slide(spot, -160, 0);
  await thumb.up();
  await expect(person.heading('Delete item 2?')).toBeVisible();
  await thumb.tap('Delete');
  await expect(person.control('Item 3')).toBeHidden();
});

test('a finger that holds the handle moves the row', async ({ page, person, thumb, openWith }) => {
  const items = listOf(4);
  await openWith({ items });
  await thumb.tap('My List');
  await thumb.tap('Item 1');
  const { width } = await revealed(page).boundingBox();
  const spot = await thumb.spotOf(page.getByTestId('drag-handle').first());
  await thumb.down(spot);
  // A row that has been picked up is drawn a little larger.
  await expect
    .poll(async () => (await revealed(page).boundingBox()).width)
    .toBeGreaterThan(width + 2);
  await thumb.slide(spot, 0, 140);
  await thumb.up(300);
  await expect(revealed(page)).toHaveText(`3${items[0]}`);
});

test('long lists scroll to their ends', async ({ page, person, thumb, openWith }) => {
  await openWith({ items: listOf(40), entries: listOf(70) });
  await thumb.tap('My List');
  await scrollToRow(page, person.control('Item 40'));

  await thumb.tap('Home', 'Journal');
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await thumb.tap('Entry');
    await expect(revealed(page)).toContainText('Number 70 ', { timeout: 1000 });
  }).toPass({ timeout: 120_000 });
});

test('a pointer that brushes across a masked row reveals nothing', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('Confession Mode');
  const { x, y } = await thumb.spotOf('Item 2');
  await page.mouse.move(x - 60, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 6 });
  await page.mouse.up();
  await thumb.tap('Next item');
  await expect(person.heading('Item 1 of 3')).toBeVisible();
});

for (const count of [26, 60]) {
  test(`among ${count}, a drag scrolls above the tab bar, and lands between rows 21 and 22`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    const items = listOf(count);
    await openWith({ items });
    await thumb.tap('My List');
    const dragged = person.control('Item 1');
    const { width } = await dragged.boundingBox();
    const start = await thumb.spotOf(page.getByTestId('drag-handle').first());
    await thumb.down(start);
    await expect.poll(async () => (await dragged.boundingBox()).width).toBeGreaterThan(width + 2);
    const foot = { x: start.x, y: (await topOf(person.control('Home'))) - 50 };
    await thumb.slide(start, 0, foot.y - start.y);
    await expect
      .poll(() => topOf(person.control('Item 25')), { intervals: [0] })
      .toBeLessThan(foot.y);
    const middle = { x: start.x, y: 420 };
    await thumb.moveTo(middle);
    await page.waitForTimeout(1000);
    // Row 21 ends up one place higher, and the dragged row where it stood.
    const pitch = (await topOf(person.control('Item 4'))) - (await topOf(person.control('Item 3')));
    const gap = (await topOf(person.control('Item 2'))) + 20.45 * pitch;
    await thumb.slide(middle, 0, gap - middle.y);
    await thumb.up(300);
    await expect(async () => {
      await thumb.tap('Item 21');
      await expect(revealed(page)).toHaveText(`21${items[0]}`, { timeout: 1000 });
    }).toPass({ timeout: 10_000 });
  });
}

test('on a small phone, a drag scrolls up before the finger is at the top edge', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(8) });
  await smallWithLargeText(page);
  await thumb.tap('My List');
  const start = await thumb.spotOf(page.getByTestId('drag-handle').last());
  const dragged = person.control('Item 8');
  const { width } = await dragged.boundingBox();
  await thumb.down(start);
  await expect.poll(async () => (await dragged.boundingBox()).width).toBeGreaterThan(width + 2);
  await thumb.slide(start, 0, 50 - start.y);
  await expect(person.heading('My List')).toBeInViewport();
});

test('in large text on a small phone, a revealed row breaks no ordinary word', async ({
  page,
  thumb,
  openWith,
}) => {
  await openWith({ items: ['neighbours'] });
  await smallWithLargeText(page);
  await thumb.tap('My List', 'Item 1');
  const lines = await revealed(page)
    .getByText('neighbours')
    .evaluate((words) => {
      const range = document.createRange();
      range.selectNodeContents(words);
      return range.getClientRects().length;
    });
  expect(lines).toBe(1);
});
