import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { draftKey, type DraftKind, type DraftSlot, type Forms } from '@/domain/draft';

import { useAsk } from '../components/sheet/useAsk';
import { useApp, useAppState } from './useApp';
import { useTask } from './useTask';

const NOT_STORED = 'This draft could not be stored yet, so it would be lost if the app closed.';

export interface Editor<Form> {
  form: Form;
  update(change: Partial<Form>): void;
  busy: boolean;
  problem: string | null;
  /** Runs the work, and leaves the screen if it succeeds. */
  finish(work: (form: Form) => Promise<void>, leave?: () => void): void;
}

/** A form that lives in a draft, so that it outlasts the lock screen and the app being killed. */
export function useEditor<K extends DraftKind>(
  slot: DraftSlot<K>,
  initial: Forms[K],
): Editor<Forms[K]> {
  const { drafts, store, attempt } = useApp();
  const navigation = useNavigation();
  const ask = useAsk();
  const task = useTask();
  const key = draftKey(slot);
  const draft = useAppState((state) => state.drafts[key]?.form) as Forms[K] | undefined;
  const draftProblem = useAppState((state) => state.draftProblems[key]);
  // Saving erases the draft. This keeps its words on screen, and unchangeable, on the way out.
  const [submitted, setSubmitted] = useState<Forms[K] | null>(null);
  const form = submitted ?? draft ?? initial;

  usePreventRemove(!!draft && !submitted, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    ask({
      title: 'Leave without saving?',
      message: draftProblem && NOT_STORED,
      options: [
        { label: 'Keep as a draft', onChosen: leave },
        {
          label: 'Discard',
          kind: 'danger',
          onChosen: () => attempt(drafts.discard(slot)).then(leave),
        },
      ],
      cancel: 'Keep editing',
    });
  });

  return {
    form,
    busy: task.busy,
    problem: task.busy ? null : (task.problem ?? draftProblem ?? null),

    update(change) {
      if (submitted) return;
      const next = { ...initial, ...store.getState().drafts[key]?.form, ...change };
      drafts.keep(slot, JSON.stringify(next) === JSON.stringify(initial) ? null : next);
      task.clearProblem();
    },

    finish(work, leave = navigation.goBack) {
      if (submitted) return;
      void task.run(async () => {
        setSubmitted(form);
        try {
          await work(form);
        } catch (error) {
          setSubmitted(null);
          throw error;
        }
        if (navigation.isFocused()) leave();
      });
    },
  };
}
