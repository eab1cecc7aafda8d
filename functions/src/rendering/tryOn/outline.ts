import type { Point } from '../../imaging/geometry';
import type { Span } from '../../imaging/runs';
import { interpolateSeries, smoothSeries } from '../../imaging/series';

/** The sign of x toward the image's left and right. Paired arrays follow this order. */
export const SIDES = [-1, 1] as const;
export type Side = (typeof SIDES)[number];

/** The left and right edge of an upright shape at each `y`. */
export type Outline = (y: number) => Span;

/** A cut across a sleeve or a leg. */
export interface CrossSection {
  outer: Point;
  inner: Point;
}

/** Interpolates `spans`, given at the ascending `ys`, after smoothing them by `sigma` samples. */
export function createOutline(ys: number[], spans: Span[], sigma: number): Outline {
  const [lefts, rights] = SIDES.map(side =>
    smoothSeries(
      spans.map(span => getEdge(span, side)),
      sigma,
    ),
  );
  return y => ({ left: interpolateSeries(ys, lefts, y), right: interpolateSeries(ys, rights, y) });
}

export function createSpan(getX: (side: Side, sideIndex: number) => number): Span {
  return { left: getX(-1, 0), right: getX(1, 1) };
}

export function getEdge({ left, right }: Span, side: number): number {
  return side < 0 ? left : right;
}

export function getCenter({ left, right }: Span): number {
  return (left + right) / 2;
}

export function getHalfWidth({ left, right }: Span): number {
  return Math.max(1, (right - left) / 2);
}

/** Returns whichever of `xs` lies furthest toward `side`. */
export function getOutermost(side: number, ...xs: number[]): number {
  return side < 0 ? Math.min(...xs) : Math.max(...xs);
}
