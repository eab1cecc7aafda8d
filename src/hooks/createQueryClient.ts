import { QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../components/Toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // There are only a few small queries, so none is ever evicted.
      queries: { retry: 1, gcTime: Infinity },
      // Most mutations write to the phone, so none waits for the network.
      mutations: { networkMode: 'always', gcTime: 0, onError: showErrorToast },
    },
  });
}
