import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectLastConfession, selectSinceLast } from '@/application/selectors';
import { THE_ESTIMATE } from '@/domain/draft';
import { roughly } from '@/domain/sinceLast';
import { countWithNoun, numeral } from '@/domain/wording';

import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { size, space } from '../../theme/scales';

function Figure({ days }: { days: number }): ReactElement {
  if (days === 0) return <Text variant="figure">Today</Text>;
  return (
    <Text variant="figure">
      {numeral(days)}
      <Text variant="label" tone="dim">
        {days === 1 ? ' day' : ' days'}
      </Text>
    </Text>
  );
}

export function SinceLastHero(): ReactElement {
  const open = useOpen();
  const since = useAppState(useShallow(selectSinceLast));
  const day = useAppState(selectLastConfession);
  const estimate = since ? roughly(since.days) : 'Not set';
  const days = since?.days ? countWithNoun(since.days, 'day') : 'Today';
  const correct = (): void =>
    day ? open.screen('CorrectDate', { day }) : open.editor('estimate', { recordId: THE_ESTIMATE });

  return (
    <View style={styles.hero}>
      <Text variant="detail" tone="primary">
        {since && !since.exact ? 'Since last confession' : 'Days since last confession'}
      </Text>
      <Touchable
        aria-label={`${day ? days : estimate}, time since last confession`}
        accessibilityHint="Corrects it"
        style={[layout.row, styles.figure]}
        onPress={correct}
      >
        {since?.exact ? (
          <Figure days={since.days} />
        ) : (
          <Text variant="title" tone={since ? 'text' : 'dim'} style={layout.shrink}>
            {estimate}
          </Text>
        )}
        <Icon name="create-outline" />
      </Touchable>
      {!since && (
        <Text variant="note" tone="dim">
          A rough guess is enough.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: space.s },
  figure: { minHeight: size.target, alignSelf: 'flex-start' },
});
