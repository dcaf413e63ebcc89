import { expect, PHONES, test } from './phone.mjs';
import { readToTheEnd } from './reading.mjs';

const SINGLE = ['ourFather', 'hailMary', 'gloryBe', 'hailHolyQueen', 'memorare', 'saintMichael'];
const SCREENS = {
  ...Object.fromEntries(SINGLE.map((id) => [id, 1])),
  decade: 12,
  psalm23: 3,
  psalm51: 6,
};
const ALL_NINE = Object.fromEntries(Object.keys(SCREENS).map((id) => [id, 1]));
const TOTAL = Object.values(SCREENS).reduce((sum, count) => sum + count);

for (const [phone, prepare] of PHONES) {
  for (const target of ['the button', 'the prayer']) {
    test(`on ${phone}, taps on ${target} show every line of all nine prayers`, async ({
      page,
      person,
      thumb,
      openWith,
    }) => {
      await openWith({ penances: [{ prayers: ALL_NINE }] });
      await prepare(page);
      await thumb.tap('Penance', 'Pray now');
      const button = page.getByRole('button', { name: /^(Next|Read on|Amen)$/ });
      const place = await thumb.spotOf(button);
      const spot = target === 'the button' ? place : { x: 160, y: 300 };
      const title = page.getByRole('heading', { level: 1 });
      let taps = 0;
      const tap = () => thumb.tapAt(spot).then(() => taps++);

      for (let screen = 0; screen < TOTAL; screen++) {
        const before = await title.textContent();
        await readToTheEnd(page, page.getByTestId('prayer'), tap);
        expect(await thumb.spotOf(button)).toEqual(place);
        await tap();
        await expect(title).not.toHaveText(before);
      }
      await expect(title).toHaveText('Amen');
      // There every prayer, and every part of a psalm, fits.
      expect(taps === TOTAL).toBe(phone === 'a usual phone');
    });
  }
}

test('a thumb that rests on a prayer does not move on', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ penances: [{ prayers: { hailMary: 3 } }] });
  await thumb.tap('Penance', 'Pray now');
  await thumb.spotOf('Next');
  await thumb.down({ x: 160, y: 300 });
  await expect(page.getByTestId('prayer').locator('..')).toHaveCSS('opacity', '0.7');
  await thumb.up(1500);
  await thumb.tap('Next');
  await expect(person.heading('Hail Mary, 2 of 3')).toBeVisible();
});
