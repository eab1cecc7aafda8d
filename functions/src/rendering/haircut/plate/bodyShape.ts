import { blurPlane } from '../../../imaging/blur';
import { computePlane, type Plane } from '../../../imaging/image';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { smoothstepPlane } from '../../../imaging/planeArithmetic';
import { fillPushPull } from '../../../imaging/pushPull';
import type { PartMasks } from '../../../vision/partMasks';
import type { Subject } from '../../subject';
import {
  fitTorso,
  getDepthBelowNeckCm,
  getNeckCoverage,
  getTorsoCoverage,
  type Torso,
} from './fitTorso';

const JAW_HEIGHT_CM = 3.5;
/** Where hair hides the chest, doubt is resolved toward clothes. */
const CHEST_CLOTHES_BIAS = 0.25;
const CHEST_DEPTH_CM = 5;
const OUTLINE_SIGMA_CM = 0.65;

/** The body as it continues under the hair. */
export interface BodyShape {
  bodyMask: Plane;
  /** Above 0.5 where the body is skin rather than clothes. */
  skinLabel: Plane;
}

/** The jaw counts as body, so that smoothing closes the notch between it and the neck. Earrings do not. */
function getVisibleBody(
  masks: PartMasks,
  { neckTop, pixelsPerCm }: Torso,
  index: number,
  y: number,
): number {
  const face = y < neckTop.y - JAW_HEIGHT_CM * pixelsPerCm ? masks.faceSkin.data[index] : 0;
  const earrings = y < neckTop.y + pixelsPerCm ? masks.accessories.data[index] : 0;
  return smoothstep(
    0.2,
    0.8,
    1 - masks.background.data[index] - masks.hair.data[index] - face - earrings,
  );
}

function completeBodyMask(masks: PartMasks, torso: Torso, nearHair: Plane): Plane {
  const mask = computePlane(nearHair, (index, x, y) => {
    const hidden = nearHair.data[index] * smoothstep(0.95, 0.6, masks.background.data[index]);
    return clamp(
      getVisibleBody(masks, torso, index, y) +
        (hidden > 0 ? hidden * getTorsoCoverage(torso, x, y) : 0),
    );
  });
  const smoothed = smoothstepPlane(0.4, 0.6, blurPlane(mask, OUTLINE_SIGMA_CM * torso.pixelsPerCm));
  return computePlane(mask, index =>
    lerp(mask.data[index], smoothed.data[index], nearHair.data[index]),
  );
}

/** Interpolates the label between the visible skin and clothes. The hidden part of the neck counts as skin. */
function completeSkinLabel({ hair, clothes, bodySkin }: PartMasks, torso: Torso): Plane {
  const known = computePlane(hair, (index, x, y) => {
    const hiddenNeck =
      getDepthBelowNeckCm(torso, x, y) < 0 ? getNeckCoverage(torso, x, y) * hair.data[index] : 0;
    return clamp(clothes.data[index] + bodySkin.data[index] + hiddenNeck);
  });
  const knownLabel = computePlane(
    hair,
    index => 1 - clothes.data[index] / (known.data[index] + 1e-4),
  );
  const [label] = fillPushPull([knownLabel], known);
  const biased = computePlane(hair, (index, x, y) => {
    const hiddenChest =
      hair.data[index] * smoothstep(0, CHEST_DEPTH_CM, getDepthBelowNeckCm(torso, x, y));
    return label.data[index] - CHEST_CLOTHES_BIAS * hiddenChest;
  });
  return blurPlane(biased, OUTLINE_SIGMA_CM * torso.pixelsPerCm);
}

export function estimateBodyShape(subject: Subject, nearHair: Plane): BodyShape {
  const torso = fitTorso(subject);
  return {
    bodyMask: completeBodyMask(subject.masks, torso, nearHair),
    skinLabel: completeSkinLabel(subject.masks, torso),
  };
}
