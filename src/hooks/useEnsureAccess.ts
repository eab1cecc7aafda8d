import { useQueryClient } from '@tanstack/react-query';
import { showToast } from '../components/Toast';
import { formatResetTime, getAccess } from '../domain/access';
import type { JobKind } from '../domain/job';
import { PROBLEM_MESSAGES } from '../domain/problemMessages';
import type { AllowanceStatus } from '../../contract/allowance';
import { ALLOWANCE_QUERY_KEY, fetchAllowance } from './useAllowanceQuery';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';
import { useWaitUntilFocused } from './useWaitUntilFocused';

/**
 * Returns a function that resolves to whether the user may run a job of `kind`. If they need a
 * subscription, it opens the Paywall first, so that the caller's action continues after a purchase.
 */
export function useEnsureAccess(): (kind: JobKind) => Promise<boolean> {
  const services = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const waitUntilFocused = useWaitUntilFocused();

  function getAllowance(): Promise<AllowanceStatus> {
    return queryClient.fetchQuery({
      queryKey: ALLOWANCE_QUERY_KEY,
      queryFn: () => fetchAllowance(services),
      staleTime: Infinity,
    });
  }

  return async kind => {
    if (getAccess(await getAllowance(), kind) === 'subscriptionRequired') {
      navigation.navigate('Paywall');
      await waitUntilFocused();
    }
    const allowance = await getAllowance();
    const access = getAccess(allowance, kind);
    if (access === 'exhausted') {
      showToast({
        type: 'info',
        title: PROBLEM_MESSAGES.allowance_exhausted.title,
        message: `More on ${formatResetTime(allowance)}.`,
      });
    }
    return access === 'granted';
  };
}
