import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { Device } from '@/application/ports/device';

export function policyOpener(): Device['openPolicy'] {
  const address: string | undefined = Constants.expoConfig?.extra?.privacyPolicyUrl;
  // eslint-disable-next-line no-restricted-syntax -- the one link: a fixed address, opened on a tap
  return address ? () => Linking.openURL(address) : null;
}
