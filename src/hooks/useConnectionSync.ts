import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { connectionChanged } from '../store/sessionSlice';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

const SLOW_SIGN_IN_MS = 3_000;
const SIGN_IN_RETRY_INTERVAL_MS = 15_000;

/** Signs in, retries when the network or the app returns, and publishes the connection state. */
export function useConnectionSync(): void {
  const { authentication, connectivity } = useServices();
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  const { isSuccess: isSignedIn, isError: hasSignInFailed } = useQuery({
    queryKey: ['signIn'],
    queryFn: () => authentication.signIn().then(() => true),
    staleTime: Infinity,
    retry: false,
    refetchInterval: query => (query.state.data ? false : SIGN_IN_RETRY_INTERVAL_MS),
  });

  useEffect(() => {
    if (isConnected && !isSignedIn && !hasSignInFailed) {
      const timeout = setTimeout(() => dispatch(connectionChanged('offline')), SLOW_SIGN_IN_MS);
      return () => clearTimeout(timeout);
    }
    dispatch(connectionChanged(isConnected && isSignedIn ? 'online' : 'offline'));
    return undefined;
  }, [dispatch, isConnected, isSignedIn, hasSignInFailed]);
}
