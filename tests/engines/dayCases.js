// Days, the time since the last confession, estimates, cleanup, blank text and dates in words.
import { planCleanup } from '@/domain/cleanup';
import { confessionForm } from '@/domain/confession';
import * as day from '@/domain/day';
import { acceptEstimate, estimatedDay } from '@/domain/estimate';
import { changeMadeAt } from '@/domain/list';
import { expiryDay } from '@/domain/retention';
import { daysSince, sinceLastSentence } from '@/domain/sinceLast';
import { characterCount, cleanText } from '@/domain/text';
import { clockReading, dateWords } from '@/presentation/format';

import { dateAfter } from './zones';

const YEAR = Array.from({ length: 365 }, (_, n) => dateAfter('2027-01-01', n));
/** Before and after the changes of standard offset in the zones that have had one. */
const PAST = ['1985-06-15', '2001-01-10', '2011-10-02', '2016-09-07', '2022-10-30', '2024-10-06'];
const since = (date, today) => daysSince(date, null, today);

export function dayCases({ at, reading, changes }, check, refusalOf) {
  const around = changes.flatMap((change) => [-61, -1, 0, 61].map((n) => change + n * 60_000));
  for (const instant of [at('2027-01-06T23:59'), at('2027-07-01T00:00'), ...around]) {
    const read = () => `${day.dayOf(instant)}T${day.clockTimeOf(instant)}`;
    check(`the clock at ${new Date(instant).toISOString()}`, read, reading(instant));
  }

  const everyDay = (name, actual, expected) =>
    check(name, () => YEAR.filter((date, n) => actual(date) !== expected(date, n)), []);
  everyDay(
    '20:00 on every day',
    (date) => day.instantOf(date, '20:00'),
    (date) => at(`${date}T20:00`),
  );
  everyDay(
    'the day after every day',
    (date) => day.shiftDay(date, 1),
    (date) => dateAfter(date, 1),
  );
  everyDay(
    'the day before every day',
    (date) => day.shiftDay(date, -1),
    (date) => dateAfter(date, -1),
  );
  everyDay(
    'days into the year',
    (date) => day.daysBetween('2027-01-01', date),
    (_, n) => n,
  );
  everyDay(
    'a week before every day, as an estimate',
    (date) => estimatedDay({ value: 1, unit: 'weeks', enteredOn: date }, date),
    (date) => dateAfter(date, -7),
  );
  const weekdays = 'Friday Saturday Sunday Monday Tuesday Wednesday Thursday'.split(' ');
  everyDay('every weekday', dateWords(false).weekday, (_, n) => weekdays[n % 7]);

  for (const date of PAST) {
    const days = (Date.parse('2027-01-06') - Date.parse(date)) / 86_400_000;
    check(`days since ${date}`, () => since(date, '2027-01-06'), days);
    check(`the day after ${date}`, () => day.shiftDay(date, 1), dateAfter(date, 1));
  }
  const dates = ['2028-02-29', '2027-02-29', '2027-13-01', '0027-01-06', '2027-1-6', ''];
  check('what is a date', () => dates.filter(day.isDay), ['2028-02-29']);
  check(
    'one day ahead is travel, and two a wrong clock',
    () => day.latestCredibleDay(['2027-01-01', '2027-01-07', '2027-01-08'], '2027-01-06'),
    '2027-01-07',
  );

  for (const [date, words] of [
    ['2027-04-09', '1 day'],
    ['2027-03-28', '13 days'],
    ['2027-03-27', '2 weeks'],
    ['2027-02-24', '6 weeks'],
    ['2027-01-16', '3 months'],
    ['2001-01-10', '26 years'],
  ]) {
    const sentence = () => sinceLastSentence(since(date, '2027-04-10'));
    check(`since ${date}`, sentence, `About ${words} since your last confession`);
  }

  for (const [value, unit, enteredOn, date] of [
    [1, 'months', '2027-03-31', '2027-02-28'],
    [26, 'years', '2027-01-10', '2001-01-10'],
    [100, 'years', '2027-07-01', '1927-07-01'],
    [3, 'weeks', '2031-01-06', '2027-11-10'],
  ]) {
    const estimate = () => estimatedDay({ value, unit, enteredOn }, '2027-12-01');
    check(`${value} ${unit} from ${enteredOn}`, estimate, date);
  }
  const typed = (value) => acceptEstimate({ value, unit: 'weeks' }, '2027-01-06').value;
  check('digits', () => [' 12\u00a0', '１２', '١٢', '१२'].map(typed), [12, 12, 12, 12]);
  check(
    'too long ago',
    refusalOf(() => typed('5201')),
    'That is too long ago. The most is 5,200 weeks.',
  );

  const changed = ['2027-01-02T23:59', '2027-01-03T00:00', '2031-01-06T12:00'];
  function staying() {
    const rows = changed.map((local) => ({ id: local, ...changeMadeAt(at(local)) }));
    const facts = {
      rows,
      today: '2027-01-05',
      lastConfession: null,
      itemMarks: {},
      unreadableIds: [],
    };
    const form = { ...confessionForm('home', 'days7', facts, new Set()), day: '2027-01-02' };
    return planCleanup(form, facts).map((row) => row.reasonToStay);
  }
  check('changed after the day', staying, [null, 'changedAfterTheDay', null]);
  check('kept for a week', () => expiryDay({ confessedAt: at(changed[0]) }, 'days7'), '2027-01-09');

  const blanks = [' \n\t', '\u00a0\u200b\ufeff', '\u3164\u2800', '\udb40\udc20\ufe0f', '\0'];
  check('blank text', () => blanks.map(cleanText), ['', '', '', '', '']);
  check('text as typed', () => cleanText(' 祈り\0\n👨‍👩‍👧 '), '祈り\n👨‍👩‍👧');
  check('an emoji counts once', () => characterCount('🙏'.repeat(300)), 300);

  check(
    'dates in words',
    () => [false, true].map((dayFirst) => dateWords(dayFirst).inFull('2027-03-14')),
    ['March 14, 2027', '14 March 2027'],
  );
  const near = ['2027-03-13', '2027-03-14', '2027-03-15'];
  const inWords = (how) => () => near.map((date) => dateWords(false)[how](date, '2027-03-14'));
  check('nearby days', inWords('onDay'), ['yesterday', 'today', 'tomorrow']);
  check('past days', inWords('onPastDay'), ['yesterday', 'today', 'on March 15, 2027']);
  check('the 12-hour clock', () => ['00:05', '12:00'].map((time) => clockReading(time, false)), [
    '12:05 AM',
    '12:00 PM',
  ]);
}
