import { sortBy } from 'es-toolkit';
import { computeRgb, getLuminance, type Rgb } from '../../imaging/color';
import { getDistance, lerpPoint, type Point } from '../../imaging/geometry';
import { smoothstep } from '../../imaging/math';
import type { FaceSamples } from '../FaceSamples';
import { type ColorSamples, getBandColor } from '../sampleColors';

// Points and distances here are in log chromaticity, in which a color cast is a translation.
const WHITE: Point = { x: 0, y: 0 };
/** A typical sclera under white light. */
const SCLERA_TINT: Point = { x: 0.09, y: 0 };
/** A sample that differs from the skin by less than the first value is eyelid, not sclera. */
const SCLERA_TO_SKIN_DISTANCES = [0.18, 0.4] as const;
/** About the error of the estimate from the sclera. */
const SURFACE_KERNEL_SIGMA = 0.12;
/** The sclera weighs as much as a white surface that fills this fraction of the surroundings. */
const SCLERA_WEIGHT = 0.04;
const MEAN_SHIFT_ITERATION_COUNT = 4;
const MIN_CHANNEL_VALUE = 1e-4;
const CLIPPED_CHANNEL_VALUE = 0.97;

export interface Illuminant {
  /** Linear, at unit luminance. */
  color: Rgb;
  /** The distance from white. */
  castStrength: number;
  /** From 0, when the eyes are closed or covered, to 1. */
  scleraVisibility: number;
  scleraLuminance: number;
}

/**
 * The whites of the eyes give a rough estimate of the light's color. Mean shift then moves it to
 * any bright surface of nearly that color, which is probably white or gray and far less noisy.
 */
export function estimateIlluminant({ eyes, skin, surroundings }: FaceSamples): Illuminant {
  const sclera = getBandColor(eyes.map(getScleraColor), 0, 1);
  const { x, y } = getLogChromaticity(sclera);
  const skinDistance = getDistance({ x, y }, getLogChromaticity(getBandColor(skin)));
  const scleraVisibility = smoothstep(...SCLERA_TO_SKIN_DISTANCES, skinDistance);
  const scleraEstimate = lerpPoint(
    WHITE,
    { x: x - SCLERA_TINT.x, y: y - SCLERA_TINT.y },
    scleraVisibility,
  );
  const estimate = shiftToSurfaces(scleraEstimate, surroundings);

  const color: Rgb = [Math.exp(estimate.x), 1, Math.exp(estimate.y)];
  return {
    color: computeRgb(channel => color[channel] / getLuminance(...color)),
    castStrength: getDistance(WHITE, estimate),
    scleraVisibility,
    scleraLuminance: getLuminance(...sclera),
  };
}

/** The sclera is the least red part of the brighter half of an eye. */
function getScleraColor(eye: ColorSamples): Rgb {
  const brightColors = eye.slice(0.55 * eye.length);
  return getBandColor(
    sortBy(brightColors, [([red, green, blue]) => red / (green + blue)]),
    0.05,
    0.45,
  );
}

function shiftToSurfaces(start: Point, surroundings: ColorSamples): Point {
  const surfaces = surroundings
    .filter(color => Math.max(...color) < CLIPPED_CHANNEL_VALUE)
    .map(color => ({ ...getLogChromaticity(color), luminance: getLuminance(...color) }));
  let estimate = start;
  for (let iteration = 0; iteration < MEAN_SHIFT_ITERATION_COUNT; iteration++) {
    let mean = start;
    let totalWeight = SCLERA_WEIGHT * surroundings.length;
    for (const surface of surfaces) {
      const weight =
        surface.luminance *
        Math.exp(-0.5 * (getDistance(surface, estimate) / SURFACE_KERNEL_SIGMA) ** 2);
      totalWeight += weight;
      mean = lerpPoint(mean, surface, weight / totalWeight);
    }
    estimate = mean;
  }
  return estimate;
}

function getLogChromaticity(color: Rgb): Point {
  const [red, green, blue] = color.map(value => Math.max(value, MIN_CHANNEL_VALUE));
  return { x: Math.log(red / green), y: Math.log(blue / green) };
}
