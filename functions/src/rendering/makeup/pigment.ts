import {
  computeRgb,
  convertLinearToByte,
  getLuminance,
  LINEAR_BY_BYTE,
  type Rgb,
} from '../../imaging/color';
import type { RgbImage } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import type { Subject } from '../subject';

/** Multiplies one pixel by `gains` in linear light, which keeps the texture under the pigment. */
export function tintPixel({ data }: RgbImage, index: number, gains: Rgb, opacity: number): void {
  for (let channel = 0, offset = index * 3; channel < 3; channel++, offset++) {
    data[offset] = lerp(
      data[offset],
      convertLinearToByte(LINEAR_BY_BYTE[data[offset]] * gains[channel]),
      opacity,
    );
  }
}

export interface Finish {
  /** From 0 to 1: how far the hue moves from the skin's to the product's. */
  chroma: number;
  /** The same for the luminance. */
  coverage: number;
  /** At most 1, so that no product looks chalky on deep skin or glows in dim light. */
  maxLuminanceGain: number;
}

/** Returns the gains that turn `surface` toward `pigment`. Both colors are linear. */
export function getPigmentGains(
  surface: Rgb,
  pigment: Rgb,
  { chroma, coverage, maxLuminanceGain }: Finish,
): Rgb {
  const surfaceLuminance = getLuminance(...surface) + 1e-3;
  const luminanceRatio = (getLuminance(...pigment) + 1e-3) / surfaceLuminance;
  const luminanceGain = Math.min(maxLuminanceGain, luminanceRatio ** coverage);
  return computeRgb(
    channel =>
      luminanceGain *
      lerp(1, (pigment[channel] + 1e-3) / (surface[channel] + 1e-3) / luminanceRatio, chroma),
  );
}

/** From 0 to 1: how free of hair and glasses a pixel of the face is. */
export function getUncoveredWeight({ masks }: Subject, index: number): number {
  return smoothstep(0.55, 0.15, masks.hair.data[index] + masks.accessories.data[index]);
}
