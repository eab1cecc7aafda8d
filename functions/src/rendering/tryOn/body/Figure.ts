import { inRange } from 'es-toolkit';
import { ApiError } from '../../../../../contract/errors';
import { upsampleMasks } from '../../../imaging/bilateralUpsample';
import { getCentroid, getDistance, lerpPoint, type Point } from '../../../imaging/geometry';
import { type Plane, type RgbImage, samplePlane } from '../../../imaging/image';
import { addPlanes } from '../../../imaging/planeArithmetic';
import { castRay, movePoint } from '../../../imaging/polyline';
import type { PartMasks } from '../../../vision/partMasks';
import { JOINT, type Pose } from '../../../vision/pose';
import { type Side, SIDES } from '../outline';

// In torso lengths.
const MIN_FRONTAL_SHOULDER_WIDTH = 0.36;
const MIN_BREADTH = 0.6;
const MIN_UPRIGHT_HEIGHT = 0.9;
const MIN_VISIBLE_TORSO = 0.7;
const MIN_STANDING_THIGH_HEIGHT = 0.4;

const MIN_TORSO_LENGTH_PX = 60;
/** From a shoulder joint sideways to the outline, in breadths. */
const SHOULDER_DEPTH = { max: 0.19, raisedArm: 0.42 };

/** A standing person as the models see them. */
export interface Figure {
  image: RgbImage;
  /** In the size of `image`. */
  masks: PartMasks;
  /** Clothes, accessories and the skin below the face. */
  bodyMask: Plane;
  pose: Pose;
  shoulders: Point[];
  shoulderCenter: Point;
  hipCenter: Point;
  /** From the shoulder joints to the hip joints: the unit of vertical distances. */
  torsoLengthPx: number;
  /** About the distance between the shoulder joints: the unit of widths. */
  breadthPx: number;
}

/** Throws unless the person stands upright, faces the camera and shows their torso. */
export function createFigure(image: RgbImage, coarseMasks: PartMasks, pose: Pose): Figure {
  const { landmarks } = pose;
  const shoulders = [landmarks[JOINT.leftShoulder], landmarks[JOINT.rightShoulder]];
  const shoulderCenter = getCentroid(shoulders);
  const hipCenter = getCentroid([landmarks[JOINT.leftHip], landmarks[JOINT.rightHip]]);
  const torsoLengthPx = getDistance(shoulderCenter, hipCenter);
  const shoulderWidthPx = shoulders[1].x - shoulders[0].x;
  const waist = lerpPoint(shoulderCenter, hipCenter, MIN_VISIBLE_TORSO);
  const { background } = coarseMasks;
  const isWaistHidden =
    samplePlane(
      background,
      (waist.x * background.width) / image.width,
      (waist.y * background.height) / image.height,
    ) > 0.8;
  const isSeated = [landmarks[JOINT.leftKnee], landmarks[JOINT.rightKnee]].every(
    knee =>
      knee.visibility > 0.5 && knee.y - hipCenter.y < MIN_STANDING_THIGH_HEIGHT * torsoLengthPx,
  );

  if (torsoLengthPx < MIN_TORSO_LENGTH_PX) {
    throw new ApiError('no_body', `the torso is shorter than ${MIN_TORSO_LENGTH_PX} px`);
  }
  if (shoulderCenter.y < 0 || waist.y > image.height || isWaistHidden) {
    throw new ApiError('body_out_of_frame', 'photo must show the body from shoulders to waist');
  }
  if (
    isSeated ||
    shoulderWidthPx < MIN_FRONTAL_SHOULDER_WIDTH * torsoLengthPx ||
    hipCenter.y - shoulderCenter.y < MIN_UPRIGHT_HEIGHT * torsoLengthPx
  ) {
    throw new ApiError('body_not_frontal', 'the person must stand upright and face the camera');
  }

  const planes = upsampleMasks(image, Object.values(coarseMasks));
  const masks = Object.fromEntries(
    Object.keys(coarseMasks).map((part, index) => [part, planes[index]]),
  ) as PartMasks;
  const bodyMask = addPlanes(masks.clothes, masks.bodySkin, masks.accessories);
  const breadthPx = Math.max(shoulderWidthPx, MIN_BREADTH * torsoLengthPx);
  return {
    image,
    masks,
    bodyMask,
    pose,
    shoulders: shoulders.map((joint, index) =>
      snapShoulder(joint, SIDES[index], bodyMask, breadthPx),
    ),
    shoulderCenter,
    hipCenter,
    torsoLengthPx,
    breadthPx,
  };
}

/** The pose model sometimes puts a shoulder joint near the neck; this moves it toward the outline. */
function snapShoulder(joint: Point, side: Side, bodyMask: Plane, breadthPx: number): Point {
  const outward = { x: side, y: 0 };
  const depth = castRay(bodyMask, joint, outward, breadthPx) / breadthPx;
  const isMisplaced = inRange(depth, SHOULDER_DEPTH.max, SHOULDER_DEPTH.raisedArm);
  return isMisplaced ? movePoint(joint, outward, (depth - SHOULDER_DEPTH.max) * breadthPx) : joint;
}

/** A level is 0 at the shoulder joints and 1 at the hip joints. */
export function getLevelY({ shoulderCenter, torsoLengthPx }: Figure, level: number): number {
  return shoulderCenter.y + level * torsoLengthPx;
}
