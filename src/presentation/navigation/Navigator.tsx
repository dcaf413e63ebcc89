import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useApp, useAppState } from '../hooks/useApp';
import { useTheme } from '../theme/useTheme';
import { Screens } from './Screens';

/** Holds the navigation state, in memory only, while the lock screen is up. */
export interface PlaceKeeper {
  get(): NavigationState | undefined;
  set(place: NavigationState | undefined): void;
}

const NO_TITLE = { enabled: false };

export function Navigator({ place }: { place: PlaceKeeper }): ReactElement {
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
    place.set(state);
    reveal.mask();
    confession.setModeOpen(!!state?.routes.some(({ name }) => name === 'ConfessionMode'));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={NO_TITLE}
      initialState={place.get()}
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
