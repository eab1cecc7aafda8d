import { drawOverlay } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import type { Plane, RgbImage } from '../../../imaging/image';
import { extrapolateColor } from '../../../imaging/inpaint';
import { smoothstepPlane, thresholdPlane } from '../../../imaging/planeArithmetic';
import { resizeImage, resizePlane, scaleSize } from '../../../imaging/resample';
import type { Texture } from './Pattern';

const EDGE_SIGMA_PX = 2.5;
const FILL_REDUCTION = 5;

// Ranges of the blurred mask.
const OPACITY_RANGE = [0.35, 0.65] as const;
const PURE_COLOR_RANGE = [0.78, 0.95] as const;

/** Returns the smooth continuation of the colors inside `mask`, over the whole image. */
export function extendColors(image: RgbImage, mask: Plane, cellSizePx = FILL_REDUCTION): RgbImage {
  const size = scaleSize(image, 1 / FILL_REDUCTION);
  const known = thresholdPlane(resizePlane(mask, size), PURE_COLOR_RANGE[1]);
  return resizeImage(
    extrapolateColor(resizeImage(image, size), known, cellSizePx / FILL_REDUCTION),
    image,
  );
}

/** Smooths the edge of `mask`, and replaces the pixels along it, which are mixed with background. */
export function createTexture(photo: RgbImage, mask: Plane): Texture {
  const softMask = blurPlane(mask, EDGE_SIGMA_PX);
  const interior = smoothstepPlane(...PURE_COLOR_RANGE, softMask);
  const image = extendColors(photo, interior);
  drawOverlay(image, photo, interior);
  return { image, alpha: smoothstepPlane(...OPACITY_RANGE, softMask) };
}
