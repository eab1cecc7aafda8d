import type { BestLookAdvice } from '../../../../contract/bestLookAdvice';
import type { MakeupIntensity } from '../../../../contract/generate';
import type { Rgb } from '../../imaging/color';
import type { Plane } from '../../imaging/image';
import type { Random } from '../../imaging/random';
import type { Subject } from '../subject';

export interface MakeupInput {
  /** Cropped to the face. Its image stays unchanged; each stage draws on its own canvas argument. */
  subject: Subject;
  advice: BestLookAdvice;
  strength: MakeupStrength;
  /** Linear. */
  lightColor: Rgb;
  /** Bare facial skin: no eyes, brows, lips, beard, hair or glasses. */
  skin: Plane;
  random: Random;
}

/** Opacities from 0 to 1, and the size of the liner. */
export interface MakeupStrength {
  base: number;
  brows: number;
  shadow: number;
  liner: number;
  linerWidthCm: number;
  wingLengthCm: number;
  blush: number;
  lips: number;
}

export const MAKEUP_STRENGTHS: Record<MakeupIntensity, MakeupStrength> = {
  none: {
    base: 0.25,
    brows: 0.22,
    shadow: 0,
    liner: 0,
    linerWidthCm: 0,
    wingLengthCm: 0,
    blush: 0,
    lips: 0,
  },
  natural: {
    base: 0.55,
    brows: 0.38,
    shadow: 0.42,
    liner: 0.6,
    linerWidthCm: 0.09,
    wingLengthCm: 0.28,
    blush: 0.26,
    lips: 0.62,
  },
  evening: {
    base: 0.72,
    brows: 0.55,
    shadow: 0.78,
    liner: 0.92,
    linerWidthCm: 0.16,
    wingLengthCm: 0.62,
    blush: 0.36,
    lips: 0.96,
  },
};
