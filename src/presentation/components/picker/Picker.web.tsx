import type { CSSProperties, ReactElement } from 'react';

import { corner, size, space } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import type { PickerProps } from './pickerProps';

export function Picker(props: PickerProps): ReactElement {
  const { label, mode, value, onChange, earliest, latest } = props;
  const { scheme, colours } = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    minHeight: size.target,
    maxWidth: '100%',
    padding: `0 ${space.m}px`,
    border: 0,
    borderRadius: corner.input,
    font: 'min(1rem, 26px) Nunito-Bold',
    color: colours.primary,
    backgroundColor: colours.tint,
    colorScheme: scheme,
  };
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      min={earliest}
      max={latest}
      autoComplete="off"
      style={style}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
