import { drawOverlay } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import { createPlane } from '../../../imaging/image';
import { inpaintImage } from '../../../imaging/inpaint';
import { smoothstep } from '../../../imaging/math';
import { erodeMask } from '../../../imaging/morphology';
import { resizePlane, scaleSize } from '../../../imaging/resample';
import type { Canvas } from './Layer';

const FRINGE_SIGMA_PX = 3.75;

/** Replaces the old clothes, and their fringe, with background wherever `isErased` holds. */
export function eraseClothes(
  { body, image, personMask, random }: Canvas,
  isErased: (index: number, x: number, y: number) => boolean,
): void {
  const { clothes, background } = body.masks;
  const proximity = blurPlane(clothes, FRINGE_SIGMA_PX).data;
  const hole = createPlane(image);
  for (let index = 0; index < proximity.length; index++) {
    if (
      proximity[index] < 0.02 ||
      !isErased(index, index % image.width, Math.floor(index / image.width))
    )
      continue;
    hole.data[index] =
      smoothstep(0.02, 0.1, proximity[index]) *
      smoothstep(0.1, 0.6, clothes.data[index] + background.data[index]);
    personMask.data[index] *= 1 - hole.data[index];
  }
  const size = scaleSize(image, 1 / 4);
  drawOverlay(
    image,
    inpaintImage(
      body.image,
      resizePlane(hole, size),
      erodeMask(resizePlane(background, size), 2),
      random,
    ),
    hole,
  );
}
