import { FREE_ANALYSIS_COUNT, WEEKLY_LIMITS } from '../../../contract/allowance';
import type { AnalyzeRequest } from '../../../contract/analyze';
import { ApiError } from '../../../contract/errors';
import type { GenerationKind } from '../../../contract/generate';
import { type Allowance, COUNTER_BY_KIND, isSubscriber, refreshAllowance } from './Allowance';
import { countRateLimitedCall } from './countRateLimitedCall';

export const MAX_REPLAY_COUNT = 3;

export type Operation = AnalyzeRequest['photoType'] | GenerationKind;

export interface Charge {
  operation: Operation;
  digest: string;
}

/**
 * Returns the allowance after one delivered result, or throws the refusal.
 * A request that was already charged is a replay: it passes no gate and spends nothing.
 */
export function chargeRequest(
  storedAllowance: Allowance,
  { operation, digest }: Charge,
  nowMs: number,
): Allowance {
  const allowance = refreshAllowance(storedAllowance, nowMs);
  const chargedIndex = allowance.chargedRequests.findIndex(request => request.digest === digest);
  if (chargedIndex >= 0) {
    return countReplay(allowance, chargedIndex);
  }

  const chargedAllowance = incrementCounter(allowance, operation, nowMs);
  const isUnlimited =
    (operation === 'selfie' || operation === 'garment') && isSubscriber(allowance, nowMs);
  if (isUnlimited) {
    // Repeating it costs the user nothing, and its digests would grow the document without bound.
    return chargedAllowance;
  }
  return {
    ...chargedAllowance,
    chargedRequests: [...allowance.chargedRequests, { digest, chargedAtMs: nowMs, replayCount: 0 }],
  };
}

function countReplay(allowance: Allowance, chargedIndex: number): Allowance {
  const request = allowance.chargedRequests[chargedIndex];
  if (request.replayCount >= MAX_REPLAY_COUNT) {
    throw new ApiError('rate_limited', `requestId was already replayed ${MAX_REPLAY_COUNT} times`);
  }
  const replayedRequest = { ...request, replayCount: request.replayCount + 1 };
  return {
    ...allowance,
    chargedRequests: allowance.chargedRequests.with(chargedIndex, replayedRequest),
  };
}

function incrementCounter(allowance: Allowance, operation: Operation, nowMs: number): Allowance {
  const isFreeAnalysis = operation === 'selfie' && allowance.analysesUsed < FREE_ANALYSIS_COUNT;
  if (!isFreeAnalysis && !isSubscriber(allowance, nowMs)) {
    throw new ApiError('subscription_required', `${operation} requires an active subscription`);
  }
  switch (operation) {
    case 'garment':
      return allowance;
    case 'selfie':
      return { ...allowance, analysesUsed: allowance.analysesUsed + 1 };
    case 'tryOn':
      return countRateLimitedCall(allowance, 'tryOn', nowMs);
    default: {
      const counter = COUNTER_BY_KIND[operation];
      const limit = WEEKLY_LIMITS[operation];
      if (allowance[counter] >= limit) {
        throw new ApiError('allowance_exhausted', `${counter} is at its weekly limit of ${limit}`);
      }
      return { ...allowance, [counter]: allowance[counter] + 1 };
    }
  }
}
