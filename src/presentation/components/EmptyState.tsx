import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  headline: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, headline, text, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.circle}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="heading" level={2} centred>
        {headline}
      </Text>
      <Text tone="dim" centred style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  empty: { paddingTop: space.xxxl, gap: space.s },
  text: { marginBottom: space.l, marginHorizontal: space.l },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.s,
    borderRadius: corner.full,
    backgroundColor: colours.tint,
  },
}));
