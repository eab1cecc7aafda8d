import type { GenerateRequest } from '../../../contract/generate';
import { localSafetyCheck } from '../safety/localSafetyCheck';
import { type GeneratedImage, generateImage } from './generateImage';
import { localImageModel } from './localImageModel';

/** Generates an image with the renderers and the safety check that run in this process. */
export function generateLocalImage(request: GenerateRequest): Promise<GeneratedImage | null> {
  return generateImage(request, localImageModel, localSafetyCheck);
}
