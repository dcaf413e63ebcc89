import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { isUnderWay } from '@/application/actions/drafts';
import type { State } from '@/application/state';
import type { Day } from '@/domain/day';
import type { DraftKind, DraftSlot, Forms } from '@/domain/draft';

import type { EditorParams } from '../navigation/routes';
import { useApp, useAppState } from './useApp';

export interface DraftForm<Form> {
  slot: DraftSlot;
  form: Form;
  update(change: Partial<Form>): void;
}

export interface Editor<K extends DraftKind> extends DraftForm<Forms[K]> {
  slot: DraftSlot<K>;
  /** Given when a draft has been resumed. */
  draftDay?: Day;
  /** Runs the work that ends the editor. The screen moves on once that has succeeded. */
  finish(work: (slot: DraftSlot<K>, form: Forms[K]) => Promise<void>): void;
}

/** A form that lives in a draft, so that it outlasts the lock screen and the app being killed. */
export function useEditor<K extends DraftKind>(
  kind: K,
  { draftId: id, recordId, draftDay }: EditorParams,
  initial: Forms[K],
): Editor<K> {
  const { drafts, memory } = useApp();
  const slot = { id, kind, ...(recordId && { recordId }) };
  function formIn(state: State): Forms[K] | undefined {
    const draft = state.drafts[id];
    return draft?.cleared ? undefined : (draft?.form as Forms[K] | undefined);
  }
  /** What is typed while it is too little for a draft, such as one space. */
  const [unkept, setUnkept] = useState<Forms[K] | null>(null);
  const base = unkept ?? initial;
  // Saving erases the draft. This keeps its words on screen on the way out.
  const submitted = useRef<Forms[K] | undefined>(undefined);
  const draft = useAppState(
    (state) => formIn(state) ?? (isUnderWay(state.submissions[id]) ? submitted.current : undefined),
  );

  return {
    slot,
    draftDay,
    form: draft ?? base,

    update(change) {
      const next = { ...base, ...formIn(memory.getState()), ...change };
      const isChanged = JSON.stringify(next) !== JSON.stringify(initial);
      const isKept = drafts.write(slot, isChanged ? next : null);
      setUnkept(isChanged && !isKept ? next : null);
    },

    finish(work) {
      const changed = formIn(memory.getState());
      void drafts.submit(id, () => {
        submitted.current = changed;
        return work(slot, changed ?? base);
      });
    },
  };
}

/** Moves on when a Save is done, even one that finished behind the lock screen. */
export function useMoveOn(draftId: string, moveOn?: () => void): void {
  const { memory } = useApp();
  const navigation = useNavigation();
  const leave = useEffectEvent(() => (moveOn ?? navigation.goBack)());

  useEffect(() => {
    let left = false;
    function check(): void {
      if (left || memory.getState().submissions[draftId] !== 'done') return;
      left = true;
      leave();
    }
    // A navigator that is being put back after the lock takes no action until it has mounted.
    const atMount = setTimeout(check);
    const unsubscribe = memory.subscribe(check);
    return () => {
      clearTimeout(atMount);
      unsubscribe();
    };
  }, [memory, draftId]);
}
