import { awayAndBack } from './fixtures.mjs';
import {
  expect,
  expectFromFirstLine,
  expectRevealed,
  expectWhole,
  listOf,
  PHONES,
  revealed,
  scrollToRow,
  smallWithLargeText,
  test,
} from './phone.mjs';
import { readToTheEnd } from './reading.mjs';

const EIGHTEEN = listOf(18, { 2: 500, 5: 180, 6: 500, 7: 500, 11: 320, 14: 90, 18: 500 });
const DARK_PAGE = 'rgb(21, 17, 29)';

/** The colour of the page behind a heading. */
const groundOf = (heading) =>
  heading.evaluate((element) => {
    const colourOf = (one) => getComputedStyle(one).backgroundColor;
    while (colourOf(element) === 'rgba(0, 0, 0, 0)') element = element.parentElement;
    return colourOf(element);
  });

for (const [phone, prepare] of PHONES) {
  test(`on ${phone}, taps on one spot show every line of 18 items, and the two left remain`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    await openWith({ items: EIGHTEEN });
    await prepare(page);
    await thumb.tap('Confession Mode');
    const spot = await thumb.spotOf('Next item');

    for (const [index, words] of EIGHTEEN.entries()) {
      await thumb.tapAt(spot);
      await expectRevealed(page, words);
      await expectFromFirstLine(revealed(page));
      await readToTheEnd(page, revealed(page).getByText(words), () => thumb.tapAt(spot));
      if (index + 1 === 11) {
        await awayAndBack(page);
        await expect(revealed(page)).toHaveCount(0);
        await expectWhole(person.control('Item 11, tap to reveal, your place'));
      }
    }
    await thumb.tapAt(spot);
    await expect(revealed(page)).toHaveCount(0);
    await expectWhole(person.heading(/^For these and all my sins/));
    await thumb.tapAt(spot);
    await expect(person.text(/heartily sorry/)).toBeVisible();

    await thumb.tap('Back');
    await thumb.holdDone();
    await thumb.tap('Yes', 'Leave some for next time');
    await thumb.tap('Leave item 6 for next time');
    await scrollToRow(page, person.control('Leave item 13 for next time'), 300);
    await thumb.tap('Leave item 13 for next time');
    await thumb.tap('Back to After Confession');
    await expect(person.text('Saving deletes 16 items.')).toBeVisible();
    await thumb.tap('Save');
    await person.heading('Go in peace').waitFor();
    expect(await groundOf(person.heading('Go in peace'))).toBe(DARK_PAGE);

    await page.reload();
    await expect(person.control('My List, 2 items')).toBeVisible();
    await thumb.tap('Confession Mode');
    for (const [index, words] of [EIGHTEEN[5], EIGHTEEN[12]].entries()) {
      await thumb.tap(`Item ${index + 1}`);
      await expectRevealed(page, words);
    }
  });
}

test('Add stays dark, and comes back to the same place', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: EIGHTEEN });
  await thumb.tap('Confession Mode');
  await thumb.spotOf('Next item');
  await scrollToRow(page, person.control('Item 16'), 300);
  await person.control('Item 18').waitFor();
  await thumb.tap('Item 16');
  await expectRevealed(page, EIGHTEEN[15]);
  await thumb.spotOf('Add');
  const before = await revealed(page).boundingBox();
  await thumb.tap('Add');
  expect(await groundOf(person.heading('New item'))).toBe(DARK_PAGE);
  await person.field('In your own words').fill('Remembered in the queue');
  await thumb.tap('Save');

  await expect(person.control('Item 19')).toBeVisible();
  await expect(page.locator('#toasts')).toBeHidden();
  expect((await person.control('Item 16, tap to reveal, your place').boundingBox()).y).toBe(
    before.y,
  );
  await thumb.tap('Next item');
  await expectRevealed(page, EIGHTEEN[16]);
});

test('an item added after an Unfinished row is shown before the closing words', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: ['Alpha'] });
  await thumb.tap('Add to my list');
  await person.field('In your own words').fill('Half a thought');
  await thumb.tap('Cancel', 'Keep as a draft', 'Confession Mode');
  for (const words of ['Alpha', 'Half a thought']) {
    await thumb.tap('Next item');
    await expectRevealed(page, words);
  }
  await thumb.tap('Add');
  await person.field('In your own words').fill('Remembered');
  await thumb.tap('Save', 'Next item');
  await expectRevealed(page, 'Remembered');
  await expect(person.control('Closing words')).toBeVisible();
});

test('a reload deep in the list returns to the place, dark and masked', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  const items = listOf(60);
  await openWith({ items });
  await thumb.tap('Confession Mode');
  for (const words of items.slice(0, 40)) {
    await thumb.tap('Next item');
    await expectRevealed(page, words);
  }
  // A read waits its turn behind a write, so by the second reveal the place is stored.
  for (const count of [0, 1]) {
    await thumb.tap('Item 40');
    await expect(revealed(page)).toHaveCount(count);
  }
  await page.reload();
  await expectWhole(person.control('Item 40, tap to reveal, your place'));
  await thumb.tap('Next item');
  await expectRevealed(page, items[40]);
});

test('with large text the foot takes at most a third, and the hint moves nothing', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(3) });
  await smallWithLargeText(page);
  await thumb.tap('Confession Mode', 'Next item');
  await expectFromFirstLine(revealed(page));
  const controls = ['Act of Contrition', 'Done', 'Next item'].map(person.control);
  for (const control of controls) await expectWhole(control);
  const listEnd = await revealed(page).evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element.getBoundingClientRect().bottom;
  });
  expect(568 - listEnd).toBeLessThanOrEqual(568 / 3);

  const places = () => Promise.all([revealed(page), ...controls].map((one) => one.boundingBox()));
  await expect(revealed(page)).toHaveCSS('transform', 'none');
  const before = await places();
  await thumb.tap('Done');
  await expectWhole(person.control('Leave Confession Mode'));
  await expect.poll(places).toEqual(before);
  await expect(person.text('Press and hold Done')).toBeHidden();
  expect(await places()).toEqual(before);
});

test('the hint gives way to the next item', async ({ page, person, thumb, openWith }) => {
  await openWith({ items: EIGHTEEN });
  await thumb.tap('Confession Mode', 'Item 12');
  await expectRevealed(page, EIGHTEEN[11]);
  await thumb.tap('Done');
  await person.text('Press and hold Done').waitFor();
  await thumb.tap('Next item');
  await expectRevealed(page, EIGHTEEN[12]);
  // Asked once, since the hint would also go if it were waited for.
  expect(await person.text('Press and hold Done').count()).toBe(0);
});
