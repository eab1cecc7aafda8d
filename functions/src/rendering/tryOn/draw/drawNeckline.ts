import { blurPlane } from '../../../imaging/blur';
import { createPlane } from '../../../imaging/image';
import { smoothstep } from '../../../imaging/math';
import { visitPolygonPixels } from '../../../imaging/paint';
import type { Point } from '../../../imaging/geometry';
import { JOINT } from '../../../vision/pose';
import type { Body } from '../body/Body';
import { getTorsoPolygon } from '../body/bodyRegions';
import { extendColors } from '../pattern/createTexture';
import { addSkinGrain } from './drawBareArm';
import { type Canvas, cutLayer, drawLayer } from './Layer';

/** The lowest level at which skin is ever drawn: an ordinary neckline. Below it the old top stays. */
const MAX_NECKLINE_LEVEL = 0.17;
/** In breadths. */
const NECK_HALF_WIDTH = 0.165;
const SKIN_CELL_SIZE = 0.05;
const BLEND_SIGMA = 0.018;

const NECK_BASE_SCALE = 1.2;
const FEATHER_PX = 0.7;
/** Values of the blurred clothes mask over which real skin fades into drawn skin. */
const BLEND_RANGE = [0.02, 0.22] as const;

export function getNeckPolygon({ shoulderCenter, pose, breadthPx }: Body): Point[] {
  const nose = pose.landmarks[JOINT.nose];
  const topX = (nose.x + shoulderCenter.x) / 2;
  const halfWidthPx = NECK_HALF_WIDTH * breadthPx;
  return [
    { x: topX - halfWidthPx, y: nose.y },
    { x: topX + halfWidthPx, y: nose.y },
    { x: shoulderCenter.x + NECK_BASE_SCALE * halfWidthPx, y: shoulderCenter.y },
    { x: shoulderCenter.x - NECK_BASE_SCALE * halfWidthPx, y: shoulderCenter.y },
  ];
}

/** Replaces the old collar and straps with skin, on the neck and the top of the shoulders. */
export function drawNeckline(canvas: Canvas): void {
  const { body } = canvas;
  const skin = extendColors(body.image, body.masks.bodySkin, SKIN_CELL_SIZE * body.breadthPx);
  const proximity = blurPlane(body.masks.clothes, BLEND_SIGMA * body.breadthPx).data;
  const mask = createPlane(skin);
  visitPolygonPixels(
    skin,
    [getTorsoPolygon(body, MAX_NECKLINE_LEVEL, 3), getNeckPolygon(body)],
    FEATHER_PX,
    (index, coverage) => {
      mask.data[index] =
        coverage *
        smoothstep(...BLEND_RANGE, proximity[index]) *
        (1 - body.masks.background.data[index]);
    },
  );
  drawLayer(canvas, addSkinGrain(cutLayer(canvas, skin, mask)));
}
