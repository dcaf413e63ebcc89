import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Footer } from '../Frame';
import type { KeyboardSafeProps } from './keyboardSafeProps';

/** A browser makes room for its keyboard, and follows the caret, by itself. */
export function KeyboardSafe({ scroller, footer, children }: KeyboardSafeProps): ReactElement {
  return (
    <>
      <ScrollView {...scroller.props}>{children}</ScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}
