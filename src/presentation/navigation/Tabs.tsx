import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PrepareScreen } from '../screens/examination/PrepareScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { PenanceScreen } from '../screens/penance/PenanceScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

const OPTIONS = { headerShown: false };

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const scene = (props: { children: ReactElement }): ReactElement => (
  <TabScene>{props.children}</TabScene>
);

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
