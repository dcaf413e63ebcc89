import type { StoreApi } from 'zustand/vanilla';

import type { State } from './state';

const TIMEOUT_SECONDS = 15;

/**
 * Rejects once the call has gone unanswered for 15 seconds with the app in use. A system sheet or
 * prompt takes the app out of `active`, so the time that a person spends in one is not counted.
 */
export function withTimeout<T>(memory: StoreApi<State>, call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    let waited = 0;
    const timer = setInterval(() => {
      if (memory.getState().phase !== 'active' || ++waited < TIMEOUT_SECONDS) return;
      clearInterval(timer);
      reject(new Error('No answer came'));
    }, 1000);
    call.then(resolve, reject).finally(() => clearInterval(timer));
  });
}
