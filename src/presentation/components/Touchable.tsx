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
import { isSlip, isWithinFingertip, notePress, spotOf, type Spot } from './press/tapRule';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** A counter: quick taps on it all count. */
  repeatable?: boolean;
  /** A thumb may rest on it, so only a brief press counts. */
  restable?: boolean;
}

const RESTING_MS = 600;

type Handler = TouchableProps['onPress'];

/** Anything that can be tapped. It keeps the rule on taps, and shows a press or being disabled. */
export function Touchable(props: TouchableProps): ReactElement {
  const { style, repeatable, restable, onPress, onLongPress, ...rest } = props;
  const still = useReduceMotion();
  const label = rest['aria-label'];
  /** Where a finger landed on this control, and the name that it had then. */
  const landing = useRef<{ spot: Spot; label?: string; slipped: boolean; swiped?: true }>(null);
  const held = useRef(false);

  function onPressIn(event: GestureResponderEvent): void {
    const spot = spotOf(event);
    held.current = false;
    landing.current = spot && { spot, label, slipped: isSlip(spot, landing) };
  }

  /** A finger that travels has swiped, even if it comes back. The system would call that a press. */
  function onPressMove(event: GestureResponderEvent): void {
    const [landed, spot] = [landing.current, spotOf(event)];
    if (landed && spot && !isWithinFingertip(landed.spot, spot)) landed.swiped = true;
  }

  function complete(event: GestureResponderEvent, handler: Handler): void {
    onPressMove(event);
    const [landed, lifted] = [landing.current, spotOf(event)];
    landing.current = null;
    if (!lifted) return handler?.(event);
    if (!landed) return notePress(lifted, lifted, true);
    if (landed.swiped) return;
    const rested = restable && lifted.at - landed.spot.at > RESTING_MS;
    const counts = !landed.slipped && !rested && (!!repeatable || landed.label === label);
    notePress(landed.spot, lifted, !landed.slipped, repeatable ? landing : undefined);
    if (counts) handler?.(event);
  }

  function onHeld(event: GestureResponderEvent): void {
    held.current = true;
    complete(event, onLongPress);
  }

  /** A hold acts before it ends, and the finger can still bounce when it lifts. */
  function onLift(event: GestureResponderEvent): void {
    if (!held.current) return;
    const spot = spotOf(event);
    if (spot) notePress(spot, spot, true);
    // A browser would follow the touch with a click, on whatever the hold has opened.
    if (event.cancelable) event.preventDefault();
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
      onPressMove={onPressMove}
      onPressOut={onLift}
      onTouchEnd={onLift}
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
