import { MINUTE } from '@/domain/day';
import { nativeOptions } from '@/presentation/components/picker/nativeOptions';

import { at } from '../../support/headless';
import {
  ANDROID,
  becomes,
  happen,
  launchUnlocked,
  openPicker,
  pick,
  settle,
  tap,
  title,
  visibleText,
  wholeTree,
  write,
} from '../../support/phone';
import { authentication } from '../../support/standIns/authentication';
import { notifications } from '../../support/standIns/notifications';
import { pickers } from '../../support/standIns/picker';
import { emitAppEvent, system } from '../../support/standIns/system';

async function beginReminder(fill) {
  await launchUnlocked(fill);
  await tap('Penance', 'Add penance');
  await write('A kindness');
  await tap('Remind me');
}

/** Hermes carries today's offset back through the years, as an engine in a fixed zone does. */
function live(phoneZone, engineZone) {
  system.zone = phoneZone;
  global.setTimeZone(engineZone);
}

test.each([
  ['Europe/Istanbul', 'Etc/GMT-3', '+03:00'],
  ['America/Cancun', 'Etc/GMT+5', '-05:00'],
  ['Asia/Kathmandu', 'Asia/Kathmandu', '+05:45'],
  ['America/St_Johns', 'America/St_Johns', '-03:30'],
])('in %s, picking 20:00 shows and sets 20:00', async (phoneZone, engineZone, offset) => {
  live(phoneZone, engineZone);
  await beginReminder();
  await pick('Reminder day', '2027-01-09');
  await pick('Reminder time', '20:00');
  const picker = await openPicker('Reminder time');
  expect(pickers.shown(picker)).toBe('20:00');
  await happen(() => pickers.cancel('time'));
  await tap('Save');
  expect(notifications.times()).toEqual([at(`2027-01-09T20:00${offset}`)]);
});

test.each([
  ['Pacific/Apia', 'Etc/GMT-13', '2027-01-07'],
  ['America/Los_Angeles', 'America/Los_Angeles', '2027-01-06'],
  ['Asia/Kolkata', 'Asia/Kolkata', '2027-01-06'],
])('in %s a day of any year is itself, and so are the bounds', (phoneZone, engineZone, today) => {
  live(phoneZone, engineZone);
  const onChange = jest.fn();
  const options = (props) => nativeOptions({ mode: 'date', onChange, ...props }, Date.now());
  const picker = options({ value: '2005-06-01', latest: today });
  expect(pickers.shown(picker)).toBe('2005-06-01');
  pickers.choose(picker, '1998-03-29');
  expect(onChange.mock.calls).toEqual([['1998-03-29']]);
  const onlyToday = options({ value: today, earliest: today, latest: today });
  expect(pickers.bounds(onlyToday)).toEqual([today, today]);
});

test('in Sydney on 1 October 2028, the minimum is in one month by either of that day’s offsets', () => {
  live('Australia/Sydney', 'Australia/Sydney');
  for (const time of ['00:30', '15:00']) {
    const props = { mode: 'date', value: '2028-10-01', earliest: '2028-10-01' };
    const { minimumDate } = nativeOptions(props, at(`2028-10-01T${time}`));
    for (const timeZone of ['Australia/Sydney', 'Etc/GMT-10', 'Etc/GMT-11']) {
      expect(minimumDate.toLocaleDateString('sv', { timeZone })).toBe('2028-10-01');
    }
  }
});

if (ANDROID) {
  const withLock = (app) => app.lock.setEnabled(true);

  /** The dialog holds the focus, so the app comes back resumed and without it. */
  async function leaveAndReturn(ms) {
    await becomes('background');
    jest.setSystemTime(Date.now() + ms);
    await happen(() => emitAppEvent('active'));
  }

  test.each([
    ['chosen', (picker) => pickers.choose(picker, '2027-01-09'), '2027-01-09T13:00'],
    ['cancelled', () => pickers.cancel('date'), '2027-01-06T13:00'],
  ])('a dialog left open for ten minutes, then %s, gives the form back', async (_, end, due) => {
    await beginReminder(withLock);
    const picker = await openPicker('Reminder day');
    jest.setSystemTime(Date.now() + 10 * MINUTE);
    await happen(() => end(picker));
    expect(system.focused).toBe(true);
    expect(visibleText()).not.toContain('The app is locked');
    await tap('Save');
    expect(notifications.times()).toEqual([at(due)]);
  });

  test('the lock closes the dialog, and an answer already on its way changes nothing', async () => {
    await beginReminder(withLock);
    const picker = await openPicker('Reminder day');
    authentication.answer = 'cancel';
    await leaveAndReturn(3 * MINUTE);
    expect(pickers.dialogs.size).toBe(0);
    expect(visibleText()).toContain('The app is locked');
    await happen(() => pickers.choose(picker, '2027-01-09'));
    authentication.answer = 'pass';
    await tap('Open', 'Save');
    expect(notifications.times()).toEqual([at('2027-01-06T13:00')]);
  });

  test('a form that goes while the app is away closes its dialog on the return', async () => {
    await beginReminder();
    await openPicker('Reminder time');
    await becomes('background');
    system.zone = 'Europe/Rome';
    system.onReload = jest.fn(async () => {});
    await happen(notifications.tap);
    expect(wholeTree()).not.toContain('A kindness');
    await happen(() => emitAppEvent('active'));
    expect(pickers.dialogs.size).toBe(0);
    expect(system.onReload).toHaveBeenCalledTimes(1);
  });

  test('a dialog that cannot open says so, and opens the next time', async () => {
    await beginReminder();
    pickers.failing = true;
    await tap('Reminder day');
    await settle(10);
    expect(visibleText()).toContain('The picker could not be opened');
    pickers.failing = false;
    await pick('Reminder day', '2027-01-09');
    await tap('Save');
    expect(title()).toBe('Penance');
    expect(notifications.times()).toEqual([at('2027-01-09T13:00')]);
  });
}
