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
  curl: Curl;
  /** Makes each lock a rope of this many guides: 1 for locs, 2 for twists, 3 for braids. */
  plyCount?: number;
}

/** Even straight hair bends a little, which breaks its highlight into bands. */
const BODY_WAVE: Curl = {
  radiusCm: 0.36,
  wavelengthCm: 23,
  rampCm: 24,
  phaseScope: 'head',
  phaseJitterRad: 0.8,
};

export const TEXTURES: Record<TextureId, Texture> = {
  sleek: {
    lockCount: 150,
    clumping: 0.3,
    disorderCm: 0.2,
    spreadCm: 0.18,
    frizzCm: 0.045,
    flyawayRate: 0.05,
    taperCm: 1.8,
    gloss: 1.15,
    curl: { ...BODY_WAVE, radiusCm: 0.25, phaseJitterRad: 0.5 },
  },
  straight: {
    lockCount: 140,
    clumping: 0.42,
    disorderCm: 0.36,
    spreadCm: 0.19,
    frizzCm: 0.07,
    flyawayRate: 0.08,
    taperCm: 3.4,
    gloss: 1,
    curl: BODY_WAVE,
  },
  tousled: {
    lockCount: 150,
    clumping: 0.52,
    disorderCm: 0.55,
    spreadCm: 0.19,
    frizzCm: 0.09,
    flyawayRate: 0.1,
    taperCm: 4,
    gloss: 0.8,
    curl: { radiusCm: 0.32, wavelengthCm: 10, rampCm: 8, phaseScope: 'lock' },
  },
  wavy: {
    lockCount: 110,
    clumping: 0.55,
    disorderCm: 0.42,
    spreadCm: 0.21,
    frizzCm: 0.1,
    flyawayRate: 0.11,
    taperCm: 5,
    gloss: 0.95,
    curl: { radiusCm: 0.8, wavelengthCm: 11, rampCm: 19, phaseScope: 'head', phaseJitterRad: 1.1 },
  },
  setWaves: {
    lockCount: 90,
    clumping: 0.35,
    disorderCm: 0.2,
    spreadCm: 0.18,
    frizzCm: 0.05,
    flyawayRate: 0.05,
    taperCm: 3,
    gloss: 1.2,
    curl: { radiusCm: 1, wavelengthCm: 11, rampCm: 20, phaseScope: 'head', phaseJitterRad: 0.3 },
  },
  curly: {
    lockCount: 190,
    clumping: 0.79,
    disorderCm: 0.8,
    spreadCm: 0.18,
    frizzCm: 0.13,
    flyawayRate: 0.25,
    taperCm: 2.5,
    gloss: 0.75,
    strandScale: 0.5,
    curl: { radiusCm: 0.7, wavelengthCm: 3.9, rampCm: 5, phaseScope: 'lock' },
  },
  coily: {
    lockCount: 420,
    clumping: 0.25,
    disorderCm: 0.75,
    spreadCm: 0.13,
    frizzCm: 0.12,
    flyawayRate: 0.12,
    taperCm: 0.6,
    gloss: 0.25,
    curl: { radiusCm: 0.15, wavelengthCm: 0.6, rampCm: 0.2, phaseScope: 'guide' },
  },
  braids: {
    lockCount: 200,
    plyCount: 3,
    clumping: 1,
    disorderCm: 0.6,
    spreadCm: 0.115,
    frizzCm: 0.015,
    flyawayRate: 0.01,
    taperCm: 1.5,
    gloss: 0.7,
    strandScale: 0.34,
    curl: { radiusCm: 0.27, wavelengthCm: 2.4, rampCm: 0.5, phaseScope: 'lock' },
  },
  twists: {
    lockCount: 180,
    plyCount: 2,
    clumping: 1,
    disorderCm: 0.7,
    spreadCm: 0.14,
    frizzCm: 0.025,
    flyawayRate: 0.015,
    taperCm: 0.5,
    gloss: 0.55,
    strandScale: 0.36,
    curl: { radiusCm: 0.24, wavelengthCm: 2.2, rampCm: 0.5, phaseScope: 'lock' },
  },
  locs: {
    lockCount: 170,
    plyCount: 1,
    clumping: 1,
    disorderCm: 0.9,
    spreadCm: 0.19,
    frizzCm: 0.07,
    flyawayRate: 0.02,
    taperCm: 0.5,
    gloss: 0.3,
    strandScale: 0.33,
    curl: { radiusCm: 0.09, wavelengthCm: 1.5, rampCm: 0.5, phaseScope: 'lock' },
  },
};
