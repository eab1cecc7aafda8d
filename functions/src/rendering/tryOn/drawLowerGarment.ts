import { createPlane } from '../../imaging/image';
import { clamp } from '../../imaging/math';
import { dilateMask } from '../../imaging/morphology';
import { drawTights, needsTights, restoreArms } from './draw/drawLimbs';
import { eraseClothes } from './draw/eraseClothes';
import { type Canvas, cutLayer, drawLayer } from './draw/Layer';
import { createFabric, rasterizeMeshes } from './draw/rasterizeMesh';
import { fitLowerGarment } from './fit/fitLowerGarment';
import type { LowerPattern } from './pattern/Pattern';

export function drawLowerGarment(canvas: Canvas, pattern: LowerPattern): void {
  const { body } = canvas;
  const { meshes, waistY, hemY, scale } = fitLowerGarment(body, pattern);
  const topHemYs = Array.from(
    { length: body.image.width },
    (_value, x) => body.getTopHemY?.(x) ?? waistY,
  );
  const ankleY = Math.max(...body.legs.map(({ joints }) => joints[2].y));
  const arms = dilateMask(body.armMask, 2).data;

  eraseClothes(canvas, (index, x, y) => y > topHemYs[x] && y < ankleY && arms[index] < 0.5);
  if (pattern.kind !== 'trousers' && needsTights(body, hemY)) drawTights(canvas);
  const fabric = createFabric(canvas, pattern.texture.image, scale);
  drawLayer(
    canvas,
    rasterizeMeshes(canvas, meshes, { ...fabric, alpha: pattern.texture.alpha }),
    0.3,
  );
  restoreTop(canvas, waistY, topHemYs);
  restoreArms(canvas, 'skinAndSleeves');
}

/** Redraws the part of the old top that hangs over the new waistband. */
function restoreTop(canvas: Canvas, waistY: number, topHemYs: number[]): void {
  const { image, bodyMask, torsoLengthPx } = canvas.body;
  const mask = createPlane(image);
  const fadeHeightPx = 0.15 * torsoLengthPx;
  topHemYs.forEach((hemY, x) => {
    for (let y = Math.round(waistY - 2 * fadeHeightPx); y < Math.min(hemY, image.height); y++) {
      mask.data[y * image.width + x] =
        bodyMask.data[y * image.width + x] *
        clamp(hemY - y) *
        clamp(2 + (y - waistY) / fadeHeightPx);
    }
  });
  drawLayer(canvas, cutLayer(canvas, image, mask), 0.25);
}
