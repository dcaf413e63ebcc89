import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const QUERIES = {
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
  // A page cannot detect a screen reader, and react-native-web always answers that there is one.
  screenReaderChanged: async () =>
    Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
};

export function useAccessibilitySetting(event: keyof typeof QUERIES): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    void QUERIES[event]().then(setOn);
    const subscription = AccessibilityInfo.addEventListener(event, setOn);
    return () => subscription?.remove();
  }, [event]);
  return on;
}

/** Asked once for the whole app, so that a control or a sheet knows it when it is first drawn. */
export const ReduceMotionContext = createContext(false);

export const useReduceMotion = (): boolean => useContext(ReduceMotionContext);

export const ScreenReaderContext = createContext(false);

export const useScreenReader = (): boolean => useContext(ScreenReaderContext);
