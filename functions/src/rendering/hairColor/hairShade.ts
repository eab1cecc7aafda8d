import { mean, quantile, rootMeanSquare } from 'simple-statistics';
import { blurPlane, blurWeighted } from '../../imaging/blur';
import { getLumaPlane } from '../../imaging/color';
import { createPlane, type Plane, type RgbImage } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import { multiplyPlanes, sampleMaskIndices, smoothstepPlane } from '../../imaging/planeArithmetic';
import { createRandom } from '../../imaging/random';
import { createStrandNoise, estimateHairFlow, smoothAlongFlow } from './hairFlow';

/** Keeps sensor noise in near-black hair from dominating the logarithm. */
const LUMA_OFFSET = 0.06;
const BAND_SIGMA_CM = { shading: 0.6, locks: 0.12 };
const COHERENCE_RANGE = { coily: 0.25, straight: 0.55 };
/** Each band's standard deviation in the log shade of dyed hair. */
const BAND_CONTRASTS = {
  straight: { shading: 0.55, locks: 0.24, detail: 0.16, strandNoise: 0.23, lockNoise: 0.09 },
  coily: { shading: 0.5, locks: 0.33, detail: 0.33, strandNoise: 0.08, lockNoise: 0.04 },
};
/** In standard deviations. Larger values, such as the glints of black hair, are compressed. */
const SOFT_LIMIT = 2.4;
/** The log shade at the 5th and the 95th percentile: dyed hair has deep shadows and soft highlights. */
const LOG_SHADE_RANGE = { shadow: -1.35, highlight: 0.72 };
/** Slightly above the median, because the median of short hair lies in its dark roots. */
const NORMALIZED_QUANTILE = 0.54;
const SKIN_SHADOW = { sigmaCm: 1.3, logShade: -2.6 };
const ROOT_SHADOW = { sigmaCm: 0.4, logShade: -3 };
/** Pixels at the silhouette contain background, which would otherwise glow as highlights. */
const EDGE = { sigmaCm: 0.3, maxLogShade: -0.2, noiseGain: 0.4 };

interface ShadeInput {
  image: RgbImage;
  alpha: Plane;
  skin: Plane;
  /** From 0 to 1: how much darker the roots are than the lengths. */
  rootDepth: number;
  pixelsPerCm: number;
  seed: number;
}

export function getLogLuma(image: RgbImage): Plane {
  const luma = getLumaPlane(image);
  for (let index = 0; index < luma.data.length; index++) {
    luma.data[index] = Math.log(luma.data[index] + LUMA_OFFSET);
  }
  return luma;
}

function subtractMasked(minuend: Plane, subtrahend: Plane, mask: Plane): Plane {
  const result = createPlane(mask);
  for (let index = 0; index < mask.data.length; index++) {
    result.data[index] = (minuend.data[index] - subtrahend.data[index]) * mask.data[index];
  }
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
export function extractHairShade({
  image,
  alpha,
  skin,
  rootDepth,
  pixelsPerCm,
  seed,
}: ShadeInput): { shade: Plane; strandNoise: Plane } {
  const random = createRandom(seed);
  const logLuma = getLogLuma(image);
  const interior = blurPlane(alpha, EDGE.sigmaCm * pixelsPerCm);
  const opaque = multiplyPlanes(smoothstepPlane(0.8, 1, alpha), interior);
  const sampleIndices = [0, ...sampleMaskIndices(opaque, 3000)];
  const flow = estimateHairFlow(logLuma, alpha, pixelsPerCm);
  const shading = blurWeighted(logLuma, opaque, BAND_SIGMA_CM.shading * pixelsPerCm);
  const smoothed = blurWeighted(logLuma, opaque, BAND_SIGMA_CM.locks * pixelsPerCm);
  const bands = {
    shading,
    locks: subtractMasked(smoothed, shading, opaque),
    detail: smoothAlongFlow(subtractMasked(logLuma, smoothed, opaque), flow, alpha),
    strandNoise: createStrandNoise(flow, alpha, 3 * pixelsPerCm, random),
    lockNoise: blurPlane(createStrandNoise(flow, alpha, 8 * pixelsPerCm, random), 2.5),
  };

  const straightness = smoothstep(COHERENCE_RANGE.coily, COHERENCE_RANGE.straight, flow.coherence);
  const score = createPlane(image);
  for (const name of Object.keys(bands) as (keyof typeof bands)[]) {
    addNormalizedBand(
      score,
      bands[name],
      lerp(BAND_CONTRASTS.coily[name], BAND_CONTRASTS.straight[name], straightness),
      alpha,
      sampleIndices,
    );
  }
  const [low, middle, high] = quantile(
    sampleIndices.map(index => score.data[index]),
    [0.05, 0.45, 0.95],
  );
  const [nearSkin, nearRoots] = [SKIN_SHADOW, ROOT_SHADOW].map(
    ({ sigmaCm }) => blurPlane(skin, sigmaCm * pixelsPerCm).data,
  );
  const shade = createPlane(image);
  for (let index = 0; index < shade.data.length; index++) {
    if (alpha.data[index] === 0) continue;
    const offset = score.data[index] - middle;
    const logShade =
      offset < 0
        ? (offset * LOG_SHADE_RANGE.shadow) / (low - middle - 0.01)
        : (offset * LOG_SHADE_RANGE.highlight) / (high - middle + 0.01);
    const edgeWeight = 1 - smoothstep(0.7, 1, opaque.data[index]) ** 2;
    const edgeLogShade = Math.min(
      logShade,
      EDGE.maxLogShade + EDGE.noiseGain * bands.strandNoise.data[index],
    );
    const skinShadow =
      SKIN_SHADOW.logShade * nearSkin[index] + ROOT_SHADOW.logShade * nearRoots[index];
    shade.data[index] = Math.exp(lerp(logShade, edgeLogShade, edgeWeight) + rootDepth * skinShadow);
  }
  const medianShade =
    quantile(
      sampleIndices.map(index => shade.data[index]),
      NORMALIZED_QUANTILE,
    ) + 1e-3;
  for (let index = 0; index < shade.data.length; index++) shade.data[index] /= medianShade;
  return { shade, strandNoise: bands.strandNoise };
}
