import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  chips: { label: string; chosen: boolean; onPress(): void }[];
}

/** A short set of choices, of which one at most is chosen. */
export function Chips({ label, chips }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {chips.map((chip) => (
        <Touchable
          key={chip.label}
          role="radio"
          aria-label={chip.label}
          aria-checked={chip.chosen}
          style={[layout.target, styles.chip, chip.chosen && styles.chosen]}
          onPress={chip.onPress}
        >
          {chip.chosen && <Icon name="checkmark" tone="onPrimary" size={16} />}
          <Text variant="detail" tone={chip.chosen ? 'onPrimary' : 'primary'} style={layout.shrink}>
            {chip.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: corner.card,
    backgroundColor: colours.tint,
  },
  chosen: { backgroundColor: colours.primary },
}));
