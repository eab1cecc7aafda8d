import type { Body } from '../body/Body';
import { getSectionsUpTo } from '../body/measureLimb';

const MAX_EXTENSION_FRACTION = 0.22;
/** In torso lengths. */
const OVERLAP = 0.1;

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
    body.legs.some(({ coverage }) => coverage < 0.9) &&
    coveringY - hemY < MAX_EXTENSION_FRACTION * garmentLength * body.torsoLengthPx;
  const ankleY = Math.max(...body.legs.map(({ joints }) => joints[2].y));
  return Math.min(ankleY, canCover ? Math.max(hemY, coveringY) : hemY);
}
