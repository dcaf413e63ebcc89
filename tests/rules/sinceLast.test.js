import { selectDaysSince } from '@/application/selectors';
import { dayOf, shiftDay } from '@/domain/day';
import { acceptEstimate } from '@/domain/estimate';
import { daysSince, sinceLastSentence } from '@/domain/sinceLast';

import { at } from '../support/headless';

const TODAY = '2027-01-06';

test.each([
  [1, '1 day'],
  [2, '2 days'],
  [13, '13 days'],
  [14, '2 weeks'],
  [17, '2 weeks'],
  [18, '3 weeks'],
  [45, '6 weeks'],
  [83, '12 weeks'],
  [84, '3 months'],
  [365, '12 months'],
  [729, '24 months'],
  [730, '2 years'],
  [913, '2 years'],
  [914, '3 years'],
])('%i days is about %s', (days, words) => {
  const since = daysSince(shiftDay(TODAY, -days), null, TODAY);
  expect(sinceLastSentence(since)).toBe(`About ${words} since your last confession`);
});

test.each([TODAY, '2027-01-07'])('%s, which is not in the past, says today', (day) => {
  expect(sinceLastSentence(daysSince(day, null, TODAY))).toBe('Your last confession was today');
});

test.each([
  ['America/New_York', '2027-03-01', '2027-03-15T00:00', 14],
  ['America/New_York', '2027-03-01', '2027-03-14T23:59', 13],
  ['America/New_York', '2027-10-25', '2027-11-07T23:59', 13],
  ['America/Santiago', '2027-09-05', '2027-09-06T00:00', 1],
  ['Pacific/Kiritimati', '2027-01-05', '2027-01-05T23:59:59', 0],
  ['Pacific/Kiritimati', '2027-01-05', '2027-01-06T00:00', 1],
])('in %s, from %s to %s is %i calendar days', (zone, day, local, days) => {
  global.setTimeZone(zone);
  expect(daysSince(day, null, dayOf(at(local)))).toBe(days);
});

test('the later of the history date and the last confession counts, and either beats an estimate', () => {
  const days = (settings, recentDates) =>
    selectDaysSince({
      now: at(`${TODAY}T12:00`),
      entitlement: { unlocked: true },
      settings: { historyEnabled: true, manualEstimate: null, ...settings },
      recentDates,
    });
  expect(days({ lastConfessionMarkedAt: '2027-01-01' }, ['2027-01-04'])).toBe(2);
  expect(days({ lastConfessionMarkedAt: '2027-01-05' }, ['2027-01-04'])).toBe(1);
  const manualEstimate = { value: 3, unit: 'weeks', enteredOn: '2026-12-23' };
  expect(days({ manualEstimate }, ['2027-01-04'])).toBe(2);
  expect(days({ manualEstimate }, [])).toBe(35);
  expect(days({}, [])).toBeNull();
});

test.each(['12', ' 12 ', '012', '+12', '12\u00a0', '１２', '١٢', '۱۲'])(
  '%j is an estimate of 12',
  (value) => {
    expect(acceptEstimate({ value, unit: 'weeks' }, TODAY).value).toBe(12);
  },
);

test.each([
  ['', 'in digits'],
  ['1e2', 'in digits'],
  ['3 weeks', 'in digits'],
  ['2,5', 'whole number'],
  ['5201', '5,200 weeks'],
])('%j is refused', (value, cause) => {
  expect(() => acceptEstimate({ value, unit: 'weeks' }, TODAY)).toThrow(cause);
});
