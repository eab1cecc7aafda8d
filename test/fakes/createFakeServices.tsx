import { randomUUID } from 'node:crypto';
import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';
import type { AllowanceStatus } from '../../contract/allowance';
import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import { createFakeApi } from './createFakeApi';
import { createFakeStorage } from './createFakeStorage';
import type { StoredData } from './storedData';

export const FRONTAL_FACE = { sizeRatio: 0.4, yawDegrees: 0, pitchDegrees: 0 };

export interface FakeOptions {
  /** Omitted for a fresh install. */
  data?: StoredData;
  allowance?: Partial<AllowanceStatus>;
  isConnected?: boolean;
}

function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'camera.jpg' }));
  return <View testID="camera" {...props} />;
}

function TimePicker({ time, accessibilityLabel, onChange }) {
  return <TextInput aria-label={accessibilityLabel} value={time} onChangeText={onChange} />;
}

export function createFakeServices({ data, allowance, isConnected = true }: FakeOptions = {}) {
  const storage = createFakeStorage(data);
  return {
    ...storage,
    api: createFakeApi(allowance),
    authentication: { signIn: jest.fn(async () => {}), getIdToken: async () => 'token' },
    billing: createFakeBilling({
      keyValueStore: createFakeStorage().keyValueStore,
      createUuid: randomUUID,
    }),
    camera: {
      hasPermission: jest.fn(() => true),
      requestPermission: jest.fn(async () => true),
      CameraView,
    },
    connectivity: {
      subscribe: jest.fn(listener => {
        listener(isConnected);
        return () => {};
      }),
    },
    faceDetector: { detectFaces: jest.fn(async () => [FRONTAL_FACE]) },
    gallery: { saveImage: jest.fn(async () => {}) },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    photoPicker: { pickPhotos: jest.fn(async () => ['library.jpg']) },
    photoResizer: {
      resizePhoto: jest.fn(async (uri, maxSidePx) => ({
        base64: `${uri} at ${maxSidePx} px`,
        widthPx: 0.75 * maxSidePx,
        heightPx: maxSidePx,
      })),
    },
    reminders: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      schedule: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => () => {}),
    },
    shareSheet: { shareImage: jest.fn(async () => {}) },
    temporaryFiles: { remove: jest.fn(async () => {}), removeAll: jest.fn(async () => {}) },
    GradientView: () => null,
    TimePicker,
    createUuid: randomUUID,
    openSystemSettings: jest.fn(async () => {}),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function getStoredIds({ entries }: FakeServices, collection: string) {
  const prefix = `becoming/${collection}/`;
  return [...entries.keys()]
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/** Makes the next call of `mock` wait until the returned function is called. */
export function delayNextCall(mock: jest.Mock) {
  const implementation = mock.getMockImplementation();
  let releaseCall;
  const released = new Promise(resolve => (releaseCall = resolve));
  mock.mockImplementationOnce((...parameters) =>
    released.then(() => implementation(...parameters)),
  );
  return () => releaseCall();
}
