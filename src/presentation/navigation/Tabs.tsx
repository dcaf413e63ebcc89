import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, outOfReach } from '../components/layout';
import { PrepareScreen } from '../screens/examination/PrepareScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { PenanceScreen } from '../screens/penance/PenanceScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const OPTIONS = { headerShown: false };

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

/** A browser leaves the other tabs in the page, where the keyboard would still reach them. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  return (
    <View style={layout.fill} {...outOfReach(!useIsFocused())}>
      {children}
    </View>
  );
}

const scene = ({ children }: { children: ReactElement }): ReactElement => <Scene>{children}</Scene>;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={scene} screenOptions={OPTIONS}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Prepare" getComponent={() => PrepareScreen} />
      <Tab.Screen name="List" getComponent={() => ListScreen} />
      <Tab.Screen name="Penance" getComponent={() => PenanceScreen} />
    </Tab.Navigator>
  );
}
