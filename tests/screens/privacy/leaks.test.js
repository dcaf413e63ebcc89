import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import Toast from 'react-native-root-toast';

import { launchUnlocked, tap, type, visibleText } from '../../support/phone';
import { notifications } from '../../support/standIns/notifications';
import { disk } from '../../support/standIns/sqlite';

const MARKER = 'MARKER-7f3a';

const EDITORS = [
  [['Add to my list'], ['In your own words'], 'Save'],
  [['I went to confession', 'Remind me'], ['In your own words'], 'Save'],
  [['Close', 'Penance', 'Add penance', 'Remind me'], ['In your own words'], 'Save'],
  [['Home', 'Journal', 'New entry'], ['Title (optional)', 'Entry'], 'Save'],
  [['Back', 'Settings', 'Manual estimate'], ['How many'], 'Save'],
  [['Cancel', 'Discard', 'Delete everything'], ['Type DELETE to confirm'], 'Delete everything'],
];

afterEach(() => jest.restoreAllMocks());

test('typed words reach no log, error, toast, notification or navigation state', async () => {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const toasts = jest.spyOn(Toast, 'show');
  const leaks = [];
  await launchUnlocked();

  for (const [taps, fields, submit] of EDITORS) {
    await tap(...taps);
    for (const field of fields) await type(field, MARKER);
    for (const input of screen.UNSAFE_getAllByType(TextInput)) {
      expect(input.props).toMatchObject({
        autoCorrect: false,
        spellCheck: false,
        autoComplete: 'off',
        importantForAutofill: 'no',
      });
    }
    // First with a driver that quotes the words in its error, then for real.
    disk.beforeStatement = () => Promise.reject(new Error(`Could not bind ${MARKER}`));
    await tap(submit);
    leaks.push(
      visibleText(),
      screen.UNSAFE_getByType(NavigationContainer).props.ref.getRootState(),
    );
    disk.beforeStatement = null;
    await tap(submit);
  }

  expect(disk.holds(MARKER)).toBe(true);
  expect(notifications.everScheduled).not.toEqual([]);
  expect(toasts).toHaveBeenCalled();
  leaks.push(notifications.everScheduled, toasts.mock.calls);
  leaks.push(AccessibilityInfo.announceForAccessibility.mock.calls);
  leaks.push(logs.map((log) => log.mock.calls.flat().map(String)));
  expect(JSON.stringify(leaks)).not.toContain(MARKER);
});
