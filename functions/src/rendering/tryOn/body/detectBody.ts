import { ApiError } from '../../../../../contract/errors';
import { type Box, getBoundingBox, getDistance } from '../../../imaging/geometry';
import type { RgbImage } from '../../../imaging/image';
import { cropImage } from '../../../imaging/resample';
import { findBodyPose } from '../../../vision/bodyPose';
import { MASK_MODEL_SIZE, segmentParts } from '../../../vision/partMasks';
import { detectPose, JOINT, type Pose, translatePose } from '../../../vision/pose';
import { type Body, measureBody } from './Body';
import { createFigure } from './Figure';

/** Around the joints, in torso lengths: room for the hair and for a wide skirt. */
const CROP_MARGIN = 0.45;

/** Measures the person in the crop `box` of `photo`, on which the masks are sharper. */
export async function detectBody(photo: RgbImage): Promise<{ body: Body; box: Box }> {
  const roughPose = await detectPose(photo);
  const box = roughPose
    ? getBodyBox(roughPose, photo)
    : { left: 0, top: 0, width: photo.width, height: photo.height };
  const image = cropImage(photo, box);
  const masks = await segmentParts(image, MASK_MODEL_SIZE);
  const square = roughPose ? translatePose(roughPose, -box.left, -box.top).square : undefined;
  const pose = await findBodyPose(image, masks, square);
  if (!pose) throw new ApiError('no_body', 'photo shows no person');
  return { body: measureBody(createFigure(image, masks, pose)), box };
}

function getBodyBox({ landmarks }: Pose, photo: RgbImage): Box {
  return getBoundingBox(
    landmarks,
    CROP_MARGIN * getDistance(landmarks[JOINT.leftShoulder], landmarks[JOINT.leftHip]),
    photo,
  );
}
