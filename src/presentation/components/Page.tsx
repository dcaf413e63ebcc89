import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { size, space } from '../theme/scales';
import { Frame, type FrameProps } from './Frame';
import { layout } from './layout';
import { ScrollerContext, useScroller } from './scroll/useScroller';
import { Text } from './Text';

export interface TitleProps {
  title: string;
  /** A small line above the title. */
  caption?: string;
  intro?: string;
  /** A button at the title's right. */
  action?: ReactNode;
}

export function Title({ title, caption, intro, action }: TitleProps): ReactElement {
  return (
    <View style={styles.title}>
      <View style={[layout.row, styles.line]}>
        <View style={layout.fill}>
          {caption && <Text variant="note">{caption}</Text>}
          <Text variant="title" level={1}>
            {title}
          </Text>
        </View>
        {action}
      </View>
      {intro && (
        <Text variant="detail" tone="dim">
          {intro}
        </Text>
      )}
    </View>
  );
}

interface ScrollingProps extends FrameProps {
  /** Leaves room for the floating tab bar. */
  overTabs?: boolean;
}

export function ScrollingFrame({ overTabs, children, ...frame }: ScrollingProps): ReactElement {
  const scroller = useScroller(overTabs ? 'tabs' : frame.footer ? 'footer' : 'nothing');
  return (
    <Frame {...frame}>
      <ScrollView {...scroller.props} tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        <View style={layout.stack}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </ScrollView>
    </Frame>
  );
}

/** A titled screen whose content scrolls. */
export function Page(props: TitleProps & ScrollingProps): ReactElement {
  return (
    <ScrollingFrame {...props}>
      <Title {...props} />
      {props.children}
    </ScrollingFrame>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.m, paddingBottom: space.xs },
  line: { minHeight: size.target },
});
