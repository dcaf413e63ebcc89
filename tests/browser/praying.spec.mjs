import { expect, PHONES, test } from './phone.mjs';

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

for (const [phone, prepare] of PHONES) {
  for (const text of ['', 'A kindness']) {
    test(`on ${phone} with words "${text}", nothing marks or undoes where the thumb was praying`, async ({
      page,
      person,
      thumb,
      openWith,
    }) => {
      await openWith({ penances: [{ prayers: { gloryBe: 1 }, text }] });
      await prepare(page);
      await thumb.tap('Penance', 'Pray now');
      const pane = page.getByTestId('spoken').locator('xpath=ancestor::*[@tabindex="0"]');
      const button = page.getByRole('button', { name: /^(Amen|Read on)$/ });
      const tapped = [await pane.boundingBox(), await button.boundingBox()];
      await person.readOnTo('Amen');
      await person.heading('Amen').waitFor();
      for (const name of text ? ['Undo', 'Mark done'] : ['Undo']) {
        const { x, y, width, height } = await person.control(name).boundingBox();
        const overlaps = (box) =>
          x < box.x + box.width &&
          box.x < x + width &&
          y < box.y + box.height &&
          box.y < y + height;
        expect(tapped.filter(overlaps), name).toEqual([]);
      }
    });
  }
}
