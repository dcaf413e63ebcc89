// What Confession Mode says before and after the list.
import { memo, useContext, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectListRows, selectSinceLast } from '@/application/selectors';
import { CLOSING_WORDS, OPENING_WORDS } from '@/content/prayers';
import { sinceLastSentence } from '@/domain/sinceLast';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ScrollerContext } from '../../components/scroll/useScroller';
import { Text } from '../../components/Text';
import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { space } from '../../theme/scales';
import { AnxiousLink } from '../examination/AnxiousLink';

/** As many rows as fill a large phone under the opening words. */
export const FIRST_ROWS = 7;

const HEADPHONES = 'An item that you reveal is read aloud. You may want to use headphones.';

export const ModeOpening = memo(function ModeOpening(): ReactElement {
  const since = useAppState((state) => sinceLastSentence(selectSinceLast(state)));
  const isSet = useAppState((state) => selectSinceLast(state) !== null);
  const readsAloud = useScreenReader();
  return (
    <View style={styles.opening}>
      <AnxiousLink style={styles.anxious} />
      {readsAloud && <Notice announced icon="headset-outline" text={HEADPHONES} />}
      <Text variant="heading" level={1}>
        {OPENING_WORDS}
      </Text>
      <Text variant="large" tone="primary">
        {since}
      </Text>
      {!isSet && <Text tone="dim">A rough guess is enough.</Text>}
    </View>
  );
});

export function NoItems(): ReactElement {
  return <Text tone="dim">Your list is empty. Speak in your own words; the priest will help.</Text>;
}

function ClosingWords(): ReactElement {
  const open = useOpen();
  const scroller = useContext(ScrollerContext);
  const closing = useRef<View>(null);
  const reached = useAppState((state) => state.modeProgress.closed);
  useAnnouncement(reached ? CLOSING_WORDS : null);
  useEffect(() => {
    if (reached) scroller?.bringIntoView(closing.current);
  }, [reached, scroller]);

  return (
    <View style={styles.ending}>
      <Button label="Add" icon="add" kind="text" onPress={() => open.editor('item', {})} />
      <View ref={closing} collapsable={false} style={layout.stack}>
        <Text variant="heading" level={2} tone={reached ? 'primary' : 'text'}>
          {CLOSING_WORDS}
        </Text>
        <Text tone="dim">
          The priest gives you a penance, and asks for the Act of Contrition. After the absolution,
          press and hold Done.
        </Text>
        <Button
          label="Pray the Act of Contrition"
          kind="text"
          onPress={() => open.screen('ActOfContrition', {})}
        />
      </View>
    </View>
  );
}

/** Under a list that fills the screen, it is drawn just after the first rows. */
export const ModeEnding = memo(function ModeEnding(): ReactElement | null {
  const mayShowAtOnce = useAppState((state) => selectListRows(state).length < FIRST_ROWS);
  return useDeferredValue(true, mayShowAtOnce) ? <ClosingWords /> : null;
});

const styles = StyleSheet.create({
  opening: { paddingBottom: space.m, gap: space.s },
  anxious: { alignSelf: 'flex-end', marginRight: -space.l },
  ending: { marginTop: space.s, gap: space.l },
});
