import type { Point } from '../../../imaging/geometry';
import { movePoint } from '../../../imaging/polyline';
import type { CrossSection, Side } from '../outline';

/** A limb with its loose clothes lies within this many radii of its axis. */
export const LIMB_ENVELOPE_SCALE = 1.7;

export interface LimbSection {
  center: Point;
  /** The unit vector away from the body's midline. */
  outward: Point;
  radiusPx: number;
}

export interface Limb {
  side: Side;
  /** The root, the middle joint and the end. */
  joints: Point[];
  /** With the clothes that the person wears. */
  sections: LimbSection[];
  /** Without them: measured where skin shows, and estimated elsewhere. */
  bareSections: LimbSection[];
  /** The fraction of the limb, from its root, that clothes cover. */
  coverage: number;
}

export function getCrossSection(
  { center, outward, radiusPx }: LimbSection,
  radiusScale = 1,
): CrossSection {
  const distancePx = radiusScale * radiusPx;
  return {
    outer: movePoint(center, outward, distancePx),
    inner: movePoint(center, outward, -distancePx),
  };
}

export function getLimbPolygon(sections: LimbSection[], radiusScale: number): Point[] {
  const edges = sections.map(section => getCrossSection(section, radiusScale));
  return [...edges.map(({ outer }) => outer), ...edges.map(({ inner }) => inner).reverse()];
}

/** Returns the sections from the limb's root to `fraction` of its length. */
export function getSectionsUpTo(sections: LimbSection[], fraction: number): LimbSection[] {
  return sections.slice(0, Math.max(2, 1 + Math.round(fraction * (sections.length - 1))));
}
