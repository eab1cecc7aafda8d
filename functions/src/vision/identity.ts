import { FaceRecognitionNet, NetInput, tf } from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { once } from 'es-toolkit';
import { getAngleRad, getCentroid, getDistance, lerpPoint } from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import { extractSquare } from '../imaging/resample';
import { LANDMARK } from './faceLandmarks';
import { type Face, getLandmarks } from './faceMesh';
import { getModelPath } from './modelDirectory';
import { loadTensorFlowRuntime } from './tensorFlowRuntime';

const INPUT_SIZE_PX = 150;
/** The side of dlib's aligned face chip, and its center below the eyes, in eye-to-mouth distances. */
const CHIP_SCALE = 2.75;
const CHIP_CENTER_FRACTION = 0.5;

const loadNetwork = once(async () => {
  await loadTensorFlowRuntime();
  const network = new FaceRecognitionNet();
  await network.loadFromDisk(getModelPath('.'));
  return network;
});

/** Returns dlib's 128-value identity embedding. Compare two by their Euclidean distance. */
export async function getIdentityEmbedding(image: RgbImage, face: Face): Promise<Float32Array> {
  const network = await loadNetwork();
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
  const chip = extractSquare(image, square, INPUT_SIZE_PX);
  return tf.tidy(() => {
    const input = tf.tensor3d(new Float32Array(chip.data), [INPUT_SIZE_PX, INPUT_SIZE_PX, 3]);
    return new Float32Array(network.forwardInput(new NetInput([input])).dataSync());
  });
}
