import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme/scales';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Spoken } from './Spoken';
import { PANE_MARGIN, type Reading } from './useReading';

interface Props {
  reading: Reading;
  title: string;
  caption?: string;
  /** Controls on either side of the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  underTitle?: ReactNode;
  /** What the person says. */
  words: string;
  /** The app's directions, before and after those words. */
  before?: string;
  after?: string;
  onTapWords?(): void;
}

/** One text to be read aloud, alone, under a title that stays put. */
export function Pane(props: Props): ReactElement {
  const { reading, title, caption, words, before, after, onTapWords } = props;
  useAnnouncement([caption, title, before, words, after].filter(Boolean).join('\n'));

  const text = (
    <View style={styles.text}>
      {!!before && <Text tone="dim">{before}</Text>}
      <Spoken>
        <Text testID="spoken" variant="large">
          {words}
        </Text>
      </Spoken>
      {!!after && <Text tone="dim">{after}</Text>}
    </View>
  );
  return (
    <View style={layout.fill} aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      <View style={[layout.column, styles.head]}>
        <View style={layout.row}>
          {props.leading}
          <View style={layout.fill}>
            {caption && (
              <Text variant="footMinor" tone="primary">
                {caption}
              </Text>
            )}
            <Text variant="pinned" tone="dim" level={1}>
              {title}
            </Text>
          </View>
          {props.trailing}
        </View>
        {props.underTitle}
      </View>
      <ScrollView
        key={reading.textId}
        {...reading.paneProps}
        bounces={false}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[layout.column, layout.grow]}
      >
        {onTapWords ? (
          <Touchable
            restable
            role={undefined}
            accessible={false}
            tabIndex={-1}
            style={layout.grow}
            onPress={onTapWords}
          >
            {text}
          </Touchable>
        ) : (
          text
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.s, paddingBottom: space.xs, gap: space.xs },
  text: { flexGrow: 1, justifyContent: 'center', gap: space.l, paddingVertical: PANE_MARGIN },
});
