import { median, quantile } from 'simple-statistics';
import { blurPlane } from '../../../imaging/blur';
import { getDistance } from '../../../imaging/geometry';
import { computePlane, type Plane } from '../../../imaging/image';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { smoothstepPlane } from '../../../imaging/planeArithmetic';
import { fillPushPull } from '../../../imaging/pushPull';
import { LANDMARK } from '../../../vision/faceLandmarks';
import { projectToImage } from '../../../vision/headFrame';
import type { Subject } from '../../subject';

const NECK_TO_JAW_WIDTH = 0.82;
/** The shoulder line passes its base height at this distance from the center of the neck. */
const SHOULDER_START_CM = 6;
const SHOULDER_SLOPE = 0.36;
const SHOULDER_JOINT_CM = 17;
const MAX_BASE_BELOW_JAW_CM = 5;
const FITTED_SHOULDER_WIDTH_CM = 4;
const TRAPEZIUS_RISE_CM = 1.3;
const JAW_HEIGHT_CM = 3.5;
/** Where hair hides the chest, doubt is resolved toward clothes. */
const CHEST_CLOTHES_BIAS = 0.25;
const OUTLINE_SIGMA_CM = 0.65;

/** The body as it continues under the hair. */
export interface BodyShape {
  bodyMask: Plane;
  /** Above 0.5 where the body is skin rather than clothes. */
  skinLabel: Plane;
}

function getShoulderDropCm(offsetCm: number): number {
  return (
    SHOULDER_SLOPE * (offsetCm - SHOULDER_START_CM) +
    0.12 * Math.max(0, offsetCm - SHOULDER_JOINT_CM) ** 2
  );
}

/** Returns the row of one shoulder's base, from the columns in which its outline is visible. */
function fitShoulderBaseRow(
  { masks, frame }: Subject,
  neckX: number,
  jawY: number,
  side: number,
): number {
  const { width, height } = masks.hair;
  const { pixelsPerCm } = frame;
  const visibleRows: number[] = [];
  const limitRows = [jawY + MAX_BASE_BELOW_JAW_CM * pixelsPerCm];
  for (
    let x = Math.round(neckX + side * (SHOULDER_START_CM + 1) * pixelsPerCm);
    x >= 0 && x < width;
    x += side
  ) {
    let y = Math.max(3, Math.round(jawY - 4 * pixelsPerCm));
    while (
      y < height &&
      masks.clothes.data[y * width + x] + masks.bodySkin.data[y * width + x] < 0.5
    )
      y++;
    if (y >= height) continue;
    const baseRow = y - getShoulderDropCm(Math.abs(x - neckX) / pixelsPerCm) * pixelsPerCm;
    (masks.background.data[(y - 3) * width + x] > 0.5 ? visibleRows : limitRows).push(baseRow);
  }
  // A shoulder under hair lies at least as high as the body that shows below that hair.
  const limitRow = Math.max(jawY + pixelsPerCm, quantile(limitRows, 0.15));
  if (visibleRows.length < pixelsPerCm) return Math.min(limitRow, limitRows[0]);
  return Math.min(limitRow, median(visibleRows.slice(0, FITTED_SHOULDER_WIDTH_CM * pixelsPerCm)));
}

export function estimateBodyShape(subject: Subject, nearHair: Plane): BodyShape {
  const { masks, face, frame } = subject;
  const { pixelsPerCm } = frame;
  const neck = projectToImage(frame, [0, -7.5, -2.5]);
  const neckRadiusCm =
    (NECK_TO_JAW_WIDTH *
      getDistance(face.landmarks[LANDMARK.leftJaw], face.landmarks[LANDMARK.rightJaw])) /
    2 /
    pixelsPerCm;
  const baseRows = [-1, 1].map(side => fitShoulderBaseRow(subject, neck.x, neck.y, side));
  const getDepthBelowBaseCm = (x: number, y: number): number =>
    (y - baseRows[x < neck.x ? 0 : 1]) / pixelsPerCm;
  const getNeckCoverage = (x: number, y: number): number =>
    y > frame.origin.y ? clamp(neckRadiusCm * pixelsPerCm - Math.abs(x - neck.x) + 0.5) : 0;

  const mask = computePlane(nearHair, (index, x, y) => {
    // The jaw counts as body, so that the smoothing below closes the notch between it and the neck.
    const isAboveJaw = y < neck.y - JAW_HEIGHT_CM * pixelsPerCm;
    const headPart =
      (isAboveJaw ? masks.faceSkin.data[index] : 0) +
      (y < neck.y + pixelsPerCm ? masks.accessories.data[index] : 0);
    const visible = 1 - masks.background.data[index] - masks.hair.data[index] - headPart;
    if (nearHair.data[index] === 0) return smoothstep(0.2, 0.8, visible);
    const offsetCm = Math.abs(x - neck.x) / pixelsPerCm;
    const outlineCm =
      getShoulderDropCm(offsetCm) -
      TRAPEZIUS_RISE_CM * Math.exp(Math.min(0, neckRadiusCm - offsetCm));
    const prior = Math.max(
      getNeckCoverage(x, y),
      clamp((getDepthBelowBaseCm(x, y) - outlineCm) * pixelsPerCm + 0.5),
    );
    return clamp(
      smoothstep(0.2, 0.8, visible) +
        prior * nearHair.data[index] * smoothstep(0.95, 0.6, masks.background.data[index]),
    );
  });

  const hiddenNeck = computePlane(mask, (index, x, y) =>
    getDepthBelowBaseCm(x, y) < 0 ? getNeckCoverage(x, y) * masks.hair.data[index] : 0,
  );
  const known = computePlane(mask, index =>
    clamp(masks.clothes.data[index] + masks.bodySkin.data[index] + hiddenNeck.data[index]),
  );
  const knownLabel = computePlane(
    mask,
    index => 1 - masks.clothes.data[index] / (known.data[index] + 1e-4),
  );
  const [label] = fillPushPull([knownLabel], known);
  const biasedLabel = computePlane(
    mask,
    (index, x, y) =>
      label.data[index] -
      CHEST_CLOTHES_BIAS * masks.hair.data[index] * smoothstep(0, 5, getDepthBelowBaseCm(x, y)),
  );
  const smoothedMask = smoothstepPlane(0.4, 0.6, blurPlane(mask, OUTLINE_SIGMA_CM * pixelsPerCm));
  return {
    bodyMask: computePlane(mask, index =>
      lerp(mask.data[index], smoothedMask.data[index], nearHair.data[index]),
    ),
    skinLabel: blurPlane(biasedLabel, OUTLINE_SIGMA_CM * pixelsPerCm),
  };
}
