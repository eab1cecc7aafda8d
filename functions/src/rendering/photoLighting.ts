import { range } from 'es-toolkit';
import { median } from 'simple-statistics';
import type { Color } from '../../../contract/color';
import {
  computeRgb,
  convertRgbToLinear,
  getLinearPixel,
  getLuminance,
  getTrimmedMeanColor,
  parseHexColor,
  type Rgb,
} from '../imaging/color';
import type { RgbImage } from '../imaging/image';
import { clamp } from '../imaging/math';
import { getPolygonColors } from '../imaging/paint';
import { sampleMaskIndices } from '../imaging/planeArithmetic';
import { EYES, getEyeOutline, LANDMARK } from '../vision/faceLandmarks';
import { type Face, getLandmarks } from '../vision/faceMesh';
import type { Subject } from './subject';

const SAMPLE_COUNT = 1500;
/** The linear luminance of the sclera, and of a photo's brightest parts, at normal exposure. */
const NORMAL_SCLERA_LUMINANCE = 0.25;
const NORMAL_HIGHLIGHT_LUMINANCE = 0.7;

/** The range of the sclera's linear red-to-blue ratio under neutral light. */
const NEUTRAL_SCLERA_RATIOS = [1, 1.6];
const CAST_EXPONENT = 0.35;
/** Lowered lids show skin instead of sclera, which reads as a strong warm cast. */
const MAX_CAST = 1.18;
const MAX_GRAIN_LEVELS = 4;

export interface PhotoLighting {
  /** The linear color of a white surface at the face: (1, 1, 1) in neutral, normal light. */
  lightColor: Rgb;
  /** From -1 (lit from the left of the image) to 1 (lit from the right). */
  sideBalance: number;
  /** The standard deviation of the sensor noise, in 8-bit levels. */
  grainLevels: number;
}

/** Reads the light from the sclera and the highlights, never from skin, which would confuse it with complexion. */
export function estimateLightColor(image: RgbImage, face: Face): Rgb {
  const eyeColors = EYES.flatMap(eye =>
    getPolygonColors(image, getLandmarks(face, getEyeOutline(eye))),
  );
  const sclera = getTrimmedMeanColor(eyeColors, 0.8, 0.97);
  const pixelCount = image.width * image.height;
  const colors = range(0, pixelCount, Math.ceil(pixelCount / SAMPLE_COUNT)).map(index =>
    getLinearPixel(image, index),
  );
  const highlightExposure =
    getLuminance(...getTrimmedMeanColor(colors, 0.98, 1)) / NORMAL_HIGHLIGHT_LUMINANCE;
  const scleraExposure = getLuminance(...sclera) / NORMAL_SCLERA_LUMINANCE;
  const exposure = clamp((clamp(scleraExposure, 0, 1.4) + highlightExposure) / 2);
  const scleraRatio = (sclera[0] + 0.002) / (sclera[2] + 0.002);
  const cast = (scleraRatio / clamp(scleraRatio, ...NEUTRAL_SCLERA_RATIOS)) ** CAST_EXPONENT;
  return computeRgb(channel => exposure * clamp(cast, 1 / MAX_CAST, MAX_CAST) ** (1 - channel));
}

function estimateSideBalance({ image, face }: Subject, skinIndices: number[]): number {
  const noseX = face.landmarks[LANDMARK.noseTip].x;
  const [left, right] = [-1, 1].map(side => {
    const indices = skinIndices.filter(index => side * ((index % image.width) - noseX) > 0);
    return getLuminance(
      ...getTrimmedMeanColor(
        indices.map(index => getLinearPixel(image, index)),
        0.3,
        0.9,
      ),
    );
  });
  return clamp((2.5 * (right - left)) / (right + left + 1e-4), -1, 1);
}

function estimateGrainLevels({ data }: RgbImage, skinIndices: number[]): number {
  const differences = skinIndices.map(index =>
    Math.abs(data[index * 3 + 1] - data[Math.max(1, index * 3 - 2)]),
  );
  return Math.min(MAX_GRAIN_LEVELS, 0.6 * median([1, ...differences]));
}

export function estimatePhotoLighting(subject: Subject): PhotoLighting {
  const skinIndices = sampleMaskIndices(subject.masks.faceSkin, SAMPLE_COUNT);
  return {
    lightColor: estimateLightColor(subject.image, subject.face),
    sideBalance: estimateSideBalance(subject, skinIndices),
    grainLevels: estimateGrainLevels(subject.image, skinIndices),
  };
}

/** Returns the linear color that a product has under `lightColor`. */
export function getLitColor({ hex }: Color, lightColor: Rgb): Rgb {
  const albedo = convertRgbToLinear(parseHexColor(hex));
  return computeRgb(channel => albedo[channel] * lightColor[channel]);
}
