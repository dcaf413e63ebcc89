import { Linking } from 'react-native';

import { DAY, HOUR, MINUTE } from '@/domain/day';
import { momentOn } from '@/domain/reminderTime';

import { at, dump, seed } from '../../support/headless';
import {
  ANDROID,
  awayFor,
  confessFromTheMode,
  control,
  controls,
  happen,
  holdDone,
  kill,
  launch,
  launchUnlocked,
  launchWith,
  openPicker,
  pick,
  restart,
  settle,
  skip,
  tap,
  title,
  valueOf,
  visibleText,
  write,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';
import { pickers } from '../../support/standIns/picker';
import { system } from '../../support/standIns/system';

async function beginPenance() {
  await launchUnlocked();
  await tap('Penance', 'Add penance');
  await write('A kindness');
}

async function withReminderAtOne(change) {
  notifications.permission = 'granted';
  const newTime = momentOn('2027-01-06', '13:00');
  await launchUnlocked((app) =>
    app.addPenance({ text: 'A kindness', remind: true, newTime, ...change }),
  );
}

async function oneOClockComes() {
  await settle(HOUR);
  await happen(notifications.deliverDue);
}

describe('setting one', () => {
  test('it is off by default, and permission is asked only when it is turned on', async () => {
    await beginPenance();
    expect(control('Remind me')).not.toBeChecked();
    expect(notifications.requests).toEqual([]);
    await tap('Remind me');
    expect(notifications.requests).toEqual([
      { ios: expect.objectContaining({ allowBadge: false }) },
    ]);
  });

  test.each([
    ['In 1 hour', '2027-01-06T13:00'],
    ['This evening', '2027-01-06T19:00'],
    ['Tomorrow morning', '2027-01-07T09:00'],
  ])('"%s" is due at %s', async (preset, local) => {
    await beginPenance();
    await tap('Remind me', preset, 'Save');
    expect(notifications.times()).toEqual([at(local)]);
  });

  test('at 00:30 the morning is the coming one, and is named so', async () => {
    jest.setSystemTime(at('2027-01-07T00:30'));
    await beginPenance();
    await tap('Remind me');
    expect(controls('Tomorrow morning')).toEqual([]);
    await tap('This morning', 'Save');
    expect(notifications.times()).toEqual([at('2027-01-07T09:00')]);
  });

  test('a preset that is too near is not offered, and times follow a 24-hour phone', async () => {
    system.uses24Hours = true;
    jest.setSystemTime(at('2027-01-06T18:56'));
    await beginPenance();
    await tap('Remind me');
    expect(controls('This evening')).toEqual([]);
    await pick('Reminder day', '2027-02-20T12:00');
    await tap('Save');
    expect(visibleText()).toContain('Reminder on February 20, 2027 around 19:56');
  });

  test('the five minutes are checked at Save, and a reminder needs a penance', async () => {
    await beginPenance();
    await tap('Remind me');
    await pick('Reminder time', '2027-01-06T12:05');
    await settle(1000);
    await tap('Save');
    expect(visibleText()).toContain('too near. A reminder must be at least 5 minutes ahead');
    await tap('In 1 hour');
    await write('');
    await tap('Save');
    expect(visibleText()).toContain('A reminder needs a penance');
    expect(dump().penances).toEqual([]);
  });

  test('editing only the words never trips that rule', async () => {
    await withReminderAtOne();
    await settle(58 * MINUTE);
    await tap('Penance', 'Actions for penance', 'Edit');
    await write('Two kindnesses');
    await tap('Save');
    expect(title()).toBe('Penance');
    expect(notifications.times()).toEqual([at('2027-01-06T13:00')]);
  });

  test('the permission dialog outlasts the chosen time: the person is told, and nothing is dropped', async () => {
    let allow;
    notifications.answer = new Promise((resolve) => (allow = resolve));
    await beginPenance();
    await tap('Remind me');
    skip(2 * HOUR);
    await happen(() => allow('granted'));
    await tap('Save');
    expect(visibleText()).toContain('That time has gone by');
    expect(valueOf('In your own words')).toBe('A kindness');
    await tap('Tomorrow morning', 'Save');
    expect(notifications.times()).toEqual([at('2027-01-07T09:00')]);
  });

  test('New York, 13 March 2027, daily at 20:00: it is due at 20:00 on the 14th and the 15th', async () => {
    jest.setSystemTime(at('2027-03-13T10:00'));
    await beginPenance();
    await tap('Each day', 'Remind me');
    await pick('Reminder time', '2027-03-13T20:00');
    await tap('Save');
    expect(notifications.times().slice(0, 3)).toEqual(
      ['2027-03-13T20:00-05:00', '2027-03-14T20:00-04:00', '2027-03-15T20:00-04:00'].map(at),
    );
    expect(notifications.pending.size).toBe(7);
  });

  test('for a free user it is locked, opens Unlock, and returns to the draft', async () => {
    await launchWith();
    await tap('Penance', 'Add penance');
    await write('A kindness');
    await tap('Remind me', 'Buy');
    expect(valueOf('In your own words')).toBe('A kindness');
    expect(control('Remind me')).toBeChecked();
    await tap('Save');
    expect(notifications.pending.size).toBe(1);
  });

  test('back from Unlock without buying, it is still off', async () => {
    await launchWith();
    await tap('Penance', 'Add penance', 'Remind me', 'Back');
    expect(control('Remind me')).not.toBeChecked();
  });
});

describe('when the phone says no', () => {
  test('the notice links to settings, and goes on return from them', async () => {
    notifications.answer = 'denied';
    await beginPenance();
    await tap('Remind me', 'Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    notifications.permission = 'granted';
    await awayFor(5000);
    expect(visibleText()).not.toContain('Notifications are off');
    await tap('Save');
    expect(notifications.pending.size).toBe(1);
  });

  test('permission withdrawn later shows on the card, and the reminder returns with it', async () => {
    await withReminderAtOne();
    notifications.permission = 'denied';
    await awayFor(5000);
    await tap('Penance');
    expect(visibleText()).toContain('Notifications are off');
    await tap('Actions for penance', 'Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    notifications.permission = 'granted';
    await awayFor(5000);
    expect(notifications.times()).toEqual([at('2027-01-06T13:00')]);
  });

  test('if scheduling fails the penance is saved, the person is told, and it is tried again', async () => {
    await beginPenance();
    notifications.failing = true;
    await tap('Remind me', 'Save');
    await settle(10);
    expect(visibleText()).toContain('The penance is saved, but its reminder could not be set.');
    expect(visibleText()).toMatch(/A kindness\n.*\nThe reminder could not be set/);
    notifications.failing = false;
    await awayFor(5000);
    expect(visibleText()).toContain('Reminder today around 1:00 PM');
    expect(notifications.pending.size).toBe(1);
  });

  test('after a force stop, the next launch sets the alarm again', async () => {
    await withReminderAtOne();
    await kill();
    notifications.forceStop();
    await launch();
    await oneOClockComes();
    expect(notifications.tray.size).toBe(1);
  });
});

describe('when its time comes', () => {
  test('nothing is delivered: the penance still shows, and offers "Remind me again"', async () => {
    await withReminderAtOne();
    await awayFor(DAY);
    expect(visibleText()).toContain('Penance\nStill to do');
    await tap('Penance');
    expect(visibleText()).toContain('A kindness');
    await tap('Actions for penance', 'Remind me again', 'This evening');
    expect(notifications.times()).toEqual([at('2027-01-07T19:00')]);
  });

  test('"Another time" opens on one that is ahead, and Save alone sets it', async () => {
    await withReminderAtOne();
    await awayFor(2 * DAY);
    await tap('Penance', 'Actions for penance', 'Remind me again', 'Another time', 'Save');
    expect(notifications.times()).toEqual([at('2027-01-08T13:00')]);
  });

  test('a plain edit shows its real day, and a new time means today', async () => {
    await withReminderAtOne();
    await awayFor(2 * DAY);
    await tap('Penance', 'Actions for penance', 'Edit');
    const picker = await openPicker('Reminder day');
    // A system picker shows its minimum in place of a value below it, and reports no change.
    expect([pickers.shown(picker), pickers.bounds(picker)[0]]).toEqual([
      '2027-01-06',
      '2027-01-06',
    ]);
    await pick('Reminder time', '20:00');
    await tap('Save');
    expect(notifications.times()).toEqual([at('2027-01-08T20:00')]);
  });

  test.each([
    ['After Confession', []],
    ['the closing page', ['Glory Be', 'Save']],
    ['its Pray now', ['Glory Be', 'Save', 'Pray now']],
  ])('on %s, after the mode, it is shown', async (_, taps) => {
    await withReminderAtOne();
    await tap('Confession Mode');
    await confessFromTheMode();
    await tap(...taps);
    await oneOClockComes();
    expect(notifications.tray.size).toBe(1);
  });

  test.each([
    ['Mark done', ['Mark done']],
    ['deleting', ['Actions for penance', 'Delete', 'Delete']],
    ['turning it off', ['Actions for penance', 'Edit', 'Remind me', 'Save']],
  ])('%s leaves nothing pending or in the tray', async (_, taps) => {
    await withReminderAtOne({ days: 2 });
    await oneOClockComes();
    await awayFor(1000);
    expect(notifications.tray.size).toBe(1);
    await tap('Penance', ...taps);
    expect(notifications.tray.size).toBe(0);
    // Marking a daily penance settles only today.
    expect(notifications.pending.size).toBe(taps[0] === 'Mark done' ? 7 : 0);
  });

  test('a tap opens Penance, from another screen and from a cold start', async () => {
    await seed();
    notifications.tap();
    await launch();
    expect(title()).toBe('Penance');
    await restart();
    expect(title()).toBe('Peace be with you');
    await tap('Settings', 'About');
    await happen(notifications.tap);
    expect(title()).toBe('Penance');
  });

  test('in Confession Mode it makes no sound or banner, and a tap pulls nobody out', async () => {
    await withReminderAtOne();
    await tap('Confession Mode', 'Act of Contrition');
    await oneOClockComes();
    await happen(notifications.tap);
    expect([notifications.sounds, notifications.tray.size]).toEqual([0, 0]);
    expect(title()).toBe('Act of Contrition');
    await tap('Back');
    await holdDone();
    await tap('Not now');
    expect(title()).toBe('Peace be with you');
  });
});

async function beginReminder() {
  await launchUnlocked();
  await tap('Penance', 'Add penance');
  await write('A kindness');
  await tap('Remind me');
}

test('after one "Don’t allow", Settings says that they are off and links to the system', async () => {
  notifications.answer = 'denied';
  await beginReminder();
  await tap('Save', 'Home', 'Settings', 'Reminder permission, Notifications are off');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('turning it on again asks again only where the system still would', async () => {
  notifications.answer = 'denied';
  await beginReminder();
  await tap('Remind me', 'Remind me', 'Remind me', 'Remind me');
  expect(notifications.requests).toHaveLength(ANDROID ? 2 : 1);
  expect(visibleText()).toContain('Notifications are off');
});

test('a service that never answers does not hold up Save, or the reminder once it is back', async () => {
  await beginReminder();
  notifications.hanging = true;
  await tap('Save');
  await settle(15_000);
  expect(title()).toBe('Penance');
  await settle(15_000);
  expect(visibleText()).toMatch(/A kindness[^]*could not be set/);
  notifications.hanging = false;
  await awayFor(1000);
  expect(notifications.times()).toEqual([at('2027-01-06T13:00')]);
});

test('one that answers ten seconds late sets the reminder, with no complaint', async () => {
  await beginReminder();
  notifications.hanging = true;
  await tap('Save');
  await settle(10_000);
  await happen(notifications.answerLate);
  expect(title()).toBe('Penance');
  expect(notifications.times()).toEqual([at('2027-01-06T13:00')]);
  expect(visibleText()).not.toContain('could not');
});
