import type { Point } from '../../../imaging/geometry';
import type { Plane } from '../../../imaging/image';
import { JOINT } from '../../../vision/pose';
import { type Outline, type Side, SIDES } from '../outline';
import { createArmMask } from './createArmMask';
import { type Figure, getLevelY } from './Figure';
import { findTopHem } from './findTopHem';
import type { Limb } from './Limb';
import { ARM_RADII, LEG_RADII, measureLimb } from './measureLimb';
import { measureShoulderLine, measureTorso } from './measureTorso';

const ARM_JOINTS = [
  [JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.rightElbow, JOINT.rightWrist],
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
    measureLimb(
      figure,
      side,
      [figure.shoulders[index], ...getJoints(ARM_JOINTS[index])],
      ARM_RADII,
    ),
  );
  const legs = SIDES.map((side, index) =>
    measureLimb(figure, side, correctLeg(figure, side, getJoints(LEG_JOINTS[index])), LEG_RADII),
  );
  const armMask = createArmMask(figure, arms, legs);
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
