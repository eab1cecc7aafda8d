import type { Groom } from '../../catalog/Cut';
import { computePlane, type Plane, type Size } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import { resizePlane, scaleSize } from '../../imaging/resample';
import { createPathGenerator } from './groom/createPathGenerator';
import { getHairlineDistanceCm, HAIRLINE_FEATHER_CM, type Head } from './head';
import { createSkullRaycaster } from './skullProjection';

const MIN_SIDEBURN_DENSITY = 0.45;
const SCALP_REDUCTION = 2;

/** Returns the density of the roots on the visible part of the scalp. */
export function renderScalpDensity(head: Head, groom: Groom, size: Size): Plane {
  const generator = createPathGenerator(head, groom);
  const castRay = createSkullRaycaster(head);
  const reduced = computePlane(scaleSize(size, 1 / SCALP_REDUCTION), (_, x, y) => {
    const root = castRay((x + 0.25) * SCALP_REDUCTION, (y + 0.25) * SCALP_REDUCTION);
    if (!root) return 0;
    const sideburnThinning = lerp(MIN_SIDEBURN_DENSITY, 1, smoothstep(-0.35, 0.25, root[1]));
    return (
      smoothstep(...HAIRLINE_FEATHER_CM, getHairlineDistanceCm(head, root)) *
      generator.getDensity(root) *
      sideburnThinning
    );
  });
  return resizePlane(reduced, size);
}
