import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it shows a press, and shows when it is disabled. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.99 }] },
  disabled: { opacity: 0.45 },
});
