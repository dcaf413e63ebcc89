import { DAY, HOUR, MINUTE } from '@/domain/day';
import { blankPenance, placeOn, prayersAreDone } from '@/domain/penance';
import { applyPenanceForm } from '@/domain/penanceForm';
import { planReminders } from '@/domain/reminderPlan';
import { inOneHour, momentAt, momentOn } from '@/domain/reminderTime';

import { at, form } from '../support/headless';

let ids = 0;
const edit = (change, stored) =>
  applyPenanceForm(
    { ...blankPenance('id', '2027-01-06'), ...stored },
    form({ text: 'Words', ...change }),
    Date.now(),
    `n${ids++}`,
  );
const reminded = (ahead, days = 1) =>
  edit({ days, remind: true, newTime: momentAt(Date.now() + ahead) });

test('exactly five minutes ahead is enough, and a millisecond less is not', () => {
  expect(reminded(5 * MINUTE).reminder.at).toBe(at('2027-01-06T12:05'));
  expect(() => reminded(5 * MINUTE - 1)).toThrow('at least 5 minutes');
});

test.each([
  [{ days: 41 }, {}, '2 to 40 days'],
  [{ prayers: { decade: 21 } }, {}, 'up to 20'],
  [{ remind: true, newTime: momentOn('', '09:00') }, {}, 'both a day and a time'],
  [{ days: 9, remind: true, newTime: momentOn('2027-01-06', '') }, {}, 'needs a time'],
])('%j is refused', (change, stored, cause) => {
  expect(() => edit(change, stored)).toThrow(cause);
});

test('turning "Each day" on keeps a reminder’s clock time, and turning it off its next one', () => {
  const daily = edit({ days: 9, remind: true }, reminded(8 * DAY - HOUR));
  expect(daily.reminder).toMatchObject({ time: '11:00', notBefore: null });
  expect(edit({ remind: true }, daily).reminder.at).toBe(at('2027-01-07T11:00'));
});

test('an edit keeps what was prayed, and one that cuts the prayers to that finishes them', () => {
  const stored = { prayers: { hailMary: 5 }, place: { day: '2027-01-05', said: { hailMary: 4 } } };
  const after = (hailMary) => edit({ prayers: { hailMary } }, stored);
  expect(placeOn(after(7), '2027-01-06').said).toEqual({ hailMary: 4 });
  expect([7, 4, 2].map((count) => prayersAreDone(after(count), '2027-01-06'))).toEqual([
    false,
    true,
    true,
  ]);
});

test.each([9, 1])('an edit to %i days does not bring back yesterday’s place', (days) => {
  const prayers = { hailMary: 5 };
  const stored = { prayers, days: 9, place: { day: '2027-01-05', said: { hailMary: 4 } } };
  expect(placeOn(edit({ prayers, days }, stored), '2027-01-06').said).toEqual({});
});

test('"In 1 hour" is an hour even while the clocks go back', () => {
  const now = at('2027-11-07T01:30-04:00');
  expect(inOneHour(now).at).toBe(now + HOUR);
});

test('after travel a daily reminder keeps its clock time, and a single one its instant', () => {
  const penances = [reminded(8 * HOUR), reminded(8 * HOUR, 5)];
  global.setTimeZone('Europe/Rome');
  const [single, daily] = planReminders(penances, Date.now()).upcoming;
  expect([single.at, daily.at]).toEqual(
    ['2027-01-06T20:00-05:00', '2027-01-06T20:00+01:00'].map(at),
  );
});

test('at most 60 are pending: single ones first, however far off, then the soonest', () => {
  const daily = Array.from({ length: 19 }, (_, n) => reminded(HOUR + n * MINUTE, 30));
  const { upcoming } = planReminders([...daily, reminded(90 * DAY)], Date.now());
  expect(upcoming).toHaveLength(60);
  expect(upcoming[0].at).toBe(Date.now() + 90 * DAY);
  expect(upcoming[59].at).toBe(at('2027-01-09T13:01'));
});
