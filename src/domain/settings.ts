import type { Day } from './day';
import type { ManualEstimate } from './estimate';
import type { Retention } from './retention';

export interface Choices {
  onboardingDone: boolean;
  historyEnabled: boolean;
  manualEstimate: ManualEstimate | null;
  retention: Retention;
  appLock: boolean;
  /** The one confession date that is kept even with history off. */
  lastConfessionMarkedAt: Day | null;
}

export interface Settings extends Choices {
  /** The stored retention or lock cannot be read, and the person has not yet chosen it again. */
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
