import { RATE_LIMITS } from '../../../contract/allowance';
import { ApiError } from '../../../contract/errors';
import { type Allowance, MS_PER_DAY, MS_PER_MINUTE } from './Allowance';

export type RateLimitName = keyof Allowance['rateWindows'];

const RATE_LIMIT_BY_NAME: Record<RateLimitName, { maxCount: number; windowMs: number }> = {
  analyze: { maxCount: RATE_LIMITS.analyzePerMinute, windowMs: MS_PER_MINUTE },
  generate: { maxCount: RATE_LIMITS.generatePerMinute, windowMs: MS_PER_MINUTE },
  tryOn: { maxCount: RATE_LIMITS.tryOnPerDay, windowMs: MS_PER_DAY },
};

/** Counts one call in a fixed window that opens with its first call, or throws `rate_limited`. */
export function countRateLimitedCall(
  allowance: Allowance,
  name: RateLimitName,
  nowMs: number,
): Allowance {
  const { maxCount, windowMs } = RATE_LIMIT_BY_NAME[name];
  const storedWindow = allowance.rateWindows[name];
  const isWindowOpen = nowMs - storedWindow.startedAtMs < windowMs;
  const { startedAtMs, count } = isWindowOpen ? storedWindow : { startedAtMs: nowMs, count: 0 };
  if (count >= maxCount) {
    throw new ApiError('rate_limited', `${name} is limited to ${maxCount} calls in ${windowMs} ms`);
  }
  return {
    ...allowance,
    rateWindows: { ...allowance.rateWindows, [name]: { startedAtMs, count: count + 1 } },
  };
}
