// "Read on": a button that leads through text never passes over words that have not been on screen.
import { createContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { HostInstance, Text } from 'react-native';

import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { space } from '../../theme/scales';
import { largeLineHeight } from '../../theme/typography';
import type { Scroller, Sight } from './scroller';

export const READ_ON = 'Read on';

export interface Reader {
  /** Reports whether all of a text has been in view, until it has. Returns the way to stop. */
  follow(text: HostInstance, onSeen: (whole: boolean) => void): () => void;
  /** Shows the next screenful of that text, overlapping by a line. */
  readOn(): void;
}

export const ReaderContext = createContext<Reader | null>(null);

export function createReader(scroller: Scroller): Reader {
  /** How far down the text has been seen, with no gap. */
  let seen = 0;
  let sight: Sight | null = null;

  return {
    follow(text, onSeen) {
      let reported: boolean | null = null;
      seen = 0;
      sight = null;
      return scroller.watch(text, (next) => {
        sight = next;
        if (next.from <= seen + 1) seen = Math.max(seen, next.to);
        const whole = seen >= next.height - 1;
        if (whole !== reported) onSeen((reported = whole));
        return whole;
      });
    },

    readOn() {
      if (!sight) return;
      const { top, height, from, to } = sight;
      const overlap = Math.min(largeLineHeight(), (to - from) / 2);
      const showsEnd = height + space.xl - (to - from);
      scroller.scrollTo(Math.max(0, top + Math.min(seen - overlap, showsEnd)));
    },
  };
}

/** Gives the ref for a text that `reader` follows, afresh for each `passage`, and not without one. */
export function useReading(
  reader: Reader | null,
  passage: unknown,
  onSeen: (whole: boolean) => void,
): RefObject<Text | null> {
  const text = useRef<Text>(null);
  const readsAloud = useScreenReader();
  const report = useEffectEvent(onSeen);
  useEffect(() => {
    if (!reader || !passage || !text.current) return;
    // A screen reader speaks the whole text, wherever it is scrolled to.
    return readsAloud ? report(true) : reader.follow(text.current, (whole) => report(whole));
  }, [reader, passage, readsAloud]);
  return text;
}
