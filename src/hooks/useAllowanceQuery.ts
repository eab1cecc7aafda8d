import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import type { AllowanceStatus } from '../../contract/allowance';
import { getRemainingCount } from '../domain/access';
import type { JobKind } from '../domain/job';
import { getProblem } from '../domain/problem';
import type { AppServices } from '../services/AppServices';
import { selectIsOnline } from '../store/selectors';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export const ALLOWANCE_QUERY_KEY = ['allowance'];
const STALE_TIME_MS = 60_000;
const MAX_REFETCH_INTERVAL_MS = 60 * 60_000;

/** Fetches the allowance. A renewal that the server has not seen yet is submitted on the way. */
export async function fetchAllowance({ api, billing }: AppServices): Promise<AllowanceStatus> {
  const allowance = await api.getAllowance();
  const entitlement = allowance.isSubscriber
    ? null
    : await billing.getEntitlement().catch(() => null);
  if (!entitlement) {
    return allowance;
  }
  try {
    return await api.submitReceipt(entitlement.receipt);
  } catch (error) {
    if (getProblem(error).code === 'invalid_receipt') {
      return allowance;
    }
    throw error;
  }
}

function getRefetchIntervalMs(allowance: AllowanceStatus | undefined): number {
  const timeToResetMs = allowance ? Date.parse(allowance.resetsAt) - Date.now() : 0;
  return clamp(timeToResetMs, STALE_TIME_MS, MAX_REFETCH_INTERVAL_MS);
}

export function useAllowanceQuery(): UseQueryResult<AllowanceStatus> {
  const services = useServices();
  return useQuery({
    queryKey: ALLOWANCE_QUERY_KEY,
    queryFn: () => fetchAllowance(services),
    enabled: useAppSelector(selectIsOnline),
    staleTime: STALE_TIME_MS,
    refetchInterval: query => getRefetchIntervalMs(query.state.data),
  });
}

/** Returns this week's remaining count, or null if it is unknown or does not apply. */
export function useRemainingCount(kind: JobKind): number | null {
  const { data: allowance } = useAllowanceQuery();
  return allowance ? getRemainingCount(allowance, kind) : null;
}
