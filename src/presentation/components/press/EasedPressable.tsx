import { useState, type ReactElement } from 'react';
import { Animated, Easing, Pressable } from 'react-native';

import { PRESS_MS, PRESSED, type EasedPressableProps } from './pressLook';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Most controls are never pressed, so the animation is set up only by the first press. */
export function EasedPressable(props: EasedPressableProps): ReactElement {
  const { still, style, onPressIn, onPressOut, ...rest } = props;
  const [depth] = useState(() => new Animated.Value(0));
  const [look, setLook] = useState<Animated.WithAnimatedValue<typeof style>>();

  function easeTo(toValue: number): void {
    const between = (to: number): Animated.AnimatedInterpolation<number> =>
      depth.interpolate({ inputRange: [0, 1], outputRange: [1, to] });
    if (!look) {
      const scale = between(still ? 1 : PRESSED.scale);
      setLook({ opacity: between(PRESSED.opacity), transform: [{ scale }] });
    }
    if (still) return depth.setValue(toValue);
    const easing = Easing.out(Easing.quad);
    Animated.timing(depth, { toValue, duration: PRESS_MS, easing, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      {...rest}
      style={[style, !rest.disabled && look]}
      onPressIn={(event) => {
        onPressIn?.(event);
        easeTo(1);
      }}
      onPressOut={(event) => {
        onPressOut?.(event);
        easeTo(0);
      }}
    />
  );
}
