import type { ComponentType, Ref } from 'react';
import type { DetectedFace } from '../../domain/faceFraming';

export type CameraPosition = 'front' | 'back';

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG that matches the preview. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  position: CameraPosition;
  isActive: boolean;
  /** Enables live face detection. Must be referentially stable. */
  onFacesDetected?: (faces: DetectedFace[]) => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): boolean;
  /** Prompts if the user has not decided yet, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** A live preview that fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}
