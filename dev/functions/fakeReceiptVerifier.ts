import { type PlanId, planIdSchema } from '../../contract/entitlement';
import { ApiError } from '../../contract/errors';
import { MS_PER_DAY } from '../../functions/src/allowance/Allowance';
import type { ReceiptVerifier } from '../../functions/src/entitlement/ReceiptVerifier';

const DAY_COUNT_BY_PLAN: Record<PlanId, number> = { weekly: 7, monthly: 30 };

/** Accepts the receipts of the fake Billing. Each starts a full period when it is presented. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verify(receipt) {
    const match = /^dev:(weekly|monthly):(.+)$/.exec(receipt);
    if (!match) {
      throw new ApiError('invalid_receipt', 'receipt must be dev:<weekly|monthly>:<purchaseId>');
    }
    const [, planId, purchaseId] = match;
    const periodMs = DAY_COUNT_BY_PLAN[planIdSchema.parse(planId)] * MS_PER_DAY;
    return { purchaseId, expiresAt: new Date(Date.now() + periodMs) };
  },
};
