import type { Day } from './day';
import { penanceForm, type PenanceForm } from './penanceForm';

export type Cleanup = 'delete' | 'keep';

/** After Confession. Its penance may be left blank. */
export interface ConfessionForm extends PenanceForm {
  /** In a browser it is empty while half filled in. */
  day: string;
  cleanup: Cleanup;
}

export function confessionForm(day: Day): ConfessionForm {
  return { ...penanceForm(), day, cleanup: 'delete' };
}
