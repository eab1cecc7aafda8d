import { readEnvironment } from '../../../src/config/environment';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example',
};

beforeEach(() => {
  Object.assign(process.env, SETTINGS);
});

test('readEnvironment returns the settings', () => {
  expect(readEnvironment()).toEqual({
    functionsUrl: 'https://functions.example',
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
  });
});

test.each(Object.keys(SETTINGS))('a missing %s fails by name', name => {
  delete process.env[name];
  expect(readEnvironment).toThrow(name);
});

test('an http address is refused', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_URL = 'http://functions.example';
  expect(readEnvironment).toThrow('must start with https://');
});
