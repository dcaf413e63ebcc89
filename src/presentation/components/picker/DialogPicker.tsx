import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, type ReactElement } from 'react';

import type { Application } from '@/application/createApp';

import { clockReading } from '../../format';
import { useApp } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { Button } from '../Button';
import { nativeOptions } from './nativeOptions';
import type { PickerProps } from './pickerProps';

/** A stopped activity refuses to close a dialog, so that waits for the return. */
function closeDialog(mode: PickerProps['mode'], { memory, attempt }: Application): void {
  const closeUnlessAway = (): void => {
    if (memory.getState().phase === 'background') return;
    stopWaiting();
    void attempt(DateTimePickerAndroid.dismiss(mode));
  };
  const stopWaiting = memory.subscribe(closeUnlessAway);
  closeUnlessAway();
}

/** Android's picker is a window above the whole app, the lock screen too. It goes with its form. */
export function DialogPicker(props: PickerProps): ReactElement {
  const { label, mode, value, onChange } = props;
  const app = useApp();
  const dates = useDateWords();
  const { clock, showToast } = app;
  const dialogIsOpen = useRef(false);
  const is24Hour = clock.uses24Hours();
  const shown = mode === 'date' ? dates.inFull(value) : clockReading(value, is24Hour);

  useEffect(
    () => () => {
      if (dialogIsOpen.current) closeDialog(mode, app);
      dialogIsOpen.current = false;
    },
    [mode, app],
  );

  function onChosen(chosen: string): void {
    if (dialogIsOpen.current) onChange(chosen);
    dialogIsOpen.current = false;
  }

  // The library's component would open its dialog again on every render.
  function open(): void {
    dialogIsOpen.current = true;
    DateTimePickerAndroid.open({
      ...nativeOptions({ ...props, onChange: onChosen }, clock.now()),
      is24Hour,
      onDismiss: () => (dialogIsOpen.current = false),
      onError: () => showToast('The picker could not be opened. Please try again.'),
    });
  }

  return <Button kind="tinted" label={shown} aria-label={`${label}, ${shown}`} onPress={open} />;
}
