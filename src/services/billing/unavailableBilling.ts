import { ProblemError } from '../../domain/problem';
import type { Billing } from './Billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new ProblemError('store_unavailable');
}

/** Billing on Android, where purchases would need the Play Billing library. */
export const unavailableBilling: Billing = {
  managementUrl: 'https://play.google.com/store/account/subscriptions',
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
  subscribeToUpdates: () => () => {},
};
