import { createStoreKitBilling } from '../../../src/services/billing/createStoreKitBilling';
import { unavailableBilling } from '../../../src/services/billing/unavailableBilling';

const storeKit = {
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getCurrentReceipt: jest.fn(),
  synchronize: jest.fn(async () => {}),
  addListener: jest.fn(),
};
const billing = createStoreKitBilling(storeKit);

test('getOffers maps products to plans with the store’s prices', async () => {
  storeKit.getProducts.mockResolvedValue([
    { id: 'app.becoming.mobile.monthly', displayPrice: '12,99 €', price: 12.99 },
    { id: 'app.becoming.mobile.weekly', displayPrice: '4,99 €', price: 4.99 },
  ]);
  expect(await billing.getOffers()).toEqual([
    { planId: 'weekly', displayPrice: '4,99 €', price: 4.99 },
    { planId: 'monthly', displayPrice: '12,99 €', price: 12.99 },
  ]);
});

test('getOffers rejects when the store has no products', async () => {
  storeKit.getProducts.mockResolvedValue([]);
  await expect(billing.getOffers()).rejects.toThrow('store_unavailable');
});

test('purchase buys the product of the plan', async () => {
  storeKit.purchase.mockResolvedValue({ status: 'purchased', receipt: 'jws' });
  expect(await billing.purchase('weekly')).toEqual({ status: 'purchased', receipt: 'jws' });
  expect(storeKit.purchase).toHaveBeenCalledWith('app.becoming.mobile.weekly');
});

test.each([
  ['ERR_STORE_UNREACHABLE', 'store_unreachable'],
  ['ERR_UNEXPECTED', 'purchase_refused'],
])('purchase maps %s to %s', async (code, expectedCode) => {
  storeKit.purchase.mockRejectedValue(Object.assign(new Error('StoreKit error'), { code }));
  await expect(billing.purchase('weekly')).rejects.toThrow(expectedCode);
});

test('restore synchronizes with the store and getEntitlement does not', async () => {
  storeKit.getCurrentReceipt.mockResolvedValue('jws');
  await billing.getEntitlement();
  expect(storeKit.synchronize).not.toHaveBeenCalled();
  expect(await billing.restore()).toEqual({ receipt: 'jws' });
  expect(storeKit.synchronize).toHaveBeenCalled();
});

test('without StoreKit the store is unavailable and there is no entitlement', async () => {
  await expect(unavailableBilling.getOffers()).rejects.toThrow('store_unavailable');
  expect(await unavailableBilling.getEntitlement()).toBeNull();
});
