import { median, quantile } from 'simple-statistics';
import { getDistance, type Point } from '../../../imaging/geometry';
import { samplePlane } from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import type { Vector3 } from '../../../imaging/vector';
import { LANDMARK } from '../../../vision/faceLandmarks';
import { projectToImage } from '../../../vision/headFrame';
import type { PartMasks } from '../../../vision/partMasks';
import type { Subject } from '../../subject';

/** The center of the neck at the height of the jaw, in head space. */
const NECK_TOP_CM: Vector3 = [0, -7.5, -2.5];
const NECK_TO_JAW_WIDTH = 0.82;
/** The shoulder line passes its base row at this distance from the center of the neck. */
const SHOULDER_START_CM = 6;
const SHOULDER_SLOPE = 0.36;
/** Beyond the joint the outline curves down into the arm. */
const SHOULDER_JOINT_CM = 17;
const ARM_CURVATURE_PER_CM = 0.12;
const BASE_BELOW_JAW_CM = { searchStart: -4, min: 1, max: 5 };
const FITTED_SHOULDER_WIDTH_CM = 4;
const TRAPEZIUS_RISE_CM = 1.3;
const OUTLINE_CLEARANCE_PX = 3;
const OUTLIER_FRACTION = 0.15;

/** A neck and two sloping shoulders, in image pixels. */
export interface Torso {
  neckTop: Point;
  neckRadiusPx: number;
  /** The rows at which the left and the right shoulder meet the neck. */
  baseRows: number[];
  pixelsPerCm: number;
}

function getShoulderDropCm(offsetCm: number): number {
  return (
    SHOULDER_SLOPE * (offsetCm - SHOULDER_START_CM) +
    ARM_CURVATURE_PER_CM * Math.max(0, offsetCm - SHOULDER_JOINT_CM) ** 2
  );
}

function findBodyTopRow(
  { clothes, bodySkin }: PartMasks,
  x: number,
  startRow: number,
): number | null {
  for (let y = Math.max(OUTLINE_CLEARANCE_PX, Math.round(startRow)); y < clothes.height; y++) {
    const index = y * clothes.width + x;
    if (clothes.data[index] + bodySkin.data[index] >= 0.5) return y;
  }
  return null;
}

/** Returns the base row of one shoulder, from the columns in which its outline is visible. */
function fitShoulderBaseRow(
  { masks, frame: { pixelsPerCm } }: Subject,
  neckTop: Point,
  side: number,
): number {
  const getRow = (belowJawCm: number): number => neckTop.y + belowJawCm * pixelsPerCm;
  const visibleRows: number[] = [];
  const hiddenRows = [getRow(BASE_BELOW_JAW_CM.max)];
  const startX = Math.round(neckTop.x + side * (SHOULDER_START_CM + 1) * pixelsPerCm);
  for (let x = startX; x >= 0 && x < masks.hair.width; x += side) {
    const y = findBodyTopRow(masks, x, getRow(BASE_BELOW_JAW_CM.searchStart));
    if (y === null) continue;
    const baseRow = y - getShoulderDropCm(Math.abs(x - neckTop.x) / pixelsPerCm) * pixelsPerCm;
    if (samplePlane(masks.background, x, y - OUTLINE_CLEARANCE_PX) > 0.5) visibleRows.push(baseRow);
    else hiddenRows.push(baseRow);
  }
  // A shoulder under hair lies at least as high as the body that shows below that hair.
  const lowestRow = Math.max(getRow(BASE_BELOW_JAW_CM.min), quantile(hiddenRows, OUTLIER_FRACTION));
  if (visibleRows.length < pixelsPerCm) return Math.min(lowestRow, getRow(BASE_BELOW_JAW_CM.max));
  return Math.min(lowestRow, median(visibleRows.slice(0, FITTED_SHOULDER_WIDTH_CM * pixelsPerCm)));
}

export function fitTorso(subject: Subject): Torso {
  const { face, frame } = subject;
  const neckTop = projectToImage(frame, NECK_TOP_CM);
  const jawWidthPx = getDistance(
    face.landmarks[LANDMARK.leftJaw],
    face.landmarks[LANDMARK.rightJaw],
  );
  return {
    neckTop,
    neckRadiusPx: (NECK_TO_JAW_WIDTH * jawWidthPx) / 2,
    baseRows: [-1, 1].map(side => fitShoulderBaseRow(subject, neckTop, side)),
    pixelsPerCm: frame.pixelsPerCm,
  };
}

export function getDepthBelowNeckCm(
  { neckTop, baseRows, pixelsPerCm }: Torso,
  x: number,
  y: number,
): number {
  return (y - baseRows[x < neckTop.x ? 0 : 1]) / pixelsPerCm;
}

export function getNeckCoverage(
  { neckTop, neckRadiusPx, pixelsPerCm }: Torso,
  x: number,
  y: number,
): number {
  const isBelowEars = y > neckTop.y + NECK_TOP_CM[1] * pixelsPerCm;
  return isBelowEars ? clamp(neckRadiusPx - Math.abs(x - neckTop.x) + 0.5) : 0;
}

export function getTorsoCoverage(torso: Torso, x: number, y: number): number {
  const { neckTop, neckRadiusPx, pixelsPerCm } = torso;
  const offsetCm = Math.abs(x - neckTop.x) / pixelsPerCm;
  const trapeziusCm =
    TRAPEZIUS_RISE_CM * Math.exp(Math.min(0, neckRadiusPx / pixelsPerCm - offsetCm));
  const belowOutlineCm =
    getDepthBelowNeckCm(torso, x, y) - getShoulderDropCm(offsetCm) + trapeziusCm;
  return Math.max(getNeckCoverage(torso, x, y), clamp(belowOutlineCm * pixelsPerCm + 0.5));
}
