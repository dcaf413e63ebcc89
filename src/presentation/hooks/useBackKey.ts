import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's Back while there is a handler. The newest one wins. */
export function useBackKey(handler: (() => void) | null): void {
  useEffect(() => {
    if (!handler) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  }, [handler]);
}
