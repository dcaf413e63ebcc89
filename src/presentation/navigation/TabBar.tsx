import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import {
  Animated,
  I18nManager,
  Platform,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useEased } from '../hooks/useEased';
import { corner, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const TAB_FACES = {
  Home: { label: 'Home', icon: 'home' },
  Prepare: { label: 'Prepare', icon: 'compass' },
  List: { label: 'My List', icon: 'list' },
  Penance: { label: 'Penance', icon: 'leaf' },
} as const;

const MOON = 52;
const GAP = 72;
const EDGE = 1;
const WIDEST = 430;

// iOS has no trait for a tab or a list of tabs. It knows them as buttons within a tab bar.
const IOS = Platform.OS === 'ios';
const TAB_ROLE = IOS ? 'button' : 'tab';
const BAR_ROLE: ViewProps = IOS ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

type Navigation = Pick<BottomTabBarProps, 'navigation'>;

const Tab = memo(function Tab(
  props: Navigation & { name: keyof TabRoutes; chosen: boolean },
): ReactElement {
  const { name, chosen, navigation } = props;
  const styles = useStyles();
  const { label, icon } = TAB_FACES[name];
  const tone = chosen ? 'primary' : 'dim';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={chosen}
      style={styles.tab}
      onPress={() => navigation.navigate(name)}
    >
      <Icon name={chosen ? icon : `${icon}-outline`} tone={tone} />
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
});

const Centre = memo(function Centre({ navigation }: Navigation): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Confession Mode"
      style={styles.centre}
      onPress={() => navigation.navigate('ConfessionMode')}
    >
      <View style={styles.moon}>
        <Icon name="moon" tone="onPrimary" />
      </View>
      <Text variant="tab" tone="primary">
        Confession
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - 2 * space.m, WIDEST);
  const tabWidth = (width - 2 * (EDGE + space.xs) - GAP) / state.routes.length;
  const distance = state.index * tabWidth + (state.index < 2 ? 0 : GAP);
  const transform = [{ translateX: useEased(I18nManager.isRTL ? -distance : distance) }];
  const tab = (name: keyof TabRoutes): ReactElement => (
    <Tab name={name} chosen={state.routes[state.index]?.name === name} navigation={navigation} />
  );

  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.m) }]}>
      <View {...BAR_ROLE} style={[styles.capsule, { width }]}>
        <Animated.View
          testID="tab-highlight"
          style={[styles.highlight, { width: tabWidth, transform }]}
        />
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
    height: size.tabBar,
    flexDirection: 'row',
    padding: space.xs,
    borderWidth: EDGE,
    borderColor: colours.line,
    borderRadius: corner.full,
    backgroundColor: colours.card,
    boxShadow: colours.shadow,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.full },
  highlight: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    start: space.xs,
    borderRadius: corner.full,
    backgroundColor: colours.tint,
  },
  gap: { width: GAP },
  centre: { position: 'absolute', top: 0, bottom: 0, width: GAP, alignItems: 'center' },
  moon: {
    width: MOON,
    height: MOON,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: space.xs,
    borderColor: colours.page,
    borderRadius: corner.full,
    backgroundColor: colours.primary,
  },
}));
