import type { Size } from './image';
import { clamp, lerp } from './math';

export interface Point {
  x: number;
  y: number;
}

/** An axis-aligned box in whole pixels. */
export interface Box extends Size {
  left: number;
  top: number;
}

/** A square of side `sizePx` whose x axis is rotated clockwise by `angleRad`. */
export interface RotatedSquare {
  center: Point;
  sizePx: number;
  angleRad: number;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getAngleRad(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function lerpPoint(start: Point, end: Point, fraction: number): Point {
  return { x: lerp(start.x, end.x, fraction), y: lerp(start.y, end.y, fraction) };
}

export function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Returns the bounding box of `points`, grown by `marginPx` and clipped to `bounds`. */
export function getBoundingBox(points: Point[], marginPx: number, bounds: Size): Box {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const left = clamp(Math.floor(Math.min(...xs) - marginPx), 0, bounds.width - 1);
  const top = clamp(Math.floor(Math.min(...ys) - marginPx), 0, bounds.height - 1);
  const right = clamp(Math.ceil(Math.max(...xs) + marginPx), left, bounds.width - 1);
  const bottom = clamp(Math.ceil(Math.max(...ys) + marginPx), top, bounds.height - 1);
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Returns `box` grown by `marginPx` and clipped to `bounds`. */
export function growBox({ left, top, width, height }: Box, marginPx: number, bounds: Size): Box {
  return getBoundingBox(
    [
      { x: left, y: top },
      { x: left + width, y: top + height },
    ],
    marginPx,
    bounds,
  );
}

/** Maps (`u`, `v`), each from 0 to 1 across `square`, to image coordinates. */
export function mapSquarePoint(
  { center, sizePx, angleRad }: RotatedSquare,
  u: number,
  v: number,
): Point {
  const x = (u - 0.5) * sizePx;
  const y = (v - 0.5) * sizePx;
  return {
    x: center.x + x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: center.y + x * Math.sin(angleRad) + y * Math.cos(angleRad),
  };
}

/** Returns the smallest upright square that contains an image of `size`. */
export function getEnclosingSquare({ width, height }: Size): RotatedSquare {
  return {
    center: { x: (width - 1) / 2, y: (height - 1) / 2 },
    sizePx: Math.max(width, height),
    angleRad: 0,
  };
}
