import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { DeviceServices } from './AppServices';
import { nativeCamera } from './camera/nativeCamera';
import { createNativeConnectivity } from './connectivity/createNativeConnectivity';
import { nativeFaceDetector } from './faceDetector/nativeFaceDetector';
import { nativeGallery } from './gallery/nativeGallery';
import { NativeGradientView } from './gradientView/NativeGradientView';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeMediaStore } from './mediaStore/nativeMediaStore';
import { nativePhotoPicker } from './photoPicker/nativePhotoPicker';
import { nativePhotoResizer } from './photoResizer/nativePhotoResizer';
import { createNativeReminders } from './reminders/createNativeReminders';
import { nativeShareSheet } from './shareSheet/nativeShareSheet';
import { nativeTemporaryFiles } from './temporaryFiles/nativeTemporaryFiles';
import { NativeTimePicker } from './timePicker/NativeTimePicker';

export const nativeDeviceServices: DeviceServices = {
  camera: nativeCamera,
  connectivity: createNativeConnectivity(),
  faceDetector: nativeFaceDetector,
  gallery: nativeGallery,
  haptics: nativeHaptics,
  keyValueStore: AsyncStorage,
  mediaStore: nativeMediaStore,
  photoPicker: nativePhotoPicker,
  photoResizer: nativePhotoResizer,
  reminders: createNativeReminders(),
  shareSheet: nativeShareSheet,
  temporaryFiles: nativeTemporaryFiles,
  GradientView: NativeGradientView,
  TimePicker: NativeTimePicker,
  createUuid: randomUUID,
  openSystemSettings: () => Linking.openSettings(),
};
