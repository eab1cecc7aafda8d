import { getDistance, lerpPoint, type Point } from '../../../imaging/geometry';
import { createPlane, type Plane } from '../../../imaging/image';
import { visitPolygonPixels } from '../../../imaging/paint';
import { JOINT } from '../../../vision/pose';
import type { Outline } from '../outline';
import type { Figure } from './Figure';
import { findTopHem } from './findTopHem';
import {
  ARM_RADII,
  getLimbPolygon,
  LEG_RADII,
  type Limb,
  type LimbSection,
  measureLimb,
} from './measureLimb';
import { measureShoulderLine, measureTorso } from './measureTorso';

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
  const arms = [
    measureLimb(figure, -1, [JOINT.leftShoulder, JOINT.leftElbow, JOINT.leftWrist], ARM_RADII),
    measureLimb(figure, 1, [JOINT.rightShoulder, JOINT.rightElbow, JOINT.rightWrist], ARM_RADII),
  ];
  const legs = [
    measureLimb(figure, -1, [JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle], LEG_RADII),
    measureLimb(figure, 1, [JOINT.rightHip, JOINT.rightKnee, JOINT.rightAnkle], LEG_RADII),
  ];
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
    getTopHemY: findTopHem(figure, torso),
  };
}

function createArmMask({ image, masks, bodyMask, breadthPx }: Figure, arms: Limb[]): Plane {
  const mask = createPlane(image);
  const addRegion = (sections: LimbSection[], radiusScale: number, partMask: Plane): void => {
    visitPolygonPixels(image, [getLimbPolygon(sections, radiusScale)], 0, (index, coverage) => {
      mask.data[index] = Math.max(mask.data[index], coverage * partMask.data[index]);
    });
  };
  for (const { sections, joints } of arms) {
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
    addRegion(sections, 1, bodyMask);
    addRegion([...sections, ...hand], ARM_SKIN_RADIUS, masks.bodySkin);
  }
  return mask;
}
