import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { DAILY_RANGE } from '@/domain/penanceForm';

import { IconButton } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/scales';

/** A triduum, a week, a novena and a month. */
const COMMON_LENGTHS = [3, 7, 9, 30];

export function DaysField(props: { days: number; onChange(days: number): void }): ReactElement {
  const { days } = props;

  // iOS has no live regions, so the number is announced.
  function onChange(next: number): void {
    props.onChange(next);
    AccessibilityInfo.announceForAccessibility(`For ${next} days`);
  }

  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <IconButton
          repeatable
          label="Fewer days"
          icon="remove"
          disabled={days <= DAILY_RANGE.min}
          onPress={() => onChange(days - 1)}
        />
        <Text
          aria-live={Platform.OS === 'web' ? 'polite' : undefined}
          variant="label"
          centred
          style={layout.fill}
        >
          {`For ${days} days`}
        </Text>
        <IconButton
          repeatable
          label="More days"
          icon="add"
          disabled={days >= DAILY_RANGE.max}
          onPress={() => onChange(days + 1)}
        />
      </View>
      <Chips
        label="Number of days"
        chips={COMMON_LENGTHS.map((length) => ({
          label: `${length} days`,
          chosen: length === days,
          onPress: () => onChange(length),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { padding: space.m, gap: space.m } });
