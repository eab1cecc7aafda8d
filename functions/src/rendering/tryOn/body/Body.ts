import { getDistance, lerpPoint, type Point } from '../../../imaging/geometry';
import { createPlane, type Plane } from '../../../imaging/image';
import { visitPolygonPixels } from '../../../imaging/paint';
import { JOINT } from '../../../vision/pose';
import { type Outline, type Side, SIDES } from '../outline';
import { type Figure, getLevelY } from './Figure';
import { findTopHem } from './findTopHem';
import {
  ARM_RADII,
  getLimbPolygon,
  getSectionsUpTo,
  LEG_RADII,
  type Limb,
  type LimbSection,
  measureLimb,
} from './measureLimb';
import { measureShoulderLine, measureTorso } from './measureTorso';

const ARM_JOINTS = [
  [JOINT.leftShoulder, JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.rightShoulder, JOINT.rightElbow, JOINT.rightWrist],
];
const LEG_JOINTS = [
  [JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle],
  [JOINT.rightHip, JOINT.rightKnee, JOINT.rightAnkle],
];
/** The knee and the ankle of a straight leg; `offset` is in breadths from the midline. */
const STRAIGHT_LEG = [
  { level: 1.8, offset: 0.25 },
  { level: 2.55, offset: 0.22 },
];

/** In breadths. */
const HAND = { length: 0.62, radius: 0.26 };
/** Skin within this many radii of an arm's axis belongs to the arm. */
const ARM_SKIN_RADIUS = 1.5;

export interface Body extends Figure {
  arms: Limb[];
  legs: Limb[];
  /** The arms with their sleeves and hands. */
  armMask: Plane;
  torso: Outline;
  shoulderLines: Point[][];
  getTopHemY: ((x: number) => number) | null;
}

export function measureBody(figure: Figure): Body {
  const getJoints = (indices: number[]): Point[] =>
    indices.map(index => figure.pose.landmarks[index]);
  const arms = SIDES.map((side, index) =>
    measureLimb(figure, side, getJoints(ARM_JOINTS[index]), ARM_RADII),
  );
  const legs = SIDES.map((side, index) =>
    measureLimb(figure, side, correctLeg(figure, side, getJoints(LEG_JOINTS[index])), LEG_RADII),
  );
  const armMask = createArmMask(figure, arms);
  const torso = measureTorso(figure, armMask);
  const shoulderLines = figure.shoulders.map(joint => measureShoulderLine(figure, joint));
  return {
    ...figure,
    arms,
    legs,
    armMask,
    torso,
    shoulderLines,
    getTopHemY: findTopHem(figure, torso, armMask),
  };
}

/** The pose model's guess for a knee outside the frame is often splayed. */
function correctLeg(figure: Figure, side: Side, [hip, knee, ankle]: Point[]): Point[] {
  if (knee.y < figure.image.height) return [hip, knee, ankle];
  return [
    hip,
    ...STRAIGHT_LEG.map(({ level, offset }) => ({
      x: figure.hipCenter.x + side * offset * figure.breadthPx,
      y: getLevelY(figure, level),
    })),
  ];
}

function createArmMask({ image, masks, bodyMask, breadthPx }: Figure, arms: Limb[]): Plane {
  const mask = createPlane(image);
  const addRegion = (sections: LimbSection[], radiusScale: number, partMask: Plane): void => {
    visitPolygonPixels(image, [getLimbPolygon(sections, radiusScale)], 0, (index, coverage) => {
      mask.data[index] = Math.max(mask.data[index], coverage * partMask.data[index]);
    });
  };
  for (const { sections, joints, coverage } of arms) {
    const [, elbow, wrist] = joints;
    const hand = [0.2, 1].map(fraction => ({
      ...sections[sections.length - 1],
      center: lerpPoint(
        elbow,
        wrist,
        1 + (fraction * HAND.length * breadthPx) / getDistance(elbow, wrist),
      ),
      radiusPx: (HAND.radius * breadthPx) / ARM_SKIN_RADIUS,
    }));
    addRegion(getSectionsUpTo(sections, coverage), 1, bodyMask);
    addRegion([...sections, ...hand], ARM_SKIN_RADIUS, masks.bodySkin);
  }
  return mask;
}
