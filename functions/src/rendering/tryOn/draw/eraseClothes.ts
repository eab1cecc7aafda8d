import { drawOverlay } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import { growBox } from '../../../imaging/geometry';
import { createPlane } from '../../../imaging/image';
import { inpaintImage } from '../../../imaging/inpaint';
import { smoothstep } from '../../../imaging/math';
import { erodeMask, getMaskBox } from '../../../imaging/morphology';
import { visitPolygonPixels } from '../../../imaging/paint';
import { addPlanes, multiplyPlanes } from '../../../imaging/planeArithmetic';
import {
  cropImage,
  cropPlane,
  pasteImage,
  resizePlane,
  scaleSize,
} from '../../../imaging/resample';
import { getLimbPolygon, LIMB_ENVELOPE_SCALE, type LimbSection } from '../body/Limb';
import type { Canvas } from './Layer';

const FRINGE_SIGMA_PX = 3.75;
/** The background that is copied from lies within this distance of the hole, in breadths. */
const CONTEXT_MARGIN = 0.35;

/** Values of the blurred clothes mask over which the erased area fades in. */
const FRINGE_RANGE = [0.02, 0.1] as const;
/** A pixel that is mostly skin or hair is kept. */
const ERASABLE_RANGE = [0.1, 0.6] as const;

/**
 * Replaces the old clothes, and their fringe, with background wherever `isErased` holds.
 * Slivers of skin beside the `coveredLimbs` go with them.
 */
export function eraseClothes(
  { body, image, personMask, random }: Canvas,
  isErased: (index: number, x: number, y: number) => boolean,
  coveredLimbs: LimbSection[][],
): void {
  const { background } = body.masks;
  const clothes = addPlanes(
    body.masks.clothes,
    multiplyPlanes(body.masks.accessories, body.armMask),
  );
  for (const sections of coveredLimbs.filter(({ length }) => length > 1)) {
    visitPolygonPixels(
      image,
      [getLimbPolygon(sections, LIMB_ENVELOPE_SCALE)],
      0,
      (index, coverage) => (clothes.data[index] += coverage * body.masks.bodySkin.data[index]),
    );
  }
  const proximity = blurPlane(clothes, FRINGE_SIGMA_PX).data;
  const hole = createPlane(image);
  for (let index = 0; index < proximity.length; index++) {
    if (
      proximity[index] < FRINGE_RANGE[0] ||
      !isErased(index, index % image.width, Math.floor(index / image.width))
    ) {
      continue;
    }
    hole.data[index] =
      smoothstep(...FRINGE_RANGE, proximity[index]) *
      smoothstep(...ERASABLE_RANGE, clothes.data[index] + background.data[index]);
    personMask.data[index] *= 1 - hole.data[index];
  }
  const box = growBox(getMaskBox(hole), CONTEXT_MARGIN * body.breadthPx, image);
  const [reducedHole, reducedBackground] = [hole, background].map(mask =>
    resizePlane(cropPlane(mask, box), scaleSize(box, 1 / 4)),
  );
  const patch = inpaintImage(
    cropImage(body.image, box),
    reducedHole,
    erodeMask(reducedBackground, 2),
    random,
  );
  drawOverlay(image, pasteImage(image, patch, box), hole);
}
