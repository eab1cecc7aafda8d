import { screen } from '@testing-library/react-native';
import { createFakeServices, delayNextCall } from '../../fakes/createFakeServices';
import {
  advanceTime,
  pressControls,
  renderApp,
  runUntilIdle,
  setConnected,
} from '../support/appDriver';

let services;
beforeEach(() => {
  services = createFakeServices({ data: {} });
});

function expectOffline() {
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByLabelText('Scan my face')).toBeDisabled();
}

function expectOnline() {
  expect(screen.queryByText('Offline')).toBeNull();
  expect(screen.getByLabelText('Scan my face')).toBeEnabled();
}

test('Scan is disabled without a network and recovers when it returns', async () => {
  await renderApp(services);
  await setConnected(services, false);
  expectOffline();
  await setConnected(services, true);
  expectOnline();
});

test('a slow sign-in counts as offline until it completes', async () => {
  const releaseCall = delayNextCall(services.authentication.signIn);
  await renderApp(services);
  await advanceTime(3_000);
  expectOffline();
  await runUntilIdle(releaseCall);
  expectOnline();
});

test('a failed sign-in is retried when the network returns', async () => {
  services.authentication.signIn.mockRejectedValue(new Error('auth/network-request-failed'));
  await renderApp(services);
  expectOffline();
  await setConnected(services, false);
  services.authentication.signIn.mockResolvedValue();
  await setConnected(services, true);
  expectOnline();
});

test('no screen shows until the stored data has loaded', async () => {
  const releaseCall = delayNextCall(services.keyValueStore.multiGet);
  await renderApp(services);
  expect(screen.queryByRole('button')).toBeNull();
  await runUntilIdle(releaseCall);
  expect(screen.getByText('Start with one selfie')).toBeVisible();
});

test('a load error offers a retry instead of an empty app', async () => {
  services.keyValueStore.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await renderApp(services);
  expect(screen.getByText('We couldn’t open your data')).toBeVisible();
  await pressControls('Try again');
  expect(screen.getByText('Start with one selfie')).toBeVisible();
});

test('a quarantined record is announced', async () => {
  services.entries.set('becoming/results/1', '{');
  await renderApp(services);
  expect(screen.getByText('Some saved data couldn’t be opened')).toBeVisible();
});

test('a screen that throws shows a way back into the app', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  services.camera.CameraView = () => {
    throw new Error('No camera device');
  };
  await renderApp(services);
  await pressControls('Scan my face', 'Try again');
  expectOnline();
});
