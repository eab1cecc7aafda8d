import { maxBy, mean, meanBy, median, range } from 'es-toolkit';
import { getDistance } from '../../../imaging/geometry';
import type { Plane } from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import { applyMedianFilter, fillSeriesGaps, getLinearSpace } from '../../../imaging/series';
import type { Prediction } from '../../../vision/linearClassifier';
import type { SleeveLength } from '../../../wardrobe/garmentModel';
import { createOutline, createSpan, type Outline, SIDES } from '../outline';
import { cutNeckline } from './cutNeckline';
import type { UpperPattern } from './Pattern';
import type { FlatGarment } from './straightenGarment';
import { traceShoulders } from './traceShoulders';
import { findLowestCorner, type SideTrace, traceSide } from './traceSide';
import { traceSleeve } from './traceSleeve';
import { trimHood } from './trimHood';

/** A garment's chest width in torso lengths: narrower on a shop's mannequin than lying flat. */
const CHEST_WIDTH = {
  productShot: { top: 0.68, outerwear: 0.75, dress: 0.6 },
  homePhoto: { top: 0.82, outerwear: 0.86, dress: 0.8 },
};
/** A jacket whose sleeves hang against it is on a hanger and not spread out. */
const HANGING_CHEST_WIDTH = 0.66;
const LENGTH_RANGES = { top: [0.6, 1.27], outerwear: [1.05, 2], dress: [1.68, 2.6] } as const;
/** From the shoulder seam to the wrist, in torso lengths. */
const ARM_LENGTH = 1.05;
const MIN_FULL_SLEEVE_REACH = { top: 0.71, dress: 0.71, outerwear: 0.25 };
/** Of two sleeves that differ by more than this, the longer has been confused with the hem. */
const MAX_CUFF_ROW_RATIO = 1.4;
// As fractions of the garment's height.
const CUFF_LEVEL = { maxShort: 0.3, typicalShort: 0.36, minLong: 0.45, maxDifference: 0.12 };
const MIN_FOLDED_SLEEVE_PROBABILITY = 0.6;
const MIN_SLEEVED_HALF_WIDTH = 0.3;

/** A mannequin shapes a narrow waist; a flat garment hangs straight from the chest. */
const MAX_CHEST_TO_WAIST_RATIO = { productShot: 1.25, homePhoto: 1.04 };
/** The chest's share of the width when the sleeves hang against it. */
const HIDDEN_CHEST_FRACTION = 0.72;

/** In chest half widths. */
const MAX_ARMHOLE_DEPTH = 1.6;

const OUTLINE_ROW_COUNT = 50;
/** The outline is held constant below this fraction of the height, where a hem curves inward. */
const HEM_START = 0.9;

/** As fractions of the garment's height. */
const CHEST_ROWS = { end: 0.45, seamSample: 0.12, typicalArmpit: 0.25 };
/** The chest's largest share of the width at the shoulders' corners, and of the whole silhouette. */
const MAX_CHEST_FRACTION = { corner: 0.95, silhouette: 0.88 };
const SHOULDER_CORNER_SLOPE = 1.4;
const MID_ARMHOLE_LEVEL = 0.6;

export function traceUpperPattern(
  wholeGarment: FlatGarment,
  kind: UpperPattern['kind'],
  sleevePrediction?: Prediction<SleeveLength>,
): UpperPattern {
  const canHaveHood = kind === 'outerwear' || sleevePrediction?.label === 'long';
  const garment = canHaveHood ? trimHood(wholeGarment) : wholeGarment;
  const silhouetteTraces = SIDES.map(side => traceSide(garment, side));
  const assumedLength = sleevePrediction && assumeSleeveLength(silhouetteTraces, sleevePrediction);
  const traces =
    assumedLength === 'long' && !hasLevelCuffs(silhouetteTraces)
      ? SIDES.map(side => traceSide(garment, side, CUFF_LEVEL.minLong))
      : silhouetteTraces;
  const hasSleeves = detectSleeves(traces, kind, assumedLength);
  const chestHalfWidthPx = hasSleeves
    ? measureSleevedChest(traces, MAX_CHEST_TO_WAIST_RATIO[garment.source])
    : measureSleevelessChest(traces);
  const getShoulderY = traceShoulders(garment, chestHalfWidthPx, hasSleeves);
  const [minLength, maxLength] = LENGTH_RANGES[kind];
  const lengthPx = garment.bottomY - getShoulderY(0);
  const isHanging =
    kind === 'outerwear' && hasSleeves && traces.some(({ cuffRow }) => cuffRow === null);
  const torsoLengthPx = Math.max(
    (2 * chestHalfWidthPx) / (isHanging ? HANGING_CHEST_WIDTH : CHEST_WIDTH[garment.source][kind]),
    lengthPx / maxLength,
  );

  const sleeves = (hasSleeves ? SIDES : []).map((side, index) => {
    const { extents, cuffRow } = traces[index];
    const endRow = Math.min(
      cuffRow ??
        traces[1 - index].cuffRow ??
        estimateCuffRow(extents, kind === 'top' && assumedLength === 'short'),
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
  const hasFullSleeves = sleeveReach > (assumedLength === 'long' ? 0 : MIN_FULL_SLEEVE_REACH[kind]);
  const outline = traceSeams(garment, traces, chestHalfWidthPx, hasSleeves);
  const texture = cutNeckline(wholeGarment, chestHalfWidthPx, getShoulderY(0));
  const armpitY = getShoulderY(0) + (hasSleeves ? 1 : MAX_ARMHOLE_DEPTH) * chestHalfWidthPx;
  fillBetweenSeams(
    texture.alpha,
    outline,
    armpitY,
    garment.bottomY - 2 * (1 - HEM_START) * lengthPx,
  );
  return {
    kind,
    texture,
    outline,
    chestHalfWidthPx,
    getShoulderY,
    topY: wholeGarment.topY,
    hemY: garment.bottomY,
    length: Math.max(minLength, lengthPx / torsoLengthPx),
    sleeves,
    sleeveReach: hasFullSleeves ? 1 : sleeveReach,
  };
}

function getCuffLevels(traces: SideTrace[]): number[] {
  return traces.flatMap(({ cuffRow, extents }) =>
    cuffRow === null ? [] : cuffRow / extents.length,
  );
}

function hasLevelCuffs(traces: SideTrace[]): boolean {
  const levels = getCuffLevels(traces);
  return levels.length === 2 && Math.abs(levels[0] - levels[1]) < CUFF_LEVEL.maxDifference;
}

/** Two level cuffs outrank the classifier, unless it is confident that they are folds of long sleeves. */
function assumeSleeveLength(
  traces: SideTrace[],
  { label, probability }: Prediction<SleeveLength>,
): SleeveLength | undefined {
  const isClearlyLong = label === 'long' && probability > MIN_FOLDED_SLEEVE_PROBABILITY;
  return isClearlyLong || !hasLevelCuffs(traces) ? label : undefined;
}

function estimateCuffRow(extents: number[], isShort: boolean): number {
  return isShort ? CUFF_LEVEL.typicalShort * extents.length : findLowestCorner(extents);
}

/** A jacket has sleeves and a dress has none, unless the silhouette clearly shows otherwise. */
function detectSleeves(
  traces: SideTrace[],
  kind: UpperPattern['kind'],
  assumedLength?: SleeveLength,
): boolean {
  const cuffLevels = getCuffLevels(traces);
  const armholeCount = traces.filter(({ armholeRow }) => armholeRow !== null).length;
  if (kind === 'dress') {
    return hasLevelCuffs(traces) || cuffLevels.some(level => level < CUFF_LEVEL.maxShort);
  }
  if (cuffLevels.length === 2) return true;
  if (kind === 'outerwear' || assumedLength === 'long' || cuffLevels.length === 1) {
    return armholeCount < 2;
  }
  // A broad, featureless silhouette has sleeves that hang against the torso.
  return (
    armholeCount === 0 &&
    traces.every(({ extents }) => Math.max(...extents) > MIN_SLEEVED_HALF_WIDTH * extents.length)
  );
}

function measureSleevedChest(traces: SideTrace[], maxWaistRatio: number): number {
  const silhouettePx = meanBy(traces, ({ extents }) =>
    Math.max(...extents.slice(0, CHEST_ROWS.end * extents.length)),
  );
  const seamsPx = traces.flatMap(({ seams }) => {
    const visibleSeams = seams.filter(seam => seam !== null);
    return visibleSeams.length > 0
      ? median(visibleSeams.slice(0, CHEST_ROWS.seamSample * seams.length))
      : [];
  });
  if (seamsPx.length === 0) return HIDDEN_CHEST_FRACTION * silhouettePx;
  // The first visible part of a seam may be a narrow waist; the shoulder's corner then is wider.
  const cornerPx = meanBy(
    traces,
    ({ extents }) =>
      extents[maxBy(range(extents.length), row => extents[row] - SHOULDER_CORNER_SLOPE * row)!],
  );
  return Math.min(
    clamp(MAX_CHEST_FRACTION.corner * cornerPx, mean(seamsPx), maxWaistRatio * mean(seamsPx)),
    MAX_CHEST_FRACTION.silhouette * silhouettePx,
  );
}

function getArmpitRow({ armholeRow, extents }: SideTrace): number {
  const row = armholeRow ?? CHEST_ROWS.typicalArmpit * extents.length;
  // The narrow waist of a flared dress can pass for a very deep armhole.
  return Math.round(
    Math.min(row, MAX_ARMHOLE_DEPTH * extents[Math.round(MID_ARMHOLE_LEVEL * row)]),
  );
}

function measureSleevelessChest(traces: SideTrace[]): number {
  return meanBy(traces, trace => trace.extents[getArmpitRow(trace)]);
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

/** Closes the notches of a wavy side edge, through which the old top would show. */
function fillBetweenSeams(
  { width, data }: Plane,
  outline: Outline,
  startY: number,
  endY: number,
): void {
  for (let y = Math.round(startY); y < endY; y++) {
    data.fill(1, y * width + outline(y).left, y * width + outline(y).right + 1);
  }
}
