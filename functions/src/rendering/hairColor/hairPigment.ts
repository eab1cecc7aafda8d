import type { HairColor } from '../../../../contract/hairColors';
import {
  computeRgb,
  getLinearPixel,
  getLuminance,
  getTrimmedMeanColor,
  type Rgb,
} from '../../imaging/color';
import { lerp, smoothstep } from '../../imaging/math';
import { getMaskBox } from '../../imaging/morphology';
import { getPolygonColors } from '../../imaging/paint';
import { sampleMaskIndices, sumPlane, thresholdPlane } from '../../imaging/planeArithmetic';
import { cropImage, cropPlane } from '../../imaging/resample';
import { EYES, getBrowOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { getLitColor } from '../photoLighting';
import type { Subject } from '../subject';
import { estimateHairFlow } from './hairFlow';
import { getLogLuma } from './hairShade';

const SAMPLE_COUNT = 2000;
const MIN_HAIR_AREA_CM2 = 14;
/** With less hair than this, scalp shows through it, and the brows tell its color better. */
const SHAVED_AREA_RANGE_CM2 = [25, 55] as const;
const STUBBLE_COHERENCE_RANGE = [0.33, 0.43] as const;
const MIN_DYED_COOL_RATIO = 1.9;
const MIN_CONFIDENT_PROBABILITY = 0.85;
/** Skin shows through the brows, so scalp hair is darker than their pixels. */
const BROW_TO_HAIR_GAINS: Rgb = [0.3, 0.36, 0.38];
/** Underexposed black hair is lifted to this linear value, so that a cut shows its structure. */
const MIN_LUMINANCE = 0.005;
const BLACK_LEVEL = 0.0005;

/** A head of hair is duller than its swatch; at the full value it looks painted. */
const DYE_SATURATION = 0.83;
const DYE_BRIGHTNESS = 0.8;

function getHairAreaCm2({ masks, frame }: Subject): number {
  return sumPlane(masks.hair) / frame.pixelsPerCm ** 2;
}

export function hasVisibleHair(subject: Subject): boolean {
  return getHairAreaCm2(subject) >= MIN_HAIR_AREA_CM2;
}

/** Returns how well neighboring strands agree in direction: low for stubble and coils, high for straight hair. */
export function measureHairCoherence({ image, masks, frame }: Subject): number {
  const box = getMaskBox(masks.hair);
  return estimateHairFlow(
    getLogLuma(cropImage(image, box)),
    thresholdPlane(cropPlane(masks.hair, box), 0.95),
    frame.pixelsPerCm,
  ).coherence;
}

/** From 0 for a bald or shaved head to 1 for hair that hides the scalp, even if it is tied back flat. */
export function measureFullness(subject: Subject): number {
  if (!hasVisibleHair(subject)) return 0;
  const byArea = smoothstep(...SHAVED_AREA_RANGE_CM2, getHairAreaCm2(subject));
  return byArea === 1
    ? 1
    : Math.max(byArea, smoothstep(...STUBBLE_COHERENCE_RANGE, measureHairCoherence(subject)));
}

/** A slight green or blue in hair is a reflection of the surroundings; a strong one is dye, and stays. */
function removeCoolCast(color: Rgb): Rgb {
  const coolRatio = Math.max(color[1], color[2]) / (color[0] + BLACK_LEVEL);
  return coolRatio > 1 && coolRatio < MIN_DYED_COOL_RATIO
    ? computeRgb(() => getLuminance(...color))
    : color;
}

function estimateColorFromBrows({ image, face }: Subject): Rgb {
  const colors = EYES.flatMap(eye =>
    getPolygonColors(image, getLandmarks(face, getBrowOutline(eye))),
  );
  const browColor = getTrimmedMeanColor(colors, 0, 0.25);
  return computeRgb(channel => browColor[channel] * BROW_TO_HAIR_GAINS[channel]);
}

/** Returns the linear median color of the person's hair as photographed; the brows decide for a bald head. */
export function measureHairColor(subject: Subject): Rgb {
  const { image, masks } = subject;
  const colors = sampleMaskIndices(masks.hair, SAMPLE_COUNT)
    .filter(index => masks.hair.data[index] >= MIN_CONFIDENT_PROBABILITY)
    .map(index => getLinearPixel(image, index));
  const fullness = colors.length === 0 ? 0 : measureFullness(subject);
  const [browBased, hairBased] = [
    estimateColorFromBrows(subject),
    getTrimmedMeanColor(colors, 0.27, 0.68),
  ];
  const color = removeCoolCast(
    computeRgb(channel => browBased[channel] ** (1 - fullness) * hairBased[channel] ** fullness),
  );
  const luminance = getLuminance(...color) + BLACK_LEVEL;
  return computeRgb(
    channel => ((color[channel] + BLACK_LEVEL) * Math.hypot(luminance, MIN_LUMINANCE)) / luminance,
  );
}

/** Returns the linear color that a catalog color has under `lightColor`. */
export function getDyedColor(color: HairColor, lightColor: Rgb): Rgb {
  const swatch = getLitColor(color, lightColor);
  return computeRgb(
    channel => DYE_BRIGHTNESS * lerp(getLuminance(...swatch), swatch[channel], DYE_SATURATION),
  );
}
