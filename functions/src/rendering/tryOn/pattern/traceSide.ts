import { maxBy, median, range } from 'es-toolkit';
import { applyMedianFilter } from '../../../imaging/series';
import { getEdge, type Side } from '../outline';
import { type FlatGarment, getRowExtent } from './straightenGarment';

// Lengths are fractions of the largest extent in the garment's upper half.
const CUFF_STEP = { height: 0.2, minDepth: 0.085 };
const MIN_ARMHOLE_DEPTH = 0.05;
const STRAP_DEPTH = 0.22;
const ARMPIT_DEPTH = { min: 0.6, max: 1.9 };
const MIN_SEAM_EXTENT = 0.3;
const MIN_GAP_DEPTH = 0.8;
/** The top and the bottom of a garment, as fractions of its height, hold no cuff above the hem. */
const CUFF_SEARCH_RANGE = [0.12, 0.9];

/** The gap beside a long sleeve, as fractions of the garment's height. */
const SLEEVE_GAP = { minHeight: 0.06, minLevel: 0.4 };
/** A corner is the point furthest outward, with a row down counting as this much outward. */
const CORNER_SLOPE = { hem: 0.6, cuff: 0.4 };
/** At `level` of the way down to the armpit, an armhole is narrower than the chest by `maxRatio`. */
const ARMHOLE_SHAPE = { startLevel: 0.45, level: 0.65, maxRatio: 0.92, depthPenalty: 0.03 };
const MAX_ARMPIT_LEVEL = 0.7;

/** One half of an upper garment. Arrays have one entry for each row from `topY` down. */
export interface SideTrace {
  /** The silhouette's distance from the axis. */
  extents: number[];
  /** The side seam's distance from the axis, where a gap or the sleeve's end reveals it. */
  seams: (number | null)[];
  /** The row of the cuff's outer corner, if the silhouette shows a sleeve. */
  cuffRow: number | null;
  /** The row at which a sleeveless armhole ends, if the silhouette shows one. */
  armholeRow: number | null;
}

/** A step in the silhouette above `minCuffLevel` of the height is not taken for a cuff. */
export function traceSide(garment: FlatGarment, side: Side, minCuffLevel = 0): SideTrace {
  const { rows, centerX, topY, bottomY } = garment;
  const ys = range(topY, bottomY + 1);
  const extents = applyMedianFilter(
    ys.map(y => side * (getEdge(getRowExtent(garment, y), side) - centerX)),
    2,
  );
  const unitPx = Math.max(...extents.slice(0, extents.length / 2));
  const centralExtents = ys.map(y => {
    const run = rows[y].find(({ left, right }) => left <= centerX && centerX <= right);
    return run ? side * (getEdge(run, side) - centerX) : 0;
  });
  const [firstRow, lastRow] = CUFF_SEARCH_RANGE.map(fraction => Math.round(fraction * ys.length));
  // A gap above the armpit is the opening between a hanger and the neckline.
  const minGapRow = Math.min(MIN_GAP_DEPTH * unitPx, SLEEVE_GAP.minLevel * ys.length);
  const isGapRow = (row: number): boolean =>
    row > Math.max(firstRow, minGapRow) &&
    centralExtents[row] > MIN_SEAM_EXTENT * unitPx &&
    extents[row] - centralExtents[row] > CUFF_STEP.minDepth * unitPx;
  const gapRows = range(lastRow).filter(isGapRow);

  const step = findCuffStep(
    extents,
    Math.max(firstRow, Math.round(minCuffLevel * ys.length)),
    lastRow,
    unitPx,
  );
  const hangsToHem =
    gapRows.length > SLEEVE_GAP.minHeight * ys.length &&
    median(gapRows) > SLEEVE_GAP.minLevel * ys.length;
  const cuffRow = step?.cuffRow ?? (hangsToHem ? findLowestCorner(extents) : null);
  return {
    extents,
    // A gap that is confined to the hem is a notch in it.
    seams: centralExtents.map((extent, row) =>
      (isGapRow(row) && gapRows.length > 0) || (step && row >= step.endRow && extent > 0)
        ? extent
        : null,
    ),
    cuffRow,
    armholeRow: findArmhole(extents, unitPx),
  };
}

/** Returns the row of the silhouette's lower outer corner. */
export function findLowestCorner(extents: number[]): number {
  return maxBy(range(extents.length), row => extents[row] + CORNER_SLOPE.hem * row)!;
}

/** A sleeve that ends above the hem leaves a sudden inward step in the silhouette. */
function findCuffStep(
  extents: number[],
  firstRow: number,
  lastRow: number,
  unitPx: number,
): { cuffRow: number; endRow: number } | null {
  const heightPx = Math.round(CUFF_STEP.height * unitPx);
  const getDrop = (row: number): number =>
    extents[row - heightPx] - extents[Math.min(row, extents.length - 1)];
  // Below the step a curved hem keeps narrowing and a tier of ruffles widens again; a seam does neither.
  const getDepth = (row: number): number =>
    getDrop(row) -
    Math.max(
      0,
      getDrop(row + heightPx),
      extents[Math.min(row + heightPx, extents.length - 1)] -
        extents[row - heightPx] +
        getDrop(row) / 2,
    );
  const endRow = maxBy(
    range(firstRow + heightPx, lastRow).filter(row => extents[row] > MIN_SEAM_EXTENT * unitPx),
    getDepth,
  );
  if (endRow === undefined || getDepth(endRow) < CUFF_STEP.minDepth * unitPx) return null;
  const seamExtent = extents[endRow] + 0.5 * getDrop(endRow);
  const sleeveRows = range(endRow).filter(row => extents[row] >= seamExtent);
  return { cuffRow: maxBy(sleeveRows, row => extents[row] + CORNER_SLOPE.cuff * row)!, endRow };
}

/** An armhole is a concavity between the strap and the widest row of the chest. */
function findArmhole(extents: number[], unitPx: number): number | null {
  const strapRow = Math.round(STRAP_DEPTH * unitPx);
  const getDepth = (endRow: number): number =>
    Math.max(
      ...range(Math.round(ARMHOLE_SHAPE.startLevel * endRow), endRow, 3).map(
        row =>
          extents[strapRow] +
          ((extents[endRow] - extents[strapRow]) * (row - strapRow)) / (endRow - strapRow) -
          extents[row],
      ),
    );
  const candidateRows = range(
    Math.round(ARMPIT_DEPTH.min * unitPx),
    Math.round(Math.min(ARMPIT_DEPTH.max * unitPx, MAX_ARMPIT_LEVEL * extents.length)),
    3,
  ).filter(
    row => extents[Math.round(ARMHOLE_SHAPE.level * row)] < ARMHOLE_SHAPE.maxRatio * extents[row],
  );
  const armpitRow = maxBy(candidateRows, row => getDepth(row) - ARMHOLE_SHAPE.depthPenalty * row);
  return armpitRow !== undefined && getDepth(armpitRow) > MIN_ARMHOLE_DEPTH * unitPx
    ? armpitRow
    : null;
}
