import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import type { Device } from '@/application/ports/device';

import { createAppPhase } from './appPhase';
import { shieldScreen } from './shieldScreen';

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

    keepAwake() {
      const tag = randomUUID();
      const held = activateKeepAwakeAsync(tag);
      optionally(held);
      return () => optionally(held.then(() => deactivateKeepAwake(tag)));
    },

    lightHaptic: () => optionally(impactAsync(ImpactFeedbackStyle.Light)),
    setBackdrop: (colour) => optionally(setBackgroundColorAsync(colour)),
    hideSplash: () => hide(),
  };
}
