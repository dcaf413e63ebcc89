// What Confession Mode says before and after the list.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectNextStep } from '@/application/actions/mode';
import { selectSinceLast } from '@/application/selectors';
import { CLOSING_WORDS, OPENING_WORDS } from '@/content/prayers';
import { sinceLastSentence } from '@/domain/sinceLast';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { InView } from '../../components/scroll/InView';
import { Text } from '../../components/Text';
import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { space } from '../../theme/scales';
import { AnxiousLink } from '../examination/AnxiousLink';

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
      {!isSet && <Text tone="dim">Not set: a rough guess is enough.</Text>}
    </View>
  );
});

export function NoItems(): ReactElement {
  return <Text tone="dim">Your list is empty. Speak in your own words; the priest will help.</Text>;
}

export const ModeEnding = memo(function ModeEnding(): ReactElement {
  const open = useOpen();
  const reached = useAppState(
    (state) => selectNextStep(state).to === 'contrition' && state.modeProgress.closed,
  );
  useAnnouncement(reached ? CLOSING_WORDS : null);
  return (
    <View style={styles.ending}>
      <Button label="Add" icon="add" kind="text" onPress={() => open.editor('item', {})} />
      <InView cue={reached} style={layout.stack}>
        <Text variant="heading" level={2} tone={reached ? 'primary' : 'text'}>
          {CLOSING_WORDS}
        </Text>
        <Text tone="dim">
          The priest gives you a penance, and asks for the Act of Contrition. After the absolution,
          press and hold Done.
        </Text>
      </InView>
    </View>
  );
});

const styles = StyleSheet.create({
  opening: { paddingBottom: space.m, gap: space.s },
  anxious: { alignSelf: 'flex-end', marginRight: -space.l },
  ending: { marginTop: space.s, gap: space.l },
});
