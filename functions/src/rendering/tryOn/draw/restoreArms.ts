import { selectComponents } from '../../../imaging/components';
import type { Plane } from '../../../imaging/image';
import { smoothstep } from '../../../imaging/math';
import { rasterizePolygons } from '../../../imaging/morphology';
import { addPlanes } from '../../../imaging/planeArithmetic';
import type { Body } from '../body/Body';
import { getLevelY } from '../body/Figure';
import { getLimbPolygon, getSectionsUpTo, LIMB_ENVELOPE_SCALE } from '../body/Limb';
import { ARMPIT_LEVEL } from '../body/measureTorso';
import { type Canvas, restorePhoto } from './Layer';

/** The fraction of the arm that is restored under a cuff. */
const CUFF_OVERLAP = 0.04;
/** An accessory between a belt and the shoes is something that the person carries. */
const HANDBAG_LEVELS = [1.05, 2];
/** In breadths. */
const MIN_HANDBAG_SIZE = 0.25;

/** Above these levels, an arm's skin cannot be told from the chest's. */
const FADE_LEVELS = [ARMPIT_LEVEL, ARMPIT_LEVEL + 0.1];

/**
 * Brings the photo's arms and hands in front of the new garment: the skin beyond each of the
 * `sleeveReaches`, or the whole arms with their old sleeves when that is absent.
 */
export function restoreArms(canvas: Canvas, sleeveReaches?: number[]): void {
  const { body } = canvas;
  const { image, arms, armMask, masks } = body;
  const [startY, endY] = FADE_LEVELS.map(level => getLevelY(body, level));
  const sleeves = (sleeveReaches ?? []).map((reach, index) =>
    getLimbPolygon(
      getSectionsUpTo(arms[index].sections, reach - CUFF_OVERLAP),
      LIMB_ENVELOPE_SCALE,
    ),
  );
  const mask = rasterizePolygons(image, sleeves);
  for (let index = 0; index < mask.data.length; index++) {
    const opacity =
      (1 - mask.data[index]) *
      Math.min(armMask.data[index], sleeveReaches ? masks.bodySkin.data[index] : 1);
    mask.data[index] = opacity === 0 ? 0 : opacity * smoothstep(startY, endY, index / image.width);
  }
  restorePhoto(canvas, addPlanes(mask, findHandbag(body)));
}

function findHandbag(body: Body): Plane {
  const { width, height, data } = body.masks.accessories;
  const [startIndex, endIndex] = HANDBAG_LEVELS.map(
    level => Math.round(getLevelY(body, level)) * width,
  );
  return selectComponents(
    { width, height, data: data.slice().fill(0, 0, startIndex).fill(0, endIndex) },
    components =>
      components.filter(({ areaPx }) => areaPx > (MIN_HANDBAG_SIZE * body.breadthPx) ** 2),
  );
}
