// @react-native-community/datetimepicker. Its native side reads dates by the phone's own zone rules,
// which are not the JavaScript engine's.
import type * as Library from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { AppState, View } from 'react-native';

import { emitAppEvent, system } from './system';

type Mode = 'date' | 'time';
type Props = Library.BaseProps & { mode?: string };

/** In the zone that is named, and otherwise in the phone's (Common.java, `getTimeZone`). */
function nativeReading(at: number, { timeZoneName }: Props): string {
  const [, sign, hours, minutes] = /^GMT([+-])(\d\d)(\d\d)$/.exec(timeZoneName ?? '') ?? [];
  const shift = sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000 : 0;
  const timeZone = sign ? 'UTC' : (timeZoneName ?? system.zone ?? undefined);
  return new Date(at + shift).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T').slice(0, 16);
}

function nativeInstant(reading: string, props: Props): number {
  const asUtc = (text: string): number => Date.parse(`${text}Z`);
  const closer = (at: number): number => at + asUtc(reading) - asUtc(nativeReading(at, props));
  return closer(closer(asUtc(reading)));
}

const newState = () => ({
  /** Android's open dialogs. */
  dialogs: new Map<Mode, Library.AndroidNativeProps>(),
  /** Opening fails, as it does without an activity (DatePickerModule.java). */
  failing: false,
});

function close(mode: Mode): boolean {
  const wasOpen = pickers.dialogs.delete(mode);
  if (wasOpen && pickers.dialogs.size === 0) emitAppEvent('focus');
  return wasOpen;
}

export const pickers = {
  ...newState(),

  /** The day or the time that a picker with these props shows. */
  shown(props: Props): string {
    const reading = nativeReading(props.value.getTime(), props);
    return props.mode === 'time' ? reading.slice(11) : reading.slice(0, 10);
  },

  /** The first and last day offered. Android reads them in the phone's zone, whatever is named. */
  bounds(props: Props): (string | undefined)[] {
    const edge = (bound: Date | undefined, time: string): string | undefined => {
      if (!bound) return undefined;
      const day = nativeReading(bound.getTime(), props).slice(0, 10);
      // Common.java widens a bound to its whole day in the named zone.
      const widened = nativeInstant(`${day}T${time}`, props);
      return nativeReading(widened, { value: bound }).slice(0, 10);
    };
    return [edge(props.minimumDate, '00:00'), edge(props.maximumDate, '23:59')];
  },

  /**
   * The person chooses the day, or the time, out of `local`. The other half stays as the picker
   * read it from its value (DatePickerModule.java, TimePickerModule.java).
   */
  choose(props: Props, local: string): void {
    const before = nativeReading(props.value.getTime(), props);
    const reading =
      props.mode === 'time'
        ? `${before.slice(0, 10)}T${local.slice(-5)}`
        : `${local.slice(0, 10)}T${before.slice(11)}`;
    const timestamp = nativeInstant(reading, props);
    // iOS sends no offset (RNDateTimePickerComponentView.mm).
    props.onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp));
    close(props.mode as Mode);
  },

  cancel(mode: Mode): void {
    pickers.dialogs.get(mode)?.onDismiss?.();
    close(mode);
  },
};

export function resetPickers(): void {
  Object.assign(pickers, newState());
}

export default function DateTimePicker(props: Library.IOSNativeProps): ReactElement {
  const { minimumDate, maximumDate } = props;
  // utils.js, `sharedPropsValidation`.
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    throw new Error('minimumDate is after maximumDate');
  }
  return <View {...props} />;
}

export const DateTimePickerAndroid: typeof Library.DateTimePickerAndroid = {
  // A dialog is a window of its own. It takes the focus, and outlives whatever opened it. A second
  // call leaves the first one's listener in place (DatePickerModule.java).
  open: jest.fn((props: Library.AndroidNativeProps) => {
    const { mode = 'date' } = props;
    // Without `onError` nobody hears of it (DateTimePickerAndroid.android.js).
    if (pickers.failing) return props.onError?.(new Error('Not attached to an Activity'));
    if (!pickers.dialogs.has(mode)) pickers.dialogs.set(mode, props);
    if (system.focused) emitAppEvent('blur');
  }),

  // It commits a fragment transaction (Common.java), which a stopped activity refuses.
  async dismiss(mode = 'date') {
    if (AppState.currentState === 'background') throw new Error('After onSaveInstanceState');
    return close(mode);
  },
};
