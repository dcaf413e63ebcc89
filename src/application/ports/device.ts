import type { Instant } from '@/domain/day';

/** `inactive` is on screen but not in use: under a system dialog, or in the app switcher. */
export type Phase = 'active' | 'inactive' | 'background';

export interface Clock {
  now(): Instant;
  uses24Hours(): boolean;
  /** Whether the phone's language and region put the day before the month. */
  writesDayFirst(): boolean;
}

export interface DeviceLock {
  /** Whether the device has a passcode or a biometric. */
  isSet(): Promise<boolean>;
  authenticate(): Promise<boolean>;
}

export interface Device {
  newId(): string;
  /** Milliseconds on a clock that nobody can set. It may stand still while the phone sleeps. */
  monotonicNow(): number;
  /** Whether the phone has left the time zone that dates are being worked out in. */
  zoneHasChanged(): boolean;
  /** Starts the app again. Whatever is only in memory is lost. */
  reload(): Promise<void>;
  phase(): Phase;
  onPhase(listener: (phase: Phase) => void): () => void;
  /** Asks the system to keep the app's content out of the app switcher. */
  shieldScreen(): Promise<void>;
  /** Returns the way to let the screen sleep again. */
  keepAwake(): () => void;
  lightHaptic(): void;
  /** Colours the window behind the app's own views, and Android's navigation bar to match. */
  setBackdrop(colour: string, scheme: 'light' | 'dark'): void;
  hideSplash(): void;
  /** Opens the hosted privacy policy in the browser. Null until its address is set. */
  openPolicy: (() => Promise<void>) | null;
}
