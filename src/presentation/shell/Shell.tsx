import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { InteractionManager, Platform, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Application } from '@/application/createApp';

import { layout } from '../components/layout';
import { AppContext, useApp, useAppState } from '../hooks/useApp';
import { DARK, LIGHT } from '../theme/colours';
import { ThemeContext } from '../theme/useTheme';
import { Cover } from './Cover';
import { Entrance } from './Entrance';
import { ErrorBoundary } from './ErrorBoundary';
import { Toaster } from './Toaster';

// In a browser, lists otherwise wait to draw more rows for an idle callback that may never come.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

function ThemedShell(): ReactElement {
  const { device } = useApp();
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const outerTheme = useAppState((state) => state.inConfession) ? DARK : theme;
  const ready = useAppState((state) => state.status !== 'opening');

  useEffect(
    () => device.setBackdrop(outerTheme.colours.page, outerTheme.scheme),
    [device, outerTheme],
  );
  useEffect(() => {
    if (ready) device.hideSplash();
  }, [device, ready]);

  return (
    <ThemeContext value={outerTheme}>
      <StatusBar style="auto" />
      <View role="main" style={layout.fill}>
        <ThemeContext value={theme}>
          <ErrorBoundary>{ready && <Entrance />}</ErrorBoundary>
        </ThemeContext>
        {ready && <Toaster />}
      </View>
      <Cover />
    </ThemeContext>
  );
}

export function Shell({ app }: { app: Application }): ReactElement {
  return (
    <AppContext value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemedShell />
      </SafeAreaProvider>
    </AppContext>
  );
}
