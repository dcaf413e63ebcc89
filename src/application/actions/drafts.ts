import type { DraftKind, DraftSlot, Forms } from '@/domain/draft';
import { changeMadeAt } from '@/domain/list';

import type { Context } from '../context';
import { failureMessage } from '../failure';
import type { Submission } from '../state';
import { without } from '../without';

export interface DraftActions {
  /** Holds the form in memory at once, and writes it behind the typing. Null drops the draft. */
  write<K extends DraftKind>(slot: DraftSlot<K>, form: Forms[K] | null): void;
  /** Runs the work that ends an editor, once, however often it is asked for. */
  submit(id: string, work: () => Promise<void>): Promise<void>;
  /** Takes away the message of a Save that was refused. */
  dismissProblem(id: string): void;
  discard(id: string): Promise<void>;
  discardDamaged(): Promise<void>;
  /** Writes again each draft whose last write failed. */
  retry(): void;
}

/** A Save that has begun or finished, after which the form can no longer change. */
export function isUnderWay(submission: Submission | undefined): boolean {
  return typeof submission === 'string';
}

export function draftActions({ memory, storage, transact, clock }: Context): DraftActions {
  const waiting = new Set<string>();
  const problems = (): Record<string, string> => memory.getState().draftProblems;

  /** Writes whatever the draft holds when its turn comes, so fast typing shares one write. */
  function persist(id: string): void {
    if (waiting.has(id)) return;
    waiting.add(id);
    storage
      .write(
        ({ drafts }) => {
          waiting.delete(id);
          const draft = memory.getState().drafts[id];
          return draft ? drafts.save(draft) : drafts.remove([id]);
        },
        () => memory.setState({ draftProblems: without(problems(), [id]) }),
      )
      .catch((error: unknown) => {
        waiting.delete(id);
        memory.setState({ draftProblems: { ...problems(), [id]: failureMessage(error) } });
      });
  }

  function setSubmission(id: string, submission: Submission): void {
    memory.setState({ submissions: { ...memory.getState().submissions, [id]: submission } });
  }

  return {
    write(slot, form) {
      const { id, recordId } = slot;
      const { drafts, submissions, deletedIds } = memory.getState();
      if (isUnderWay(submissions[id]) || deletedIds.has(recordId ?? id)) return;
      const change = changeMadeAt(clock.now());
      const begunAt = drafts[id]?.begunAt ?? change.changedAt;
      memory.setState({
        drafts: form
          ? { ...drafts, [id]: { ...slot, ...change, begunAt, form } }
          : without(drafts, [id]),
        submissions: without(submissions, [id]),
      });
      persist(id);
    },

    async submit(id, work) {
      if (isUnderWay(memory.getState().submissions[id])) return;
      setSubmission(id, 'busy');
      try {
        await work();
        setSubmission(id, 'done');
      } catch (error) {
        setSubmission(id, { problem: failureMessage(error) });
      }
    },

    dismissProblem: (id) =>
      memory.setState(({ submissions }) => ({ submissions: without(submissions, [id]) })),

    discard: (id) => transact(({ eraseDraft }) => eraseDraft(id)),

    discardDamaged: () =>
      transact(({ tables, set }) => {
        set({ hasDamagedDraft: false });
        return tables.drafts.removeDamaged();
      }),

    retry: () => Object.keys(problems()).forEach(persist),
  };
}
