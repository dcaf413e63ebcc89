import { afterDateChange, type DateChange } from '@/application/dateChanges';
import { selectLastConfession } from '@/application/selectors';
import type { State } from '@/application/state';

import { FOR_GOOD, useConfirm, type Confirmation } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';

interface DateChanges {
  /** What Home will count from after a change, as a sentence. Empty if that stays the same. */
  effectOnHome(change: DateChange): string;
  apply(change: DateChange): Promise<void>;
  /** Asks first, with that sentence after the message. */
  confirmAndApply(change: DateChange, confirmation: Confirmation): void;
}

export function useDateChange(): DateChanges {
  const { history, memory, attempt } = useApp();
  const confirm = useConfirm();
  const dates = useDateWords();
  const apply = (change: DateChange): Promise<void> => attempt(history.changeDates(change));

  function onHome(state: State): string {
    const day = selectLastConfession(state);
    if (day) return `Home will count from ${dates.inFull(day)}.`;
    if (state.settings.manualEstimate) return 'Home will count from your estimate.';
    return 'Home will no longer know when your last confession was.';
  }

  function effectOnHome(change: DateChange): string {
    const after = onHome(afterDateChange(memory.getState(), change));
    return after === onHome(memory.getState()) ? '' : after;
  }

  return {
    effectOnHome,
    apply,
    confirmAndApply(change, confirmation) {
      const message = `${confirmation.message ?? FOR_GOOD} ${effectOnHome(change)}`.trim();
      confirm({ ...confirmation, message }, () => apply(change));
    },
  };
}
