import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import { once } from 'es-toolkit';
import type { RgbImage } from '../imaging/image';
import { resizeImage } from '../imaging/resample';
import { getModelPath } from './modelDirectory';
import { loadTensorFlowRuntime } from './tensorFlowRuntime';

const INPUT_SIZE_PX = 224;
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

const loadModel = once(async () => {
  await loadTensorFlowRuntime();
  const graph = JSON.parse(await readFile(getModelPath('nsfw_mobilenet_v2.json'), 'utf8'));
  const weights = new Uint8Array(await readFile(getModelPath('nsfw_mobilenet_v2.bin')));
  return tf.loadGraphModelSync([graph, weights.buffer]);
});

async function runModel(
  image: RgbImage,
  outputNodeName?: string,
): Promise<{ shape: number[]; data: Float32Array }> {
  const model = await loadModel();
  const { data } = resizeImage(image, { width: INPUT_SIZE_PX, height: INPUT_SIZE_PX });
  return tf.tidy(() => {
    const input = tf.div(
      tf.tensor4d(new Float32Array(data), [1, INPUT_SIZE_PX, INPUT_SIZE_PX, 3]),
      255,
    );
    const output = model.execute(input, outputNodeName) as tf.Tensor;
    return { shape: output.shape, data: new Float32Array(output.dataSync()) };
  });
}

export async function getNudityScores(image: RgbImage): Promise<NudityScores> {
  const [drawing, hentai, neutral, porn, sexy] = (await runModel(image)).data;
  return { drawing, hentai, neutral, porn, sexy };
}

/** Returns an intermediate layer of the same network, as general-purpose image features. */
export async function getFeatureMap(image: RgbImage): Promise<FeatureMap> {
  const { shape, data } = await runModel(image, FEATURE_NODE_NAME);
  return { cellCount: shape[1], channelCount: shape[3], data };
}
