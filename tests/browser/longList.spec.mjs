// Confession Mode with more rows than are drawn at once.
import {
  expect,
  expectFromFirstLine,
  expectRevealed,
  expectWhole,
  listOf,
  revealed,
  test,
  scrollToRow,
} from './phone.mjs';

const DARK_PRIMARY = 'rgb(187, 165, 230)';

test('deep in a list of 300, the place outlasts the prayer', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  const items = listOf(300, { 151: 470 });
  await openWith({ items });
  await thumb.tap('Confession Mode');
  await scrollToRow(page, person.control('Item 150'));
  await thumb.tap('Item 150');
  await expectRevealed(page, items[149]);
  await expectWhole(revealed(page));
  await thumb.tap('Act of Contrition', 'Back');
  await expectWhole(person.control('Item 150, tap to reveal, your place'));
  await thumb.tap('Next item');
  await expectRevealed(page, items[150]);
  await expectFromFirstLine(revealed(page));
});

test('Next finds its place again after a long scroll in a list of 300', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  const items = listOf(300, { 3: 470, 151: 470 });
  await openWith({ items });
  await thumb.tap('Confession Mode');
  const spot = await thumb.spotOf('Next item');

  const scrollTo = (name, step) => scrollToRow(page, person.control(name), step);
  async function nextShows(number) {
    await thumb.tapAt(spot);
    await expectRevealed(page, items[number - 1]);
    await expectFromFirstLine(revealed(page));
  }

  for (const number of [1, 2, 3]) await nextShows(number);
  await scrollTo('Item 150');
  await nextShows(4);
  await scrollTo('Item 150');
  await thumb.tap('Item 150');
  await expectRevealed(page, items[149]);
  await scrollTo('Item 300');
  await nextShows(151);
  await scrollTo('Item 20', -1200);
  await nextShows(152);
  await nextShows(153);
});

test('rows that were jumped over come before the closing words, which are found from afar', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(60) });
  await thumb.tap('Confession Mode');
  await thumb.spotOf('Next item');
  await scrollToRow(page, person.control('Item 60'));
  await thumb.tap('Item 60');
  await expectFromFirstLine(revealed(page));
  for (let number = 1; number < 60; number++) {
    await thumb.tap('Next item');
    await expectRevealed(page, `Number ${number} `);
  }
  await person.control('Closing words').waitFor();
  await person.heading(/^Bless me/).scrollIntoViewIfNeeded();
  await expect(revealed(page)).toHaveCount(0);
  await thumb.tap('Closing words');
  await expect(person.heading(/^For these and all my sins/)).toHaveCSS('color', DARK_PRIMARY);
  await expectWhole(person.heading(/^For these and all my sins/));
});
