import { sampleCurve } from '../../../imaging/curves';
import { getDistance, lerpPoint, type Point } from '../../../imaging/geometry';
import { getLinearSpace } from '../../../imaging/series';
import type { CrossSection } from '../outline';

export interface Vertex {
  /** In the texture. */
  source: Point;
  /** In the photo. */
  target: Point;
  /** The brightness that the form of the body gives the fabric. */
  shade: number;
  /** The distance to the nearest free edge of the mesh, for anti-aliasing. */
  edgeDistancePx: number;
}

/** Rows of equal length. */
export type Mesh = Vertex[][];

/** The columns of every mesh, from one edge (-1) to the other (1). */
export const COLUMN_POSITIONS = getLinearSpace(-1, 1, 25);

/** Fabric wraps around the body, so its middle looks wider than its sides. */
export const WRAP_MAGNIFICATION = 1.1;
/** Keeps the samples inside the garment's own edge, which is wavy and already shaded. */
export const SOURCE_INSET = 0.96;

/** A hem seen from above dips by this fraction of its half width. */
export const HEM_SAG = 0.08;

const EDGE_DARKENING = 0.24;

/** Maps a column to its position on the body; `magnification` is the slope in the middle. */
export function wrapPosition(position: number, magnification = WRAP_MAGNIFICATION): number {
  return magnification * position + (1 - magnification) * position ** 3;
}

/** The brightness of a cylinder that is lit from the front. */
export function getCylinderShade(position: number): number {
  return 1.02 - EDGE_DARKENING * (1 - Math.sqrt(1 - 0.97 * position ** 2));
}

function getSectionPoint({ outer, inner }: CrossSection, position: number): Point {
  return lerpPoint(outer, inner, (position + 1) / 2);
}

/**
 * Stretches the strip `sources` over the tube `targets`. A strip that would be widened by more than
 * `maxScale`, such as a half-hidden sleeve, is repeated in mirror image instead.
 */
export function createTubeMesh(
  sources: CrossSection[],
  targets: CrossSection[],
  maxScale = Infinity,
): Mesh {
  const [outers, inners] = [sources.map(({ outer }) => outer), sources.map(({ inner }) => inner)];
  const end = targets[targets.length - 1];
  return targets.map((target, index) => {
    const fraction = index / (targets.length - 1);
    const source = { outer: sampleCurve(outers, fraction), inner: sampleCurve(inners, fraction) };
    const radiusPx = getDistance(target.outer, target.inner) / 2;
    const repeatCount = Math.max(
      1,
      (2 * radiusPx) / (maxScale * (1 + getDistance(source.outer, source.inner))),
    );
    return COLUMN_POSITIONS.map(position => ({
      source: getSectionPoint(source, 1 - Math.abs((((position + 1) * repeatCount) % 4) - 2)),
      target: getSectionPoint(target, position),
      shade: getCylinderShade(position),
      edgeDistancePx: Math.min(
        (1 - Math.abs(position)) * radiusPx,
        getDistance(target.outer, end.outer),
      ),
    }));
  });
}
