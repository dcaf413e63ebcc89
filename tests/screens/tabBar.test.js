import { screen } from '@testing-library/react-native';

import { ANDROID, launchUnlocked, tap } from '../support/phone';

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
