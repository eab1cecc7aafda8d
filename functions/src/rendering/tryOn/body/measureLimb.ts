import { median } from 'es-toolkit';
import { smoothOpenCurve } from '../../../imaging/curves';
import { lerpPoint, type Point } from '../../../imaging/geometry';
import { samplePlane } from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import { castRay, getPolylineNormal, movePoint, resamplePolyline } from '../../../imaging/polyline';
import {
  applyMedianFilter,
  fillSeriesGaps,
  getLinearSpace,
  interpolateSeries,
  smoothSeries,
} from '../../../imaging/series';
import type { PoseLandmark } from '../../../vision/pose';
import type { CrossSection, Side } from '../outline';
import type { Figure } from './Figure';

export const LIMB_SECTION_COUNT = 31;

/** A typical limb's radius in breadths, at even steps from its root to its end. */
export const ARM_RADII = [0.16, 0.155, 0.14, 0.122, 0.122, 0.1, 0.078];
export const LEG_RADII = [0.28, 0.255, 0.21, 0.165, 0.172, 0.135, 0.095];

/** An edge further than this many typical radii from the bone belongs to something else. */
const MAX_EDGE_DISTANCE = 2.1;
const BUILD_RANGE = [0.85, 1.45] as const;

export interface LimbSection {
  center: Point;
  /** The unit vector away from the body's midline. */
  outward: Point;
  /** With the clothes that the person wears. */
  radiusPx: number;
  bareRadiusPx: number;
}

export interface Limb {
  side: Side;
  /** The root, the middle joint and the end. */
  joints: PoseLandmark[];
  sections: LimbSection[];
  /** The fraction of the limb, from its root, that clothes cover. */
  coverage: number;
}

/** Measures an arm or a leg with rays from its bones. A hidden edge takes the typical proportions. */
export function measureLimb(
  figure: Figure,
  side: Side,
  jointIndices: number[],
  typicalRadii: number[],
): Limb {
  const joints = jointIndices.map(index => figure.pose.landmarks[index]);
  const [root, middle, end] = joints;
  const bone = resamplePolyline(
    smoothOpenCurve([root, lerpPoint(root, middle, 0.6), middle, lerpPoint(middle, end, 0.4), end]),
    LIMB_SECTION_COUNT,
  );
  const probes = bone.map((point, index) => {
    const outward = movePoint({ x: 0, y: 0 }, getPolylineNormal(bone, index), side);
    const typicalPx =
      figure.breadthPx *
      interpolateSeries(
        getLinearSpace(0, bone.length - 1, typicalRadii.length),
        typicalRadii,
        index,
      );
    return {
      point,
      outward,
      typicalPx,
      ...probeEdges(figure, point, outward, MAX_EDGE_DISTANCE * typicalPx),
    };
  });

  const ratios = probes.map(({ outerPx, innerPx, typicalPx }) =>
    outerPx === null || innerPx === null
      ? null
      : Math.max(0.7, (outerPx + innerPx) / 2 / typicalPx),
  );
  const bareRatios = ratios.filter(
    (ratio, index): ratio is number => ratio !== null && probes[index].isBare,
  );
  const build = clamp(median([1, ...bareRatios]), ...BUILD_RANGE);
  const radiiPx = cleanSeries(ratios.with(0, build), build).map(
    (ratio, index) => ratio * probes[index].typicalPx,
  );
  const offsetsPx = cleanSeries(
    probes.map(({ outerPx }, index) => (outerPx === null ? null : outerPx - radiiPx[index])),
    0,
  );
  const bareIndex = probes.findIndex((_probe, index) =>
    probes.slice(index, index + 3).every(({ isBare }) => isBare),
  );
  return {
    side,
    joints,
    coverage: bareIndex < 0 ? 1 : bareIndex / (probes.length - 1),
    sections: probes.map(({ point, outward, typicalPx, isBare }, index) => ({
      center: movePoint(point, outward, offsetsPx[index]),
      outward,
      radiusPx: radiiPx[index],
      bareRadiusPx: isBare ? radiiPx[index] : Math.min(radiiPx[index], build * typicalPx),
    })),
  };
}

export function getCrossSection({ center, outward }: LimbSection, radiusPx: number): CrossSection {
  return {
    outer: movePoint(center, outward, radiusPx),
    inner: movePoint(center, outward, -radiusPx),
  };
}

export function getLimbPolygon(sections: LimbSection[], radiusScale: number): Point[] {
  const edges = sections.map(section => getCrossSection(section, radiusScale * section.radiusPx));
  return [...edges.map(({ outer }) => outer), ...edges.map(({ inner }) => inner).reverse()];
}

/** Returns the sections from the limb's root to `fraction` of its length. */
export function getSectionsUpTo({ sections }: Limb, fraction: number): LimbSection[] {
  return sections.slice(0, Math.max(2, 1 + Math.round(fraction * (sections.length - 1))));
}

function probeEdges(
  { masks, bodyMask }: Figure,
  point: Point,
  outward: Point,
  maxDistancePx: number,
): { isBare: boolean; outerPx: number | null; innerPx: number | null } {
  const isBare = samplePlane(masks.bodySkin, point.x, point.y) > 0.5;
  const [outerPx, innerPx] = [outward, { x: -outward.x, y: -outward.y }].map(direction => {
    const distancePx = castRay(isBare ? masks.bodySkin : bodyMask, point, direction, maxDistancePx);
    const beyond = movePoint(point, direction, distancePx + 1);
    const isHidden =
      distancePx === 0 ||
      distancePx === maxDistancePx ||
      samplePlane(masks.hair, beyond.x, beyond.y) > 0.5;
    return isHidden ? null : distancePx;
  });
  return { isBare, outerPx, innerPx };
}

function cleanSeries(values: (number | null)[], fallback: number): number[] {
  return smoothSeries(applyMedianFilter(fillSeriesGaps(values, fallback), 2), 1);
}
