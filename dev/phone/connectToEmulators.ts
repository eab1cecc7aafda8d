import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { createApi } from '../../src/services/api/createApi';
import type { AppServices } from '../../src/services/AppServices';
import { createFirebaseAuthentication } from '../../src/services/authentication/createFirebaseAuthentication';

export const EMULATOR_FIREBASE_OPTIONS = { apiKey: 'demo-key', projectId: 'demo-becoming' };

export function connectToEmulators(
  auth: Auth,
  host: string,
): Pick<AppServices, 'api' | 'authentication'> {
  connectAuthEmulator(auth, `http://${host}:9099`, { disableWarnings: true });
  const authentication = createFirebaseAuthentication(auth);
  const functionsUrl = `http://${host}:5001/${EMULATOR_FIREBASE_OPTIONS.projectId}/us-central1`;
  return { authentication, api: createApi(functionsUrl, authentication) };
}
