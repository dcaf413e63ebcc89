import type { Day } from '@/domain/day';

export interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  /** A `Day` or a `ClockTime`. In a browser it is empty while half filled in. */
  value: string;
  onChange(value: string): void;
  earliest?: Day;
  latest?: Day;
}
