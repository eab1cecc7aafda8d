import { screen } from '@testing-library/react-native';
import { ProblemError } from '../../../src/domain/problem';
import { delayNextCall, FRONTAL_FACE, getStoredIds } from '../../fakes/createFakeServices';
import { launchApp, leaveAndReturnToApp, pressControls, runUntilIdle } from '../support/appDriver';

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

  test('a refusal can be dismissed to uncover the preview', async () => {
    services.api.analyzeSelfie.mockRejectedValue(new ProblemError('photo_underexposed'));
    await pressControls('Scan my face', 'Take photo', 'Dismiss');
    expect(screen.queryByText('Too dark')).toBeNull();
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
