import { rasterizePolygons } from '../../imaging/morphology';
import type { Body } from './body/Body';
import { getTopHemRange, getTorsoPolygon } from './body/bodyRegions';
import { getLimbPolygon } from './body/measureLimb';
import { CROTCH_LEVEL } from './body/measureTorso';
import { drawBareArm, drawTights, extendSkin, needsTights, restoreArms } from './draw/drawLimbs';
import { drawNeckline, getNeckPolygon } from './draw/drawNeckline';
import { eraseClothes } from './draw/eraseClothes';
import { type Canvas, drawLayer } from './draw/Layer';
import { createFabric, rasterizeMeshes } from './draw/rasterizeMesh';
import { fitUpperGarment } from './fit/fitUpperGarment';
import type { UpperPattern } from './pattern/Pattern';

/** A sleeveless garment is layered over an old top whose sleeves cover more of the arm than this. */
const MAX_REMOVED_SLEEVE_COVERAGE = 0.5;
const MIN_SLEEVE_COVERAGE = 0.05;

export function drawUpperGarment(canvas: Canvas, pattern: UpperPattern): void {
  const { body } = canvas;
  const { torso, sleeves, hemY, scale } = fitUpperGarment(body, pattern);
  const fabric = createFabric(canvas, pattern.texture.image, scale);
  const isLayered =
    sleeves.length === 0 &&
    body.arms.every(({ coverage }) => coverage > MAX_REMOVED_SLEEVE_COVERAGE);
  const hasTights = pattern.kind === 'dress' && needsTights(body, hemY);
  const skin = extendSkin(body);

  eraseClothes(canvas, createEraseTest(body, pattern, hemY, isLayered));
  if (hasTights) drawTights(canvas);
  if (!isLayered && pattern.kind !== 'outerwear') drawNeckline(canvas, skin);
  const uncoveredArms = isLayered
    ? []
    : body.arms.filter(
        ({ coverage }, index) => coverage > (sleeves[index]?.reach ?? MIN_SLEEVE_COVERAGE),
      );
  if (sleeves.length === 0) uncoveredArms.forEach(arm => drawBareArm(canvas, arm, skin));
  drawLayer(
    canvas,
    rasterizeMeshes(canvas, [torso], { ...fabric, alpha: pattern.texture.alpha }),
    0.35,
  );
  restoreArms(canvas, isLayered ? 'skinAndSleeves' : 'skin');
  if (sleeves.length > 0) uncoveredArms.forEach(arm => drawBareArm(canvas, arm, skin));
  for (const { mesh } of sleeves) drawLayer(canvas, rasterizeMeshes(canvas, [mesh], fabric), 0.22);
}

/** The old garment is erased where it sticks out beside the body, and with a dress, down the legs. */
function createEraseTest(
  body: Body,
  { kind }: UpperPattern,
  hemY: number,
  isLayered: boolean,
): (index: number, x: number, y: number) => boolean {
  const core = rasterizePolygons(body.image, [
    getTorsoPolygon(body, CROTCH_LEVEL, 4),
    getNeckPolygon(body),
  ]).data;
  const sleeves = rasterizePolygons(
    body.image,
    body.arms.map(arm =>
      getLimbPolygon(arm.sections.slice(0, 2 + arm.coverage * arm.sections.length), 1.7),
    ),
  ).data;
  const ankleY = Math.max(...body.legs.map(({ joints }) => joints[2].y));
  const endY =
    kind === 'dress' ? ankleY : Math.min(hemY - 0.05 * body.torsoLengthPx, getTopHemRange(body)[1]);
  return (index, x, y) => {
    if (core[index] > 0.5) return false;
    if (isLayered) return y > body.hipCenter.y && y < endY && sleeves[index] < 0.5;
    return (
      y < endY || (sleeves[index] > 0.5 && (x < body.torso(y).left || x > body.torso(y).right))
    );
  };
}
