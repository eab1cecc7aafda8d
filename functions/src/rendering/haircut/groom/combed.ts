import { vec3 } from 'gl-matrix';
import type { CombedGroom, DrapedGroom } from '../../../catalog/Cut';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { createVector, type Vector3 } from '../../../imaging/vector';
import { getScalpPosition, type Head } from '../head';
import { getClippedDensity, getClippedLengthCm, getTopWeight } from './clipping';
import { CROWN_ARC_CM, traceDrapedPath } from './draped';
import { getPartingDensity, getPartingSide } from './parting';
import type { LockVariation, Path, PathGenerator } from './path';

const CROWN_WHORL: Vector3 = [0.1, 0.8, -0.6];
const WHORL_WEIGHT = 0.45;
const STRAY_WEIGHT = 0.45;
const SEGMENT_COUNT = 12;
/** The height of the hair on the sides, as a fraction of its length. */
const SIDE_LIFT = 0.24;
/** The fraction of its height that the end of long hair loses under its own weight. */
const TIP_SETTLING = 0.7;
const BROW_CLEARANCE_CM = 0.5;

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

function traceCombedPath(
  head: Head,
  groom: CombedGroom,
  root: Vector3,
  variation: LockVariation,
): Path {
  const lengthCm = getClippedLengthCm(head, groom, root) * lerp(0.8, 1.1, variation.length);
  const topHeightCm =
    groom.volumeCm +
    (groom.frontLiftCm ?? 0) *
      smoothstep(-0.1, 0.6, root[2]) *
      smoothstep(0.9, 0.3, Math.abs(root[0]));
  const peakHeightCm =
    lerp(
      SIDE_LIFT * Math.min(lengthCm, groom.sideLengthCm),
      topHeightCm,
      getTopWeight(root) * (1 - 0.6 * root[0] ** 2),
    ) * Math.exp(0.11 * variation.height);
  const side = getCombSide(head, groom, root);
  const stepCm = lengthCm / SEGMENT_COUNT;
  const direction: Vector3 = [...root];
  const path = [getScalpPosition(head, root)];
  for (let index = 1, heightCm = 0; index <= SEGMENT_COUNT; index++) {
    // Hair from the top settles as it flows down onto the forehead or the sides.
    const settling = lerp(
      1,
      0.4,
      smoothstep(0, 0.45, Math.min(root[1], 0.85) - direction[1]) * getTopWeight(root),
    );
    const tipSettling =
      1 - TIP_SETTLING * smoothstep(0.55, 1, index / SEGMENT_COUNT) * smoothstep(3, 9, lengthCm);
    const riseCm = clamp(
      (peakHeightCm * settling * tipSettling - heightCm) *
        (1 - Math.exp((-1.5 * stepCm) / Math.max(peakHeightCm, 0.35 * lengthCm))),
      -0.9 * stepCm,
      0.95 * stepCm,
    );
    heightCm += riseCm;
    const flow = getFlow(
      groom,
      direction,
      side,
      lerp(getTopWeight(direction), getTopWeight(root), 0.4),
      variation.strayCm,
    );
    vec3.normalize(
      direction,
      vec3.scaleAndAdd(
        direction,
        direction,
        flow,
        Math.sqrt(stepCm ** 2 - riseCm ** 2) / head.skullRadiiCm[1],
      ),
    );
    const point = getScalpPosition(head, direction, heightCm);
    const isOverEyes =
      direction[2] > 0.55 && point[1] < head.browHeightCm + BROW_CLEARANCE_CM + variation.length;
    if (isOverEyes && index > 1) break;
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
