import type { HairParams } from '../../../contract/generate';
import { HAIR_COLOR_BY_ID } from '../../../contract/hairColors';
import { getCut } from '../catalog/allCuts';
import type { RgbImage } from '../imaging/image';
import type { Rendering } from './Rendering';
import { restyleHair } from './restyleHair';
import { createRendering, cropHead } from './subject';

export async function renderHair(
  photo: RgbImage,
  { cutId, colorId }: HairParams,
  seed: number,
): Promise<Rendering> {
  const style = {
    cut: cutId === null ? null : getCut(cutId),
    color: colorId && HAIR_COLOR_BY_ID[colorId],
  };
  const crop = await cropHead(photo);
  const { image, salonCard } = await restyleHair(crop.subject, style, seed);
  return { ...createRendering(crop, image), salonCard };
}
