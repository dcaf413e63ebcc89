import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/application/ports/device';

export const deviceLock: DeviceLock = {
  // `isEnrolledAsync` would be false on a phone that has only a passcode.
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate() {
    // After a prompt that never answered, Android turns every other away until it is cancelled.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const result = await authenticateAsync({
      promptMessage: 'Open Quiet Prep',
      disableDeviceFallback: false,
    });
    return result.success;
  },
};
