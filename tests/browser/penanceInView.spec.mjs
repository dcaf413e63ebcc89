// What needs a real layout: on a small phone, the thing just asked for is on the screen.
import { expect, test } from './fixtures.mjs';

test.use({ viewport: { width: 360, height: 640 } });

test('a penance that was edited far down the list is in view', async ({ page, person, url }) => {
  await person.begin(url);
  await person.tap('Penance');
  for (const words of ['First', 'Second', 'Third', 'Fourth', 'Fifth']) {
    await person.tap('Add penance');
    await person.field('In your own words').fill(words);
    await person.tap('Save');
    await expect(person.text(words)).toBeInViewport();
  }
  await expect(page.getByRole('button', { name: 'Edit penance' })).toHaveCount(5);
  await person.tap('Edit penance', 'Glory Be', 'Save');
  await expect(person.text('1 Glory Be')).toBeInViewport({ ratio: 1 });
});

test('"Notifications are off" comes into view in After Confession', async ({
  context,
  person,
  url,
}) => {
  await context.clearPermissions();
  await person.begin(url);
  await person.buyUnlock();
  await person.tap('I went to confession', 'Remind me');
  await expect(person.text(/saved without a reminder/)).toBeInViewport({ ratio: 1 });
});

test('the pickers come into view after "Another time"', async ({ page, person, url }) => {
  await page.clock.install();
  await person.begin(url);
  await person.buyUnlock();
  await person.tap('Penance', 'Add penance', 'Hail Mary', 'Remind me');
  await expect(page.getByLabel('Reminder time')).toBeInViewport({ ratio: 1 });
  await person.tap('Save');
  await person.heading('Penance').waitFor();
  await page.clock.fastForward('02:00:00');
  await person.tap('Remind me again', 'Another time');
  await expect(page.getByLabel('Reminder time')).toBeInViewport({ ratio: 1 });
});
