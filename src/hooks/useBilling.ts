import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PlanId } from '../../contract/entitlement';
import { showToast } from '../components/Toast';
import { ProblemError } from '../domain/problem';
import type { Entitlement, Offer } from '../services/billing/Billing';
import { ALLOWANCE_QUERY_KEY } from './useAllowanceQuery';
import { useServices } from './useServices';

type ErrorHandler = (error: Error) => void;

/** Returns a function that sends a receipt to the server and adopts the allowance it returns. */
export function useSubmitReceipt(): (entitlement: Entitlement) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async ({ receipt }) => {
      const allowance = await api.submitReceipt(receipt);
      await queryClient.cancelQueries({ queryKey: ALLOWANCE_QUERY_KEY });
      queryClient.setQueryData(ALLOWANCE_QUERY_KEY, allowance);
    },
    [api, queryClient],
  );
}

export function useOffersQuery(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    retry: false,
    networkMode: 'always',
  });
}

export function usePurchaseMutation(onError: ErrorHandler): UseMutationResult<void, Error, PlanId> {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();
  return useMutation({
    onError,
    async mutationFn(planId) {
      const outcome = await billing.purchase(planId);
      if (outcome.status === 'pending') {
        throw new ProblemError('purchase_pending');
      }
      if (outcome.status === 'purchased') {
        await submitReceipt(outcome);
      }
    },
  });
}

export function useRestoreMutation(onError: ErrorHandler): UseMutationResult<void, Error, void> {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();
  return useMutation({
    onError,
    onSuccess: () => showToast({ type: 'success', title: 'Your subscription is restored' }),
    async mutationFn() {
      const entitlement = await billing.restore();
      if (!entitlement) {
        throw new ProblemError('nothing_to_restore');
      }
      await submitReceipt(entitlement);
    },
  });
}
