import { Refusal } from './refusal';

export const CONFIRMATION_WORD = 'DELETE';

export function requireConfirmationWord(typed: string): void {
  if (typed.replace(/\s/g, '').toUpperCase() !== CONFIRMATION_WORD) {
    throw new Refusal(`Type the word ${CONFIRMATION_WORD} to confirm. Nothing was deleted.`);
  }
}
