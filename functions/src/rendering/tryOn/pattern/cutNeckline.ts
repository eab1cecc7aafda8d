import { inRange, maxBy, sumBy } from 'es-toolkit';
import type { Point } from '../../../imaging/geometry';
import { lerp, smoothstep } from '../../../imaging/math';
import { visitPolygonPixels } from '../../../imaging/paint';
import { getLinearSpace } from '../../../imaging/series';
import { getHalfWidth } from '../outline';
import { createEdgeScorer } from './createEdgeScorer';
import type { Texture } from './Pattern';
import { type FlatGarment, getRowExtent } from './straightenGarment';

/** Lengths are in chest half widths. `depth` counts from the shoulder seam at the neck. */
interface Neckline {
  halfWidth: number;
  depth: number;
  /** 0 for a V and 1 for a half ellipse. */
  roundness: number;
  offset: number;
}

const CREW_NECK: Neckline = { halfWidth: 0.38, depth: 0.34, roundness: 0.9, offset: 0 };
const DEPTHS = getLinearSpace(0.2, 1.1, 31);
const SHAPES = getLinearSpace(0.28, 0.76, 9).flatMap(halfWidth =>
  [0.1, 0.45, 0.75, 1].flatMap(roundness =>
    [-0.05, 0, 0.05].map(offset => ({ halfWidth, roundness, offset })),
  ),
);
/** A neckband has a seam below its edge: the height between them, and the edge's least relative score. */
const NECKBAND = { minHeight: 0.045, maxHeight: 0.16, minScoreRatio: 0.6 };
/** A row above the shoulders with less fabric than this holds only a hanger's hook. */
const MAX_HOOK_WIDTH = 0.35;
const TURTLENECK = { minHeight: 0.22, minHalfWidth: 0.2, maxHalfWidth: 0.46, minTaper: 0.84 };
const MAX_COLLAR_HEIGHT = 0.45;

const SEARCH_HALF_WIDTH_PX = 48;
const CURVE_POSITIONS = getLinearSpace(-1, 1, 21);
const MIN_EDGE_SCORE = 0.045;

/** Removes the inside of the back, the label and any hanger, which show through the neck opening. */
export function cutNeckline(garment: FlatGarment, halfWidthPx: number, neckY: number): Texture {
  const { texture, centerX, rows } = garment;
  if (hasTurtleneck(garment, halfWidthPx, neckY)) return texture;
  const getCurve = ({ halfWidth, depth, roundness, offset }: Neckline): Point[] =>
    CURVE_POSITIONS.map(position => ({
      x:
        centerX +
        (offset + halfWidth * lerp(position, Math.sin((position * Math.PI) / 2), roundness)) *
          halfWidthPx,
      y:
        neckY +
        lerp(
          Math.min(0, depth - 0.15),
          depth,
          lerp(1 - Math.abs(position), Math.cos((position * Math.PI) / 2), roundness),
        ) *
          halfWidthPx,
    }));
  const scoreCurve = createEdgeScorer(texture, SEARCH_HALF_WIDTH_PX / halfWidthPx);
  const curve = getCurve(findNeckline(neckline => scoreCurve(getCurve(neckline))) ?? CREW_NECK);

  const { width } = texture.alpha;
  const hookEndY = rows.findIndex(
    (runs, y) =>
      y >= neckY || sumBy(runs, ({ left, right }) => right - left) > MAX_HOOK_WIDTH * halfWidthPx,
  );
  const data = texture.alpha.data
    .slice()
    .fill(0, 0, Math.max(hookEndY, Math.round(neckY - MAX_COLLAR_HEIGHT * halfWidthPx)) * width);
  const opening = [{ x: curve[0].x, y: 0 }, ...curve, { x: curve[curve.length - 1].x, y: 0 }];
  visitPolygonPixels(
    texture.alpha,
    [opening],
    1,
    (index, coverage) => (data[index] *= 1 - coverage),
  );
  return { ...texture, alpha: { ...texture.alpha, data } };
}

function findNeckline(getEdgeScore: (neckline: Neckline) => number): Neckline | null {
  const candidates = DEPTHS.map(depth => {
    const necklines = SHAPES.map(shape => ({ ...shape, depth }));
    return maxBy(
      necklines.map(neckline => ({
        ...neckline,
        score: getPrior(neckline) * getEdgeScore(neckline),
      })),
      ({ score }) => score,
    )!;
  });
  const best = maxBy(candidates, ({ score }) => score)!;
  if (best.score < MIN_EDGE_SCORE) return null;
  const bandEdges = candidates.filter(
    ({ depth, score }, index) =>
      inRange(best.depth - depth, NECKBAND.minHeight, NECKBAND.maxHeight) &&
      score > NECKBAND.minScoreRatio * best.score &&
      score > candidates[index + 1].score,
  );
  return maxBy(bandEdges, ({ score }) => score) ?? best;
}

/** The back of a collar is a shallow curve too, and a print can resemble a deep or a wide one. */
function getPrior({ depth, halfWidth }: Neckline): number {
  return (
    smoothstep(0.25, 0.75, depth / halfWidth) *
    Math.exp(-(((depth - 0.55) / 0.9) ** 2) - ((halfWidth - 0.4) / 0.7) ** 2)
  );
}

/** A turtleneck is a tall, narrow tube; a shirt collar tapers, and a hood is wide. */
function hasTurtleneck(garment: FlatGarment, halfWidthPx: number, neckY: number): boolean {
  const [base, top] = [0.4, 1].map(
    fraction =>
      getHalfWidth(getRowExtent(garment, neckY - fraction * TURTLENECK.minHeight * halfWidthPx)) /
      halfWidthPx,
  );
  return (
    inRange(base, TURTLENECK.minHalfWidth, TURTLENECK.maxHalfWidth) &&
    top > TURTLENECK.minTaper * base
  );
}
