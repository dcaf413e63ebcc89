import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDaysSince, selectLastConfession } from '@/application/selectors';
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
  const days = useAppState(selectDaysSince);
  const day = useAppState(selectLastConfession);
  const estimate = days === null ? 'Not set' : roughly(days);
  const exactly = days ? countWithNoun(days, 'day') : 'Today';
  const correct = (): void =>
    day ? open.screen('CorrectDate', { day }) : open.editor('estimate', { recordId: THE_ESTIMATE });

  return (
    <View style={styles.hero}>
      <Text variant="detail" tone="primary">
        {days !== null && !day ? 'Since last confession' : 'Days since last confession'}
      </Text>
      <Touchable
        aria-label={`${day ? exactly : estimate}, time since last confession`}
        accessibilityHint="Corrects it"
        style={[layout.row, styles.figure]}
        onPress={correct}
      >
        {day ? (
          <Figure days={days ?? 0} />
        ) : (
          <Text variant="title" tone={days === null ? 'dim' : 'text'} style={layout.shrink}>
            {estimate}
          </Text>
        )}
        <Icon name="create-outline" />
      </Touchable>
      {days === null && <Text variant="note">A rough guess is enough.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: space.s },
  figure: { minHeight: size.target, alignSelf: 'flex-start' },
});
