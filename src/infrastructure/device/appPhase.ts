import { AppState, Platform } from 'react-native';

import type { Device, Phase } from '@/application/ports/device';

/**
 * Android stays `active` under a dialog, the shade or a live tile in Recents, and only loses focus.
 * That is what iOS calls `inactive`.
 */
export function createAppPhase(): Pick<Device, 'phase' | 'onPhase'> {
  let focused = true;

  function phase(): Phase {
    const status = AppState.currentState;
    if (status === 'background') return status;
    return status === 'inactive' || !focused ? 'inactive' : 'active';
  }

  return {
    phase,

    onPhase(listener) {
      const report = (): void => listener(phase());
      const onFocus = (hasFocus: boolean) => (): void => {
        focused = hasFocus;
        report();
      };
      const subscriptions = [AppState.addEventListener('change', report)];
      if (Platform.OS === 'android') {
        subscriptions.push(
          AppState.addEventListener('blur', onFocus(false)),
          AppState.addEventListener('focus', onFocus(true)),
        );
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
