import { lerp } from '../../imaging/math';
import type { Vector3 } from '../../imaging/vector';
import type { HeadFrame } from '../../vision/headFrame';

export const SKULL_CENTER_CM: Vector3 = [0, 4.6, -3.6];
export const AVERAGE_SKULL_RADII_CM: Vector3 = [7.7, 8.9, 10];
/** Hanging hair in front of this point falls over the chest; the rest falls behind the shoulders. */
export const NECK_CENTER_CM: Vector3 = [0, -7, -5];

/** The right half of an average hairline as (azimuth, elevation) in radians, from forehead to nape. */
const AVERAGE_HAIRLINE = [
  [0, 0.8],
  [0.45, 0.76],
  [0.8, 0.62],
  [0.94, 0.38],
  [1.04, 0.12],
  [1.16, -0.13],
  [1.24, -0.42],
  [1.45, -0.42],
  [1.52, -0.14],
  [1.85, -0.14],
  [2.2, -0.8],
  [Math.PI, -1.1],
];
/** Hair thickens between these distances from the hairline. */
export const HAIRLINE_FEATHER_CM = [-0.35, 0.8] as const;
const HAIRLINE_SEGMENT_COUNT = 128;
export const HAIRLINE_AZIMUTHS_RAD = Array.from(
  { length: HAIRLINE_SEGMENT_COUNT + 1 },
  (_, index) => Math.PI * ((2 * index) / HAIRLINE_SEGMENT_COUNT - 1),
);

/**
 * The head that hair grows on, in head space. A position on the skull ellipsoid is written as a
 * `direction`: the unit vector that the radii scale to that position.
 */
export interface Head {
  frame: HeadFrame;
  skullRadiiCm: Vector3;
  /** The hairline's elevation at each of HAIRLINE_AZIMUTHS_RAD. */
  hairlineRad: number[];
  browHeightCm: number;
}

export function getAverageHairlineRad(azimuthRad: number): number {
  const azimuth = Math.abs(azimuthRad);
  const endIndex = Math.max(
    1,
    AVERAGE_HAIRLINE.findIndex(([pointAzimuth]) => pointAzimuth >= azimuth),
  );
  const [start, end] = AVERAGE_HAIRLINE.slice(endIndex - 1);
  return lerp(start[1], end[1], (azimuth - start[0]) / (end[0] - start[0]));
}

export function createDirection(azimuthRad: number, elevationRad: number): Vector3 {
  const radius = Math.cos(elevationRad);
  return [radius * Math.sin(azimuthRad), Math.sin(elevationRad), radius * Math.cos(azimuthRad)];
}

export function getScalpPosition(
  { skullRadiiCm }: Head,
  direction: Vector3,
  heightCm = 0,
): Vector3 {
  return [
    SKULL_CENTER_CM[0] + direction[0] * (skullRadiiCm[0] + heightCm),
    SKULL_CENTER_CM[1] + direction[1] * (skullRadiiCm[1] + heightCm),
    SKULL_CENTER_CM[2] + direction[2] * (skullRadiiCm[2] + heightCm),
  ];
}

/** Returns the approximate distance from the hairline; it is negative outside the scalp. */
export function getHairlineDistanceCm(
  { hairlineRad, skullRadiiCm }: Head,
  direction: Vector3,
): number {
  const segmentAngleRad = (2 * Math.PI) / HAIRLINE_SEGMENT_COUNT;
  const position = (Math.atan2(direction[0], direction[2]) + Math.PI) / segmentAngleRad;
  const index = Math.min(Math.floor(position), HAIRLINE_SEGMENT_COUNT - 1);
  const elevationRad = lerp(hairlineRad[index], hairlineRad[index + 1], position - index);
  const slope = (hairlineRad[index + 1] - hairlineRad[index]) / segmentAngleRad;
  return (
    ((Math.asin(Math.min(1, direction[1])) - elevationRad) * skullRadiiCm[1]) /
    Math.min(2.5, Math.sqrt(1 + slope * slope))
  );
}

/** Returns a view-space axis (1 is up, 2 points to the camera) in head space. */
export function getViewAxis({ xAxis, yAxis, zAxis }: HeadFrame, axisIndex: 0 | 1 | 2): Vector3 {
  return [xAxis[axisIndex], yAxis[axisIndex], zAxis[axisIndex]];
}
