import { draftKey, type DraftKind, type DraftSlot, type Forms } from '@/domain/draft';

import type { Context } from '../context';
import { failureMessage } from '../failure';
import { without } from '../without';

export interface DraftActions {
  /** Holds the form in memory at once, and writes it behind the typing. Null drops the draft. */
  keep<K extends DraftKind>(slot: DraftSlot<K>, form: Forms[K] | null): void;
  discard(slot: DraftSlot): Promise<void>;
  /** Writes again each draft whose last write failed. */
  retry(): void;
}

export function draftActions({ store, storage, transact }: Context): DraftActions {
  const waiting = new Set<string>();
  const problems = (): Record<string, string> => store.getState().draftProblems;

  /** Writes whatever the draft holds when its turn comes, so fast typing shares one write. */
  function persist(key: string): void {
    if (waiting.has(key)) return;
    waiting.add(key);
    storage
      .write(
        ({ drafts }) => {
          waiting.delete(key);
          const draft = store.getState().drafts[key];
          return draft ? drafts.save(draft) : drafts.remove(key);
        },
        () => store.setState({ draftProblems: without(problems(), [key]) }),
      )
      .catch((error: unknown) => {
        waiting.delete(key);
        store.setState({ draftProblems: { ...problems(), [key]: failureMessage(error) } });
      });
  }

  return {
    keep(slot, form) {
      const key = draftKey(slot);
      const { drafts } = store.getState();
      store.setState({
        drafts: form ? { ...drafts, [key]: { slot, form } } : without(drafts, [key]),
      });
      persist(key);
    },
    discard: (slot) => transact((transaction) => transaction.eraseDraft(slot)),
    retry: () => Object.keys(problems()).forEach(persist),
  };
}
