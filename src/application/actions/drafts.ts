import {
  isUnfinishedItem,
  type Draft,
  type DraftKind,
  type DraftSlot,
  type Forms,
} from '@/domain/draft';
import { changeMadeAt, positionAfter, type ItemForm } from '@/domain/list';
import { Refusal } from '@/domain/refusal';
import { cleanText } from '@/domain/text';

import type { Context } from '../context';
import { failureMessage } from '../failure';
import { selectDraftOf, selectListRows } from '../selectors';
import type { Submission } from '../state';
import { without } from '../without';
import { eraseMarks } from './itemMarks';

const HAS_A_DRAFT = 'This already has a draft. Continue or discard that one first.';

export interface DraftActions {
  /**
   * Holds the form in memory at once, and writes it behind the typing. Null, or a new item with no
   * words, drops the draft. Returns whether there is now one.
   */
  write<K extends DraftKind>(slot: DraftSlot<K>, form: Forms[K] | null): boolean;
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
        async ({ drafts }) => {
          waiting.delete(id);
          const draft = memory.getState().drafts[id];
          await (draft && !draft.cleared ? drafts.save(draft) : drafts.remove([id]));
          return draft;
        },
        (written) =>
          memory.setState(({ drafts }) => ({
            drafts: written?.cleared && drafts[id]?.cleared ? without(drafts, [id]) : drafts,
            draftProblems: without(problems(), [id]),
          })),
      )
      .catch((error: unknown) => {
        waiting.delete(id);
        memory.setState({ draftProblems: { ...problems(), [id]: failureMessage(error) } });
      });
  }

  function setSubmission(id: string, submission: Submission): void {
    memory.setState({ submissions: { ...memory.getState().submissions, [id]: submission } });
  }

  function changed(slot: DraftSlot, form: Draft['form']): Draft {
    const state = memory.getState();
    const draft = state.drafts[slot.id];
    const before = draft ?? state.active.find(({ id }) => id === slot.recordId);
    const position = before?.position ?? positionAfter(selectListRows(state));
    return { ...slot, ...changeMadeAt(clock.now(), before), position, form };
  }

  return {
    write(slot, typed) {
      const { id, recordId } = slot;
      const { drafts, submissions, deletedIds } = memory.getState();
      if (isUnderWay(submissions[id]) || deletedIds.has(recordId ?? id)) return true;
      if (recordId && (selectDraftOf(memory.getState(), recordId)?.id ?? id) !== id) {
        setSubmission(id, { problem: HAS_A_DRAFT });
        return false;
      }
      const isBlank = typed && isUnfinishedItem(slot) && !cleanText((typed as ItemForm).text);
      const form = isBlank ? null : typed;
      // Words that are still stored stay in sight, and in reach of the cleanup.
      const draft = form ? changed(slot, form) : drafts[id] && { ...drafts[id], cleared: true };
      memory.setState({
        drafts: draft ? { ...drafts, [id]: draft } : drafts,
        submissions: without(submissions, [id]),
      });
      if (draft) persist(id);
      return !!form;
    },

    async submit(id, work) {
      if (isUnderWay(memory.getState().submissions[id])) return;
      setSubmission(id, 'busy');
      try {
        await work();
        setSubmission(id, 'done');
      } catch (error) {
        const field = error instanceof Refusal ? error.field : undefined;
        setSubmission(id, { problem: failureMessage(error), field });
      }
    },

    dismissProblem: (id) =>
      memory.setState(({ submissions }) => ({ submissions: without(submissions, [id]) })),

    discard: (id) =>
      transact((transaction) =>
        eraseMarks(transaction, [id]).then(() => transaction.eraseDraft(id)),
      ),

    discardDamaged: () =>
      transact(({ tables, set }) => {
        set({ hasDamagedDraft: false });
        return tables.drafts.removeDamaged();
      }),

    retry: () => Object.keys(problems()).forEach(persist),
  };
}
