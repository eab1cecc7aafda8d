import { createAllowance } from '../../../functions/src/allowance/Allowance';
import type { AllowanceStore } from '../../../functions/src/allowance/AllowanceStore';

export function createMemoryAllowanceStore(): AllowanceStore {
  const allowances = new Map();
  const getAllowance = userId => allowances.get(userId) ?? createAllowance(userId);
  return {
    read: async userId => getAllowance(userId),
    async update(userId, transform) {
      allowances.set(userId, transform(getAllowance(userId)));
      return getAllowance(userId);
    },
    async updatePurchaseParties(userId, purchaseIdHash, transform) {
      const holder = [...allowances.values()].find(
        allowance => allowance.purchaseIdHash === purchaseIdHash && allowance.userId !== userId,
      );
      const { claimant, previousHolder } = transform({
        claimant: getAllowance(userId),
        previousHolder: holder ?? null,
      });
      allowances.set(userId, claimant);
      if (previousHolder) {
        allowances.set(previousHolder.userId, previousHolder);
      }
      return claimant;
    },
  };
}
