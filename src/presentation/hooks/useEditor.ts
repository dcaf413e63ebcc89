import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { draftKey, type DraftKind, type DraftSlot, type Forms } from '@/domain/draft';

import { useApp, useAppState } from './useApp';
import { useRunner, type Runner } from './useTask';

/** What FormPage needs of an editor. */
export interface EditorStatus extends Pick<Runner, 'progress'> {
  slot: DraftSlot;
}

export interface Editor<Form> extends EditorStatus {
  form: Form;
  update(change: Partial<Form>): void;
  /** Runs the work, and leaves the screen if it succeeds. */
  finish(work: (form: Form) => Promise<void>, leave?: () => void): void;
}

/** A form that lives in a draft, so that it outlasts the lock screen and the app being killed. */
export function useEditor<K extends DraftKind>(
  slot: DraftSlot<K>,
  initial: Forms[K],
): Editor<Forms[K]> {
  const { drafts, memory } = useApp();
  const navigation = useNavigation();
  const { progress, run } = useRunner();
  const key = draftKey(slot);
  // Saving erases the draft. This keeps its words on screen, and unchangeable, on the way out.
  const submitted = useRef<Forms[K] | null>(null);
  const changed = useAppState((state) => submitted.current ?? state.drafts[key]?.form);
  const form = (changed as Forms[K] | undefined) ?? initial;

  return {
    slot,
    form,
    progress,

    update(change) {
      if (submitted.current) return;
      const next = { ...initial, ...memory.getState().drafts[key]?.form, ...change };
      drafts.write(slot, JSON.stringify(next) === JSON.stringify(initial) ? null : next);
      if (progress.getState().problem) progress.setState({ problem: null });
    },

    finish(work, leave = navigation.goBack) {
      if (submitted.current) return;
      void run(async () => {
        submitted.current = form;
        try {
          await work(form);
        } catch (error) {
          submitted.current = null;
          throw error;
        }
        if (navigation.isFocused()) leave();
      });
    },
  };
}
