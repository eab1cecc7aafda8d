import type { NoiseFunction2D } from 'simplex-noise';
import type { Rgb } from '../../../imaging/color';
import { lerp, smoothstep } from '../../../imaging/math';
import type { Vector3 } from '../../../imaging/vector';
import {
  type Atmosphere,
  mixColors,
  multiplyColors,
  parseLinearColor,
  type Ridge,
  type World,
} from '../world/World';

const PROFILE_SAMPLE_COUNT = 1024;
const SNOW_ALBEDO: Rgb = [0.85, 0.88, 0.95];
const SNOW_LINE = 0.5;
const RIDGE_DISTANCE_M = 70;

export type GetSkyColor = (direction: Vector3) => Rgb;

export function sampleFractalNoise(noise: NoiseFunction2D, x: number, y: number): number {
  return (
    0.55 * noise(x, y) + 0.3 * noise(2.1 * x + 7, 2.1 * y) + 0.15 * noise(4.7 * x, 4.7 * y + 3)
  );
}

/** The sky without clouds and hills, which is all that a diffuse bounce needs. */
export function getSkyGradient({ zenith, horizon, glow }: Atmosphere, direction: Vector3): Rgb {
  const lowSky = mixColors(horizon, glow, smoothstep(0.35, -0.6, direction[0]));
  return mixColors(lowSky, zenith, Math.sqrt(smoothstep(0, 0.55, direction[1])));
}

/** Returns the height of a ridge for each horizontal direction component from -1 to 1. */
function createRidgeProfile(
  { height, frequency, roughness, isHeadland }: Ridge,
  noise: NoiseFunction2D,
): Float32Array {
  return Float32Array.from({ length: PROFILE_SAMPLE_COUNT + 1 }, (_, index) => {
    const x = (2 * index) / PROFILE_SAMPLE_COUNT - 1;
    const swell = noise(0.6 * frequency * x, 31 * height);
    const peaks =
      lerp(0.65 + 0.35 * swell, 0.95 - 0.6 * Math.abs(swell), roughness) +
      0.1 * roughness * sampleFractalNoise(noise, 3 * frequency * x, 9);
    return height * peaks * (isHeadland ? smoothstep(0.12, 0.42, x) : 1);
  });
}

export function createSky({ atmosphere, ridges }: World, noise: NoiseFunction2D): GetSkyColor {
  const layers = ridges.toReversed().map(ridge => ({
    ridge,
    profile: createRidgeProfile(ridge, noise),
    albedo: parseLinearColor(ridge.hex),
  }));
  const weatherHaze = 1 - Math.exp(-RIDGE_DISTANCE_M / atmosphere.visibilityM);
  return direction => {
    const [x, y] = direction;
    const sky = getSkyGradient(atmosphere, direction);
    const column = Math.round(((x + 1) / 2) * PROFILE_SAMPLE_COUNT);
    const layer = layers.find(({ profile }) => y < profile[column]);
    if (!layer) {
      const density =
        0.5 + 0.5 * sampleFractalNoise(noise, (1.1 * x) / (y + 0.22), 1.3 / (y + 0.22));
      return mixColors(
        sky,
        atmosphere.cloud,
        smoothstep(0.95, 1.3, density + atmosphere.cloudCover) * smoothstep(0, 0.12, y),
      );
    }
    const { height, frequency, haze, roughness, hasSnow } = layer.ridge;
    const relief = sampleFractalNoise(
      noise,
      frequency * (2.2 * x + 2.5 * y * noise(3 * x, 5)),
      (1.2 * y) / height,
    );
    const snow = hasSnow
      ? smoothstep(-0.06, 0.06, y / height + 0.3 * roughness * noise(30 * x, 22 * y) - SNOW_LINE)
      : 0;
    const light = mixColors(
      atmosphere.zenith,
      atmosphere.sun,
      0.08 + 0.45 * smoothstep(-0.3, 0.3, relief),
    );
    return mixColors(
      multiplyColors(mixColors(layer.albedo, SNOW_ALBEDO, snow), light),
      mixColors(sky, atmosphere.zenith, 0.45 * (1 - weatherHaze)),
      lerp(haze, 1, weatherHaze ** 2),
    );
  };
}
