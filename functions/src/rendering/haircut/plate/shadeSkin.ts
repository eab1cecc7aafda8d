import type { Plane, RgbImage } from '../../../imaging/image';

/** Light scatters under the skin, so its shadows lose less red than blue. */
const SHADOW_TINT = [0.9, 1.03, 1.14];

/** Darkens `canvas` in place by the per-pixel `gains`, with the warm shadows of skin. */
export function shadeSkin({ data }: RgbImage, gains: Plane): void {
  for (let index = 0; index < gains.data.length; index++) {
    const shadow = 1 - gains.data[index];
    if (Math.abs(shadow) < 2e-3) continue;
    for (let channel = 0; channel < 3; channel++) {
      data[index * 3 + channel] *= 1 - shadow * SHADOW_TINT[channel];
    }
  }
}
