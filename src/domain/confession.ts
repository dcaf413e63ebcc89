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
  /** While `day` is this day, the person has already said that the whole list was confessed. */
  coversAllOn: Day | null;
  /** Items that the person chose for next time. */
  chosenToStay: string[];
  /** Items that the person chose to cover, each with the time of its last change by then. */
  chosenToCover: Record<string, Instant>;
}

export function confessionForm(
  day: Day,
  origin: ConfessionOrigin,
  retention: Retention,
): ConfessionForm {
  const keeps = origin === 'markAll' && retention !== 'deleteAfterConfession';
  return {
    ...penanceForm(),
    day,
    cleanup: keeps ? 'keep' : 'delete',
    coversAllOn: origin === 'home' ? null : day,
    chosenToStay: [],
    chosenToCover: {},
  };
}
