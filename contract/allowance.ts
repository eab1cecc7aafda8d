import { z } from 'zod';

export const FREE_ANALYSIS_COUNT = 1;
export const WEEKLY_LIMITS = { hair: 10, bestLook: 3, profile: 3 } as const;
export const RATE_LIMITS = {
  analyzePerMinute: 120,
  generatePerMinute: 30,
  tryOnPerDay: 100,
} as const;

/** The generation kinds that have a weekly counter. */
export type MeteredKind = keyof typeof WEEKLY_LIMITS;

const countSchema = z.int().min(0);

export const allowanceStatusSchema = z.object({
  isSubscriber: z.boolean(),
  freeAnalysesRemaining: countSchema,
  remainingCounts: z.object({ hair: countSchema, bestLook: countSchema, profile: countSchema }),
  resetsAt: z.iso.datetime(),
});
export type AllowanceStatus = z.infer<typeof allowanceStatusSchema>;
