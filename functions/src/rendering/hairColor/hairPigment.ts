import type { HairColor } from '../../../../contract/hairColors';
import {
  computeRgb,
  getLinearPixel,
  getLuminance,
  getTrimmedMeanColor,
  type Rgb,
} from '../../imaging/color';
import { lerp } from '../../imaging/math';
import { rasterizePolygons } from '../../imaging/morphology';
import { sampleMaskIndices, sumPlane } from '../../imaging/planeArithmetic';
import { EYES, getBrowOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { getLitColor } from '../photoLighting';
import type { Subject } from '../subject';

const SAMPLE_COUNT = 2000;
const MIN_HAIR_AREA_CM2 = 14;
const MIN_CONFIDENT_PROBABILITY = 0.85;
/** Skin shows through the brows, so scalp hair is darker than their pixels. */
const BROW_TO_HAIR_GAINS: Rgb = [0.3, 0.36, 0.38];
/** Underexposed black hair is lifted to this linear value, so that a cut shows its structure. */
const MIN_LUMINANCE = 0.005;
const BLACK_LEVEL = 0.0005;

/** A head of hair is duller than its swatch; at the full value it looks painted. */
const DYE_SATURATION = 0.88;
const DYE_BRIGHTNESS = 0.8;

export function hasVisibleHair({ masks, frame }: Subject): boolean {
  return sumPlane(masks.hair) / frame.pixelsPerCm ** 2 >= MIN_HAIR_AREA_CM2;
}

function estimateColorFromBrows({ image, face }: Subject): Rgb {
  const brows = rasterizePolygons(
    image,
    EYES.map(eye => getLandmarks(face, getBrowOutline(eye))),
  );
  const colors = sampleMaskIndices(brows, SAMPLE_COUNT).map(index => getLinearPixel(image, index));
  const browColor = getTrimmedMeanColor(colors, 0, 0.25);
  return computeRgb(channel => browColor[channel] * BROW_TO_HAIR_GAINS[channel]);
}

/** Returns the linear median color of the person's hair as photographed; the brows decide for a bald head. */
export function measureHairColor(subject: Subject): Rgb {
  const { image, masks } = subject;
  const colors = sampleMaskIndices(masks.hair, SAMPLE_COUNT)
    .filter(index => masks.hair.data[index] >= MIN_CONFIDENT_PROBABILITY)
    .map(index => getLinearPixel(image, index));
  const color =
    hasVisibleHair(subject) && colors.length > 0
      ? getTrimmedMeanColor(colors, 0.25, 0.65)
      : estimateColorFromBrows(subject);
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
