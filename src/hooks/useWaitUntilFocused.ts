import { useAppNavigation } from './useAppNavigation';

/** Returns a function whose promise resolves when the user next comes back to the calling screen. */
export function useWaitUntilFocused(): () => Promise<void> {
  const navigation = useAppNavigation();
  return () =>
    new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
}
