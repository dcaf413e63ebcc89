import { Refusal } from '@/domain/refusal';

import { StorageFailure } from './ports/storage';

export const DAMAGED_RECORD = 'This is damaged and cannot be read. You can delete it.';

/** The one way an error becomes words. A foreign error's own message is never shown. */
export function failureMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof StorageFailure)) return 'That did not work. Please try again.';
  switch (error.fault) {
    case 'full':
      return 'The device’s storage is full, so this was not saved. Free some space and try again.';
    case 'damaged':
      return 'The file that holds your notes may be damaged, so nothing has been changed. Try again, or choose Repair on Home.';
    default:
      return 'The device’s storage failed, so nothing was changed. Check that it is not full, and try again.';
  }
}
