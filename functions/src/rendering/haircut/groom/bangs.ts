import { range } from 'es-toolkit';
import type { BangsId, DrapedGroom } from '../../../catalog/Cut';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import type { Vector3 } from '../../../imaging/vector';
import { getScalpPosition, type Head, SKULL_CENTER_CM } from '../head';
import { getPartingSide } from './parting';
import { getHeightScale, type LockVariation, type Path } from './path';

const SEGMENT_COUNT = 14;
const MAX_END_X = 0.88;
const FOREHEAD_CLEARANCE_CM = 0.9;

/** Lateral values are fractions of the skull's half width. */
interface Bangs {
  /** The section begins where a root's forward component exceeds this value. */
  minRootZ: number;
  /** The ends move away from the center by this factor. */
  fanScale: number;
  /** The ends move away from the parting by this distance. */
  sweep: number;
  /** The height of the shortest ends above the top of the brows. */
  aboveBrowCm: number;
  /** The additional length at the temples. */
  cornerDropCm: number;
  raggednessCm: number;
}

export const BANGS: Record<BangsId, Bangs> = {
  blunt: {
    minRootZ: 0.2,
    fanScale: 1.35,
    sweep: 0,
    aboveBrowCm: -0.7,
    cornerDropCm: 1.4,
    raggednessCm: 0.3,
  },
  wispy: {
    minRootZ: 0.36,
    fanScale: 1.4,
    sweep: 0.02,
    aboveBrowCm: -0.5,
    cornerDropCm: 4,
    raggednessCm: 1.5,
  },
  micro: {
    minRootZ: 0.25,
    fanScale: 1.35,
    sweep: 0,
    aboveBrowCm: 0.7,
    cornerDropCm: 2,
    raggednessCm: 0.6,
  },
  curtain: {
    minRootZ: 0.28,
    fanScale: 0.75,
    sweep: 0.62,
    aboveBrowCm: -0.4,
    cornerDropCm: 8,
    raggednessCm: 1.6,
  },
  side: {
    minRootZ: 0.22,
    fanScale: 0.55,
    sweep: 0.7,
    aboveBrowCm: 0,
    cornerDropCm: 7,
    raggednessCm: 1.2,
  },
};

/** Bangs grow from a triangle whose base is the front hairline. */
export function isBangsRoot(head: Head, { bangs, partingCm }: DrapedGroom, root: Vector3): boolean {
  if (!bangs) return false;
  const isOnShortSide = getPartingSide(head, partingCm, root) === Math.sign(partingCm);
  return (
    !isOnShortSide && root[1] > 0.5 && root[2] > BANGS[bangs].minRootZ + 0.42 * Math.abs(root[0])
  );
}

/** Traces an arc over the forehead, which rotates around the head's x axis while it moves sideways. */
export function traceBangs(
  head: Head,
  groom: DrapedGroom,
  bangsId: BangsId,
  root: Vector3,
  variation: LockVariation,
): Path {
  const { fanScale, sweep, aboveBrowCm, cornerDropCm, raggednessCm } = BANGS[bangsId];
  const side = getPartingSide(head, groom.partingCm, root);
  const strayX = (0.5 * variation.strayCm[0]) / head.skullRadiiCm[0];
  const endX = clamp(
    root[0] * fanScale + side * sweep * lerp(1.2, 0.7, variation.length) + strayX,
    -MAX_END_X,
    MAX_END_X,
  );
  const endHeightCm =
    head.browHeightCm + aboveBrowCm - cornerDropCm * endX ** 4 + raggednessCm * variation.length;
  const endRadiusCm = (head.skullRadiiCm[1] + FOREHEAD_CLEARANCE_CM) * Math.sqrt(1 - endX ** 2);
  const endAngleRad = Math.asin(
    clamp((endHeightCm - SKULL_CENTER_CM[1]) / endRadiusCm, -0.75, 0.75),
  );
  const startAngleRad = Math.atan2(root[1], root[2]);
  const layerHeightCm =
    groom.volumeCm * lerp(0.45, 0.95, smoothstep(0.75, 0.3, root[2])) * getHeightScale(variation);
  return range(SEGMENT_COUNT + 1).map(index => {
    const progress = index / SEGMENT_COUNT;
    const x = lerp(
      root[0],
      endX,
      lerp(Math.sin((progress * Math.PI) / 2), smoothstep(-0.15, 1.1, progress), clamp(sweep)),
    );
    const angleRad = lerp(startAngleRad, endAngleRad, progress);
    const radius = Math.sqrt(1 - x * x);
    const heightCm = lerp(
      layerHeightCm * (1 - Math.exp(-7 * progress)),
      FOREHEAD_CLEARANCE_CM,
      0.6 * progress ** 2,
    );
    return getScalpPosition(
      head,
      [x, radius * Math.sin(angleRad), radius * Math.cos(angleRad)],
      heightCm,
    );
  });
}
