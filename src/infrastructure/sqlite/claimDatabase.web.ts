import { StorageFailure } from '@/application/ports/storage';

let claimed = false;

/**
 * Only one tab can hold the files. This is settled before SQLite's worker starts, because a
 * worker that has once failed to get them stays broken until the page is loaded again.
 */
export async function claimDatabase(): Promise<void> {
  claimed ||= await new Promise<boolean>((resolve, reject) => {
    const holdUntilTheTabCloses = (lock: Lock | null): Promise<never> | void => {
      resolve(lock !== null);
      if (lock) return new Promise(() => {});
    };
    navigator.locks.request('database', { ifAvailable: true }, holdUntilTheTabCloses).catch(reject);
  });
  if (!claimed) throw new StorageFailure('elsewhere');
}
