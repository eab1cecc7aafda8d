import { vec3 } from 'gl-matrix';
import type { CombedGroom, DrapedGroom } from '../../../catalog/Cut';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { createVector, type Vector3 } from '../../../imaging/vector';
import { getScalpPosition, type Head } from '../head';
import { getClippedDensity, getClippedLengthCm, getTopWeight } from './clipping';
import { CROWN_ARC_CM, traceDrapedPath } from './draped';
import { getPartingDensity, getPartingSide } from './parting';
import { getHeightScale, type LockVariation, type Path, type PathGenerator } from './path';

const CROWN_WHORL: Vector3 = [0.1, 0.8, -0.6];
const WHORL_WEIGHT = 0.45;
const STRAY_WEIGHT = 0.45;
const SEGMENT_COUNT = 12;
/** The height of the hair on the sides, as a fraction of its length. */
const SIDE_LIFT = 0.24;
/** The fraction of its height that the end of long hair loses under its own weight. */
const TIP_SETTLING = 0.7;
const DOWNHILL_SETTLING = 0.6;
const SAGGING_LENGTH_RANGE_CM = [3, 9] as const;
const CORNER_FLATTENING = 0.6;
const LENGTH_SCALE_RANGE = [0.8, 1.1] as const;
const RISE_GAIN = 1.5;
const MAX_RISE_RATE = 0.3;
const MAX_RISE_SLOPE = 0.93;
/** How much hair keeps the flow of its root after it leaves the top of the head. */
const ROOT_FLOW_WEIGHT = 0.4;
const MIN_FOREHEAD_Z = 0.55;
const BROW_CLEARANCE_RANGE_CM = [0.5, 1.5] as const;

function getCombSide(head: Head, { partingCm }: CombedGroom, root: Vector3): number {
  return partingCm === undefined ? 1 : getPartingSide(head, partingCm, root);
}

/** The flow field: the comb on top and gravity on the sides, both fanning out from the whorl. */
function getFlow(
  { comb }: CombedGroom,
  direction: Vector3,
  side: number,
  topWeight: number,
  strayCm: Vector3,
): Vector3 {
  const flow = createVector();
  vec3.lerp(
    flow,
    [0, -1, Math.min(-0.2, comb.forward)],
    [side * comb.sideways, 0, comb.forward],
    topWeight,
  );
  vec3.scaleAndAdd(
    flow,
    flow,
    vec3.subtract(createVector(), direction, CROWN_WHORL),
    WHORL_WEIGHT * clamp(comb.forward),
  );
  vec3.scaleAndAdd(flow, flow, strayCm, STRAY_WEIGHT);
  vec3.scaleAndAdd(flow, flow, direction, -vec3.dot(flow, direction));
  vec3.normalize(flow, flow);
  return flow;
}

/** Returns the greatest height of the hair from `root`: low on the sides, highest at the front center. */
function getPeakHeightCm(
  { volumeCm, frontLiftCm = 0, sideLengthCm }: CombedGroom,
  root: Vector3,
  lengthCm: number,
): number {
  const frontCenterWeight =
    smoothstep(-0.1, 0.6, root[2]) * smoothstep(0.9, 0.3, Math.abs(root[0]));
  const topHeightCm = volumeCm + frontLiftCm * frontCenterWeight;
  const sideHeightCm = SIDE_LIFT * Math.min(lengthCm, sideLengthCm);
  return lerp(
    sideHeightCm,
    topHeightCm,
    getTopWeight(root) * (1 - CORNER_FLATTENING * root[0] ** 2),
  );
}

/** Returns the fraction of its peak height that hair keeps as it flows downhill and nears its tip. */
function getSettling(
  root: Vector3,
  direction: Vector3,
  progress: number,
  lengthCm: number,
): number {
  const descent = smoothstep(0, 0.45, Math.min(root[1], 0.85) - direction[1]) * getTopWeight(root);
  const tipWeight =
    smoothstep(0.55, 1, progress) * smoothstep(...SAGGING_LENGTH_RANGE_CM, lengthCm);
  return (1 - DOWNHILL_SETTLING * descent) * (1 - TIP_SETTLING * tipWeight);
}

function isOverEyes(
  head: Head,
  direction: Vector3,
  point: Vector3,
  variation: LockVariation,
): boolean {
  return (
    direction[2] > MIN_FOREHEAD_Z &&
    point[1] < head.browHeightCm + lerp(...BROW_CLEARANCE_RANGE_CM, variation.length)
  );
}

/** Integrates the flow field. Each step spends part of its length on rising, and the rest along the scalp. */
function traceCombedPath(
  head: Head,
  groom: CombedGroom,
  root: Vector3,
  variation: LockVariation,
): Path {
  const lengthCm =
    getClippedLengthCm(head, groom, root) * lerp(...LENGTH_SCALE_RANGE, variation.length);
  const peakHeightCm = getPeakHeightCm(groom, root, lengthCm) * getHeightScale(variation);
  const side = getCombSide(head, groom, root);
  const stepCm = lengthCm / SEGMENT_COUNT;
  const riseRate = Math.min(MAX_RISE_RATE, 1 - Math.exp((-RISE_GAIN * stepCm) / peakHeightCm));
  const maxRiseCm = MAX_RISE_SLOPE * stepCm;
  const direction: Vector3 = [...root];
  const path = [getScalpPosition(head, root)];
  for (let index = 1, heightCm = 0; index <= SEGMENT_COUNT; index++) {
    const targetHeightCm =
      peakHeightCm * getSettling(root, direction, index / SEGMENT_COUNT, lengthCm);
    const riseCm = clamp((targetHeightCm - heightCm) * riseRate, -maxRiseCm, maxRiseCm);
    heightCm += riseCm;
    const topWeight = lerp(getTopWeight(direction), getTopWeight(root), ROOT_FLOW_WEIGHT);
    const flow = getFlow(groom, direction, side, topWeight, variation.strayCm);
    const advanceRad = Math.sqrt(stepCm ** 2 - riseCm ** 2) / head.skullRadiiCm[1];
    vec3.normalize(direction, vec3.scaleAndAdd(direction, direction, flow, advanceRad));
    const point = getScalpPosition(head, direction, heightCm);
    if (index > 1 && isOverEyes(head, direction, point, variation)) break;
    path.push(point);
  }
  return path;
}

function isNapeRoot({ napeLengthCm }: CombedGroom, root: Vector3): boolean {
  return napeLengthCm !== undefined && root[2] < -0.38 && root[1] < 0.45;
}

export function createCombedGenerator(head: Head, groom: CombedGroom): PathGenerator {
  const { napeLengthCm = 0, partingCm } = groom;
  const napeGroom: DrapedGroom = {
    generator: 'draped',
    lengthCm: CROWN_ARC_CM + napeLengthCm,
    volumeCm: 1.4,
    partingCm: 0,
    layeringCm: 10,
    flareCm: 2.5,
    endBendCm: -3,
  };
  return {
    getSection: root =>
      isNapeRoot(groom, root) ? 'nape' : `top ${getCombSide(head, groom, root)}`,
    tracePath: (root, variation) =>
      isNapeRoot(groom, root)
        ? traceDrapedPath(head, napeGroom, root, variation)
        : traceCombedPath(head, groom, root, variation),
    getDensity: root =>
      getClippedDensity(head, groom, root) *
      (partingCm === undefined ? 1 : getPartingDensity(head, partingCm, root)),
  };
}
