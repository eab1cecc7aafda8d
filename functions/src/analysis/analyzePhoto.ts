import type { AnalyzeRequest, SelfieAnalysis, WardrobeCheck } from '../../../contract/analyze';
import { decodePhoto } from '../imaging/codec';
import { checkGarment } from '../wardrobe/checkGarment';
import { GARMENT_LONG_SIDE_PX } from '../wardrobe/extractGarment';
import { analyzeSelfie, SELFIE_LONG_SIDE_PX } from './analyzeSelfie';

export async function analyzePhoto(
  request: AnalyzeRequest,
): Promise<SelfieAnalysis | WardrobeCheck> {
  const bytes = Buffer.from(request.photo, 'base64');
  if (request.photoType === 'selfie') {
    return analyzeSelfie(
      await decodePhoto(bytes, { kind: 'selfie', maxLongSidePx: SELFIE_LONG_SIDE_PX }),
    );
  }
  const photo = await decodePhoto(bytes, { kind: 'garment', maxLongSidePx: GARMENT_LONG_SIDE_PX });
  return checkGarment(photo, request.palette, request.category);
}
