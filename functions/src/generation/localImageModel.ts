import { renderBestLook } from '../rendering/renderBestLook';
import { renderHair } from '../rendering/renderHair';
import { renderProfile } from '../rendering/renderProfile';
import type { ImageModel } from './ImageModel';

/** The renderers that run in this process. */
export const localImageModel: ImageModel = {
  async render({ request, photo, seed }) {
    switch (request.kind) {
      case 'hair':
        return renderHair(photo, request.params, seed);
      case 'bestLook':
        return renderBestLook(photo, request.params, seed);
      case 'profile':
        return renderProfile(photo, request.params, seed);
      default:
        throw new Error(`request.kind ${request.kind} has no renderer`);
    }
  },
};
