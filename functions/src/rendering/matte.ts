import { applyGuidedFilter } from '../imaging/guidedFilter';
import { computePlane, createPlane, type Plane, type RgbImage } from '../imaging/image';
import { extrapolateColor } from '../imaging/inpaint';
import { clamp, lerp, smoothstep } from '../imaging/math';
import { getDistanceToMask } from '../imaging/morphology';
import { invertMask, smoothstepPlane } from '../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../imaging/pushPull';
import { resizeImage, resizePlane, scaleSize } from '../imaging/resample';

const STATISTICS_PIXELS_PER_CM = 5;
/** The band around the mask's edge in which color decides the opacity. */
const BAND_CM = { inside: 1.3, outside: 3.2 };
/** The colors of the two sides are sampled beyond these distances from the edge. */
const SAMPLE_DISTANCE_CM = { inside: 0.45, outside: 0.7 };
const GUIDED_RADIUS_CM = 0.35;
/** The squared color distance between the sides, over their variance, from unusable to reliable. */
const SEPARATION_RANGE = [3, 16] as const;
const MIN_VARIANCE = 100;

export interface Matte {
  alpha: Plane;
  /** From 0 to 1: how well the local colors separate the two sides. */
  confidence: Plane;
  /** The mean colors of each side, extended across the edge. */
  foreground: RgbImage;
  background: RgbImage;
}

function measureSide(
  image: RgbImage,
  known: Plane,
  cellSizePx: number,
): { mean: RgbImage; variance: Plane } {
  const mean = extrapolateColor(image, known, cellSizePx);
  const squaredErrors = computePlane(known, index => {
    let sum = 0;
    for (let offset = index * 3; offset < index * 3 + 3; offset++)
      sum += (image.data[offset] - mean.data[offset]) ** 2;
    return sum;
  });
  return { mean, variance: extrapolateLocalMean([squaredErrors], known, 1.5 * cellSizePx)[0] };
}

/**
 * Refines a coarse `mask` to strand level. Near the edge, each pixel is projected onto the line from
 * the local background color to the local foreground color; where those two are alike or vary too
 * much, the guided filter decides.
 */
export function estimateMatte(image: RgbImage, mask: Plane, pixelsPerCm: number): Matte {
  const size = scaleSize(image, STATISTICS_PIXELS_PER_CM / pixelsPerCm);
  const [reducedImage, reducedMask] = [resizeImage(image, size), resizePlane(mask, size)];
  const [outsidePx, insidePx] = [
    getDistanceToMask(reducedMask),
    getDistanceToMask(invertMask(reducedMask)),
  ];
  const depthCm = computePlane(
    size,
    index => (insidePx.data[index] - outsidePx.data[index]) / STATISTICS_PIXELS_PER_CM,
  );
  const inner = measureSide(
    reducedImage,
    smoothstepPlane(0.19, 2 * SAMPLE_DISTANCE_CM.inside, depthCm),
    0.8 * STATISTICS_PIXELS_PER_CM,
  );
  const outer = measureSide(
    reducedImage,
    smoothstepPlane(-SAMPLE_DISTANCE_CM.outside, -SAMPLE_DISTANCE_CM.outside - 0.3, depthCm),
    0.8 * STATISTICS_PIXELS_PER_CM,
  );
  const separation = computePlane(size, index => {
    let squaredDistance = 0;
    for (let offset = index * 3; offset < index * 3 + 3; offset++)
      squaredDistance += (inner.mean.data[offset] - outer.mean.data[offset]) ** 2;
    return smoothstep(
      ...SEPARATION_RANGE,
      squaredDistance /
        (MIN_VARIANCE + 6 * outer.variance.data[index] + 0.5 * inner.variance.data[index]),
    );
  });
  const band = computePlane(
    size,
    index =>
      separation.data[index] *
      smoothstep(-BAND_CM.outside, -0.4 * BAND_CM.outside, depthCm.data[index]) *
      smoothstep(BAND_CM.inside, 0.2 * BAND_CM.inside, depthCm.data[index]),
  );

  const [foreground, background] = [resizeImage(inner.mean, image), resizeImage(outer.mean, image)];
  const confidence = resizePlane(band, image);
  const guided = applyGuidedFilter(image, mask, GUIDED_RADIUS_CM * pixelsPerCm);
  const alpha = createPlane(image);
  for (let index = 0; index < alpha.data.length; index++) {
    alpha.data[index] = smoothstep(0.1, 0.95, guided.data[index]);
    if (confidence.data[index] === 0) continue;
    let [projection, squaredLength] = [0, 1];
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      const span = foreground.data[offset] - background.data[offset];
      projection += (image.data[offset] - background.data[offset]) * span;
      squaredLength += span * span;
    }
    // The dead zones absorb the noise of each side, the more so where the mask agrees.
    const projected = clamp(
      (projection / squaredLength - 0.04) / lerp(0.94, 0.72, alpha.data[index]),
    );
    alpha.data[index] = lerp(alpha.data[index], projected, confidence.data[index]);
  }
  return { alpha, confidence, foreground, background };
}
