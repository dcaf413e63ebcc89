import type { ReactElement } from 'react';
import { View } from 'react-native';

import { outOfReach } from '../../components/layout';
import { corner, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

/** Lets one Hail Mary be told from the next. The title says the same in words. */
export function Beads({ bead, beads }: { bead: number; beads: number }): ReactElement {
  const styles = useStyles();
  return (
    <View {...outOfReach()} style={styles.row}>
      {Array.from({ length: beads }, (_, index) => (
        <View
          key={index}
          style={[styles.bead, index < bead && styles.reached, index === bead - 1 && styles.held]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.xs },
  bead: {
    width: space.m,
    height: space.m,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: corner.full,
  },
  reached: { backgroundColor: colours.outline },
  held: {
    borderColor: colours.primary,
    backgroundColor: colours.primary,
    transform: [{ scale: 1.5 }],
  },
}));
