import type { CleanupFacts, Coverage } from './cleanup';
import { changeTimes } from './list';
import { penanceForm, type PenanceForm } from './penanceForm';
import type { Retention } from './retention';

export type Cleanup = 'delete' | 'keep';

/** The ways into After Confession. */
export type ConfessionOrigin = 'home' | 'mode' | 'markAll';

/** After Confession. Its penance may be left blank. */
export interface ConfessionForm extends PenanceForm, Coverage {
  cleanup: Cleanup;
}

/** The form as it is first opened. `readWhole` is what this visit to Confession Mode has shown. */
export function confessionForm(
  origin: ConfessionOrigin,
  retention: Retention,
  { rows, today: day, unreadableIds }: CleanupFacts,
  readWhole: ReadonlySet<string>,
): ConfessionForm {
  const ids = rows.map(({ id }) => id).filter((id) => origin === 'markAll' || readWhole.has(id));
  return {
    ...penanceForm(),
    day,
    cleanup: retention === 'deleteAfterConfession' ? 'delete' : 'keep',
    noted: changeTimes(rows.filter(({ id }) => !unreadableIds.includes(id))),
    knownConfessed: origin === 'home' ? null : { on: day, ids },
    chosenToCover: {},
  };
}
