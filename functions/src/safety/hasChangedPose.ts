import { median } from 'es-toolkit';
import { getDistance } from '../imaging/geometry';
import type { Rendering } from '../rendering/Rendering';
import { fitPose, JOINT, type Pose } from '../vision/pose';

/** In torso lengths. */
const MAX_MEDIAN_JOINT_DISPLACEMENT = 0.18;
/** A skirt may hide the legs. The model can swap left and right when the head is out of frame. */
const JOINT_PAIRS = [
  [JOINT.leftShoulder, JOINT.rightShoulder],
  [JOINT.leftElbow, JOINT.rightElbow],
  [JOINT.leftWrist, JOINT.rightWrist],
  [JOINT.leftHip, JOINT.rightHip],
];
/** The model can misread a headless figure in a bold print, which a tighter crop corrects. */
const CROP_SCALES = [1, 0.85];

export async function hasChangedPose({ image, sourcePose }: Rendering): Promise<boolean> {
  if (!sourcePose) return false;
  const { square } = sourcePose;
  for (const scale of CROP_SCALES) {
    const pose = await fitPose(image, { ...square, sizePx: scale * square.sizePx });
    if (pose && isSamePose(sourcePose, pose)) return false;
  }
  return true;
}

function isSamePose({ landmarks }: Pose, pose: Pose): boolean {
  const displacementsPx = JOINT_PAIRS.flatMap(pair =>
    pair.map(joint =>
      Math.min(...pair.map(match => getDistance(landmarks[joint], pose.landmarks[match]))),
    ),
  );
  const torsoLengthPx = getDistance(landmarks[JOINT.leftShoulder], landmarks[JOINT.leftHip]);
  return median(displacementsPx) <= MAX_MEDIAN_JOINT_DISPLACEMENT * torsoLengthPx;
}
