// expo-iap, built from its types and its documented errors.
import { Platform } from 'react-native';

export const ErrorCode = {
  AlreadyOwned: 'already-owned',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  UserCancelled: 'user-cancelled',
};

const android = Platform.OS === 'android';
let purchaseListeners, errorListeners, connected;

function purchaseOf(purchaseState, productId = 'lifetime_unlock') {
  const acknowledgement = android && { isAcknowledgedAndroid: false };
  return { id: 'order-1', productId, purchaseState, purchaseToken: 'token-1', ...acknowledgement };
}

export const store = {
  /** The payment goes through, whether or not the app is running. */
  complete(productId) {
    store.owned = [purchaseOf('purchased', productId)];
    purchaseListeners.forEach((listener) => listener({ ...store.owned[0] }));
  },
};

export function resetStore() {
  Object.assign(store, {
    /** succeed, cancel, throw (unreachable), pending, silent (no answer to Buy) or hang. */
    mood: 'succeed',
    contacts: 0,
    owned: [],
    finished: [],
    listsProduct: true,
    lostAcknowledgements: 0,
  });
  purchaseListeners = new Set();
  errorListeners = new Set();
  connected = false;
}

async function contact() {
  store.contacts++;
  if (store.mood === 'hang') await new Promise(() => {});
  if (!connected || store.mood === 'throw') throw new Error('The store is unreachable');
}

function listening(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function failTwice(code) {
  errorListeners.forEach((listener) => listener({ code }));
  throw Object.assign(new Error(code), { code });
}

export const purchaseUpdatedListener = (listener) => listening(purchaseListeners, listener);
export const purchaseErrorListener = (listener) => listening(errorListeners, listener);

export async function initConnection() {
  if (!android && store.mood === 'throw') return false;
  connected = true;
  await contact();
  return true;
}

export async function fetchProducts({ skus }) {
  await contact();
  return store.listsProduct ? [{ id: skus[0], displayPrice: '$4.99' }] : [];
}

export async function requestPurchase({ request }) {
  await contact();
  if (store.owned[0]?.purchaseState === 'purchased') failTwice(ErrorCode.AlreadyOwned);
  if (store.mood === 'cancel') failTwice(ErrorCode.UserCancelled);
  if (store.mood === 'succeed')
    store.complete(android ? request.google.skus[0] : request.apple.sku);
  if (store.mood === 'pending') {
    if (!android) failTwice(ErrorCode.DeferredPayment);
    store.owned = [purchaseOf('pending')];
    purchaseListeners.forEach((listener) => listener(store.owned[0]));
  }
  return null;
}

export async function finishTransaction({ purchase, isConsumable }) {
  await contact();
  if (android && store.lostAcknowledgements-- > 0) return;
  store.finished.push({ token: purchase.purchaseToken, isConsumable });
  if (android) store.owned[0].isAcknowledgedAndroid = true;
}

/** Only the App Store asks the person to sign in. */
export async function restorePurchases() {
  await contact();
  if (!android && store.mood === 'cancel') {
    throw Object.assign(new Error('Dismissed'), { code: ErrorCode.UserCancelled });
  }
}

export async function getAvailablePurchases() {
  await contact();
  return store.owned.map((purchase) => ({ ...purchase }));
}
