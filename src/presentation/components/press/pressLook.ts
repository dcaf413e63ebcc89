import type { Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

export const PRESSED = { opacity: 0.7, scale: 0.98 };
export const PRESS_MS = 150;

export interface EasedPressableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** It only fades, and at once. */
  still: boolean;
}
