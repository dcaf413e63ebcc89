import { useState, type ReactElement } from 'react';
import { Platform, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme/scales';
import { Footer, Frame, type FrameProps } from '../Frame';
import { layout } from '../layout';
import { Title, type TitleProps } from '../Page';
import { ScrollerContext, useScroller } from '../scroll/useScroller';

// A browser takes any scroll for a drag, even the one that follows the caret.
const DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

export type FieldsPageProps = TitleProps & Pick<FrameProps, 'footer' | 'problem' | 'children'>;

/** A titled screen to type in. Its footer stays above the keyboard, and the caret above that. */
export function FieldsPage({ footer, problem, children, ...title }: FieldsPageProps): ReactElement {
  const scroller = useScroller('footer');
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const measure = ({ nativeEvent }: LayoutChangeEvent): void =>
    setFooterHeight(nativeEvent.layout.height);
  return (
    <Frame>
      <KeyboardAwareScrollView
        {...scroller.props}
        bottomOffset={footerHeight + space.l}
        keyboardDismissMode={DISMISS_MODE}
      >
        <View style={layout.stack}>
          <Title {...title} />
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer problem={problem} onLayout={measure}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </Frame>
  );
}
