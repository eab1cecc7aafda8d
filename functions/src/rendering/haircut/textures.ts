import type { TextureId } from '../../catalog/Cut';

/** A helix around a guide's path. */
export interface Curl {
  radiusCm: number;
  wavelengthCm: number;
  /** The distance from the root over which the radius builds up. */
  rampCm: number;
  /** What shares one phase: waves span the head, ringlets a lock, and coils a single guide. */
  phaseScope: 'head' | 'lock' | 'guide';
  /** The standard deviation of a lock's phase, for the `head` scope. */
  phaseJitterRad?: number;
}

/** Hair has three levels: locks group guides, and each guide carries a bundle of strands. */
export interface Texture {
  /** For hanging hair. Short hair has more, smaller locks. */
  lockCount: number;
  /** From 0 to 1: how far a guide moves toward the center of its lock. */
  clumping: number;
  /** The standard deviation of a lock's stray from the combed path. */
  disorderCm: number;
  /** The standard deviation of a strand's distance from its guide. */
  spreadCm: number;
  frizzCm: number;
  /** The fraction of strands that leave their bundle. */
  flyawayRate: number;
  /** How much shorter than its guide a strand may be. */
  taperCm: number;
  gloss: number;
  /** Scales the number of strands. Tight bundles are opaque with fewer. */
  strandScale?: number;
  curl?: Curl;
  /** Makes each lock a rope of this many guides: 1 for locs, 2 for twists, 3 for braids. */
  plyCount?: number;
}

export const TEXTURES: Record<TextureId, Texture> = {
  sleek: {
    lockCount: 150,
    clumping: 0.3,
    disorderCm: 0.12,
    spreadCm: 0.17,
    frizzCm: 0.04,
    flyawayRate: 0.03,
    taperCm: 1.4,
    gloss: 1.15,
  },
  straight: {
    lockCount: 140,
    clumping: 0.42,
    disorderCm: 0.3,
    spreadCm: 0.18,
    frizzCm: 0.07,
    flyawayRate: 0.06,
    taperCm: 3,
    gloss: 1,
  },
  tousled: {
    lockCount: 150,
    clumping: 0.58,
    disorderCm: 0.55,
    spreadCm: 0.18,
    frizzCm: 0.09,
    flyawayRate: 0.08,
    taperCm: 4,
    gloss: 0.8,
    curl: { radiusCm: 0.3, wavelengthCm: 10, rampCm: 8, phaseScope: 'lock' },
  },
  wavy: {
    lockCount: 110,
    clumping: 0.55,
    disorderCm: 0.4,
    spreadCm: 0.2,
    frizzCm: 0.1,
    flyawayRate: 0.09,
    taperCm: 5,
    gloss: 0.95,
    curl: { radiusCm: 0.8, wavelengthCm: 12, rampCm: 19, phaseScope: 'head', phaseJitterRad: 0.9 },
  },
  setWaves: {
    lockCount: 90,
    clumping: 0.35,
    disorderCm: 0.15,
    spreadCm: 0.18,
    frizzCm: 0.05,
    flyawayRate: 0.04,
    taperCm: 3,
    gloss: 1.2,
    curl: { radiusCm: 1.05, wavelengthCm: 11, rampCm: 17, phaseScope: 'head', phaseJitterRad: 0.2 },
  },
  curly: {
    lockCount: 260,
    clumping: 0.82,
    disorderCm: 0.7,
    spreadCm: 0.13,
    frizzCm: 0.1,
    flyawayRate: 0.1,
    taperCm: 2.5,
    gloss: 0.6,
    strandScale: 0.7,
    curl: { radiusCm: 0.62, wavelengthCm: 3.2, rampCm: 3, phaseScope: 'lock' },
  },
  coily: {
    lockCount: 260,
    clumping: 0.45,
    disorderCm: 0.55,
    spreadCm: 0.1,
    frizzCm: 0.05,
    flyawayRate: 0.03,
    taperCm: 0.6,
    gloss: 0.3,
    curl: { radiusCm: 0.14, wavelengthCm: 0.65, rampCm: 0.2, phaseScope: 'guide' },
  },
  braids: {
    lockCount: 190,
    plyCount: 3,
    clumping: 1,
    disorderCm: 0.45,
    spreadCm: 0.085,
    frizzCm: 0.015,
    flyawayRate: 0.01,
    taperCm: 1.5,
    gloss: 0.7,
    strandScale: 0.36,
    curl: { radiusCm: 0.3, wavelengthCm: 2.4, rampCm: 0.5, phaseScope: 'lock' },
  },
  twists: {
    lockCount: 170,
    plyCount: 2,
    clumping: 1,
    disorderCm: 0.55,
    spreadCm: 0.11,
    frizzCm: 0.025,
    flyawayRate: 0.015,
    taperCm: 1,
    gloss: 0.55,
    strandScale: 0.36,
    curl: { radiusCm: 0.26, wavelengthCm: 2.3, rampCm: 0.5, phaseScope: 'lock' },
  },
  locs: {
    lockCount: 150,
    plyCount: 1,
    clumping: 1,
    disorderCm: 0.8,
    spreadCm: 0.19,
    frizzCm: 0.09,
    flyawayRate: 0.02,
    taperCm: 0.8,
    gloss: 0.25,
    strandScale: 0.36,
    curl: { radiusCm: 0.06, wavelengthCm: 1.7, rampCm: 0.5, phaseScope: 'lock' },
  },
};
