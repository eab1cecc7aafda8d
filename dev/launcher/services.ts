import firebaseConfig from '../../firebase.dev.json';

const PROJECT_ID = 'demo-becoming';

export interface Listener {
  label: string;
  host: string;
  port: number;
  path?: string;
}

export interface Service {
  name: string;
  command: string;
  listeners: Listener[];
}

const { auth, firestore, functions } = firebaseConfig.emulators;

export const SERVER_SERVICES: Service[] = [
  {
    name: 'build',
    command: 'npm run --silent build --prefix dev/functions -- --watch=forever',
    listeners: [],
  },
  {
    name: 'server',
    command: `firebase emulators:start --config firebase.dev.json --project ${PROJECT_ID} --only auth,firestore,functions`,
    listeners: [
      { label: 'Functions', ...functions, path: `/${PROJECT_ID}/us-central1` },
      { label: 'Auth emulator', ...auth },
      { label: 'Firestore emulator', ...firestore },
    ],
  },
];

export const APP_SERVICES: Service[] = [
  {
    name: 'browser',
    command: 'npm run --silent dev:browser',
    listeners: [{ label: 'Browser preview', host: 'localhost', port: 8082 }],
  },
  {
    name: 'phone',
    command: 'npm run --silent dev:phone',
    listeners: [{ label: 'Metro for the phone', host: 'localhost', port: 8081 }],
  },
];
