import type { RgbImage, Size } from '../imaging/image';
import { resizeImage } from '../imaging/resample';
import { runInWorker } from '../worker/runInWorker';

const INPUT_SIZE: Size = { width: 224, height: 224 };
const FEATURE_NODE_NAME =
  'StatefulPartitionedCall/sequential/keras_layer/StatefulPartitionedCall/StatefulPartitionedCall/StatefulPartitionedCall/predict/MobilenetV2/expanded_conv_13/expand/Relu6';

/** Class probabilities that sum to 1. */
export interface NudityScores {
  drawing: number;
  hentai: number;
  neutral: number;
  porn: number;
  sexy: number;
}

/** Activations in row, column, channel order. */
export interface FeatureMap {
  cellCount: number;
  channelCount: number;
  data: Float32Array;
}

export async function getNudityScores(image: RgbImage): Promise<NudityScores> {
  const { data } = await runInWorker('runMobileNet', { image: resizeImage(image, INPUT_SIZE) });
  const [drawing, hentai, neutral, porn, sexy] = data;
  return { drawing, hentai, neutral, porn, sexy };
}

/** Returns an intermediate layer of the same network, as general-purpose image features. */
export async function getFeatureMap(image: RgbImage): Promise<FeatureMap> {
  const { shape, data } = await runInWorker('runMobileNet', {
    image: resizeImage(image, INPUT_SIZE),
    outputNodeName: FEATURE_NODE_NAME,
  });
  return { cellCount: shape[1], channelCount: shape[3], data };
}
