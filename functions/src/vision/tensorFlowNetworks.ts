import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import * as faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { once } from 'es-toolkit';
import type { RgbImage } from '../imaging/image';
import { getModelPath } from './modelDirectory';

const loadRuntime = once(async (): Promise<void> => {
  tf.enableProdMode();
  if (!(await tf.setBackend('wasm'))) {
    throw new Error('TensorFlow.js failed to initialize its wasm backend');
  }
});

const loadIdentityNetwork = once(async () => {
  await loadRuntime();
  const network = new faceApi.FaceRecognitionNet();
  await network.loadFromDisk(getModelPath('.'));
  return network;
});

const loadMobileNet = once(async () => {
  await loadRuntime();
  const graph = JSON.parse(await readFile(getModelPath('nsfw_mobilenet_v2.json'), 'utf8'));
  const weights = new Uint8Array(await readFile(getModelPath('nsfw_mobilenet_v2.bin')));
  return tf.loadGraphModelSync([graph, weights.buffer]);
});

export async function runIdentityNetwork({ width, height, data }: RgbImage): Promise<Float32Array> {
  const network = await loadIdentityNetwork();
  return tf.tidy(() => {
    const input = faceApi.tf.tensor3d(new Float32Array(data), [height, width, 3]);
    return new Float32Array(network.forwardInput(new faceApi.NetInput([input])).dataSync());
  });
}

/** Returns the values of the node `outputNodeName`, or the class probabilities without one. */
export async function runMobileNet({
  image,
  outputNodeName,
}: {
  image: RgbImage;
  outputNodeName?: string;
}): Promise<{ shape: number[]; data: Float32Array }> {
  const model = await loadMobileNet();
  return tf.tidy(() => {
    const input = tf.div(
      tf.tensor4d(new Float32Array(image.data), [1, image.height, image.width, 3]),
      255,
    );
    const output = model.execute(input, outputNodeName) as tf.Tensor;
    return { shape: output.shape, data: new Float32Array(output.dataSync()) };
  });
}
