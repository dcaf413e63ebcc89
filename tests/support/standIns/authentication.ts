// expo-local-authentication. Quirks are from LocalAuthenticationModule.kt and .swift unless named.
import type * as Library from 'expo-local-authentication';
import { SecurityLevel } from 'expo-local-authentication/build/LocalAuthentication.types';
import { Platform } from 'react-native';

import { setAppState } from './system';

export { SecurityLevel };

const android = Platform.OS === 'android';
let unanswered: ((result: Library.LocalAuthenticationResult) => void) | null = null;

const newAuthentication = () => ({
  level: SecurityLevel.BIOMETRIC_STRONG,
  /** With `hang`, no prompt appears and no answer comes until `answerLate`. */
  answer: 'pass' as 'pass' | 'cancel' | 'lockout' | 'reject' | 'hang',
  minutesTaken: 0,
  prompts: 0,
  answerLate: () => settle({ success: true }),
});

export const authentication = newAuthentication();

export function resetAuthentication(): void {
  Object.assign(authentication, newAuthentication());
  unanswered = null;
}

function settle(result: Library.LocalAuthenticationResult): void {
  unanswered?.(result);
  unanswered = null;
}

export const getEnrolledLevelAsync: typeof Library.getEnrolledLevelAsync = async () =>
  authentication.level;

export const authenticateAsync: typeof Library.authenticateAsync = async (options) => {
  const { level, answer, minutesTaken } = authentication;
  // Android turns away every call while an earlier one is unanswered.
  if (android && unanswered) return { success: false, error: 'app_cancel' };
  authentication.prompts++;
  if (answer === 'reject') throw new Error('The activity is gone');
  if (answer === 'hang') return new Promise((resolve) => (unanswered = resolve));
  if (level <= (options?.disableDeviceFallback ? SecurityLevel.SECRET : SecurityLevel.NONE)) {
    return { success: false, error: android ? 'not_enrolled' : 'passcode_not_set' };
  }
  // Before Android 11 the passcode is asked for by another activity, which pauses the app.
  setAppState(android ? 'background' : 'inactive');
  await Promise.resolve();
  jest.setSystemTime(Date.now() + minutesTaken * 60_000);
  setAppState('active');
  if (answer === 'pass') return { success: true };
  return { success: false, error: answer === 'cancel' ? 'user_cancel' : answer };
};

export const cancelAuthenticate: typeof Library.cancelAuthenticate = async () => {
  // iOS has no such function (LocalAuthentication.ts).
  if (!android) throw new Error('cancelAuthenticate is not available on ios');
  settle({ success: false, error: 'user_cancel' });
};
