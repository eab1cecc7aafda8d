import { format } from 'date-fns/format';
import type { AllowanceStatus } from '../../contract/allowance';
import type { JobKind } from './job';

export type Access = 'granted' | 'subscriptionRequired' | 'exhausted';

/** Returns this week's remaining count, or null if `kind` has no counter or the user is free. */
export function getRemainingCount(allowance: AllowanceStatus, kind: JobKind): number | null {
  const isMetered = kind === 'hair' || kind === 'bestLook' || kind === 'profile';
  return isMetered && allowance.isSubscriber ? allowance.remainingCounts[kind] : null;
}

/** Predicts the server's decision, so that the Paywall opens before a photo is taken. */
export function getAccess(allowance: AllowanceStatus, kind: JobKind): Access {
  if (allowance.isSubscriber) {
    return getRemainingCount(allowance, kind) === 0 ? 'exhausted' : 'granted';
  }
  return kind === 'analysis' && allowance.freeAnalysesRemaining > 0
    ? 'granted'
    : 'subscriptionRequired';
}

/** Formats `resetsAt` in local time, as in "Sunday at 7:00 PM". */
export function formatResetTime({ resetsAt }: AllowanceStatus): string {
  return format(new Date(resetsAt), "EEEE 'at' h:mm a");
}
