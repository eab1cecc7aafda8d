import { ApiError } from '../../../contract/errors';
import type { Plane, RgbImage } from '../imaging/image';
import { sumPlane } from '../imaging/planeArithmetic';
import { resizeImage, scaleSize } from '../imaging/resample';
import { findBodyPose, hasVisibleSkin } from '../vision/bodyPose';
import { type FeatureMap, getFeatureMap } from '../vision/mobileNet';
import { MASK_MODEL_SIZE, type PartMasks, segmentParts } from '../vision/partMasks';
import { detectPose, type Pose } from '../vision/pose';
import { cutOutFromBackdrop } from './cutout/cutOutFromBackdrop';
import { cutOutFromScene } from './cutout/cutOutFromScene';
import { locateGarment } from './cutout/locateGarment';

export const GARMENT_LONG_SIDE_PX = 640;

const MIN_AREA_FRACTION = 0.02;

/** A garment that lies flat or hangs. `mask` covers the whole photo, at any resolution. */
export interface LooseGarment {
  source: 'productShot' | 'homePhoto';
  mask: Plane;
  featureMap: FeatureMap;
}

export interface WornGarment {
  source: 'worn';
  mask: Plane;
  masks: PartMasks;
  pose: Pose;
}

export type Garment = LooseGarment | WornGarment;

/** Finds the clothes in `photo`, or throws `no_garment`. */
export async function extractGarment(photo: RgbImage): Promise<Garment> {
  const [featureMap, masks] = await Promise.all([
    getFeatureMap(photo),
    segmentParts(photo, MASK_MODEL_SIZE),
  ]);
  const pose = hasVisibleSkin(masks)
    ? await findBodyPose(photo, masks, (await detectPose(photo))?.square)
    : null;
  const garment: Garment = pose
    ? { source: 'worn', mask: masks.clothes, masks, pose }
    : cutOutLooseGarment(photo, masks, featureMap);
  if (sumPlane(garment.mask) < MIN_AREA_FRACTION * garment.mask.data.length) {
    throw new ApiError('no_garment', `no garment covers ${MIN_AREA_FRACTION} of the photo`);
  }
  return garment;
}

export function cutOutLooseGarment(
  photo: RgbImage,
  masks: PartMasks,
  featureMap: FeatureMap,
): LooseGarment {
  const productMask = cutOutFromBackdrop(
    resizeImage(
      photo,
      scaleSize(photo, Math.min(1, GARMENT_LONG_SIDE_PX / Math.max(photo.width, photo.height))),
    ),
  );
  return productMask
    ? { source: 'productShot', mask: productMask, featureMap }
    : {
        source: 'homePhoto',
        mask: cutOutFromScene(photo, locateGarment(featureMap), masks),
        featureMap,
      };
}
