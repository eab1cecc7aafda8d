import type { FaceShape } from '../../../contract/faceShape';

export type Season = 'winter' | 'spring' | 'summer' | 'autumn';

/** How strands are grouped and bent. `rendering/haircut/textures.ts` holds each one's parameters. */
export type TextureId =
  | 'sleek'
  | 'straight'
  | 'tousled'
  | 'wavy'
  | 'setWaves'
  | 'curly'
  | 'coily'
  | 'braids'
  | 'twists'
  | 'locs';

export type BangsId = 'blunt' | 'wispy' | 'micro' | 'curtain' | 'side';

/** Hair that lies over the skull and then hangs. */
export interface DrapedGroom {
  generator: 'draped';
  /** From the parting to the ends. 28 cm reaches the chin. */
  lengthCm: number;
  /** The height of the outer layer above the scalp. */
  volumeCm: number;
  /** The parting's distance from the center, positive to the right of the image. */
  partingCm: number;
  /** How far above the ends the shortest layer stops. */
  layeringCm?: number;
  /** The length added beside the face; negative for face-framing layers. */
  frontExtraCm?: number;
  /** How far the ends bend toward the neck; negative flicks them out. */
  endBendCm?: number;
  /** How far the hanging hair spreads outward. */
  flareCm?: number;
  bangs?: BangsId;
}

interface ClippedGroom {
  topLengthCm: number;
  sideLengthCm: number;
  /** How far above the top of the ear the sides fade to skin. */
  fadeHeightCm?: number;
}

/** Short hair that is combed along the scalp. */
export interface CombedGroom extends ClippedGroom {
  generator: 'combed';
  /** The direction on top: `sideways` is away from the parting, and a negative `forward` is back. */
  comb: { sideways: number; forward: number };
  partingCm?: number;
  /** The height that the hair on top reaches above the scalp. */
  volumeCm: number;
  /** The additional height at the front hairline. */
  frontLiftCm?: number;
  /** The length of hair that hangs from the back of the head. */
  napeLengthCm?: number;
}

/** Hair that stands away from the scalp. */
export interface RadialGroom extends ClippedGroom {
  generator: 'radial';
  /** From 0 (perpendicular to the scalp) to 1 (straight up). */
  uprightness?: number;
  /** How far gravity bends the ends. */
  droopCm?: number;
}

export type Groom = DrapedGroom | CombedGroom | RadialGroom;

export interface Cut {
  id: string;
  name: string;
  groom: Groom;
  textureId: TextureId;
  /** The face shapes that the cut suits, each with the reason in the user's words. */
  reasons: Partial<Record<FaceShape, string>>;
  upkeepWeeks: number;
  trendingSeason?: Season;
  isBarberCut?: boolean;
}
