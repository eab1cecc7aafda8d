import { fireEvent, screen } from '@testing-library/react-native';
import { ProblemError } from '../../../src/domain/problem';
import { delayNextCall, getStoredIds } from '../../fakes/createFakeServices';
import { createAnalysis, createResult } from '../../fakes/records';
import {
  generateHaircut,
  launchApp,
  launchAsSubscriber,
  pressControls,
  restartApp,
  runUntilIdle,
  setSwitch,
} from '../support/appDriver';

describe('Hair Studio', () => {
  let services;
  beforeEach(async () => {
    services = await launchAsSubscriber();
  });

  test('sends the chosen cut and color', async () => {
    await pressControls(
      'Hair',
      /^French Bob/,
      'Copper, suits your undertone',
      /^Generate/,
      'Take photo',
    );
    expect(services.api.generateImage.mock.lastCall[0].params).toEqual({
      cutId: 'french-bob',
      colorId: 'copper',
      keepCut: false,
    });
  });

  test('"Keep my cut" disables the cuts and sends only the color', async () => {
    await pressControls('Hair', /^French Bob/, 'Platinum');
    await setSwitch('Keep my cut', true);
    expect(screen.getByLabelText(/^French Bob/)).toBeDisabled();
    await pressControls(/^Generate/, 'Take photo');
    expect(services.api.generateImage.mock.lastCall[0].params).toEqual({
      cutId: null,
      colorId: 'platinum',
      keepCut: true,
    });
  });

  test('reuses the selfie for the next cut', async () => {
    await generateHaircut();
    await pressControls(/^Try another/, /^Long Layers/, /^Generate/);
    expect(screen.getByLabelText('Your result: Long Layers')).toBeVisible();
  });

  test('sends nothing when the user closes the camera', async () => {
    await pressControls('Hair', /^French Bob/, /^Generate/, 'Close');
    expect(services.api.generateImage).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Generate, 10 left')).toBeEnabled();
  });

  test('asks for head and shoulders when the framing is too tight, then generates the cut', async () => {
    services.api.generateImage.mockRejectedValueOnce(new ProblemError('framing_too_tight'));
    await generateHaircut();
    await pressControls('Use another photo');
    expect(screen.getByText('Show your head and shoulders')).toBeVisible();
    await pressControls('Take photo', /^Generate/);
    expect(screen.getByLabelText('Your result: French Bob')).toBeVisible();
  });

  test('offers a retry after a server error', async () => {
    services.api.generateImage.mockRejectedValueOnce(new ProblemError('internal_error'));
    await generateHaircut();
    await pressControls('Retry');
    expect(screen.getByText('9 left')).toBeVisible();
  });

  test('still offers the retry after a restart', async () => {
    services.api.generateImage.mockRejectedValueOnce(new ProblemError('network_unavailable'));
    await generateHaircut();
    await restartApp(services);
    await pressControls('Retry');
    expect(getStoredIds(services, 'results')).toEqual([
      services.api.generateImage.mock.calls[0][0].requestId,
    ]);
  });

  test('shows a pill for a job after the user leaves, then a toast that opens the result', async () => {
    const releaseCall = delayNextCall(services.api.generateImage);
    await generateHaircut();
    await pressControls('Back', 'Closet');
    expect(screen.getByText('Creating your new hair…')).toBeVisible();
    await runUntilIdle(releaseCall);
    await pressControls(/^Your new hair is ready/);
    expect(screen.getByLabelText('Your result: French Bob')).toBeVisible();
  });

  test('resumes an interrupted job at the next launch', async () => {
    delayNextCall(services.api.generateImage);
    await generateHaircut();
    await restartApp(services);
    expect(screen.getByText('Your new hair is ready')).toBeVisible();
  });

  test('shows and exports a result that could not be written, with a toast', async () => {
    const releaseCall = delayNextCall(services.api.generateImage);
    await generateHaircut();
    services.faults.isDiskFull = true;
    await runUntilIdle(releaseCall);
    expect(screen.getByText('This result isn’t saved')).toBeVisible();
    await pressControls('Save to gallery');
    expect(services.gallery.saveImage).toHaveBeenCalledWith('generated hair');
  });

  test('shows the stored catalog when the server fails', async () => {
    await pressControls('Hair');
    services.api.getCatalog.mockRejectedValue(new ProblemError('internal_error'));
    await restartApp(services);
    await pressControls('Hair', 'Cut of the week');
    expect(screen.getByText('Wolf Cut')).toBeVisible();
  });
});

test('Try another selects the cut and color of a saved result', async () => {
  await launchAsSubscriber({ results: [createResult()] });
  await pressControls('History', /^French Bob/, /^Try another/);
  expect(screen.getByText('French Bob · Copper')).toBeVisible();
});

test('an exhausted allowance shows when it refills, in local time', async () => {
  await launchApp({
    data: { analyses: [createAnalysis()] },
    allowance: { isSubscriber: true, remainingCounts: { hair: 0, bestLook: 3, profile: 3 } },
  });
  await pressControls('Hair', /^French Bob/);
  expect(screen.getByText('Your allowance refills Sunday at 7:00 PM.')).toBeVisible();
  expect(screen.getByLabelText('Generate, 0 left')).toBeDisabled();
});

describe('a saved result, offline', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp({ isConnected: false, data: { results: [createResult()] } });
    await pressControls('History', /^French Bob/);
  });

  test('opens its salon card', async () => {
    await pressControls('Full screen for your stylist');
    expect(screen.getByText('24 cm · 9½ in')).toBeVisible();
    expect(screen.getByText('7, from about 3 now')).toBeVisible();
  });

  test('is shared at full size', async () => {
    await pressControls('Share');
    expect(services.shareSheet.shareImage).toHaveBeenCalledWith('bytes of result/result-1.jpg');
  });

  test('names the cause when the gallery refuses it', async () => {
    services.gallery.saveImage.mockRejectedValue(new ProblemError('gallery_denied'));
    await pressControls('Save to gallery');
    expect(screen.getByText('Becoming can’t add to your photos')).toBeVisible();
  });

  test('shows the original through a screen reader action', () => {
    fireEvent(screen.getByLabelText(/^Your result/), 'accessibilityAction');
    expect(screen.getByLabelText('Your original photo')).toBeVisible();
  });
});
