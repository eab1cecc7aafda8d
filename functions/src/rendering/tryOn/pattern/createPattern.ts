import type { GarmentCategory } from '../../../../../contract/analyze';
import { ApiError } from '../../../../../contract/errors';
import type { RgbImage } from '../../../imaging/image';
import type { Random } from '../../../imaging/random';
import { classifyGarment, classifySleeveLength } from '../../../wardrobe/classifyGarment';
import type { Garment, WornGarment } from '../../../wardrobe/Garment';
import { type Body, measureBody } from '../body/Body';
import { createFigure } from '../body/Figure';
import { clearLegGap } from './clearLegGap';
import { isWearingDress } from './isWearingDress';
import { isLowerKind, type Pattern } from './Pattern';
import { straightenGarment } from './straightenGarment';
import { traceLowerPattern } from './traceLowerPattern';
import { traceUpperPattern } from './traceUpperPattern';
import { traceWornPattern } from './traceWornPattern';

/** Finds the seams of `garment` in `photo`. Of an outfit, it takes the top or the dress. */
export function createPattern(
  photo: RgbImage,
  garment: Garment,
  category: GarmentCategory | undefined,
  random: Random,
): Pattern {
  const requestedKind = category && getPatternKind(category);
  if (garment.source === 'worn') {
    const model = measureModel(photo, garment);
    return traceWornPattern(
      model,
      requestedKind ?? (isWearingDress(model) ? 'dress' : 'top'),
      random,
    );
  }
  const kind = requestedKind ?? getPatternKind(classifyGarment(garment)) ?? 'top';
  const flatGarment = straightenGarment(photo, garment);
  const isHomePhoto = garment.source === 'homePhoto';
  if (isLowerKind(kind)) {
    return traceLowerPattern(
      isHomePhoto && kind !== 'skirt' ? clearLegGap(flatGarment) : flatGarment,
      kind,
    );
  }
  const sleevePrediction =
    isHomePhoto && kind !== 'dress' ? classifySleeveLength(garment) : undefined;
  return traceUpperPattern(flatGarment, kind, sleevePrediction);
}

function getPatternKind(category: GarmentCategory): Pattern['kind'] | undefined {
  if (category === 'shoes' || category === 'accessory') {
    throw new ApiError('garment_unsupported', `category ${category} cannot be tried on`);
  }
  return category === 'outfit' ? undefined : category;
}

function measureModel(photo: RgbImage, { masks, pose }: WornGarment): Body {
  try {
    return measureBody(createFigure(photo, masks, pose));
  } catch (error) {
    // The body codes would send the user to replace their own photo.
    throw error instanceof ApiError
      ? new ApiError('no_garment', `garmentPhoto: ${error.message}`)
      : error;
  }
}
