import { meanBy } from 'es-toolkit';
import { samplePlane } from '../../imaging/image';
import { rasterizePolygons } from '../../imaging/morphology';
import type { Body } from './body/Body';
import {
  getAnkleY,
  getLowerLegSections,
  getTopHemRange,
  getTorsoPolygon,
} from './body/bodyRegions';
import { getLevelY } from './body/Figure';
import { getLimbPolygon, LIMB_ENVELOPE_SCALE } from './body/Limb';
import { ARMPIT_LEVEL, CROTCH_LEVEL } from './body/measureTorso';
import { drawBareArm } from './draw/drawBareArm';
import { drawNeckline, getNeckPolygon } from './draw/drawNeckline';
import { drawTights, needsTights } from './draw/drawTights';
import { eraseClothes } from './draw/eraseClothes';
import { type Canvas, drawLayer } from './draw/Layer';
import { createFabric, rasterizeMeshes } from './draw/rasterizeMesh';
import { restoreArms } from './draw/restoreArms';
import { fitUpperGarment } from './fit/fitUpperGarment';
import type { Mesh } from './fit/Mesh';
import type { UpperPattern } from './pattern/Pattern';

/** A sleeveless garment is layered over an old top whose sleeves cover more of the arm than this. */
const MAX_REMOVED_SLEEVE_COVERAGE = 0.5;
/** Or if it would leave bare more than this fraction of the shoulders and the upper chest. */
const MAX_UNCOVERED_YOKE = 0.3;
const MIN_SLEEVE_COVERAGE = 0.05;

const SHADOW_STRENGTH = { torso: 0.35, sleeve: 0.22 };
/** Erasing stops this many torso lengths above the new hem. */
const HEM_MARGIN = 0.05;

export function drawUpperGarment(canvas: Canvas, pattern: UpperPattern): void {
  const { body } = canvas;
  const { torso, sleeves, hemY, scale } = fitUpperGarment(body, pattern);
  const fabric = createFabric(canvas, pattern.texture.image, scale);
  const isLayered = sleeves.length === 0 && wouldUncoverSkin(body, pattern, torso);
  const hasTights = pattern.kind === 'dress' && needsTights(body, hemY);

  eraseClothes(
    canvas,
    createEraseTest(body, pattern, hemY, isLayered),
    hasTights ? getLowerLegSections(body) : [],
  );
  if (hasTights) drawTights(canvas, hemY);
  if (!isLayered && pattern.kind !== 'outerwear') drawNeckline(canvas);
  const uncoveredArms = isLayered
    ? []
    : body.arms.filter(
        ({ coverage }, index) => coverage > (sleeves[index]?.reach ?? MIN_SLEEVE_COVERAGE),
      );
  if (sleeves.length === 0) uncoveredArms.forEach(arm => drawBareArm(canvas, arm, 'shoulder'));
  drawLayer(
    canvas,
    rasterizeMeshes(canvas, [torso], { ...fabric, alpha: pattern.texture.alpha }),
    SHADOW_STRENGTH.torso,
  );
  restoreArms(canvas, isLayered ? undefined : sleeves.map(({ reach }) => reach));
  uncoveredArms.forEach(arm => drawBareArm(canvas, arm, 'armpit'));
  for (const { mesh } of sleeves) {
    drawLayer(canvas, rasterizeMeshes(canvas, [mesh], fabric), SHADOW_STRENGTH.sleeve);
  }
}

function wouldUncoverSkin(body: Body, { texture }: UpperPattern, torso: Mesh): boolean {
  const yoke = torso
    .slice(2)
    .flat()
    .filter(({ target }) => target.y < getLevelY(body, ARMPIT_LEVEL));
  const uncoveredFraction = meanBy(
    yoke,
    ({ source, target }) =>
      samplePlane(body.masks.clothes, target.x, target.y) *
      (1 - samplePlane(texture.alpha, source.x, source.y)),
  );
  return (
    uncoveredFraction > MAX_UNCOVERED_YOKE ||
    body.arms.every(({ coverage }) => coverage > MAX_REMOVED_SLEEVE_COVERAGE)
  );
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
      getLimbPolygon(
        arm.sections.slice(0, 2 + arm.coverage * arm.sections.length),
        LIMB_ENVELOPE_SCALE,
      ),
    ),
  ).data;
  const ankleY = getAnkleY(body);
  const endY =
    kind === 'dress'
      ? ankleY
      : Math.min(hemY - HEM_MARGIN * body.torsoLengthPx, getTopHemRange(body)[1]);
  return (index, x, y) => {
    if (core[index] > 0.5) return false;
    if (isLayered) return y > body.hipCenter.y && y < endY && sleeves[index] < 0.5;
    return (
      y < endY || (sleeves[index] > 0.5 && (x < body.torso(y).left || x > body.torso(y).right))
    );
  };
}
