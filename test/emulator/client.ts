import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import firebaseConfig from '../../firebase.dev.json';

export const PROJECT_ID = 'demo-becoming';

export function getEmulatorOrigin(name: 'auth' | 'firestore' | 'functions') {
  const { host, port } = firebaseConfig.emulators[name];
  return `http://${host}:${port}`;
}

export function fetchFunction(name: string, idToken?: string, rawBody?: string) {
  return fetch(`${getEmulatorOrigin('functions')}/${PROJECT_ID}/us-central1/${name}`, {
    method: rawBody ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: rawBody,
  });
}

export async function callFunction(name: string, { idToken }: { idToken?: string }, body?: object) {
  const response = await fetchFunction(name, idToken, JSON.stringify(body));
  return { status: response.status, body: JSON.parse(await response.text()) };
}

export async function createFreeUser() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getEmulatorOrigin('auth'), { disableWarnings: true });
  const { user } = await signInAnonymously(auth);
  const idToken = await user.getIdToken();
  await deleteApp(app);
  return { userId: user.uid, idToken };
}

export async function createSubscriber(receipt = `dev:weekly:${randomUUID()}`) {
  const user = await createFreeUser();
  await callFunction('entitlement', user, { receipt });
  return user;
}

export async function getStatus(user: { idToken: string }) {
  return (await callFunction('allowance', user)).body;
}
