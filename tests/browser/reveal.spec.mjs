// On every screen that masks words, a revealed row comes into view from its first line.
import {
  expect,
  expectFromFirstLine,
  expectRevealed,
  listOf,
  revealed,
  PHONES,
  test,
} from './phone.mjs';

const WORDS = listOf(14, { 2: 470, 9: 470, 11: 470, 14: 470 });

/** Taps the top of a row that has only just come up from the foot, as far as it must to be hit. */
async function tapAtTheFoot(thumb, row) {
  const spot = await row.evaluate(async (element) => {
    let scroller = element.parentElement;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    const box = () => element.getBoundingClientRect();
    const topSpot = () => ({ x: box().left + box().width / 2, y: box().top + 24 });
    const isHit = ({ x, y }) =>
      [y, y + 20].every((down) => element.contains(document.elementFromPoint(x, down)));
    scroller.scrollTop += box().top - innerHeight;
    for (let steps = 0; steps < 200 && !isHit(topSpot()); steps++) scroller.scrollTop += 4;
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    return topSpot();
  });
  await thumb.tapAt(spot);
}

const SCREENS = {
  'My List': ({ thumb }) => thumb.tap('My List'),
  'For next time': ({ thumb }) => thumb.tap('I went to confession', 'Leave some for next time'),
  Journal: ({ thumb }) => thumb.tap('Journal'),
};

for (const [screen, open] of Object.entries(SCREENS)) {
  test(`${screen}: near the foot, and after a long one`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    await openWith({ items: WORDS, entries: WORDS });
    await open({ page, person, thumb });
    const rows = page.getByRole('button', { name: /^(Item \d+|Entry), / });
    await expect(rows).toHaveCount(WORDS.length);

    async function expectShown(number) {
      await expect(revealed(page)).toContainText(`Number ${number} `);
      await expectFromFirstLine(revealed(page).locator('..'));
    }
    for (const number of [9, 10, 11, 14]) {
      await tapAtTheFoot(thumb, rows.nth(number - 1));
      await expectShown(number);
    }
    // With the long one scrolled off the top, closing it pulls the rest up and out of sight.
    await thumb.tap(rows.nth(1));
    await expectShown(2);
    await rows.nth(2).evaluate((row) => row.scrollIntoView({ block: 'start' }));
    await thumb.tap(rows.nth(2));
    await expectShown(3);
  });
}

for (const [phone, prepare] of PHONES) {
  test(`Final Review, on ${phone}: a long item, and the one after it`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    const items = listOf(3, { 1: 470, 2: 470 });
    await openWith({ items });
    await prepare(page);
    await thumb.tap('My List');
    await thumb.tap('Final Review');
    for (const [index, words] of items.entries()) {
      await expect(person.text(`Item ${index + 1} of 3`)).toBeInViewport();
      await thumb.tap(`Item ${index + 1}`);
      await expectRevealed(page, words);
      await expectFromFirstLine(revealed(page).locator('..'));
      await person.text('Nothing is removed until the end.').scrollIntoViewIfNeeded();
      await thumb.tap('Keep');
    }
    await expect(person.text('3 items kept')).toBeInViewport();
  });
}
