import { convertRgbToLinear, parseHexColor, type Rgb } from '../../../imaging/color';
import { lerp } from '../../../imaging/math';
import type { Vector3 } from '../../../imaging/vector';

/** World space is in meters: x right, y up, and z away from the camera, which stands at the origin. */
export const CAMERA_HEIGHT_M = 1.4;

/** All colors in a world are linear. */
export interface Material {
  albedo: Rgb;
  emission?: Rgb;
}

/** An axis-aligned box, or the sphere inside it. */
export interface Solid {
  isSphere: boolean;
  center: Vector3;
  halfSize: Vector3;
  material: Material;
}

/** A small bright source, which the lens draws as a disc. */
export interface PointLight {
  position: Vector3;
  color: Rgb;
  /** A `glint` only shows as a disc, a `fill` only lights its surroundings, and a `lamp` does both. */
  kind: 'glint' | 'lamp' | 'fill';
}

/** A distant range of hills on the horizon. */
export interface Ridge {
  /** The tangent of the elevation angle of its highest peaks. */
  height: number;
  /** The number of peaks across the picture. */
  frequency: number;
  hex: string;
  /** From 0 to 1: how far haze moves its color toward the sky's. */
  haze: number;
  /** From 0 (smooth dunes) to 1 (crags). */
  roughness: number;
  hasSnow?: boolean;
  /** Confines it to the right of the picture. */
  isHeadland?: boolean;
}

export interface Ground {
  albedo: Rgb;
  /** Water begins at this distance. */
  shore?: Shore;
}

export interface Shore {
  distanceM: number;
  waterHex: string;
  /** From 0 (a mirror) to 1 (surf). */
  waveHeight: number;
}

export interface Atmosphere {
  zenith: Rgb;
  horizon: Rgb;
  /** The color of the horizon on the sun's side. */
  glow: Rgb;
  cloud: Rgb;
  cloudCover: number;
  sun: Rgb;
  sunDirection: Vector3;
  visibilityM: number;
}

export interface World {
  solids: Solid[];
  lights: PointLight[];
  ground: Ground;
  ridges: Ridge[];
  atmosphere: Atmosphere;
  /** Stands in for the light of the third and later bounces. */
  ambient: Rgb;
}

export function parseLinearColor(hex: string, gain = 1): Rgb {
  return scaleColor(convertRgbToLinear(parseHexColor(hex)), gain);
}

export function scaleColor(color: Rgb, gain: number): Rgb {
  return [color[0] * gain, color[1] * gain, color[2] * gain];
}

export function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return [
    lerp(start[0], end[0], fraction),
    lerp(start[1], end[1], fraction),
    lerp(start[2], end[2], fraction),
  ];
}

export function multiplyColors(first: Rgb, second: Rgb): Rgb {
  return [first[0] * second[0], first[1] * second[1], first[2] * second[2]];
}
