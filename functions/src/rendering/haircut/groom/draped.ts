import { vec3 } from 'gl-matrix';
import type { DrapedGroom } from '../../../catalog/Cut';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { createVector, movePoint, type Vector3 } from '../../../imaging/vector';
import {
  createDirection,
  getScalpPosition,
  getViewAxis,
  type Head,
  NECK_CENTER_CM,
  SKULL_CENTER_CM,
} from '../head';
import { isBangsRoot, traceBangs } from './bangs';
import { getPartingDensity, getPartingSide } from './parting';
import type { LockVariation, Path, PathGenerator } from './path';

/** The length of hair between the parting and the widest level of the skull. */
export const CROWN_ARC_CM = 14.5;
const ARC_SEGMENT_COUNT = 16;
const FALL_STEP_CM = 0.8;
/** The foremost hair hangs this far inside the skull's half width. */
const FACE_OVERLAP_CM = 0.95;
const FRONT_HAIRLINE_POLAR_RAD = 0.8;
/** The distance over which hair rises to its layer. Crown hair rises sooner and hides the parting's groove. */
const ROOT_RISE_CM = { front: 3.4, crown: 1.6 };
const DEFAULT_FLARE_CM = 0.7;
const NECK_TUCK_CM = 2.2;
const SHOULDER_CLEARANCE_CM = { front: 3, back: 5 };
const END_BEND_LENGTH_CM = 6.5;
const MIN_FALL_CM = 1.5;

/** Hair from higher roots lies on top of hair from lower roots: 0 is innermost, 1 outermost. */
function getLayer(root: Vector3): number {
  return clamp((root[1] + 0.25) / 1.15);
}

/** Returns the azimuth, without its sign, at which the hair from `root` leaves the skull. */
function getFallAzimuthRad(head: Head, root: Vector3, heightCm: number): number {
  const halfWidthCm = head.skullRadiiCm[0];
  const minAzimuthRad = Math.asin((halfWidthCm - FACE_OVERLAP_CM) / (halfWidthCm + heightCm));
  const depthFraction = clamp(
    (Math.acos(root[2]) - FRONT_HAIRLINE_POLAR_RAD) / (Math.PI - FRONT_HAIRLINE_POLAR_RAD),
  );
  const combedAzimuthRad = lerp(minAzimuthRad, Math.PI, depthFraction ** 1.25);
  const straightFall = Math.max(smoothstep(0.6, 0.1, root[1]), smoothstep(0.12, -0.3, root[2]));
  return Math.max(
    minAzimuthRad,
    lerp(combedAzimuthRad, Math.abs(Math.atan2(root[0], root[2])), straightFall),
  );
}

/** A quadratic Bezier curve on the skull, which ends pointing straight down. */
function traceArc(head: Head, root: Vector3, fallAzimuthRad: number, heightCm: number): Path {
  const end = createDirection(fallAzimuthRad, Math.min(0, Math.asin(root[1]) - 0.12));
  const control = movePoint(end, [0, 1, 0], 0.95 * (root[1] - end[1]));
  const [direction, secondLeg, previous] = [
    createVector(),
    createVector(),
    vec3.copy(createVector(), root),
  ];
  const riseCm = lerp(ROOT_RISE_CM.front, ROOT_RISE_CM.crown, smoothstep(0.2, -0.1, root[2]));
  const path: Path = [];
  for (let index = 0, distanceCm = 0; index <= ARC_SEGMENT_COUNT; index++) {
    const progress = (index / ARC_SEGMENT_COUNT) ** 1.3;
    vec3.lerp(
      direction,
      vec3.lerp(direction, root, control, progress),
      vec3.lerp(secondLeg, control, end, progress),
      progress,
    );
    vec3.normalize(direction, direction);
    distanceCm += vec3.distance(direction, previous) * head.skullRadiiCm[1];
    vec3.copy(previous, direction);
    path.push(getScalpPosition(head, direction, heightCm * (1 - Math.exp(-distanceCm / riseCm))));
  }
  return path;
}

/** Returns 1 if the hair from `root` falls in front of the shoulders, or -1 if it falls behind them. */
function getShoulderSide(head: Head, groom: DrapedGroom, root: Vector3): number {
  const azimuthRad =
    getPartingSide(head, groom.partingCm, root) * getFallAzimuthRad(head, root, groom.volumeCm);
  const start = getScalpPosition(head, createDirection(azimuthRad, 0));
  return Math.sign(
    vec3.dot(vec3.subtract(start, start, NECK_CENTER_CM), getViewAxis(head.frame, 2)),
  );
}

function traceFall(
  head: Head,
  groom: DrapedGroom,
  root: Vector3,
  start: Vector3,
  lengthCm: number,
): Path {
  const layer = getLayer(root);
  const { flareCm = DEFAULT_FLARE_CM, endBendCm = 0 } = groom;
  const [up, toCamera] = [getViewAxis(head.frame, 1), getViewAxis(head.frame, 2)];
  const outward = createDirection(Math.atan2(start[0], start[2] - SKULL_CENTER_CM[2]), 0);
  const shoulderSide = getShoulderSide(head, groom, root);
  // On the raised side of a tilted head, hair lies along the cheek before it hangs free.
  const cheekSupport = clamp(8 * up[0] * Math.sign(start[0]));
  const stepCount = Math.ceil(lengthCm / FALL_STEP_CM);
  const path: Path = [];
  for (let step = 1; step <= stepCount; step++) {
    const distanceCm = (lengthCm * step) / stepCount;
    const tuckCm = NECK_TUCK_CM * (1 - 0.75 * layer) * smoothstep(4, 16, distanceCm);
    const bendCm =
      endBendCm *
      clamp(1 - (lengthCm - distanceCm) / Math.min(lengthCm, END_BEND_LENGTH_CM)) ** 2.5 *
      clamp(lengthCm / END_BEND_LENGTH_CM);
    const point = movePoint(start, up, -distanceCm);
    point[0] += up[0] * lerp(0.3, 1, cheekSupport) * 13 * Math.tanh(distanceCm / 13);
    vec3.scaleAndAdd(
      point,
      point,
      outward,
      flareCm * layer * smoothstep(-4, 18, distanceCm) * clamp(distanceCm / 3) -
        tuckCm -
        bendCm * lerp(0.3, 1, layer),
    );
    vec3.scaleAndAdd(
      point,
      point,
      toCamera,
      (shoulderSide > 0 ? SHOULDER_CLEARANCE_CM.front : -SHOULDER_CLEARANCE_CM.back) *
        smoothstep(3, 20, distanceCm),
    );
    path.push(point);
  }
  return path;
}

export function traceDrapedPath(
  head: Head,
  groom: DrapedGroom,
  root: Vector3,
  variation: LockVariation,
): Path {
  const { lengthCm, volumeCm, partingCm, layeringCm = 0, frontExtraCm = 0 } = groom;
  const layer = getLayer(root);
  const heightCm = volumeCm * lerp(0.2, 1, layer ** 1.5) * Math.exp(0.11 * variation.height);
  const azimuthRad = getFallAzimuthRad(head, root, heightCm);
  const arc = traceArc(head, root, getPartingSide(head, partingCm, root) * azimuthRad, heightCm);
  const fallStart = arc[arc.length - 1];
  const cutLineCm =
    lengthCm -
    CROWN_ARC_CM +
    frontExtraCm * smoothstep(1.9, 0.8, azimuthRad) -
    layeringCm * layer * variation.length;
  const fallLengthCm = Math.max(MIN_FALL_CM, cutLineCm - (SKULL_CENTER_CM[1] - fallStart[1]));
  const path = [...arc, ...traceFall(head, groom, root, fallStart, fallLengthCm)];
  path.forEach((point, index) =>
    vec3.scaleAndAdd(point, point, variation.strayCm, index / (2 * ARC_SEGMENT_COUNT)),
  );
  return path;
}

export function createDrapedGenerator(head: Head, groom: DrapedGroom): PathGenerator {
  return {
    getSection: root =>
      [
        isBangsRoot(head, groom, root),
        getPartingSide(head, groom.partingCm, root),
        getShoulderSide(head, groom, root),
      ].join(),
    tracePath: (root, variation) =>
      groom.bangs && isBangsRoot(head, groom, root)
        ? traceBangs(head, groom, groom.bangs, root, variation)
        : traceDrapedPath(head, groom, root, variation),
    getDensity: root =>
      isBangsRoot(head, groom, root) ? 1 : getPartingDensity(head, groom.partingCm, root),
  };
}
