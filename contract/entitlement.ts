import { z } from 'zod';

export const APPLICATION_ID = 'app.becoming.mobile';

export const planIdSchema = z.enum(['weekly', 'monthly']);
export type PlanId = z.infer<typeof planIdSchema>;

export const PRODUCT_ID_BY_PLAN: Record<PlanId, string> = {
  weekly: `${APPLICATION_ID}.weekly`,
  monthly: `${APPLICATION_ID}.monthly`,
};

const MAX_RECEIPT_LENGTH = 20_000;

export const entitlementRequestSchema = z.object({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
