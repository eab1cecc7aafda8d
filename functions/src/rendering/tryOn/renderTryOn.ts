import { mapValues } from 'es-toolkit';
import type { GarmentCategory } from '../../../../contract/analyze';
import { cloneImage, createPlane, type RgbImage } from '../../imaging/image';
import { addPlanes, invertMask } from '../../imaging/planeArithmetic';
import { createRandom, type Random } from '../../imaging/random';
import { padPlane, pasteImage } from '../../imaging/resample';
import { translatePose } from '../../vision/pose';
import { extractGarment } from '../../wardrobe/extractGarment';
import type { Rendering } from '../Rendering';
import type { Body } from './body/Body';
import { detectBody } from './body/detectBody';
import { estimateLighting } from './draw/estimateLighting';
import { type Canvas, restorePhoto } from './draw/Layer';
import { drawLowerGarment } from './drawLowerGarment';
import { drawUpperGarment } from './drawUpperGarment';
import { createPattern } from './pattern/createPattern';
import type { Pattern } from './pattern/Pattern';

export interface TryOnInput {
  photo: RgbImage;
  garmentPhoto: RgbImage;
  /** Detected when absent. */
  category?: GarmentCategory;
  seed: number;
}

/** Shows the garment on the person. The garment is warped to the body; the person never is. */
export async function renderTryOn({
  photo,
  garmentPhoto,
  category,
  seed,
}: TryOnInput): Promise<Rendering> {
  const random = createRandom(seed);
  const { body, box } = await detectBody(photo);
  const garment = await extractGarment(garmentPhoto, category);
  const pattern = createPattern(garmentPhoto, garment, category, random);
  return {
    image: pasteImage(photo, dressBody(body, pattern, random), box),
    source: photo,
    // Without a mesh, the safety check requires the face's pixels to be unaltered.
    sourceFace: null,
    sourceMasks: mapValues(body.masks, mask => padPlane(mask, box, photo)),
    sourcePose: translatePose(body.pose, box.left, box.top),
  };
}

export function dressBody(body: Body, pattern: Pattern, random: Random): RgbImage {
  const { image, masks } = body;
  const canvas: Canvas = {
    body,
    random,
    image: cloneImage(image),
    personMask: invertMask(masks.background),
    drawnMask: createPlane(image),
    lighting: estimateLighting(body, random),
  };
  if ('sleeves' in pattern) drawUpperGarment(canvas, pattern);
  else drawLowerGarment(canvas, pattern);
  restorePhoto(canvas, addPlanes(masks.hair, masks.faceSkin));
  return canvas.image;
}
