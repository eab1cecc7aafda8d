import { getAngleRad, getCentroid, getDistance, lerpPoint } from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import { extractSquare } from '../imaging/resample';
import { runInWorker } from '../worker/runInWorker';
import { LANDMARK } from './faceLandmarks';
import { type Face, getLandmarks } from './faceMesh';

const INPUT_SIZE_PX = 150;
/** The side of dlib's aligned face chip, and its center below the eyes, in eye-to-mouth distances. */
const CHIP_SCALE = 2.75;
const CHIP_CENTER_FRACTION = 0.5;

/** Returns dlib's 128-value identity embedding. Compare two by their Euclidean distance. */
export async function getIdentityEmbedding(image: RgbImage, face: Face): Promise<Float32Array> {
  const eyeCorners = getLandmarks(face, [LANDMARK.leftEyeOuter, LANDMARK.rightEyeOuter]);
  const eyeCenter = getCentroid(eyeCorners);
  const mouthCenter = getCentroid(
    getLandmarks(face, [LANDMARK.leftMouthCorner, LANDMARK.rightMouthCorner]),
  );
  const square = {
    center: lerpPoint(eyeCenter, mouthCenter, CHIP_CENTER_FRACTION),
    sizePx: CHIP_SCALE * getDistance(eyeCenter, mouthCenter),
    angleRad: getAngleRad(eyeCorners[0], eyeCorners[1]),
  };
  return runInWorker('runIdentityNetwork', extractSquare(image, square, INPUT_SIZE_PX));
}
