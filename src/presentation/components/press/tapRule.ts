// The one rule for slips of the thumb. What lies under a finger can change between two taps.
import type { GestureResponderEvent } from 'react-native';

const SLIP_MS = 400;
const FINGERTIP = 44;

interface Spot {
  x: number;
  y: number;
  at: number;
}

/** Where the last press ended, and its control if that one may be tapped again at once. */
let last: (Spot & { repeatable: object | null }) | null = null;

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

/** Whether a finger that lands here, on this control, is only the last press bouncing. */
export function isSlip(spot: Spot, control: object): boolean {
  if (!last || last.repeatable === control) return false;
  const elapsed = spot.at - last.at;
  return Math.abs(elapsed) < SLIP_MS && Math.hypot(spot.x - last.x, spot.y - last.y) < FINGERTIP;
}

/** A dropped press is noted too, so that a hand that shakes three times presses once. */
export function notePress(spot: Spot, repeatable: object | null): void {
  last = { ...spot, repeatable };
}
