import { useRef, type RefObject } from 'react';
import type { TextInput, ViewProps } from 'react-native';

import { isSlip, notePress, spotOf } from './tapRule';

interface FieldTaps {
  around: ViewProps;
  field: { ref: RefObject<TextInput | null>; onFocus(): void };
}

/**
 * The rule on taps for a text field. A tap on one counts as a first press, since the keyboard slides
 * Save up under the finger. The system gives the focus even to a slip, so it is handed back.
 */
export function useFieldTaps(takesFocusAnyway: boolean): FieldTaps {
  const ref = useRef<TextInput>(null);
  const slipped = useRef(false);
  return {
    around: {
      onStartShouldSetResponderCapture(event) {
        const spot = spotOf(event);
        slipped.current = !!spot && !takesFocusAnyway && isSlip(spot, ref);
        if (spot) notePress(spot, spot, !slipped.current, ref);
        return false;
      },
    },
    field: {
      ref,
      onFocus() {
        if (slipped.current) ref.current?.blur();
        slipped.current = false;
      },
    },
  };
}
