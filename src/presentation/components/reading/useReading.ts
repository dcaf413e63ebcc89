// "Read on": a button that leads through text never passes over words that have not been on screen.
import { useMemo } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { space } from '../../theme/scales';
import { largeLineHeight } from '../../theme/typography';

/** The blank space above and below a text, which nobody needs to read on for. */
export const PANE_MARGIN = space.s;

/** Words can be read if they stay put for this long, or move no faster than this, in points a millisecond. */
const [REST_MS, READING_PACE] = [250, 0.4];

export interface Reading {
  textId: string | undefined;
  /** Whether the text has been shown to its end, which is now in view. Null until it is laid out. */
  isAtEnd: boolean | null;
  /** Shows the next screenful, overlapping by a line. */
  readOn(): void;
  paneProps: ScrollViewProps & { ref(pane: ScrollView | null): void };
}

function createReading(textId: string | undefined): StoreApi<Reading> {
  let pane: ScrollView | null = null;
  /** `seenTo` is how far down the text could be read, with no gap, before it came to this offset. */
  const sizes = { height: 0, contentHeight: 0, offset: 0, seenTo: 0, movedAt: -Infinity };
  const foot = (): number => sizes.offset + sizes.height;
  const readTo = (): number => (sizes.offset <= sizes.seenTo ? foot() : sizes.seenTo);
  const noteSeen = (): number => (sizes.seenTo = Math.max(sizes.seenTo, readTo()));

  return createStore((set) => {
    function measured(change: Partial<typeof sizes>): void {
      const { height, contentHeight } = Object.assign(sizes, change);
      if (height && contentHeight) set({ isAtEnd: readTo() >= contentHeight - PANE_MARGIN });
    }
    function scrolled(offset: number): void {
      const elapsed = performance.now() - sizes.movedAt;
      if (elapsed >= REST_MS || Math.abs(offset - sizes.offset) <= READING_PACE * elapsed)
        noteSeen();
      measured({ offset, movedAt: performance.now() });
    }
    const scrollTo = (y: number): void => pane?.scrollTo({ y, animated: false });

    return {
      textId,
      isAtEnd: null,
      readOn() {
        noteSeen();
        scrollTo(readTo() - Math.min(largeLineHeight(), sizes.height / 2));
      },
      paneProps: {
        ref: (node) => void (pane = node),
        scrollEventThrottle: 16,
        onLayout: ({ nativeEvent }) => measured({ height: nativeEvent.layout.height }),
        onScroll: ({ nativeEvent }) => scrolled(nativeEvent.contentOffset.y),
        onContentSizeChange(_width, contentHeight) {
          if (contentHeight === sizes.contentHeight) return;
          if (sizes.contentHeight > 0) scrollTo(0);
          measured({ contentHeight, offset: 0, seenTo: 0 });
        },
      },
    };
  });
}

/** Begins afresh for each text, so that no event from the one before can reach it. */
export function useReading(textId: string | undefined): Reading {
  const store = useMemo(() => createReading(textId), [textId]);
  const isAtEnd = useStore(store, (reading) => reading.isAtEnd);
  // A screen reader speaks the whole text, wherever it is scrolled to.
  return { ...store.getState(), isAtEnd: useScreenReader() || !textId || isAtEnd };
}

/** The button under a pane: "Read on" until the text's end, and then as given. */
export function leadingButton(
  { isAtEnd, readOn }: Reading,
  label: string,
  moveOn: () => void,
): { label: string; onPress(): void } {
  return { label: isAtEnd === false ? 'Read on' : label, onPress: isAtEnd ? moveOn : readOn };
}
