// Taps on one spot show every word and reach the end. DRAWS=300 draws more than the usual few.
import * as fc from 'fast-check';

import { eyesOn } from './eyes.mjs';
import { awayAndBack } from './fixtures.mjs';
import { expect, expectWhole, listOf, setScreen, test, wordsOf } from './phone.mjs';

const DRAWS = Number(process.env.DRAWS ?? 4);
const LEADING = /^(Next item|Read on|Closing words|Act of Contrition|Back|Next|Amen)$/;
const FIXED_WORDS = [
  'Bless me, Father, for I have sinned.',
  'It has been … since my last confession.',
  'For these and all my sins, I am sorry.',
];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const screens = fc.record({
  width: between(320, 430),
  height: between(480, 932),
  text: between(100, 200),
});
/** What happens instead of each of these taps, by its number. */
const mishaps = (...kinds) =>
  fc.dictionary(
    between(1, 40).map(String),
    fc.record({
      kind: fc.constantFrom(...kinds),
      text: between(100, 200),
      lower: fc.constantFrom(-100, -60, 60, 100),
    }),
    { maxKeys: 8 },
  );
const texts = fc.record({
  length: fc.oneof(between(12, 60), between(12, 500)),
  wordsToALine: fc.oneof(fc.constant(Infinity), between(1, 12)),
});
const lists = between(1, 40)
  .chain((count) => fc.array(texts, { minLength: count, maxLength: count }))
  .map((items) =>
    items.map(({ length, wordsToALine }, index) => {
      let spaces = 0;
      return wordsOf(index + 1, length).replace(/ /g, () => (++spaces % wordsToALine ? ' ' : '\n'));
    }),
  );

/** Runs in the page. A hard flick, which passes through every line and rests on none. */
async function glideToTheEnd(words) {
  const pane = words.closest('[tabindex="0"]');
  for (let before = -1; pane.scrollTop > before; await new Promise(requestAnimationFrame)) {
    before = pane.scrollTop;
    pane.scrollTop += 120;
  }
}

/** Someone with a thumb on one spot, who waits to see what each tap has done. */
function readerAt({ page, thumb, person }, spot, planned = {}) {
  const button = page.getByRole('button', { name: LEADING }).last();
  let turns = 0;

  async function suffer({ kind, text, lower }) {
    const wasOpen = await person.control('Hide').isVisible();
    if (kind === 'resize') return setScreen(page, { text });
    if (kind === 'fling') return page.getByTestId('spoken').evaluate(glideToTheEnd);
    if (kind === 'flick')
      return thumb.scroll({ x: 160, y: page.viewportSize().height - 210 }, lower);
    if (kind === 'interrupt') await awayAndBack(page);
    else if (wasOpen) await thumb.tap('Hide');
    if (wasOpen) await expectWhole(page.getByRole('button', { name: /your place$/ }));
  }

  return {
    label: () => button.getAttribute('aria-label'),

    async takeTurn(eyes) {
      const before = await eyes.look();
      const mishap = planned[++turns];
      if (mishap)
        return suffer(mishap)
          .then(() => page.waitForTimeout(300))
          .then(eyes.look);
      await thumb.tapAt(spot);
      await expect
        .poll(eyes.look, { message: 'the tap does something', intervals: [0] })
        .not.toBe(before);
    },
  };
}

async function confessAloud(fixtures, { items, screen, planned }) {
  const { page, thumb, person, openWith } = fixtures;
  await openWith({ items });
  await setScreen(page, screen);
  await thumb.tap('Confession Mode');
  const reader = readerAt(
    fixtures,
    await thumb.spotOf(items[0] ? 'Next item' : 'Closing words'),
    planned,
  );
  const eyes = eyesOn(page);
  while ((await reader.label()) !== 'Back') await reader.takeTurn(eyes);
  const act = await person.text(/heartily sorry/).textContent();
  for (const text of [...items, ...FIXED_WORDS, act]) {
    expect(eyes.unseenWordsOf(text), text.slice(0, 12)).toEqual([]);
  }
}

const long = (...numbers) => Object.fromEntries(numbers.map((number) => [number, 500]));
const MIXED = [300, 20, 500, 60, 140, 480, 20, 20, 410, 90, 250, 500, 30, 360, 500, 200];
const CONFESSIONS = {
  'two long items among 18': {
    items: listOf(18, long(3, 18)),
    screen: { width: 375, height: 586 },
  },
  'nine long items among 18': {
    items: listOf(18, long(2, 3, 7, 8, 9, 14, 16, 17, 18)),
    screen: { width: 320, height: 548 },
  },
  '16 mixed items in large text': {
    items: MIXED.map((length, index) => wordsOf(index + 1, length)),
    screen: { width: 390, height: 763, text: 200 },
  },
  'text that is halved within an item': {
    items: listOf(2, long(1)),
    screen: { width: 320, height: 548, text: 200 },
    planned: { 4: { kind: 'resize', text: 100 } },
  },
  'a hard flick to the end of an item': {
    items: listOf(2, long(1)),
    screen: { width: 320, height: 548, text: 200 },
    planned: { 2: { kind: 'fling' } },
  },
  'an empty list, on a screen shorter than the prayer': {
    items: [],
    screen: { width: 320, height: 568 },
  },
  'one letter, and one unbroken word, on the smallest screen': {
    items: ['x', 'y'.repeat(20)],
    screen: { width: 320, height: 480, text: 200 },
  },
};
const confessions = fc.record({
  items: lists,
  screen: screens,
  planned: mishaps('flick', 'hide', 'interrupt', 'resize'),
});
fc.sample(confessions, { seed: 20270106, numRuns: DRAWS }).forEach(
  (drawn, n) => (CONFESSIONS[`draw ${n}`] = drawn),
);

for (const [name, confession] of Object.entries(CONFESSIONS)) {
  test(`a whole confession: ${name}`, ({ page, thumb, person, openWith }) =>
    confessAloud({ page, thumb, person, openWith }, confession));
}

const SCREENS_OF = {
  ourFather: 1,
  hailMary: 1,
  gloryBe: 1,
  decade: 12,
  rosary: 67,
  hailHolyQueen: 1,
  memorare: 1,
  saintMichael: 1,
  psalm23: 3,
  psalm51: 6,
};
const EVERY_PRAYER = Object.keys(SCREENS_OF);
const penances = fc.record({
  ids: fc.subarray(EVERY_PRAYER, { minLength: 1, maxLength: 3 }),
  screen: screens,
  tapsTheWords: fc.boolean(),
  planned: mishaps('flick', 'interrupt', 'resize'),
});
const PENANCES = [
  {
    ids: EVERY_PRAYER.filter((id) => SCREENS_OF[id] < 12),
    screen: { width: 320, height: 480, text: 200 },
  },
  { ids: EVERY_PRAYER, screen: { width: 375, height: 586 }, tapsTheWords: true },
  ...fc.sample(penances, { seed: 20270106, numRuns: Math.ceil(DRAWS / 3) }),
];

for (const [n, { ids, screen, tapsTheWords, planned }] of PENANCES.entries()) {
  test(`a whole penance, ${n}: ${ids}`, async ({ page, thumb, person, openWith }) => {
    await openWith({ penances: [{ prayers: Object.fromEntries(ids.map((id) => [id, 1])) }] });
    await setScreen(page, screen);
    await thumb.tap('Penance', 'Pray now');
    await person.control('Previous').waitFor();
    const button = await thumb.spotOf(page.getByRole('button', { name: LEADING }).last());
    const spot = tapsTheWords ? { x: 160, y: screen.height - 130 } : button;
    const reader = readerAt({ page, thumb, person }, spot, planned);
    const head = page.getByRole('heading', { level: 1 }).locator('..');
    const title = () => head.textContent();

    let prayed = 0;
    for (let name; (name = await title()) !== 'Amen'; prayed++) {
      const eyes = eyesOn(page);
      const words = await page.getByTestId('spoken').textContent();
      while ((await title()) === name) {
        await expectWhole(head);
        await eyes.look();
        if ((await reader.label()) !== 'Read on')
          expect(eyes.unseenWordsOf(words), name).toEqual([]);
        await reader.takeTurn(eyes);
      }
    }
    expect(prayed).toBe(ids.reduce((sum, id) => sum + SCREENS_OF[id], 0));
  });
}
