import { expect, test } from './phone.mjs';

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
  await expect(page.getByTestId('spoken').locator('../../..')).toHaveCSS('opacity', '0.7');
  await thumb.up(1500);
  await thumb.tap('Next');
  await expect(person.heading('Hail Mary, 2 of 3')).toBeVisible();
});
