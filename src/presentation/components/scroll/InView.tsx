import { useContext, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ScrollerContext } from './useScroller';

/** While `active`, it comes into view when it appears and each time that its height changes. */
export function InView({ active, ...rest }: ViewProps & { active: boolean }): ReactElement {
  const scroller = useContext(ScrollerContext);
  const view = useRef<View>(null);
  const shownHeight = useRef(0);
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
