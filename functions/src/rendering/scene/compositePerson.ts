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
import { keepLargeComponents } from '../../imaging/components';
import { cloneImage, type Plane, type RgbImage, type Size } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import { dilateMask, getDistanceToMask } from '../../imaging/morphology';
import { createWhiteNoise } from '../../imaging/noise';
import { invertMask, multiplyPlanes, smoothstepPlane } from '../../imaging/planeArithmetic';
import { resizeImage, resizePlane } from '../../imaging/resample';
import { estimateMatte, type Matte } from '../matte';
import type { PhotoLighting } from '../photoLighting';
import type { Subject } from '../subject';

/** The subject takes the scene's red-to-blue ratio to this power, within the limits. */
const TINT = { exponent: 0.1, minimum: 1, maximum: 1.11 };
const SOURCE_CAST_REMOVAL = 0.3;
/** The change in light from the center to the side of the picture, and from the chin to the bottom. */
const SIDE_LIGHT = 0.3;
const MAX_FALLOFF = 0.45;
const LIGHT_WRAP = { sigmaCm: 0.22, strength: 0.35 };
const HAIR_REACH_CM = 2.5;
const STATISTICS_SIZE: Size = { width: 256, height: 256 };

/** Returns the matte of the person. Only hair has a wide soft edge; bystanders are left out. */
export function cutOutPerson({ image, masks, frame }: Subject): Matte {
  const reducedPixelsPerCm = (frame.pixelsPerCm * STATISTICS_SIZE.width) / image.width;
  const people = invertMask(resizePlane(masks.background, STATISTICS_SIZE));
  const person = resizePlane(
    multiplyPlanes(people, dilateMask(keepLargeComponents(people), reducedPixelsPerCm)),
    image,
  );
  const matte = estimateMatte(image, person, frame.pixelsPerCm);
  const hairDistance = getDistanceToMask(resizePlane(masks.hair, STATISTICS_SIZE));
  const nearHair = resizePlane(
    smoothstepPlane(HAIR_REACH_CM * reducedPixelsPerCm, reducedPixelsPerCm, hairDistance),
    image,
  ).data;
  const alpha = matte.alpha.data;
  for (let index = 0; index < alpha.length; index++) {
    const solidAlpha = Math.min(
      smoothstep(0.35, 0.85, alpha[index]),
      smoothstep(0.1, 0.4, person.data[index]),
    );
    const minAlpha = smoothstep(
      0.85,
      1,
      person.data[index] - masks.hair.data[index] * (1 - masks.hair.data[index] ** 8),
    );
    alpha[index] = Math.max(
      minAlpha,
      lerp(solidAlpha, alpha[index], nearHair[index] * lerp(0.35, 1, matte.confidence.data[index])),
    );
  }
  return matte;
}

/** Returns the person's colors without the old background, which partly covered pixels still contain. */
function decontaminate(
  image: RgbImage,
  { alpha, foreground, background }: Matte,
  interior: Plane,
): RgbImage {
  const result = cloneImage(image);
  for (let index = 0; index < alpha.data.length; index++) {
    const opacity = alpha.data[index];
    if (opacity === 0 || interior.data[index] > 0.999) continue;
    // The share of the background in the pixel, by projection onto the line between the two sides.
    let [projection, squaredLength] = [0, 300];
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      const span = background.data[offset] - foreground.data[offset];
      projection += (image.data[offset] - foreground.data[offset]) * span;
      squaredLength += span * span;
    }
    const spill =
      clamp(projection / squaredLength) *
      smoothstep(1, 0.85, Math.min(opacity, interior.data[index]));
    const trust = smoothstep(0.2, 0.9, opacity);
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      result.data[offset] = lerp(
        foreground.data[offset],
        image.data[offset] - spill * (background.data[offset] - foreground.data[offset]),
        trust,
      );
    }
  }
  return result;
}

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
  const person = decontaminate(image, matte, interior).data;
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
