import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { size, space } from '../theme/scales';
import { Frame, useScrollProps, type FrameProps } from './Frame';
import { layout } from './layout';
import { Text } from './Text';

interface TitleProps {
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
          {caption && (
            <Text variant="note" tone="dim">
              {caption}
            </Text>
          )}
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

export interface PageProps extends TitleProps, FrameProps {
  /** Leaves room for the floating tab bar. */
  overTabs?: boolean;
}

/** A titled screen whose content scrolls. */
export function Page({ back, footer, overTabs, children, ...title }: PageProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // Android and browsers follow the focused field when the keyboard takes its room. iOS does not.
  function followField({ nativeEvent }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _w, height) => {
        const y = Math.min(top, top + height + space.l - nativeEvent.layout.height);
        if (y > 0) scroller.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <Frame back={back} footer={footer}>
      <ScrollView
        {...useScrollProps(overTabs)}
        ref={scroller}
        onLayout={followField}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
      >
        <View ref={content} style={layout.stack}>
          <Title {...title} />
          {children}
        </View>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.m, paddingBottom: space.xs },
  line: { minHeight: size.target },
});
