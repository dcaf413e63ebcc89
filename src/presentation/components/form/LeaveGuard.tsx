import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useApp, useAppState } from '../../hooks/useApp';
import { useAsk } from '../sheet/useAsk';

const NOT_STORED = 'This draft could not be stored yet, so it would be lost if the app closed.';
const NOT_ERASED =
  'What you cleared could not be erased from storage. It stays as a draft until there is room.';

/** Asks before an editor with unsaved changes is left, by any way out. */
export function LeaveGuard({ draftId }: { draftId: string }): null {
  const { drafts, memory, attempt } = useApp();
  const navigation = useNavigation();
  const ask = useAsk();
  const changed = useAppState((state) => draftId in state.drafts);

  usePreventRemove(changed, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    const { submissions, draftProblems, drafts: all } = memory.getState();
    // A Save that is under way will move on, or say why it could not.
    if (submissions[draftId] === 'busy') return;
    if (submissions[draftId] === 'done') return leave();

    function leaveDraft(): void {
      drafts.dismissProblem(draftId);
      leave();
    }
    if (all[draftId]?.cleared) {
      if (!draftProblems[draftId]) return leave();
      const options = [{ label: 'Leave', onChosen: leaveDraft }];
      return ask({ title: 'Not erased yet', message: NOT_ERASED, options });
    }
    ask({
      title: 'Leave without saving?',
      message: draftProblems[draftId] && NOT_STORED,
      options: [
        { label: 'Keep as a draft', onChosen: leaveDraft },
        {
          label: 'Discard',
          kind: 'danger',
          onChosen: () => attempt(drafts.discard(draftId)).then(leaveDraft),
        },
      ],
      cancel: 'Keep editing',
    });
  });

  return null;
}
