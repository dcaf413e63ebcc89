export const PRODUCT_ID = 'lifetime_unlock';

export interface Product {
  productId: string;
  /** Localized by the store. */
  price: string;
}

export interface Receipt {
  productId: string;
  purchaseToken: string;
  /** Whether the store has been told that the purchase was delivered. */
  acknowledged: boolean;
}

export type BuyOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';
export type RestoreOutcome = 'restored' | 'pending' | 'none';

/** Any call may reject when the store cannot be reached. */
export interface Billing {
  /** Shown on Unlock when this is not a real store. */
  caveat: string | null;
  /**
   * Every completed purchase goes to `saveReceipt`, however late, before it is acknowledged and again
   * after. Listening does not contact the store. Returns the way to stop.
   */
  listen(saveReceipt: (receipt: Receipt) => Promise<void>): () => void;
  getProduct(): Promise<Product>;
  buy(): Promise<BuyOutcome>;
  restore(): Promise<RestoreOutcome | 'cancelled'>;
  /** Like `restore`, but never asks the person to sign in. */
  resume(): Promise<RestoreOutcome>;
}
