// expo-iap, and the OpenIAP libraries under it.
import type * as Library from 'expo-iap';
import { ErrorCode } from 'expo-iap/build/types';
import { Platform } from 'react-native';

import { createDelay } from './delay';

export { ErrorCode };

type ErrorListener = Parameters<typeof Library.purchaseErrorListener>[0];

const android = Platform.OS === 'android';
const purchaseListeners = new Set<(purchase: Library.Purchase) => void>();
const errorListeners = new Set<ErrorListener>();
let connected = false;
let delay = createDelay();

function purchaseOf(
  purchaseState: Library.PurchaseState,
  productId = 'lifetime_unlock',
): Library.Purchase {
  const common = {
    id: 'order-1',
    productId,
    purchaseState,
    purchaseToken: 'token-1',
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: Date.now(),
  };
  return android
    ? { ...common, store: 'google', isAcknowledgedAndroid: false }
    : { ...common, store: 'apple', transactionId: common.id };
}

function productOf(id: string, displayPrice: string): Library.Product {
  const common = { id, displayPrice, currency: '', description: '', title: '' };
  if (android) return { ...common, type: 'in-app', platform: 'android', nameAndroid: '' };
  return {
    ...common,
    type: 'in-app',
    platform: 'ios',
    typeIOS: 'non-consumable',
    displayNameIOS: '',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
  };
}

function announce(purchase: Library.Purchase): void {
  store.owned = [purchase];
  purchaseListeners.forEach((listener) => listener({ ...purchase }));
}

const newState = () => ({
  /** `throw` is unreachable, `silent` gives no answer to Buy, and `hang` none until `answerLate`. */
  mood: 'succeed' as 'succeed' | 'cancel' | 'throw' | 'pending' | 'silent' | 'hang',
  contacts: 0,
  owned: [] as Library.Purchase[],
  finished: [] as { token?: string | null; isConsumable?: boolean | null }[],
  listsProduct: true,
  lostAcknowledgements: 0,
});

export const store = {
  ...newState(),

  /** The payment goes through, whether or not the app is running. */
  complete: (productId?: string): void => announce(purchaseOf('purchased', productId)),

  answerLate(): void {
    store.mood = 'succeed';
    delay.release();
  },
};

export function resetStore(): void {
  Object.assign(store, newState());
  purchaseListeners.clear();
  errorListeners.clear();
  connected = false;
  delay = createDelay();
}

async function contact(): Promise<void> {
  store.contacts++;
  if (store.mood === 'hang') await delay.wait();
  if (!connected || store.mood === 'throw') throw new Error('The store is unreachable');
}

function listening<T>(listeners: Set<T>, listener: T): { remove(): void } {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** As an event, and as a rejection (ExpoIapModule.kt and .swift). */
function failTwice(code: ErrorCode): never {
  const error = Object.assign(new Error(code), { code });
  errorListeners.forEach((listener) => listener(error));
  throw error;
}

export const purchaseUpdatedListener: typeof Library.purchaseUpdatedListener = (listener) =>
  listening(purchaseListeners, listener);

export const purchaseErrorListener: typeof Library.purchaseErrorListener = (listener) =>
  listening(errorListeners, listener);

/** iOS resolves with false (ExpoIapModule.swift), where Android rejects (ExpoIapModule.kt). */
export const initConnection: typeof Library.initConnection = async () => {
  if (!android && store.mood === 'throw') return false;
  connected = true;
  await contact();
  return true;
};

export const fetchProducts: typeof Library.fetchProducts = async ({ skus }) => {
  await contact();
  if (store.listsProduct) return skus.map((id) => productOf(id, '$4.99'));
  // Play answers for an unlisted product with a placeholder (OpenIAP's BillingConverters.kt).
  return android ? skus.map((id) => productOf(id, '')) : [];
};

export const requestPurchase: typeof Library.requestPurchase = async ({ request }) => {
  await contact();
  if (store.owned[0]?.purchaseState === 'purchased') failTwice(ErrorCode.AlreadyOwned);
  if (store.mood === 'cancel') failTwice(ErrorCode.UserCancelled);
  if (store.mood === 'succeed') {
    store.complete(android ? request.google?.skus[0] : request.apple?.sku);
  }
  if (store.mood === 'pending') {
    // An error on iOS (OpenIAP's OpenIapModule.swift), and a state of the purchase on Android.
    if (!android) failTwice(ErrorCode.DeferredPayment);
    announce(purchaseOf('pending'));
  }
  return null;
};

export const finishTransaction: typeof Library.finishTransaction = async (args) => {
  await contact();
  // Play's verdict is dropped, and the call resolves all the same (ExpoIapModule.kt).
  if (android && store.lostAcknowledgements-- > 0) return;
  store.finished.push({ token: args.purchase.purchaseToken, isConsumable: args.isConsumable });
  if (android)
    store.owned = store.owned.map((owned) => ({ ...owned, isAcknowledgedAndroid: true }));
};

/** Only the App Store asks the person to sign in. */
export const restorePurchases: typeof Library.restorePurchases = async () => {
  await contact();
  if (android || store.mood !== 'cancel') return;
  // `syncIOS` does not wrap its error (ExpoIapModule.swift), so the code is lost and only
  // StoreKit's words are left (UnexpectedException.swift).
  throw Object.assign(new Error('UnexpectedException: Request Canceled'), {
    code: 'ERR_UNEXPECTED',
  });
};

export const getAvailablePurchases: typeof Library.getAvailablePurchases = async () => {
  await contact();
  return store.owned.map((purchase) => ({ ...purchase }));
};
