import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';

import type { Device } from '@/application/ports/device';

import { createAppPhase } from './appPhase';
import { policyOpener } from './policyOpener';
import { shieldScreen } from './shieldScreen';
import { watchZone } from './watchZone';

/** For comforts that a device may lack or decline, where there is nothing to tell anyone. */
function optionally(comfort: Promise<unknown>): void {
  void Promise.allSettled([comfort]);
}

export function createExpoDevice(): Device {
  optionally(preventAutoHideAsync());

  return {
    ...createAppPhase(),
    shieldScreen,
    newId: () => randomUUID(),
    monotonicNow: () => performance.now(),
    zoneHasChanged: watchZone(),
    reload: () => reloadAppAsync('The time zone changed'),

    keepAwake() {
      const tag = randomUUID();
      const held = activateKeepAwakeAsync(tag);
      optionally(held);
      return () => optionally(held.then(() => deactivateKeepAwake(tag)));
    },

    setBackdrop(colour, scheme) {
      optionally(setBackgroundColorAsync(colour));
      // The style is that of the buttons, and the system draws the opposite behind them.
      if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
    },

    lightHaptic: () => optionally(impactAsync(ImpactFeedbackStyle.Light)),
    hideSplash: () => hide(),
    openPolicy: policyOpener(),
  };
}
