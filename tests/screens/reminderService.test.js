// The phone's notification service refusing, hanging and answering late.
import { Linking } from 'react-native';

import { at } from '../support/headless';
import {
  ANDROID,
  awayFor,
  happen,
  launchUnlocked,
  settle,
  tap,
  title,
  visibleText,
  write,
} from '../support/phone';
import { notifications } from '../support/standIns/notifications';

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
