import { maxBy, range } from 'es-toolkit';
import { getHalfWidth } from '../outline';
import { type FlatGarment, getRowExtent } from './straightenGarment';

/** The shoulders are reached at this fraction of the silhouette's largest width. */
const SHOULDER_WIDTH_FRACTION = 0.7;
/** Below a hood, the silhouette widens on each side by more than this for each row. */
const MIN_SHOULDER_FLARE = 0.9;
/** As fractions of the garment's height. */
const HOOD_HEIGHT = { crown: 0.05, min: 0.09, max: 0.36 };
/** At `depth` of the height below a hood, the garment is at least `minRatio` times as wide. */
const SHOULDER_WIDENING = { depth: 0.15, minRatio: 1.45 };

/**
 * Returns `garment` with a silhouette that starts at the base of its hood, if it has one. The
 * concavity between a hood and a shoulder would otherwise pass for an armhole.
 */
export function trimHood(garment: FlatGarment): FlatGarment {
  const { rows, topY, bottomY } = garment;
  const heightPx = bottomY - topY;
  const halfWidthsPx = range(topY, bottomY).map(y => getHalfWidth(getRowExtent(garment, y)));
  const shoulderHalfWidthPx = SHOULDER_WIDTH_FRACTION * Math.max(...halfWidthsPx);
  const shoulderRow = halfWidthsPx.findIndex(halfWidthPx => halfWidthPx > shoulderHalfWidthPx);
  const neckRow = maxBy(
    range(shoulderRow).slice(HOOD_HEIGHT.crown * heightPx, HOOD_HEIGHT.max * heightPx),
    row => MIN_SHOULDER_FLARE * row - halfWidthsPx[row],
  );
  if (neckRow === undefined || neckRow < HOOD_HEIGHT.min * heightPx) return garment;
  const widthRatio =
    halfWidthsPx[neckRow + Math.round(SHOULDER_WIDENING.depth * heightPx)] / halfWidthsPx[neckRow];
  if (widthRatio < SHOULDER_WIDENING.minRatio) return garment;
  const neckY = topY + neckRow;
  return { ...garment, topY: neckY, rows: rows.map((runs, y) => (y < neckY ? [] : runs)) };
}
