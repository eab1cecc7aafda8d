import {
  convertLinearToRgb,
  convertRgbToLab,
  getLinearPixel,
  getLuminance,
  getTrimmedMeanColor,
  type Lab,
  type Rgb,
} from '../imaging/color';
import type { Point } from '../imaging/geometry';
import type { Plane, RgbImage } from '../imaging/image';
import { visitPolygonPixels } from '../imaging/paint';
import { sampleMaskIndices } from '../imaging/planeArithmetic';
import { getLandmarks } from '../vision/faceMesh';
import { MASK_STRIDE, type Portrait, sampleMask } from './Portrait';

const MAX_SAMPLE_COUNT = 2500;
/** A region with less visible skin than this fraction is covered, by hair or glasses. */
const MIN_VISIBLE_FRACTION = 0.5;

/** Linear colors, sorted from dark to light. */
export type ColorSamples = Rgb[];

/** Samples the polygon through the landmarks of `outline`. */
export function sampleRegion(portrait: Portrait, outline: number[]): ColorSamples {
  return readColors(portrait.image, getRegionPoints(portrait, outline));
}

/** Samples the visible skin in `outline`; the result is empty if the region is covered. */
export function sampleSkin(portrait: Portrait, outline: number[]): ColorSamples {
  const points = getRegionPoints(portrait, outline);
  const skinPoints = points.filter(point => sampleMask(portrait.masks.faceSkin, point) > 0.5);
  return skinPoints.length < MIN_VISIBLE_FRACTION * points.length
    ? []
    : readColors(portrait.image, skinPoints);
}

/** Samples the area of `mask`, which has the resolution of the portrait's masks. */
export function sampleMaskArea({ image }: Portrait, mask: Plane): ColorSamples {
  const points = sampleMaskIndices(mask, MAX_SAMPLE_COUNT).map(index => ({
    x: (index % mask.width) * MASK_STRIDE + 1,
    y: Math.floor(index / mask.width) * MASK_STRIDE + 1,
  }));
  return readColors(image, points);
}

/** Returns the mean linear color between two luminance quantiles, or black without samples. */
export function getBandColor(samples: ColorSamples, lowQuantile = 0.25, highQuantile = 0.75): Rgb {
  return getTrimmedMeanColor(samples, lowQuantile, highQuantile);
}

export function getBandLab(
  samples: ColorSamples,
  lowQuantile?: number,
  highQuantile?: number,
): Lab {
  return convertLinearToLab(getBandColor(samples, lowQuantile, highQuantile));
}

export function convertLinearToLab(color: Rgb): Lab {
  return convertRgbToLab(convertLinearToRgb(color));
}

function getRegionPoints({ image, face }: Portrait, outline: number[]): Point[] {
  const points: Point[] = [];
  visitPolygonPixels(image, [getLandmarks(face, outline)], 0, (index, coverage) => {
    if (coverage > 0.5) points.push({ x: index % image.width, y: Math.floor(index / image.width) });
  });
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  return points.filter((_point, index) => index % stride === 0);
}

function readColors(image: RgbImage, points: Point[]): ColorSamples {
  return points
    .map(({ x, y }) => getLinearPixel(image, y * image.width + x))
    .map(color => ({ color, luminance: getLuminance(...color) }))
    .sort((first, second) => first.luminance - second.luminance)
    .map(({ color }) => color);
}
