import { vec3 } from 'gl-matrix';
import type { Vector3 } from '../../../imaging/vector';
import { CAMERA_HEIGHT_M } from '../world/World';

export const CAMERA_POSITION: Vector3 = [0, CAMERA_HEIGHT_M, 0];
/** The width of the picture at a distance of 1 m: a field of view of 55 degrees. */
const VIEW_WIDTH = 1.04;
/** The horizon's distance from the top, as a fraction of the picture. */
const HORIZON_V = 0.52;

/** `u` and `v` run from 0 to 1 across and down the picture. */
export function getCameraRay(u: number, v: number): Vector3 {
  const direction: Vector3 = [(u - 0.5) * VIEW_WIDTH, (HORIZON_V - v) * VIEW_WIDTH, 1];
  vec3.normalize(direction, direction);
  return direction;
}

export function projectToPicture([x, y, z]: Vector3): { u: number; v: number } {
  return { u: 0.5 + x / z / VIEW_WIDTH, v: HORIZON_V - (y - CAMERA_HEIGHT_M) / z / VIEW_WIDTH };
}
