import { screen } from '@testing-library/react-native';
import { ProblemError } from '../../../src/domain/problem';
import { delayNextCall, FRONTAL_FACE, getStoredIds } from '../../fakes/createFakeServices';
import { createAnalysis, createResult } from '../../fakes/records';
import { SELFIE_ANALYSIS } from '../../fakes/responses';
import {
  launchApp,
  launchAsFreeUser,
  launchAsSubscriber,
  leaveAndReturnToApp,
  pressControls,
  restartApp,
  runUntilIdle,
} from '../support/appDriver';

describe('Onboarding', () => {
  test('cannot be finished without accepting the disclaimer', async () => {
    await launchApp();
    await pressControls('Skip');
    expect(screen.getByLabelText('Accept and start')).toBeDisabled();
  });

  test('leads to the plans instead of the camera when the free scan is used', async () => {
    const { camera } = await launchApp({ allowance: { freeAnalysesRemaining: 0 } });
    await pressControls('Skip', /^I understand/, 'Accept and start');
    expect(screen.getByLabelText('See plans')).toBeVisible();
    expect(camera.requestPermission).not.toHaveBeenCalled();
  });
});

describe('Scan', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp({ data: {} });
  });

  test('shows a live hint for a distant face', async () => {
    await pressControls('Scan my face');
    await runUntilIdle(() =>
      screen.getByTestId('camera').props.onFacesDetected([{ ...FRONTAL_FACE, sizeRatio: 0.1 }]),
    );
    expect(screen.getByText('Move closer')).toBeVisible();
  });

  test('falls back to the library when camera access is denied', async () => {
    services.camera.requestPermission.mockResolvedValue(false);
    await pressControls('Scan my face');
    expect(screen.getByText('Camera access is off')).toBeVisible();
    await pressControls('Choose from library');
    expect(screen.getByText('Oval face')).toBeVisible();
  });

  test('starts the camera after access is granted in the system settings', async () => {
    services.camera.requestPermission.mockResolvedValue(false);
    await pressControls('Scan my face', 'Open system settings');
    await leaveAndReturnToApp();
    expect(screen.getByLabelText('Take photo')).toBeEnabled();
  });

  test.each([
    ['No face found', () => services.faceDetector.detectFaces.mockResolvedValue([])],
    [
      'This photo is too small',
      () =>
        services.photoResizer.resizePhoto.mockResolvedValue({
          base64: 'bytes',
          widthPx: 719,
          heightPx: 1280,
        }),
    ],
    [
      'We can’t open this photo',
      () =>
        services.photoResizer.resizePhoto.mockRejectedValue(
          new Error('Unable to load source image'),
        ),
    ],
  ])('shows "%s" without uploading or keeping the photo', async (expectedText, injectFault) => {
    injectFault();
    await pressControls('Scan my face', 'Choose from library');
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(services.api.analyzeSelfie).not.toHaveBeenCalled();
    expect(services.files.size).toBe(0);
  });

  test('shows "Too dark" when the server refuses the exposure', async () => {
    services.api.analyzeSelfie.mockRejectedValue(new ProblemError('photo_underexposed'));
    await pressControls('Scan my face', 'Take photo');
    expect(screen.getByText('Too dark')).toBeVisible();
  });

  test('retries a timed-out free scan that the server has already counted', async () => {
    const analyzeSelfie = services.api.analyzeSelfie.getMockImplementation();
    services.api.analyzeSelfie.mockImplementationOnce(() =>
      analyzeSelfie().then(() => Promise.reject(new ProblemError('timeout'))),
    );
    await pressControls('Scan my face', 'Take photo');
    expect(screen.getByText('That took too long')).toBeVisible();
    await pressControls('Retry');
    expect(screen.getByText('Oval face')).toBeVisible();
  });

  test('keeps the result when the user leaves the screen', async () => {
    const releaseCall = delayNextCall(services.api.analyzeSelfie);
    await pressControls('Scan my face', 'Take photo', 'Close');
    await runUntilIdle(releaseCall);
    expect(screen.getByText('Your Glow Profile is ready')).toBeVisible();
    expect(getStoredIds(services, 'analyses')).toHaveLength(1);
  });
});

describe('Glow Profile', () => {
  test('a ticked step is stored and does not change the level', async () => {
    const services = await launchAsFreeUser();
    await pressControls('Define your brows');
    await restartApp(services);
    expect(screen.getByLabelText('Define your brows')).toBeChecked();
    expect(screen.getByLabelText('Glow level')).toHaveAccessibilityValue({ now: 72 });
  });

  test('a rescan shows the change from the previous level', async () => {
    const { api } = await launchAsSubscriber();
    api.analyzeSelfie.mockResolvedValue({ ...SELFIE_ANALYSIS, glowLevel: 78 });
    await pressControls('Scan again', 'Take photo');
    expect(screen.getByText('+6 since your last scan')).toBeVisible();
  });

  test('a tip tab shows its tip', async () => {
    await launchAsFreeUser();
    await pressControls('Lips');
    expect(screen.getByText(SELFIE_ANALYSIS.makeupTips.lips)).toBeVisible();
  });

  test('a swatch opens as a drape', async () => {
    await launchAsFreeUser();
    await pressControls('Fuchsia, use sparingly');
    expect(screen.getByText('Use sparingly, away from your face.')).toBeVisible();
  });

  test('an uncertain undertone says why', async () => {
    const undertoneDetails = {
      ...SELFIE_ANALYSIS.undertoneDetails,
      uncertaintyReason: 'The light is very orange.',
    };
    await launchAsFreeUser({ analyses: [createAnalysis('analysis-1', { undertoneDetails })] });
    expect(screen.getByText('The light is very orange.')).toBeVisible();
  });
});

describe('History', () => {
  test('plots the glow level from the oldest scan to the latest', async () => {
    await launchAsFreeUser({
      analyses: [
        createAnalysis(),
        createAnalysis('older', { glowLevel: 60, createdAt: '2026-12-01T09:00:00.000Z' }),
      ],
    });
    await pressControls('History');
    expect(screen.getByLabelText('Glow level went from 60 to 72 over 2 scans')).toBeVisible();
  });

  test('deletes an entry with its files', async () => {
    const { files } = await launchAsFreeUser({ results: [createResult()] });
    await pressControls('History', 'Delete French Bob in Copper', 'Delete');
    expect(screen.queryByText('French Bob in Copper')).toBeNull();
    expect([...files.keys()]).toEqual(['analysis/analysis-1.jpg']);
  });

  test('compares at most four looks', async () => {
    const titles = ['Cut A', 'Cut B', 'Cut C', 'Cut D', 'Cut E'];
    await launchAsFreeUser({ results: titles.map(title => createResult(title, { title })) });
    await pressControls(
      'History',
      'Choose looks to compare',
      ...titles.map(title => new RegExp(`^${title}`)),
      /^Compare,/,
    );
    expect(screen.getAllByText(/^Cut/).map(text => text.props.children)).toEqual(titles.slice(1));
  });
});
