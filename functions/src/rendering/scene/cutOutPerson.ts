import { blurPlane } from '../../imaging/blur';
import { convertLinearToRgb, getLuminance } from '../../imaging/color';
import { keepLargeComponents } from '../../imaging/components';
import { cloneImage, type Plane, type RgbImage, type Size } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import { dilateMask, erodeMask, getDistanceToMask } from '../../imaging/morphology';
import { invertMask, multiplyPlanes, smoothstepPlane } from '../../imaging/planeArithmetic';
import { resizePlane } from '../../imaging/resample';
import { measureHairColor } from '../hairColor/hairPigment';
import { estimateMatte, type Matte, projectColor } from '../matte';
import type { Subject } from '../subject';

const SHOULDER_SIGMA_PX = 2.6;
const HAIR_REACH_CM = 2.5;
const SPILL_DAMPING = 300;
const HAIR_SPILL = { sigmaCm: 1.2, toleranceLevels: 9 };
const STATISTICS_SIZE: Size = { width: 256, height: 256 };

/** Returns the matte of the person. Only hair has a wide soft edge; bystanders are left out. */
export function cutOutPerson({ image, masks, frame }: Subject): Matte {
  const reducedPixelsPerCm = (frame.pixelsPerCm * STATISTICS_SIZE.width) / image.width;
  const people = invertMask(resizePlane(masks.background, STATISTICS_SIZE));
  const person = resizePlane(
    multiplyPlanes(
      people,
      dilateMask(
        keepLargeComponents(erodeMask(people, 0.5 * reducedPixelsPerCm)),
        1.5 * reducedPixelsPerCm,
      ),
    ),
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
  // Portrait mode softens the shoulders slightly, which also hides the steps of the mask.
  const softened = blurPlane(matte.alpha, SHOULDER_SIGMA_PX).data;
  for (let index = 0; index < alpha.length; index++) {
    alpha[index] = lerp(smoothstep(0.25, 0.95, softened[index]), alpha[index], nearHair[index]);
  }
  return matte;
}

/** Removes the old background from the pixels that the person covers only partly. */
function decontaminateEdges(
  image: RgbImage,
  { alpha, foreground, background }: Matte,
  interior: Plane,
): RgbImage {
  const result = cloneImage(image);
  for (let index = 0; index < alpha.data.length; index++) {
    const opacity = alpha.data[index];
    if (opacity === 0 || interior.data[index] > 0.999) continue;
    const spill =
      clamp(projectColor(image, foreground, background, index, SPILL_DAMPING)) *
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

/** Background that shows between locks near the silhouette takes the hair's hue, in place. */
function limitHairChroma({ data }: RgbImage, subject: Subject): void {
  const hairColor = convertLinearToRgb(measureHairColor(subject));
  const hairLuma = getLuminance(...hairColor);
  const nearBackground = blurPlane(
    subject.masks.background,
    HAIR_SPILL.sigmaCm * subject.frame.pixelsPerCm,
  ).data;
  const hair = subject.masks.hair.data;
  for (let index = 0; index < hair.length; index++) {
    if (hair[index] < 0.1 || nearBackground[index] < 0.02) continue;
    const luma = getLuminance(data[index * 3], data[index * 3 + 1], data[index * 3 + 2]);
    const weight =
      smoothstep(0.1, 0.4, hair[index]) * smoothstep(0.02, 0.12, nearBackground[index]);
    for (let channel = 0, offset = index * 3; channel < 3; channel++, offset++) {
      const expected = (luma * hairColor[channel]) / hairLuma;
      data[offset] = lerp(
        data[offset],
        clamp(
          data[offset],
          expected - HAIR_SPILL.toleranceLevels,
          expected + HAIR_SPILL.toleranceLevels,
        ),
        weight,
      );
    }
  }
}

/** Returns the person's colors without any trace of the old background. `interior` is the blurred matte. */
export function getPersonColors(subject: Subject, matte: Matte, interior: Plane): RgbImage {
  const colors = decontaminateEdges(subject.image, matte, interior);
  limitHairChroma(colors, subject);
  return colors;
}
