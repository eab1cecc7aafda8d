import { lerpPoint, type Point } from '../../../imaging/geometry';
import { type Plane, samplePlane } from '../../../imaging/image';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { castRay } from '../../../imaging/polyline';
import {
  applyMedianFilter,
  fillSeriesGaps,
  getLinearSpace,
  interpolateSeries,
  smoothSeries,
} from '../../../imaging/series';
import { createOutline, getOutermost, type Outline, type Side, SIDES } from '../outline';
import { type Figure, getLevelY } from './Figure';

export const ARMPIT_LEVEL = 0.24;
export const CHEST_LEVEL = 0.3;
export const CROTCH_LEVEL = 1.22;

/** A typical torso's half width, in breadths. */
const TYPICAL_TORSO = { levels: [0, 0.25, 0.6, 1, 1.2], halfWidths: [0.5, 0.45, 0.4, 0.52, 0.54] };
const WIDTH_RATIO_RANGE = [0.6, 1.5] as const;
/** In breadths. */
const MAX_HIP_FLARE = 0.06;
const ROW_COUNT = 36;

/** The side of the neck, as a fraction of the way from the midline to the shoulder joint. */
export const NECK_POSITION = 0.42;
/** The typical height of the shoulder line above the joints, in torso lengths. */
const SHOULDER_HEIGHT = { neck: 0.185, tip: 0.08, tolerance: 0.07 };
const SHOULDER_POINT_COUNT = 7;
const FABRIC_THICKNESS_PX = 2;

/** Between these levels, the outline passes from the shoulder joint to the measured edge. */
const ARMHOLE = { levels: [0.12, 0.36], inwardSlope: 0.25 } as const;
const UPPER_HIP_LEVEL = 0.95;
/** In typical half widths. */
const HIDDEN_EDGE = { maxGap: 0.1, overlap: 0.06, min: 0.95 };

/** Returns the torso's sides from the shoulders to the crotch, continued behind the arms. */
export function measureTorso(figure: Figure, armMask: Plane): Outline {
  const levels = getLinearSpace(0, CROTCH_LEVEL, ROW_COUNT);
  const [lefts, rights] = SIDES.map((side, sideIndex) => {
    const edges = levels.map(level => {
      // Above the armpit, the mask does not separate the torso from the arm.
      const jointX = lerp(
        figure.shoulders[sideIndex].x,
        figure.shoulderCenter.x,
        ARMHOLE.inwardSlope * level,
      );
      return lerp(
        jointX,
        findTorsoEdge(figure, armMask, level, side),
        smoothstep(...ARMHOLE.levels, level),
      );
    });
    // Below the hip joints, anything that keeps widening is a skirt.
    const hipX =
      interpolateSeries(levels, edges, UPPER_HIP_LEVEL) + side * MAX_HIP_FLARE * figure.breadthPx;
    return applyMedianFilter(
      edges.map((x, index) => (levels[index] > UPPER_HIP_LEVEL ? getOutermost(-side, x, hipX) : x)),
      3,
    );
  });
  return createOutline(
    levels.map(level => getLevelY(figure, level)),
    lefts.map((left, index) => ({
      left: left - FABRIC_THICKNESS_PX,
      right: rights[index] + FABRIC_THICKNESS_PX,
    })),
    1.5,
  );
}

function findTorsoEdge(figure: Figure, armMask: Plane, level: number, side: Side): number {
  const { x } = lerpPoint(figure.shoulderCenter, figure.hipCenter, Math.min(level, 1));
  const y = getLevelY(figure, level);
  const typicalPx =
    figure.breadthPx * interpolateSeries(TYPICAL_TORSO.levels, TYPICAL_TORSO.halfWidths, level);
  const [minPx, maxPx] = WIDTH_RATIO_RANGE.map(ratio => ratio * typicalPx);
  let visiblePx = minPx;
  let silhouettePx = minPx;
  for (
    ;
    silhouettePx < maxPx && samplePlane(figure.masks.background, x + side * silhouettePx, y) < 0.5;
    silhouettePx++
  ) {
    const isContiguous = silhouettePx - visiblePx < HIDDEN_EDGE.maxGap * typicalPx;
    if (isContiguous && samplePlane(armMask, x + side * silhouettePx, y) < 0.5) {
      visiblePx = silhouettePx;
    }
  }
  // Behind an arm, the edge lies between the last visible pixel and the silhouette.
  return (
    x +
    side *
      Math.min(
        silhouettePx,
        Math.max(visiblePx + HIDDEN_EDGE.overlap * typicalPx, HIDDEN_EDGE.min * typicalPx),
      )
  );
}

/** Returns the top of one shoulder, from the side of the neck to above the joint. */
export function measureShoulderLine(
  { masks, bodyMask, shoulderCenter, torsoLengthPx }: Figure,
  joint: Point,
): Point[] {
  const tolerancePx = SHOULDER_HEIGHT.tolerance * torsoLengthPx;
  const probes = getLinearSpace(0, 1, SHOULDER_POINT_COUNT).map(fraction => {
    const { x, y } = lerpPoint(shoulderCenter, joint, lerp(NECK_POSITION, 1, fraction));
    const typicalPx = torsoLengthPx * lerp(SHOULDER_HEIGHT.neck, SHOULDER_HEIGHT.tip, fraction);
    const heightPx = castRay(bodyMask, { x, y }, { x: 0, y: -1 }, typicalPx + tolerancePx);
    const isVisible = samplePlane(masks.background, x, y - heightPx - 2) > 0.5;
    return {
      x,
      y: y - typicalPx,
      excessPx: isVisible ? clamp(heightPx - typicalPx, -tolerancePx, tolerancePx) : null,
    };
  });
  const excessesPx = smoothSeries(
    fillSeriesGaps(
      probes.map(({ excessPx }) => excessPx),
      0,
    ),
    0.7,
  );
  return probes.map(({ x, y }, index) => ({ x, y: y - excessesPx[index] - FABRIC_THICKNESS_PX }));
}
