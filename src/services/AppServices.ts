import type { ComponentType } from 'react';
import type { Api } from './api/Api';
import type { Authentication } from './authentication/Authentication';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Connectivity } from './connectivity/Connectivity';
import type { FaceDetector } from './faceDetector/FaceDetector';
import type { Gallery } from './gallery/Gallery';
import type { GradientViewProps } from './gradientView/GradientViewProps';
import type { Haptics } from './haptics/Haptics';
import type { KeyValueStore } from './keyValueStore/KeyValueStore';
import type { MediaStore } from './mediaStore/MediaStore';
import type { PhotoPicker } from './photoPicker/PhotoPicker';
import type { PhotoResizer } from './photoResizer/PhotoResizer';
import type { Reminders } from './reminders/Reminders';
import type { ShareSheet } from './shareSheet/ShareSheet';
import type { TemporaryFiles } from './temporaryFiles/TemporaryFiles';
import type { TimePickerProps } from './timePicker/TimePickerProps';

/** The capabilities of the phone itself. */
export interface DeviceServices {
  camera: Camera;
  connectivity: Connectivity;
  faceDetector: FaceDetector;
  gallery: Gallery;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  reminders: Reminders;
  shareSheet: ShareSheet;
  temporaryFiles: TemporaryFiles;
  GradientView: ComponentType<GradientViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Returns a cryptographically random UUID. */
  createUuid(): string;
  openSystemSettings(): Promise<void>;
}

/** Everything outside the app's own JavaScript. An entry point builds it and passes it to App. */
export interface AppServices extends DeviceServices {
  api: Api;
  authentication: Authentication;
  billing: Billing;
}
