import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../hooks/useApp';
import { themedStyles } from '../theme/useTheme';

/** What the app switcher sees. It must stay the last thing drawn. */
export function Cover(): ReactElement | null {
  const styles = useStyles();
  const inFront = useAppState((state) => state.phase === 'active');
  return inFront ? null : <View testID="privacy-cover" style={styles.cover} />;
}

const useStyles = themedStyles((colours) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colours.page },
}));
