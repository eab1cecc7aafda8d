import { range } from 'es-toolkit';
import { quantile } from 'simple-statistics';
import { createNoise2D } from 'simplex-noise';
import { blurPlane, blurWeighted } from '../../../imaging/blur';
import { getLumaPlane } from '../../../imaging/color';
import { computePlane, type Plane } from '../../../imaging/image';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { erodeMask } from '../../../imaging/morphology';
import { getWeightedMean } from '../../../imaging/planeArithmetic';
import type { Random } from '../../../imaging/random';
import { resizeImage, resizePlane, scaleSize } from '../../../imaging/resample';
import type { Body } from '../body/Body';
import { SIDES } from '../outline';

/** The lighting is computed on a copy in which the body has this breadth. */
const BREADTH_PX = 64;
const FOLD_SIGMA_PX = { fine: 0.6, coarse: 4, print: 2.5 };
/** In log luma: larger local changes are a print or a seam, not a fold. */
const PRINT_CONTRAST_RANGE = [0.13, 0.24] as const;
const WEAVE_CONTRAST_RANGE = [0.012, 0.025] as const;
const BLACK_LEVEL = 0.12;
const FOLD_GAIN = 0.9;
const DRAPE = { amplitude: 0.045, widthPx: 9, lengthPx: 54, fullLevel: 0.8 };
const MAX_SIDE_GRADIENT = 0.1;
const EXPOSURE_RANGE = [0.6, 0.985] as const;

const WHITE_LEVEL = { quantile: 0.98, headroom: 0.1 };
/** The local share of print pixels, from none trusted to all trusted. */
const PRINT_SHARE_RANGE = [0.12, 0.01] as const;
const SIDE_GRADIENT_RADIUS_PX = 0.6 * BREADTH_PX;

/** Returns the gain for new fabric at each pixel: exposure, side light and folds. */
export function estimateLighting(body: Body, random: Random): Plane {
  const scale = BREADTH_PX / body.breadthPx;
  const luma = getLumaPlane(resizeImage(body.image, scaleSize(body.image, scale)));
  const exposure = clamp(
    WHITE_LEVEL.headroom +
      quantile(
        range(0, luma.data.length, 23).map(index => luma.data[index]),
        WHITE_LEVEL.quantile,
      ),
    ...EXPOSURE_RANGE,
  );
  const centerX = body.shoulderCenter.x * scale;
  const sideGradient = estimateSideGradient(luma, resizePlane(body.masks.bodySkin, luma), centerX);
  const clothes = resizePlane(body.masks.clothes, luma);
  // The waistband and pockets below the old top would show through a new top or dress.
  const hemYs = range(luma.width).map(x => scale * (body.getTopHemY?.(x / scale) ?? Infinity));
  const top = computePlane(luma, (index, x, y) => (y < hemYs[x] - 2 ? clothes.data[index] : 0));
  const { folds, confidence } = extractFolds(luma, erodeMask(top, 1));
  const getNoise = createNoise2D(() => random.uniform());

  const gains = computePlane(luma, (index, x, y) => {
    const level = (y / scale - body.shoulderCenter.y) / body.torsoLengthPx;
    const drape =
      DRAPE.amplitude *
      smoothstep(0, DRAPE.fullLevel, level) *
      getNoise(x / DRAPE.widthPx, y / DRAPE.lengthPx);
    const relief = lerp(drape, FOLD_GAIN * folds.data[index] + drape / 2, confidence.data[index]);
    return (
      exposure *
      (1 + sideGradient * clamp((x - centerX) / SIDE_GRADIENT_RADIUS_PX, -1, 1)) *
      Math.exp(relief)
    );
  });
  return resizePlane(gains, body.image);
}

function estimateSideGradient(luma: Plane, skin: Plane, centerX: number): number {
  const [left, right] = SIDES.map(side =>
    getWeightedMean(
      luma,
      computePlane(skin, (index, x) => (side * (x - centerX) > 0 ? skin.data[index] : 0)),
    ),
  );
  return left * right > 0
    ? clamp((right - left) / (right + left), -MAX_SIDE_GRADIENT, MAX_SIDE_GRADIENT)
    : 0;
}

/** Band-passes the old clothes' log luma, which on plain fabric is the shading of its folds. */
function extractFolds(luma: Plane, clothes: Plane): { folds: Plane; confidence: Plane } {
  const logLuma = computePlane(luma, index => Math.log(luma.data[index] + BLACK_LEVEL));
  const fine = blurWeighted(logLuma, clothes, FOLD_SIGMA_PX.fine);
  const coarse = blurWeighted(logLuma, clothes, FOLD_SIGMA_PX.coarse);
  const folds = computePlane(
    luma,
    index => clothes.data[index] * (fine.data[index] - coarse.data[index]),
  );
  const print = blurPlane(
    computePlane(luma, index => smoothstep(...PRINT_CONTRAST_RANGE, Math.abs(folds.data[index]))),
    FOLD_SIGMA_PX.print,
  );
  const weave = blurWeighted(
    computePlane(luma, index => Math.abs(logLuma.data[index] - fine.data[index])),
    clothes,
    FOLD_SIGMA_PX.print,
  );
  const confidence = computePlane(
    luma,
    index =>
      clothes.data[index] *
      smoothstep(...PRINT_SHARE_RANGE, print.data[index]) *
      (1 - smoothstep(...WEAVE_CONTRAST_RANGE, weave.data[index])),
  );
  return { folds, confidence };
}
