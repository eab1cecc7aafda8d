import { getLinearPixel, getLuminance, getTrimmedMeanColor } from '../../imaging/color';
import { getDistance, type Point } from '../../imaging/geometry';
import type { RgbImage } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import { getPolygonColors, visitPolygonPixels } from '../../imaging/paint';
import { EYES, getBrowOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { createBrowHairs, getBrowShape } from '../browHairs';
import { getLitColor } from '../photoLighting';
import type { MakeupInput } from './MakeupInput';
import { offsetOnFace } from './offsetOnFace';
import { type Finish, getPigmentGains, getUncoveredWeight, tintPixel } from './pigment';

/** How far above the natural brow the pencil goes at its arch. The brow itself is not moved. */
const ARCH_LIFT_CM = { straight: -0.08, softArch: 0.04, highArch: 0.13 };
const SEARCH_MARGIN_CM = 0.2;
/** Brow hair is darker than this fraction of the surrounding skin's luminance. */
const HAIR_LUMINANCE_RANGE = [0.85, 0.45] as const;
const FINISH: Finish = { chroma: 0.5, coverage: 0.7, maxLuminanceGain: 0.6 };
const BARE_SKIN_OPACITY = 0.15;

/** Fills gaps and deepens the brows where they already grow. */
export function applyBrows(
  canvas: RgbImage,
  { subject, advice, strength, lightColor, random }: MakeupInput,
): void {
  const { image, face, frame } = subject;
  for (const eye of EYES) {
    const arch = face.landmarks[eye.browTop[1]];
    const liftArch = (point: Point): Point =>
      offsetOnFace(
        frame,
        point,
        0,
        ARCH_LIFT_CM[advice.brows.shape] *
          smoothstep(2.5, 0, getDistance(point, arch) / frame.pixelsPerCm),
      );
    const surface = getTrimmedMeanColor(
      getPolygonColors(image, getLandmarks(face, getBrowOutline(eye))),
      0.7,
      0.95,
    );
    const surfaceLuminance = getLuminance(...surface) + 1e-4;
    const gains = getPigmentGains(surface, getLitColor(advice.brows.color, lightColor), FINISH);
    const applyPencil = (index: number, coverage: number): void => {
      const hairWeight = smoothstep(
        ...HAIR_LUMINANCE_RANGE,
        getLuminance(...getLinearPixel(image, index)) / surfaceLuminance,
      );
      tintPixel(
        canvas,
        index,
        gains,
        coverage *
          strength.brows *
          lerp(BARE_SKIN_OPACITY, 1, hairWeight) *
          getUncoveredWeight(subject, index),
      );
    };
    visitPolygonPixels(
      canvas,
      [getBrowShape(face, eye).map(liftArch)],
      SEARCH_MARGIN_CM * frame.pixelsPerCm,
      applyPencil,
    );
    const hairs = createBrowHairs(face, eye, random).map(hair => hair.map(liftArch));
    visitPolygonPixels(canvas, hairs, 0, (index, coverage) => applyPencil(index, 0.4 * coverage));
  }
}
