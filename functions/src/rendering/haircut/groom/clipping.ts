import type { CombedGroom, RadialGroom } from '../../../catalog/Cut';
import { lerp, smoothstep } from '../../../imaging/math';
import type { Vector3 } from '../../../imaging/vector';
import { type Head, SKULL_CENTER_CM } from '../head';

const EAR_TOP_HEIGHT_CM = 3.3;
const FADE_HALF_WIDTH_CM = 3.2;
const SHAVED_DENSITY = 0.2;
const MAX_SIDEBURN_LENGTH_CM = 1.1;
/** The scalp shows through hair that is shorter than this. */
const FULL_COVERAGE_LENGTH_CM = 1.3;

type ClippedGroom = CombedGroom | RadialGroom;

/** From 0 on the sides and back to 1 on top of the head. */
export function getTopWeight(direction: Vector3): number {
  return smoothstep(0.38, 0.7, direction[1]);
}

function getFadeWeight(head: Head, { fadeHeightCm }: ClippedGroom, root: Vector3): number {
  if (fadeHeightCm === undefined) return 1;
  const heightCm = SKULL_CENTER_CM[1] + root[1] * head.skullRadiiCm[1] - EAR_TOP_HEIGHT_CM;
  return smoothstep(
    fadeHeightCm - FADE_HALF_WIDTH_CM,
    fadeHeightCm + 0.7 * FADE_HALF_WIDTH_CM,
    heightCm,
  );
}

export function getClippedLengthCm(head: Head, groom: ClippedGroom, root: Vector3): number {
  const sideLengthCm = lerp(
    Math.min(groom.sideLengthCm, MAX_SIDEBURN_LENGTH_CM),
    groom.sideLengthCm,
    smoothstep(-0.3, 0.3, root[1]),
  );
  return (
    lerp(sideLengthCm, groom.topLengthCm, getTopWeight(root)) *
    lerp(0.15, 1, getFadeWeight(head, groom, root))
  );
}

export function getClippedDensity(head: Head, groom: ClippedGroom, root: Vector3): number {
  const coverage = lerp(
    0.6,
    1,
    smoothstep(0, FULL_COVERAGE_LENGTH_CM, getClippedLengthCm(head, groom, root)),
  );
  return lerp(SHAVED_DENSITY, coverage, getFadeWeight(head, groom, root));
}
