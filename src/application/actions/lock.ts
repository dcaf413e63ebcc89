import type { Instant } from '@/domain/day';
import { graceHasEnded } from '@/domain/lock';
import { Refusal } from '@/domain/refusal';

import type { Context } from '../context';
import type { Phase } from '../ports/device';

export interface LockActions {
  /** Notes a change of phase, and says whether the app is locked after it. */
  lockedAfter(phase: Phase): boolean;
  checkDevice(): Promise<void>;
  /** Shows the system's prompt. Resolves to whether it succeeded, which alone opens the app. */
  authenticate(): Promise<boolean>;
  /** Like `authenticate`, but once each time the app locks, and only while it is in front. */
  promptOnce(): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
}

export function lockActions({ memory, lock, clock, transact }: Context): LockActions {
  let leftAt: Instant | null = null;
  let prompting = false;
  let offered = false;

  async function checkDevice(): Promise<void> {
    memory.setState({ deviceHasLock: await lock.isSet() });
  }

  async function authenticate(): Promise<boolean> {
    if (prompting) return false;
    prompting = true;
    try {
      await checkDevice();
      if (!memory.getState().deviceHasLock || !(await lock.authenticate())) return false;
    } finally {
      prompting = false;
    }
    // Android's passcode prompt is a trip to the background, whose time must not count.
    leftAt = memory.getState().phase === 'background' ? clock.now() : null;
    offered = false;
    memory.setState({ locked: false });
    return true;
  }

  return {
    checkDevice,
    authenticate,

    lockedAfter(phase) {
      const { locked, settings } = memory.getState();
      if (phase === 'background') leftAt ??= clock.now();
      if (phase === 'background' || leftAt === null) return locked;
      const ended = graceHasEnded(leftAt, clock.now());
      if (phase === 'active') leftAt = null;
      if (ended && !prompting) offered = false;
      return locked || (ended && settings.appLock);
    },

    async promptOnce() {
      const { locked, phase } = memory.getState();
      if (!locked || offered || phase !== 'active') return;
      offered = true;
      await authenticate();
    },

    async setEnabled(appLock) {
      if (!(await authenticate())) {
        throw new Refusal('The phone did not confirm that it is you, so the lock is unchanged.');
      }
      await transact(({ saveSettings }) => saveSettings({ appLock }));
    },
  };
}
