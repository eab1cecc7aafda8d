import { signInAnonymously } from 'firebase/auth';
import { createFirebaseAuthentication } from '../../../src/services/authentication/createFirebaseAuthentication';

jest.mock('firebase/auth', () => ({ signInAnonymously: jest.fn(async () => ({ user: {} })) }));

function createAuthentication(storedUser) {
  const auth = {
    currentUser: null,
    async authStateReady() {
      auth.currentUser = await storedUser;
    },
  };
  return createFirebaseAuthentication(auth);
}

test('signIn creates an anonymous account when none is stored', async () => {
  await createAuthentication(null).signIn();
  expect(signInAnonymously).toHaveBeenCalledTimes(1);
});

test('signIn waits for the stored account instead of creating another', async () => {
  const authentication = createAuthentication({ getIdToken: async () => 'stored token' });
  await authentication.signIn();
  expect(signInAnonymously).not.toHaveBeenCalled();
  expect(await authentication.getIdToken(false)).toBe('stored token');
});
