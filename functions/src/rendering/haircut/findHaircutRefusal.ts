import { meanBy, range } from 'es-toolkit';
import { ApiError } from '../../../../contract/errors';
import type { Groom } from '../../catalog/Cut';
import { samplePlane } from '../../imaging/image';
import { EYES, getEyeOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { projectToImage } from '../../vision/headFrame';
import type { Subject } from '../subject';
import { CROWN_ARC_CM } from './groom/draped';
import { AVERAGE_SKULL_RADII_CM, SKULL_CENTER_CM } from './head';

const MAX_COVERED_FRACTION = 0.1;
const MAX_EYE_OCCLUSION = 0.6;
/** How much of a cut may lie outside the photo. */
const MAX_CROPPED_TOP_CM = 2.5;
const MIN_VISIBLE_FALL_FRACTION = 0.55;

/** Returns the fraction of the top of the head that a hat, scarf, cap or headband covers. */
function measureCoveredFraction({ masks, frame }: Subject): number {
  const points = range(-4, 5).flatMap(x =>
    range(9, 14).map(y => projectToImage(frame, [x, y, -1])),
  );
  return meanBy(points, ({ x, y }) =>
    samplePlane(masks.accessories, x, y) + samplePlane(masks.clothes, x, y) > 0.6 ? 1 : 0,
  );
}

export function isHeadCovered(subject: Subject): boolean {
  return measureCoveredFraction(subject) > MAX_COVERED_FRACTION;
}

function isEyeHidden({ masks, face }: Subject): boolean {
  return EYES.some(
    eye =>
      meanBy(getLandmarks(face, getEyeOutline(eye)), ({ x, y }) => samplePlane(masks.hair, x, y)) >
      MAX_EYE_OCCLUSION,
  );
}

function getHeightAboveScalpCm(groom: Groom): number {
  if (groom.generator === 'radial') return groom.topLengthCm - (groom.droopCm ?? 0);
  return groom.volumeCm + (groom.generator === 'combed' ? (groom.frontLiftCm ?? 0) / 2 : 0);
}

function isFramingTooTight({ image, frame }: Subject, groom: Groom): boolean {
  const [, centerY, centerZ] = SKULL_CENTER_CM;
  const topCm =
    centerY + AVERAGE_SKULL_RADII_CM[1] + getHeightAboveScalpCm(groom) - MAX_CROPPED_TOP_CM;
  const fallCm =
    groom.generator === 'draped' ? MIN_VISIBLE_FALL_FRACTION * (groom.lengthCm - CROWN_ARC_CM) : 0;
  return (
    projectToImage(frame, [0, topCm, centerZ]).y < 0 ||
    projectToImage(frame, [0, centerY - fallCm, centerZ]).y > image.height
  );
}

/** Returns the reason why `groom` cannot look right on this photo, or null if it can. */
export function findHaircutRefusal(subject: Subject, groom: Groom): ApiError | null {
  if (isHeadCovered(subject)) {
    return new ApiError('hair_not_visible', 'the head is covered, and a covering is never removed');
  }
  if (isEyeHidden(subject)) {
    return new ApiError(
      'hair_not_tied_back',
      'hair hides an eye, and the face is never regenerated',
    );
  }
  if (isFramingTooTight(subject, groom)) {
    return new ApiError('framing_too_tight', 'too much of the cut would lie outside photo');
  }
  return null;
}
