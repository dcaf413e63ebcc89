import { sub } from 'date-fns/sub';

import { dayOf, daysBetween, isFromWrongClock, noonOf, type Day } from './day';
import { Refusal } from './refusal';
import { visibleCharacters } from './text';

export const ESTIMATE_UNITS = {
  weeks: { label: 'Weeks', days: 7, most: 5200, limit: 'The most is 5,200 weeks.' },
  months: { label: 'Months', days: 365.25 / 12, most: 1200, limit: 'The most is 1,200 months.' },
  years: { label: 'Years', days: 365.25, most: 100, limit: 'The most is 100 years.' },
} as const;

export type EstimateUnit = keyof typeof ESTIMATE_UNITS;

export interface ManualEstimate {
  value: number;
  unit: EstimateUnit;
  enteredOn: Day;
}

export interface EstimateForm {
  value: string;
  unit: EstimateUnit;
  /** It is only the stored estimate, rounded. Saving that would lose the days that rounding hid. */
  untouched?: boolean;
}

/** The zero of each keypad's digits: Arabic, Persian, the Indic scripts, Thai and its neighbours. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0, 0xff10,
];

function withAsciiDigits(typed: string): string {
  return typed.replace(/\D/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

export function acceptEstimate({ value: typed, unit }: EstimateForm, today: Day): ManualEstimate {
  // Spaces inside stay, so that "1 2" is not read as 12.
  const words = typed.split(/\s/).map(visibleCharacters).filter(Boolean);
  const digits = withAsciiDigits(words.join(' '));
  if (/^\d*[.,]\d+$/.test(digits)) {
    throw new Refusal('Use a whole number, with no point or comma. A rough guess is enough.');
  }
  if (!/^[-+]?\d+$/.test(digits)) throw new Refusal('Enter a number in digits, such as 6.');
  const value = Number(digits);
  const { most, limit } = ESTIMATE_UNITS[unit];
  if (value < 1) throw new Refusal('The number must be 1 or more.');
  if (value > most) throw new Refusal(`That is too long ago. ${limit}`);
  return { value, unit, enteredOn: today };
}

/** The day that an estimate points to, which is what lets it age. */
export function estimatedDay({ value, unit, enteredOn }: ManualEstimate, today: Day): Day {
  const from = isFromWrongClock(enteredOn, today) ? today : enteredOn;
  return dayOf(sub(noonOf(from), { [unit]: value }));
}

/** The editor opens on the estimate as it has aged, in the unit that it was given in. */
export function estimateForm(estimate: ManualEstimate | null, today: Day): EstimateForm {
  if (!estimate) return { value: '', unit: 'months' };
  const days = daysBetween(estimatedDay(estimate, today), today);
  return {
    value: String(Math.round(days / ESTIMATE_UNITS[estimate.unit].days)),
    unit: estimate.unit,
    untouched: true,
  };
}
