import { range } from 'es-toolkit';
import { median, quantile } from 'simple-statistics';
import { computeRgb } from '../../imaging/color';
import { fillHoles, keepLargeComponents, morphMask } from '../../imaging/components';
import { createPlane, type Plane, type RgbImage, type Size } from '../../imaging/image';
import { clamp } from '../../imaging/math';
import {
  invertMask,
  multiplyPlanes,
  sampleMaskIndices,
  thresholdPlane,
} from '../../imaging/planeArithmetic';

// Color distances are the largest channel difference, in 8-bit levels.
const MAX_BORDER_DISTANCE = 5;
const NOISE_DISTANCE = 2.5;
const MAX_SHADOW_DISTANCE = 45;
const MIN_BACKDROP_BORDER_FRACTION = 0.85;
/** Cast shadows are dropped up to this fraction of the contrast of the garment's palest parts. */
const SHADOW_CONTRAST_RATIO = 0.4;
const PALEST_QUANTILE = 0.12;
const SAMPLE_COUNT = 1000;
const BORDER_INSET_PX = 3;
const MIN_GAP_RADIUS_PX = 3;

/** Cuts out a product shot. Returns null unless the photo's border is one flat color. */
export function cutOutFromBackdrop(photo: RgbImage): Plane | null {
  const borderIndices = getBorderIndices(photo);
  const distances = getColorDistances(photo, borderIndices);
  const borderDistance = quantile(
    borderIndices.map(index => distances.data[index]),
    MIN_BACKDROP_BORDER_FRACTION,
  );
  if (borderDistance > MAX_BORDER_DISTANCE) return null;
  const tolerance = NOISE_DISTANCE + 1.5 * borderDistance;

  const getSilhouette = (threshold: number): Plane =>
    keepLargeComponents(
      morphMask(fillHoles(morphMask(thresholdPlane(distances, threshold), 'close', 1)), 'open', 1),
      0.3,
    );
  const garmentIndices = sampleMaskIndices(getSilhouette(tolerance), SAMPLE_COUNT);
  if (garmentIndices.length === 0) return createPlane(photo);
  const contrast = quantile(
    garmentIndices.map(index => distances.data[index]),
    PALEST_QUANTILE,
  );
  const threshold = clamp(SHADOW_CONTRAST_RATIO * contrast, tolerance, MAX_SHADOW_DISTANCE);
  const silhouette = getSilhouette(threshold);
  if (threshold < 3 * tolerance) return silhouette;

  // In a garment that contrasts with the backdrop, a flat patch of backdrop color is a gap.
  const gaps = morphMask(
    invertMask(thresholdPlane(distances, tolerance)),
    'open',
    MIN_GAP_RADIUS_PX,
  );
  return multiplyPlanes(silhouette, invertMask(gaps));
}

function getBorderIndices({ width, height }: Size): number[] {
  return [
    ...range(0, width, 4).flatMap(x => [
      BORDER_INSET_PX * width + x,
      (height - BORDER_INSET_PX) * width + x,
    ]),
    ...range(0, height, 4).flatMap(y => [
      y * width + BORDER_INSET_PX,
      (y + 1) * width - BORDER_INSET_PX,
    ]),
  ];
}

function getColorDistances(photo: RgbImage, borderIndices: number[]): Plane {
  const { data } = photo;
  const [red, green, blue] = computeRgb(channel =>
    median(borderIndices.map(index => data[index * 3 + channel])),
  );
  const distances = createPlane(photo);
  for (let index = 0; index < distances.data.length; index++) {
    distances.data[index] = Math.max(
      Math.abs(data[index * 3] - red),
      Math.abs(data[index * 3 + 1] - green),
      Math.abs(data[index * 3 + 2] - blue),
    );
  }
  return distances;
}
