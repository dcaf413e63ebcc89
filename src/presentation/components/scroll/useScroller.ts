import { createContext, useMemo, useState } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenMemory } from '../../hooks/useScreenMemory';
import { size, space } from '../../theme/scales';
import { layout } from '../layout';
import { createScroller, type Scroller } from './scroller';

/** The scroller of the screen that a component is on. */
export const ScrollerContext = createContext<Scroller | null>(null);

/** What stands at the foot of the screen. */
export type Foot = 'tabs' | 'footer' | 'nothing';

/** The props it gives keep the content's end clear of the bars. */
export function useScroller(foot: Foot): Scroller {
  const { bottom } = useSafeAreaInsets();
  const saved = useScreenMemory<number>('scroll');
  const covered = { tabs: bottom + size.tabBar + space.xl, footer: 0, nothing: bottom }[foot];
  const [scroller] = useState(() => createScroller(saved, covered));
  return useMemo(
    () => ({
      ...scroller,
      props: {
        ...scroller.props,
        style: styles.scrolling,
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: [layout.column, { paddingBottom: covered + space.xl }],
      },
    }),
    [scroller, covered],
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise move the offset by itself when a row above shrinks.
  scrolling: { flex: 1, ...Platform.select({ web: { overflowAnchor: 'none' } as ViewStyle }) },
});
