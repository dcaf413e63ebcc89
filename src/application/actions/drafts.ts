import { draftKey, type DraftKind, type DraftSlot, type Forms } from '@/domain/draft';

import type { Context } from '../context';
import { failureMessage } from '../failure';
import { without } from '../without';

export interface DraftActions {
  /** Holds the form in memory at once, and writes it behind the typing. Null drops the draft. */
  write<K extends DraftKind>(slot: DraftSlot<K>, form: Forms[K] | null): void;
  discard(slot: DraftSlot): Promise<void>;
  /** Writes again each draft whose last write failed. */
  retry(): void;
}

export function draftActions({ memory, storage, transact }: Context): DraftActions {
  const waiting = new Set<string>();
  const problems = (): Record<string, string> => memory.getState().draftProblems;

  /** Writes whatever the draft holds when its turn comes, so fast typing shares one write. */
  function persist(key: string): void {
    if (waiting.has(key)) return;
    waiting.add(key);
    storage
      .write(
        ({ drafts }) => {
          waiting.delete(key);
          const draft = memory.getState().drafts[key];
          return draft ? drafts.save(draft) : drafts.remove(key);
        },
        () => memory.setState({ draftProblems: without(problems(), [key]) }),
      )
      .catch((error: unknown) => {
        waiting.delete(key);
        memory.setState({ draftProblems: { ...problems(), [key]: failureMessage(error) } });
      });
  }

  return {
    write(slot, form) {
      const key = draftKey(slot);
      const { drafts } = memory.getState();
      memory.setState({
        drafts: form ? { ...drafts, [key]: { slot, form } } : without(drafts, [key]),
      });
      persist(key);
    },
    discard: (slot) => transact((transaction) => transaction.eraseDraft(slot)),
    retry: () => Object.keys(problems()).forEach(persist),
  };
}
