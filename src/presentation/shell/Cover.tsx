import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Problem } from '../components/Notice';
import { Page } from '../components/Page';
import { useApp, useAppState } from '../hooks/useApp';
import { themedStyles } from '../theme/useTheme';

function ReloadHeldUp({ problem }: { problem: string }): ReactElement {
  const { timeZone } = useApp();
  return (
    <Page
      title="A new time zone"
      intro="The app has to start again to show the right days and times."
      footer={<Button label="Try again" onPress={timeZone.follow} />}
    >
      <Problem text={problem} />
    </Page>
  );
}

/**
 * What the app switcher sees, and what stands in for the screens while a reload is held up. It must
 * stay the last thing drawn.
 */
export function Cover(): ReactElement | null {
  const styles = useStyles();
  const inFront = useAppState((state) => state.phase === 'active');
  const problem = useAppState((state) => state.reloadProblem);
  if (!inFront) return <View testID="privacy-cover" style={styles.cover} />;
  if (!problem) return null;
  return (
    <View style={styles.cover}>
      <ReloadHeldUp problem={problem} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colours.page },
}));
