import type { CleanupFacts } from './cleanup';
import type { Day, Instant } from './day';
import { penanceForm, type PenanceForm } from './penanceForm';
import type { Retention } from './retention';

export type Cleanup = 'delete' | 'keep';

/** The ways into After Confession. */
export type ConfessionOrigin = 'home' | 'mode' | 'markAll';

/** After Confession. Its penance may be left blank. */
export interface ConfessionForm extends PenanceForm {
  /** In a browser it is empty while half filled in. */
  day: string;
  cleanup: Cleanup;
  /** Each item that was on the list when the form was first opened, with its last change by then. */
  noted: Record<string, Instant>;
  /** Items that Confession Mode could not show. */
  unreadable: string[];
  /** While `day` is this day, the person has already said that the whole list was confessed. */
  coversAllOn: Day | null;
  /** Items that the person chose for next time. */
  chosenToStay: string[];
  /** Items that the person chose to cover, each with the time of its last change by then. */
  chosenToCover: Record<string, Instant>;
}

/** The form as it is first opened. */
export function confessionForm(
  origin: ConfessionOrigin,
  retention: Retention,
  { rows, today: day }: Pick<CleanupFacts, 'rows' | 'today'>,
  unreadable: string[] = [],
): ConfessionForm {
  return {
    ...penanceForm(),
    day,
    cleanup: retention === 'deleteAfterConfession' ? 'delete' : 'keep',
    noted: Object.fromEntries(rows.map(({ id, changedAt }) => [id, changedAt])),
    unreadable,
    coversAllOn: origin === 'home' ? null : day,
    chosenToStay: [],
    chosenToCover: {},
  };
}
