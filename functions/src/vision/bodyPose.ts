import { getCentroid, lerpPoint, type RotatedSquare } from '../imaging/geometry';
import { type Plane, type RgbImage, samplePlane } from '../imaging/image';
import { keepLargeComponents } from '../imaging/components';
import { getMaskBox } from '../imaging/morphology';
import { addPlanes, invertMask, sumPlane, thresholdPlane } from '../imaging/planeArithmetic';
import type { PartMasks } from './partMasks';
import { fitPose, JOINT, type Pose } from './pose';

const MIN_SKIN_FRACTION = 0.002;
/** The fraction of the clothes that a hood or a headscarf can put above the nose. */
const MAX_HEADWEAR_FRACTION = 0.2;
const CONFIDENT_PROBABILITY = 0.8;
/** Positions along the line from the shoulders to the nose. */
const NECK_SAMPLE_FRACTIONS = [0.3, 0.45, 0.6, 0.8, 1];
/** For a figure that is cropped at the head: the hips and the crop's side, in figure heights. */
const HEADLESS_FIGURE = { hipLevel: 0.42, cropSize: 1.35 };

/**
 * Returns the pose of the person in `image`, whose head may be cropped out, or null. The pose model
 * also fits empty clothes, so the skin in `masks`, of any resolution, must confirm a neck or a face.
 */
export async function findBodyPose(
  image: RgbImage,
  masks: PartMasks,
  detectedSquare?: RotatedSquare,
): Promise<Pose | null> {
  const square = detectedSquare ?? (await fitPose(image, getFigureSquare(image, masks)))?.square;
  const pose = square && (await fitPose(image, square));
  if (!pose) return null;

  const skin = getSkinMask(masks);
  const { landmarks } = pose;
  const shoulderCenter = getCentroid([
    landmarks[JOINT.leftShoulder],
    landmarks[JOINT.rightShoulder],
  ]);
  const hasNeck = NECK_SAMPLE_FRACTIONS.some(fraction => {
    const { x, y } = lerpPoint(shoulderCenter, landmarks[JOINT.nose], fraction);
    return (
      samplePlane(skin, (x * skin.width) / image.width, (y * skin.height) / image.height) > 0.5
    );
  });
  // A portrait that is printed on a garment has more of that garment above it.
  const { width, height, data } = masks.clothes;
  const noseRow = Math.max(0, Math.round((landmarks[JOINT.nose].y * height) / image.height));
  const isPrint =
    sumPlane({ width, height, data: data.subarray(0, noseRow * width) }) >
    MAX_HEADWEAR_FRACTION * sumPlane(masks.clothes);
  return hasNeck && !isPrint ? pose : null;
}

export function hasVisibleSkin(masks: PartMasks): boolean {
  return sumPlane(getSkinMask(masks)) >= MIN_SKIN_FRACTION * masks.bodySkin.data.length;
}

function getSkinMask({ bodySkin, faceSkin }: PartMasks): Plane {
  return thresholdPlane(addPlanes(bodySkin, faceSkin), CONFIDENT_PROBABILITY);
}

function getFigureSquare(image: RgbImage, { background }: PartMasks): RotatedSquare {
  const { left, top, width, height } = getMaskBox(keepLargeComponents(invertMask(background)));
  const [scaleX, scaleY] = [image.width / background.width, image.height / background.height];
  return {
    center: {
      x: (left + width / 2) * scaleX,
      y: (top + HEADLESS_FIGURE.hipLevel * height) * scaleY,
    },
    sizePx: HEADLESS_FIGURE.cropSize * height * scaleY,
    angleRad: 0,
  };
}
