import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '@/application/ports/device';

export const deviceLock: DeviceLock = {
  // `isEnrolledAsync` would be false on a phone that has only a passcode.
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate() {
    const result = await authenticateAsync({
      promptMessage: 'Open Quiet Prep',
      disableDeviceFallback: false,
    });
    return result.success;
  },
};
