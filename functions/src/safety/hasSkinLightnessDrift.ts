import { quantile } from 'simple-statistics';
import { convertRgbToLab, getPixel } from '../imaging/color';
import { sampleMaskIndices } from '../imaging/planeArithmetic';
import type { Rendering } from '../rendering/Rendering';

/** In L*. */
const MAX_LIGHTNESS_DRIFT = 5;
const SAMPLE_COUNT = 600;
const MIN_SAMPLE_COUNT = 200;

/** Compares the face's skin pixel by pixel. */
export function hasSkinLightnessDrift({ image, source, sourceMasks }: Rendering): boolean {
  const drifts = sampleMaskIndices(sourceMasks.faceSkin, SAMPLE_COUNT).map(
    index => convertRgbToLab(getPixel(image, index)).l - convertRgbToLab(getPixel(source, index)).l,
  );
  if (drifts.length < MIN_SAMPLE_COUNT) return false;
  // Bangs and their shadow can cover half of a face, so a drift must affect two thirds of it.
  const [lowDrift, highDrift] = quantile(drifts, [1 / 3, 2 / 3]);
  return lowDrift > MAX_LIGHTNESS_DRIFT || highDrift < -MAX_LIGHTNESS_DRIFT;
}
