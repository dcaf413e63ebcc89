import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ListRow } from '@/domain/list';

import { corner, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { InView } from './scroll/InView';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MASK = '••••• tap to reveal';

export const UNSAVED = { item: 'Unfinished', changes: 'Unsaved changes' };

export interface RowLooks {
  /** What a screen reader calls it. */
  name: string;
  number?: number;
  caption?: string;
  large?: boolean;
  /** Controls of a thumb's size, at either end. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface Props extends RowLooks {
  /** Given while it is revealed. */
  words?: string;
  /** In Confession Mode: the row last opened, or one that has been passed. */
  progress?: 'current' | 'passed';
  /** The row comes into view each time that this becomes something new. */
  cue: object | null;
  onPress(): void;
}

/** What every screen shows of a row of the list. */
export function itemLooks({ unsaved }: ListRow, index: number): RowLooks {
  const number = index + 1;
  return { number, name: `Item ${number}`, caption: unsaved && UNSAVED[unsaved] };
}

/** How an item or an entry is drawn: as dots, or with its words across the whole row. */
export function RowFace(props: Props): ReactElement {
  const { name, number, caption, large, leading, trailing, words, progress, cue, onPress } = props;
  const styles = useStyles();
  const isCurrent = progress === 'current';
  const isRevealed = words !== undefined;

  // In the order of the visible text, which voice control goes by.
  const label = [name, !isRevealed && 'tap to reveal', caption, words, isCurrent && 'your place'];
  const variant = large ? 'large' : 'body';
  const tone = isCurrent ? 'primary' : 'dim';
  const gutters = {
    marginLeft: leading ? size.target : space.l,
    marginRight: trailing ? size.target : 0,
  };
  return (
    <InView
      cue={cue}
      active={large && isCurrent}
      style={[styles.frame, progress && styles[progress], isRevealed && styles.revealed]}
    >
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        aria-expanded={isRevealed}
        onPress={onPress}
      >
        <View style={[styles.firstLine, gutters]}>
          {number !== undefined && (
            <Text variant={variant} tone={tone} style={styles.number}>
              {number}
            </Text>
          )}
          <View style={styles.text}>
            {!isRevealed && (
              <Text variant={variant} tone={tone}>
                {MASK}
              </Text>
            )}
            {!!caption && <Text variant="note">{caption}</Text>}
          </View>
        </View>
        {isRevealed && (
          <Text testID="revealed" variant={variant} style={styles.words}>
            {words}
          </Text>
        )}
      </Touchable>
      {trailing && (
        <View style={[styles.controls, isRevealed && styles.onFirstLine]}>
          {leading}
          {trailing}
        </View>
      )}
    </InView>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    marginTop: space.s,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: corner.button,
    backgroundColor: colours.card,
  },
  revealed: { borderColor: colours.primary },
  current: { borderColor: colours.primary, backgroundColor: colours.tint },
  passed: { borderColor: colours.page, backgroundColor: colours.page },
  firstLine: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.l,
  },
  // Without `minWidth`, a browser lets one long word widen the text past its row.
  text: { flex: 1, minWidth: 0 },
  number: { minWidth: space.xl },
  words: { marginTop: -space.s, paddingHorizontal: space.l, paddingBottom: space.l },
  controls: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  onFirstLine: { height: size.row },
}));
