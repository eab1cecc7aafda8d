import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { once } from 'es-toolkit';

export const loadTensorFlowRuntime = once(async (): Promise<void> => {
  tf.enableProdMode();
  if (!(await tf.setBackend('wasm')))
    throw new Error('TensorFlow.js failed to initialize its wasm backend');
});
