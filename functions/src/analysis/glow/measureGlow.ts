import { mean, meanBy, zip } from 'es-toolkit';
import { standardDeviation } from 'simple-statistics';
import type { Palette } from '../../../../contract/color';
import { blurPlane } from '../../imaging/blur';
import { getLuminance, type Rgb } from '../../imaging/color';
import { multiplyPlanes, sumPlane } from '../../imaging/planeArithmetic';
import type { PartMasks } from '../../vision/partMasks';
import { scoreColor } from '../../wardrobe/scoreColor';
import type { Coloring } from '../coloring/measureColoring';
import type { FaceSamples } from '../FaceSamples';
import { type ColorSamples, convertLinearToLab, getBandColor } from '../sampleColors';
import type { GlowFactorId } from './glowFactors';

/** Keeps the logarithm of a black sample finite. */
const BLACK_LEVEL = 0.003;
/** The cost of one stop of underexposure, relative to one stop between the cheeks. */
const UNDEREXPOSURE_WEIGHT = 0.7;
/** In mask pixels. */
const HAIR_OUTLINE_SIGMA_PX = 4;
const MIN_HAIR_OUTLINE_OVERLAP_PX = 100;
const CLOTHES_SAMPLE_COUNT = 100;

/** Null where the photo does not show the region. None of them depends on facial geometry. */
export type GlowMeasurements = Record<GlowFactorId, number | null>;

export function measureGlow(
  samples: FaceSamples,
  masks: PartMasks,
  coloring: Coloring,
  palette: Palette,
): GlowMeasurements {
  const { cheeks, underEyes, brows, forehead, nose, lips, wholeFace, hair, clothes } = samples;
  return {
    lighting: measureLightingError(cheeks, coloring),
    shine: averageVisible(
      [forehead, nose],
      region => getStops(region, 0.93, 0.99) - getStops(region),
    ),
    underEye: measureDarkening(underEyes, cheeks),
    evenness: standardDeviation([forehead, nose, ...cheeks].flat().map(getRedness)),
    brows: averageVisible(brows, brow => getStops(wholeFace) - getStops(brow, 0.1, 0.5)),
    lips: averageVisible(
      [lips],
      lip => getRedness(getBandColor(lip)) - getRedness(getBandColor(wholeFace)),
    ),
    hair: isVisible(hair) ? measureHairHalo(masks) : null,
    color: isVisible(clothes) ? scoreClothes(clothes, palette) : null,
  };
}

function isVisible(region: ColorSamples): boolean {
  return region.length > 0;
}

function averageVisible(
  regions: ColorSamples[],
  measure: (region: ColorSamples) => number,
): number | null {
  return regions.some(isVisible) ? meanBy(regions.filter(isVisible), measure) : null;
}

/** Returns log2 luminance, whose differences do not depend on the exposure. */
function getStops(region: ColorSamples, ...quantiles: number[]): number {
  return Math.log2(getLuminance(...getBandColor(region, ...quantiles)) + BLACK_LEVEL);
}

function getRedness([red, green]: Rgb): number {
  return Math.log((red + BLACK_LEVEL) / (green + BLACK_LEVEL));
}

/** Sums side light, underexposure and color cast. */
function measureLightingError(
  cheeks: ColorSamples[],
  { exposureGain, illuminant }: Coloring,
): number {
  const imbalanceStops = cheeks.every(isVisible)
    ? Math.abs(getStops(cheeks[0]) - getStops(cheeks[1]))
    : 0;
  return imbalanceStops + UNDEREXPOSURE_WEIGHT * Math.log2(exposureGain) + illuminant.castStrength;
}

function measureDarkening(regions: ColorSamples[], references: ColorSamples[]): number | null {
  const differences = zip(regions, references)
    .filter(pair => pair.every(isVisible))
    .map(([region, reference]) => getStops(reference) - getStops(region, 0.1, 0.6));
  return differences.length > 0 ? mean(differences) : null;
}

/**
 * Stray strands make the mask uncertain between hair and background. Dividing by the same overlap
 * after a blur cancels the outline's length, so that volume costs nothing.
 */
function measureHairHalo({ hair, background }: PartMasks): number | null {
  const [blurredHair, blurredBackground] = [hair, background].map(mask =>
    blurPlane(mask, HAIR_OUTLINE_SIGMA_PX),
  );
  const blurredOverlap = sumPlane(multiplyPlanes(blurredHair, blurredBackground));
  return blurredOverlap < MIN_HAIR_OUTLINE_OVERLAP_PX
    ? null
    : sumPlane(multiplyPlanes(hair, background)) / blurredOverlap;
}

function scoreClothes(clothes: ColorSamples, palette: Palette): number {
  const stride = Math.ceil(clothes.length / CLOTHES_SAMPLE_COUNT);
  return meanBy(
    clothes.filter((_color, index) => index % stride === 0),
    color => scoreColor(convertLinearToLab(color), palette),
  );
}
