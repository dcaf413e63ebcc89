import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReduceMotion } from '../hooks/useAccessibilitySetting';
import { isSlip, notePress, spotOf } from './press/tapRule';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** A counter: quick taps on it all count. */
  repeatable?: boolean;
}

type Handler = TouchableProps['onPress'];

/** Anything that can be tapped. It keeps the rule on taps, and shows a press or being disabled. */
export function Touchable(props: TouchableProps): ReactElement {
  const { style, repeatable, onPress, onLongPress, ...rest } = props;
  const still = useReduceMotion();
  const label = rest['aria-label'];
  /** The name that this control had when a finger landed on it, unless that was a slip. */
  const landed = useRef<{ label?: string } | null>(null);
  const held = useRef(false);

  function onPressIn(event: GestureResponderEvent): void {
    const spot = spotOf(event);
    landed.current = spot && !isSlip(spot, landed) ? { label } : null;
  }

  function complete(event: GestureResponderEvent, handler: Handler): void {
    const spot = spotOf(event);
    const counts = !spot || (!!landed.current && (repeatable || landed.current.label === label));
    landed.current = null;
    if (spot) notePress(spot, repeatable && counts ? landed : null);
    if (counts) handler?.(event);
  }

  function onHeld(event: GestureResponderEvent): void {
    held.current = true;
    complete(event, onLongPress);
  }

  /** A hold acts before it ends, and the finger can still bounce when it lifts. */
  function onPressOut(event: GestureResponderEvent): void {
    const spot = held.current && spotOf(event);
    held.current = false;
    if (spot) notePress(spot, null);
  }

  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && [styles.faded, !still && styles.shrunk],
        rest.disabled && styles.disabled,
      ]}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      onPress={(event) => complete(event, onPress)}
      onLongPress={onLongPress && onHeld}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
