import type { PlanId } from '../../contract/entitlement';
import { ProblemError } from '../../src/domain/problem';
import type { DeviceServices } from '../../src/services/AppServices';
import type { Billing, Entitlement, Offer } from '../../src/services/billing/Billing';

const RECEIPT_KEY = 'fakeBilling/receipt';
const OFFERS: Offer[] = [
  { planId: 'weekly', displayPrice: '$4.99', price: 4.99 },
  { planId: 'monthly', displayPrice: '$12.99', price: 12.99 },
];

export const STORE_BEHAVIORS = ['approve', 'cancel', 'defer', 'refuse', 'unreachable'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

export interface FakeBilling extends Billing {
  setBehavior(behavior: StoreBehavior): void;
  /** Starts or renews a subscription outside the app, as the store does, or ends it with null. */
  setEntitlement(planId: PlanId | null): Promise<void>;
}

/** A store that charges nothing. Only the development functions accept its receipts. */
export function createFakeBilling({
  keyValueStore,
  createUuid,
}: Pick<DeviceServices, 'keyValueStore' | 'createUuid'>): FakeBilling {
  const updateListeners = new Set<(entitlement: Entitlement) => void>();
  let behavior: StoreBehavior = 'approve';

  function assertReachable(): void {
    if (behavior === 'unreachable') throw new ProblemError('store_unreachable');
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const receipt = (await keyValueStore.multiGet([RECEIPT_KEY]))[0]?.[1];
    return receipt ? { receipt } : null;
  }

  async function createEntitlement(planId: PlanId): Promise<Entitlement> {
    const receipt = `dev:${planId}:${createUuid()}`;
    await keyValueStore.setItem(RECEIPT_KEY, receipt);
    return { receipt };
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,
    async getOffers() {
      assertReachable();
      return OFFERS;
    },
    async purchase(planId) {
      assertReachable();
      if (behavior === 'refuse') throw new ProblemError('purchase_refused');
      if (behavior === 'cancel') return { status: 'cancelled' };
      if (behavior === 'defer') return { status: 'pending' };
      return { status: 'purchased', ...(await createEntitlement(planId)) };
    },
    async restore() {
      assertReachable();
      return getEntitlement();
    },
    subscribeToUpdates(listener) {
      updateListeners.add(listener);
      return () => updateListeners.delete(listener);
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    async setEntitlement(planId) {
      if (!planId) {
        return keyValueStore.multiRemove([RECEIPT_KEY]);
      }
      const entitlement = await createEntitlement(planId);
      updateListeners.forEach(listener => listener(entitlement));
    },
  };
}
