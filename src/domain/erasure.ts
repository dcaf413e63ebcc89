import { Refusal } from './refusal';
import { visibleCharacters } from './text';

export const CONFIRMATION_WORD = 'DELETE';

export function requireConfirmationWord(typed: string): void {
  if (visibleCharacters(typed).toUpperCase() !== CONFIRMATION_WORD) {
    throw new Refusal(`Type the word ${CONFIRMATION_WORD} to confirm. Nothing was deleted.`);
  }
}
