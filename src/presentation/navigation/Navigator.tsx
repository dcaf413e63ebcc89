import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { modeIsOpen } from '@/application/actions/mode';

import { useApp, useAppState } from '../hooks/useApp';
import { useScreenMemory } from '../hooks/useScreenMemory';
import { useTheme } from '../theme/useTheme';
import { darkStageOf } from './routes';
import { Screens } from './Screens';

/** The params of Tabs name the tab that was last asked for, and would be obeyed again. */
function withoutTabRequest(state: NavigationState): NavigationState {
  const routes = state.routes.map((route) =>
    route.name === 'Tabs' && route.state ? { ...route, params: undefined } : route,
  );
  return { ...state, routes };
}

const NO_TITLE = { enabled: false };

/** After a kill, or when Android has made the screen anew, only the application knows this. */
const IN_THE_MODE = { routes: [{ name: 'Tabs' }, { name: 'ConfessionMode' }] };

export function Navigator(): ReactElement {
  const saved = useScreenMemory<NavigationState | undefined>('navigation');
  const { reveal, mode, reminders, memory } = useApp();
  const { page } = useTheme().colours;
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const reminderTapped = useAppState((state) => state.reminderTapped);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(() => {
    if (!ready || !reminderTapped) return;
    reminders.clearTap();
    if (memory.getState().darkStage === 'mode') return;
    navigation.navigate('Tabs', { screen: 'Penance' }, { pop: true });
  }, [ready, reminderTapped, reminders, memory, navigation]);

  function onMove(state: NavigationState | undefined): void {
    saved.set(state && withoutTabRequest(state));
    reveal.mask();
    mode.setStage(darkStageOf(state?.routes ?? []));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={NO_TITLE}
      initialState={saved.get() ?? (modeIsOpen(memory.getState()) ? IN_THE_MODE : undefined)}
      onStateChange={onMove}
      onReady={() => {
        setReady(true);
        onMove(navigation.getRootState());
      }}
    >
      <Screens />
    </NavigationContainer>
  );
}
