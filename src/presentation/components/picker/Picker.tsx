import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { instantOf } from '@/domain/day';

import { clockReading, dayInFull } from '../../format';
import { useApp } from '../../hooks/useApp';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { layout } from '../layout';
import { pickedValue, type PickerProps } from './pickerProps';

/** A time is picked on a day with no clock change, where every reading exists. */
const PLAIN_DAY = '2001-01-10';

export function Picker(props: PickerProps): ReactElement {
  const { label, mode, value, onChange, earliest, latest } = props;
  const { clock } = useApp();
  const { scheme, colours } = useTheme();
  const at = mode === 'date' ? instantOf(value, '12:00') : instantOf(PLAIN_DAY, value);
  const options = {
    mode,
    value: new Date(at),
    // The bounds stretch to the value, or the picker would show a day that the form does not hold.
    minimumDate: earliest ? new Date(Math.min(at, instantOf(earliest))) : undefined,
    maximumDate: latest ? new Date(Math.max(at, instantOf(latest, '23:59'))) : undefined,
    onValueChange: (_: unknown, picked: Date) => onChange(pickedValue(mode, picked)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        accentColor={colours.primary}
        style={layout.target}
      />
    );
  }

  // Android's component would open its dialog again on every render.
  const is24Hour = clock.uses24Hours();
  const shown = mode === 'date' ? dayInFull(value) : clockReading(at, is24Hour);
  return (
    <Button
      kind="tinted"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour })}
    />
  );
}
