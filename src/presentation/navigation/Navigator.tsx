import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useApp, useAppState } from '../hooks/useApp';
import { useTheme } from '../theme/useTheme';
import { isNight } from './routes';
import { Screens } from './Screens';

/** Holds the navigation state, in memory only, while the lock screen is up. */
export interface SavedNavigation {
  get(): NavigationState | undefined;
  set(state: NavigationState | undefined): void;
}

/** The params of Tabs name the tab that was last asked for, and would be obeyed again. */
function withoutTabRequest(state: NavigationState): NavigationState {
  const routes = state.routes.map((route) =>
    route.name === 'Tabs' && route.state ? { ...route, params: undefined } : route,
  );
  return { ...state, routes };
}

const NO_TITLE = { enabled: false };

export function Navigator({ saved }: { saved: SavedNavigation }): ReactElement {
  const { reveal, confession, reminders } = useApp();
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
    navigation.navigate('Tabs', { screen: 'Penance' }, { pop: true });
  }, [ready, reminderTapped, reminders, navigation]);

  function onMove(state: NavigationState | undefined): void {
    saved.set(state && withoutTabRequest(state));
    reveal.mask();
    confession.setInConfession(!!state?.routes.some(isNight));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={NO_TITLE}
      initialState={saved.get()}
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
