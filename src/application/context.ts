import type { StoreApi } from 'zustand/vanilla';

import type { Instant } from '@/domain/day';
import type { Draft } from '@/domain/draft';
import type { Choices } from '@/domain/settings';

import { failureMessage } from './failure';
import type { Ports } from './ports';
import type { Tables } from './ports/storage';
import type { State } from './state';
import { withTimeout } from './timeout';
import { without } from './without';

/** One transaction in progress. State changes only if all of it commits. */
export interface Transaction {
  tables: Tables;
  /** The state with this transaction's changes so far, and the present time. */
  state(): State;
  set(change: Partial<State>): void;
  saveSettings(change: Partial<Choices>): Promise<void>;
  /** Typing goes on outside the queue, so `change` is made again to the draft as it is at the commit. */
  changeDraft(id: string, change: (draft: Draft) => Draft): Promise<void>;
  /** Takes a draft's id, or that of its record. */
  eraseDraft(id: string): Promise<void>;
  /** Call on deleting records: an unsaved edit must not outlive what it was editing. */
  eraseDraftsOf(recordIds: string[]): Promise<void>;
}

/** What every action works with. */
export interface Context extends Ports {
  memory: StoreApi<State>;
  transact(work: (transaction: Transaction) => Promise<void>): Promise<void>;
  /** For a call to the phone or its store, which may never be answered. */
  withTimeout<T>(call: Promise<T>): Promise<T>;
  showToast(text: string): void;
  dismissToast(): void;
  /** For work that no form is waiting on: a failure reaches the person as a toast. */
  attempt(work: unknown): Promise<void>;
}

export function createContext(ports: Ports, memory: StoreApi<State>): Context {
  function transact(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    const changes: Partial<State> = {};
    const erasedIds = new Set<string>();
    const draftChanges = new Map<string, (draft: Draft) => Draft>();
    let now: Instant;
    const state = (): State => ({ ...memory.getState(), ...changes, now });
    const set = (change: Partial<State>): void => void Object.assign(changes, change);

    return ports.storage.write(
      (tables) => {
        now = ports.clock.now();
        function eraseDrafts(ids: string[]): Promise<void> {
          ids.forEach((id) => erasedIds.add(id));
          return tables.drafts.remove(ids);
        }
        return work({
          tables,
          state,
          set,
          async saveSettings(change) {
            await tables.settings.change(change);
            set({ settings: await tables.settings.get() });
          },
          async changeDraft(id, change) {
            const draft = state().drafts[id];
            draftChanges.set(id, change);
            if (draft) await tables.drafts.save(change(draft));
          },
          eraseDraft: (id) => eraseDrafts([id]),
          eraseDraftsOf(recordIds) {
            set({ deletedIds: new Set([...state().deletedIds, ...recordIds]) });
            return eraseDrafts(recordIds);
          },
        });
      },
      () => {
        for (const [id, change] of draftChanges) {
          const { drafts } = state();
          if (drafts[id]) set({ drafts: { ...drafts, [id]: change(drafts[id]) } });
        }
        const { drafts, draftProblems } = state();
        const erasedDrafts = Object.values(drafts)
          .filter(({ id, recordId }) => erasedIds.has(id) || erasedIds.has(recordId ?? id))
          .map(({ id }) => id);
        set({
          drafts: without(drafts, erasedDrafts),
          draftProblems: without(draftProblems, erasedDrafts),
        });
        memory.setState(changes);
      },
    );
  }

  const showToast = (text: string): void => memory.setState({ toast: { text } });

  return {
    ...ports,
    memory,
    transact,
    withTimeout: (call) => withTimeout(memory, call),
    showToast,
    dismissToast: () => memory.setState({ toast: null }),
    async attempt(work) {
      await Promise.resolve(work).catch((error: unknown) => showToast(failureMessage(error)));
    },
  };
}
