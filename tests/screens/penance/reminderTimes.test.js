import { HOUR, MINUTE } from '@/domain/day';
import { momentOn } from '@/domain/reminderTime';

import { at } from '../../support/headless';
import {
  awayFor,
  control,
  controls,
  happen,
  launchUnlocked,
  pick,
  restart,
  returnAt,
  tap,
  visibleText,
  write,
} from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';
import { flyTo } from '../../support/travel';

async function openWith(time, days) {
  notifications.permission = 'granted';
  const newTime = momentOn('2027-01-06', time);
  await launchUnlocked((app) => app.addPenance({ text: 'A psalm', days, remind: true, newTime }));
  await tap('Penance');
}

async function beginPenance() {
  await launchUnlocked();
  await tap('Penance', 'Add penance', 'Hail Mary');
}

describe('an alarm that is half an hour late', () => {
  async function atTwoPastOne(days) {
    notifications.lateBy = 30 * MINUTE;
    await openWith('13:00', days);
    await returnAt('2027-01-06T13:02');
  }

  async function arrivalsByThree() {
    for (const time of ['13:30', '14:00', '15:00']) {
      await returnAt(`2027-01-06T${time}`);
      await happen(notifications.deliverDue);
    }
    return notifications.sounds;
  }

  test.each([1, 9])(
    'of %i days, it comes once, after a return, a restart and an edit',
    async (days) => {
      await atTwoPastOne(days);
      await restart();
      await tap('Penance', 'Actions for penance', 'Edit');
      await write('Two psalms');
      await tap('Save');
      expect(await arrivalsByThree()).toBe(1);
    },
  );

  test('it comes although its daily time was chosen again', async () => {
    await atTwoPastOne(9);
    await tap('Actions for penance', 'Edit', 'Evening');
    await pick('Reminder time', '13:00');
    await tap('Save');
    expect(await arrivalsByThree()).toBe(1);
  });

  test.each([
    [1, ['Mark done']],
    [9, ['Mark done']],
    [9, ['Actions for penance', 'Edit', 'Bedtime', 'Save']],
    [1, ['Actions for penance', 'Remind me again', 'This evening']],
  ])('of %i days, it is no longer wanted after %j', async (days, taps) => {
    await atTwoPastOne(days);
    await tap(...taps);
    expect(await arrivalsByThree()).toBe(0);
  });
});

describe('a daily reminder', () => {
  test('moved from 9:00 to 20:00 at 9:30, with today unmarked, it comes tonight', async () => {
    jest.setSystemTime(at('2027-01-06T08:00'));
    await openWith('09:00', 9);
    await returnAt('2027-01-06T09:30');
    await tap('Actions for penance', 'Edit');
    await pick('Reminder time', '20:00');
    await tap('Save');
    expect(visibleText()).toContain('each day around 8:00 PM, next one today');
    expect(notifications.times().slice(0, 2)).toEqual(
      ['2027-01-06T20:00', '2027-01-07T20:00'].map(at),
    );
  });

  test('it asks for no day, and set for 8:00 at 15:00 it begins tomorrow', async () => {
    jest.setSystemTime(at('2027-01-06T15:00'));
    await beginPenance();
    await tap('Each day', 'Remind me');
    expect(controls('Reminder day')).toEqual([]);
    await pick('Reminder time', '08:00');
    expect(visibleText()).toContain('each day around 8:00 AM, next one tomorrow');
    await tap('Save');
    expect(notifications.times()[0]).toBe(at('2027-01-07T08:00'));
  });

  test.each([
    ['3 days', 7, '2027-01-12T22:00'],
    ['9 days', 9, '2027-01-14T22:00'],
    ['30 days', 30, '2027-02-04T22:00'],
  ])('for %s it is set %i times', async (length, count, last) => {
    await beginPenance();
    await tap('Each day', length, 'Remind me', 'Bedtime', 'Save');
    expect([notifications.pending.size, notifications.times().at(-1)]).toEqual([count, at(last)]);
  });

  test.each([[['Each day', 'Remind me']], [['Remind me', 'Each day']]])(
    'after %j it starts on Evening',
    async (taps) => {
      await beginPenance();
      await tap(...taps);
      expect(control('Evening')).toBeChecked();
      await tap('Save');
      expect(notifications.times()[0]).toBe(at('2027-01-06T19:00'));
    },
  );

  test('one at 02:30 comes once on the night that the clocks skip it, with the app opened at 03:01', async () => {
    jest.setSystemTime(at('2027-03-13T12:00'));
    await openWith('02:30', 9);
    for (const time of ['03:01', '03:31', '12:00']) {
      await returnAt(`2027-03-14T${time}`);
      await happen(notifications.deliverDue);
    }
    expect(notifications.sounds).toBe(1);
    expect(notifications.times()[0]).toBe(at('2027-03-15T02:30'));
  });

  test('one at 01:00 belongs to the day before, and is settled by that day’s mark', async () => {
    await openWith('01:00', 9);
    expect(notifications.times()[0]).toBe(at('2027-01-07T01:00'));
    await tap('Mark done');
    expect(notifications.times()[0]).toBe(at('2027-01-08T01:00'));
  });
});

describe('a draft saves the reminder that it shows', () => {
  test('after a flight', async () => {
    await beginPenance();
    await tap('Remind me', 'Tomorrow morning');
    const flight = flyTo('Europe/Rome');
    await awayFor(8 * HOUR);
    await flight.finishReload();
    await tap('Penance', 'Open the draft');
    expect(visibleText()).toContain('Reminder today around 3:00 PM');
    await tap('Save');
    expect(notifications.times()).toEqual([at('2027-01-07T15:00+01:00')]);
  });
});
