import type { GarmentCategory } from '../../../contract/analyze';
import { ApiError } from '../../../contract/errors';
import type { RgbImage } from '../imaging/image';
import { sumPlane } from '../imaging/planeArithmetic';
import { resizeImage, scaleSize } from '../imaging/resample';
import { findBodyPose, hasVisibleSkin } from '../vision/bodyPose';
import { type FeatureMap, getFeatureMap } from '../vision/mobileNet';
import { MASK_MODEL_SIZE, type PartMasks, segmentParts } from '../vision/partMasks';
import { detectPose } from '../vision/pose';
import { cutOutFromBackdrop } from './cutout/cutOutFromBackdrop';
import { cutOutFromScene } from './cutout/cutOutFromScene';
import { locateGarment } from './cutout/locateGarment';
import type { Garment, LooseGarment } from './Garment';
import { resemblesGarment } from './resemblesGarment';

export const GARMENT_LONG_SIDE_PX = 640;

const MIN_AREA_FRACTION = 0.02;

/** Finds the clothes in `photo`, or throws `no_garment`. A `statedCategory` confirms that there are some. */
export async function extractGarment(
  photo: RgbImage,
  statedCategory?: GarmentCategory,
): Promise<Garment> {
  const garment = await cutOutSubject(photo);
  if (!statedCategory && garment.source !== 'worn' && !resemblesGarment(garment)) {
    throw new ApiError('no_garment', "the photo's subject does not resemble a garment");
  }
  return garment;
}

/** Cuts out a person's clothes or else the main object, and throws `no_garment` without either. */
export async function cutOutSubject(photo: RgbImage): Promise<Garment> {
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

function cutOutLooseGarment(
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
  return {
    source: productMask ? 'productShot' : 'homePhoto',
    mask: productMask ?? cutOutFromScene(photo, locateGarment(featureMap), masks),
    masks: { clothes: masks.clothes },
    featureMap,
  };
}
