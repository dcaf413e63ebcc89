import { MINUTE, type Instant } from './day';

const GRACE = 2 * MINUTE;
/** A phone corrects its own clock by small steps. */
const DRIFT = 5000;

/** Anyone can set the wall clock, and the monotonic one may stand still while the phone sleeps. */
export interface ClockPair {
  wall: Instant;
  monotonic: number;
}

/** Either clock can end it. So does a wall clock that was set back, to hold the app open. */
export function graceHasEnded(left: ClockPair, now: ClockPair): boolean {
  const byWall = now.wall - left.wall;
  const byMonotonic = now.monotonic - left.monotonic;
  const wasSetBack = byWall < Math.max(0, byMonotonic - DRIFT);
  return wasSetBack || Math.max(byWall, byMonotonic) >= GRACE;
}
