import { range } from 'es-toolkit';
import { sampleCurve } from '../imaging/curves';
import { lerpPoint, type Point } from '../imaging/geometry';
import { lerp } from '../imaging/math';
import type { Random } from '../imaging/random';
import type { EyeContours } from '../vision/faceLandmarks';
import { type Face, getLandmarks } from '../vision/faceMesh';

const HAIR_COUNT = 90;
/** The width of a hair's base, as a fraction of the brow's length. */
const HAIR_WIDTH = 0.004;

/** Maps `along` (0 at the tail, 1 at the nose) and `across` (0 at the bottom, 1 at the top) onto a brow. */
function getBrowPoint(face: Face, eye: EyeContours, along: number, across: number): Point {
  const [bottom, top] = [eye.browBottom, eye.browTop].map(curve =>
    sampleCurve(getLandmarks(face, curve), along),
  );
  const thickness = lerp(0.2, 0.85, Math.min(1, 1.6 * Math.max(0, along)));
  return lerpPoint(bottom, top, 0.45 + (across - 0.5) * thickness);
}

/** Returns the outline of a groomed brow, which tapers toward its tail. */
export function getBrowShape(face: Face, eye: EyeContours): Point[] {
  const positions = range(9).map(index => index / 8);
  return [
    ...positions.map(along => getBrowPoint(face, eye, along, 0)),
    ...positions.toReversed().map(along => getBrowPoint(face, eye, along, 1)),
  ];
}

/** Returns thin triangles that grow upward near the nose and outward near the tail. */
export function createBrowHairs(face: Face, eye: EyeContours, random: Random): Point[][] {
  return range(HAIR_COUNT).map(() => {
    const along = random.uniform(0.08, 1);
    const across = random.uniform(0, 0.75);
    const uprightness = along ** 5;
    return [
      getBrowPoint(face, eye, along, across),
      getBrowPoint(face, eye, along + HAIR_WIDTH, across),
      getBrowPoint(
        face,
        eye,
        along - lerp(0.13, 0.02, uprightness),
        across + lerp(0.15, 0.5, uprightness),
      ),
    ];
  });
}
