import type { SelfieAnalysis } from '../../../contract/analyze';
import type { RgbImage } from '../imaging/image';
import { createBestLookAdvice } from './advice/createBestLookAdvice';
import { selectPalette } from './advice/selectPalette';
import { writeMakeupTips } from './advice/writeMakeupTips';
import { describeUndertone } from './coloring/describeUndertone';
import { measureColoring } from './coloring/measureColoring';
import { sampleFace } from './FaceSamples';
import { analyzeFaceShape } from './faceShape/analyzeFaceShape';
import { measureGlow } from './glow/measureGlow';
import { scoreGlow } from './glow/scoreGlow';
import { createPortrait } from './Portrait';
import { validateFrameExposure, validatePortrait } from './validateSelfie';

export const SELFIE_LONG_SIDE_PX = 1440;

/** A shine score below this value calls for a matte base. */
const MIN_SATIN_SHINE_SCORE = 70;

export async function analyzeSelfie(photo: RgbImage): Promise<SelfieAnalysis> {
  validateFrameExposure(photo);
  const portrait = await createPortrait(photo);
  const samples = sampleFace(portrait);
  validatePortrait(portrait, samples);

  const shape = analyzeFaceShape(portrait);
  const coloring = measureColoring(samples);
  const undertoneDetails = describeUndertone(coloring);
  const palette = selectPalette(coloring);
  const glow = scoreGlow(
    measureGlow(samples, portrait.masks, coloring, palette),
    coloring.skin.l,
    palette,
  );
  const hasShine = glow.glowFactors.some(
    ({ id, score }) => id === 'shine' && score < MIN_SATIN_SHINE_SCORE,
  );
  const bestLookAdvice = createBestLookAdvice(shape.faceShape, coloring, hasShine);
  return {
    ...shape,
    ...palette,
    ...glow,
    undertoneDetails,
    faceBounds: portrait.faceBounds,
    reasoning: `${shape.faceShapeDetails.reasoning} ${undertoneDetails.reasoning}`,
    makeupTips: writeMakeupTips(bestLookAdvice, coloring),
    bestLookAdvice,
  };
}
