// The one rule for slips of the thumb. What lies under a finger can change between two taps.
import type { GestureResponderEvent } from 'react-native';

const SLIP_MS = 400;
const FINGERTIP = 44;
/** How long a tap usually stays down. A slower press is timed as if it had landed this late. */
const TAP_MS = 150;
/** A hand that shakes presses once. One that is still tapping after this long means it. */
const SHAKE_MS = 1000;

export interface Spot {
  x: number;
  y: number;
  at: number;
}

/** The last press, its control if that may be tapped again at once, and when one last counted. */
let last: (Spot & { counter: object | null; countedAt: number }) | null = null;

/** Null for a press made by a keyboard, a switch or a screen reader, which cannot slip. */
export function spotOf({ nativeEvent, timeStamp }: GestureResponderEvent): Spot | null {
  // react-native-web hands over a key's release as the bare DOM event.
  if (!nativeEvent) return null;
  // A browser gives a click from the keyboard a position, and a `detail` of 0.
  const { pageX, pageY, timestamp, detail } = nativeEvent as typeof nativeEvent & {
    detail?: number;
  };
  if (pageX === undefined || detail === 0) return null;
  return { x: pageX, y: pageY, at: timestamp ?? timeStamp };
}

export function isWithinFingertip(a: Spot, b: Spot): boolean {
  return Math.hypot(a.x - b.x, a.y - b.y) < FINGERTIP;
}

/** Whether a finger that lands here, on this control, is only the last press bouncing. */
export function isSlip(spot: Spot, control: object): boolean {
  if (!last || last.counter === control || spot.at - last.countedAt >= SHAKE_MS) return false;
  return Math.abs(spot.at - last.at) < SLIP_MS && isWithinFingertip(spot, last);
}

/** A dropped press is noted too. Taps are timed from one landing to the next. */
export function notePress(landed: Spot, lifted: Spot, counted: boolean, counter?: object): void {
  const at = Math.max(landed.at, lifted.at - TAP_MS);
  const countedAt = counted || !last ? at : last.countedAt;
  last = { ...lifted, at, counter: counter ?? null, countedAt };
}
