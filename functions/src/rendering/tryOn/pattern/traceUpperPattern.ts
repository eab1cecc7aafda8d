import { mean, meanBy, median, range } from 'es-toolkit';
import type { Point } from '../../../imaging/geometry';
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
  productShot: { top: 0.7, outerwear: 0.78, dress: 0.6 },
  homePhoto: { top: 0.85, outerwear: 0.92, dress: 0.8 },
};
const LENGTH_RANGES = { top: [0.6, 1.35], outerwear: [1.05, 2], dress: [1.6, 2.7] } as const;
/** From the shoulder seam to the wrist, in torso lengths. */
const ARM_LENGTH = 1.15;
const MIN_FULL_SLEEVE_REACH = 0.74;
/** The chest's share of the width when the sleeves hang against it. */
const HIDDEN_CHEST_FRACTION = 0.72;

// In chest half widths.
const SHOULDER_DROP = { typical: 0.2, max: 0.38 };
const SLEEVE_WIDTH = { armhole: 0.62, cuff: 0.36, min: 0.2 };

const SLEEVE_SECTION_COUNT = 20;
const OUTLINE_ROW_COUNT = 50;
/** The outline is held constant below this fraction of the height, where a hem curves inward. */
const HEM_START = 0.9;

export function traceUpperPattern(garment: FlatGarment, kind: UpperPattern['kind']): UpperPattern {
  const traces = SIDES.map(side => traceSide(garment, side));
  const hasSleeves = detectSleeves(traces, kind);
  const chestHalfWidthPx = hasSleeves
    ? measureSleevedChest(traces)
    : measureSleevelessChest(traces);
  const getShoulderY = traceShoulders(garment, chestHalfWidthPx, hasSleeves);
  const torsoLengthPx = (2 * chestHalfWidthPx) / CHEST_WIDTH[garment.source][kind];

  const sleeves = (hasSleeves ? SIDES : []).map((side, index) => {
    const { extents, cuffRow } = traces[index];
    const endRow = cuffRow ?? traces[1 - index].cuffRow ?? findLowestCorner(extents);
    const shoulder = { x: garment.centerX + side * chestHalfWidthPx, y: getShoulderY(side) };
    return traceSleeve(garment, side, shoulder, extents.slice(0, endRow), chestHalfWidthPx);
  });
  const sleeveLengthPx = Math.max(
    0,
    ...sleeves.map(sleeve => getPolylineLength(sleeve.map(({ outer }) => outer))),
  );
  const sleeveReach = sleeveLengthPx / (ARM_LENGTH * torsoLengthPx);
  const [minLength, maxLength] = LENGTH_RANGES[kind];
  return {
    kind,
    texture: cutNeckline(garment, chestHalfWidthPx, getShoulderY(0)),
    outline: traceSeams(garment, traces, chestHalfWidthPx, hasSleeves),
    chestHalfWidthPx,
    getShoulderY,
    topY: garment.topY,
    hemY: garment.bottomY,
    length: clamp((garment.bottomY - getShoulderY(0)) / torsoLengthPx, minLength, maxLength),
    sleeves,
    sleeveReach: sleeveReach > MIN_FULL_SLEEVE_REACH ? 1 : sleeveReach,
  };
}

function detectSleeves(traces: SideTrace[], kind: UpperPattern['kind']): boolean {
  const cuffCount = traces.filter(({ cuffRow }) => cuffRow !== null).length;
  const armholeCount = traces.filter(({ armholeRow }) => armholeRow !== null).length;
  if (cuffCount === 2 || kind === 'outerwear') return true;
  if (cuffCount + armholeCount > 0) return cuffCount >= armholeCount;
  // A featureless silhouette that widens below the shoulders has sleeves that hang against it.
  const widening = meanBy(
    traces,
    ({ extents }) =>
      extents[Math.round(0.6 * extents.length)] / extents[Math.round(0.2 * extents.length)],
  );
  return kind === 'top' && widening > 1.08;
}

function measureSleevedChest(traces: SideTrace[]): number {
  const silhouettePx = meanBy(traces, ({ extents }) =>
    Math.max(...extents.slice(0, 0.45 * extents.length)),
  );
  const seamsPx = traces.flatMap(({ seams }) => {
    const visibleSeams = seams.filter(seam => seam !== null);
    return visibleSeams.length > 0 ? median(visibleSeams.slice(0, 0.12 * seams.length)) : [];
  });
  return seamsPx.length > 0
    ? Math.min(mean(seamsPx), 0.88 * silhouettePx)
    : HIDDEN_CHEST_FRACTION * silhouettePx;
}

function getArmpitRow({ armholeRow, extents }: SideTrace): number {
  return armholeRow ?? Math.round(0.25 * extents.length);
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
      const neckY = Math.min(
        ...topYs.map((y, index) => y - getDropPx(positions[index], SHOULDER_DROP.typical)),
      );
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
      return row < getArmpitRow(trace) ? halfWidthPx : trace.extents[row];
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
