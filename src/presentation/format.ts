import { daysBetween, instantOf, type ClockTime, type Day } from '@/domain/day';

// The app is in English, so only the order follows the region. `Intl` would translate the names.
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_FIRST = 'US CA PH PR GU AS VI MP UM FM MH PW'.split(' ');
const YEAR_FIRST = 'CN JP KR KP TW HU LT MN'.split(' ');

const NEARBY: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export interface DateWords {
  weekday(day: Day): string;
  /** "Sunday, March 14" or "Sunday 14 March". */
  withWeekday(day: Day): string;
  /** "March 14, 2027" or "14 March 2027". */
  inFull(day: Day): string;
  /** For the middle of a sentence: "tomorrow", or "on March 14, 2027". */
  onDay(day: Day, today: Day): string;
  /** The same for what has already happened, which after travel can be dated ahead of today. */
  onPastDay(day: Day, today: Day): string;
}

export function dateWords(region: string | null): DateWords {
  const yearFirst = YEAR_FIRST.includes(region ?? '');
  const monthFirst = yearFirst || region === null || MONTH_FIRST.includes(region);

  function monthAndDay(day: Day): string {
    const [month, date] = [MONTHS[Number(day.slice(5, 7)) - 1], Number(day.slice(8))];
    return monthFirst ? `${month} ${date}` : `${date} ${month}`;
  }

  function inFull(day: Day): string {
    const year = day.slice(0, 4);
    if (yearFirst) return `${year} ${monthAndDay(day)}`;
    return `${monthAndDay(day)}${monthFirst ? ',' : ''} ${year}`;
  }

  const weekday = (day: Day): string => WEEKDAYS[new Date(instantOf(day, '12:00')).getDay()] ?? '';
  const onDay = (day: Day, today: Day): string =>
    NEARBY[daysBetween(today, day)] ?? `on ${inFull(day)}`;

  return {
    weekday,
    inFull,
    onDay,
    withWeekday: (day) => `${weekday(day)}${monthFirst ? ',' : ''} ${monthAndDay(day)}`,
    onPastDay: (day, today) => (day > today ? `on ${inFull(day)}` : onDay(day, today)),
  };
}

export function clockReading(time: ClockTime, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
