import { DAY, dayOf, type Day, type Instant } from './day';
import { allows, type Entitlement } from './entitlement';
import type { ConfessedItem } from './list';

export const RETENTIONS = {
  deleteAfterConfession: { days: 0, isFree: true, label: 'Delete after confession' },
  days7: { days: 7, isFree: true, label: 'Keep for 7 days' },
  days30: { days: 30, isFree: false, label: 'Keep for 30 days' },
  days90: { days: 90, isFree: false, label: 'Keep for 90 days' },
  untilDeleted: { days: Infinity, isFree: false, label: 'Keep until I delete them' },
} as const;

export type Retention = keyof typeof RETENTIONS;

export function retentionInForce(chosen: Retention, entitlement: Entitlement): Retention {
  return allows(entitlement, RETENTIONS[chosen]) ? chosen : 'days7';
}

/** What "keep" means on After Confession: never a setting that would delete at once. */
export function retentionWhenKeeping(inForce: Retention): Retention {
  return inForce === 'deleteAfterConfession' ? 'days7' : inForce;
}

export function expiredItems(
  confessed: ConfessedItem[],
  retention: Retention,
  now: Instant,
): ConfessedItem[] {
  const { days } = RETENTIONS[retention];
  return confessed.filter((item) => days === 0 || item.confessedAt < now - days * DAY);
}

export function expiryDay(item: ConfessedItem, retention: Retention): Day | null {
  const { days } = RETENTIONS[retention];
  return days === Infinity ? null : dayOf(item.confessedAt + days * DAY);
}
