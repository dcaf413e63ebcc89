// The small device services, and the app's trips to the background.
import { AppState } from 'react-native';

export const system = {};
const listeners = new Set();

export function resetSystem() {
  Object.assign(system, { awake: new Set(), haptics: [], shields: [], uses24Hours: false });
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: async (style) => system.haptics.push(style),
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => system.awake.add(tag),
  deactivateKeepAwake: async (tag) => system.awake.delete(tag),
};

export const localization = { getCalendars: () => [{ uses24hourClock: system.uses24Hours }] };

export const screenCapture = {
  preventScreenCaptureAsync: async (key) => system.shields.push(`secure flag ${key}`),
  enableAppSwitcherProtectionAsync: async () => system.shields.push('blur'),
};
