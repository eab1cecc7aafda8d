import type { GenerateRequest } from '../../../contract/generate';
import type { RgbImage } from '../imaging/image';
import type { Rendering } from '../rendering/Rendering';

export interface RenderInput {
  request: GenerateRequest;
  photo: RgbImage;
  /** Present when `request.kind` is `tryOn`. */
  garmentPhoto?: RgbImage;
  seed: number;
}

export interface ImageModel {
  /** Equal inputs give equal renderings. Throws an ApiError for a photo that it cannot use. */
  render(input: RenderInput): Promise<Rendering>;
}
