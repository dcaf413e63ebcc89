// The small device services, and the app's trips out of the foreground.
import type * as Expo from 'expo';
import type * as Haptics from 'expo-haptics';
import { ImpactFeedbackStyle } from 'expo-haptics/src/Haptics.types';
import type * as KeepAwake from 'expo-keep-awake';
import type * as Localization from 'expo-localization';
import type * as NavigationBar from 'expo-navigation-bar';
import type * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform, type AppStateEvent, type AppStateStatus } from 'react-native';

const android = Platform.OS === 'android';
const listeners = new Set<{ event: AppStateEvent; listener(state: AppStateStatus): void }>();

const newSystem = () => ({
  awake: new Set<string | undefined>(),
  haptics: [] as unknown[],
  shields: [] as string[],
  uses24Hours: false,
  language: 'en',
  region: 'US' as string | null,
  focused: true,
  /** The colour of Android's navigation buttons. The bar behind them is the opposite. */
  navigationButtons: null as NavigationBar.NavigationBarStyle | null,
  /** The phone's own zone, where a test parts it from the engine's. See ../travel.js. */
  zone: null as string | null,
  onReload: async (): Promise<void> => {
    throw new Error('The app reloaded, which this test did not expect');
  },
});

export const system = newSystem();

export function resetSystem(): void {
  Object.assign(system, newSystem());
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => void listeners.delete(entry) };
  };
  // expo-modules-core's reload.ts calls this native function.
  const reloadAppAsync: typeof Expo.reloadAppAsync = () => system.onReload();
  Object.assign(globalThis.expo, { reloadAppAsync });
}

/** One native event. Android reports its window's focus apart from its state (AppStateModule.kt). */
export function emitAppEvent(what: 'active' | 'inactive' | 'background' | 'blur' | 'focus'): void {
  const aboutFocus = what === 'blur' || what === 'focus';
  if (aboutFocus) system.focused = what === 'focus';
  else AppState.currentState = what;
  for (const { event, listener } of [...listeners]) {
    if (event === (aboutFocus ? what : 'change')) listener(AppState.currentState);
  }
}

/**
 * The events of a whole move. Android has no `inactive`: under a dialog, the shade or a live tile
 * in Recents it stays `active` and loses focus (AppStateModule.kt).
 */
export function setAppState(state: 'active' | 'inactive' | 'background'): void {
  if (!android) return emitAppEvent(state);
  if (state !== 'active' && system.focused) emitAppEvent('blur');
  const reported = state === 'background' ? state : 'active';
  if (reported !== AppState.currentState) emitAppEvent(reported);
  if (state === 'active' && !system.focused) emitAppEvent('focus');
}

export const haptics: Pick<typeof Haptics, 'ImpactFeedbackStyle' | 'impactAsync'> = {
  ImpactFeedbackStyle: ImpactFeedbackStyle as typeof Haptics.ImpactFeedbackStyle,
  impactAsync: async (style) => void system.haptics.push(style),
};

export const keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'> = {
  activateKeepAwakeAsync: async (tag) => void system.awake.add(tag),
  deactivateKeepAwake: async (tag) => void system.awake.delete(tag),
};

export const localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'> = {
  getLocales: () => [
    {
      languageTag: system.language,
      languageCode: system.language,
      regionCode: system.region,
      textDirection: 'ltr',
      currencyCode: null,
      currencySymbol: null,
      decimalSeparator: null,
      digitGroupingSeparator: null,
      languageCurrencyCode: null,
      languageCurrencySymbol: null,
      languageRegionCode: null,
      languageScriptCode: null,
      measurementSystem: null,
      temperatureUnit: null,
    },
  ],
  // It asks the system at each call (LocalizationModule.kt and .swift).
  getCalendars: () => [
    {
      calendar: null,
      firstWeekday: null,
      uses24hourClock: system.uses24Hours,
      timeZone: system.zone ?? 'America/New_York',
    },
  ],
};

export const navigationBar: {
  NavigationBar: Pick<typeof NavigationBar.NavigationBar, 'setStyle'>;
} = {
  NavigationBar: {
    setStyle(style) {
      // Elsewhere it only logs a warning (NavigationBar.tsx), which the app must not cause.
      if (!android) throw new Error('`setStyle` method is only available on Android');
      system.navigationButtons = style;
    },
  },
};

export const screenCapture: Pick<
  typeof ScreenCapture,
  'preventScreenCaptureAsync' | 'enableAppSwitcherProtectionAsync'
> = {
  // A key that is already held is skipped (ScreenCapture.ts).
  async preventScreenCaptureAsync(key) {
    const shield = `secure flag ${key}`;
    if (!system.shields.includes(shield)) system.shields.push(shield);
  },
  // Android's module has no such function (ScreenCapture.ts).
  async enableAppSwitcherProtectionAsync() {
    if (android) throw new Error('enableAppSwitcherProtectionAsync is not available on android');
    system.shields.push('blur');
  },
};
