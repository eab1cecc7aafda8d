import type { Plane, RgbImage } from './image';

/** Draws `overlay` onto `canvas`, in place, with the per-pixel opacity `alpha`. */
export function drawOverlay(canvas: RgbImage, overlay: RgbImage, alpha: Plane): void {
  const { data } = canvas;
  for (let index = 0; index < alpha.data.length; index++) {
    const opacity = alpha.data[index];
    if (opacity === 0) continue;
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      data[offset] += opacity * (overlay.data[offset] - data[offset]);
    }
  }
}

/** Adds `noise`, scaled to `sigma` 8-bit levels, to every channel of `canvas`, in place. */
export function addGrain(canvas: RgbImage, noise: Plane, sigma: number, mask: Plane): void {
  const { data } = canvas;
  for (let index = 0; index < mask.data.length; index++) {
    if (mask.data[index] === 0) continue;
    const change = noise.data[index] * sigma * mask.data[index];
    for (let offset = index * 3; offset < index * 3 + 3; offset++) data[offset] += change;
  }
}
