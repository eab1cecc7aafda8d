import { ApiError } from '../../../../contract/errors';
import { computePlane } from '../../imaging/image';
import { clamp } from '../../imaging/math';
import { dilateMask } from '../../imaging/morphology';
import { getAnkleY, getLowerLegSections } from './body/bodyRegions';
import { getLevelY } from './body/Figure';
import { CROTCH_LEVEL } from './body/measureTorso';
import { drawTights, needsTights } from './draw/drawTights';
import { eraseClothes } from './draw/eraseClothes';
import { type Canvas, drawLayer, restorePhoto } from './draw/Layer';
import { createFabric, rasterizeMeshes } from './draw/rasterizeMesh';
import { restoreArms } from './draw/restoreArms';
import { fitLowerGarment } from './fit/fitLowerGarment';
import type { LowerPattern } from './pattern/Pattern';

const SHADOW_STRENGTH = 0.3;

export function drawLowerGarment(canvas: Canvas, pattern: LowerPattern): void {
  const { body } = canvas;
  if (getLevelY(body, CROTCH_LEVEL) > body.image.height) {
    throw new ApiError(
      'body_out_of_frame',
      `photo must show the hips for the category ${pattern.kind}`,
    );
  }
  const { meshes, waistY, hemY, scale } = fitLowerGarment(body, pattern);
  const topHemYs = Array.from(
    { length: body.image.width },
    (_value, x) => body.getTopHemY?.(x) ?? waistY,
  );
  const ankleY = getAnkleY(body);
  const coversLegs = pattern.kind === 'trousers' || needsTights(body, hemY);
  const arms = dilateMask(body.armMask, 1).data;

  eraseClothes(
    canvas,
    (index, x, y) => y > topHemYs[x] && y < ankleY && arms[index] < 0.5,
    coversLegs ? getLowerLegSections(body) : [],
  );
  if (coversLegs && pattern.kind !== 'trousers') drawTights(canvas, hemY);
  const fabric = createFabric(canvas, pattern.texture.image, scale);
  drawLayer(
    canvas,
    rasterizeMeshes(canvas, meshes, { ...fabric, alpha: pattern.texture.alpha }),
    SHADOW_STRENGTH,
  );
  restoreTop(canvas, topHemYs);
  restoreArms(canvas);
}

/** Redraws the part of the old top that hangs over the new waistband. */
function restoreTop(canvas: Canvas, topHemYs: number[]): void {
  const { image, masks } = canvas.body;
  const mask = computePlane(
    image,
    (index, x, y) => (1 - masks.background.data[index]) * clamp(topHemYs[x] - y),
  );
  restorePhoto(canvas, mask);
}
