import type { PlanId } from '../../../contract/entitlement';

export interface Offer {
  planId: PlanId;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
  price: number;
}

/** The store's proof of an active subscription. Only the server decides what it unlocks. */
export interface Entitlement {
  receipt: string;
}

export type PurchaseOutcome =
  ({ status: 'purchased' } & Entitlement) | { status: 'cancelled' } | { status: 'pending' };

/** Methods reject with `store_unavailable`, `store_unreachable` or `purchase_refused`. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Synchronizes with the store, which may ask the user to sign in. */
  restore(): Promise<Entitlement | null>;
  /** Returns the entitlement known to the phone, without a prompt. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Reports renewals and approved pending purchases. Returns the unsubscribe function. */
  subscribeToUpdates(listener: (entitlement: Entitlement) => void): () => void;
}
