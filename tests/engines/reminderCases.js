// The penance's day, and the reminders that are planned from it.
import { blankPenance } from '@/domain/penance';
import { dayBeingPrayed, penanceDay } from '@/domain/penanceDay';
import { planReminders } from '@/domain/reminderPlan';
import { acceptReminderTime, inOneHour, momentOn, reminderPresets } from '@/domain/reminderTime';

import { dateAfter } from './zones';

const MINUTE = 60_000;

const daily = (time, change) => ({
  ...blankPenance('id', '2027-01-01'),
  days: 9,
  reminder: { notificationId: 'n', time, notBefore: null },
  ...change,
});
const times = (penances, now) => () => planReminders(penances, now).upcoming.map(({ at }) => at);

export function reminderCases({ at, reading, changes }, check, refusalOf) {
  const run = (first, length, time) =>
    Array.from({ length }, (_, n) => at(`${dateAfter(first, n)}T${time}`));
  const noon = at('2027-01-06T12:00');

  for (const [local, day] of [
    ['2027-01-06T23:59', '2027-01-06'],
    ['2027-01-07T00:00', '2027-01-06'],
    ['2027-01-07T02:59', '2027-01-06'],
    ['2027-01-07T03:00', '2027-01-07'],
    ['2027-01-01T01:00', '2026-12-31'],
  ]) {
    check(`the penance day at ${local}`, () => penanceDay(at(local)), day);
  }
  check(
    'prayers under way at 03:00 have an hour',
    () => ['03:59', '04:00'].map((time) => dayBeingPrayed('2027-01-06', at(`2027-01-07T${time}`))),
    ['2027-01-06', '2027-01-07'],
  );

  const novena = [daily('20:00')];
  check('a novena has nine', times(novena, noon), run('2027-01-06', 9, '20:00'));
  check(
    'a time gone by begins tomorrow',
    times([daily('08:00')], noon),
    run('2027-01-07', 9, '08:00'),
  );
  const marked = { days: 3, daysDone: 1, markedOn: '2027-01-06' };
  check(
    'a short one has seven',
    times([daily('20:00', marked)], noon),
    run('2027-01-07', 7, '20:00'),
  );
  check(
    '01:00 is for the day before',
    times([daily('01:00', marked)], noon),
    run('2027-01-08', 7, '01:00'),
  );
  const ahead = { daysDone: 1, markedOn: '2031-01-06' };
  check(
    'a mark years ahead stops none',
    times([daily('20:00', ahead)], noon),
    run('2027-01-06', 8, '20:00'),
  );
  check('one that is late is still due', () => planReminders(novena, at('2027-01-06T20:02')).due, [
    `n.${at('2027-01-06T20:00')}`,
  ]);
  const long = ['09:00', '20:00'].map((time) => daily(time, { days: 40 }));
  check(
    'the soonest 60',
    times(long, noon),
    [...run('2027-01-06', 30, '20:00'), ...run('2027-01-07', 30, '09:00')].sort(),
  );

  check(
    'the presets',
    () => reminderPresets(noon + 30_000).map(({ moment }) => moment.at),
    ['2027-01-06T13:00', '2027-01-06T19:00', '2027-01-07T09:00'].map(at),
  );
  const accept = (time) => () => acceptReminderTime(momentOn('2027-01-06', time), noon).at;
  check('five minutes ahead', accept('12:05'), noon + 5 * MINUTE);
  check(
    'four minutes ahead',
    refusalOf(accept('12:04')),
    'That time is too near. A reminder must be at least 5 minutes ahead.',
  );

  for (const change of changes) {
    const date = reading(change).slice(0, 10);
    const first = dateAfter(date, -3);
    const before = at(`${first}T12:00`);
    check(`20:00 across ${date}`, times(novena, before), run(first, 9, '20:00'));
    check(`"In 1 hour" on ${date}`, () => inOneHour(change - 30 * MINUTE).at, change + 30 * MINUTE);

    // A time that the clocks skip or repeat still comes once that night.
    for (const time of ['23:30', '00:15', '01:45', '02:15', '03:30']) {
      const nights = Array.from({ length: 9 }, (_, n) => dateAfter(first, n));
      const nightOf = (instant) => reading(instant - 12 * 60 * MINUTE).slice(0, 10);
      const dates = () => times([daily(time)], before)().map(nightOf);
      check(`${time} across ${date}`, dates, nights);
    }

    const instants = Array.from({ length: 400 }, (_, n) => change + (n - 200) * 15 * MINUTE);
    const expected = (instant) => {
      const [day, time] = reading(instant).split('T');
      return dateAfter(day, time < '03:00' ? -1 : 0);
    };
    const wrong = () => instants.filter((one) => penanceDay(one) !== expected(one)).map(reading);
    check(`the penance day around ${date}`, wrong, []);
  }
}
