import { planIdSchema, PRODUCT_ID_BY_PLAN } from '../../../contract/entitlement';
import type { StoreKitModule } from '../../../modules/store-kit';
import { ProblemError, rethrowAs } from '../../domain/problem';
import { getNativeErrorFields } from '../getNativeErrorFields';
import type { Billing, Entitlement } from './Billing';

const PRODUCT_IDS = Object.values(PRODUCT_ID_BY_PLAN);

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  async function getEntitlement(): Promise<Entitlement | null> {
    const receipt = await storeKit.getCurrentReceipt(PRODUCT_IDS);
    return receipt ? { receipt } : null;
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,
    async getOffers() {
      const products = await storeKit
        .getProducts(PRODUCT_IDS)
        .catch(rethrowAs('store_unreachable'));
      const offers = planIdSchema.options.flatMap(planId => {
        const product = products.find(({ id }) => id === PRODUCT_ID_BY_PLAN[planId]);
        return product
          ? [{ planId, displayPrice: product.displayPrice, price: product.price }]
          : [];
      });
      if (offers.length === 0) {
        throw new ProblemError('store_unavailable');
      }
      return offers;
    },
    async purchase(planId) {
      try {
        return await storeKit.purchase(PRODUCT_ID_BY_PLAN[planId]);
      } catch (cause) {
        const isUnreachable = getNativeErrorFields(cause).code === 'ERR_STORE_UNREACHABLE';
        throw new ProblemError(isUnreachable ? 'store_unreachable' : 'purchase_refused', { cause });
      }
    },
    async restore() {
      await storeKit.synchronize().catch(rethrowAs('store_unreachable'));
      return getEntitlement();
    },
    subscribeToUpdates(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
