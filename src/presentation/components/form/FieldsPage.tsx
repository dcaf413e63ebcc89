import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Frame } from '../Frame';
import { layout } from '../layout';
import { Title, type TitleProps } from '../Page';
import { ScrollerContext, useScroller } from '../scroll/useScroller';
import { KeyboardSafe } from './KeyboardSafe';

export interface FieldsPageProps extends TitleProps {
  /** Pinned at the foot, above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** A titled screen with something to type in. */
export function FieldsPage({ footer, children, ...title }: FieldsPageProps): ReactElement {
  const scroller = useScroller('footer');
  return (
    <Frame>
      <KeyboardSafe scroller={scroller} footer={footer}>
        <View style={layout.stack}>
          <Title {...title} />
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </KeyboardSafe>
    </Frame>
  );
}
