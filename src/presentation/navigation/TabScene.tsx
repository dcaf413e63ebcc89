import { useIsFocused } from '@react-navigation/native';
import { startTransition, Suspense, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../components/layout';

const WARM_AFTER_MS = 150;

/**
 * Home is drawn alone. The other tabs are then drawn unseen, in slices that give way to a tap, so
 * that a first visit finds them ready.
 */
export function TabScene({ children }: { children: ReactElement }): ReactElement {
  const focused = useIsFocused();
  const [warm, setWarm] = useState(focused);
  if (focused && !warm) setWarm(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setWarm(true)), WARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[layout.fill, !focused && layout.asleep]}>
      <Suspense>{warm && children}</Suspense>
    </View>
  );
}
