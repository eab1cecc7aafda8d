import { blurPlane } from '../../../imaging/blur';
import { type Box, growBox } from '../../../imaging/geometry';
import type { Plane, RgbImage } from '../../../imaging/image';
import { getMaskBox } from '../../../imaging/morphology';
import { smoothstepPlane } from '../../../imaging/planeArithmetic';
import type { Random } from '../../../imaging/random';
import { cropImage, cropPlane } from '../../../imaging/resample';
import type { Body } from '../body/Body';

// In breadths.
const SHADOW = { sigma: 0.018, offset: 0.012 };
export const LAYER_MARGIN = 0.06;

const RESTORED_SHADOW_STRENGTH = 0.28;
const RESTORED_EDGE_SIGMA_PX = 0.9;
/** Biased inward, because an edge pixel is mixed with the old clothes. */
const RESTORED_OPACITY_RANGE = [0.35, 0.92] as const;

/** The picture in progress. */
export interface Canvas {
  body: Body;
  image: RgbImage;
  /** Where the picture shows the person; the background is too far behind to receive shadows. */
  personMask: Plane;
  /** Where the picture shows new fabric or skin. */
  drawnMask: Plane;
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

/** Draws new fabric or skin, with a contact shadow that darkens the person by up to `shadowStrength`. */
export function drawLayer(canvas: Canvas, layer: Layer, shadowStrength = 0): void {
  if (shadowStrength > 0) castShadow(canvas, layer, canvas.personMask, shadowStrength);
  blendLayer(canvas, layer, 1);
}

/** Brings the photo's pixels under `mask` back to the front. The photo already has their other shadows. */
export function restorePhoto(canvas: Canvas, mask: Plane): void {
  const layer = cutLayer(canvas, canvas.body.image, mask);
  layer.alpha = smoothstepPlane(
    ...RESTORED_OPACITY_RANGE,
    blurPlane(layer.alpha, RESTORED_EDGE_SIGMA_PX),
  );
  castShadow(canvas, layer, canvas.drawnMask, RESTORED_SHADOW_STRENGTH);
  blendLayer(canvas, layer, 0);
}

function castShadow(
  { body, image }: Canvas,
  { box, alpha }: Layer,
  receiver: Plane,
  strength: number,
): void {
  const shadow = blurPlane(alpha, SHADOW.sigma * body.breadthPx).data;
  const offsetPx = Math.round(SHADOW.offset * body.breadthPx);
  for (let y = offsetPx; y < box.height; y++) {
    for (let x = 0; x < box.width; x++) {
      const index = (box.top + y) * image.width + box.left + x;
      const darkening = strength * receiver.data[index] * shadow[(y - offsetPx) * box.width + x];
      if (darkening === 0) continue;
      for (let offset = index * 3; offset < index * 3 + 3; offset++) {
        image.data[offset] *= 1 - darkening;
      }
    }
  }
}

function blendLayer(
  { image, personMask, drawnMask }: Canvas,
  layer: Layer,
  drawnValue: 0 | 1,
): void {
  const { box, alpha } = layer;
  for (let y = 0, layerIndex = 0; y < box.height; y++) {
    for (let x = 0; x < box.width; x++, layerIndex++) {
      const opacity = alpha.data[layerIndex];
      if (opacity === 0) continue;
      const index = (box.top + y) * image.width + box.left + x;
      for (let channel = 0; channel < 3; channel++) {
        image.data[index * 3 + channel] +=
          opacity * (layer.image.data[layerIndex * 3 + channel] - image.data[index * 3 + channel]);
      }
      personMask.data[index] = Math.max(personMask.data[index], opacity);
      drawnMask.data[index] += opacity * (drawnValue - drawnMask.data[index]);
    }
  }
}
