import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MaskedRecord } from '@/application/actions/reveal';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useApp, useAppState } from '../hooks/useApp';
import { corner, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MASK = '••••• tap to reveal';

interface Props {
  /** The screen that it is on. */
  place: string;
  id: string;
  kind?: MaskedRecord['kind'];
  /** What a screen reader calls it while it is hidden. */
  name: string;
  caption?: string;
  large?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Holds no words until tapped: they are read from the database then, and dropped on masking. */
export const MaskedRow = memo(function MaskedRow(props: Props): ReactElement {
  const { place, id, kind = 'item', name, caption, large, leading, trailing } = props;
  const styles = useStyles();
  const { reveal, attempt } = useApp();
  const key = `${place}:${id}`;
  const text = useAppState(({ revealed }) => (revealed?.key === key ? revealed.text : null));
  const record = { key, kind, id };
  useAnnouncement(text);

  return (
    <View style={[styles.row, text !== null && styles.revealed]}>
      {leading}
      <Touchable
        aria-label={text ?? [name, caption, 'hidden, tap to reveal'].filter(Boolean).join(', ')}
        aria-expanded={text !== null}
        style={[styles.words, large && styles.large, !!leading && styles.led]}
        onPressIn={() => reveal.anticipate(record)}
        onPress={() => attempt(reveal.toggle(record))}
      >
        {caption && (
          <Text variant="note" tone="dim">
            {caption}
          </Text>
        )}
        <Text variant={large ? 'large' : 'body'} tone={text === null ? 'dim' : 'text'}>
          {text ?? MASK}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.s,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: corner.button,
    backgroundColor: colours.card,
  },
  revealed: { borderColor: colours.primary },
  words: {
    flex: 1,
    minHeight: size.row,
    justifyContent: 'center',
    paddingVertical: space.m,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  large: { paddingVertical: space.l + space.xs },
  led: { paddingLeft: 0 },
}));
