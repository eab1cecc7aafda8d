import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import {
  createFaceDetectorOutput,
  createImageFaceDetector,
} from 'react-native-vision-camera-face-detector';
import { nativeCamera } from '../../../../src/services/camera/nativeCamera';
import { nativeFaceDetector } from '../../../../src/services/faceDetector/nativeFaceDetector';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn(async () => false) },
  useCameraDevice: position => ({ position }),
  usePhotoOutput: jest
    .fn()
    .mockReturnValue({ capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) }),
}));
jest.mock('react-native-vision-camera-face-detector', () => ({
  createFaceDetectorOutput: jest.fn(),
  createImageFaceDetector: jest.fn(),
}));

const LIBRARY_FACE = {
  bounds: { width: 400, height: 360 },
  frameWidth: 1280,
  frameHeight: 720,
  yawAngle: 12,
  pitchAngle: -3,
};
const EXPECTED_FACE = { sizeRatio: 0.5, yawDegrees: 12, pitchDegrees: -3 };

function createView(props) {
  return <nativeCamera.CameraView position="front" isActive onError={() => {}} {...props} />;
}

test.each([
  ['authorized', true, 0],
  ['not-determined', false, 1],
])(
  'requestPermission with the status %s returns %s',
  async (status, expected, expectedPromptCount) => {
    VisionCamera.cameraPermissionStatus = status;
    expect(await nativeCamera.requestPermission()).toBe(expected);
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(expectedPromptCount);
  },
);

test('takePhoto returns the file URI of a JPEG', async () => {
  const ref = createRef();
  render(createView({ ref }));
  expect(await ref.current.takePhoto()).toBe('file:///tmp/photo.jpg');
  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

test('photos take the orientation of the screen', () => {
  render(createView({}));
  expect(Camera.mock.lastCall[0].orientationSource).toBe('interface');
});

test('face detection is off without onFacesDetected', () => {
  render(createView({ position: 'back' }));
  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: { position: 'back' },
    outputs: [usePhotoOutput()],
  });
});

test('a second render keeps the face detector output', () => {
  const onFacesDetected = jest.fn();
  render(createView({ onFacesDetected })).rerender(createView({ onFacesDetected }));
  expect(createFaceDetectorOutput).toHaveBeenCalledTimes(1);
});

test('live faces are measured against the short side of the frame', () => {
  const onFacesDetected = jest.fn();
  render(createView({ onFacesDetected }));
  createFaceDetectorOutput.mock.lastCall[0].onFacesDetected([LIBRARY_FACE]);
  expect(onFacesDetected).toHaveBeenCalledWith([EXPECTED_FACE]);
});

test('nativeFaceDetector maps the faces of a still photo', async () => {
  const detectFaces = jest.fn(() => [LIBRARY_FACE]);
  createImageFaceDetector.mockReturnValue({ detectFaces });
  expect(await nativeFaceDetector.detectFaces('file:///selfie.jpg')).toEqual([EXPECTED_FACE]);
  expect(detectFaces).toHaveBeenCalledWith('file:///selfie.jpg');
});
