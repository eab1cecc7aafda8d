import { signInAnonymously, type Auth } from 'firebase/auth';
import { ProblemError, rethrowAs } from '../../domain/problem';
import type { Authentication } from './Authentication';

export function createFirebaseAuthentication(auth: Auth): Authentication {
  return {
    async signIn() {
      // `currentUser` is null until the stored session has loaded.
      await auth.authStateReady();
      if (!auth.currentUser) {
        await signInAnonymously(auth);
      }
    },
    async getIdToken(forceRefresh) {
      if (!auth.currentUser) {
        throw new ProblemError('unauthenticated');
      }
      return auth.currentUser.getIdToken(forceRefresh).catch(rethrowAs('unauthenticated'));
    },
  };
}
