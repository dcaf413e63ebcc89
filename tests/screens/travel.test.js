import { HOUR, MINUTE } from '@/domain/day';

import { at } from '../support/headless';
import {
  awayFor,
  becomes,
  happen,
  launchUnlocked,
  launchWith,
  pick,
  restart,
  settle,
  skip,
  tap,
  title,
  visibleText,
  write,
} from '../support/phone';
import { authentication } from '../support/standIns/authentication';
import { notifications } from '../support/standIns/notifications';
import { disk } from '../support/standIns/sqlite';
import { setAppState, system } from '../support/standIns/system';
import { flyTo } from '../support/travel';

const ROME = 'Europe/Rome';

async function beginPenance(fill) {
  await launchUnlocked(fill);
  await tap('Penance', 'Add penance');
  await write('A kindness');
}

test('New York to Rome: a daily 20:00 reminder is set for 20:00 there, and never for 02:00', async () => {
  await beginPenance();
  await tap('Each day', 'Remind me');
  await pick('Reminder time', '20:00');
  await tap('Save');
  notifications.everScheduled = [];
  const flight = flyTo(ROME);
  await awayFor(14 * HOUR);
  expect(notifications.everScheduled).toEqual([]);
  await flight.finishReload();
  expect(notifications.times()[0]).toBe(at('2027-01-07T20:00+01:00'));
  await awayFor(1000);
  expect(flight.reloads).toBe(1);
});

test('nothing is shown or swept by the old zone', async () => {
  await launchWith(async (app) => {
    await app.addItem('Confessed and kept');
    await app.settings.setRetention('days7');
    await app.confess('2027-01-06', 'keep');
  });
  const flight = flyTo('Pacific/Honolulu');
  await awayFor(9 * 24 * HOUR);
  expect(visibleText()).toBe('');
  expect(disk.holds('Confessed and kept')).toBe(true);
  await flight.finishReload();
  expect(disk.holds('Confessed and kept')).toBe(false);
});

test('the reload waits for a draft that is still being written', async () => {
  await beginPenance();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  disk.beforeStatement = () => held;
  await write('Two kindnesses');
  const flight = flyTo(ROME);
  await awayFor(HOUR);
  expect(flight.reloads).toBe(0);
  await happen(release);
  await flight.finishReload();
  expect(disk.holds('Two kindnesses')).toBe(true);
});

test('while a full disk cannot take a draft the app stays in use, and follows once it can', async () => {
  await beginPenance((app) => app.addItem('Alpha'));
  disk.setFull(true);
  await write('Two kindnesses');
  const flight = flyTo(ROME);
  await awayFor(HOUR);
  await tap('Cancel', 'Keep as a draft', 'My List', 'Item 1');
  expect(visibleText()).toContain('Alpha');
  await tap('Home');
  expect(visibleText()).toContain('This phone is in a new time zone');
  expect(flight.reloads).toBe(0);

  disk.setFull(false);
  await settle(2 * MINUTE);
  await flight.finishReload();
  expect(disk.holds('Two kindnesses')).toBe(true);
});

test('on a full disk, discarding typing that was never stored lets the app follow', async () => {
  await launchWith();
  disk.setFull(true);
  await tap('Add to my list');
  await write('Alpha');
  const flight = flyTo(ROME);
  await awayFor(HOUR);
  await tap('Cancel', 'Discard');
  await settle(MINUTE);
  expect(flight.reloads).toBe(1);
});

test('after a reload that fails the app still works, and tries again', async () => {
  await launchWith((app) => app.addItem('Alpha'));
  flyTo(ROME);
  system.onReload = () => Promise.reject(new Error('No activity'));
  await awayFor(HOUR);
  await settle(10);
  expect(visibleText()).toContain('could not follow the new time zone');
  await tap('My List', 'Item 1');
  expect(visibleText()).toContain('Alpha');
  const flight = flyTo(ROME);
  await settle(MINUTE);
  await flight.finishReload();
  expect(title()).toBe('Peace be with you');
});

test.each(['before', 'with'])(
  'a reminder tap that comes %s the return outlasts the reload, behind the lock, once',
  async (when) => {
    notifications.permission = 'granted';
    await launchUnlocked((app) => app.lock.setEnabled(true));
    await becomes('background');
    const flight = flyTo(ROME);
    skip(1000);
    if (when === 'before') await happen(notifications.tap);
    await happen(() => {
      setAppState('active');
      if (when === 'with') notifications.tap();
    });
    authentication.answer = 'cancel';
    await flight.finishReload();
    expect(visibleText()).toContain('The app is locked');
    authentication.answer = 'pass';
    await tap('Open');
    expect(title()).toBe('Penance');
    expect(notifications.times()).toEqual([]);
    await restart();
    expect(title()).toBe('Peace be with you');
  },
);

test('a zone that changes with the app in front is followed within a minute', async () => {
  await beginPenance();
  const flight = flyTo(ROME);
  await settle(MINUTE);
  await flight.finishReload();
  expect(disk.holds('A kindness')).toBe(true);
});

test('but it puts nobody out of Confession Mode', async () => {
  await launchWith();
  await tap('Confession Mode');
  const flight = flyTo(ROME);
  await settle(5 * MINUTE);
  expect(flight.reloads).toBe(0);
  expect(visibleText()).toContain('Bless me, Father');
});
