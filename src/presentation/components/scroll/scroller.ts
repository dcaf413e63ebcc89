import {
  Platform,
  type FlatList,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import type { Remembered } from '../../hooks/useScreenMemory';
import { space } from '../../theme/scales';

/** A list reaches its full height in steps. Once it stops growing, the old offset is given up. */
const GROWTH_PAUSE_MS = 1000;

/**
 * Android carries out a scroll before the changes of the same frame, so it stops at the content's
 * old end. One that has not arrived by this time is asked for again.
 */
const MOUNTED_MS = 50;

export type Scrollable =
  Pick<ScrollView, 'scrollTo'> | Pick<FlatList, 'scrollToOffset' | 'scrollToIndex'>;

export interface Scroller {
  /** For the ScrollView or list. */
  props: ScrollViewProps & { ref(node: Scrollable | null): void };
  /** How much of its foot lies under the tab bar or the home bar. */
  covered: number;
  noteOffset(offset: number): void;
  scrollTo(offset: number): void;
  /** Goes as near to a list's row as is known so far. */
  scrollTowardRow(index: number): void;
  /** Scrolls as little as will show all of a view, or its beginning if it is too tall. */
  bringIntoView(view: View | null): void;
}

function contentOf(node: Scrollable | null): HostInstance | undefined {
  type Responding = { getScrollResponder(): { getInnerViewRef(): HostInstance } | undefined };
  return (node as Responding | null)?.getScrollResponder()?.getInnerViewRef();
}

/** Follows one scrolling view, and takes it back to where it was before the lock. */
export function createScroller(saved: Remembered<number>, covered: number): Scroller {
  let node: Scrollable | null = null;
  let offset = 0;
  let viewport = 0;
  let contentHeight = 0;
  let restoring = saved.get() ?? 0;
  let giveUp: ReturnType<typeof setTimeout> | undefined;
  let awaitingLayout: View | null = null;
  let unconfirmed: { to: number; again: ReturnType<typeof setTimeout> } | undefined;

  function move(to: number): void {
    if (node && 'scrollToOffset' in node) node.scrollToOffset({ offset: to, animated: false });
    else node?.scrollTo({ y: to, animated: false });
  }

  function noteOffset(to: number): void {
    offset = to;
    if (!restoring) saved.set(to);
    if (unconfirmed && Math.abs(unconfirmed.to - to) < 1) clearTimeout(unconfirmed.again);
  }

  function scrollTo(to: number): void {
    restoring = 0;
    noteOffset(to);
    move(to);
    if (Platform.OS !== 'android') return;
    clearTimeout(unconfirmed?.again);
    unconfirmed = { to, again: setTimeout(() => move(to), MOUNTED_MS) };
  }

  function restore(): void {
    if (!restoring || viewport === 0 || contentHeight === 0) return;
    clearTimeout(giveUp);
    if (contentHeight - viewport >= restoring) return scrollTo(restoring);
    move(restoring);
    giveUp = setTimeout(() => (restoring = 0), GROWTH_PAUSE_MS);
  }

  function bringIntoView(view: View | null): void {
    const content = contentOf(node);
    awaitingLayout = viewport === 0 ? view : null;
    if (!content || viewport === 0) return;
    view?.measureLayout(content, (_left, top, _width, height) => {
      const showsTop = top - space.s;
      const showsFoot = top + height + space.s - (viewport - covered);
      const to = Math.max(0, Math.min(showsTop, Math.max(offset, showsFoot)));
      // A view on a hidden screen has no size or place.
      if (height > 0 && to !== offset) scrollTo(to);
    });
  }

  return {
    covered,
    noteOffset,
    scrollTo,
    bringIntoView,
    scrollTowardRow(index) {
      if (node && 'scrollToIndex' in node) node.scrollToIndex({ index, animated: false });
    },
    props: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => noteOffset(nativeEvent.contentOffset.y),

      onScrollBeginDrag() {
        restoring = 0;
        clearTimeout(unconfirmed?.again);
      },

      ref: (next) => void (node = next),

      onLayout({ nativeEvent }) {
        viewport = nativeEvent.layout.height;
        restore();
        if (awaitingLayout) bringIntoView(awaitingLayout);
      },

      onContentSizeChange(_width, height) {
        contentHeight = height;
        restore();
      },
    },
  };
}
