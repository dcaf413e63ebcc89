// expo-local-authentication. Its prompt takes the app out of the foreground, as the real one does.
import { Platform } from 'react-native';

import { setAppState } from './system';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 };

export const authentication = {};

export function resetAuthentication() {
  Object.assign(authentication, {
    level: SecurityLevel.BIOMETRIC_STRONG,
    /** pass, cancel or reject. */
    answer: 'pass',
    minutesTaken: 0,
    prompts: 0,
  });
}

export const getEnrolledLevelAsync = async () => authentication.level;

export async function authenticateAsync({ disableDeviceFallback }) {
  const { level, answer, minutesTaken } = authentication;
  authentication.prompts++;
  if (answer === 'reject') throw new Error('The activity is gone');
  setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await Promise.resolve();
  jest.setSystemTime(Date.now() + minutesTaken * 60_000);
  setAppState('active');
  const possible = level > (disableDeviceFallback ? SecurityLevel.SECRET : SecurityLevel.NONE);
  return { success: possible && answer === 'pass' };
}
