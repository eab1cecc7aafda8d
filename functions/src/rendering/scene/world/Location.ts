import type { Conditions } from '../SceneRequest';
import { CITY_PROPS } from './cityProps';
import { FURNITURE_PROPS } from './furnitureProps';
import { NATURE_PROPS } from './natureProps';
import type { Ridge, Shore } from './World';

export const PROP_BUILDERS = { ...NATURE_PROPS, ...CITY_PROPS, ...FURNITURE_PROPS };

/** The camera sees about 0.5 z to each side, and the person hides about 0.25 z of that. */
export interface Placement {
  prop: keyof typeof PROP_BUILDERS;
  /** Two (x, z) points in meters: the ends of a row, or opposite corners of a scattered area. */
  from: [number, number];
  to?: [number, number];
  count?: number;
  isScattered?: boolean;
}

/** A room with windows along its left wall. */
export interface Room {
  halfWidthM: number;
  depthM: number;
  heightM: number;
  wallHex: string;
  hasBeams?: boolean;
}

export interface Location {
  /** `grass` follows the season. */
  groundHex: string | 'grass';
  shore?: Shore;
  ridges?: Ridge[];
  room?: Room;
  placements: Placement[];
  /** One is chosen when the description names no color. */
  accentHexes: string[];
  defaults?: Partial<Conditions>;
  /** The log-average luminance of the picture by day. Without it, surfaces keep their own lightness. */
  brightness?: number;
  /** The radius of the lens blur, as a fraction of the picture's width. */
  blurRadius: number;
}
