import { meanBy } from 'es-toolkit';
import type { Undertone } from '../../../../contract/color';
import { computeRgb, getLuminance, type Lab } from '../../imaging/color';
import { clamp } from '../../imaging/math';
import type { FaceSamples } from '../FaceSamples';
import { type ColorSamples, convertLinearToLab, getBandColor } from '../sampleColors';
import { estimateIlluminant, type Illuminant } from './estimateIlluminant';

/** Below 1, because the estimate of the light is itself uncertain. */
const CORRECTION_EXPONENT = 0.9;
const SKIN_QUANTILES = [0.3, 0.9] as const;

/** CIELAB hue angles: pinker skin lies below the range, more golden skin above it. */
export const NEUTRAL_HUE_RANGE_DEG = [45.5, 53.5] as const;
const MEDIUM_LIGHTNESS_RANGE = [50, 65] as const;

/** Luminances in a well-exposed photo. A photo is brightened only if it is below both. */
const EXPOSED_SCLERA_LUMINANCE = 0.2;
const EXPOSED_HIGHLIGHT_LUMINANCE = 0.6;
const MAX_EXPOSURE_GAIN = 4;

export type SkinDepth = 'light' | 'medium' | 'deep';
export type Contrast = 'soft' | 'high';

/** The mean L* difference of hair and eyes from the skin. */
const MIN_HIGH_CONTRAST_BY_DEPTH: Record<SkinDepth, number> = { light: 46, medium: 42, deep: 27 };

/** The person's colors, corrected to white light and normal exposure. */
export interface Coloring {
  skin: Lab;
  /** Null for a shaved or covered head. */
  hair: Lab | null;
  hueDeg: number;
  undertone: Undertone;
  depth: SkinDepth;
  contrast: Contrast;
  illuminant: Illuminant;
  exposureGain: number;
}

export function measureColoring(samples: FaceSamples): Coloring {
  const illuminant = estimateIlluminant(samples);
  const exposureGain = estimateExposureGain(samples, illuminant);
  const getCorrectedLab = (colors: ColorSamples, ...quantiles: number[]): Lab => {
    const color = getBandColor(colors, ...quantiles);
    return convertLinearToLab(
      computeRgb(
        channel =>
          (exposureGain * color[channel]) / illuminant.color[channel] ** CORRECTION_EXPONENT,
      ),
    );
  };
  const skin = getCorrectedLab(samples.skin, ...SKIN_QUANTILES);
  const hair = samples.hair.length > 0 ? getCorrectedLab(samples.hair) : null;
  const irisLightness = meanBy(samples.irises, iris => getCorrectedLab(iris).l);
  const lightnessDifference = meanBy(hair ? [hair.l, irisLightness] : [irisLightness], lightness =>
    Math.abs(skin.l - lightness),
  );
  const hueDeg = (Math.atan2(skin.b, skin.a) * 180) / Math.PI;
  const depth = getSkinDepth(skin.l);
  return {
    skin,
    hair,
    hueDeg,
    undertone: selectByRange(hueDeg, NEUTRAL_HUE_RANGE_DEG, ['cool', 'neutral', 'warm']),
    depth,
    contrast: lightnessDifference >= MIN_HIGH_CONTRAST_BY_DEPTH[depth] ? 'high' : 'soft',
    illuminant,
    exposureGain,
  };
}

export function getSkinDepth(lightness: number): SkinDepth {
  return selectByRange(lightness, MEDIUM_LIGHTNESS_RANGE, ['deep', 'medium', 'light']);
}

function selectByRange<Label>(
  value: number,
  [low, high]: readonly [number, number],
  [below, within, above]: Label[],
): Label {
  if (value < low) return below;
  return value < high ? within : above;
}

function estimateExposureGain(
  { surroundings, wholeFace }: FaceSamples,
  { scleraLuminance }: Illuminant,
): number {
  const highlightLuminance = Math.max(
    ...[surroundings, wholeFace].map(colors => getLuminance(...getBandColor(colors, 0.97, 1))),
  );
  const gain = Math.min(
    EXPOSED_SCLERA_LUMINANCE / scleraLuminance,
    EXPOSED_HIGHLIGHT_LUMINANCE / highlightLuminance,
  );
  return clamp(gain, 1, MAX_EXPOSURE_GAIN);
}
