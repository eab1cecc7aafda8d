import { range } from 'es-toolkit';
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
import { getHeightScale, type LockVariation, type Path, type PathGenerator } from './path';

/** The length of hair between the parting and the widest level of the skull. */
export const CROWN_ARC_CM = 14.5;
const ARC_SEGMENT_COUNT = 16;
const FALL_STEP_CM = 0.8;
/** The foremost hair hangs this far inside the skull's half width. */
const FACE_OVERLAP_CM = 0.95;
/** The overlap grows from none to full as the layer thins between these heights. */
const THICK_HAIR_RANGE_CM = [3, 1.3] as const;
const FRONT_HAIRLINE_POLAR_RAD = 0.8;
/** The distance over which hair rises to its layer. Crown hair rises sooner and hides the parting's groove. */
const ROOT_RISE_CM = { front: 3.4, crown: 1.6 };
const DEFAULT_FLARE_CM = 0.7;
const FLARE_LENGTH_CM = 18;
/** Hair moves in toward the neck between these distances along its fall. */
const NECK_RANGE_CM = [4, 17] as const;
const NECK_TUCK_CM = { inner: 2.2, outer: 0.55 };
const CHEEK_LENGTH_CM = 13;
const MIN_CHEEK_SUPPORT = 0.3;
const FULL_SUPPORT_TILT_RAD = 0.125;
const SHOULDER_CLEARANCE_CM = { front: 3, back: 5 };
const END_BEND_LENGTH_CM = 6.5;
const END_BEND_EXPONENT = 2.5;
/** The share of the end bend, and of the volume, that the innermost layer takes. */
const INNER_END_BEND = 0.3;
const INNER_VOLUME = 0.2;
/** `frontExtraCm` builds up between these azimuths, from behind the ear to the face. */
const FRONT_RANGE_RAD = [1.9, 0.8] as const;
const MIN_FALL_CM = 1.5;

/** Hair from higher roots lies on top of hair from lower roots: 0 is innermost, 1 outermost. */
function getLayer(root: Vector3): number {
  return clamp((root[1] + 0.25) / 1.15);
}

/** Returns the azimuth, without its sign, at which the hair from `root` leaves the skull. */
function getFallAzimuthRad(head: Head, root: Vector3, side: number, heightCm: number): number {
  const halfWidthCm = head.skullRadiiCm[0];
  const overlapCm = FACE_OVERLAP_CM * smoothstep(...THICK_HAIR_RANGE_CM, heightCm);
  // On a turned head, the hair nearer to the camera is swept back, or it would hide the cheek.
  const turnRad = Math.max(0, side * getViewAxis(head.frame, 2)[0]);
  const minAzimuthRad = Math.asin((halfWidthCm - overlapCm) / (halfWidthCm + heightCm)) + turnRad;
  const depthFraction = clamp(
    (Math.acos(root[2]) - FRONT_HAIRLINE_POLAR_RAD) / (Math.PI - FRONT_HAIRLINE_POLAR_RAD),
  );
  const combedAzimuthRad = lerp(minAzimuthRad, Math.PI, depthFraction ** 1.25);
  // Hair from low on the sides, or from behind the crown, is not combed back but falls straight.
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
  const side = getPartingSide(head, groom.partingCm, root);
  const azimuthRad = side * getFallAzimuthRad(head, root, side, groom.volumeCm);
  const start = getScalpPosition(head, createDirection(azimuthRad, 0));
  return Math.sign(
    vec3.dot(vec3.subtract(start, start, NECK_CENTER_CM), getViewAxis(head.frame, 2)),
  );
}

/** Returns how far hanging hair has moved outward at `distanceCm` along a fall of `lengthCm`. */
function getOutwardShiftCm(
  { flareCm = DEFAULT_FLARE_CM, endBendCm = 0 }: DrapedGroom,
  layer: number,
  distanceCm: number,
  lengthCm: number,
): number {
  const flareProgress = Math.sin((Math.PI / 2) * clamp(distanceCm / FLARE_LENGTH_CM));
  const tuckCm =
    lerp(NECK_TUCK_CM.inner, NECK_TUCK_CM.outer, layer) * smoothstep(...NECK_RANGE_CM, distanceCm);
  const bendLengthCm = Math.min(lengthCm, END_BEND_LENGTH_CM);
  const bendProgress = clamp(1 - (lengthCm - distanceCm) / bendLengthCm) ** END_BEND_EXPONENT;
  const bendCm =
    endBendCm * lerp(INNER_END_BEND, 1, layer) * bendProgress * (bendLengthCm / END_BEND_LENGTH_CM);
  return flareCm * layer * flareProgress - tuckCm - bendCm;
}

/** Traces the hair from `start`, where it leaves the skull, down along gravity. */
function traceFall(
  head: Head,
  groom: DrapedGroom,
  root: Vector3,
  start: Vector3,
  lengthCm: number,
): Path {
  const up = getViewAxis(head.frame, 1);
  const toCamera = getViewAxis(head.frame, 2);
  const outward = createDirection(Math.atan2(start[0], start[2] - SKULL_CENTER_CM[2]), 0);
  const clearanceCm =
    getShoulderSide(head, groom, root) > 0
      ? SHOULDER_CLEARANCE_CM.front
      : -SHOULDER_CLEARANCE_CM.back;
  // On the raised side of a tilted head, hair lies along the cheek before it hangs free.
  const cheekSupport = lerp(
    MIN_CHEEK_SUPPORT,
    1,
    clamp((up[0] * Math.sign(start[0])) / FULL_SUPPORT_TILT_RAD),
  );
  const stepCount = Math.ceil(lengthCm / FALL_STEP_CM);
  return range(1, stepCount + 1).map(step => {
    const distanceCm = (lengthCm * step) / stepCount;
    const point = movePoint(start, up, -distanceCm);
    point[0] += up[0] * cheekSupport * CHEEK_LENGTH_CM * Math.tanh(distanceCm / CHEEK_LENGTH_CM);
    const shiftCm = getOutwardShiftCm(groom, getLayer(root), distanceCm, lengthCm);
    vec3.scaleAndAdd(point, point, outward, shiftCm);
    vec3.scaleAndAdd(
      point,
      point,
      toCamera,
      clearanceCm * smoothstep(...NECK_RANGE_CM, distanceCm),
    );
    return point;
  });
}

export function traceDrapedPath(
  head: Head,
  groom: DrapedGroom,
  root: Vector3,
  variation: LockVariation,
): Path {
  const { lengthCm, volumeCm, partingCm, layeringCm = 0, frontExtraCm = 0 } = groom;
  const layer = getLayer(root);
  const heightCm = volumeCm * lerp(INNER_VOLUME, 1, layer ** 1.5) * getHeightScale(variation);
  const side = getPartingSide(head, partingCm, root);
  const azimuthRad = getFallAzimuthRad(head, root, side, heightCm);
  const arc = traceArc(head, root, side * azimuthRad, heightCm);
  const fallStart = arc[arc.length - 1];
  const cutLineCm =
    lengthCm -
    CROWN_ARC_CM +
    frontExtraCm * smoothstep(...FRONT_RANGE_RAD, azimuthRad) -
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
