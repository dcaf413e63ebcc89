import { DAY } from '@/domain/day';
import type { Entitlement } from '@/domain/entitlement';
import { Refusal } from '@/domain/refusal';

import type { Context } from '../context';
import type { Product, Receipt } from '../ports/billing';
import { StorageFailure } from '../ports/storage';

const UNAVAILABLE = 'Store unavailable, try again later';
const WAITING = 'The purchase is waiting for approval or payment. The app will unlock by itself.';
/** Ask to Buy is invisible until approved, so an unfinished purchase is watched for this long. */
const WATCH_FOR = 7 * DAY;

/** `buy` and `restore` resolve once the app is unlocked. Any other outcome is a refusal. */
export interface PurchaseActions {
  caveat: string | null;
  product(): Promise<Product>;
  buy(): Promise<void>;
  restore(): Promise<void>;
  saveReceipt(receipt: Receipt): Promise<void>;
  /** Asks the store about a purchase that is unfinished, and otherwise leaves it alone. */
  resume(): Promise<void>;
}

export function purchaseActions(context: Context): PurchaseActions {
  const { memory, billing, transact, withTimeout, clock } = context;
  const fromStore = <T>(call: Promise<T>): Promise<T> =>
    withTimeout(call).catch((error: unknown) => {
      throw error instanceof StorageFailure ? error : new Refusal(UNAVAILABLE);
    });

  const change = (fields: Partial<Entitlement>): Promise<void> =>
    transact(({ tables, state, set }) => {
      set({ entitlement: { ...state().entitlement, ...fields } });
      return tables.entitlement.save(state().entitlement);
    });

  return {
    caveat: billing.caveat,
    product: () => fromStore(billing.getProduct()),

    async buy() {
      await fromStore(billing.getProduct());
      const earlier = memory.getState().entitlement.unfinishedSince;
      await change({ unfinishedSince: clock.now() });
      const outcome = await fromStore(billing.buy());
      if (outcome === 'purchased') return;
      if (outcome !== 'cancelled') throw new Refusal(outcome === 'pending' ? WAITING : UNAVAILABLE);
      await change({ unfinishedSince: earlier });
      throw new Refusal('Purchase cancelled. Nothing has changed.');
    },

    async restore() {
      const outcome = await fromStore(billing.restore());
      if (outcome === 'cancelled') throw new Refusal('Restore cancelled. Nothing has changed.');
      if (outcome === 'none') throw new Refusal('No purchase was found for this store account.');
      if (outcome === 'pending') {
        await change({ unfinishedSince: clock.now() });
        throw new Refusal(WAITING);
      }
    },

    saveReceipt({ acknowledged, ...proof }) {
      const verifiedAt = clock.now();
      const unfinishedSince = acknowledged ? null : verifiedAt;
      return change({ ...proof, unlocked: true, verifiedAt, unfinishedSince });
    },

    async resume() {
      const since = memory.getState().entitlement.unfinishedSince;
      if (since === null) return;
      // Nobody asked for this check, and being offline is no error: it runs again next time.
      const outcome = await billing.resume().catch(() => null);
      const hasWaited = clock.now() - since > WATCH_FOR;
      if (outcome === 'none' && hasWaited) await change({ unfinishedSince: null });
    },
  };
}
