import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { showErrorToast } from '../components/Toast';
import type { Generation } from '../domain/entities';
import { startJob } from '../store/jobs/jobRunner';
import { selectPersonPhoto } from '../store/selectors';
import { useAppNavigation } from './useAppNavigation';
import { useEnsureAccess } from './useEnsureAccess';
import { useAppStore } from './useStore';
import { useWaitUntilFocused } from './useWaitUntilFocused';

export type GenerationRequest = Generation & { garmentPath?: string };

/**
 * Leads through the Paywall and the camera where they are needed, then starts the job.
 * Resolves to whether it was started, without waiting for its outcome.
 */
export function useGenerateMutation(): UseMutationResult<boolean, Error, GenerationRequest> {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const ensureAccess = useEnsureAccess();
  const waitUntilFocused = useWaitUntilFocused();

  return useMutation({
    async mutationFn(request) {
      Keyboard.dismiss();
      if (!(await ensureAccess(request.kind))) {
        return false;
      }
      const subject = request.kind === 'tryOn' ? 'body' : 'selfie';
      if (!selectPersonPhoto(store.getState(), subject)) {
        navigation.navigate('Capture', { subject });
        await waitUntilFocused();
      }
      const photo = selectPersonPhoto(store.getState(), subject);
      if (photo) {
        store
          .dispatch(
            startJob({ ...request, photo: { path: photo.path, aspectRatio: photo.aspectRatio } }),
          )
          .catch(showErrorToast);
      }
      return photo !== undefined;
    },
  });
}
