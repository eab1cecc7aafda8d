import type { Point } from '../../imaging/geometry';
import { type EyeContours, LEFT_EYE } from '../../vision/faceLandmarks';
import type { HeadFrame } from '../../vision/headFrame';

/** Moves an image point along the head's own right and up axes. */
export function offsetOnFace(
  { xAxis, yAxis, pixelsPerCm }: HeadFrame,
  { x, y }: Point,
  rightCm: number,
  upCm: number,
): Point {
  return {
    x: x + (rightCm * xAxis[0] + upCm * yAxis[0]) * pixelsPerCm,
    y: y - (rightCm * xAxis[1] + upCm * yAxis[1]) * pixelsPerCm,
  };
}

/** Returns -1 for the eye on the left of the image and 1 for the other. */
export function getEyeSide(eye: EyeContours): number {
  return eye === LEFT_EYE ? -1 : 1;
}
