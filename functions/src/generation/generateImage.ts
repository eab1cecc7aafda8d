import { createHash } from 'node:crypto';
import type { GenerateRequest } from '../../../contract/generate';
import type { PhotoKind } from '../../../contract/photo';
import { validateFrameExposure } from '../analysis/validateSelfie';
import { decodePhoto, encodeJpeg } from '../imaging/codec';
import type { RgbImage } from '../imaging/image';
import type { Rendering } from '../rendering/Rendering';
import type { SafetyCheck } from '../safety/SafetyCheck';
import type { ImageModel } from './ImageModel';

export const GENERATION_LONG_SIDE_PX = 1024;

const MAX_ATTEMPT_COUNT = 2;

export interface GeneratedImage extends Pick<Rendering, 'salonCard' | 'appliedItems'> {
  /** A JPEG in base64. */
  image: string;
}

/** Renders and checks an image, with one retry. Resolves to null if both attempts are unsafe. */
export async function generateImage(
  request: GenerateRequest,
  imageModel: ImageModel,
  safetyCheck: SafetyCheck,
): Promise<GeneratedImage | null> {
  const isTryOn = request.kind === 'tryOn';
  const photo = await decodeUpload(request.photo, isTryOn ? 'body' : 'selfie');
  validateFrameExposure(photo);
  const garmentPhoto = isTryOn ? await decodeUpload(request.garmentPhoto, 'garment') : undefined;

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const seed = deriveSeed(request.requestId, attemptIndex);
    const rendering = await imageModel.render({ request, photo, garmentPhoto, seed });
    // sharp encodes on its own thread while the check runs.
    const [jpeg, violations] = await Promise.all([
      encodeJpeg(rendering.image),
      safetyCheck.findViolations(rendering),
    ]);
    if (violations.length === 0) {
      const { salonCard, appliedItems } = rendering;
      return { image: jpeg.toString('base64'), salonCard, appliedItems };
    }
  }
  return null;
}

function decodeUpload(base64: string, kind: PhotoKind): Promise<RgbImage> {
  return decodePhoto(Buffer.from(base64, 'base64'), {
    kind,
    maxLongSidePx: GENERATION_LONG_SIDE_PX,
  });
}

/** A replayed request gets the same seeds, and therefore the same image. */
function deriveSeed(requestId: string, attemptIndex: number): number {
  return createHash('sha256').update(`${requestId}:${attemptIndex}`).digest().readUIntBE(0, 3);
}
