import 'react-native-gesture-handler/jestSetup';

import { resetAuthentication } from './standIns/authentication';
import { resetLayout } from './standIns/layout';
import { resetNotifications } from './standIns/notifications';
import { resetPickers } from './standIns/picker';
import { disk } from './standIns/sqlite';
import { resetStore } from './standIns/store';
import { resetSystem } from './standIns/system';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaView: require('react-native').View,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-haptics', () => require('./standIns/system').haptics);
jest.mock('expo-keep-awake', () => require('./standIns/system').keepAwake);
jest.mock('expo-localization', () => require('./standIns/system').localization);
jest.mock('expo-navigation-bar', () => require('./standIns/system').navigationBar);
jest.mock('expo-screen-capture', () => require('./standIns/system').screenCapture);

// Every test starts on a new phone in New York, at noon on Wednesday, 6 January 2027.
beforeEach(() => {
  global.setTimeZone('America/New_York');
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00') });
  jest.clearAllMocks();
  resetSystem();
  resetLayout();
  resetNotifications();
  resetStore();
  resetPickers();
  resetAuthentication();
  disk.format();
});

afterAll(() => disk.discard());
