import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncNoop, noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { colors, radii, spacing } from '../../src/config/theme';
import type { DeviceServices } from '../../src/services/AppServices';
import type { GradientViewProps } from '../../src/services/gradientView/GradientViewProps';
import { createDataUri } from '../../src/services/mediaStore/addMemoryFiles';
import type { TimePickerProps } from '../../src/services/timePicker/TimePickerProps';
import { browserCamera } from './browserCamera';
import { browserMediaStore } from './browserMediaStore';
import { pickPhotos, resizePhoto } from './browserPhotos';

function GradientView({ colors: stops, direction }: GradientViewProps): ReactNode {
  const background = `linear-gradient(to ${direction === 'horizontal' ? 'right' : 'bottom'}, ${stops.join()})`;
  return <div style={{ position: 'absolute', inset: 0, pointerEvents: 'none', background }} />;
}

function TimePicker({ time, accessibilityLabel, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: spacing.xs,
        border: 0,
        borderRadius: radii.thumbnail,
        background: colors.chip,
        font: '16px system-ui',
      }}
    />
  );
}

async function downloadImage(base64: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: createDataUri(base64),
    download: 'Becoming.jpg',
  }).click();
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}

export const browserDeviceServices: DeviceServices = {
  camera: browserCamera,
  // Starts as connected: the emulators are on loopback, which works without a network.
  connectivity: { subscribe: subscribeToConnectivity },
  // The preview has no detector. It passes every photo on to the server, which counts faces too.
  faceDetector: { detectFaces: async () => [{ sizeRatio: 0.5, yawDegrees: 0, pitchDegrees: 0 }] },
  gallery: { saveImage: downloadImage },
  haptics: { playTap: noop, playSuccess: noop },
  keyValueStore: AsyncStorage,
  mediaStore: browserMediaStore,
  photoPicker: { pickPhotos },
  photoResizer: { resizePhoto },
  reminders: {
    hasPermission: async () => true,
    requestPermission: async () => true,
    schedule: asyncNoop,
    cancelAll: asyncNoop,
    subscribeToPresses: () => noop,
  },
  shareSheet: { shareImage: downloadImage },
  temporaryFiles: { remove: async uri => URL.revokeObjectURL(uri), removeAll: asyncNoop },
  GradientView,
  TimePicker,
  createUuid: () => crypto.randomUUID(),
  openSystemSettings: asyncNoop,
};
