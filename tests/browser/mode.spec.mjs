import { awayAndBack } from './fixtures.mjs';
import {
  expect,
  expectSpoken,
  expectWhole,
  listOf,
  PHONES,
  scrollToRow,
  setScreen,
  smallWithLargeText,
  test,
} from './phone.mjs';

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
  test(`on ${phone}, the list comes back with the place, Add and the help note in view`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    const items = listOf(300);
    await openWith({ items });
    await prepare(page);
    await thumb.tap('Confession Mode');
    const foot = await thumb.spotOf('Next item');
    await scrollToRow(page, person.control('Item 150'));
    await thumb.tap('Item 150');
    await expectWhole(person.heading('Item 150 of 300'));
    for (const [number, hide] of [
      [162, () => thumb.tap('Hide')],
      [174, () => awayAndBack(page)],
    ]) {
      for (const words of items.slice(number - 12, number)) {
        await thumb.tap('Next item');
        await expectSpoken(page, words);
      }
      await hide();
      await expectWhole(person.control(`Item ${number}, tap to reveal, your place`));
      expect(await page.content()).not.toContain('Number ');
      for (const name of ['Add', 'Feeling anxious?']) await expectWhole(person.control(name));
      expect(await thumb.spotOf('Next item')).toEqual(foot);
    }
  });
}

test('two of 18 items are left for next time, and remain', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: EIGHTEEN });
  await thumb.tap('Confession Mode');
  await thumb.holdDone();
  await thumb.tap('Yes', 'Leave some for next time', 'Leave item 6 for next time');
  await thumb.tap('Leave item 13 for next time', 'Back to After Confession');
  await expect(person.text('Saving deletes 16 items.')).toBeVisible();
  await thumb.tap('Save');
  await person.heading('Go in peace').waitFor();
  expect(await groundOf(person.heading('Go in peace'))).toBe(DARK_PAGE);

  await page.reload();
  await expect(person.control('My List, 2 items')).toBeVisible();
  await thumb.tap('Confession Mode');
  for (const [index, words] of [EIGHTEEN[5], EIGHTEEN[12]].entries()) {
    await thumb.tap(`Item ${index + 1}`);
    await expectSpoken(page, words);
    await thumb.tap('Hide');
  }
});

test('Add stays dark, and comes back to the same place', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: EIGHTEEN });
  await thumb.tap('Confession Mode', 'Item 16');
  await expectSpoken(page, EIGHTEEN[15]);
  await thumb.tap('Hide', 'Add');
  expect(await groundOf(person.heading('New item'))).toBe(DARK_PAGE);
  await person.field('In your own words').fill('Remembered in the queue');
  await thumb.tap('Save');

  await expect(person.control('Item 19')).toBeVisible();
  await expect(page.locator('#toasts')).toBeHidden();
  await expectWhole(person.control('Item 16, tap to reveal, your place'));
  await thumb.tap('Next item');
  await expectSpoken(page, EIGHTEEN[16]);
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
    await expectSpoken(page, words);
  }
  await thumb.tap('Hide', 'Add');
  await person.field('In your own words').fill('Remembered');
  await thumb.tap('Save', 'Next item');
  await expectSpoken(page, 'Remembered');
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
    await expectSpoken(page, words);
  }
  // Writes take turns, so once this item is saved the place is stored too.
  await thumb.tap('Hide', 'Add');
  await person.field('In your own words').fill('Remembered');
  await thumb.tap('Save', 'Feeling anxious?');
  await page.reload();
  await expectWhole(person.control('Item 40, tap to reveal, your place'));
  await thumb.tap('Next item');
  await expectSpoken(page, items[40]);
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
  const words = page.getByTestId('spoken');
  await expectWhole(words);
  const controls = ['Act of Contrition', 'Done', 'Next item'].map(person.control);
  for (const control of controls) await expectWhole(control);
  const listEnd = await words.evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element.getBoundingClientRect().bottom;
  });
  expect(568 - listEnd).toBeLessThanOrEqual(568 / 3);

  const places = () => Promise.all([words, ...controls].map((one) => one.boundingBox()));
  await expect(controls[2]).toHaveCSS('transform', 'none');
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
  await expectSpoken(page, EIGHTEEN[11]);
  await thumb.tap('Done');
  await person.text('Press and hold Done').waitFor();
  await thumb.tap('Next item');
  await expectSpoken(page, EIGHTEEN[12]);
  // Asked once, since the hint would also go if it were waited for.
  expect(await person.text('Press and hold Done').count()).toBe(0);
});

test('in a list of 600, the place is found from a long way off, either way', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(600) });
  await thumb.tap('Confession Mode');
  await thumb.spotOf('Next item');
  await scrollToRow(page, person.control('Item 400'), 4000);
  await thumb.tap('Next item', 'Hide');
  await expectWhole(person.control('Item 1, tap to reveal, your place'));
  await scrollToRow(page, person.control('Item 400'), 4000);
  await thumb.tap('Item 400', 'Hide');
  await scrollToRow(page, person.control('Item 2'), -4000);
  await thumb.tap('Next item');
  await person.heading('Item 401 of 600').waitFor();
  await thumb.tap('Act of Contrition', 'Back');
  await expectWhole(person.control('Item 401, tap to reveal, your place'));
});

test('the place stays in view when the text grows', async ({ page, thumb, openWith }) => {
  await openWith({ items: listOf(30) });
  await thumb.tap('Confession Mode', 'Item 21', 'Hide');
  await setScreen(page, { text: 200 });
  await expectWhole(page.getByRole('button', { name: /your place$/ }));
});
