import { getPixel } from '../../../imaging/color';
import { createPlane, type Plane } from '../../../imaging/image';
import { visitPolygonPixels } from '../../../imaging/paint';
import { getDirection, movePoint } from '../../../imaging/polyline';
import { JOINT } from '../../../vision/pose';
import { type Figure, getLevelY } from './Figure';
import {
  getCrossSection,
  getLimbPolygon,
  getSectionsUpTo,
  type Limb,
  type LimbSection,
} from './Limb';

const HAND_JOINTS = [
  [JOINT.leftWrist, JOINT.leftIndexFinger],
  [JOINT.rightWrist, JOINT.rightIndexFinger],
];
/** In breadths. The skin mask outlines a hand, except against a bare leg, where the radii must. */
const HAND = { length: 0.62, looseRadii: [0.26, 0.32], tightRadii: [0.135, 0.1] };
/** Skin within this many radii of an arm's axis belongs to the arm. */
const ARM_SKIN_RADIUS = 1.5;
const WAIST_LEVEL = 0.6;
const MAX_SLEEVE_COLOR_DIFFERENCE = 0.14;

/** Returns the mask of both arms with their sleeves and hands. */
export function createArmMask(figure: Figure, arms: Limb[], legs: Limb[]): Plane {
  const { image, masks, bodyMask } = figure;
  const mask = createPlane(image);
  const addRegion = (
    sections: LimbSection[],
    radiusScale: number,
    getOpacity: (index: number) => number,
  ): void => {
    visitPolygonPixels(image, [getLimbPolygon(sections, radiusScale)], 0, (index, coverage) => {
      mask.data[index] = Math.max(mask.data[index], coverage * getOpacity(index));
    });
  };
  arms.forEach((arm, sideIndex) => {
    const sleeve = getSectionsUpTo(arm.sections, arm.coverage);
    const isSleeve = createSleeveTest(figure, sleeve);
    const hand = getHandSections(figure, arm, legs[sideIndex], HAND_JOINTS[sideIndex]);
    addRegion(sleeve, 1, index => (isSleeve(index) ? bodyMask.data[index] : 0));
    addRegion([...arm.sections, ...hand], ARM_SKIN_RADIUS, index => masks.bodySkin.data[index]);
  });
  return mask;
}

/** Below the waist, only color separates a sleeve from the trousers or the skirt that it touches. */
function createSleeveTest(figure: Figure, sleeve: LimbSection[]): (index: number) => boolean {
  const { image } = figure;
  const waistIndex = getLevelY(figure, WAIST_LEVEL) * image.width;
  const colors = sleeve
    .flatMap(section => [0.2, 0.6].map(radiusScale => getCrossSection(section, radiusScale).outer))
    .map(({ x, y }) => getPixel(image, Math.round(y) * image.width + Math.round(x)));
  return index =>
    index < waistIndex ||
    colors.some(color =>
      color.every(
        (value, channel) =>
          Math.abs(value - image.data[index * 3 + channel] / 255) < MAX_SLEEVE_COLOR_DIFFERENCE,
      ),
    );
}

function getHandSections(
  { pose, breadthPx }: Figure,
  { sections }: Limb,
  leg: Limb,
  [wristJoint, fingerJoint]: number[],
): LimbSection[] {
  const wrist = sections[sections.length - 1];
  const direction = getDirection(pose.landmarks[wristJoint], pose.landmarks[fingerJoint]);
  const [palm, fingertips] = [0.3, 1].map(fraction =>
    movePoint(wrist.center, direction, fraction * HAND.length * breadthPx),
  );
  const isAgainstBareLeg = getSectionsUpTo(leg.sections, leg.coverage).every(
    ({ center }) => center.y < fingertips.y,
  );
  const radii = isAgainstBareLeg ? HAND.tightRadii : HAND.looseRadii;
  return [palm, fingertips].map((center, index) => ({
    ...wrist,
    center,
    radiusPx: (radii[index] * breadthPx) / ARM_SKIN_RADIUS,
  }));
}
