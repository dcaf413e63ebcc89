import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { MOTION_MS } from '../theme/scales';
import { useReduceMotion } from './useAccessibilitySetting';

const MOTION = {
  duration: MOTION_MS,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
  // Lists draw no further rows while an interaction runs.
  isInteraction: false,
};

/** A value that eases to wherever it is sent, or goes straight there under Reduce Motion. */
export function useEased(toValue: number, from: number = toValue): Animated.Value {
  const still = useReduceMotion();
  const [value] = useState(() => new Animated.Value(still ? toValue : from));
  const destination = useRef(from);
  useEffect(() => {
    if (destination.current === toValue) return;
    destination.current = toValue;
    if (still) value.setValue(toValue);
    else Animated.timing(value, { ...MOTION, toValue }).start();
  }, [value, toValue, still]);
  return value;
}
