import { lerp, smoothstep } from '../../../imaging/math';
import type { Vector3 } from '../../../imaging/vector';
import type { Head } from '../head';

const WOBBLE_AMPLITUDE_CM = 0.04;
const WOBBLE_FREQUENCY = 41;
const HALF_WIDTH_CM = 0.22;
const MIN_DENSITY = 0.45;

/** Returns the signed distance of `root` from a parting that converges on the crown. */
export function getPartingDistanceCm(head: Head, partingCm: number, root: Vector3): number {
  const wobbleCm = WOBBLE_AMPLITUDE_CM * Math.sin(WOBBLE_FREQUENCY * root[2]);
  return root[0] * head.skullRadiiCm[0] - partingCm * smoothstep(-0.9, -0.1, root[2]) - wobbleCm;
}

export function getPartingSide(head: Head, partingCm: number, root: Vector3): -1 | 1 {
  return getPartingDistanceCm(head, partingCm, root) < 0 ? -1 : 1;
}

/** Scalp shows along the parting, less and less toward the crown. */
export function getPartingDensity(head: Head, partingCm: number, root: Vector3): number {
  const distanceCm = Math.abs(getPartingDistanceCm(head, partingCm, root));
  return lerp(
    MIN_DENSITY,
    1,
    Math.max(smoothstep(0, HALF_WIDTH_CM, distanceCm), smoothstep(0.6, 0, root[2])),
  );
}
