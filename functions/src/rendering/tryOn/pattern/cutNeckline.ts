import { maxBy, mean, sumBy } from 'es-toolkit';
import type { Point } from '../../../imaging/geometry';
import { type Plane, samplePlane, splitChannels } from '../../../imaging/image';
import { lerp } from '../../../imaging/math';
import { visitPolygonPixels } from '../../../imaging/paint';
import { getPolylineNormal } from '../../../imaging/polyline';
import { resizeImage, scaleSize } from '../../../imaging/resample';
import { getLinearSpace } from '../../../imaging/series';
import { getHalfWidth } from '../outline';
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
const OPEN_COLLAR: Neckline = { halfWidth: 0.34, depth: 0.3, roundness: 0.5, offset: 0 };
const TURTLENECK: Neckline = { halfWidth: 0.4, depth: -0.08, roundness: 1, offset: 0 };
const CANDIDATES: Neckline[] = getLinearSpace(0.28, 0.76, 11).flatMap(halfWidth =>
  getLinearSpace(0.2, 1.1, 28).flatMap(depth =>
    [0.1, 0.55, 1].flatMap(roundness =>
      [-0.05, 0, 0.05].map(offset => ({ halfWidth, depth, roundness, offset })),
    ),
  ),
);
const MIN_COLLAR_HEIGHT = 0.14;
const TURTLENECK_LIMITS = { minHeight: 0.24, maxHalfWidth: 0.45 };

const SEARCH_HALF_WIDTH_PX = 48;
const CURVE_ANGLES_RAD = getLinearSpace(-Math.PI / 2, Math.PI / 2, 21);
/** The square root of a color step from 0 to 1. */
const MIN_EDGE_SCORE = 0.085;

/** Removes the inside of the back, the label and any hanger, which show through the neck opening. */
export function cutNeckline(garment: FlatGarment, halfWidthPx: number, neckY: number): Texture {
  const { image, alpha } = garment.texture;
  const scale = SEARCH_HALF_WIDTH_PX / halfWidthPx;
  const channels = splitChannels(resizeImage(image, scaleSize(image, scale)));
  const startY = Math.max(garment.topY, neckY - 0.25 * halfWidthPx);
  const getCurve = ({ halfWidth, depth, roundness, offset }: Neckline): Point[] =>
    CURVE_ANGLES_RAD.map(angleRad => {
      const position = lerp(angleRad / (Math.PI / 2), Math.sin(angleRad), roundness);
      const drop = lerp(1 - Math.abs(angleRad) / (Math.PI / 2), Math.cos(angleRad), roundness);
      return {
        x: garment.centerX + (offset + position * halfWidth) * halfWidthPx,
        y: lerp(startY, neckY + depth * halfWidthPx, drop),
      };
    });
  const scoreNeckline = (neckline: Neckline): number =>
    getPrior(neckline) *
    scoreEdge(
      channels,
      getCurve(neckline).map(({ x, y }) => ({ x: x * scale - 0.5, y: y * scale - 0.5 })),
    );

  const best = maxBy(CANDIDATES, scoreNeckline)!;
  const curve = getCurve(
    scoreNeckline(best) > MIN_EDGE_SCORE ? best : guessNeckline(garment, halfWidthPx, neckY),
  );
  const data = alpha.data.slice();
  const opening = [{ x: curve[0].x, y: 0 }, ...curve, { x: curve[curve.length - 1].x, y: 0 }];
  visitPolygonPixels(alpha, [opening], 1, (index, coverage) => (data[index] *= 1 - coverage));
  return { image, alpha: { ...alpha, data } };
}

/** The back of a collar is a shallow curve too, and a print can resemble a deep or a wide one. */
function getPrior({ depth, halfWidth }: Neckline): number {
  return Math.exp(-(((depth - 0.55) / 0.85) ** 2) - ((halfWidth - 0.4) / 0.7) ** 2);
}

/** Measures how much more the color changes across `curve` than along it, on its weaker parts. */
function scoreEdge(channels: Plane[], curve: Point[]): number {
  const strengths = curve.slice(2, -2).map(({ x, y }, index) => {
    const getStep = (deltaX: number, deltaY: number): number =>
      Math.sqrt(
        sumBy(channels, channel =>
          Math.abs(
            samplePlane(channel, x + deltaX, y + deltaY) -
              samplePlane(channel, x - deltaX, y - deltaY),
          ),
        ) / 3,
      );
    const normal = getPolylineNormal(curve, index + 2);
    return getStep(normal.x, normal.y) - getStep(-normal.y, normal.x);
  });
  return mean(strengths.sort((first, second) => first - second).slice(0, 0.8 * strengths.length));
}

function guessNeckline(garment: FlatGarment, halfWidthPx: number, neckY: number): Neckline {
  const collarHeight = (neckY - garment.topY) / halfWidthPx;
  if (collarHeight < MIN_COLLAR_HEIGHT) return CREW_NECK;
  const collarHalfWidth =
    getHalfWidth(getRowExtent(garment, (neckY + garment.topY) / 2)) / halfWidthPx;
  return collarHeight > TURTLENECK_LIMITS.minHeight &&
    collarHalfWidth < TURTLENECK_LIMITS.maxHalfWidth
    ? TURTLENECK
    : OPEN_COLLAR;
}
