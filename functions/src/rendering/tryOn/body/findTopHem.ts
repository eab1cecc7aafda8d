import { maxBy, median, range, sum } from 'es-toolkit';
import type { Plane } from '../../../imaging/image';
import { clamp, lerp } from '../../../imaging/math';
import {
  applyMedianFilter,
  getLinearSpace,
  interpolateSeries,
  smoothSeries,
} from '../../../imaging/series';
import { createColorHistogram, getColorBin } from '../colorHistogram';
import type { Outline } from '../outline';
import { type Figure, getLevelY } from './Figure';

// Ranges of levels.
const TOP_SAMPLE_LEVELS = [0.2, 0.52];
const BOTTOM_SAMPLE_LEVELS = [1.1, 1.45];
const MIDRIFF_LEVELS = [0.5, 0.9];
const SEARCH_LEVELS = [0.4, 1.35];

const COLUMN_COUNT = 40;
/** The total variation distance between the two color histograms, below which they are one garment. */
const MIN_COLOR_SEPARATION = 0.6;
/** In torso lengths. */
const MAX_HEM_DEVIATION = 0.09;

/** The columns span the torso at `level`, less a margin on each side. */
const COLUMNS = { level: 0.85, margin: 0.08 };
/** The histogram share that stands in for a color that a sample lacks. */
const UNSEEN_COLOR_SHARE = 0.0005;
/** Slightly negative, so that the split falls right below a bare midriff. */
const MIDRIFF_CLOTHES_EVIDENCE = -0.01;

/**
 * Returns the y, for each x, at which the trousers or the skirt begin to show below the top.
 * Returns null for a dress, or for two pieces of one color.
 */
export function findTopHem(
  figure: Figure,
  torso: Outline,
  armMask: Plane,
): ((x: number) => number) | null {
  const { image, masks } = figure;
  const { left, right } = torso(getLevelY(figure, COLUMNS.level));
  const xs = getLinearSpace(COLUMNS.margin, 1 - COLUMNS.margin, COLUMN_COUNT).map(fraction =>
    Math.round(clamp(lerp(left, right, fraction), 0, image.width - 1)),
  );
  const getRows = (levels: number[]): number[] => {
    const [startY, endY] = levels.map(level => Math.round(getLevelY(figure, level)));
    return range(Math.min(startY, image.height - 20), Math.min(endY, image.height));
  };
  const [topHistogram, bottomHistogram] = [TOP_SAMPLE_LEVELS, BOTTOM_SAMPLE_LEVELS].map(levels => {
    const indices = getRows(levels)
      .flatMap(y => xs.map(x => y * image.width + x))
      .filter(index => masks.clothes.data[index] > 0.5);
    return createColorHistogram(image, indices);
  });

  const separation =
    sum(topHistogram.map((share, bin) => Math.abs(share - bottomHistogram[bin]))) / 2;
  const rows = getRows(SEARCH_LEVELS);
  const centerX = xs[COLUMN_COUNT / 2];
  const hasBareMidriff = getRows(MIDRIFF_LEVELS)
    .map(y => y * image.width + centerX)
    .some(index => masks.bodySkin.data[index] - armMask.data[index] > 0.9);
  if (separation < MIN_COLOR_SEPARATION && !hasBareMidriff) return null;

  // A color that neither sample has, such as a belt's, counts as part of the lower garment.
  const getTopEvidence = (index: number): number => {
    if (armMask.data[index] > 0.5) return 0;
    if (masks.bodySkin.data[index] > 0.5) return 1;
    if (hasBareMidriff) return MIDRIFF_CLOTHES_EVIDENCE;
    const bin = getColorBin(image, index);
    const [top, bottom] = [topHistogram[bin], bottomHistogram[bin] + UNSEEN_COLOR_SHARE];
    return (masks.clothes.data[index] * (top - bottom)) / (top + bottom + 2 * UNSEEN_COLOR_SHARE);
  };
  const splitScores = xs.map(x => {
    let score = 0;
    return rows.map(y => (score += getTopEvidence(y * image.width + x)));
  });
  const findSplit = (scores: number[], candidateRows: number[]): number =>
    maxBy(candidateRows, y => scores[y - rows[0]])!;
  const medianY = median(splitScores.map(scores => findSplit(scores, rows)));
  const nearbyRows = rows.filter(
    y => Math.abs(y - medianY) <= MAX_HEM_DEVIATION * figure.torsoLengthPx,
  );
  const ys = smoothSeries(
    applyMedianFilter(
      splitScores.map(scores => findSplit(scores, nearbyRows)),
      4,
    ),
    1,
  );
  return x => interpolateSeries(xs, ys, x);
}
