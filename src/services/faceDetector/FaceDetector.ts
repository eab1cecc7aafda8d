import type { DetectedFace } from '../../domain/faceFraming';

export interface FaceDetector {
  /** `uri` must be an upright JPEG, because the detector ignores EXIF orientation on iOS. */
  detectFaces(uri: string): Promise<DetectedFace[]>;
}
