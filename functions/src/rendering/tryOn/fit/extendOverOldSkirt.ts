import type { Body } from '../body/Body';
import { getAnkleY } from '../body/bodyRegions';
import { getSectionsUpTo } from '../body/Limb';

const MAX_EXTENSION_FRACTION = 0.22;
/** In torso lengths. */
const OVERLAP = 0.1;

/** Legs that are covered further than this wear trousers. */
const MAX_SKIRT_COVERAGE = 0.9;

/** Returns the y below which the legs are bare, or that of the ankles. */
export function getLegwearEndY({ legs }: Body): number {
  return Math.max(
    ...legs.flatMap(leg =>
      getSectionsUpTo(leg.sections, leg.coverage).map(({ center }) => center.y),
    ),
  );
}

/** Lowers `hemY` if a little more length hides the old skirt or shorts; it stays above the ankles. */
export function extendOverOldSkirt(body: Body, hemY: number, garmentLength: number): number {
  const coveringY = getLegwearEndY(body) + OVERLAP * body.torsoLengthPx;
  const canCover =
    body.legs.some(({ coverage }) => coverage < MAX_SKIRT_COVERAGE) &&
    coveringY - hemY < MAX_EXTENSION_FRACTION * garmentLength * body.torsoLengthPx;
  const ankleY = getAnkleY(body);
  return Math.min(ankleY, canCover ? Math.max(hemY, coveringY) : hemY);
}
