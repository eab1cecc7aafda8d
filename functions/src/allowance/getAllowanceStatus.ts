import { mapValues } from 'es-toolkit';
import {
  type AllowanceStatus,
  FREE_ANALYSIS_COUNT,
  WEEKLY_LIMITS,
} from '../../../contract/allowance';
import { MS_PER_WEEK } from '../../../contract/week';
import { type Allowance, COUNTER_BY_KIND, isSubscriber, refreshAllowance } from './Allowance';

export function getAllowanceStatus(storedAllowance: Allowance, nowMs: number): AllowanceStatus {
  const allowance = refreshAllowance(storedAllowance, nowMs);
  const hasSubscription = isSubscriber(allowance, nowMs);
  return {
    isSubscriber: hasSubscription,
    freeAnalysesRemaining: Math.max(0, FREE_ANALYSIS_COUNT - allowance.analysesUsed),
    remainingCounts: mapValues(WEEKLY_LIMITS, (limit, kind) =>
      hasSubscription ? Math.max(0, limit - allowance[COUNTER_BY_KIND[kind]]) : 0,
    ),
    resetsAt: new Date(Date.parse(allowance.weekStart) + MS_PER_WEEK).toISOString(),
  };
}
