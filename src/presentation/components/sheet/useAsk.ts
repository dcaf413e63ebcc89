import { createContext, useContext } from 'react';

import type { Theme } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import type { ButtonKind } from '../Button';

export interface Option {
  label: string;
  kind?: ButtonKind;
  /** If it fails, a toast says so. */
  onChosen(): unknown;
}

/** A sheet never quotes what is masked. It may name a penance, whose card shows it. */
export interface Question {
  title: string;
  message?: string;
  options: Option[];
  cancel?: string;
  onCancel?(): void;
}

export interface ThemedQuestion extends Question {
  theme: Theme;
}

export const AskContext = createContext<(question: ThemedQuestion) => void>(() => {
  throw new Error('useAsk needs a SheetHost above it');
});

/** Opens a sheet, in the theme of the screen that asks. */
export function useAsk(): (question: Question) => void {
  const show = useContext(AskContext);
  const theme = useTheme();
  return (question) => show({ ...question, theme });
}

export type Confirmation = { title: string; message?: string; action?: string; kind?: ButtonKind };

export const FOR_GOOD = 'This cannot be undone.';

/** Asks before an act of one option. Unless it says otherwise, that act deletes for good. */
export function useConfirm(): (confirmation: Confirmation, onChosen: () => unknown) => void {
  const ask = useAsk();
  return ({ title, message = FOR_GOOD, action = 'Delete', kind = 'danger' }, onChosen) =>
    ask({ title, message, options: [{ label: action, kind, onChosen }] });
}
