import type { Instant } from '@/domain/day';
import { graceHasEnded } from '@/domain/lock';
import { Refusal } from '@/domain/refusal';

import type { Context } from '../context';
import type { Phase } from '../ports/device';

export interface LockActions {
  /** Notes a change of phase, and says whether the app is locked after it. */
  lockedAfter(phase: Phase): boolean;
  checkDevice(): Promise<void>;
  /** Shows the system's prompt. Resolves to whether it succeeded, which alone unlocks the app. */
  unlock(): Promise<boolean>;
  /** Like `unlock`, but once each time the app locks, and only while it is in front. */
  offerUnlock(): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
}

export function lockActions({ store, lock, clock, transact }: Context): LockActions {
  let leftAt: Instant | null = null;
  let prompting = false;
  let offered = false;

  async function checkDevice(): Promise<void> {
    store.setState({ deviceHasLock: await lock.isSet() });
  }

  async function unlock(): Promise<boolean> {
    if (prompting) return false;
    prompting = true;
    try {
      await checkDevice();
      if (!store.getState().deviceHasLock || !(await lock.authenticate())) return false;
    } finally {
      prompting = false;
    }
    // Android's passcode prompt is a trip to the background, whose time must not count.
    leftAt = store.getState().phase === 'background' ? clock.now() : null;
    offered = false;
    store.setState({ locked: false });
    return true;
  }

  return {
    checkDevice,
    unlock,

    lockedAfter(phase) {
      const { locked, settings } = store.getState();
      if (phase === 'background') leftAt ??= clock.now();
      if (phase === 'background' || leftAt === null) return locked;
      const ended = graceHasEnded(leftAt, clock.now());
      if (phase === 'active') leftAt = null;
      if (ended && !prompting) offered = false;
      return locked || (ended && settings.appLock);
    },

    async offerUnlock() {
      const { locked, phase } = store.getState();
      if (!locked || offered || phase !== 'active') return;
      offered = true;
      await unlock();
    },

    async setEnabled(appLock) {
      if (!(await unlock())) {
        throw new Refusal('The phone did not confirm that it is you, so the lock is unchanged.');
      }
      await transact(({ saveSettings }) => saveSettings({ appLock }));
    },
  };
}
