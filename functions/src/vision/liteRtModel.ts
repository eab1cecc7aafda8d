import { readFile } from 'node:fs/promises';
import { once } from 'es-toolkit';
import type { RgbImage } from '../imaging/image';
import { loadLiteRtRuntime } from './liteRtRuntime';
import { getModelPath } from './modelDirectory';

interface ModelOptions {
  fileName: string;
  /** The input value of a black pixel; white is 1. */
  blackLevel: 0 | -1;
  threadCount?: number;
}

/** Runs a model on a square image of its input size and returns its output tensors. */
export type RunModel = (input: RgbImage) => Promise<Float32Array[]>;

/** Defines a model that is compiled on its first run. */
export function defineLiteRtModel({
  fileName,
  blackLevel,
  threadCount = 1,
}: ModelOptions): RunModel {
  const loadModel = once(async () => {
    const [liteRt, bytes] = await Promise.all([
      loadLiteRtRuntime(),
      readFile(getModelPath(fileName)),
    ]);
    return liteRt.loadAndCompile(bytes, {
      accelerator: 'wasm',
      cpuOptions: { numThreads: threadCount },
    });
  });
  return async function runLiteRtModel({ width, height, data }) {
    const [{ Tensor }, model] = await Promise.all([loadLiteRtRuntime(), loadModel()]);
    const values = new Float32Array(data.length);
    const scale = (1 - blackLevel) / 255;
    for (let index = 0; index < data.length; index++) {
      values[index] = blackLevel + data[index] * scale;
    }
    const input = new Tensor(values, [1, height, width, 3]);
    const outputs = await model.run(input).finally(() => input.delete());
    const results = outputs.map(output => new Float32Array(output.toTypedArray()));
    outputs.forEach(output => output.delete());
    return results;
  };
}

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
