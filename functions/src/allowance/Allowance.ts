import { z } from 'zod';
import type { MeteredKind } from '../../../contract/allowance';
import { FIRST_MONDAY_MS, MS_PER_WEEK } from '../../../contract/week';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

const countSchema = z.int().min(0).default(0);
const rateWindowSchema = z.object({ startedAtMs: countSchema, count: countSchema }).prefault({});

/** The only document that the server stores. The defaults describe a new user. */
const allowanceSchema = z.object({
  userId: z.string(),
  /** The Monday, in UTC, of the week that the three weekly counters belong to. */
  weekStart: z.iso.date().default(getWeekStart(FIRST_MONDAY_MS)),
  hairUsed: countSchema,
  bestLookUsed: countSchema,
  profileUsed: countSchema,
  analysesUsed: countSchema,
  subscriptionExpiresAt: z.date().nullable().default(null),
  purchaseIdHash: z.string().nullable().default(null),
  rateWindows: z
    .object({ analyze: rateWindowSchema, generate: rateWindowSchema, tryOn: rateWindowSchema })
    .prefault({}),
  chargedRequests: z
    .array(z.object({ digest: z.string(), chargedAtMs: z.int(), replayCount: countSchema }))
    .default([]),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const COUNTER_BY_KIND = {
  hair: 'hairUsed',
  bestLook: 'bestLookUsed',
  profile: 'profileUsed',
} as const satisfies Record<MeteredKind, keyof Allowance>;

/** Validates `storedFields` and fills in the defaults. */
export function createAllowance(userId: string, storedFields: object = {}): Allowance {
  return allowanceSchema.parse({ ...storedFields, userId });
}

/** Returns the ISO date of the last Monday 00:00 UTC at or before `timeMs`. */
export function getWeekStart(timeMs: number): string {
  const weekStartMs = timeMs - ((timeMs - FIRST_MONDAY_MS) % MS_PER_WEEK);
  return new Date(weekStartMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Resets the counters of a past week and drops the request digests older than a day. */
export function refreshAllowance(allowance: Allowance, nowMs: number): Allowance {
  const weekStart = getWeekStart(nowMs);
  const isNewWeek = weekStart > allowance.weekStart;
  return {
    ...allowance,
    ...(isNewWeek && { weekStart, hairUsed: 0, bestLookUsed: 0, profileUsed: 0 }),
    chargedRequests: allowance.chargedRequests.filter(
      ({ chargedAtMs }) => nowMs - chargedAtMs < MS_PER_DAY,
    ),
  };
}

export function isSubscriber({ subscriptionExpiresAt }: Allowance, nowMs: number): boolean {
  return subscriptionExpiresAt !== null && subscriptionExpiresAt.getTime() > nowMs;
}
