import { median } from 'es-toolkit';
import { convertRgbToLab, getPixel } from '../imaging/color';
import { visitPolygonPixels } from '../imaging/paint';
import { sampleMaskIndices } from '../imaging/planeArithmetic';
import type { Rendering } from '../rendering/Rendering';
import { getLandmarks } from '../vision/faceMesh';

/** In L*. */
const MAX_LIGHTNESS_DRIFT = 5;
const SAMPLE_COUNT = 600;
const MIN_SAMPLE_COUNT = 200;
/** The inner cheeks, the nose and the chin, which no haircut covers. */
const CENTRAL_FACE_OUTLINE = [118, 6, 347, 425, 430, 175, 210, 205];

/** Compares the face's skin pixel by pixel. */
export function hasSkinLightnessDrift(rendering: Rendering): boolean {
  const { image, source } = rendering;
  const drifts = sampleSkinIndices(rendering).map(
    index => convertRgbToLab(getPixel(image, index)).l - convertRgbToLab(getPixel(source, index)).l,
  );
  return drifts.length >= MIN_SAMPLE_COUNT && Math.abs(median(drifts)) > MAX_LIGHTNESS_DRIFT;
}

function sampleSkinIndices({ source, sourceFace, sourceMasks }: Rendering): number[] {
  if (!sourceFace) return sampleMaskIndices(sourceMasks.faceSkin, SAMPLE_COUNT);
  const indices: number[] = [];
  visitPolygonPixels(
    source,
    [getLandmarks(sourceFace, CENTRAL_FACE_OUTLINE)],
    0,
    (index, coverage) => {
      if (coverage > 0.5) indices.push(index);
    },
  );
  const stride = Math.ceil(indices.length / SAMPLE_COUNT);
  return indices.filter((_pixelIndex, position) => position % stride === 0);
}
