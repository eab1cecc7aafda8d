import { signInAnonymously, type Auth, type User } from 'firebase/auth';
import { rethrowAs } from '../../domain/problem';
import type { Authentication } from './Authentication';

export function createFirebaseAuthentication(auth: Auth): Authentication {
  /** Firebase signs a user out when their account is deleted, so there may be none at any time. */
  async function getUser(): Promise<User> {
    // `currentUser` is null until the stored session has loaded.
    await auth.authStateReady();
    return auth.currentUser ?? (await signInAnonymously(auth)).user;
  }

  return {
    async signIn() {
      await getUser();
    },
    getIdToken: forceRefresh =>
      getUser()
        .then(user => user.getIdToken(forceRefresh))
        .catch(rethrowAs('unauthenticated')),
  };
}
