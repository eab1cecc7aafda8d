import { converter, differenceCiede2000, formatHex } from 'culori';
import { createPlane, type Plane, type RgbImage } from './image';
import { clamp } from './math';

/** Red, green and blue from 0 to 1: sRGB-encoded, unless the name says linear. */
export type Rgb = [number, number, number];

/** CIELAB under D65. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

const toRgb = converter('rgb');
const toLinearRgb = converter('lrgb');
const toLab = converter('lab65');
const getCiede2000 = differenceCiede2000();

/** Returns the color whose channel `channel` is `getValue(channel)`. */
export function computeRgb(getValue: (channel: number) => number): Rgb {
  return [getValue(0), getValue(1), getValue(2)];
}

export function parseHexColor(hex: string): Rgb {
  const color = toRgb(hex);
  if (!color) throw new Error(`hex is not a color: ${hex}`);
  return [color.r, color.g, color.b];
}

export function formatHexColor([r, g, b]: Rgb): string {
  return formatHex({ mode: 'rgb', r, g, b }).toUpperCase();
}

export function convertRgbToLinear([r, g, b]: Rgb): Rgb {
  const color = toLinearRgb({ mode: 'rgb', r, g, b });
  return [color.r, color.g, color.b];
}

export function convertLinearToRgb([r, g, b]: Rgb): Rgb {
  const color = toRgb({ mode: 'lrgb', r, g, b });
  return [color.r, color.g, color.b];
}

export function convertRgbToLab([red, green, blue]: Rgb): Lab {
  const { l, a, b } = toLab({ mode: 'rgb', r: red, g: green, b: blue });
  return { l, a, b };
}

export function convertLabToRgb(lab: Lab): Rgb {
  const color = toRgb({ mode: 'lab65', ...lab });
  return [color.r, color.g, color.b];
}

export function getDeltaE2000(first: Lab, second: Lab): number {
  return getCiede2000({ mode: 'lab65', ...first }, { mode: 'lab65', ...second });
}

/** Rec. 709 weighting: luminance for linear channels, luma for sRGB-encoded channels. */
export function getLuminance(red: number, green: number, blue: number): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The linear value of each 8-bit sRGB level, for pixel loops. */
export const LINEAR_BY_BYTE = Float32Array.from(
  { length: 256 },
  (_, level) => convertRgbToLinear([level / 255, 0, 0])[0],
);

const ENCODING_TABLE_SIZE = 1024;
const BYTE_BY_LINEAR_ROOT = Float32Array.from(
  { length: ENCODING_TABLE_SIZE + 1 },
  (_, index) => 255 * convertLinearToRgb([(index / ENCODING_TABLE_SIZE) ** 2, 0, 0])[0],
);

/** The inverse of LINEAR_BY_BYTE, for pixel loops. */
export function convertLinearToByte(linear: number): number {
  return BYTE_BY_LINEAR_ROOT[(Math.sqrt(clamp(linear)) * ENCODING_TABLE_SIZE + 0.5) | 0];
}

export function getLinearPixel({ data }: RgbImage, index: number): Rgb {
  return computeRgb(channel => LINEAR_BY_BYTE[data[index * 3 + channel]]);
}

/** Returns the mean of the `colors` whose luminance rank, from 0 to 1, lies in the given range. */
export function getTrimmedMeanColor(colors: Rgb[], minRank: number, maxRank: number): Rgb {
  const luminances = Float64Array.from(colors, color => getLuminance(color[0], color[1], color[2]));
  const sorted = luminances.toSorted();
  const [minimum, maximum] = [
    sorted[Math.floor(minRank * sorted.length)],
    sorted[Math.ceil(maxRank * sorted.length) - 1],
  ];
  const kept = colors.filter(
    (_, index) => luminances[index] >= minimum && luminances[index] <= maximum,
  );
  return computeRgb(channel => kept.reduce((sum, color) => sum + color[channel] / kept.length, 0));
}

export function getPixel({ data }: RgbImage, index: number): Rgb {
  return [data[index * 3] / 255, data[index * 3 + 1] / 255, data[index * 3 + 2] / 255];
}

export function getLumaPlane(image: RgbImage): Plane {
  const luma = createPlane(image);
  const { data } = image;
  for (let index = 0; index < luma.data.length; index++) {
    luma.data[index] =
      getLuminance(data[index * 3], data[index * 3 + 1], data[index * 3 + 2]) / 255;
  }
  return luma;
}
