import { getBoundingBox } from '../../imaging/geometry';
import type { Plane, RgbImage } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import { getMaskBox } from '../../imaging/morphology';
import { visitPolygonPixels } from '../../imaging/paint';
import { addPlanes } from '../../imaging/planeArithmetic';
import { pasteImage } from '../../imaging/resample';
import { EYES, getBrowOutline, getEyeOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import type { HairEditInput } from '../HairEditInput';
import { estimateMatte } from '../matte';
import { cropSubject, type Subject } from '../subject';
import { extractHairShade } from './hairShade';
import { createHairShader } from './hairShader';

const FLYAWAY_MARGIN_CM = 2.5;
/** The shade above which hair shows a surface highlight, and that highlight's share of the excess. */
const HIGHLIGHT = { minShade: 1.5, fraction: 0.3 };

/** The matte follows color alone, so it would include dark brows, eyes, glasses and clothes near the hair. */
function excludeOtherParts(alpha: Plane, { masks, face, frame }: Subject): void {
  for (let index = 0; index < alpha.data.length; index++) {
    if (alpha.data[index] > 0)
      alpha.data[index] *= smoothstep(
        0,
        0.3,
        masks.hair.data[index] + masks.background.data[index] ** 4,
      );
  }
  for (const outline of [...EYES.map(getEyeOutline), ...EYES.map(getBrowOutline)]) {
    visitPolygonPixels(
      alpha,
      [getLandmarks(face, outline)],
      0.15 * frame.pixelsPerCm,
      (index, coverage) => {
        alpha.data[index] *=
          1 - Math.min(1, 2 * coverage) * smoothstep(0.8, 0.4, masks.hair.data[index]);
      },
    );
  }
}

/** Recolors the person's own hair. */
export function dyeHair({
  subject: wholeSubject,
  lighting,
  hairColor,
  seed,
}: HairEditInput): RgbImage {
  const { pixelsPerCm } = wholeSubject.frame;
  const { left, top, width, height } = getMaskBox(wholeSubject.masks.hair);
  const box = getBoundingBox(
    [
      { x: left, y: top },
      { x: left + width, y: top + height },
    ],
    FLYAWAY_MARGIN_CM * pixelsPerCm,
    wholeSubject.image,
  );
  const subject = cropSubject(wholeSubject, box);
  const { image, masks } = subject;

  const { alpha, confidence, background } = estimateMatte(image, masks.hair, pixelsPerCm);
  excludeOtherParts(alpha, subject);
  const shades = extractHairShade(
    image,
    alpha,
    addPlanes(masks.faceSkin, masks.bodySkin),
    pixelsPerCm,
    seed,
  );
  const shadeHair = createHairShader(hairColor, lighting.lightColor);
  for (let index = 0; index < alpha.data.length; index++) {
    const opacity = alpha.data[index];
    if (opacity === 0) continue;
    const specular = HIGHLIGHT.fraction * Math.max(0, shades.data[index] - HIGHLIGHT.minShade);
    // Under a wisp lies the background, not the pixel, which still contains the old color.
    const unmixing = confidence.data[index] * smoothstep(0, 0.3, opacity);
    for (let channel = 0, offset = index * 3; channel < 3; channel++, offset++) {
      const behind = lerp(image.data[offset], background.data[offset], unmixing);
      image.data[offset] = lerp(
        behind,
        shadeHair(channel, shades.data[index] - specular, specular),
        opacity,
      );
    }
  }
  return pasteImage(wholeSubject.image, image, box);
}
