import { range, sumBy } from 'es-toolkit';
import { clamp, lerp } from '../../../imaging/math';
import { findGap } from '../../../imaging/runs';
import { applyMedianFilter, fillSeriesGaps, getLinearSpace } from '../../../imaging/series';
import { createOutline, getCenter, getEdge, getHalfWidth, SIDES } from '../outline';
import type { LowerPattern } from './Pattern';
import { type FlatGarment, getRowExtent } from './straightenGarment';

/** A waistband's width in torso lengths: narrower on a shop's mannequin than lying flat. */
const WAIST_WIDTH = { productShot: 0.62, homePhoto: 0.74 };
const LENGTH_RANGES = { trousers: [1.65, 2.2], shorts: [0.66, 1.25], skirt: [0.75, 1.85] } as const;
/** From the waist to the crotch, in waistband widths. */
const RISE = { min: 0.55, typical: 0.8, max: 1.05 };
/** A row narrower than this fraction of the hips holds only a hanger's clips or a corner. */
const MIN_WAISTBAND_COVERAGE = 0.75;
const ROW_COUNT = 60;

/** As fractions of the garment's length. */
const LEVELS = { waistband: 0.04, upperHip: 0.16, lowestCrotch: 0.85 };
/** In waistband widths from the axis. */
const MAX_GAP_OFFSET = 0.3;

export function traceLowerPattern(garment: FlatGarment, kind: LowerPattern['kind']): LowerPattern {
  const { texture, rows, centerX, topY, bottomY } = garment;
  const getCoveragePx = (y: number): number =>
    sumBy(rows[Math.round(y)], ({ left, right }) => right - left);
  const upperHipY = Math.round(lerp(topY, bottomY, LEVELS.upperHip));
  const waistY =
    range(topY, upperHipY).findLast(
      y => getCoveragePx(y) < MIN_WAISTBAND_COVERAGE * getCoveragePx(upperHipY),
    ) ?? topY;
  const waistWidthPx =
    2 * getHalfWidth(getRowExtent(garment, lerp(waistY, bottomY, LEVELS.waistband)));

  // Below its lowest outer corner, a silhouette follows the hem instead of the side seam.
  const ys = getLinearSpace(waistY + 2, bottomY, ROW_COUNT).map(Math.round);
  const [lefts, rights] = SIDES.map(side => {
    const xs = ys.map(y => getEdge(getRowExtent(garment, y), side));
    const cornerScores = xs.map((x, index) => side * x + ys[index]);
    const cornerIndex = cornerScores.indexOf(Math.max(...cornerScores));
    return applyMedianFilter(
      xs.map((_x, index) => xs[clamp(index, 2, cornerIndex)]),
      2,
    );
  });
  const outline = createOutline(
    ys,
    lefts.map((left, index) => ({ left, right: rights[index] })),
    1,
  );

  const gaps = ys.map(y =>
    y > waistY + RISE.min * waistWidthPx
      ? findGap(rows[y], centerX, MAX_GAP_OFFSET * waistWidthPx)
      : undefined,
  );
  const gapY = ys.find((_y, index) => gaps[index]) ?? waistY + RISE.typical * waistWidthPx;
  const crotchY = Math.min(
    gapY,
    waistY + RISE.max * waistWidthPx,
    lerp(waistY, bottomY, LEVELS.lowestCrotch),
  );
  const [leftInseams, rightInseams] = SIDES.map(side =>
    fillSeriesGaps(
      gaps.map((gap, index) =>
        ys[index] <= crotchY ? getCenter(outline(ys[index])) : gap ? getEdge(gap, side) : null,
      ),
      centerX,
    ),
  );
  const [minLength, maxLength] = LENGTH_RANGES[kind];
  return {
    kind,
    texture,
    outline,
    inseams: createOutline(
      ys,
      leftInseams.map((left, index) => ({ left, right: rightInseams[index] })),
      0.7,
    ),
    waistY,
    crotchY,
    hemY: bottomY,
    length: clamp(
      (WAIST_WIDTH[garment.source] * (bottomY - waistY)) / waistWidthPx,
      minLength,
      maxLength,
    ),
  };
}
