import { range } from 'es-toolkit';
import { getAngleRad, mapSquarePoint, type Point, type RotatedSquare } from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import { extractSquare } from '../imaging/resample';
import { LANDMARK } from './faceLandmarks';
import { applySigmoid, defineLiteRtModel } from './liteRtModel';

const INPUT_SIZE_PX = 192;
const LANDMARK_COUNT = 468;
const MIN_PRESENCE = 0.5;
/** The side of the mesh model's crop, in face sizes. */
export const MESH_CROP_SCALE = 1.5;

/** In image pixels; z grows away from the camera. */
export interface Landmark extends Point {
  z: number;
}

export interface Face {
  landmarks: Landmark[];
}

const runMeshModel = defineLiteRtModel({ fileName: 'face_landmark.tflite', blackLevel: 0 });

/** Runs one pass of the mesh model on `square`; returns null if it contains no face. */
export async function fitFaceMesh(image: RgbImage, square: RotatedSquare): Promise<Face | null> {
  const outputs = await runMeshModel(extractSquare(image, square, INPUT_SIZE_PX, 'replicate'));
  const [presenceLogits, values] = outputs.toSorted(
    (first, second) => first.length - second.length,
  );
  if (applySigmoid(presenceLogits[0]) < MIN_PRESENCE) return null;
  const landmarks = range(LANDMARK_COUNT).map(index => {
    const { x, y } = mapSquarePoint(
      square,
      values[index * 3] / INPUT_SIZE_PX,
      values[index * 3 + 1] / INPUT_SIZE_PX,
    );
    return { x, y, z: (values[index * 3 + 2] / INPUT_SIZE_PX) * square.sizePx };
  });
  return { landmarks };
}

/** Returns the square around `face`, with the eyes level, whose side is `scale` face sizes. */
export function getFaceSquare({ landmarks }: Face, scale: number): RotatedSquare {
  const angleRad = getAngleRad(landmarks[LANDMARK.leftEyeOuter], landmarks[LANDMARK.rightEyeOuter]);
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  const us = landmarks.map(({ x, y }) => x * cosine + y * sine);
  const vs = landmarks.map(({ x, y }) => y * cosine - x * sine);
  const [minU, maxU, minV, maxV] = [
    Math.min(...us),
    Math.max(...us),
    Math.min(...vs),
    Math.max(...vs),
  ];
  const [u, v] = [(minU + maxU) / 2, (minV + maxV) / 2];
  return {
    center: { x: u * cosine - v * sine, y: u * sine + v * cosine },
    sizePx: scale * Math.max(maxU - minU, maxV - minV),
    angleRad,
  };
}

export function getLandmarks(face: Face, indices: readonly number[]): Landmark[] {
  return indices.map(index => face.landmarks[index]);
}

/** Returns `face` in the coordinates of a crop at (`left`, `top`) that is resized by `scale`. */
export function transformFace(
  face: Face,
  { left, top }: { left: number; top: number },
  scale = 1,
): Face {
  return {
    landmarks: face.landmarks.map(({ x, y, z }) => ({
      x: (x - left + 0.5) * scale - 0.5,
      y: (y - top + 0.5) * scale - 0.5,
      z: z * scale,
    })),
  };
}
