import type { Rendering } from '../rendering/Rendering';

/** In 8-bit levels; above resampling error and soft shadows. */
const MAX_UNALTERED_DIFFERENCE = 20;

export function isPixelAltered({ image, source }: Rendering, index: number): boolean {
  for (let offset = index * 3; offset < index * 3 + 3; offset++) {
    if (Math.abs(image.data[offset] - source.data[offset]) > MAX_UNALTERED_DIFFERENCE) return true;
  }
  return false;
}
