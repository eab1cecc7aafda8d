import { getDistance, lerpPoint, type Point } from './geometry';
import { clamp } from './math';

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const fraction =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  return getDistance(point, lerpPoint(start, end, clamp(fraction)));
}
