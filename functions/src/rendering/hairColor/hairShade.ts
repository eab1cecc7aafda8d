import { mean, median, rootMeanSquare } from 'simple-statistics';
import { blurPlane, blurWeighted } from '../../imaging/blur';
import { getLumaPlane } from '../../imaging/color';
import { createPlane, type Plane, type RgbImage } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import { createWhiteNoise } from '../../imaging/noise';
import { sampleMaskIndices, smoothstepPlane } from '../../imaging/planeArithmetic';
import { resizePlane, scaleSize } from '../../imaging/resample';
import { convolveAlongFlow, estimateHairFlow } from './hairFlow';

/** Keeps sensor noise in near-black hair from dominating the logarithm. */
const LUMA_OFFSET = 0.06;
const BAND_SIGMA_CM = { shading: 0.6, locks: 0.1 };
const COHERENCE_RANGE = { coily: 0.25, straight: 0.55 };
/** Each band's standard deviation in the log shade of dyed hair. */
const BAND_CONTRASTS = {
  straight: { shading: 0.5, locks: 0.3, detail: 0.2, strandNoise: 0.13, lockNoise: 0.1 },
  coily: { shading: 0.42, locks: 0.36, detail: 0.36, strandNoise: 0.08, lockNoise: 0.04 },
};
/** In standard deviations. Larger values, such as the glints of black hair, are compressed. */
const SOFT_LIMIT = 2.4;
const SKIN_SHADOW = { sigmaCm: 0.9, logShade: -1.3 };

export function getLogLuma(image: RgbImage): Plane {
  const luma = getLumaPlane(image);
  for (let index = 0; index < luma.data.length; index++)
    luma.data[index] = Math.log(luma.data[index] + LUMA_OFFSET);
  return luma;
}

function subtractMasked(minuend: Plane, subtrahend: Plane, mask: Plane): Plane {
  const result = createPlane(mask);
  for (let index = 0; index < mask.data.length; index++)
    result.data[index] = (minuend.data[index] - subtrahend.data[index]) * mask.data[index];
  return result;
}

/** Adds `band` to `total` under `alpha`, normalized over `sampleIndices` to the deviation `contrast`. */
function addNormalizedBand(
  total: Plane,
  band: Plane,
  contrast: number,
  alpha: Plane,
  sampleIndices: number[],
): void {
  const center = mean(sampleIndices.map(index => band.data[index]));
  const deviation = rootMeanSquare(sampleIndices.map(index => band.data[index] - center)) + 0.005;
  for (let index = 0; index < total.data.length; index++) {
    if (alpha.data[index] === 0) continue;
    const score = (band.data[index] - center) / deviation;
    total.data[index] += (contrast * score) / Math.sqrt(1 + (score / SOFT_LIMIT) ** 2);
  }
}

/**
 * Returns the light and shade of the hair without its pigment; the median is 1. Each frequency band
 * is rescaled to the contrast of normally exposed hair, and noise drawn out along the flow supplies
 * the strands that dark hair does not show.
 */
export function extractHairShade(
  image: RgbImage,
  alpha: Plane,
  skin: Plane,
  pixelsPerCm: number,
  seed: number,
): Plane {
  const logLuma = getLogLuma(image);
  const opaque = smoothstepPlane(0.7, 1, alpha);
  const sampleIndices = [0, ...sampleMaskIndices(opaque, 3000)];
  const flow = estimateHairFlow(logLuma, alpha, pixelsPerCm);
  const shading = blurWeighted(logLuma, opaque, BAND_SIGMA_CM.shading * pixelsPerCm);
  const smoothed = blurWeighted(logLuma, opaque, BAND_SIGMA_CM.locks * pixelsPerCm);
  const coarseNoise = resizePlane(createWhiteNoise(scaleSize(image, 5 / pixelsPerCm), seed), image);
  const bands = {
    shading,
    locks: subtractMasked(smoothed, shading, opaque),
    detail: convolveAlongFlow(subtractMasked(logLuma, smoothed, opaque), flow, alpha, 1, 2),
    strandNoise: convolveAlongFlow(createWhiteNoise(image, seed), flow, alpha, 1.2, 9),
    lockNoise: convolveAlongFlow(coarseNoise, flow, alpha, 0.25 * pixelsPerCm, 6),
  };

  const straightness = smoothstep(COHERENCE_RANGE.coily, COHERENCE_RANGE.straight, flow.coherence);
  const logShade = blurPlane(skin, SKIN_SHADOW.sigmaCm * pixelsPerCm);
  for (let index = 0; index < logShade.data.length; index++)
    logShade.data[index] *= SKIN_SHADOW.logShade;
  for (const name of Object.keys(bands) as (keyof typeof bands)[]) {
    addNormalizedBand(
      logShade,
      bands[name],
      lerp(BAND_CONTRASTS.coily[name], BAND_CONTRASTS.straight[name], straightness),
      alpha,
      sampleIndices,
    );
  }
  const medianLogShade = median(sampleIndices.map(index => logShade.data[index]));
  const shade = createPlane(image);
  for (let index = 0; index < shade.data.length; index++) {
    // The luminance of a thin wisp is mostly that of the background, so a wisp takes the median shade.
    if (alpha.data[index] > 0)
      shade.data[index] = Math.exp(
        Math.min(logShade.data[index] - medianLogShade, 2 * opaque.data[index]),
      );
  }
  return shade;
}
