import type { BestLookAdvice } from '../../../../contract/bestLookAdvice';
import type { Color } from '../../../../contract/color';
import type { MakeupIntensity } from '../../../../contract/generate';
import { computeRgb } from '../../imaging/color';
import { type Box, getBoundingBox } from '../../imaging/geometry';
import { cloneImage, type RgbImage } from '../../imaging/image';
import { createRandom } from '../../imaging/random';
import { cropImage, pasteImage } from '../../imaging/resample';
import { getBareSkinMask, getSkinRestoringGain } from '../bareSkin';
import { estimateLightColor } from '../photoLighting';
import { cropSubject, type Subject } from '../subject';
import { applyBase } from './applyBase';
import { applyBlush } from './applyBlush';
import { applyBrows } from './applyBrows';
import { applyEyes } from './applyEyes';
import { applyLips } from './applyLips';
import { MAKEUP_STRENGTHS, type MakeupInput } from './MakeupInput';
import { tintPixel } from './pigment';

const FACE_MARGIN_CM = 3;

export function getLipColor({ lips }: BestLookAdvice, intensity: MakeupIntensity): Color {
  return intensity === 'evening' ? lips.eveningColor : lips.naturalColor;
}

function getFaceBox({ image, face, frame }: Subject): Box {
  return getBoundingBox(face.landmarks, FACE_MARGIN_CM * frame.pixelsPerCm, image);
}

/** Returns the photo with makeup. Pigments only scale each pixel's light, so nothing is reshaped. */
export function applyMakeup(
  wholeSubject: Subject,
  advice: BestLookAdvice,
  intensity: MakeupIntensity,
  seed: number,
): RgbImage {
  const box = getFaceBox(wholeSubject);
  const subject = cropSubject(wholeSubject, box);
  const input: MakeupInput = {
    subject,
    advice,
    strength: MAKEUP_STRENGTHS[intensity],
    lightColor: estimateLightColor(wholeSubject.image, wholeSubject.face),
    skin: getBareSkinMask(subject),
    random: createRandom(seed),
  };
  const canvas = cloneImage(subject.image);
  applyBase(canvas, input);
  applyBrows(canvas, input);
  if (intensity !== 'none') {
    applyBlush(canvas, input);
    applyEyes(canvas, input);
    applyLips(canvas, input, getLipColor(advice, intensity));
  }
  return pasteImage(wholeSubject.image, canvas, box);
}

/** Returns `canvas` with the mean skin lightness of `wholeSubject`. */
export function restoreSkinLightness(canvas: RgbImage, wholeSubject: Subject): RgbImage {
  const box = getFaceBox(wholeSubject);
  const [subject, crop] = [cropSubject(wholeSubject, box), cropImage(canvas, box)];
  const skin = getBareSkinMask(subject);
  const gain = getSkinRestoringGain(subject.image, crop, skin);
  const gains = computeRgb(() => gain);
  for (let index = 0; index < skin.data.length; index++) {
    if (skin.data[index] > 0) tintPixel(crop, index, gains, skin.data[index]);
  }
  return pasteImage(canvas, crop, box);
}
