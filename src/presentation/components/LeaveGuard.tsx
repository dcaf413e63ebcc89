import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { draftKey } from '@/domain/draft';

import { useApp, useAppState } from '../hooks/useApp';
import type { EditorStatus } from '../hooks/useEditor';
import { useAsk } from './sheet/useAsk';

const NOT_STORED = 'This draft could not be stored yet, so it would be lost if the app closed.';

/** Asks before an editor with unsaved changes is left, by any way out. */
export function LeaveGuard({ slot, progress }: EditorStatus): null {
  const { drafts, memory, attempt } = useApp();
  const navigation = useNavigation();
  const ask = useAsk();
  const key = draftKey(slot);
  const changed = useAppState((state) => key in state.drafts);
  const saving = useStore(progress, ({ busy }) => busy);

  usePreventRemove(changed && !saving, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    ask({
      title: 'Leave without saving?',
      message: memory.getState().draftProblems[key] && NOT_STORED,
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

  return null;
}
