import { DAY } from '@/domain/day';

import { dump } from '../../support/headless';
import {
  ANDROID,
  awayFor,
  control,
  launchUnlocked,
  launchWith,
  skip,
  tap,
  title,
  type,
  visibleText,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';

describe('retention', () => {
  test('the longer periods open Unlock for a free user', async () => {
    await launchWith();
    await tap('Settings', 'Keep for 7 days', 'Keep for 30 days');
    expect(title()).toBe('Unlock');
    expect(dump().settings[0].retention).toBe('days7');
  });

  test('shortening it says how many items will go before it applies', async () => {
    await launchUnlocked(async (app) => {
      await app.settings.setRetention('days90');
      for (const days of [-40, 30]) {
        skip(days * DAY);
        await app.addItem('Kept');
        await app.markAllConfessed();
      }
    });
    await tap('Settings', 'Keep for 30 days');
    expect(visibleText()).toContain('1 confessed item will be deleted now');
    await tap('Cancel');
    expect(control('Keep for 90 days')).toBeChecked();
    await tap('Keep for 30 days', 'Delete 1 item');
    expect(dump().listItems).toHaveLength(1);
  });
});

test('the reminder permission is shown as it stands', async () => {
  await launchWith();
  await tap('Settings');
  expect(visibleText()).toContain(
    ANDROID ? 'Notifications are off' : 'You are asked when you turn on a reminder',
  );
  notifications.permission = 'denied';
  await awayFor(1000);
  expect(control('Reminder permission, Notifications are off')).toBeEnabled();
});

test('Delete everything refuses a wrong word, takes any case, and turns the lock off', async () => {
  await launchWith(async (app) => {
    await app.addItem('Alpha');
    await app.lock.setEnabled(true);
  });
  await tap('Settings', 'Delete everything');
  expect(visibleText()).toContain('turns the app lock off');
  await type('Type DELETE to confirm', 'DELET');
  await tap('Delete everything');
  expect(visibleText()).toContain('Type the word DELETE to confirm. Nothing was deleted.');
  expect(dump().listItems).toHaveLength(1);
  await type('Type DELETE to confirm', ' Delete ');
  await tap('Delete everything');
  expect(dump()).toMatchObject({ listItems: [], settings: [{ appLock: 0 }] });
});

test('the purchase says that history is off until it is turned on', async () => {
  await launchWith();
  await tap('Settings', 'History', 'Buy');
  expect(visibleText()).toContain('Thank you. History is off until you turn it on in Settings.');
});
