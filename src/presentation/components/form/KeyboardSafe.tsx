import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme/scales';
import { Footer } from '../Frame';
import type { KeyboardSafeProps } from './keyboardSafeProps';

/**
 * Keeps the footer above the keyboard, and the caret above the footer. The provider is here and not
 * at the root because it loads Reanimated, which Home must not wait for.
 */
export function KeyboardSafe({ scroller, footer, children }: KeyboardSafeProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <KeyboardProvider preload={false}>
      <KeyboardAwareScrollView
        {...scroller.props}
        bottomOffset={footerHeight + space.l}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </KeyboardProvider>
  );
}
