import { meanBy } from 'es-toolkit';
import { type Plane, samplePlane } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import type { Vector3 } from '../../imaging/vector';
import { EYES } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { convertToHeadSpace, projectToImage } from '../../vision/headFrame';
import type { Subject } from '../subject';
import {
  AVERAGE_SKULL_RADII_CM,
  createDirection,
  getAverageHairlineRad,
  getScalpPosition,
  HAIRLINE_AZIMUTHS_RAD,
  type Head,
} from './head';

/** The limits of the skull radii relative to the average. Only bare skin can exceed `maxUnderHair`. */
const RADIUS_CHANGE_CM = { minWidth: -0.6, minHeight: -1.4, maxUnderHair: 0.1, max: 1.2 };
const MIN_HAIR_THICKNESS_CM = 0.6;
const SEARCH_STEP_CM = 0.1;
const SEARCH_STEP_RAD = 0.01;
const SIDE_ELEVATION_RAD = 0.2;
const MAX_VISIBLE_AZIMUTH_RAD = 1.2;
/** The limits of the hairline relative to the average. Hair below them is bangs, not roots. */
const HAIRLINE_CHANGE_RAD = { minAtCenter: -0.17, minAtTemple: -0.06, max: 0.16 };
/** The new hairline overlaps the skin slightly, which hides the edge of the removed hair. */
const HAIRLINE_OVERLAP_RAD = 0.02;
const SMOOTHING_RADIUS = 5;

function sampleAtScalp(head: Head, mask: Plane, direction: Vector3, heightCm = 0): number {
  const { x, y } = projectToImage(head.frame, getScalpPosition(head, direction, heightCm));
  return samplePlane(mask, x, y);
}

/** Returns how far the person's skull extends beyond the average skull along `direction`. */
function measureRadiusChangeCm(
  head: Head,
  { masks }: Subject,
  direction: Vector3,
  minChangeCm: number,
): number {
  let edgeCm = minChangeCm;
  while (
    edgeCm < RADIUS_CHANGE_CM.max &&
    sampleAtScalp(head, masks.background, direction, edgeCm) < 0.5
  ) {
    edgeCm += SEARCH_STEP_CM;
  }
  const isUnderHair =
    sampleAtScalp(head, masks.hair, direction, edgeCm - MIN_HAIR_THICKNESS_CM / 2) > 0.4;
  return isUnderHair
    ? clamp(edgeCm - MIN_HAIR_THICKNESS_CM, minChangeCm, RADIUS_CHANGE_CM.maxUnderHair)
    : edgeCm;
}

function fitSkullRadii(head: Head, subject: Subject): Vector3 {
  const widthChangeCm = meanBy([-1, 1], side =>
    measureRadiusChangeCm(
      head,
      subject,
      createDirection((side * Math.PI) / 2, SIDE_ELEVATION_RAD),
      RADIUS_CHANGE_CM.minWidth,
    ),
  );
  const heightChangeCm = measureRadiusChangeCm(
    head,
    subject,
    [0, 1, 0],
    RADIUS_CHANGE_CM.minHeight,
  );
  const [widthCm, heightCm, depthCm] = head.skullRadiiCm;
  return [widthCm + widthChangeCm, heightCm + heightChangeCm, depthCm];
}

function measureHairlineChangeRad(head: Head, { masks }: Subject, azimuthRad: number): number {
  if (Math.abs(azimuthRad) > MAX_VISIBLE_AZIMUTH_RAD) return 0;
  const { minAtCenter, minAtTemple, max } = HAIRLINE_CHANGE_RAD;
  const isHair = (changeRad: number): boolean =>
    sampleAtScalp(
      head,
      masks.hair,
      createDirection(azimuthRad, getAverageHairlineRad(azimuthRad) + changeRad),
    ) > 0.5;
  const minChangeRad = lerp(minAtCenter, minAtTemple, smoothstep(0.3, 0.9, Math.abs(azimuthRad)));
  const hasBangs = isHair(minAtCenter - HAIRLINE_OVERLAP_RAD);
  if (hasBangs) return 0;
  for (let changeRad = minChangeRad; changeRad < 2 * max; changeRad += SEARCH_STEP_RAD) {
    if (isHair(changeRad)) return Math.min(changeRad, max) - HAIRLINE_OVERLAP_RAD;
  }
  return max / 2;
}

function fitHairline(head: Head, subject: Subject): number[] {
  const changesRad = HAIRLINE_AZIMUTHS_RAD.map(azimuthRad =>
    measureHairlineChangeRad(head, subject, azimuthRad),
  );
  return head.hairlineRad.map((elevationRad, index) => {
    const neighbors = changesRad.slice(
      Math.max(0, index - SMOOTHING_RADIUS),
      index + SMOOTHING_RADIUS + 1,
    );
    return elevationRad + meanBy(neighbors, changeRad => changeRad);
  });
}

/** Fits the average skull and hairline to the person's silhouette and hair mask. */
export function fitHead(subject: Subject): Head {
  const { face, frame } = subject;
  const browLandmarks = getLandmarks(
    face,
    EYES.flatMap(eye => eye.browTop),
  );
  const averageHead: Head = {
    frame,
    skullRadiiCm: AVERAGE_SKULL_RADII_CM,
    hairlineRad: HAIRLINE_AZIMUTHS_RAD.map(getAverageHairlineRad),
    browHeightCm: meanBy(browLandmarks, landmark => convertToHeadSpace(frame, landmark)[1]),
  };
  const head = { ...averageHead, skullRadiiCm: fitSkullRadii(averageHead, subject) };
  return { ...head, hairlineRad: fitHairline(head, subject) };
}
