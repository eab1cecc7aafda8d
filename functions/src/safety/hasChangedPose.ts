import { meanBy } from 'es-toolkit';
import { getDistance } from '../imaging/geometry';
import type { Rendering } from '../rendering/Rendering';
import { fitPose, JOINT } from '../vision/pose';

/** In torso lengths. */
const MAX_MEAN_JOINT_DISPLACEMENT = 0.15;
const MIN_VISIBILITY = 0.5;

export async function hasChangedPose({ image, sourcePose }: Rendering): Promise<boolean> {
  if (!sourcePose) return false;
  const pose = await fitPose(image, sourcePose.square);
  if (!pose) return true;
  const { landmarks } = sourcePose;
  const visibleJoints = Object.values(JOINT).filter(
    joint => landmarks[joint].visibility > MIN_VISIBILITY,
  );
  const displacementPx = meanBy(visibleJoints, joint =>
    getDistance(landmarks[joint], pose.landmarks[joint]),
  );
  return (
    displacementPx >
    MAX_MEAN_JOINT_DISPLACEMENT *
      getDistance(landmarks[JOINT.leftShoulder], landmarks[JOINT.leftHip])
  );
}
