import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, type AppStateStatus } from 'react-native';

import type { Device, Phase } from '@/application/ports/device';

import { shieldScreen } from './shieldScreen';

function phaseOf(status: AppStateStatus): Phase {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** For comforts that a device may lack or decline, where there is nothing to tell anyone. */
function optionally(comfort: Promise<unknown>): void {
  void Promise.allSettled([comfort]);
}

export function createExpoDevice(): Device {
  optionally(preventAutoHideAsync());

  return {
    shieldScreen,
    newId: () => randomUUID(),
    phase: () => phaseOf(AppState.currentState),

    onPhase(listener) {
      const subscription = AppState.addEventListener('change', (next) => listener(phaseOf(next)));
      return () => subscription.remove();
    },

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
