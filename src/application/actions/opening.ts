import { Refusal } from '@/domain/refusal';

import type { Context } from '../context';
import { BATCH_SIZE } from '../paging';
import { StorageFailure, type StorageFault, type Tables } from '../ports/storage';
import type { State } from '../state';
import type { LockActions } from './lock';

const BEYOND_REPAIR =
  'The repair did not work, and nothing has been changed. You can try again, or erase everything and start afresh.';

const faultOf = (error: unknown): StorageFault =>
  error instanceof StorageFailure ? error.fault : 'unknown';

async function readStored(tables: Tables, state: State): Promise<Partial<State>> {
  const [settings, entitlement, active, confessed, itemMarks, penances, drafts, recentDates] =
    await Promise.all([
      tables.settings.get(),
      tables.entitlement.get(),
      tables.items.active(),
      tables.items.confessed(),
      tables.itemMarks.all(),
      tables.penances.all(),
      tables.drafts.all(),
      tables.history.newest(BATCH_SIZE, 0),
    ]);
  const unstored = Object.values(state.drafts).filter(({ id }) => id in state.draftProblems);
  return {
    settings,
    entitlement,
    active,
    confessed,
    itemMarks,
    penances,
    recentDates,
    drafts: Object.fromEntries([...drafts.readable, ...unstored].map((draft) => [draft.id, draft])),
    hasDamagedDraft: drafts.anyDamaged,
  };
}

export interface OpeningActions {
  /** Opens the file and reads it into memory. Resolves to the fault, if that fails. */
  load(): Promise<StorageFault | null>;
  /** As `Storage.repair`. What is in memory is out of date after it. */
  repair(mayLose: string[]): Promise<string[] | null>;
}

export function openingActions(
  { memory, storage, attempt }: Context,
  lock: LockActions,
): OpeningActions {
  let loadedBefore = false;
  storage.onDamage(() => memory.setState({ metDamage: true }));

  /** Whoever has passed the lock is not asked again after Try again or a repair. */
  async function applyLock(inDoubt: boolean): Promise<void> {
    if (inDoubt) await attempt(lock.checkDevice());
    const { settings, deviceHasLock, locked } = memory.getState();
    const appLock = settings.appLock || (inDoubt && deviceHasLock);
    const admitted = loadedBefore && deviceHasLock && !locked;
    loadedBefore = true;
    memory.setState({ settings: { ...settings, appLock }, locked: appLock && !admitted });
  }

  return {
    async load() {
      let fault: StorageFault | null = null;
      try {
        await storage.open();
        memory.setState({ metDamage: false });
        memory.setState(await storage.read((tables) => readStored(tables, memory.getState())));
      } catch (error) {
        fault = faultOf(error);
      }
      await applyLock(!!fault || memory.getState().settings.inDoubt);
      return fault;
    },

    repair: (mayLose) =>
      storage.repair(mayLose).catch((error: unknown) => {
        throw faultOf(error) === 'full' ? error : new Refusal(BEYOND_REPAIR);
      }),
  };
}
