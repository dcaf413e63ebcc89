import { expect, listOf, revealed, test, scrollToRow } from './phone.mjs';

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
