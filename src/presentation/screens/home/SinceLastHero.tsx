import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectSinceLast } from '@/application/selectors';
import { THE_ESTIMATE } from '@/domain/draft';
import { roughly } from '@/domain/sinceLast';
import { numeral } from '@/domain/wording';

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
  const estimate = since ? roughly(since.days) : 'Not set';

  return (
    <View style={styles.hero}>
      <Text variant="detail" tone="primary">
        {since && !since.exact ? 'Since last confession' : 'Days since last confession'}
      </Text>
      {since?.exact ? (
        <Figure days={since.days} />
      ) : (
        <Touchable
          aria-label={estimate}
          accessibilityHint="Sets the time since your last confession"
          style={[layout.row, styles.estimate]}
          onPress={() => open.editor('estimate', { recordId: THE_ESTIMATE })}
        >
          <Text variant="title" tone={since ? 'text' : 'dim'} style={layout.shrink}>
            {estimate}
          </Text>
          <Icon name="create-outline" />
        </Touchable>
      )}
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
  estimate: { minHeight: size.target, alignSelf: 'flex-start' },
});
