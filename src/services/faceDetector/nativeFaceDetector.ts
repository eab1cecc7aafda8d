import { once } from 'es-toolkit';
import { createImageFaceDetector, type Face } from 'react-native-vision-camera-face-detector';
import type { DetectedFace } from '../../domain/faceFraming';
import type { FaceDetector } from './FaceDetector';

const getImageDetector = once(() =>
  createImageFaceDetector({ performanceMode: 'accurate', minFaceSize: 0.08 }),
);

/** Uses only short sides, because iOS reports live frames unrotated and Android upright. */
export function mapDetectedFace(face: Face): DetectedFace {
  const { width, height } = face.bounds;
  return {
    sizeRatio: Math.min(width, height) / Math.min(face.frameWidth, face.frameHeight),
    yawDegrees: face.yawAngle,
    pitchDegrees: face.pitchAngle,
  };
}

export const nativeFaceDetector: FaceDetector = {
  detectFaces: async uri => getImageDetector().detectFaces(uri).map(mapDetectedFace),
};
