import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { ALLOWANCE_QUERY_KEY, useAllowanceQuery } from './useAllowanceQuery';
import { useSubmitReceipt } from './useBilling';
import { useJobSettled } from './useJobSettled';
import { useServices } from './useServices';

/** Keeps the cached allowance current across jobs, renewals and approved pending purchases. */
export function useAllowanceSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const submitReceipt = useSubmitReceipt();
  const refetchAllowance = useCallback(
    () => queryClient.invalidateQueries({ queryKey: ALLOWANCE_QUERY_KEY }),
    [queryClient],
  );

  useAllowanceQuery();

  useEffect(
    () =>
      billing.subscribeToUpdates(
        entitlement => void submitReceipt(entitlement).catch(refetchAllowance),
      ),
    [billing, submitReceipt, refetchAllowance],
  );

  useJobSettled((job, outcome) => {
    if (outcome.allowance) {
      queryClient.setQueryData(ALLOWANCE_QUERY_KEY, outcome.allowance);
    } else if (job.input.kind === 'analysis' || outcome.status === 'failed') {
      void refetchAllowance();
    }
  });
}
