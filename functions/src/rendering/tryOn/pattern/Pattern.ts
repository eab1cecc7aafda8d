import type { Plane, RgbImage } from '../../../imaging/image';
import type { CrossSection, Outline } from '../outline';

/** A garment's pixels. The colors continue beyond `alpha`, so that no background bleeds in. */
export interface Texture {
  image: RgbImage;
  alpha: Plane;
}

/** A top, a jacket or a dress. Coordinates are in the pixels of `texture`. */
export interface UpperPattern {
  kind: 'top' | 'outerwear' | 'dress';
  texture: Texture;
  /** The side seams, without the sleeves. */
  outline: Outline;
  chestHalfWidthPx: number;
  /** The y of the shoulder seam from -1 (left armhole) to 1, bridged across the neck. */
  getShoulderY(position: number): number;
  /** The top of the collar or the hood. */
  topY: number;
  hemY: number;
  /** From the side of the neck to the hem, in torso lengths. */
  length: number;
  /** Left and right, each from the armhole to the cuff; empty for a sleeveless garment. */
  sleeves: CrossSection[][];
  /** The fraction of the arm that a sleeve covers. */
  sleeveReach: number;
}

/** Trousers, shorts or a skirt. */
export interface LowerPattern {
  kind: 'trousers' | 'shorts' | 'skirt';
  texture: Texture;
  outline: Outline;
  /** The gap between the legs, which has no width above `crotchY`. */
  inseams: Outline;
  waistY: number;
  crotchY: number;
  hemY: number;
  /** From the waist to the hem, in torso lengths. */
  length: number;
}

export type Pattern = UpperPattern | LowerPattern;

export function isLowerKind(kind: string): kind is LowerPattern['kind'] {
  return kind === 'trousers' || kind === 'shorts' || kind === 'skirt';
}
