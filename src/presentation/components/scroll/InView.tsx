import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { ScrollerContext } from './useScroller';

/** Each cue scrolls once. A view that is drawn again after a long scroll must not pull back. */
export const usedCues = new WeakSet<object>();

interface Props extends ViewProps {
  /** It comes into view when it appears, and each time that its height changes. */
  active?: boolean;
  /** It comes into view each time that this is a new object. */
  cue?: object | null | false;
}

export function InView({ active, cue, ...rest }: Props): ReactElement {
  const scroller = useContext(ScrollerContext);
  const view = useRef<View>(null);
  const lastHeight = useRef(0);
  useEffect(() => {
    if (!cue || usedCues.has(cue)) return;
    usedCues.add(cue);
    scroller?.bringIntoView(view.current);
  }, [cue, scroller]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height === 0 || layout.height === lastHeight.current) return;
    lastHeight.current = layout.height;
    if (active) scroller?.bringIntoView(view.current);
  }
  return (
    <View {...rest} {...(active !== undefined && { onLayout })} ref={view} collapsable={false} />
  );
}
