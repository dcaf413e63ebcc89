import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MAX_PRAYER_COUNT } from '@/domain/prayers';

import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { space } from '../../theme/scales';

interface Props {
  name: string;
  count: number;
  onChange(count: number): void;
}

export function PrayerCounter({ name, count, onChange }: Props): ReactElement {
  const { showToast } = useApp();

  function change(next: number): void {
    if (next > MAX_PRAYER_COUNT) {
      return showToast(`The count stops at ${MAX_PRAYER_COUNT}. For more, use your own words.`);
    }
    onChange(next);
    AccessibilityInfo.announceForAccessibility(`${name}, ${next}`);
  }

  const tally = (
    <>
      {count > 0 && (
        <Text variant="heading" tone="primary">
          {count}
        </Text>
      )}
      <Icon name={count > 0 ? 'add-circle' : 'add-circle-outline'} size={28} />
    </>
  );

  return (
    <View style={styles.counter}>
      <IconButton
        bare
        repeatable
        label={`One fewer ${name}`}
        icon="remove-circle-outline"
        disabled={count === 0}
        onPress={() => change(count - 1)}
      />
      <View style={[layout.fill, styles.adder]}>
        <Row
          repeatable
          label={name}
          aria-label={count > 0 ? `${name}, ${count}` : name}
          accessibilityHint="Adds one"
          trailing={tally}
          onPress={() => change(count + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  adder: { marginRight: -space.xs },
});
