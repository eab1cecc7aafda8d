import { renderBestLook } from '../rendering/renderBestLook';
import { renderHair } from '../rendering/renderHair';
import { renderProfile } from '../rendering/renderProfile';
import { renderTryOn } from '../rendering/tryOn/renderTryOn';
import type { ImageModel } from './ImageModel';

/** The renderers that run in this process. */
export const localImageModel: ImageModel = {
  async render({ request, photo, garmentPhoto, seed }) {
    switch (request.kind) {
      case 'hair':
        return renderHair(photo, request.params, seed);
      case 'bestLook':
        return renderBestLook(photo, request.params, seed);
      case 'profile':
        return renderProfile(photo, request.params, seed);
      case 'tryOn':
        if (!garmentPhoto) throw new Error('garmentPhoto is required when request.kind is tryOn');
        return renderTryOn({ photo, garmentPhoto, category: request.params.category, seed });
    }
  },
};
