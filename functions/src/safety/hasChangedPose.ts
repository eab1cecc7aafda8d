import { median } from 'es-toolkit';
import { getDistance } from '../imaging/geometry';
import type { Rendering } from '../rendering/Rendering';
import { fitPose, JOINT } from '../vision/pose';

/** In torso lengths. */
const MAX_MEDIAN_JOINT_DISPLACEMENT = 0.18;
/** A skirt may hide the legs. The model can swap left and right when the head is out of frame. */
const JOINT_PAIRS = [
  [JOINT.leftShoulder, JOINT.rightShoulder],
  [JOINT.leftElbow, JOINT.rightElbow],
  [JOINT.leftWrist, JOINT.rightWrist],
  [JOINT.leftHip, JOINT.rightHip],
];

export async function hasChangedPose({ image, sourcePose }: Rendering): Promise<boolean> {
  if (!sourcePose) return false;
  const pose = await fitPose(image, sourcePose.square);
  if (!pose) return true;
  const { landmarks } = sourcePose;
  const displacementsPx = JOINT_PAIRS.flatMap(pair =>
    pair.map(joint =>
      Math.min(...pair.map(match => getDistance(landmarks[joint], pose.landmarks[match]))),
    ),
  );
  const torsoLengthPx = getDistance(landmarks[JOINT.leftShoulder], landmarks[JOINT.leftHip]);
  return median(displacementsPx) > MAX_MEDIAN_JOINT_DISPLACEMENT * torsoLengthPx;
}
