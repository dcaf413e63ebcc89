// The rule on taps. A slip is aimed at the control that it would do harm on, wherever that lies.
import { expect, expectSpoken, listOf, revealed, test } from './phone.mjs';

const SLIP_MS = 200;
const DATES = Array.from({ length: 12 }, (_, month) => `2024-${`${month + 1}`.padStart(2, 0)}-10`);

/** Taps, lets `victim` arrive, and taps again. It fails unless that second tap reached `victim`. */
async function slip(thumb, spot, victim, gap = SLIP_MS) {
  await thumb.tapAt(spot);
  await thumb.spotOf(victim);
  const clicks = await victim.evaluateHandle((element) => {
    const seen = [];
    element.addEventListener('click', () => seen.push(1));
    return seen;
  });
  await thumb.tapAt(spot, gap);
  await expect.poll(() => clicks.jsonValue(), 'the second tap lands on it').toHaveLength(1);
}

/** Scrolls a control to the height of a spot. */
const bringTo = (target, { y }) =>
  target.evaluate((element, wanted) => {
    let scroller = element.parentElement;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    const { top, height } = element.getBoundingClientRect();
    scroller.scrollTop += top + height / 2 - wanted;
  }, y);

for (const gap of [150, 250]) {
  test(`Remove, twice in ${gap} ms, removes one item`, async ({ person, thumb, openWith }) => {
    await openWith({ items: listOf(3) });
    await thumb.tap('My List');
    await thumb.tap('Final Review');
    await slip(thumb, await thumb.spotOf('Remove'), person.control('Remove'), gap);
    await thumb.tap('Keep', 'Keep');
    await expect(person.text('2 items kept')).toBeVisible();
  });
}

test('"Keep editing" does not press Save beneath it', async ({ person, thumb, openWith }) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('I went to confession', 'Glory Be');
  const save = await thumb.spotOf('Save');
  await thumb.tap('Cancel');
  await thumb.spotOf('Keep editing');
  await slip(thumb, save, person.control('Save'));
  await thumb.tap('Cancel', 'Discard');
  await expect(person.control('My List, 3 items')).toBeVisible();
});

test('the history switch does not clear the dates', async ({ page, person, thumb, openWith }) => {
  await page.setViewportSize({ width: 390, height: 667 });
  await openWith({ dates: DATES });
  await thumb.tap('Settings', 'Date-only history');
  const spot = await thumb.spotOf('Turn off and clear the dates');
  await thumb.tap('Cancel');
  await bringTo(person.control('Date-only history'), spot);
  await slip(thumb, spot, person.control('Turn off and clear the dates'));
  await thumb.tap('Cancel', 'History');
  await expect(person.text('December 10, 2024')).toBeVisible();
});

test('a History bin does not press the sheet’s Delete', async ({ person, thumb, openWith }) => {
  await openWith({ dates: DATES });
  const bin = person.control('Delete February 10');
  await thumb.tap('Settings', 'History', bin);
  const { y } = await thumb.spotOf('Delete');
  await thumb.tap('Cancel');
  await bringTo(bin, { y });
  await slip(thumb, await thumb.spotOf(bin), person.dialog.getByLabel('Delete', { exact: true }));
  await thumb.tap('Cancel');
  await expect(bin).toBeVisible();
});

test('Home’s card opens the mode with nothing showing', async ({ page, thumb, openWith }) => {
  await openWith({ items: listOf(8) });
  const card = await thumb.spotOf('Confession Mode, Dark and quiet');
  await thumb.tapAt(card);
  await thumb.spotOf('Next item');
  const under = () =>
    page.evaluate(({ x, y }) => document.elementFromPoint(x, y).closest('button')?.ariaLabel, card);
  await expect.poll(under).toMatch(/^Item [2-7], tap/);
  await thumb.tapAt(card, SLIP_MS);
  // Had a row been revealed, Next would go on from there.
  await thumb.tap('Next item');
  await expectSpoken(page, listOf(1)[0]);
});

test('a row that is tapped three times stays revealed', async ({ page, thumb, openWith }) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('My List');
  const spot = await thumb.spotOf('Item 2');
  await slip(thumb, spot, revealed(page), 250);
  await expect(revealed(page)).toBeVisible();
  await thumb.tapAt({ x: spot.x + 20, y: spot.y }, 250);
  await thumb.spotOf('Add');
  await expect(revealed(page)).toContainText('Number 2 ');
});

test('"Amen" does not press what follows it', async ({ person, thumb, openWith }) => {
  await openWith({ penances: [{ prayers: { gloryBe: 1 } }] });
  await thumb.tap('Penance', 'Pray now');
  await slip(thumb, await thumb.spotOf('Amen'), person.control('Close'));
  await thumb.tap('Undo');
  await expect(person.heading('Glory Be')).toBeVisible();
});

test('three quick taps make three Hail Marys, and the next control does not wait', async ({
  person,
  thumb,
  openWith,
}) => {
  await openWith();
  await thumb.tap('I went to confession');
  const [hailMary, gloryBe] = [await thumb.spotOf('Hail Mary'), await thumb.spotOf('Glory Be')];
  const save = await thumb.spotOf('Save');
  await thumb.tapAt(hailMary);
  for (const spot of [hailMary, hailMary, gloryBe, save]) await thumb.tapAt(spot, 150);
  await expect(person.text(/^3 Hail Marys.* 1 Glory Be$/)).toBeVisible();
});

test('a tap that comes just after the 400 ms counts', async ({ page, thumb, openWith }) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('Confession Mode');
  const spot = await thumb.spotOf('Next item');
  for (const number of [1, 2, 3]) {
    await thumb.tapAt(spot, number === 1 ? undefined : 410);
    await expectSpoken(page, listOf(3)[number - 1]);
  }
});

test('a slip onto a text field opens no keyboard, and a meant double tap does', async ({
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(1) });
  await thumb.tap('Journal', 'New entry');
  await person.field('Title (optional)').fill('Words');
  await thumb.tap('Cancel');
  const field = person.field('Entry');
  // The scrim lies over the field, and a tap on it closes the sheet.
  await thumb.spotOf('Keep editing');
  await slip(thumb, { x: 195, y: 300 }, field);
  await expect(field).not.toBeFocused();
  await thumb.tapAt({ x: 195, y: 300 });
  await thumb.tapAt({ x: 195, y: 300 }, SLIP_MS);
  await expect(field).toBeFocused();
});
