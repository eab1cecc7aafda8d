import { median, range } from 'es-toolkit';
import { quantile } from 'simple-statistics';
import { smoothOpenCurve } from '../../../imaging/curves';
import { lerpPoint, type Point } from '../../../imaging/geometry';
import { samplePlane } from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import {
  castRay,
  getDirection,
  getPolylineNormal,
  movePoint,
  resamplePolyline,
} from '../../../imaging/polyline';
import {
  applyMedianFilter,
  fillSeriesGaps,
  getLinearSpace,
  interpolateSeries,
  smoothSeries,
} from '../../../imaging/series';
import type { Side } from '../outline';
import type { Figure } from './Figure';
import type { Limb, LimbSection } from './Limb';

const LIMB_SECTION_COUNT = 31;

/** A typical limb's radius in breadths, at even steps from its root to its end. */
export const ARM_RADII = [0.16, 0.155, 0.14, 0.122, 0.122, 0.1, 0.078];
export const LEG_RADII = [0.28, 0.255, 0.21, 0.165, 0.172, 0.135, 0.095];

/** An edge further than this many typical radii from the bone belongs to something else. */
const MAX_EDGE_DISTANCE = 2.1;
/** In these sections a strap can interrupt the skin, so rays continue across clothes. */
const ROOT_SECTION_COUNT = 5;
const BUILD_RANGE = [0.85, 1.45] as const;

/** A sleeve or a trouser leg can reach this far beyond the last joint, in breadths. */
const MAX_CUFF_OVERHANG = 0.22;

/** The fraction of each bone that is rounded into the middle joint. */
const JOINT_ROUNDING = 0.4;
/** How much further than the longest cuff the search for skin goes. */
const SKIN_SEARCH_SCALE = 1.6;
/** Relative to the typical radius, and to the person's build. */
const MIN_THICKNESS = { measured: 0.7, halfHidden: 0.85 };
const NARROWEST_QUANTILE = 0.2;

interface Probe {
  point: Point;
  outward: Point;
  typicalPx: number;
  isBare: boolean;
  /** The distances to the limb's edges; null where an edge is hidden. */
  outerPx: number | null;
  innerPx: number | null;
}

/** Measures an arm or a leg with rays from its bones. A hidden edge takes the typical proportions. */
export function measureLimb(
  figure: Figure,
  side: Side,
  [root, middle, lastJoint]: Point[],
  typicalRadii: number[],
): Limb {
  const direction = getDirection(middle, lastJoint);
  const end = movePoint(lastJoint, direction, measureCuffOverhang(figure, lastJoint, direction));
  const curve = smoothOpenCurve([
    root,
    lerpPoint(root, middle, 1 - JOINT_ROUNDING),
    middle,
    lerpPoint(middle, end, JOINT_ROUNDING),
    end,
  ]);
  const bone = resamplePolyline(curve, LIMB_SECTION_COUNT);
  const probes = bone.map((point, index) => {
    const outward = movePoint({ x: 0, y: 0 }, getPolylineNormal(bone, index), side);
    const typicalRadius = interpolateSeries(
      getLinearSpace(0, bone.length - 1, typicalRadii.length),
      typicalRadii,
      index,
    );
    return probeEdges(
      figure,
      point,
      outward,
      typicalRadius * figure.breadthPx,
      index < ROOT_SECTION_COUNT,
    );
  });

  const build = clamp(
    median([
      1,
      ...probes.filter(({ isBare }) => isBare).flatMap(probe => getThickness(probe) ?? []),
    ]),
    ...BUILD_RANGE,
  );
  const sections = fitSections(probes, build);
  const bareIndex = probes.findIndex((_probe, index) =>
    probes.slice(index, index + 3).every(({ isBare }) => isBare),
  );
  // Clothes lie close on the shoulder and at the cuff; between them they say little about the limb.
  const bareProbes = probes.map((probe, index) =>
    probe.isBare || index < 2 || index > probes.length - 3
      ? { ...probe, innerPx: probe.isBare ? probe.innerPx : null }
      : { ...probe, outerPx: null, innerPx: null },
  );
  const bareSections =
    bareIndex < 0 ? shrinkSections(sections, probes) : fitSections(bareProbes, build);
  return {
    side,
    joints: [root, middle, end],
    sections,
    bareSections,
    coverage: bareIndex < 0 ? 1 : bareIndex / (probes.length - 1),
  };
}

function measureCuffOverhang({ masks, breadthPx }: Figure, joint: Point, direction: Point): number {
  const maxDistancePx = MAX_CUFF_OVERHANG * breadthPx;
  const skinDistancePx = range(Math.round(SKIN_SEARCH_SCALE * maxDistancePx)).find(distancePx => {
    const { x, y } = movePoint(joint, direction, distancePx);
    return samplePlane(masks.bodySkin, x, y) > 0.5;
  });
  return skinDistancePx ?? castRay(masks.clothes, joint, direction, maxDistancePx);
}

/** Returns the measured radius relative to the typical one. */
function getThickness({ outerPx, innerPx, typicalPx }: Probe): number | null {
  return outerPx === null || innerPx === null
    ? null
    : Math.max(MIN_THICKNESS.measured, (outerPx + innerPx) / 2 / typicalPx);
}

/** A limb whose only visible edge is near the bone is slim; a distant edge may be loose fabric. */
function getHalfHiddenThickness({ outerPx, typicalPx }: Probe, build: number): number | null {
  return outerPx !== null && outerPx < build * typicalPx
    ? Math.max(MIN_THICKNESS.halfHidden * build, outerPx / typicalPx)
    : null;
}

function fitSections(probes: Probe[], build: number): LimbSection[] {
  const radiiPx = cleanSeries(
    probes.map(probe => getThickness(probe) ?? getHalfHiddenThickness(probe, build)).with(0, build),
    build,
  ).map((thickness, index) => thickness * probes[index].typicalPx);
  const offsetsPx = cleanSeries(
    probes.map(({ outerPx }, index) => (outerPx === null ? null : outerPx - radiiPx[index])),
    0,
  );
  return probes.map(({ point, outward }, index) => ({
    center: movePoint(point, outward, offsetsPx[index]),
    outward,
    radiusPx: radiiPx[index],
  }));
}

/** Estimates a fully clothed limb: typical proportions, as thick as its narrowest parts allow. */
function shrinkSections(sections: LimbSection[], probes: Probe[]): LimbSection[] {
  const build = clamp(
    quantile(
      sections.map(({ radiusPx }, index) => radiusPx / probes[index].typicalPx),
      NARROWEST_QUANTILE,
    ),
    ...BUILD_RANGE,
  );
  const offsetsPx = probes.map(
    ({ point, outward }, index) =>
      (sections[index].center.x - point.x) * outward.x +
      (sections[index].center.y - point.y) * outward.y,
  );
  return smoothSeries(offsetsPx, 2.5).map((offsetPx, index) => {
    const { point, outward, typicalPx } = probes[index];
    return { center: movePoint(point, outward, offsetPx), outward, radiusPx: build * typicalPx };
  });
}

function probeEdges(
  { masks, bodyMask }: Figure,
  point: Point,
  outward: Point,
  typicalPx: number,
  isAtRoot: boolean,
): Probe {
  const maxDistancePx = MAX_EDGE_DISTANCE * typicalPx;
  const isBare = samplePlane(masks.bodySkin, point.x, point.y) > 0.5;
  const [outerPx, innerPx] = [outward, { x: -outward.x, y: -outward.y }].map(direction => {
    const distancePx = castRay(
      isBare && !isAtRoot ? masks.bodySkin : bodyMask,
      point,
      direction,
      maxDistancePx,
    );
    const beyond = movePoint(point, direction, distancePx + 1);
    const isHidden =
      distancePx === 0 ||
      distancePx === maxDistancePx ||
      samplePlane(masks.hair, beyond.x, beyond.y) > 0.5;
    return isHidden ? null : distancePx;
  });
  return { point, outward, typicalPx, isBare, outerPx, innerPx };
}

function cleanSeries(values: (number | null)[], fallback: number): number[] {
  return smoothSeries(applyMedianFilter(fillSeriesGaps(values, fallback), 2), 1);
}
