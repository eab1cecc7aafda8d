import { lerpPoint, type Point } from './geometry';
import { clamp } from './math';

function cutCorners(points: Point[]): Point[] {
  return points
    .slice(1)
    .flatMap((end, index) => [
      lerpPoint(points[index], end, 0.25),
      lerpPoint(points[index], end, 0.75),
    ]);
}

/** Chaikin subdivision that keeps the two end points. */
export function smoothOpenCurve(points: Point[]): Point[] {
  return [points[0], ...cutCorners(cutCorners(points)), points[points.length - 1]];
}

/** Chaikin subdivision of a polygon. */
export function smoothClosedCurve(points: Point[]): Point[] {
  const once = cutCorners([...points, points[0]]);
  return cutCorners([...once, once[0]]);
}

/** Returns the point at `fraction`, from 0 to 1, of the vertices of a polyline. */
export function sampleCurve(points: Point[], fraction: number): Point {
  const position = fraction * (points.length - 1);
  const index = clamp(Math.floor(position), 0, points.length - 2);
  return lerpPoint(points[index], points[index + 1], position - index);
}
