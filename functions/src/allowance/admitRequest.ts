import { createHmac } from 'node:crypto';
import type { AllowanceStatus } from '../../../contract/allowance';
import type { AnalyzeRequest } from '../../../contract/analyze';
import { ApiError } from '../../../contract/errors';
import type { GenerateRequest } from '../../../contract/generate';
import { SERVER_DEADLINE_MS } from '../../../contract/timeouts';
import type { AllowanceStore } from './AllowanceStore';
import { type Charge, chargeRequest } from './chargeRequest';
import { countRateLimitedCall } from './countRateLimitedCall';
import { getAllowanceStatus } from './getAllowanceStatus';

export interface Caller {
  userId: string;
  receivedAtMs: number;
}

export interface Admission {
  /** Charges the request. A result may be delivered only after this resolves. */
  commitCharge(): Promise<AllowanceStatus>;
}

/** Counts the call against its rate limit and refuses it if it could not be charged now. */
export async function admitRequest(
  store: AllowanceStore,
  { userId, receivedAtMs }: Caller,
  request: AnalyzeRequest | GenerateRequest,
): Promise<Admission> {
  const isGeneration = 'kind' in request;
  const charge: Charge = {
    operation: isGeneration ? request.kind : request.photoType,
    digest: getRequestDigest(request),
  };
  const admittedAllowance = await store.update(userId, allowance =>
    countRateLimitedCall(allowance, isGeneration ? 'generate' : 'analyze', Date.now()),
  );
  // A dry run, which throws the refusal before any image work starts.
  chargeRequest(admittedAllowance, charge, Date.now());

  return {
    async commitCharge() {
      const chargedAllowance = await store.update(userId, allowance => {
        // Inference blocks timers, so the deadline is compared here instead of being scheduled.
        if (Date.now() - receivedAtMs > SERVER_DEADLINE_MS) {
          throw new ApiError('deadline_exceeded', `the request exceeded ${SERVER_DEADLINE_MS} ms`);
        }
        return chargeRequest(allowance, charge, Date.now());
      });
      return getAllowanceStatus(chargedAllowance, Date.now());
    },
  };
}

/**
 * The HMAC key, `requestId`, is never stored, so a stored digest cannot be matched to a photo.
 * Schema parsing has already put the keys of `request` in a fixed order.
 */
function getRequestDigest(request: AnalyzeRequest | GenerateRequest): string {
  return createHmac('sha256', request.requestId).update(JSON.stringify(request)).digest('hex');
}
