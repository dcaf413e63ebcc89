import { Platform } from 'react-native';

import { HOUR } from '@/domain/day';
import { createDeviceReminders } from '@/infrastructure/reminders/deviceReminders';
import { createDeviceReminders as createBrowserReminders } from '@/infrastructure/reminders/deviceReminders.web';

import { createMemoryReminders } from '../support/memoryReminders';
import { AndroidImportance, notifications } from '../support/standIns/notifications';

// Each gives its version, and the means to play the person and the system.
const VERSIONS = {
  phone: () => ({
    reminders: createDeviceReminders(),
    willAnswer: (answer) => (notifications.answer = answer),
    deliverDue: notifications.deliverDue,
    showing: () => [...notifications.tray.values()].map(({ content }) => content.body),
    tap: notifications.tap,
  }),

  memory() {
    const reminders = createMemoryReminders();
    return {
      reminders,
      willAnswer: (answer) => (reminders.state.answer = answer),
      deliverDue: reminders.deliverDue,
      showing: () => [...reminders.state.delivered.values()].map(({ body }) => body),
      tap: reminders.tap,
    };
  },

  browser() {
    const open = new Set();
    let answer = 'granted';
    global.focus = () => {};
    global.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (global.Notification.permission = answer);
      constructor(_, { body }) {
        open.add(Object.assign(this, { body, close: () => open.delete(this) }));
      }
    };
    return {
      reminders: createBrowserReminders(),
      willAnswer: (next) => (answer = next),
      deliverDue() {},
      showing: () => [...open].map(({ body }) => body),
      tap: () => [...open][0].onclick(),
    };
  },
};

describe.each(Object.keys(VERSIONS))('the Reminders contract: %s', (name) => {
  let version, reminders;
  const NOTHING = { pending: [], delivered: [] };

  async function hoursPass(hours) {
    await jest.advanceTimersByTimeAsync(hours * HOUR);
    await version.deliverDue();
  }

  async function scheduleIn(hours, id = 'a') {
    await reminders.requestPermission();
    return reminders.schedule(Date.now() + hours * HOUR, id);
  }

  beforeEach(() => {
    version = VERSIONS[name]();
    reminders = version.reminders;
  });

  test('permission is not granted until it is asked for', async () => {
    const cannotTell = name === 'phone' && Platform.OS === 'android';
    expect(await reminders.permission()).toBe(cannotTell ? 'denied' : 'undecided');
    expect(await reminders.schedule(Date.now() + HOUR, 'a')).toBeNull();
    expect(await reminders.requestPermission()).toBe('granted');
  });

  test('when denied, schedule gives null and sets nothing', async () => {
    version.willAnswer('denied');
    expect(await scheduleIn(1)).toBeNull();
    expect(await reminders.permission()).toBe('denied');
    expect(await reminders.list()).toEqual(NOTHING);
  });

  test('a reminder fires once, at its time, with the fixed words', async () => {
    expect(await scheduleIn(2)).toBe('a');
    await hoursPass(1);
    expect(await reminders.list()).toEqual({ pending: ['a'], delivered: [] });
    await hoursPass(1);
    expect(await reminders.list()).toEqual({ pending: [], delivered: ['a'] });
    await hoursPass(30);
    expect(version.showing()).toEqual(['A gentle reminder from the app']);
  });

  test('the same id replaces, and a month ahead is not fired early', async () => {
    await scheduleIn(1);
    await scheduleIn(30 * 24);
    await hoursPass(2);
    expect(await reminders.list()).toEqual({ pending: ['a'], delivered: [] });
  });

  test('a past time is rejected, not dropped', async () => {
    await expect(scheduleIn(-1)).rejects.toThrow('has passed');
  });

  test('cancel clears a pending one and one in the tray, and ignores an unknown id', async () => {
    await scheduleIn(1, 'a');
    await scheduleIn(2, 'b');
    await hoursPass(1);
    for (const id of ['a', 'b', 'c']) await reminders.cancel(id);
    await hoursPass(2);
    expect(await reminders.list()).toEqual(NOTHING);
    expect(version.showing()).toEqual([]);
  });

  test('it is silent when asked, and reports taps until listening stops', async () => {
    const listener = { onTap: jest.fn(), wantsSilence: jest.fn().mockReturnValueOnce(true) };
    const stop = reminders.listen(listener);
    await scheduleIn(1, 'a');
    await scheduleIn(2, 'b');
    await hoursPass(2);
    expect(version.showing()).toHaveLength(1);
    version.tap();
    stop();
    version.tap();
    expect(listener.onTap).toHaveBeenCalledTimes(1);
  });
});

describe('the phone version', () => {
  const reminders = createDeviceReminders();

  test('a late alarm stays listed, and an attempt to set it again does not drop it', async () => {
    Object.assign(notifications, { permission: 'granted', lateBy: HOUR });
    const due = Date.now() + HOUR;
    await reminders.schedule(due, 'a');
    jest.setSystemTime(due + HOUR / 2);
    await notifications.deliverDue();
    await expect(reminders.schedule(due, 'a')).rejects.toThrow('has passed');
    expect(await reminders.list()).toEqual({ pending: ['a'], delivered: [] });
    jest.setSystemTime(due + HOUR);
    await notifications.deliverDue();
    expect(await reminders.list()).toEqual({ pending: [], delivered: ['a'] });
  });

  if (Platform.OS === 'android') {
    test('a blocked channel, or notifications switched off, counts as denied', async () => {
      expect(await reminders.requestPermission()).toBe('granted');
      expect([...notifications.channels.values()]).toMatchObject([{ showBadge: false }]);
      notifications.permission = 'switchedOff';
      expect(await reminders.permission()).toBe('denied');
      notifications.permission = 'granted';
      notifications.channels.get('reminders').importance = AndroidImportance.NONE;
      expect(await reminders.permission()).toBe('denied');
    });
  } else {
    test('provisional permission counts as granted', async () => {
      notifications.permission = 'provisional';
      expect(await reminders.permission()).toBe('granted');
    });
  }
});
