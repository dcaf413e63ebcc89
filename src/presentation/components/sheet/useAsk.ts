import { createContext, useContext } from 'react';

import type { Theme } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import type { ButtonKind } from '../Button';

export interface Option {
  label: string;
  kind?: ButtonKind;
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

export interface Confirmation extends Pick<Question, 'title' | 'message'> {
  action: string;
  kind?: ButtonKind;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const ask = useAsk();
  return ({ action, kind = 'danger', ...question }) =>
    new Promise((resolve) =>
      ask({
        ...question,
        options: [{ label: action, kind, onChosen: () => resolve(true) }],
        onCancel: () => resolve(false),
      }),
    );
}

/** Every deletion of a record is confirmed in the same words. */
export function useConfirmDelete(): (title: string) => Promise<boolean> {
  const confirm = useConfirm();
  return (title) => confirm({ title, message: 'This cannot be undone.', action: 'Delete' });
}
