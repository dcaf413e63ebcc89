import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ScrollerContext } from './useScroller';

interface Props extends ViewProps {
  /** It comes into view when it appears, and each time that its height changes. */
  active?: boolean;
  /** It comes into view each time that this becomes something new. */
  cue?: unknown;
}

export function InView({ active, cue, ...rest }: Props): ReactElement {
  const scroller = useContext(ScrollerContext);
  const view = useRef<View>(null);
  const shownHeight = useRef(0);
  useEffect(() => {
    if (cue) scroller?.bringIntoView(view.current);
  }, [cue, scroller]);

  return (
    <View
      {...rest}
      ref={view}
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height === 0 || layout.height === shownHeight.current) return;
        shownHeight.current = layout.height;
        if (active) scroller?.bringIntoView(view.current);
      }}
    />
  );
}
