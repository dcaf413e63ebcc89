import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useTheme } from '../../theme/useTheme';
import { layout } from '../layout';
import { DialogPicker } from './DialogPicker';
import { nativeOptions } from './nativeOptions';
import type { PickerProps } from './pickerProps';

function CompactPicker(props: PickerProps): ReactElement {
  const { clock } = useApp();
  const { scheme, colours } = useTheme();
  return (
    <DateTimePicker
      {...nativeOptions(props, clock.now())}
      accessibilityLabel={props.label}
      display="compact"
      themeVariant={scheme}
      accentColor={colours.primary}
      style={layout.target}
    />
  );
}

export const Picker = Platform.OS === 'ios' ? CompactPicker : DialogPicker;
