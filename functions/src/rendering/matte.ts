import { applyGuidedFilter } from '../imaging/guidedFilter';
import { computePlane, type Plane, type RgbImage } from '../imaging/image';
import { extrapolateColor } from '../imaging/inpaint';
import { clamp, lerp } from '../imaging/math';
import { getDistanceToMask } from '../imaging/morphology';
import { invertMask, multiplyPlanes, smoothstepPlane } from '../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../imaging/pushPull';
import { resizeImage, resizePlane, scaleSize } from '../imaging/resample';

const STATISTICS_PIXELS_PER_CM = 5;
/** The band around the mask's edge in which color decides the opacity. */
const BAND_DEPTH_CM = { inside: [1.3, 0.26], outside: [-3.2, -1.3] } as const;
/** The colors of the two sides are sampled beyond these distances from the edge. */
const SAMPLE_DEPTH_CM = { inside: [0.19, 0.9], outside: [-0.7, -1] } as const;
const CELL_SIZE_CM = { mean: 0.8, variance: 1.2 };
const GUIDED_RANGE = [0.1, 0.95] as const;
const GUIDED_RADIUS_CM = 0.35;
/** The squared color distance between the sides, over their variance, from unusable to reliable. */
const SEPARATION_RANGE = [3, 16] as const;
const MIN_VARIANCE = 100;
const VARIANCE_WEIGHTS = { inside: 0.5, outside: 6 };
/** Dead zones at both ends of the color line absorb noise, the more so inside the mask. */
const CLEAR_POSITION = 0.04;
const OPAQUE_POSITIONS = { inside: 0.76, outside: 0.98 };

export interface Matte {
  alpha: Plane;
  /** From 0 to 1: how well the local colors separate the two sides. */
  confidence: Plane;
  /** The mean colors of each side, extended across the edge. */
  foreground: RgbImage;
  background: RgbImage;
}

function getSquaredDistance(first: RgbImage, second: RgbImage, index: number): number {
  let sum = 0;
  for (let offset = index * 3; offset < index * 3 + 3; offset++) {
    sum += (first.data[offset] - second.data[offset]) ** 2;
  }
  return sum;
}

function measureSide(image: RgbImage, known: Plane): { mean: RgbImage; variance: Plane } {
  const mean = extrapolateColor(image, known, CELL_SIZE_CM.mean * STATISTICS_PIXELS_PER_CM);
  const squaredErrors = computePlane(known, index => getSquaredDistance(image, mean, index));
  const [variance] = extrapolateLocalMean(
    [squaredErrors],
    known,
    CELL_SIZE_CM.variance * STATISTICS_PIXELS_PER_CM,
  );
  return { mean, variance };
}

/** Returns each pixel's distance inside the mask's edge; it is negative outside. */
function getDepthCm(mask: Plane): Plane {
  const outsidePx = getDistanceToMask(mask).data;
  const insidePx = getDistanceToMask(invertMask(mask)).data;
  return computePlane(
    mask,
    index => (insidePx[index] - outsidePx[index]) / STATISTICS_PIXELS_PER_CM,
  );
}

/** Measures both sides of the mask's edge, on copies at STATISTICS_PIXELS_PER_CM. */
function measureEdgeColors(image: RgbImage, mask: Plane): Omit<Matte, 'alpha'> {
  const depthCm = getDepthCm(mask);
  const inner = measureSide(image, smoothstepPlane(...SAMPLE_DEPTH_CM.inside, depthCm));
  const outer = measureSide(image, smoothstepPlane(...SAMPLE_DEPTH_CM.outside, depthCm));
  const separation = computePlane(mask, index => {
    const variance =
      MIN_VARIANCE +
      VARIANCE_WEIGHTS.outside * outer.variance.data[index] +
      VARIANCE_WEIGHTS.inside * inner.variance.data[index];
    return getSquaredDistance(inner.mean, outer.mean, index) / variance;
  });
  const confidence = multiplyPlanes(
    smoothstepPlane(...SEPARATION_RANGE, separation),
    smoothstepPlane(...BAND_DEPTH_CM.outside, depthCm),
    smoothstepPlane(...BAND_DEPTH_CM.inside, depthCm),
  );
  return { confidence, foreground: inner.mean, background: outer.mean };
}

/** Returns where a pixel lies on the line from `start` (0) to `end` (1); `damping` pulls a short line to 0. */
export function projectColor(
  image: RgbImage,
  start: RgbImage,
  end: RgbImage,
  index: number,
  damping: number,
): number {
  let projection = 0;
  let squaredLength = damping;
  for (let offset = index * 3; offset < index * 3 + 3; offset++) {
    const span = end.data[offset] - start.data[offset];
    projection += (image.data[offset] - start.data[offset]) * span;
    squaredLength += span * span;
  }
  return projection / squaredLength;
}

/**
 * Refines a coarse `mask` to strand level. Near the edge, each pixel is projected onto the line from
 * the local background color to the local foreground color; where those two are alike or vary too
 * much, the guided filter decides.
 */
export function estimateMatte(image: RgbImage, mask: Plane, pixelsPerCm: number): Matte {
  const size = scaleSize(image, STATISTICS_PIXELS_PER_CM / pixelsPerCm);
  const edge = measureEdgeColors(resizeImage(image, size), resizePlane(mask, size));
  const foreground = resizeImage(edge.foreground, image);
  const background = resizeImage(edge.background, image);
  const confidence = resizePlane(edge.confidence, image);
  const alpha = smoothstepPlane(
    ...GUIDED_RANGE,
    applyGuidedFilter(image, mask, GUIDED_RADIUS_CM * pixelsPerCm),
  );
  for (let index = 0; index < alpha.data.length; index++) {
    if (confidence.data[index] === 0) continue;
    const position = projectColor(image, background, foreground, index, 1);
    const opaquePosition = lerp(
      OPAQUE_POSITIONS.outside,
      OPAQUE_POSITIONS.inside,
      alpha.data[index],
    );
    const projected = clamp((position - CLEAR_POSITION) / (opaquePosition - CLEAR_POSITION));
    alpha.data[index] = lerp(alpha.data[index], projected, confidence.data[index]);
  }
  return { alpha, confidence, foreground, background };
}
