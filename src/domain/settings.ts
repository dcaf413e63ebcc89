import type { Day } from './day';
import type { ManualEstimate } from './estimate';
import type { Retention } from './retention';

export interface Settings {
  onboardingDone: boolean;
  historyEnabled: boolean;
  manualEstimate: ManualEstimate | null;
  retention: Retention;
  appLock: boolean;
  /** The one confession date that is kept even with history off. */
  lastConfessionMarkedAt: Day | null;
  /** The stored settings were damaged. Until they are saved again, nothing is swept. */
  inDoubt: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  historyEnabled: false,
  manualEstimate: null,
  retention: 'deleteAfterConfession',
  appLock: false,
  lastConfessionMarkedAt: null,
  inDoubt: false,
};
