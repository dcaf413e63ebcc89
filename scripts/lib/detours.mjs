import { browserDatabase, changedDatabase, withoutFirstPageOf } from './database.mjs';
import { personAt } from './person.mjs';
import { stopsAt } from './tour.mjs';

/** What one stop makes React log, by giving a screen a date that cannot be shown. */
export const PROVOKED_ERROR = 'Invalid time value';

/**
 * Goes through the screens and sheets that the tour does not reach, on a fresh install.
 * @param {import('@playwright/test').Page} page
 * @param {string} url
 * @param {(name: string) => Promise<unknown>} look Called at each stop.
 */
export async function detours(page, url, look) {
  const { begin, buyUnlock, tap, readOnTo, press, field, text, heading, dialog, control, addItem } =
    personAt(page);
  const stop = stopsAt(page, look);
  const context = page.context();

  /** @param {(bytes: Buffer) => Buffer} change */
  async function reopenWith(change) {
    await page.goto('about:blank');
    await browserDatabase({ context, url }, change(await browserDatabase({ context, url })));
    await page.goto(url);
  }

  /** @param {string} sql */
  const reopenAfter = (sql) =>
    reopenWith((bytes) => changedDatabase(bytes, (database) => database.exec(sql)));

  /** @type {(name: string, opener: string) => Promise<void>} */
  async function sheet(name, opener) {
    await tap(opener);
    await stop(name, dialog);
    await tap('Cancel');
  }

  await begin(url);
  await buyUnlock();
  await tap('Prepare', 'Work and Money', 'Next section');
  await heading('That is enough').scrollIntoViewIfNeeded();
  await stop('last-section', 'That is enough');
  await tap('Back', 'Home', 'Journal', 'New entry');
  await field('Entry').fill('One entry');
  await tap('Save');
  await control('Entry').waitFor();
  await tap('Back');
  await tap('Settings', 'Date-only history', 'Back', 'My List');
  await addItem('One item');
  await tap('Home', 'I went to confession', 'Glory Be', 'Remind me', 'Keep for 7 days');
  await tap('Cancel', 'Keep as a draft', 'Penance');
  await stop('draft-waiting', control('Open the draft'));
  await tap('Open the draft');
  await stop('draft-resumed', text(/^This is a draft from/));
  await tap('Save', 'Close', 'Add to my list');
  await field('In your own words').fill('Half a thought');
  await tap('Cancel', 'Keep as a draft', 'I went to confession');
  await page.getByLabel('Date', { exact: true }).fill('2020-02-02');
  await stop('items-staying', text(/^1 item stays/));
  await tap('Cancel', 'Keep as a draft');
  await sheet('draft-sheet', 'I went to confession');
  await tap('I went to confession', 'Discard the draft', 'Cancel', 'Today');
  await stop('correct-date', 'Correct the date');
  await tap('Cancel', 'My List');
  await stop('unfinished-item', text('Unfinished'));
  await tap('Penance');
  await sheet('penance-menu', 'Actions for penance');
  await tap('Actions for penance');
  await sheet('delete-sheet', 'Delete');
  await tap('Home', 'Settings');
  await sheet('last-confession-sheet', 'Clear last confession');
  await sheet('retention-sheet', 'Delete after confession');
  await sheet('history-off-sheet', 'Date-only history');
  await tap('History');
  await sheet('clear-dates-sheet', 'Clear all');

  await reopenAfter('UPDATE penances SET reminderAt = 0');
  await tap('Penance', 'Actions for penance');
  await sheet('remind-again-sheet', 'Remind me again');
  await context.clearPermissions();
  await reopenAfter('UPDATE penances SET reminderAt = unixepoch() * 1000 + 3600000');
  await tap('Penance');
  await stop('notifications-off', text(/^Notifications are off/));

  await reopenAfter(`UPDATE penances SET notificationId = NULL, prayers = '{"rosary":1}'`);
  await tap('Penance', 'Pray now');
  for (let prayed = 0; prayed < 9; prayed++) await readOnTo('Next');
  await stop('rosary', 'Hail Mary, 3 of 10');
  await reopenAfter(`UPDATE penances SET prayers = '{"psalm51":1}', days = 9, place = NULL`);
  await tap('Penance', 'Pray now');
  await stop('psalm', heading(/^Psalm 51/));

  await page.goto('about:blank');
  await browserDatabase({ context, url });
  const other = await context.newPage();
  await other.goto(url);
  await personAt(other).heading('Peace be with you').waitFor();
  await page.goto(url);
  await stop('open-elsewhere', 'The app is open elsewhere');
  await other.close();

  await reopenAfter('UPDATE settings SET appLock = 255');
  await stop('locked', text(/no longer has a passcode/));

  await reopenAfter(
    `UPDATE settings SET appLock = 0; UPDATE drafts SET form = '{'; UPDATE penances SET prayers = '{'`,
  );
  await stop('damaged-draft', text(/draft is damaged/));
  await tap('Penance');
  await stop('damaged-penance', text(/penance is damaged/));

  await reopenAfter(`UPDATE journalEntries SET body = char(0); UPDATE penances SET prayers = '{}'`);
  await tap('Journal');
  await press(page.getByRole('button', { name: /^Open the entry/ }));
  await stop('damaged-entry', control('Delete entry'));

  const lateTonight = await page.evaluate(() => new Date().setHours(24, 5, 0, 0));
  await page.clock.setSystemTime(lateTonight);
  await page.reload();
  await tap('Penance');
  await stop('after-midnight', text(/^Until .*, this counts for/));

  await reopenAfter(`UPDATE penances SET days = 1, notificationId = 'a', reminderAt = 'never'`);
  await tap('Penance');
  await stop('screen-failed', 'Something went wrong');

  await reopenAfter('DELETE FROM penances; DELETE FROM settings');
  await stop('home-in-doubt', control('Check them in Settings'));
  await tap('Check them in Settings');
  await stop('settings-in-doubt', control('Keep these settings'));
  await tap('Keep these settings');
  await control('Keep these settings').waitFor({ state: 'hidden' });

  await reopenWith((bytes) => withoutFirstPageOf('journalEntries', bytes));
  await tap('Journal');
  await stop('damaged-journal', text(/damaged/));
  await tap('Back');
  await stop('repair', control('Repair'));
  await sheet('repair-sheet', 'Repair');

  await reopenAfter('PRAGMA user_version = 99');
  await stop('needs-update', 'This app needs an update');
  await tap('Erase and start again');
  await stop('erase-and-start-again', 'Delete everything');
  await field('Type DELETE to confirm').fill('DELETE');
  await tap('Delete everything');
  await heading('Peace be with you').waitFor();
}
