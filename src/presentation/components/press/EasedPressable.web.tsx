import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { PRESS_MS, PRESSED, type EasedPressableProps } from './pressLook';

/** A CSS transition runs off the main thread, as the native driver does on a phone. */
export function EasedPressable({ still, style, ...rest }: EasedPressableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      style={({ pressed }) => [
        style,
        !still && styles.eased,
        pressed && styles.faded,
        pressed && !still && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  eased: {
    transitionProperty: 'opacity, transform',
    transitionDuration: `${PRESS_MS}ms`,
    transitionTimingFunction: 'ease-out',
  } as ViewStyle,
  faded: { opacity: PRESSED.opacity },
  shrunk: { transform: [{ scale: PRESSED.scale }] },
});
