import { DAY, MINUTE } from '@/domain/day';
import { momentAt } from '@/domain/reminderTime';

import { dump, slot } from '../support/headless';
import {
  addItem,
  becomes,
  happen,
  holdDone,
  launch,
  launchUnlocked,
  launchWith,
  maskedRows,
  pick,
  restart,
  revealedList,
  settle,
  skip,
  tap,
  title,
  type,
  visibleText,
  wholeTree,
  write,
} from '../support/phone';
import { notifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';
import { store } from '../support/standIns/store';

const BROTHER = 'Impatient with my brother';

async function threeItems(app) {
  for (const words of ['first', 'second', 'third']) await app.addItem(words);
}

test('1. Fresh install, free: a section beyond the free ones opens Unlock, and the free prompts are readable', async () => {
  await launch();
  expect(visibleText()).toMatch(/never uploads[^]*does not replace the sacrament/);
  await tap('Continue', 'Prepare', 'Honesty');
  expect(title()).toBe('Unlock');

  await tap('Back', 'Family', 'Have I neglected someone who depends on me?');
  expect(visibleText()).toContain('being tired is not neglect');
  await tap('Back', 'Relationship with God');
  expect(visibleText()).toContain('Mass on a Sunday');
});

test('2. Empty list: an added item is one masked row, a tap reveals it, and backgrounding re-masks it', async () => {
  await launchWith();
  await tap('My List');
  expect(visibleText()).toContain('Your list is empty');
  await addItem(BROTHER);
  expect(maskedRows()).toBe(1);
  expect(wholeTree()).not.toContain(BROTHER);

  await tap('Item 1');
  expect(visibleText()).toContain(BROTHER);
  await becomes('background');
  await becomes('active');
  expect(wholeTree()).not.toContain(BROTHER);
  expect(maskedRows()).toBe(1);
});

test('3. Item exists: saving it empty is refused with a message, and the original is kept', async () => {
  await launchWith((app) => app.addItem(BROTHER));
  await tap('My List', 'Actions for Item 1', 'Edit');
  await write('');
  await tap('Save');
  expect(visibleText()).toContain('The item cannot be empty');

  await tap('Cancel', 'Discard');
  expect(await revealedList()).toEqual([BROTHER]);
});

test('4. History on, last date 45 days ago: Confession Mode says "About 6 weeks since your last confession"', async () => {
  await launchUnlocked(async (app) => {
    await app.history.changeDates({ historyEnabled: true });
    await app.confess('2026-11-22');
    await app.history.changeDates({ forget: true });
  });
  expect(visibleText()).toContain('Days since last confession\n45 days');
  await tap('Confession Mode');
  expect(visibleText()).toContain('About 6 weeks since your last confession');
});

test('5. Confession Mode open: the Act of Contrition is shown, and Back returns with the list intact', async () => {
  await launchWith(threeItems);
  await tap('Confession Mode', 'Act of Contrition');
  expect(visibleText()).toMatch(/heartily sorry.*the loss of heaven/);
  await tap('Back');
  expect(title()).toBe('Bless me, Father, for I have sinned.');
  expect(await revealedList()).toEqual(['first', 'second', 'third']);
});

test('6. Delete after confession, 3 items: Yes and today empty the list, and history gains one date with no text', async () => {
  await launchUnlocked(async (app) => {
    await app.history.changeDates({ historyEnabled: true });
    await threeItems(app);
  });
  await tap('Confession Mode');
  await holdDone();
  expect(title()).toBe('Did you make your confession?');
  await tap('Yes', 'Save', 'Close', 'My List');

  expect(visibleText()).toContain('Your list is empty');
  expect(dump().listItems).toEqual([]);
  expect(dump().confessionDates).toEqual([{ id: expect.any(String), date: '2027-01-06' }]);
});

test('7. Unlocked, notifications allowed: a reminder 10 minutes ahead fires without the penance text', async () => {
  await launchUnlocked();
  await tap('Penance', 'Add penance');
  await write('Pray one decade');
  await tap('Remind me');
  await pick('Reminder time', '2027-01-06T12:10');
  await tap('Save');
  expect(visibleText()).toContain('Reminder today around 12:10 PM');

  await settle(9 * MINUTE);
  await happen(notifications.deliverDue);
  expect(notifications.tray.size).toBe(0);
  await settle(MINUTE);
  await happen(notifications.deliverDue);
  const shown = [...notifications.tray.values()];
  expect(shown.map(({ content }) => content)).toEqual([
    { body: 'A gentle reminder from the app', sound: true },
  ]);
  expect(JSON.stringify([shown, [...notifications.channels]])).not.toMatch(/pray|penance|confess/i);
});

test('8. Unlocked, permission denied: "Notifications are off" appears, and the penance is saved without a reminder', async () => {
  notifications.answer = 'denied';
  await launchUnlocked();
  await tap('I went to confession');
  await write('Pray one decade');
  await tap('Remind me');
  expect(visibleText()).toContain('Notifications are off');

  await tap('Save');
  expect(dump().penances).toMatchObject([{ text: 'Pray one decade', reminderAt: null }]);
  expect(notifications.everScheduled).toEqual([]);
});

test('9. Data in all entities: Delete everything empties them, leaves no reminders and keeps the unlock', async () => {
  notifications.permission = 'granted';
  await launchUnlocked(async (app) => {
    await app.history.changeDates({ historyEnabled: true });
    await app.confess('2027-01-02');
    await threeItems(app);
    await app.addEntry('A title', 'A body');
    app.drafts.write(slot('entry'), { title: '', body: 'Unsaved' });
    for (const minutes of [10, 600]) {
      const newTime = momentAt(Date.now() + minutes * MINUTE);
      await app.addPenance({ text: 'A penance', remind: true, newTime });
    }
  });
  skip(11 * MINUTE);
  await happen(notifications.deliverDue);
  expect([notifications.pending.size, notifications.tray.size]).toEqual([1, 1]);

  await tap('Settings', 'Delete everything');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');

  expect(visibleText()).toMatch(/Not set[^]*My List\nNo items[^]*Penance\nNone/);
  expect([notifications.pending.size, notifications.tray.size]).toEqual([0, 0]);
  expect(dump()).toMatchObject({
    listItems: [],
    penances: [],
    journalEntries: [],
    confessionDates: [],
    drafts: [],
    settings: [{ historyEnabled: 0, lastConfessionMarkedAt: null }],
    entitlement: [{ unlocked: 1 }],
  });
  await tap('Journal');
  expect(visibleText()).toContain('No entries');
  expect(visibleText()).not.toContain('unsaved');
});

test('10. Unlocked user reinstalls: Restore unlocks; with the store unreachable it says so and stays free', async () => {
  store.complete();
  store.mood = 'throw';
  await launchWith();
  await tap('Settings', 'Restore purchase');
  expect(visibleText()).toContain('Store unavailable, try again later');
  expect(dump().entitlement).toEqual([]);

  store.mood = 'succeed';
  await tap('Restore purchase');
  expect(visibleText()).toContain('Lifetime unlock\nActive');
  await restart();
  await tap('Journal');
  expect(title()).toBe('Journal');
});

test('11. Free user, 7-day retention, item confessed 8 days ago: opening the app deletes it', async () => {
  await launchWith(async (app) => {
    await app.settings.setRetention('days7');
    for (const [days, words] of [
      [-8, BROTHER],
      [2, 'Six days ago'],
    ]) {
      skip(days * DAY);
      await app.addItem(words);
      await app.markAllConfessed();
    }
    expect(disk.holds(BROTHER)).toBe(true);
  });
  await tap('My List');
  expect(maskedRows()).toBe(1);
  expect(dump().listItems).toMatchObject([{ text: 'Six days ago' }]);
});

test('12. Airplane mode: every free feature works and no error appears', async () => {
  store.mood = 'throw';
  const seen = [];
  async function use(...names) {
    for (const name of names) {
      await tap(name);
      seen.push(visibleText());
    }
  }

  await launch();
  await use('Continue', 'Not set');
  await type('How many', '3');
  await use('Save', 'Prepare', 'Feeling anxious?', 'Back', 'Family');
  await use('Have I neglected someone who depends on me?', 'Add to my list');
  await write(BROTHER);
  await use('Save', 'Back', 'My List', 'Item 1', 'Confession Mode', 'Act of Contrition', 'Back');
  await holdDone();
  await use('Yes', 'Glory Be', 'Keep for 7 days', 'Save', 'Pray now', 'Amen', 'Close');
  expect(dump()).toMatchObject({
    listItems: [{ text: BROTHER, status: 'confessed' }],
    penances: [{ daysDone: 1 }],
  });
  await use('Settings', 'About', 'Back', 'Delete everything');
  await type('Type DELETE to confirm', 'DELETE');
  await use('Delete everything');

  expect(dump().listItems).toEqual([]);
  expect(seen.join('\n')).not.toMatch(/unavailable|try again|did not work|could not be/i);
  expect(store.contacts).toBe(0);
});
