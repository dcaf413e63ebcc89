import { createDeviceBilling } from '@/infrastructure/billing/deviceBilling';
import { createLocalBilling } from '@/infrastructure/billing/localBilling';

import { idle } from '../support/headless';
import { store } from '../support/standIns/store';

const VERSIONS = { store: createDeviceBilling, local: () => createLocalBilling(() => store.mood) };

let billing, receipts;

function use(create) {
  beforeEach(() => {
    receipts = [];
    billing = create();
    billing.listen(async (receipt) => void receipts.push(receipt));
  });
}

describe.each(Object.keys(VERSIONS))('the Billing contract: %s', (name) => {
  use(VERSIONS[name]);

  test('it gives the product and its price', async () => {
    expect(await billing.getProduct()).toEqual({ productId: 'lifetime_unlock', price: '$4.99' });
  });

  test('a purchase is handed over before it is acknowledged, and again after', async () => {
    expect(await billing.buy()).toBe('purchased');
    const receipt = { productId: 'lifetime_unlock', purchaseToken: expect.any(String) };
    expect(receipts).toEqual([
      { ...receipt, acknowledged: false },
      { ...receipt, acknowledged: true },
    ]);
  });

  test('a cancelled one hands over nothing', async () => {
    store.mood = 'cancel';
    expect(await billing.buy()).toBe('cancelled');
    expect(receipts).toEqual([]);
  });

  test.each(['restore', 'resume'])('%s finds only what was bought', async (call) => {
    expect(await billing[call]()).toBe('none');
    await billing.buy();
    receipts = [];
    expect(await billing[call]()).toBe('restored');
    expect(receipts.at(-1).acknowledged).toBe(true);
  });

  test('buying what is already owned counts as purchased', async () => {
    await billing.buy();
    expect(await billing.buy()).toBe('purchased');
  });

  test.each(['getProduct', 'buy', 'restore'])('%s rejects when it is unreachable', async (call) => {
    store.mood = 'throw';
    await expect(billing[call]()).rejects.toThrow();
    expect(receipts).toEqual([]);
  });
});

describe('the store version', () => {
  use(createDeviceBilling);

  test('an unlisted product is a failure, also where Play answers with an empty price', async () => {
    store.listsProduct = false;
    await expect(billing.buy()).rejects.toThrow('does not list');
  });

  test('another product, or a refunded one, unlocks nothing', async () => {
    await billing.getProduct();
    store.complete('something_else');
    await idle();
    expect(await billing.restore()).toBe('none');
    store.owned[0] = { ...store.owned[0], productId: 'lifetime_unlock', revocationDateIOS: 1 };
    expect(await billing.restore()).toBe('none');
    expect(receipts).toEqual([]);
  });

  test('a purchase that could not be stored is not acknowledged', async () => {
    billing.listen(() => Promise.reject(new Error('Not stored')));
    await expect(billing.buy()).rejects.toThrow('Not stored');
    expect(store.finished).toEqual([]);
  });
});
