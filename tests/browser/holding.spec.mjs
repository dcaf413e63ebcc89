// What lies under a finger can change while it is down.
import { expect, listOf, test } from './phone.mjs';

test('letting go of Done answers nothing', async ({ page, person, thumb, openWith }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWith({ items: listOf(3) });
  await thumb.tap('Confession Mode');
  await thumb.holdDone();
  await thumb.tap('Stay in Confession Mode');
  await thumb.holdDone();
  await thumb.tap('Yes');
  await expect(person.heading('After Confession')).toBeVisible();
});

for (const gap of [450, 1500]) {
  test(`nor does a hold that comes ${gap} ms after a short tap`, async ({
    page,
    person,
    thumb,
    openWith,
  }) => {
    await openWith({ items: listOf(3) });
    await thumb.tap('Confession Mode');
    const spot = await thumb.spotOf('Done');
    await thumb.tapAt(spot);
    await thumb.down(spot, gap);
    await thumb.spotOf('Not now');
    await thumb.up(700);
    await thumb.tap('Yes');
    await expect(person.heading('After Confession')).toBeVisible();
  });
}

test('a thumb that bounces after holding Done answers nothing', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWith({ items: listOf(3) });
  await thumb.tap('Confession Mode');
  const spot = await thumb.spotOf('Done');
  await thumb.down(spot);
  await person.dialog.waitFor();
  await thumb.up(700);
  await thumb.tapAt(spot, 200);
  await thumb.tap('Yes');
  await expect(person.heading('After Confession')).toBeVisible();
});

test('a control that arrives under a finger is not pressed when it lifts', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWith();
  await thumb.tap('Confession Mode');
  await person.control('Done').dispatchEvent('click');
  const spot = await thumb.spotOf('Yes');
  await thumb.tap('Stay in Confession Mode');
  // As a key would, this opens the question the moment that the finger lands.
  await person.control('Done').evaluate((done) => {
    addEventListener('touchstart', () => done.click(), { once: true });
  });
  await thumb.tapAt(spot);
  await thumb.tap('Not now');
  await expect(person.heading('Peace be with you')).toBeVisible();
});

test('a press counts only if its control is still the same', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(1) });
  await thumb.tap('Confession Mode');
  const spot = await thumb.spotOf('Next item');
  await thumb.down(spot);
  await expect(person.control('Next item')).toHaveCSS('opacity', '0.7');
  await person.control('Item 1').dispatchEvent('click');
  await person.control('Closing words').waitFor();
  await thumb.up();
  await thumb.tap('Done');
  await person.text('Press and hold Done').waitFor();
  await expect(person.heading('Item 1 of 1')).toBeVisible();
});

test('a button that its own press disabled is bright again once enabled', async ({
  page,
  thumb,
  openWith,
}) => {
  await openWith();
  await thumb.tap('I went to confession', 'Hail Mary');
  const minus = page.getByRole('button', { name: /fewer.*Hail Mary|Hail Mary.*fewer/ });
  await thumb.tap(minus);
  await expect(minus).toBeDisabled();
  await thumb.tap('Hail Mary');
  await expect(minus).toHaveCSS('opacity', '1');
});
