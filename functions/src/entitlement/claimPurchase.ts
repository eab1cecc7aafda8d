import { createHash } from 'node:crypto';
import { ApiError } from '../../../contract/errors';
import { type Allowance, isSubscriber, refreshAllowance } from '../allowance/Allowance';
import type { AllowanceStore } from '../allowance/AllowanceStore';
import type { Purchase } from './ReceiptVerifier';

/** Starts, renews or restores a subscription. A purchase has one holder at a time. */
export async function claimPurchase(
  store: AllowanceStore,
  userId: string,
  { purchaseId, expiresAt }: Purchase,
): Promise<Allowance> {
  const nowMs = Date.now();
  if (expiresAt.getTime() <= nowMs) {
    throw new ApiError('invalid_receipt', `the receipt expired at ${expiresAt.toISOString()}`);
  }
  const purchaseIdHash = createHash('sha256').update(purchaseId).digest('hex');

  return store.updatePurchaseParties(userId, purchaseIdHash, ({ claimant, previousHolder }) => {
    if (isSubscriber(claimant, nowMs) && claimant.purchaseIdHash !== purchaseIdHash) {
      // Replacing an active purchase would release it for another user, without its counters.
      return { claimant, previousHolder };
    }
    // An older receipt of the same purchase does not undo a renewal.
    const knownExpiry = (previousHolder ?? claimant).subscriptionExpiresAt;
    const subscriptionExpiresAt = knownExpiry && knownExpiry > expiresAt ? knownExpiry : expiresAt;
    const subscriber = { ...claimant, purchaseIdHash, subscriptionExpiresAt };
    if (!previousHolder) {
      return { claimant: subscriber, previousHolder };
    }
    return {
      claimant: inheritUsage(
        refreshAllowance(subscriber, nowMs),
        refreshAllowance(previousHolder, nowMs),
      ),
      previousHolder: { ...previousHolder, purchaseIdHash: null, subscriptionExpiresAt: null },
    };
  });
}

function inheritUsage(claimant: Allowance, previousHolder: Allowance): Allowance {
  return {
    ...claimant,
    hairUsed: Math.max(claimant.hairUsed, previousHolder.hairUsed),
    bestLookUsed: Math.max(claimant.bestLookUsed, previousHolder.bestLookUsed),
    profileUsed: Math.max(claimant.profileUsed, previousHolder.profileUsed),
    rateWindows: { ...claimant.rateWindows, tryOn: previousHolder.rateWindows.tryOn },
  };
}
