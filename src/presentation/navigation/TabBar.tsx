import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { corner, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const TAB_FACES: Record<keyof TabRoutes, { label: string; icon: IconName; chosenIcon: IconName }> =
  {
    Home: { label: 'Home', icon: 'home-outline', chosenIcon: 'home' },
    Prepare: { label: 'Prepare', icon: 'compass-outline', chosenIcon: 'compass' },
    List: { label: 'My List', icon: 'list-outline', chosenIcon: 'list' },
    Penance: { label: 'Penance', icon: 'leaf-outline', chosenIcon: 'leaf' },
  };

const CENTRE = 60;

type Navigation = Pick<BottomTabBarProps, 'navigation'>;

const Tab = memo(function Tab(
  props: Navigation & { name: keyof TabRoutes; chosen: boolean },
): ReactElement {
  const { name, chosen, navigation } = props;
  const styles = useStyles();
  const { label, icon, chosenIcon } = TAB_FACES[name];
  const tone = chosen ? 'primary' : 'dim';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={chosen}
      style={[styles.tab, chosen && styles.chosen]}
      onPress={() => navigation.navigate(name)}
    >
      <Icon name={chosen ? chosenIcon : icon} tone={tone} />
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
});

const Centre = memo(function Centre({ navigation }: Navigation): ReactElement {
  return (
    <Touchable
      aria-label="Confession Mode"
      style={useStyles().centre}
      onPress={() => navigation.navigate('ConfessionMode')}
    >
      <Icon name="moon" tone="onPrimary" size={24} />
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const tab = (name: keyof TabRoutes): ReactElement => (
    <Tab name={name} chosen={state.routes[state.index]?.name === name} navigation={navigation} />
  );

  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.m) }]}>
      <View role="tablist" style={styles.capsule}>
        {tab('Home')}
        {tab('Prepare')}
        <View style={styles.gap} />
        {tab('List')}
        {tab('Penance')}
      </View>
      <Centre navigation={navigation} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dock: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
    paddingTop: space.l,
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 430,
    height: size.tabBar,
    flexDirection: 'row',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: corner.full,
    backgroundColor: colours.card,
    boxShadow: colours.shadow,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.full },
  chosen: { backgroundColor: colours.tint },
  gap: { width: CENTRE + space.xs },
  centre: {
    position: 'absolute',
    top: 0,
    width: CENTRE,
    height: CENTRE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: space.xs,
    borderColor: colours.page,
    borderRadius: corner.full,
    backgroundColor: colours.primary,
  },
}));
