import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { ANDROID, launchUnlocked, launchWith, tap } from '../../support/phone';

const chosen = () =>
  screen.getByRole(ANDROID ? 'tab' : 'button', { selected: true }).props.accessibilityLabel;

test('each tab is announced as a control that the phone knows, and one as selected', async () => {
  await launchUnlocked();
  expect(chosen()).toBe('Home');
  for (const name of ['Prepare', 'My List', 'Penance', 'Home']) {
    await tap(name);
    expect(chosen()).toBe(name);
  }
});

test.each([true, false])('with Reduce Motion %s, screens and sheets follow it', async (still) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(still);
  const timing = jest.spyOn(Animated, 'timing');
  await launchWith((app) => app.addItem('Alpha'));
  await tap('My List');
  timing.mockClear();
  await tap('Actions for Item 1');
  expect(timing.mock.calls.length === 0).toBe(still);
  await tap('Cancel', 'Add');
  const top = screen.root.findAll(({ type: host }) => host === 'RNSScreen').at(-1);
  expect(top.props.stackAnimation === 'none').toBe(still);
});

test('a screen reader is told the number of days', async () => {
  await launchWith();
  await tap('Penance', 'Add penance', 'Each day', 'More days');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('For 8 days');
});
