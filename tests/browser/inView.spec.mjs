// What has just appeared, or just been saved, is on the screen without scrolling by hand.
import {
  expect,
  expectWhole,
  listOf,
  test,
  scrollToRow,
  smallWithLargeText,
  wordsOf,
} from './phone.mjs';

const PENANCES = Array.from({ length: 15 }, (_, index) => ({
  prayers: { hailMary: 3 },
  text: wordsOf(index + 1, index % 2 ? 280 : 24),
}));

const EDITORS = {
  'After Confession': ['I went to confession'],
  'the penance editor': ['Penance', 'Add penance', 'More prayers'],
};

test('After Confession shows the date and the quick prayers at once', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(18) });
  await thumb.tap('Confession Mode');
  await thumb.holdDone();
  await thumb.tap('Yes');
  await expectWhole(person.heading('After Confession'));
  await expectWhole(page.getByLabel('Date', { exact: true }));
  for (const name of ['Our Father', 'Hail Mary', 'Glory Be', 'Decade of the Rosary']) {
    await expectWhole(person.control(name));
  }
});

test('with large text it names the penance, and the line above Save leads to the list', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(3) });
  await smallWithLargeText(page);
  await thumb.tap('I went to confession');
  await expectWhole(person.heading(/penance/i));
  await thumb.tap(page.getByRole('button', { name: /^Saving deletes 3 items/ }));
  await expectWhole(person.control('Delete list now'));
});

test('a refused time brings its field into view', async ({ page, person, thumb, openWith }) => {
  await openWith();
  await thumb.tap('Penance', 'Add penance', 'More prayers', 'Glory Be', 'Remind me');
  await page.getByLabel('Reminder day').fill('2020-01-01');
  await person.heading('New penance').scrollIntoViewIfNeeded();
  await expect(page.getByLabel('Reminder time')).not.toBeInViewport();
  await thumb.tap('Save');
  await expectWhole(page.getByLabel('Reminder time'));
});

/** Leaves the switch as low as it can be, with no room under it. */
async function turnReminderOn(person, thumb) {
  await person.control('Remind me').evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await thumb.tap('Remind me');
}

for (const [editor, way] of Object.entries(EDITORS)) {
  test(`the pickers come into view in ${editor}`, async ({ page, person, thumb, openWith }) => {
    await openWith({ items: listOf(3) });
    await thumb.tap(...way);
    await turnReminderOn(person, thumb);
    await expectWhole(page.getByLabel('Reminder day'));
    await expectWhole(page.getByLabel('Reminder time'));
  });

  test(`"Notifications are off" comes into view in ${editor}`, async ({
    context,
    person,
    thumb,
    openWith,
  }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await openWith({ items: listOf(3) });
    await thumb.tap(...way);
    await turnReminderOn(person, thumb);
    await expectWhole(person.text('Notifications are off'));
    await expectWhole(person.text(/can still be saved without a reminder/));
  });
}

test('the pickers come into view after "Another time"', async ({ page, thumb, openWith }) => {
  const passed = { notificationId: 'passed', reminderAt: Date.now() - 86_400_000 };
  await openWith({ penances: [{ prayers: { memorare: 1 }, ...passed }] });
  await thumb.tap('Penance', 'Actions for penance', 'Remind me again', 'Another time');
  await expectWhole(page.getByLabel('Reminder day'));
  await expectWhole(page.getByLabel('Reminder time'));
});

test('a penance just edited is in view among many', async ({ page, person, thumb, openWith }) => {
  await openWith({ penances: PENANCES });
  await thumb.tap('Penance');
  await thumb.tap(page.getByLabel(/^Actions for penance.*Number 12 /), 'Edit');
  await person.field('In your own words').fill('Edited just now');
  await thumb.tap('Save');
  await person.heading('Edit penance').waitFor({ state: 'hidden' });
  await expectWhole(person.text('Edited just now'));
});

test('a new penance is in view among many', async ({ page, person, thumb, openWith }) => {
  await openWith({ penances: PENANCES });
  await thumb.tap('Penance');
  await scrollToRow(page, person.text(PENANCES[14].text));
  await thumb.tap('Home', 'I went to confession');
  await person.field('In your own words').fill('Given just now');
  await thumb.tap('Save');
  await person.heading('Go in peace').waitFor();
  await expectWhole(person.text('Given just now'));
  await thumb.tap('Close', 'Penance');
  await expectWhole(person.text('Given just now'));

  await thumb.tap('Add penance');
  await person.field('In your own words').fill('Added just now');
  await thumb.tap('Save');
  await person.heading('New penance').waitFor({ state: 'hidden' });
  await expectWhole(person.text('Added just now'));
});

test('a section’s last "Add to my list" opens on screen', async ({
  page,
  person,
  thumb,
  openWith,
}) => {
  await openWith();
  await thumb.tap('Prepare', 'Family');
  const questions = page.getByRole('button').and(page.locator('[aria-expanded]'));
  await expect(questions).toHaveCount(8);
  for (const index of [7, 0, 6]) {
    await questions.nth(index).evaluate((card) => card.scrollIntoView({ block: 'end' }));
    await thumb.tap(questions.nth(index));
    await expect(questions.nth(index)).toHaveAttribute('aria-expanded', 'true');
    await expectWhole(person.control('Add to my list'));
    await expectWhole(questions.nth(index).getByText(/\?$/));
  }
  await thumb.tap('Next section');
  await expectWhole(person.heading('Honesty'));
});

test('the number of days comes into view when "Each day" is turned on', async ({
  person,
  thumb,
  openWith,
}) => {
  await openWith({ items: listOf(3) });
  await thumb.tap('I went to confession');
  await person.control('Each day').evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await thumb.tap('Each day');
  await expectWhole(person.control('30 days'));
});
