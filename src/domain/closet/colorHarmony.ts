import { convertLabToLch, convertRgbToOklab, parseHex } from 'culori/fn';
import type { Color } from '../../../contract/color';

/** A named color in OKLCH. */
export interface GarmentColor {
  name: string;
  lightness: number;
  chroma: number;
  hueDegrees: number;
  /** Black, white, gray, beige, navy and denim, which are worn with any hue. */
  isNeutral: boolean;
}

export type Harmony =
  'accent' | 'neutralContrast' | 'neutralTonal' | 'tonal' | 'analogous' | 'complementary' | 'clash';

export const HARMONY_SCORES: Record<Harmony, number> = {
  accent: 1,
  neutralContrast: 0.9,
  tonal: 0.85,
  analogous: 0.75,
  complementary: 0.7,
  neutralTonal: 0.6,
  clash: 0,
};

const GRAY_MAX_CHROMA = 0.035;
const TINTED_NEUTRALS = [
  { name: 'beige', minHueDegrees: 55, maxHueDegrees: 105, maxChroma: 0.07 },
  { name: 'denim', minHueDegrees: 235, maxHueDegrees: 280, maxChroma: 0.09 },
];
const MIN_LIGHTNESS_CONTRAST = 0.2;
const TONAL_MAX_DEGREES = 20;
const ANALOGOUS_MAX_DEGREES = 55;
const COMPLEMENTARY_MIN_DEGREES = 140;
/** Two distant hues compete when both exceed this chroma. */
const VIVID_MIN_CHROMA = 0.14;

export function createGarmentColor({ name, hex }: Color): GarmentColor {
  const rgb = parseHex(hex);
  if (!rgb) {
    throw new Error(`hex is not a color: ${hex}`);
  }
  const {
    l: lightness,
    c: chroma,
    h: hueDegrees = 0,
  } = convertLabToLch(convertRgbToOklab(rgb), 'oklch');
  const isTintedNeutral = TINTED_NEUTRALS.some(
    range =>
      chroma < range.maxChroma &&
      hueDegrees > range.minHueDegrees &&
      hueDegrees < range.maxHueDegrees,
  );
  return {
    name,
    lightness,
    chroma,
    hueDegrees,
    isNeutral: chroma < GRAY_MAX_CHROMA || isTintedNeutral,
  };
}

function getHueDistanceDegrees(first: GarmentColor, second: GarmentColor): number {
  const distanceDegrees = Math.abs(first.hueDegrees - second.hueDegrees);
  return Math.min(distanceDegrees, 360 - distanceDegrees);
}

function hasLightnessContrast(first: GarmentColor, second: GarmentColor): boolean {
  return Math.abs(first.lightness - second.lightness) >= MIN_LIGHTNESS_CONTRAST;
}

export function getHarmony(first: GarmentColor, second: GarmentColor): Harmony {
  if (first.isNeutral && second.isNeutral) {
    return hasLightnessContrast(first, second) ? 'neutralContrast' : 'neutralTonal';
  }
  if (first.isNeutral || second.isNeutral) return 'accent';
  const distanceDegrees = getHueDistanceDegrees(first, second);
  if (distanceDegrees <= TONAL_MAX_DEGREES) return 'tonal';
  if (distanceDegrees <= ANALOGOUS_MAX_DEGREES) return 'analogous';
  if (Math.min(first.chroma, second.chroma) > VIVID_MIN_CHROMA) return 'clash';
  return distanceDegrees >= COMPLEMENTARY_MIN_DEGREES ? 'complementary' : 'clash';
}

/** Returns whether one color could replace the other in an outfit. */
export function areColorsSimilar(first: GarmentColor, second: GarmentColor): boolean {
  const grayCount = [first, second].filter(color => color.chroma < GRAY_MAX_CHROMA).length;
  const hasSameHue =
    grayCount === 2 ||
    (grayCount === 0 && getHueDistanceDegrees(first, second) <= TONAL_MAX_DEGREES);
  return hasSameHue && !hasLightnessContrast(first, second);
}
