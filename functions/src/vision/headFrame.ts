import { vec3 } from 'gl-matrix';
import { createVector, type Vector3 } from '../imaging/vector';
import { LANDMARK } from './faceLandmarks';
import type { Face, Landmark } from './faceMesh';

/** Distances and positions on MediaPipe's canonical face, in centimeters. */
const CANONICAL_HEIGHT_CM = 17.66;
const CANONICAL_TEMPLE_WIDTH_CM = 15.49;
const CANONICAL_EYE_CENTER_CM: Vector3 = [0, 2.66, 3.17];
const CANONICAL_TEMPLE_CENTER_CM: Vector3 = [0, 2.36, -2.0];

/** Beyond this angle, a face is neither analyzed nor rendered on. */
export const MAX_HEAD_ANGLE_DEG = 28;

const SYMMETRIC_PAIRS = [
  [LANDMARK.leftEyeOuter, LANDMARK.rightEyeOuter],
  [LANDMARK.leftTemple, LANDMARK.rightTemple],
  [LANDMARK.leftCheekEdge, LANDMARK.rightCheekEdge],
];

/**
 * The orthographic pose of a head. Head space is in centimeters, with x to the right of the image,
 * y up and z out of the face. The axes are unit vectors in view space: x right, y up, z to the camera.
 */
export interface HeadFrame {
  /** The image position of the head-space origin. */
  origin: Landmark;
  pixelsPerCm: number;
  xAxis: Vector3;
  yAxis: Vector3;
  zAxis: Vector3;
}

export interface HeadAngles {
  /** Positive when the face points to the right of the image. */
  yawDeg: number;
  /** Positive when the face points up. */
  pitchDeg: number;
  /** Positive counterclockwise. */
  rollDeg: number;
}

export function getHeadFrame({ landmarks }: Face): HeadFrame {
  const getPosition = (index: number): Vector3 => [
    landmarks[index].x,
    -landmarks[index].y,
    -landmarks[index].z,
  ];
  const getSpan = (start: number, end: number): vec3 =>
    vec3.subtract(createVector(), getPosition(end), getPosition(start));
  const vertical = getSpan(LANDMARK.chin, LANDMARK.foreheadTop);
  const horizontal = getSpan(LANDMARK.leftTemple, LANDMARK.rightTemple);
  const pixelsPerCm =
    (vec3.length(vertical) / CANONICAL_HEIGHT_CM +
      vec3.length(horizontal) / CANONICAL_TEMPLE_WIDTH_CM) /
    2;

  const [xAxis, yAxis, zAxis] = [createVector(), createVector(), createVector()];
  for (const [left, right] of SYMMETRIC_PAIRS) vec3.add(xAxis, xAxis, getSpan(left, right));
  vec3.normalize(xAxis, xAxis);
  vec3.normalize(zAxis, vec3.cross(zAxis, xAxis, vertical));
  vec3.cross(yAxis, zAxis, xAxis);

  // The eye corners and temples do not move with the expression, so they anchor the origin.
  const anchors = SYMMETRIC_PAIRS.slice(0, 2).flat();
  const [, anchorYCm, anchorZCm] = vec3.lerp(
    createVector(),
    CANONICAL_EYE_CENTER_CM,
    CANONICAL_TEMPLE_CENTER_CM,
    0.5,
  );
  const origin = createVector();
  for (const index of anchors) {
    vec3.scaleAndAdd(origin, origin, getPosition(index), 1 / anchors.length);
  }
  vec3.scaleAndAdd(origin, origin, yAxis, -anchorYCm * pixelsPerCm);
  vec3.scaleAndAdd(origin, origin, zAxis, -anchorZCm * pixelsPerCm);
  return {
    origin: { x: origin[0], y: -origin[1], z: -origin[2] },
    pixelsPerCm,
    xAxis,
    yAxis,
    zAxis,
  };
}

export function getHeadAngles({ xAxis, yAxis }: HeadFrame): HeadAngles {
  const degreesPerRadian = 180 / Math.PI;
  return {
    yawDeg: -Math.asin(xAxis[2]) * degreesPerRadian,
    pitchDeg: -Math.asin(yAxis[2]) * degreesPerRadian,
    rollDeg: Math.atan2(xAxis[1], xAxis[0]) * degreesPerRadian,
  };
}

/** Maps a head-space position to image pixels. */
export function projectToImage(
  { origin, pixelsPerCm, xAxis, yAxis, zAxis }: HeadFrame,
  [x, y, z]: Vector3,
): Landmark {
  return {
    x: origin.x + (x * xAxis[0] + y * yAxis[0] + z * zAxis[0]) * pixelsPerCm,
    y: origin.y - (x * xAxis[1] + y * yAxis[1] + z * zAxis[1]) * pixelsPerCm,
    z: origin.z - (x * xAxis[2] + y * yAxis[2] + z * zAxis[2]) * pixelsPerCm,
  };
}

/** The inverse of `projectToImage`. */
export function convertToHeadSpace(
  { origin, pixelsPerCm, xAxis, yAxis, zAxis }: HeadFrame,
  { x, y, z }: Landmark,
): Vector3 {
  const offset = vec3.scale(
    createVector(),
    [x - origin.x, origin.y - y, origin.z - z],
    1 / pixelsPerCm,
  );
  return [vec3.dot(offset, xAxis), vec3.dot(offset, yAxis), vec3.dot(offset, zAxis)];
}
