import type { RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import { useReduceMotion } from '../hooks/useAccessibilitySetting';
import { ActOfContritionScreen } from '../screens/confession/ActOfContritionScreen';
import { AfterConfessionScreen } from '../screens/confession/AfterConfessionScreen';
import { ClosingScreen } from '../screens/confession/ClosingScreen';
import { NextTimeScreen } from '../screens/confession/NextTimeScreen';
import { WhatHappensScreen } from '../screens/examination/WhatHappensScreen';
import { ConfessionModeScreen } from '../screens/confession/ConfessionModeScreen';
import { HelpScreen } from '../screens/examination/HelpScreen';
import { SectionScreen } from '../screens/examination/SectionScreen';
import { EntryEditorScreen } from '../screens/journal/EntryEditorScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { FinalReviewScreen } from '../screens/list/FinalReviewScreen';
import { ItemEditorScreen } from '../screens/list/ItemEditorScreen';
import { DaysDoneScreen } from '../screens/penance/DaysDoneScreen';
import { PenanceEditorScreen } from '../screens/penance/PenanceEditorScreen';
import { PrayNowScreen } from '../screens/penance/PrayNowScreen';
import { AboutScreen, LicencesScreen, PrivacyPolicyScreen } from '../screens/settings/AboutScreen';
import { CorrectDateScreen } from '../screens/settings/CorrectDateScreen';
import { EraseScreen } from '../screens/settings/ErasePage';
import { EstimateScreen } from '../screens/settings/EstimateScreen';
import { HistoryScreen } from '../screens/settings/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UnlockScreen } from '../screens/settings/UnlockScreen';
import { NIGHT } from '../theme/colours';
import { NightTheme } from './NightTheme';
import { isNight, type Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

function themed(screen: { route: RouteProp<Routes>; children: ReactElement }): ReactElement {
  return <NightTheme on={isNight(screen.route)}>{screen.children}</NightTheme>;
}

/**
 * Every screen is an ordinary push: a native modal would sit above the privacy cover. With Metro's
 * inline requires, `getComponent` leaves a screen's code unread until it is first opened.
 */
export const Screens = memo(function Screens(): ReactElement {
  const still = useReduceMotion();
  return (
    <Stack.Navigator
      screenLayout={themed}
      screenOptions={({ route }) => ({
        headerShown: false,
        gestureEnabled: route.name !== 'ConfessionMode',
        animation: still ? 'none' : route.name === 'ConfessionMode' ? 'fade' : 'default',
        contentStyle: isNight(route) && { backgroundColor: NIGHT.colours.page },
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Section" getComponent={() => SectionScreen} />
      <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
      <Stack.Screen name="FinalReview" getComponent={() => FinalReviewScreen} />
      <Stack.Screen name="ConfessionMode" getComponent={() => ConfessionModeScreen} />
      <Stack.Screen name="ActOfContrition" getComponent={() => ActOfContritionScreen} />
      <Stack.Screen name="AfterConfession" getComponent={() => AfterConfessionScreen} />
      <Stack.Screen name="NextTime" getComponent={() => NextTimeScreen} />
      <Stack.Screen name="Closing" getComponent={() => ClosingScreen} />
      <Stack.Screen name="WhatHappens" getComponent={() => WhatHappensScreen} />
      <Stack.Screen name="Help" getComponent={() => HelpScreen} />
      <Stack.Screen name="PenanceEditor" getComponent={() => PenanceEditorScreen} />
      <Stack.Screen name="DaysDone" getComponent={() => DaysDoneScreen} />
      <Stack.Screen name="PrayNow" getComponent={() => PrayNowScreen} />
      <Stack.Screen name="Journal" getComponent={() => JournalScreen} />
      <Stack.Screen name="EntryEditor" getComponent={() => EntryEditorScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Estimate" getComponent={() => EstimateScreen} />
      <Stack.Screen name="CorrectDate" getComponent={() => CorrectDateScreen} />
      <Stack.Screen name="History" getComponent={() => HistoryScreen} />
      <Stack.Screen name="Unlock" getComponent={() => UnlockScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="PrivacyPolicy" getComponent={() => PrivacyPolicyScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      <Stack.Screen name="DeleteEverything" getComponent={() => EraseScreen} />
    </Stack.Navigator>
  );
});
