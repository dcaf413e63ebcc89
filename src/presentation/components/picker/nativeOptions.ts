import type { BaseProps } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';

import { dayOf, MINUTE, type ClockTime, type Day, type Instant } from '@/domain/day';

import type { PickerProps } from './pickerProps';

/**
 * The engine and the phone can disagree about a zone's past, so a picker is held to one fixed offset
 * and neither's rules come into it. It is the present one and not UTC, since iOS marks today in the
 * picker's zone and Android reads the bounds in the phone's.
 */
export function nativeOptions(
  props: PickerProps,
  now: Instant,
): BaseProps & Pick<PickerProps, 'mode'> {
  const { mode, value, onChange, earliest, latest } = props;
  const offset = -new Date(now).getTimezoneOffset() * MINUTE;
  const dateAt = (day: Day, time: ClockTime = '12:00'): Date =>
    new Date(Date.parse(`${day}T${time}:00Z`) - offset);

  return {
    mode,
    timeZoneName: `GMT${format(now, 'xx')}`,
    value: mode === 'date' ? dateAt(value) : dateAt(dayOf(now), value),
    // The bounds stretch to the value, or the picker would show a day that the form does not hold.
    // They stand at noon: iOS is reported to crash on a minimum that two zones put in different months.
    minimumDate: earliest ? dateAt(value < earliest ? value : earliest) : undefined,
    maximumDate: latest ? dateAt(value > latest ? value : latest) : undefined,
    onValueChange(_, picked) {
      const reading = new Date(picked.getTime() + offset).toISOString();
      onChange(mode === 'date' ? reading.slice(0, 10) : reading.slice(11, 16));
    },
  };
}
