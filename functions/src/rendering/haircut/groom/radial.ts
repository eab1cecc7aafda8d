import { range } from 'es-toolkit';
import { vec3 } from 'gl-matrix';
import type { RadialGroom } from '../../../catalog/Cut';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { createVector, movePoint, type Vector3 } from '../../../imaging/vector';
import { getHairlineDistanceCm, getScalpPosition, type Head } from '../head';
import { getClippedDensity, getClippedLengthCm, getTopWeight } from './clipping';
import type { LockVariation, Path, PathGenerator } from './path';

const SEGMENT_COUNT = 10;
/** The length at the hairline as a fraction of the full length, which rounds the outline's edge. */
const HAIRLINE_LENGTH_SCALE = 0.55;
const FULL_STRAY_LENGTH_CM = 4;

function traceRadialPath(
  head: Head,
  groom: RadialGroom,
  root: Vector3,
  variation: LockVariation,
): Path {
  const { uprightness = 0, droopCm = 0 } = groom;
  const edgeScale = lerp(
    lerp(HAIRLINE_LENGTH_SCALE, 1, uprightness),
    1,
    smoothstep(0, 2, getHairlineDistanceCm(head, root)),
  );
  // Upright hair is cut level, so it is shortest on the highest part of the skull.
  const levelingCm = uprightness * clamp(root[1] - 0.75) * head.skullRadiiCm[1];
  const lengthCm =
    (getClippedLengthCm(head, groom, root) * edgeScale - levelingCm) *
    lerp(0.85, 0.97, variation.length);
  const direction = createVector();
  vec3.normalize(
    direction,
    vec3.lerp(direction, root, [0, 1, 0], uprightness * Math.sqrt(getTopWeight(root))),
  );
  const start = getScalpPosition(head, root);
  // The stray is mostly sideways, which keeps the outline round.
  const strayCm = movePoint(
    variation.strayCm,
    direction,
    -0.8 * vec3.dot(variation.strayCm, direction),
  );
  return range(SEGMENT_COUNT + 1).map(index => {
    const progress = index / SEGMENT_COUNT;
    const point = movePoint(start, direction, lengthCm * progress);
    point[1] -= droopCm * (lengthCm / groom.topLengthCm) * progress ** 2;
    // Without a bend at the tips, radial hair looks like fur.
    return movePoint(
      point,
      strayCm,
      clamp(lengthCm / FULL_STRAY_LENGTH_CM) * (1 - 0.6 * uprightness) * 1.5 * progress ** 7,
    );
  });
}

export function createRadialGenerator(head: Head, groom: RadialGroom): PathGenerator {
  return {
    getSection: () => 'all',
    tracePath: (root, variation) => traceRadialPath(head, groom, root, variation),
    getDensity: root => getClippedDensity(head, groom, root),
  };
}
