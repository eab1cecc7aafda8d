import type { Color } from '../../../../contract/color';
import { blurPlane } from '../../imaging/blur';
import { getLinearPixel, getLuminance, getTrimmedMeanColor, type Rgb } from '../../imaging/color';
import { smoothClosedCurve } from '../../imaging/curves';
import { getDistance } from '../../imaging/geometry';
import { applyGuidedFilter } from '../../imaging/guidedFilter';
import type { RgbImage } from '../../imaging/image';
import { smoothstep } from '../../imaging/math';
import { dilateMask, rasterizePolygons } from '../../imaging/morphology';
import { visitPolygonPixels } from '../../imaging/paint';
import {
  invertMask,
  multiplyPlanes,
  sampleMaskIndices,
  smoothstepPlane,
} from '../../imaging/planeArithmetic';
import { INNER_LIPS, OUTER_LIPS } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { getLitColor } from '../photoLighting';
import type { MakeupInput } from './MakeupInput';
import { getPigmentGains, getUncoveredWeight, tintPixel } from './pigment';

const EDGE_RADIUS_CM = 0.16;
/** Lips closer together than this are closed, and their inner outline is only a crease. */
const OPEN_MOUTH_RANGE_CM = [0.1, 0.25] as const;
/** Teeth are this much less red than the lips, and brighter. */
const TEETH_REDNESS_RANGE = [0.75, 0.45] as const;
/** Pixels this many times brighter than the lips are wet highlights, which lipstick does not color. */
const HIGHLIGHT_RANGE = [1.5, 3.2] as const;
const HIGHLIGHT_RETENTION = 0.5;

function getRedness([red, green]: Rgb): number {
  return (red - green) / (red + green + 1e-4);
}

export function applyLips(
  canvas: RgbImage,
  { subject, strength, lightColor }: MakeupInput,
  color: Color,
): void {
  const {
    image,
    face,
    frame: { pixelsPerCm },
  } = subject;
  const [outer, inner] = [OUTER_LIPS, INNER_LIPS].map(outline => getLandmarks(face, outline));
  const openness = smoothstep(
    ...OPEN_MOUTH_RANGE_CM,
    getDistance(inner[5], inner[15]) / pixelsPerCm,
  );
  const mouth = blurPlane(rasterizePolygons(image, [inner]), 0.04 * pixelsPerCm);
  const nearMouth = dilateMask(mouth, 0.3 * pixelsPerCm);
  const outline = smoothstepPlane(
    0.3,
    0.75,
    applyGuidedFilter(
      image,
      rasterizePolygons(image, [smoothClosedCurve(outer)]),
      EDGE_RADIUS_CM * pixelsPerCm,
    ),
  );

  const lipColors = sampleMaskIndices(multiplyPlanes(outline, invertMask(mouth)), 600).map(index =>
    getLinearPixel(image, index),
  );
  const surface = getTrimmedMeanColor(lipColors, 0.25, 0.75);
  const gains = getPigmentGains(surface, getLitColor(color, lightColor), {
    chroma: 0.8,
    coverage: 1.25,
    maxLuminanceGain: 1 - 0.45 * strength.lips ** 2,
  });
  visitPolygonPixels(canvas, [outer], EDGE_RADIUS_CM * pixelsPerCm, index => {
    const pixel = getLinearPixel(image, index);
    const brightness = getLuminance(...pixel) / (getLuminance(...surface) + 1e-4);
    const teeth =
      nearMouth.data[index] *
      smoothstep(...TEETH_REDNESS_RANGE, getRedness(pixel) / (getRedness(surface) + 1e-4)) *
      smoothstep(1, 1.4, brightness);
    const highlight = HIGHLIGHT_RETENTION * smoothstep(...HIGHLIGHT_RANGE, brightness);
    const coverage =
      outline.data[index] * (1 - openness * Math.max(mouth.data[index], teeth)) * (1 - highlight);
    tintPixel(canvas, index, gains, coverage * strength.lips * getUncoveredWeight(subject, index));
  });
}
