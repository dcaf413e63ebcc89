import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../components/layout';
import { PrepareScreen } from '../screens/examination/PrepareScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { PenanceScreen } from '../screens/penance/PenanceScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const OPTIONS = { headerShown: false };

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

function Scene({ children }: { children: ReactElement }): ReactElement {
  return <View style={[layout.fill, !useIsFocused() && layout.asleep]}>{children}</View>;
}

const scene = (props: { children: ReactElement }): ReactElement => <Scene>{props.children}</Scene>;

/** A tab is first drawn when it is visited, so nothing runs behind Home to delay the first tap. */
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
