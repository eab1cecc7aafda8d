import { getDistance, lerpPoint, type Point } from './geometry';
import { type Plane, samplePlane } from './image';
import { clamp } from './math';
import { getLinearSpace, interpolateSeries } from './series';

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const fraction =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  return getDistance(point, lerpPoint(start, end, clamp(fraction)));
}

function getArcLengths(points: Point[]): number[] {
  let lengthPx = 0;
  return points.map(
    (point, index) => (lengthPx += getDistance(points[Math.max(0, index - 1)], point)),
  );
}

export function getPolylineLength(points: Point[]): number {
  return getArcLengths(points)[points.length - 1];
}

/** Returns `count` points at equal distances along a polyline. */
export function resamplePolyline(points: Point[], count: number): Point[] {
  const arcLengths = getArcLengths(points);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return getLinearSpace(0, arcLengths[points.length - 1], count).map(length => ({
    x: interpolateSeries(arcLengths, xs, length),
    y: interpolateSeries(arcLengths, ys, length),
  }));
}

/** Returns the unit vector from `start` to `end`. */
export function getDirection(start: Point, end: Point): Point {
  const lengthPx = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / lengthPx, y: (end.y - start.y) / lengthPx };
}

/** Returns the unit normal at vertex `index`; it points right where the polyline runs down. */
export function getPolylineNormal(points: Point[], index: number): Point {
  const { x, y } = getDirection(
    points[Math.max(0, index - 1)],
    points[Math.min(points.length - 1, index + 1)],
  );
  return { x: y, y: -x };
}

export function movePoint({ x, y }: Point, direction: Point, distancePx: number): Point {
  return { x: x + direction.x * distancePx, y: y + direction.y * distancePx };
}

/** Returns how far a ray stays where `mask` exceeds 0.5, up to `maxDistancePx`. */
export function castRay(
  mask: Plane,
  origin: Point,
  direction: Point,
  maxDistancePx: number,
): number {
  for (let distancePx = 0; distancePx < maxDistancePx; distancePx++) {
    const { x, y } = movePoint(origin, direction, distancePx);
    if (samplePlane(mask, x, y) <= 0.5) return distancePx;
  }
  return maxDistancePx;
}
