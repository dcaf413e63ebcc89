import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Application } from '@/application/createApp';

import { layout } from '../components/layout';
import { AppContext, useApp, useAppState } from '../hooks/useApp';
import { DARK, LIGHT } from '../theme/colours';
import { FONTS } from '../theme/typography';
import { ThemeContext } from '../theme/useTheme';
import { Cover } from './Cover';
import { Entrance } from './Entrance';
import { ErrorBoundary } from './ErrorBoundary';
import { Toaster } from './Toaster';

function ThemedShell(): ReactElement {
  const { device } = useApp();
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const opened = useAppState((state) => state.status !== 'opening');
  const toast = useAppState((state) => (state.locked ? null : state.toast));
  // Until it has opened, the app cannot know that it is not returning to Confession Mode.
  const outerTheme = useAppState((state) => !!state.darkStage) || !opened ? DARK : theme;
  // The system's own typeface will do if ours cannot be loaded.
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const canDraw = fontsLoaded || !!fontFailure;

  useEffect(
    () => device.setBackdrop(outerTheme.colours.page, outerTheme.scheme),
    [device, outerTheme],
  );
  useEffect(() => {
    if (opened && canDraw) device.hideSplash();
  }, [device, opened, canDraw]);

  return (
    <ThemeContext value={outerTheme}>
      <StatusBar style="auto" />
      <View role="main" style={layout.fill}>
        <ThemeContext value={theme}>
          <ErrorBoundary>{canDraw && <Entrance />}</ErrorBoundary>
        </ThemeContext>
        {opened && toast && <Toaster toast={toast} />}
      </View>
      <Cover />
    </ThemeContext>
  );
}

export function Shell({ app }: { app: Application }): ReactElement {
  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* Preloading can flash the iOS keyboard at launch. */}
          <KeyboardProvider preload={false}>
            <ThemedShell />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
