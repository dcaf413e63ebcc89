import type { Instant } from './day';
import { Refusal } from './refusal';

export interface Entitlement {
  unlocked: boolean;
  productId: string;
  purchaseToken: string;
  verifiedAt: Instant | null;
  /** Set from Buy until the store has settled the purchase. Only then is it asked unprompted. */
  unfinishedSince: Instant | null;
}

export const FREE_TIER: Entitlement = {
  unlocked: false,
  productId: '',
  purchaseToken: '',
  verifiedAt: null,
  unfinishedSince: null,
};

/** Anything that is either free or part of the unlock. */
export interface Gated {
  isFree: boolean;
}

/** The Final Review, the journal, history and reminders, none of which has a free part. */
const PAID: Gated = { isFree: false };

export function allows(entitlement: Entitlement, feature: Gated = PAID): boolean {
  return feature.isFree || entitlement.unlocked;
}

export function requireAccess(entitlement: Entitlement, feature: Gated = PAID): void {
  if (!allows(entitlement, feature)) throw new Refusal('This is part of the lifetime unlock.');
}
