import { graceHasEnded, type ClockPair } from '@/domain/lock';
import { Refusal } from '@/domain/refusal';

import type { Context } from '../context';
import type { Phase } from '../ports/device';
import { selectLockOn } from '../selectors';
import { saveLock } from './settings';

export interface LockActions {
  /** Notes a change of phase, and says whether the app is locked after it. */
  trackPhase(phase: Phase): boolean;
  checkDevice(): Promise<void>;
  /** Shows the system's prompt. Resolves to whether it succeeded, which alone opens the app. */
  authenticate(): Promise<boolean>;
  /** Like `authenticate`, but once each time the app locks, and only while it is in front. */
  promptOnce(): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
}

export function lockActions(context: Context): LockActions {
  const { memory, lock, clock, device, transact, withTimeout } = context;
  const readClocks = (): ClockPair => ({ wall: clock.now(), monotonic: device.monotonicNow() });
  const isCovered = (): boolean => memory.getState().phase !== 'active';
  let leftAt: ClockPair | null = null;
  let prompting = false;
  let offered = false;

  async function checkDevice(): Promise<void> {
    memory.setState({ deviceHasLock: await lock.isSet() });
  }

  async function confirmOwner(): Promise<boolean> {
    await checkDevice();
    return memory.getState().deviceHasLock && lock.authenticate();
  }

  async function authenticate(): Promise<boolean> {
    if (prompting) return false;
    prompting = true;
    try {
      if (!(await withTimeout(confirmOwner()))) return false;
    } catch {
      throw new Refusal('The phone could not ask who you are. Please try again.');
    } finally {
      prompting = false;
      if (isCovered()) leftAt ??= readClocks();
    }
    // Android's passcode prompt is a trip to the background, whose time must not count.
    leftAt = isCovered() ? readClocks() : null;
    offered = false;
    memory.setState({ locked: false });
    return true;
  }

  return {
    checkDevice,
    authenticate,

    trackPhase(phase) {
      const { locked } = memory.getState();
      // `inactive` is also the other pane of a split screen, where anyone may be at work.
      if (phase === 'background' || (phase === 'inactive' && !prompting)) leftAt ??= readClocks();
      if (phase === 'background' || leftAt === null) return locked;
      const ended = graceHasEnded(leftAt, readClocks());
      if (phase === 'active') leftAt = null;
      if (ended && !prompting) offered = false;
      return locked || (ended && selectLockOn(memory.getState()));
    },

    async promptOnce() {
      const { locked, phase } = memory.getState();
      if (!locked || offered || phase !== 'active') return;
      offered = true;
      // Nobody asked for this prompt. If it fails, the lock screen's button says why.
      await Promise.allSettled([authenticate()]);
    },

    async setEnabled(appLock) {
      if (!(await authenticate())) {
        throw new Refusal('The phone did not confirm that it is you, so the lock is unchanged.');
      }
      await transact((transaction) => saveLock(transaction, appLock));
    },
  };
}
