import { sumBy } from 'es-toolkit';
import { blurPlane } from '../imaging/blur';
import { getLinearPixel, getLumaPlane, getLuminance } from '../imaging/color';
import { type Plane, type RgbImage, samplePlane } from '../imaging/image';
import { getDistanceToMask, rasterizePolygons } from '../imaging/morphology';
import { multiplyPlanes, sampleMaskIndices, smoothstepPlane } from '../imaging/planeArithmetic';
import { EYES, getBrowOutline, getEyeOutline, LANDMARK, OUTER_LIPS } from '../vision/faceLandmarks';
import { getLandmarks } from '../vision/faceMesh';
import type { Subject } from './subject';

const FEATURE_MARGIN_CM = 0.35;
/** Pixels darker than this fraction of the cheeks' luma are beard, nostril or deep shadow. */
const DARK_LUMA_RANGE = [0.55, 0.72] as const;
const SAMPLE_COUNT = 1500;
/** A pixel whose luminance changed by more than this factor is covered, not relit. */
const MAX_RELIT_RATIO = 1.8;

/** Returns the facial skin without eyes, brows, lips, beard, hair and glasses. */
export function getBareSkinMask({ image, face, frame, masks }: Subject): Plane {
  const outlines = [OUTER_LIPS, ...EYES.map(getEyeOutline), ...EYES.map(getBrowOutline)];
  const featureDistance = getDistanceToMask(
    rasterizePolygons(
      image,
      outlines.map(outline => getLandmarks(face, outline)),
    ),
  );
  const luma = blurPlane(getLumaPlane(image), 0.15 * frame.pixelsPerCm);
  const cheekLuma = Math.min(
    ...getLandmarks(face, [LANDMARK.leftCheek, LANDMARK.rightCheek]).map(({ x, y }) =>
      samplePlane(luma, x, y),
    ),
  );
  return multiplyPlanes(
    smoothstepPlane(0.6, 0.95, masks.faceSkin),
    smoothstepPlane(0, FEATURE_MARGIN_CM * frame.pixelsPerCm, featureDistance),
    smoothstepPlane(DARK_LUMA_RANGE[0] * cheekLuma, DARK_LUMA_RANGE[1] * cheekLuma + 1e-3, luma),
  );
}

/** Returns the linear gain that gives the `skin` of `edited` the mean lightness that it has in `source`. */
export function getSkinRestoringGain(source: RgbImage, edited: RgbImage, skin: Plane): number {
  const pairs = sampleMaskIndices(skin, SAMPLE_COUNT)
    .map(index => [source, edited].map(image => getLuminance(...getLinearPixel(image, index))))
    .filter(
      ([before, after]) => after < before * MAX_RELIT_RATIO && before < after * MAX_RELIT_RATIO,
    );
  // CIELAB lightness is linear in the cube root of luminance.
  return pairs.length === 0
    ? 1
    : (sumBy(pairs, ([before]) => Math.cbrt(before)) /
        sumBy(pairs, ([, after]) => Math.cbrt(after))) **
        3;
}
