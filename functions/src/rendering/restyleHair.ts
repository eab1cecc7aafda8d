import { ApiError } from '../../../contract/errors';
import type { HairColor } from '../../../contract/hairColors';
import type { SalonCard } from '../../../contract/salonCard';
import type { Cut } from '../catalog/Cut';
import { describeColor, describeCut } from '../catalog/salonCard';
import { computeRgb, convertLinearToRgb, convertRgbToLab } from '../imaging/color';
import type { RgbImage } from '../imaging/image';
import { visitPolygonPixels } from '../imaging/paint';
import { NOSE_AND_MOUTH } from '../vision/faceLandmarks';
import { getLandmarks } from '../vision/faceMesh';
import { dyeHair } from './hairColor/dyeHair';
import { getDyedColor, hasVisibleHair, measureHairColor } from './hairColor/hairPigment';
import { findHaircutRefusal } from './haircut/findHaircutRefusal';
import { renderHaircut } from './haircut/renderHaircut';
import { estimatePhotoLighting } from './photoLighting';
import type { Subject } from './subject';

/** A null cut or color keeps the person's own. */
export interface HairStyle {
  cut: Cut | null;
  color: HairColor | null;
}

function validatePhoto(subject: Subject, { cut }: HairStyle): void {
  const refusal = cut && findHaircutRefusal(subject, cut.groom);
  if (refusal) throw refusal;
  if (!cut && !hasVisibleHair(subject)) {
    throw new ApiError('hair_not_visible', 'photo shows no hair to color');
  }
}

function restoreNoseAndMouth(canvas: RgbImage, { image, face }: Subject): void {
  visitPolygonPixels(image, [getLandmarks(face, NOSE_AND_MOUTH)], 0, index => {
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      canvas.data[offset] = image.data[offset];
    }
  });
}

/** Applies a cut, a color or both, and describes the result for a stylist. */
export async function restyleHair(
  subject: Subject,
  style: HairStyle,
  seed: number,
): Promise<{ image: RgbImage; salonCard: SalonCard }> {
  const { cut, color } = style;
  validatePhoto(subject, style);
  const lighting = estimatePhotoLighting(subject);
  const currentColor = measureHairColor(subject);
  const hairColor = color ? getDyedColor(color, lighting.lightColor) : currentColor;
  const input = { subject, lighting, hairColor, seed };
  const image = cut ? await renderHaircut(input, cut) : dyeHair(input);
  restoreNoseAndMouth(image, subject);

  const currentAlbedo = computeRgb(channel => currentColor[channel] / lighting.lightColor[channel]);
  const currentLightness = convertRgbToLab(convertLinearToRgb(currentAlbedo)).l;
  return {
    image,
    salonCard: {
      cut: cut && describeCut(cut),
      color: color && describeColor(color, currentLightness),
    },
  };
}
