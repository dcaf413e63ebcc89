import { personAt } from './person.mjs';

export const SAMPLE_WORDS = {
  items: ['Impatient with my brother', 'Put off prayer most evenings', 'Unkind words at work'],
  penance: 'Do one quiet kindness at home',
  title: 'Saturday',
  entry: 'I came out lighter than I went in.',
};

/**
 * Gives a function that waits for a sign, or for the heading of that name, and then looks.
 * @param {import('@playwright/test').Page} page
 * @param {(name: string) => Promise<unknown>} look
 * @returns {(name: string, sign: import('@playwright/test').Locator | string) => Promise<void>}
 */
export const stopsAt = (page, look) => async (name, sign) => {
  await (typeof sign === 'string' ? personAt(page).heading(sign) : sign).waitFor();
  await look(name);
};

/**
 * Goes through every everyday screen on a fresh install, by labelled controls alone: it never
 * swipes, drags or holds. The page must be allowed to show notifications.
 * @param {import('@playwright/test').Page} page
 * @param {string} url
 * @param {(name: string) => Promise<unknown>} look Called at each stop.
 * @param {typeof SAMPLE_WORDS} [words] What is typed on the way.
 */
export async function tour(page, url, look, words = SAMPLE_WORDS) {
  const { tap, readOnTo, field, text, heading, dialog, control, addItem } = personAt(page);
  const stop = stopsAt(page, look);

  await page.goto(url);
  await stop('welcome', 'Welcome');
  await tap('Continue');
  await stop('home-new', 'Peace be with you');
  await tap('Not set');
  await field('How many').fill('6');
  await tap('Weeks');
  await stop('estimate', 'Last confession');
  await tap('Save', 'Penance');
  await stop('penance-empty', 'No penance recorded');
  await tap('My List');
  await stop('list-empty', 'Your list is empty');
  await tap('Prepare');
  await stop('examination', 'Examination');
  await tap('Family', 'Have I used harsh or belittling words with those closest to me?');
  await stop('section', control('Add to my list'));
  await tap('Add to my list', 'Save');
  await stop('item-refused', page.getByRole('alert'));
  await field('In your own words').fill(words.items[0]);
  await stop('item-editor', 'New item');
  await tap('Cancel');
  await stop('discard-sheet', dialog);
  await tap('Keep editing', 'Save', 'Feeling anxious?');
  await stop('help', 'Be at peace');
  await tap('What happens');
  await stop('what-happens', 'What happens');
  await tap('Back', 'Back', 'Back', 'Honesty');
  await stop('unlock', text('$4.99, once'));
  await tap('Buy', 'My List');
  for (const item of words.items.slice(1)) await addItem(item);
  await tap('Item 1');
  await stop('list', text(words.items[0]));
  await tap('Actions for Item 2');
  await stop('item-sheet', dialog);
  await tap('Move down', 'Final Review');
  await stop('review', 'Final Review');
  await tap('Keep', 'Keep', 'Keep');
  await stop('review-summary', text('3 items kept'));
  await tap('Continue to Confession Mode');
  await heading('Bless me, Father, for I have sinned.').waitFor();
  await look('mode-opening');
  await tap('Next item');
  await text(words.items[0]).waitFor();
  await readOnTo('Next item');
  await stop('confession-mode', text(words.items[2]));
  await tap('Hide');
  await stop('mode-list', control('Item 2, tap to reveal, your place'));
  await tap('Add');
  await stop('mode-editor', 'New item');
  await tap('Cancel', 'Item 2');
  await text(words.items[2]).waitFor();
  await readOnTo('Next item');
  await text(words.items[1]).waitFor();
  await readOnTo('Closing words');
  await stop('closing-words', 'Closing words');
  await tap('Act of Contrition');
  await stop('act-of-contrition', 'Act of Contrition');
  await tap('Back', 'Done');
  await stop('confession-hint', text('Press and hold Done'));
  await tap('Done', 'Leave Confession Mode');
  await stop('confession-sheet', dialog);
  await tap('Yes', 'Hail Mary', 'Hail Mary', 'Hail Mary');
  await field('In your own words').fill(words.penance);
  await stop('after-confession', 'After Confession');
  await tap('Keep for 7 days', 'Leave some for next time', 'Leave item 2 for next time');
  await stop('next-time', 'For next time');
  await tap('Back to After Confession');
  await stop('after-confession-cleanup', text('Saving keeps 2 items as confessed.'));
  await tap('Save');
  await stop('closing', 'Go in peace');
  await tap('Close', 'Penance', 'Actions for penance', 'Edit', 'More prayers');
  await stop('more-prayers', control('Memorare'));
  await tap('Each day', 'Remind me', 'Evening');
  await stop('penance-editor', 'Edit penance');
  await tap('Save');
  await stop('penance', control('Pray now'));
  await tap('Pray now');
  await readOnTo('Next');
  await stop('pray-now', 'Hail Mary, 2 of 3');
  await readOnTo('Next');
  await heading('Hail Mary, 3 of 3').waitFor();
  await readOnTo('Amen');
  await stop('pray-end', 'Amen');
  await tap('Mark done');
  await stop('pray-marked', heading(/^Done for /));
  await tap('Close', 'Actions for penance', 'Change days done', 'More days');
  await stop('days-done', 'Days done');
  await tap('Save');
  await stop('penance-marked', control('Undo, 3 Hail Marys'));
  await tap('My List');
  await stop('list-kept', 'Confessed');
  await tap('Home');
  await stop('home', 'Peace be with you');
  await tap('Journal');
  await stop('journal-empty', 'No entries');
  await tap('New entry');
  await field('Title (optional)').fill(words.title);
  await field('Entry').fill(words.entry);
  await stop('entry-editor', 'New entry');
  await tap('Save', 'Entry');
  await stop('journal', page.getByRole('button', { expanded: true }));
  await tap('Back', 'Settings');
  await stop('settings', 'Settings');
  await tap('History');
  await stop('history-empty', 'No dates');
  await tap('Back', 'Date-only history', 'History');
  await stop('history', text('1 confession in the last 12 months'));
  await tap('Back', 'About');
  await stop('about', 'About');
  await tap('Privacy policy');
  await stop('privacy-policy', 'Privacy policy');
  await tap('Back', 'Licences');
  await stop('licences', 'Licences');
  await tap('Back', 'Back', 'Delete everything');
  await field('Type DELETE to confirm').fill(words.title);
  await tap('Delete everything');
  await stop('delete-everything', page.getByRole('alert').filter({ hasText: 'Type the word' }));
  await field('Type DELETE to confirm').fill('DELETE');
  await tap('Delete everything');
  await stop('home-erased', text('Not set'));
}
