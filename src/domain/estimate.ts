import { sub } from 'date-fns/sub';

import { dayOf, instantOf, type Day } from './day';
import { Refusal } from './refusal';
import { numeral } from './wording';

export const ESTIMATE_UNITS = ['weeks', 'months', 'years'] as const;
export type EstimateUnit = (typeof ESTIMATE_UNITS)[number];

export interface ManualEstimate {
  value: number;
  unit: EstimateUnit;
  enteredOn: Day;
}

export interface EstimateForm {
  value: string;
  unit: EstimateUnit;
}

const CENTURY: Record<EstimateUnit, number> = { weeks: 5200, months: 1200, years: 100 };

/** Arabic, Persian and full-width keypads: each block of digits starts at a multiple of 16. */
function withAsciiDigits(typed: string): string {
  return typed.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function acceptEstimate({ value: typed, unit }: EstimateForm, today: Day): ManualEstimate {
  const digits = withAsciiDigits(typed.trim());
  if (/^\d*[.,]\d+$/.test(digits)) {
    throw new Refusal('Use a whole number, with no point or comma. A rough guess is enough.');
  }
  if (!/^[-+]?\d+$/.test(digits)) throw new Refusal('Enter a number in digits, such as 6.');
  const value = Number(digits);
  if (value < 1) throw new Refusal('The number must be 1 or more.');
  if (value > CENTURY[unit]) {
    throw new Refusal(`That is too long ago: the most is ${numeral(CENTURY[unit])} ${unit}.`);
  }
  return { value, unit, enteredOn: today };
}

/** The day that an estimate points to, which is what lets it age. */
export function estimatedDay({ value, unit, enteredOn }: ManualEstimate): Day {
  return dayOf(sub(instantOf(enteredOn), { [unit]: value }));
}
