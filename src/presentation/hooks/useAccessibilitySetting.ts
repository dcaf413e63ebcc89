import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const QUERIES = {
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
  // A page cannot detect a screen reader, and react-native-web always answers that there is one.
  screenReaderChanged: async () =>
    Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
};

function useSetting(event: keyof typeof QUERIES): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    void QUERIES[event]().then(setOn);
    const subscription = AccessibilityInfo.addEventListener(event, setOn);
    return () => subscription?.remove();
  }, [event]);
  return on;
}

export const useReduceMotion = (): boolean => useSetting('reduceMotionChanged');

export const useScreenReader = (): boolean => useSetting('screenReaderChanged');
