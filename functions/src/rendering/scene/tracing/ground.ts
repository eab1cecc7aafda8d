import type { NoiseFunction2D } from 'simplex-noise';
import type { Rgb } from '../../../imaging/color';
import { lerp, smoothstep } from '../../../imaging/math';
import { type Ground, mixColors, parseLinearColor, scaleColor } from '../world/World';
import { sampleFractalNoise } from './sky';

const ALBEDO_VARIATION = 0.4;
const FOAM_ALBEDO: Rgb = [0.8, 0.83, 0.85];
const SHORE_SLANT = 0.45;
const SHORE_WOBBLE_M = 1.2;
const WET_SAND = { widthM: 1.8, brightness: 0.55, wetness: 0.6 };
const WATER = { shallowBrightness: 1.3, deepBrightness: 0.45, deepDistanceM: 50 };
const SURF_ZONE_M = 45;
const SWASH_WIDTH_M = 1.2;

/** `wetness` runs from 0 (matte) to 1 (open water). */
export type GetGroundMaterial = (x: number, z: number) => { albedo: Rgb; wetness: number };

/** Foam lies at the waterline, and on breakers that are spaced wider with distance. */
function getFoam(noise: NoiseFunction2D, x: number, offshoreM: number): number {
  const crest = smoothstep(0.25, 0.6, noise(0.12 * x, 4 * Math.log(offshoreM + 2)));
  return Math.max(
    crest * smoothstep(SURF_ZONE_M, 5, offshoreM),
    smoothstep(SWASH_WIDTH_M, 0.3, offshoreM),
  );
}

export function createGround(
  { albedo: baseAlbedo, shore }: Ground,
  noise: NoiseFunction2D,
): GetGroundMaterial {
  const waterAlbedo = shore ? parseLinearColor(shore.waterHex) : baseAlbedo;
  return (x, z) => {
    const variation = sampleFractalNoise(noise, 0.25 * x, 0.35 * z);
    const albedo = scaleColor(baseAlbedo, 1 + ALBEDO_VARIATION * variation);
    if (!shore) return { albedo, wetness: 0 };

    const offshoreM = z - shore.distanceM + SHORE_SLANT * x + SHORE_WOBBLE_M * variation;
    if (offshoreM < 0) {
      const moisture = smoothstep(-WET_SAND.widthM, -WET_SAND.widthM / 3, offshoreM);
      return {
        albedo: scaleColor(albedo, lerp(1, WET_SAND.brightness, moisture)),
        wetness: WET_SAND.wetness * moisture,
      };
    }
    const depth = smoothstep(0, WATER.deepDistanceM, offshoreM);
    const water = scaleColor(
      waterAlbedo,
      lerp(WATER.shallowBrightness, WATER.deepBrightness, depth),
    );
    const foam = shore.waveHeight * getFoam(noise, x, offshoreM);
    return { albedo: mixColors(water, FOAM_ALBEDO, foam), wetness: 1 - foam };
  };
}
