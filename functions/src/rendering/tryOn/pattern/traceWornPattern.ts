import { mean } from 'es-toolkit';
import { ApiError } from '../../../../../contract/errors';
import { drawOverlay } from '../../../imaging/blend';
import { keepLargeComponents } from '../../../imaging/components';
import { cloneImage, computePlane, createPlane } from '../../../imaging/image';
import { inpaintImage } from '../../../imaging/inpaint';
import { dilateMask, erodeMask, rasterizePolygons } from '../../../imaging/morphology';
import { visitPolygonPixels } from '../../../imaging/paint';
import { addPlanes, thresholdPlane } from '../../../imaging/planeArithmetic';
import type { Random } from '../../../imaging/random';
import { getLinearSpace } from '../../../imaging/series';
import type { Body } from '../body/Body';
import {
  getAnkleY,
  getShoulderLineY,
  getSleeveSections,
  getTorsoPolygon,
  getWaistY,
} from '../body/bodyRegions';
import { getLevelY } from '../body/Figure';
import { getSectionsUpTo } from '../body/Limb';
import { CHEST_LEVEL, CROTCH_LEVEL } from '../body/measureTorso';
import { getNeckPolygon } from '../draw/drawNeckline';
import { createOutline, getHalfWidth } from '../outline';
import { createTexture } from './createTexture';
import { isLowerKind, type Pattern, type Texture, type UpperPattern } from './Pattern';
import { createFlatGarment, type FlatGarment, getRowExtent } from './straightenGarment';
import { traceLowerPattern } from './traceLowerPattern';

const MIN_SLEEVE_REACH = 0.1;
/** Keeps a sleeve's samples clear of the background and the torso. */
const SLEEVE_RADIUS_SCALE = 0.9;
/** The least of each kind that the photo must show, in torso lengths. */
const MIN_VISIBLE_LENGTH = {
  top: 0.4,
  outerwear: 0.6,
  dress: 1.2,
  trousers: 1.3,
  shorts: 0.45,
  skirt: 0.5,
};

const LEVELS = { armholeEnd: 0.35, typicalHem: 1.05 };
/** In torso lengths, and as a fraction of the arm. */
const EDGE_MARGIN = { hem: 0.1, cuff: 0.04 };
const MIN_PIECE_AREA_RATIO = 0.1;

/** Takes a garment off a model, whose body gives the seams that a flat garment's outline would. */
export function traceWornPattern(model: Body, kind: Pattern['kind'], random: Random): Pattern {
  const texture = cutOutWornGarment(model, kind, random);
  const garment = { ...createFlatGarment('productShot', texture), centerX: model.hipCenter.x };
  const height = garment.bottomY - garment.topY + 1;
  if (height < MIN_VISIBLE_LENGTH[kind] * model.torsoLengthPx) {
    throw new ApiError('no_garment', `garmentPhoto shows too little of the category ${kind}`);
  }
  return isLowerKind(kind)
    ? { ...traceLowerPattern(garment, kind), length: height / model.torsoLengthPx }
    : traceWornUpper(model, garment, kind);
}

function traceWornUpper(
  model: Body,
  garment: FlatGarment,
  kind: UpperPattern['kind'],
): UpperPattern {
  const { texture, topY, bottomY } = garment;
  const ys = getLinearSpace(topY, bottomY - EDGE_MARGIN.hem * model.torsoLengthPx, 40);
  const sleeveReach = mean(model.arms.map(({ coverage }) => coverage));
  // Hair or a slipped strap can cover the top of one bare arm.
  const sleevedArms = model.arms.some(({ coverage }) => coverage < MIN_SLEEVE_REACH)
    ? []
    : model.arms;
  return {
    kind,
    texture,
    outline: createOutline(
      ys,
      ys.map(y => (y < getLevelY(model, CROTCH_LEVEL) ? model.torso(y) : getRowExtent(garment, y))),
      1,
    ),
    chestHalfWidthPx: getHalfWidth(model.torso(getLevelY(model, CHEST_LEVEL))),
    getShoulderY: position => getShoulderLineY(model, position) + 3,
    topY,
    hemY: bottomY,
    length: (bottomY - getShoulderLineY(model, 0)) / model.torsoLengthPx,
    sleeves: sleevedArms.map(arm =>
      getSleeveSections(
        model,
        arm,
        getSectionsUpTo(arm.sections, Math.min(arm.coverage, sleeveReach) - EDGE_MARGIN.cuff).map(
          section => ({
            ...section,
            radiusPx: SLEEVE_RADIUS_SCALE * section.radiusPx,
          }),
        ),
      ),
    ),
    sleeveReach: sleevedArms.length > 0 ? sleeveReach : 0,
  };
}

/** Keeps the clothes on the garment's side of the waist, and fills in what hair and hands cover. */
function cutOutWornGarment(model: Body, kind: Pattern['kind'], random: Random): Texture {
  const { image, masks, armMask } = model;
  const splitYs = Array.from({ length: image.width }, (_value, x) =>
    kind === 'dress'
      ? Infinity
      : (model.getTopHemY?.(x) ??
        (isLowerKind(kind) ? getWaistY(model) : getLevelY(model, LEVELS.typicalHem))),
  );
  const ankleY = getAnkleY(model);
  const isInRange = (x: number, y: number): boolean =>
    y < ankleY && y > splitYs[x] === isLowerKind(kind);
  const visible = computePlane(image, (index, x, y) =>
    isInRange(x, y) ? masks.clothes.data[index] : 0,
  );
  const neck = rasterizePolygons(image, [getNeckPolygon(model)]).data;
  const hidden = createPlane(image);
  visitPolygonPixels(image, [getTorsoPolygon(model, CROTCH_LEVEL)], 0, index => {
    if (!isInRange(index % image.width, index / image.width)) return;
    const isBelowArmhole = index / image.width > getLevelY(model, LEVELS.armholeEnd);
    hidden.data[index] =
      masks.hair.data[index] * (1 - neck[index]) +
      (isBelowArmhole ? armMask.data[index] * masks.bodySkin.data[index] : 0);
  });
  const hole = dilateMask(hidden, 3);
  const repaired = cloneImage(image);
  drawOverlay(repaired, inpaintImage(image, hole, erodeMask(visible, 3), random), hole);
  return createTexture(
    repaired,
    keepLargeComponents(thresholdPlane(addPlanes(visible, hidden), 0.5), MIN_PIECE_AREA_RATIO),
  );
}
