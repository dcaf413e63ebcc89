import type { Instant } from '@/domain/day';

/** Android drops a past time and still returns an id, so every version refuses one itself. */
export function requireAhead(at: Instant): void {
  if (at <= Date.now()) throw new RangeError('The time of the reminder has passed');
}
