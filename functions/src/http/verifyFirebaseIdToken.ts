import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { ApiError } from '../../../contract/errors';

export async function verifyFirebaseIdToken(idToken: string): Promise<string> {
  try {
    return (await getAuth().verifyIdToken(idToken)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code !== 'auth/internal-error') {
      throw new ApiError('unauthenticated', `the ID token was refused with ${error.code}`);
    }
    throw error;
  }
}
