import { range } from 'es-toolkit';
import { addGrain } from '../../imaging/blend';
import { blurPlane } from '../../imaging/blur';
import {
  computeRgb,
  convertLinearToByte,
  getLinearPixel,
  getLuminance,
  getTrimmedMeanColor,
  LINEAR_BY_BYTE,
} from '../../imaging/color';
import type { RgbImage } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import { createWhiteNoise } from '../../imaging/noise';
import { invertMask } from '../../imaging/planeArithmetic';
import { resizeImage } from '../../imaging/resample';
import type { Matte } from '../matte';
import type { PhotoLighting } from '../photoLighting';
import type { Subject } from '../subject';
import { getPersonColors } from './cutOutPerson';

/** The subject takes the scene's red-to-blue ratio to this power, within the limits. */
const TINT = { exponent: 0.1, minimum: 1, maximum: 1.11 };
const SOURCE_CAST_REMOVAL = 0.3;
/** The change in light from the center to the side of the picture, and from the chin to the bottom. */
const SIDE_LIGHT = 0.3;
const MAX_FALLOFF = 0.45;
const LIGHT_WRAP = { sigmaCm: 0.22, strength: 0.35 };

/** Creates the linear gain of each channel at each pixel that matches the person to the scene. */
function createRelighting(
  { image, frame }: Subject,
  { lightColor, sideBalance }: PhotoLighting,
  backdrop: RgbImage,
  lightSide: number,
): (channel: number, index: number) => number {
  const scene = getTrimmedMeanColor(
    range(0, backdrop.width * backdrop.height, 499).map(index => getLinearPixel(backdrop, index)),
    0.3,
    1,
  );
  const warmth =
    clamp((scene[0] / (scene[2] + 1e-4)) ** TINT.exponent, TINT.minimum, TINT.maximum) *
    (lightColor[1] / lightColor[0]) ** SOURCE_CAST_REMOVAL;
  const tint = computeRgb(channel => warmth ** (1 - channel));
  const sideLight = SIDE_LIGHT * lightSide * (1 - Math.abs(sideBalance));
  const falloff = MAX_FALLOFF * smoothstep(0.6, 0, getLuminance(...scene));
  const columnGains = Float32Array.from(
    { length: image.width },
    (_, x) => 1 + sideLight * Math.tanh((x - frame.origin.x) / (10 * frame.pixelsPerCm)),
  );
  const rowGains = Float32Array.from(
    { length: image.height },
    (_, y) => 1 - falloff * smoothstep(6, 20, (y - frame.origin.y) / frame.pixelsPerCm),
  );
  return (channel, index) =>
    tint[channel] * columnGains[index % image.width] * rowGains[(index / image.width) | 0];
}

export interface PersonInput {
  subject: Subject;
  matte: Matte;
  lighting: PhotoLighting;
  backdrop: RgbImage;
  /** -1 if the backdrop is lit from the left, 1 if from the right. */
  lightSide: number;
  seed: number;
}

export function compositePerson({
  subject,
  matte,
  lighting,
  backdrop,
  lightSide,
  seed,
}: PersonInput): RgbImage {
  const { image, frame } = subject;
  const interior = blurPlane(matte.alpha, LIGHT_WRAP.sigmaCm * frame.pixelsPerCm);
  const person = getPersonColors(subject, matte, interior).data;
  const getGain = createRelighting(subject, lighting, backdrop, lightSide);
  const canvas = resizeImage(backdrop, image);
  addGrain(canvas, createWhiteNoise(image, seed), lighting.grainLevels, invertMask(matte.alpha));
  const { data } = canvas;
  for (let index = 0; index < interior.data.length; index++) {
    const opacity = matte.alpha.data[index];
    if (opacity === 0) continue;
    // Dark hair takes less of the wrapped light, or it would turn gray.
    const wrap =
      LIGHT_WRAP.strength * (1 - interior.data[index]) * (0.25 + person[index * 3 + 1] / 255);
    for (let channel = 0, offset = index * 3; channel < 3; channel++, offset++) {
      const relit = convertLinearToByte(LINEAR_BY_BYTE[person[offset]] * getGain(channel, index));
      data[offset] = lerp(data[offset], relit, opacity * (1 - wrap));
    }
  }
  return canvas;
}
