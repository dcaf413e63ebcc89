import { afterStep, type DateStep } from '@/application/dateSteps';
import { selectLastConfession, selectSinceLast } from '@/application/selectors';
import type { State } from '@/application/state';

import { useConfirm, type Confirmation } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';

interface DateSteps {
  /** What Home will count from after a step, as a sentence. Empty if that does not change. */
  effect(step: DateStep): string;
  take(step: DateStep): Promise<void>;
  /** Asks first, with the step's effect after the message. */
  confirmAndTake(step: DateStep, confirmation: Confirmation): Promise<void>;
}

export function useDateStep(): DateSteps {
  const { history, memory, attempt } = useApp();
  const confirm = useConfirm();
  const dates = useDateWords();
  const take = (step: DateStep): Promise<void> => attempt(history.take(step));

  function onHome(state: State): string {
    const day = selectLastConfession(state);
    if (day) return `Home will count from ${dates.inFull(day)}.`;
    if (selectSinceLast(state)) return 'Home will count from your estimate.';
    return 'Home will no longer know when your last confession was.';
  }

  function effect(step: DateStep): string {
    const after = onHome(afterStep(memory.getState(), step));
    return after === onHome(memory.getState()) ? '' : after;
  }

  return {
    effect,
    take,
    async confirmAndTake(step, confirmation) {
      const message = `${confirmation.message} ${effect(step)}`.trim();
      if (await confirm({ ...confirmation, message })) await take(step);
    },
  };
}
