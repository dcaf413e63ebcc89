import { DAY } from '@/domain/day';

import { dump } from '../../support/headless';
import {
  ANDROID,
  awayFor,
  becomes,
  control,
  controls,
  happen,
  kill,
  launch,
  launchUnlocked,
  launchWith,
  maskedRows,
  restart,
  settle,
  skip,
  tap,
  title,
  visibleText,
} from '../../support/phone';
import { disk } from '../../support/standIns/sqlite';
import { store } from '../../support/standIns/store';

const UNAVAILABLE = 'Store unavailable, try again later';
const ACKNOWLEDGED = { token: 'token-1', isConsumable: false };
const isUnlocked = () => dump().entitlement[0]?.unlocked === 1;

async function buyWhileStoreIs(mood) {
  await launchWith();
  await tap('Prepare', 'Honesty');
  store.mood = mood;
  await tap('Buy');
}

test('the store is left alone until Unlock opens, and again once the purchase is settled', async () => {
  await launchWith();
  await awayFor(1000);
  expect(store.contacts).toBe(0);
  await tap('Prepare', 'Honesty');
  expect(visibleText()).toContain('$4.99');
  await tap('Buy');
  expect(title()).toBe('Examination');
  expect(store.finished).toEqual([ACKNOWLEDGED]);

  store.contacts = 0;
  await restart();
  await tap('Prepare', 'Honesty');
  expect(title()).toBe('Honesty');
  expect(store.contacts).toBe(0);
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['throw', UNAVAILABLE],
  ['pending', 'The purchase is waiting'],
])('a store that answers "%s" gets its message and unlocks nothing', async (mood, message) => {
  await buyWhileStoreIs(mood);
  expect(visibleText()).toContain(message);
  expect(isUnlocked()).toBe(false);
});

test.each([
  ['"Try again"', () => tap('Try again')],
  ['a return to the app', () => awayFor(5000)],
])('opened offline there is no Buy, and %s brings the price', async (_, retry) => {
  await launchWith();
  store.mood = 'throw';
  await tap('Journal');
  await retry();
  expect(visibleText()).toContain(UNAVAILABLE);
  expect(controls('Buy')).toEqual([]);
  store.mood = 'succeed';
  await retry();
  expect(visibleText()).toContain('$4.99, once');
  expect(visibleText()).not.toContain(UNAVAILABLE);
  await tap('Buy');
  expect(isUnlocked()).toBe(true);
});

test('a product that the store does not list is not offered', async () => {
  store.listsProduct = false;
  await launchWith();
  await tap('Journal');
  expect(visibleText()).toContain(UNAVAILABLE);
  expect(controls('Buy')).toEqual([]);
});

test('a slow price is waited for without Buy, and one that never comes is given up', async () => {
  await launchWith();
  store.mood = 'hang';
  await tap('Journal');
  expect(control('Getting the price')).toBeBusy();
  expect(controls('Buy')).toEqual([]);
  await settle(15_000);
  await tap('Try again');
  await settle(10_000);
  await happen(store.answerLate);
  expect(visibleText()).toContain('$4.99, once');
});

test('a silent store shows a spinner for 15 seconds, not counting time in its own sheet', async () => {
  await buyWhileStoreIs('silent');
  await settle(10_000);
  await becomes('inactive');
  await settle(60_000);
  await becomes('active');
  await settle(4000);
  expect(control('Buy')).toBeBusy();
  await settle(1000);
  expect(visibleText()).toContain(UNAVAILABLE);
  expect(control('Buy')).not.toBeBusy();
});

test('Restore times out too, and says when there is nothing to restore', async () => {
  await launchWith();
  await tap('Journal', 'Restore');
  expect(visibleText()).toContain('No purchase was found');
  store.mood = 'hang';
  await tap('Restore');
  await settle(15_000);
  expect(visibleText()).toContain(UNAVAILABLE);
});

test('dismissing the App Store’s sign-in is not blamed on the store', async () => {
  await launchWith();
  store.mood = 'cancel';
  await tap('Journal', 'Restore');
  expect(visibleText()).toContain(ANDROID ? 'No purchase was found' : 'Restore cancelled');
});

test('a purchase that completes 40 seconds after Buy unlocks and is acknowledged', async () => {
  await buyWhileStoreIs('silent');
  await settle(40_000);
  await happen(store.complete);
  expect(title()).toBe('Examination');
  expect(isUnlocked()).toBe(true);
  expect(store.finished).toEqual([ACKNOWLEDGED]);
});

test.each(['silent', 'pending'])(
  'a %s purchase that completes after a restart does too',
  async (mood) => {
    await buyWhileStoreIs(mood);
    await restart();
    await kill();
    store.complete();
    await launch();
    expect(dump().entitlement).toMatchObject([{ unlocked: 1, unfinishedSince: null }]);
    expect(store.finished).toEqual([ACKNOWLEDGED]);
  },
);

test('an acknowledgement that is lost is sent again at the next launch', async () => {
  store.lostAcknowledgements = 4;
  await buyWhileStoreIs('succeed');
  expect(isUnlocked()).toBe(true);
  expect(store.finished).toHaveLength(ANDROID ? 0 : 1);
  await restart();
  expect(store.finished).toEqual([ACKNOWLEDGED]);
});

test('with 90 days kept and a store that throws, the unlock and a 30-day-old item both stay', async () => {
  await launchUnlocked(async (app) => {
    await app.settings.setRetention('days90');
    skip(-30 * DAY);
    await app.addItem('Kept');
    await app.markAllConfessed();
  });
  await tap('Settings', 'Restore purchase');
  store.mood = 'throw';
  await tap('Restore purchase');
  await restart();
  await tap('My List');
  expect(isUnlocked()).toBe(true);
  expect(maskedRows()).toBe(1);
});

test('losing the unlock hides the journal and history, deletes neither, and keeps 7 days', async () => {
  await launchUnlocked(async (app) => {
    await app.settings.setRetention('untilDeleted');
    await app.history.changeDates({ historyEnabled: true });
    await app.confess('2027-01-01');
    await app.addEntry('', 'Still here');
  });
  await kill();
  disk.query('DELETE FROM entitlement');
  disk.format({ 'quiet-prep.db': disk.files()['quiet-prep.db'] });
  await launch();
  await tap('Journal');
  expect(title()).toBe('Unlock');
  await tap('Back', 'Settings');
  expect(control('Keep for 7 days')).toBeChecked();
  await tap('History');
  expect(title()).toBe('Unlock');
  expect(dump()).toMatchObject({ journalEntries: [{}], confessionDates: [{}] });
});
