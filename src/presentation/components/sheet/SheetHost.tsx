import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { ThemeContext } from '../../theme/useTheme';
import { layout, outOfReach } from '../layout';
import { rememberFocus } from './focus';
import { Sheet } from './Sheet';
import { AskContext, type ThemedQuestion } from './useAsk';

interface Open {
  question: ThemedQuestion;
  restoreFocus(): void;
}

/** Draws sheets in the app's own tree. A `Modal` or `Alert` would sit above the privacy cover. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { reveal, dismissToast } = useApp();
  const [open, setOpen] = useState<Open | null>(null);

  const show = useCallback(
    (question: ThemedQuestion) => {
      setOpen({ question, restoreFocus: rememberFocus() });
      reveal.mask();
      dismissToast();
      Keyboard.dismiss();
    },
    [reveal, dismissToast],
  );

  const close = useCallback(() => {
    setOpen(null);
    open?.restoreFocus();
  }, [open]);

  return (
    <AskContext value={show}>
      <View collapsable={false} style={layout.fill} {...outOfReach(open !== null)}>
        {children}
      </View>
      {open && (
        <ThemeContext value={open.question.theme}>
          <Sheet key={open.question.title} question={open.question} onClose={close} />
        </ThemeContext>
      )}
    </AskContext>
  );
}
