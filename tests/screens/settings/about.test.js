import Constants from 'expo-constants';
import { Linking } from 'react-native';
import Toast from 'react-native-root-toast';

import { PRIVACY_POLICY } from '@/content/privacyPolicy';

import { controls, launchWith, tap, title, visibleText } from '../../support/phone';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: require('../../../app.config') },
}));

const ADDRESS = 'https://example.org/privacy.html';

async function openAbout(address) {
  jest.replaceProperty(Constants.expoConfig.extra, 'privacyPolicyUrl', address);
  await launchWith();
  await tap('Settings', 'About');
}

test('with no address set, About has no link, and shows the whole policy itself', async () => {
  await openAbout('');
  expect(controls('Privacy policy online')).toEqual([]);
  await tap('Privacy policy');
  expect(title()).toBe('Privacy policy');
  for (const { body } of PRIVACY_POLICY.notes) expect(visibleText()).toContain(body);
  await tap('Back');
  expect(title()).toBe('About');
});

test('with an address set, the link opens it, and only on a tap', async () => {
  await openAbout(ADDRESS);
  await tap('Privacy policy', 'Back');
  expect(Linking.openURL).not.toHaveBeenCalled();
  Linking.openURL.mockResolvedValueOnce(true);
  await tap('Privacy policy online');
  expect(Linking.openURL.mock.calls).toEqual([[ADDRESS]]);
});

test('a phone with no browser says that the link did not work', async () => {
  await openAbout(ADDRESS);
  const toasts = jest.spyOn(Toast, 'show');
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await tap('Privacy policy online');
  expect(toasts.mock.lastCall[0]).toBe('That did not work. Please try again.');
});

test('Licences shows the notices of the typeface, the icons and the libraries', async () => {
  await openAbout('');
  await tap('Licences');
  expect(visibleText()).toMatch(/Nunito Project Authors[^]*PERMISSION & CONDITIONS/);
  expect(visibleText()).toMatch(
    /Ionicons\n.*Copyright[^]*zustand\n[^]*Permission is hereby granted/,
  );
});
