import { minBy } from 'es-toolkit';
import type { BestLookAdvice } from '../../../contract/bestLookAdvice';
import type { HairTexture } from '../../../contract/catalog';
import { HAIR_COLOR_BY_ID } from '../../../contract/hairColors';
import { ALL_CUTS } from '../catalog/allCuts';
import type { Cut } from '../catalog/Cut';
import { TEXTURE_FAMILIES } from '../catalog/cutAttributes';
import { clamp } from '../imaging/math';
import { sumPlane } from '../imaging/planeArithmetic';
import { cropPlane } from '../imaging/resample';
import { measureFullness, measureHairCoherence } from './hairColor/hairPigment';
import { findHaircutRefusal, isHeadCovered } from './haircut/findHaircutRefusal';
import { TEXTURES } from './haircut/textures';
import type { HairStyle } from './restyleHair';
import type { Subject } from './subject';

const EARLOBE_BELOW_ORIGIN_CM = 2;
/** Less hair than this below the ears is a short cut; more is a ponytail or loose hair. */
const MIN_HANGING_AREA_CM2 = 2.5;
/** From the area of the hair below the ears, or of all hair for a short cut, to its length. */
const HANGING_LENGTH = { baseCm: 30, cmPerCm2: 0.06 };
const SHORT_LENGTH_CM_PER_CM2 = 0.075;
/** The flow coherence that is typical of each texture. */
const TEXTURE_COHERENCES: Record<HairTexture, number> = {
  coily: 0.17,
  curly: 0.28,
  wavy: 0.45,
  straight: 0.62,
};
const COHERENCE_WEIGHT = 5;
const MIN_FULLNESS = 0.7;
/** Bangs, a fade, great height, a mullet and braids are large changes, so a cut with them must match more closely. */
const COMMITMENT_PENALTY = 0.35;
/** Flat-ironed hair has less volume than most people's own, which rarely flatters. */
const SLEEK_PENALTY = 0.25;

function estimateHairLengthCm({ masks: { hair }, frame }: Subject): number {
  const top = clamp(
    Math.round(frame.origin.y + EARLOBE_BELOW_ORIGIN_CM * frame.pixelsPerCm),
    0,
    hair.height - 1,
  );
  const hangingAreaCm2 =
    sumPlane(cropPlane(hair, { left: 0, top, width: hair.width, height: hair.height - top })) /
    frame.pixelsPerCm ** 2;
  const areaCm2 = sumPlane(hair) / frame.pixelsPerCm ** 2;
  if (hangingAreaCm2 >= MIN_HANGING_AREA_CM2) {
    return HANGING_LENGTH.baseCm + HANGING_LENGTH.cmPerCm2 * hangingAreaCm2;
  }
  return SHORT_LENGTH_CM_PER_CM2 * areaCm2;
}

function countLargeChanges({ groom, textureId }: Cut): number {
  const hasBangsOrFade = groom.generator === 'draped' ? groom.bangs : groom.fadeHeightCm;
  const hasFringe = groom.generator === 'combed' && groom.comb.forward > 0 && groom.topLengthCm > 3;
  const isTall = groom.generator === 'radial' && groom.topLengthCm > 5;
  const isMullet = groom.generator === 'combed' && groom.napeLengthCm;
  return [hasBangsOrFade, hasFringe, isTall, isMullet, TEXTURES[textureId].plyCount].filter(Boolean)
    .length;
}

/** Selects the face-match cut nearest to the person's own hair. A covered, shaved or bald head is left alone. */
export function selectBestLookHair(
  subject: Subject,
  { faceShape, colorId }: BestLookAdvice['hair'],
): HairStyle | null {
  if (measureFullness(subject) < MIN_FULLNESS || isHeadCovered(subject)) return null;
  const lengthCm = estimateHairLengthCm(subject);
  const coherence = measureHairCoherence(subject);
  const candidates = ALL_CUTS.filter(
    cut => faceShape in cut.reasons && !findHaircutRefusal(subject, cut.groom),
  );
  const cut = minBy(candidates, candidate => {
    const { groom, textureId } = candidate;
    const lengthDistance = Math.abs(
      Math.log((groom.generator === 'draped' ? groom.lengthCm : groom.topLengthCm) / lengthCm),
    );
    const textureDistance =
      COHERENCE_WEIGHT * Math.abs(TEXTURE_COHERENCES[TEXTURE_FAMILIES[textureId]] - coherence);
    return (
      lengthDistance +
      textureDistance +
      COMMITMENT_PENALTY * countLargeChanges(candidate) +
      (textureId === 'sleek' ? SLEEK_PENALTY : 0)
    );
  });
  return { cut: cut ?? null, color: HAIR_COLOR_BY_ID[colorId] };
}
