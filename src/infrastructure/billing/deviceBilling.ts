import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import {
  PRODUCT_ID,
  type Billing,
  type BuyOutcome,
  type Product,
  type Receipt,
  type RestoreOutcome,
} from '@/application/ports/billing';

const ACKNOWLEDGE_TRIES = 3;

function isOurs(purchase: Purchase): boolean {
  const revoked = 'revocationDateIOS' in purchase && !!purchase.revocationDateIOS;
  return purchase.productId === PRODUCT_ID && !revoked;
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** A dismissed App Store sign-in loses its code on the way here, and says "Request Canceled". */
function wasCancelled(error: unknown): boolean {
  return Platform.OS === 'ios' && /cancel/i.test(String(error));
}

async function ownedPurchases(): Promise<Purchase[]> {
  return (await getAvailablePurchases()).filter(isOurs);
}

/** Google refunds what is not acknowledged, and a failed acknowledgement resolves as success. */
async function acknowledge(purchase: Purchase): Promise<boolean> {
  if (isAcknowledged(purchase)) return true;
  for (let tries = 0; tries < ACKNOWLEDGE_TRIES; tries++) {
    await finishTransaction({ purchase, isConsumable: false });
    if (Platform.OS === 'ios' || (await ownedPurchases()).some(isAcknowledged)) return true;
  }
  return false;
}

/** The App Store and Google Play, through expo-iap. */
export function createDeviceBilling(): Billing {
  let saveReceipt: ((receipt: Receipt) => Promise<void>) | null = null;
  let subscriptions: { remove(): void }[] = [];
  let buyer: ((outcome: Promise<BuyOutcome>) => void) | null = null;

  async function deliver(purchase: Purchase): Promise<BuyOutcome> {
    if (purchase.purchaseState === 'pending') return 'pending';
    if (purchase.purchaseState !== 'purchased' || !saveReceipt) return 'failed';
    const receipt = { productId: PRODUCT_ID, purchaseToken: purchase.purchaseToken ?? purchase.id };
    await saveReceipt({ ...receipt, acknowledged: false });
    // Left unacknowledged, the purchase stays unfinished and `resume` tries it again.
    if (await acknowledge(purchase).catch(() => false)) {
      await saveReceipt({ ...receipt, acknowledged: true });
    }
    return 'purchased';
  }

  /**
   * An error comes twice, as an event and as a rejection, so only the first answer settles `buy`.
   * A late purchase that cannot be stored stays unfinished, and `resume` brings it back.
   */
  function answer(outcome: Promise<BuyOutcome>): void {
    if (buyer) buyer(outcome);
    else void Promise.allSettled([outcome]);
    buyer = null;
  }

  async function outcomeOfError(code: unknown): Promise<BuyOutcome> {
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
    if (code !== ErrorCode.AlreadyOwned) return 'failed';
    return ({ restored: 'purchased', pending: 'pending', none: 'failed' } as const)[await resume()];
  }

  function onError(error: { code?: unknown }): void {
    if (buyer) answer(outcomeOfError(error.code));
  }

  async function connect(): Promise<void> {
    if (subscriptions.length === 0) {
      subscriptions = [
        purchaseUpdatedListener((purchase) => isOurs(purchase) && answer(deliver(purchase))),
        purchaseErrorListener(onError),
      ];
    }
    if (!(await initConnection())) throw new Error('The store refused the connection');
  }

  async function getProduct(): Promise<Product> {
    await connect();
    const [product] = (await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' })) ?? [];
    // Play answers for a product that it does not list with a placeholder that has no price.
    if (!product?.displayPrice) throw new Error('The store does not list the product');
    return { productId: product.id, price: product.displayPrice };
  }

  async function resume(): Promise<RestoreOutcome> {
    await connect();
    const outcomes = await Promise.all((await ownedPurchases()).map(deliver));
    if (outcomes.includes('purchased')) return 'restored';
    return outcomes.includes('pending') ? 'pending' : 'none';
  }

  return {
    caveat: null,
    getProduct,
    resume,

    listen(next) {
      saveReceipt = next;
      return () => {
        saveReceipt = null;
        subscriptions.splice(0).forEach((subscription) => subscription.remove());
      };
    },

    async buy() {
      await getProduct();
      return new Promise<BuyOutcome>((resolve) => {
        buyer = resolve;
        // A resolved request is not a purchase: that comes through the listener.
        requestPurchase({
          type: 'in-app',
          request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
        }).catch(onError);
      });
    },

    async restore() {
      await connect();
      try {
        await restorePurchases();
      } catch (error) {
        if (wasCancelled(error)) return 'cancelled';
        throw error;
      }
      return resume();
    },
  };
}
