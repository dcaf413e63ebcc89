import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's Back while the caller is mounted. */
export function useBackKey(handler: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  }, [handler]);
}
