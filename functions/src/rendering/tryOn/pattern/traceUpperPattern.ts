import { maxBy, mean, meanBy, median, range } from 'es-toolkit';
import { getDistance, type Point } from '../../../imaging/geometry';
import { clamp, lerp } from '../../../imaging/math';
import {
  castRay,
  getPolylineLength,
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
import { NECK_POSITION } from '../body/measureTorso';
import {
  createOutline,
  createSpan,
  type CrossSection,
  type Outline,
  type Side,
  SIDES,
} from '../outline';
import { cutNeckline } from './cutNeckline';
import type { UpperPattern } from './Pattern';
import type { FlatGarment } from './straightenGarment';
import { findLowestCorner, type SideTrace, traceSide } from './traceSide';

/** A garment's chest width in torso lengths: narrower on a shop's mannequin than lying flat. */
const CHEST_WIDTH = {
  productShot: { top: 0.68, outerwear: 0.75, dress: 0.6 },
  homePhoto: { top: 0.82, outerwear: 0.86, dress: 0.8 },
};
const LENGTH_RANGES = { top: [0.6, 1.27], outerwear: [1.05, 2], dress: [1.6, 2.7] } as const;
/** From the shoulder seam to the wrist, in torso lengths. */
const ARM_LENGTH = 1.05;
const MIN_FULL_SLEEVE_REACH = 0.71;
/** Of two sleeves that differ by more than this, the longer has been confused with the hem. */
const MAX_CUFF_ROW_RATIO = 1.4;
/** As a fraction of the garment's height. */
const MIN_SLEEVED_HALF_WIDTH = 0.3;
/** A mannequin shapes a narrow waist; a flat garment hangs straight from the chest. */
const MAX_CHEST_TO_WAIST_RATIO = { productShot: 1.25, homePhoto: 1.04 };
/** The chest's share of the width when the sleeves hang against it. */
const HIDDEN_CHEST_FRACTION = 0.72;

// In chest half widths.
const SHOULDER_DROP = { typical: 0.2, max: 0.38 };
const MAX_ARMHOLE_DEPTH = 1.6;
const SLEEVE_WIDTH = { armhole: 0.62, cuff: 0.36, min: 0.28 };

const SLEEVE_SECTION_COUNT = 20;
const OUTLINE_ROW_COUNT = 50;
/** The outline is held constant below this fraction of the height, where a hem curves inward. */
const HEM_START = 0.9;

export function traceUpperPattern(garment: FlatGarment, kind: UpperPattern['kind']): UpperPattern {
  const traces = SIDES.map(side => traceSide(garment, side));
  const hasSleeves = detectSleeves(traces, kind);
  const chestHalfWidthPx = hasSleeves
    ? measureSleevedChest(traces, MAX_CHEST_TO_WAIST_RATIO[garment.source])
    : measureSleevelessChest(traces);
  const getShoulderY = traceShoulders(garment, chestHalfWidthPx, hasSleeves);
  const [minLength, maxLength] = LENGTH_RANGES[kind];
  const lengthPx = garment.bottomY - getShoulderY(0);
  const torsoLengthPx = Math.max(
    (2 * chestHalfWidthPx) / CHEST_WIDTH[garment.source][kind],
    lengthPx / maxLength,
  );

  const sleeves = (hasSleeves ? SIDES : []).map((side, index) => {
    const { extents, cuffRow } = traces[index];
    const endRow = Math.min(
      cuffRow ?? traces[1 - index].cuffRow ?? findLowestCorner(extents),
      MAX_CUFF_ROW_RATIO * (traces[1 - index].cuffRow ?? Infinity),
    );
    const shoulder = { x: garment.centerX + side * chestHalfWidthPx, y: getShoulderY(side) };
    return traceSleeve(garment, side, shoulder, extents.slice(0, endRow), chestHalfWidthPx);
  });
  const sleeveLengthPx = Math.max(
    0,
    ...sleeves.map(sleeve => getDistance(sleeve[0].outer, sleeve[sleeve.length - 1].outer)),
  );
  const sleeveReach = sleeveLengthPx / (ARM_LENGTH * torsoLengthPx);
  return {
    kind,
    texture: cutNeckline(garment, chestHalfWidthPx, getShoulderY(0)),
    outline: traceSeams(garment, traces, chestHalfWidthPx, hasSleeves),
    chestHalfWidthPx,
    getShoulderY,
    topY: garment.topY,
    hemY: garment.bottomY,
    length: Math.max(minLength, lengthPx / torsoLengthPx),
    sleeves,
    sleeveReach: sleeveReach > MIN_FULL_SLEEVE_REACH ? 1 : sleeveReach,
  };
}

function detectSleeves(traces: SideTrace[], kind: UpperPattern['kind']): boolean {
  const cuffCount = traces.filter(({ cuffRow }) => cuffRow !== null).length;
  const armholeCount = traces.filter(({ armholeRow }) => armholeRow !== null).length;
  if (cuffCount === 2) return true;
  if (cuffCount + armholeCount > 0) return cuffCount >= armholeCount;
  // In a featureless silhouette, the sleeves of a top or a jacket hang against the torso.
  return (
    kind !== 'dress' &&
    traces.every(({ extents }) => Math.max(...extents) > MIN_SLEEVED_HALF_WIDTH * extents.length)
  );
}

function measureSleevedChest(traces: SideTrace[], maxWaistRatio: number): number {
  const silhouettePx = meanBy(traces, ({ extents }) =>
    Math.max(...extents.slice(0, 0.45 * extents.length)),
  );
  const seamsPx = traces.flatMap(({ seams }) => {
    const visibleSeams = seams.filter(seam => seam !== null);
    return visibleSeams.length > 0 ? median(visibleSeams.slice(0, 0.12 * seams.length)) : [];
  });
  if (seamsPx.length === 0) return HIDDEN_CHEST_FRACTION * silhouettePx;
  // The first visible part of a seam may be a narrow waist; the shoulder's corner then is wider.
  const cornerPx = meanBy(
    traces,
    ({ extents }) => extents[maxBy(range(extents.length), row => extents[row] - 1.4 * row)!],
  );
  return Math.min(
    clamp(0.95 * cornerPx, mean(seamsPx), maxWaistRatio * mean(seamsPx)),
    0.88 * silhouettePx,
  );
}

function getArmpitRow({ armholeRow, extents }: SideTrace): number {
  const row = armholeRow ?? 0.25 * extents.length;
  // The narrow waist of a flared dress can pass for a very deep armhole.
  return Math.round(Math.min(row, MAX_ARMHOLE_DEPTH * extents[Math.round(0.6 * row)]));
}

function measureSleevelessChest(traces: SideTrace[]): number {
  return meanBy(traces, trace => trace.extents[getArmpitRow(trace)]);
}

function traceShoulders(
  { rows, centerX, bottomY }: FlatGarment,
  halfWidthPx: number,
  hasSleeves: boolean,
): UpperPattern['getShoulderY'] {
  const getTopY = (position: number): number => {
    const x = centerX + position * halfWidthPx;
    const y = rows.findIndex(runs => runs.some(({ left, right }) => left <= x && x <= right));
    return y < 0 ? bottomY : y;
  };
  const positions = getLinearSpace(NECK_POSITION, 1, 12);
  const getDropPx = (position: number, drop: number): number =>
    (drop * halfWidthPx * (position - NECK_POSITION)) / (1 - NECK_POSITION);
  const [leftYs, rightYs] = SIDES.map(side => {
    const topYs = positions.map(position => getTopY(side * position));
    if (!hasSleeves) {
      // A line of typical slope that rests on the strap.
      const neckY =
        Math.min(
          ...topYs.map((y, index) => y - getDropPx(positions[index], SHOULDER_DROP.typical)),
        ) +
        0.03 * halfWidthPx;
      return positions.map(position => neckY + getDropPx(position, SHOULDER_DROP.typical));
    }
    // The top edge, continued under a collar or a hood where it rises too steeply.
    const maxRisePx = getDropPx(positions[1], SHOULDER_DROP.max);
    for (let index = topYs.length - 4; index >= 0; index--)
      topYs[index] = clamp(topYs[index], topYs[index + 1] - maxRisePx, topYs[index + 1]);
    return smoothSeries(topYs, 0.7);
  });
  const allPositions = [...positions.map(position => -position).reverse(), ...positions];
  const ys = [...leftYs.reverse(), ...rightYs];
  return position => interpolateSeries(allPositions, ys, position);
}

function traceSeams(
  { centerX, topY }: FlatGarment,
  traces: SideTrace[],
  halfWidthPx: number,
  hasSleeves: boolean,
): Outline {
  const sampleRows = getLinearSpace(
    0,
    HEM_START * (traces[0].extents.length - 1),
    OUTLINE_ROW_COUNT,
  ).map(Math.round);
  const distancesPx = traces.map(trace => {
    const seams = sampleRows.map(row => {
      if (hasSleeves) return row < halfWidthPx ? halfWidthPx : trace.seams[row];
      return trace.extents[Math.max(row, getArmpitRow(trace))];
    });
    return applyMedianFilter(fillSeriesGaps(seams, halfWidthPx), 3);
  });
  const spans = sampleRows.map((_row, index) =>
    createSpan((side, sideIndex) => centerX + side * distancesPx[sideIndex][index]),
  );
  return createOutline(
    sampleRows.map(row => topY + row),
    spans,
    1.5,
  );
}

/** Follows the sleeve's outer edge, which is visible even when the inner one touches the torso. */
function traceSleeve(
  { texture, centerX, topY }: FlatGarment,
  side: Side,
  shoulder: Point,
  extents: number[],
  halfWidthPx: number,
): CrossSection[] {
  const edge = range(Math.round(shoulder.y - topY) + 2, extents.length).map(row => ({
    x: centerX + side * Math.max(extents[row], halfWidthPx),
    y: topY + row,
  }));
  const points = resamplePolyline(
    [shoulder, { x: shoulder.x, y: shoulder.y + 1 }, ...edge],
    SLEEVE_SECTION_COUNT,
  );
  const normals = points.map((_point, index) => getPolylineNormal(points, index));
  const anglesRad = smoothSeries(
    normals.map(({ x, y }) => Math.atan2(y, x)),
    4,
  );
  const inwards = anglesRad.map(angleRad => ({
    x: -side * Math.cos(angleRad),
    y: -side * Math.sin(angleRad),
  }));
  const outers = points.map((point, index) => movePoint(point, inwards[index], 3));
  const taper = clamp(getPolylineLength(points) / (2.5 * halfWidthPx));
  const widthsPx = outers.map((outer, index) => {
    const maxWidthPx =
      halfWidthPx * lerp(SLEEVE_WIDTH.armhole, SLEEVE_WIDTH.cuff, (taper * index) / points.length);
    const seamDistancePx = Math.abs((outer.x - shoulder.x) / inwards[index].x);
    return Math.max(
      SLEEVE_WIDTH.min * halfWidthPx,
      castRay(texture.alpha, outer, inwards[index], Math.min(maxWidthPx, seamDistancePx)) - 2,
    );
  });
  return smoothSeries(applyMedianFilter(widthsPx, 2), 1.5).map((widthPx, index) => ({
    outer: outers[index],
    inner: movePoint(outers[index], inwards[index], widthPx),
  }));
}
