import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';

interface Props {
  count: number;
  min: number;
  max: number;
  inWords(count: number): string;
  onChange(count: number): void;
}

export function DayCounter({ count, min, max, inWords, onChange }: Props): ReactElement {
  // iOS has no live regions, so the number is announced.
  const stepTo = (next: number): { disabled: boolean; onPress(): void } => ({
    disabled: next < min || next > max,
    onPress() {
      onChange(next);
      AccessibilityInfo.announceForAccessibility(inWords(next));
    },
  });

  return (
    <View style={layout.row}>
      <IconButton repeatable label="Fewer days" icon="remove" {...stepTo(count - 1)} />
      <Text
        aria-live={Platform.OS === 'web' ? 'polite' : undefined}
        variant="label"
        centred
        style={layout.fill}
      >
        {inWords(count)}
      </Text>
      <IconButton repeatable label="More days" icon="add" {...stepTo(count + 1)} />
    </View>
  );
}
