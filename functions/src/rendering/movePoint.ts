import type { Vector3 } from '../vision/headFrame';

/** Returns `point + direction * distance`. */
export function movePoint(point: Vector3, direction: Vector3, distance: number): Vector3 {
  return [
    point[0] + direction[0] * distance,
    point[1] + direction[1] * distance,
    point[2] + direction[2] * distance,
  ];
}
