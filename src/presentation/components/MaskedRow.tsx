import { memo, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { rowKey, type MaskedRecord } from '@/application/actions/reveal';
import type { ListRow } from '@/domain/list';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useApp, useAppState } from '../hooks/useApp';
import { corner, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { ReaderContext, useReading } from './scroll/reader';
import { ScrollerContext } from './scroll/useScroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MASK = '••••• tap to reveal';

export const UNSAVED = { item: 'Unfinished', changes: 'Unsaved changes' };

/** Each reveal scrolls once. A row that is drawn again after a long scroll must not pull back. */
const broughtIntoView = new WeakSet<object>();

interface Props extends MaskedRecord {
  /** What a screen reader calls it. */
  name: string;
  number?: number;
  caption?: string;
  large?: boolean;
  /** In Confession Mode: the row last revealed, or another that has been shown. */
  progress?: 'current' | 'passed';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** What every screen shows of a row of the list. */
export function itemRowProps(
  { id, unsaved }: ListRow,
  index: number,
): Pick<Props, 'id' | 'name' | 'number' | 'caption'> {
  const number = index + 1;
  return { id, number, name: `Item ${number}`, caption: unsaved && UNSAVED[unsaved] };
}

/** Holds no words until tapped: they are read from the database then, and dropped on masking. */
export const MaskedRow = memo(function MaskedRow(props: Props): ReactElement {
  const { screen, id, name, number, caption, large, progress, leading, trailing } = props;
  const styles = useStyles();
  const { reveal, mode, attempt } = useApp();
  const scroller = useContext(ScrollerContext);
  const view = useRef<View>(null);
  const key = rowKey({ screen, id });
  const shown = useAppState(({ revealed }) => (revealed?.key === key ? revealed : null));
  const isCurrent = progress === 'current';
  useAnnouncement(shown?.text);

  useEffect(() => {
    if (!shown || broughtIntoView.has(shown)) return;
    broughtIntoView.add(shown);
    scroller?.bringIntoView(view.current);
  }, [shown, scroller]);

  // A tall row that has been read to its end would otherwise close above the screen.
  const wasShown = useRef(false);
  useEffect(() => {
    if (isCurrent && wasShown.current && !shown) scroller?.bringIntoView(view.current);
    wasShown.current = !!shown;
  }, [isCurrent, shown, scroller]);

  const words = useReading(useContext(ReaderContext), shown, (whole) => mode.noteSeen(id, whole));

  // In the order of the visible text, which voice control goes by.
  const label = [name, shown?.text ?? 'tap to reveal', caption, isCurrent && 'your place'];
  const variant = large ? 'large' : 'body';
  return (
    <View ref={view} style={[styles.frame, progress && styles[progress], shown && styles.revealed]}>
      {leading}
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        aria-expanded={!!shown}
        style={[styles.words, large && styles.large, !!leading && styles.led]}
        onPress={() => attempt(screen === 'mode' ? mode.toggle(id) : reveal.toggle({ screen, id }))}
      >
        {number !== undefined && (
          <Text variant={variant} tone={isCurrent ? 'primary' : 'dim'} style={styles.number}>
            {number}
          </Text>
        )}
        <View style={styles.text}>
          <Text ref={words} variant={variant} tone={shown ? 'text' : isCurrent ? 'primary' : 'dim'}>
            {shown?.text ?? MASK}
          </Text>
          {caption && (
            <Text variant="note" tone="dim">
              {caption}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.s,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: corner.button,
    backgroundColor: colours.card,
  },
  revealed: { borderColor: colours.primary },
  current: { borderColor: colours.primary, backgroundColor: colours.tint },
  passed: { borderColor: colours.page, backgroundColor: colours.page },
  words: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: space.l,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  // Without `minWidth`, a browser lets one long word widen the text past its row.
  text: { flex: 1, minWidth: 0 },
  number: { minWidth: space.xl },
  large: { paddingVertical: space.l + space.xs },
  led: { paddingLeft: 0 },
}));
