import type { DeviceLock } from '@/application/ports/device';

/** A page cannot ask for the device's passcode, so the browser counts as a device with none. */
export const deviceLock: DeviceLock = {
  isSet: async () => false,
  authenticate: async () => false,
};
