import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { GenerationKind } from '../../contract/generate';
import type { CaptureSubject } from '../navigation/routes';
import { useAppNavigation } from './useAppNavigation';
import { useEnsureAccess } from './useEnsureAccess';

/** Opens the camera for a generation of `kind`. The Paywall comes before the photo, never after. */
export function useCaptureMutation(
  kind: GenerationKind,
): UseMutationResult<void, Error, CaptureSubject> {
  const navigation = useAppNavigation();
  const ensureAccess = useEnsureAccess();
  return useMutation({
    async mutationFn(subject) {
      if (await ensureAccess(kind)) {
        navigation.navigate('Capture', { subject });
      }
    },
  });
}
