import { mapValues } from 'es-toolkit';
import { createPlane, type Plane, type RgbImage, type Size } from '../imaging/image';
import { clamp } from '../imaging/math';
import { resizeImage, resizePlane } from '../imaging/resample';
import { defineLiteRtModel } from './liteRtModel';
import { THREAD_COUNT } from './liteRtRuntime';

export const MASK_MODEL_SIZE: Size = { width: 256, height: 256 };

/** In the order of the model's output channels. Beards and ears count as face skin. */
const PARTS = ['background', 'hair', 'bodySkin', 'faceSkin', 'clothes', 'accessories'] as const;

/** The model was trained with label smoothing, so its softmax saturates inside this range. */
const MIN_PROBABILITY = 0.03;
const MAX_PROBABILITY = 0.9;

export type Part = (typeof PARTS)[number];

/** The probability of each part at each pixel. */
export type PartMasks = Record<Part, Plane>;

const runMaskModel = defineLiteRtModel({
  fileName: 'selfie_multiclass_256x256.tflite',
  blackLevel: -1,
  threadCount: THREAD_COUNT,
});

function applySoftmax(logits: Float32Array): PartMasks {
  const planes = PARTS.map(() => createPlane(MASK_MODEL_SIZE));
  const exponentials = new Float64Array(PARTS.length);
  for (let index = 0; index < planes[0].data.length; index++) {
    let sum = 0;
    for (let part = 0; part < PARTS.length; part++) {
      exponentials[part] = Math.exp(logits[index * PARTS.length + part]);
      sum += exponentials[part];
    }
    for (let part = 0; part < PARTS.length; part++) {
      planes[part].data[index] = clamp(
        (exponentials[part] / sum - MIN_PROBABILITY) / (MAX_PROBABILITY - MIN_PROBABILITY),
      );
    }
  }
  return Object.fromEntries(PARTS.map((part, index) => [part, planes[index]])) as PartMasks;
}

/**
 * Segments the whole of `image` and returns masks of `outputSize`. The model sees 256 x 256 pixels,
 * so crop a small subject first.
 */
export async function segmentParts(image: RgbImage, outputSize: Size = image): Promise<PartMasks> {
  const [logits] = await runMaskModel(resizeImage(image, MASK_MODEL_SIZE));
  return mapValues(applySoftmax(logits), mask => resizePlane(mask, outputSize));
}
