import { MINUTE, type Instant } from './day';

const GRACE = 2 * MINUTE;

/** A clock that went backwards counts as expired, or setting it back would hold the app open. */
export function graceHasEnded(leftAt: Instant, now: Instant): boolean {
  return now < leftAt || now - leftAt >= GRACE;
}
