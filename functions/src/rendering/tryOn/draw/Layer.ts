import { blurPlane } from '../../../imaging/blur';
import { type Box, growBox } from '../../../imaging/geometry';
import type { Plane, RgbImage } from '../../../imaging/image';
import { getMaskBox } from '../../../imaging/morphology';
import { cropImage, cropPlane } from '../../../imaging/resample';
import type { Random } from '../../../imaging/random';
import type { Body } from '../body/Body';

// In breadths.
const SHADOW = { sigma: 0.018, offset: 0.012 };
export const LAYER_MARGIN = 0.06;

/** The picture in progress. */
export interface Canvas {
  body: Body;
  image: RgbImage;
  /** Where the picture shows the person; the background is too far behind to receive shadows. */
  personMask: Plane;
  /** The gain that the photo's light and the fabric's folds apply to a garment. */
  lighting: Plane;
  random: Random;
}

/** `image` and `alpha` cover `box` of the canvas. */
export interface Layer {
  box: Box;
  image: RgbImage;
  alpha: Plane;
}

/** Returns the part of `image` under `mask`; both have the size of the canvas. */
export function cutLayer({ body }: Canvas, image: RgbImage, mask: Plane): Layer {
  const box = growBox(getMaskBox(mask), LAYER_MARGIN * body.breadthPx, image);
  return { box, image: cropImage(image, box), alpha: cropPlane(mask, box) };
}

/** Draws `layer` above a contact shadow that darkens the person by up to `shadowStrength`. */
export function drawLayer(
  { body, image, personMask }: Canvas,
  layer: Layer,
  shadowStrength = 0,
): void {
  const { box, alpha } = layer;
  const shadow = shadowStrength > 0 ? blurPlane(alpha, SHADOW.sigma * body.breadthPx) : alpha;
  const offsetPx = Math.round(SHADOW.offset * body.breadthPx);
  for (let y = 0; y < box.height; y++) {
    for (let x = 0; x < box.width; x++) {
      const layerIndex = y * box.width + x;
      const index = (box.top + y) * image.width + box.left + x;
      const opacity = alpha.data[layerIndex];
      const darkening =
        shadowStrength *
        personMask.data[index] *
        shadow.data[Math.max(0, y - offsetPx) * box.width + x];
      if (opacity === 0 && darkening === 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        const below = image.data[index * 3 + channel] * (1 - darkening);
        image.data[index * 3 + channel] =
          below + opacity * (layer.image.data[layerIndex * 3 + channel] - below);
      }
      personMask.data[index] = Math.max(personMask.data[index], opacity);
    }
  }
}
