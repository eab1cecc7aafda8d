import { createPlane, type Plane, type Size } from './image';
import { createRandom } from './random';

const TABLE_LENGTH = 1 << 13;

/** Returns Gaussian white noise with a standard deviation of 1. Rows are slices of one table. */
export function createWhiteNoise(size: Size, seed: number): Plane {
  const random = createRandom(seed);
  const table = new Float32Array(TABLE_LENGTH + size.width).map(() => random.normal(1));
  const noise = createPlane(size);
  for (let y = 0; y < size.height; y++) {
    const start = Math.floor(random.uniform(0, TABLE_LENGTH));
    noise.data.set(table.subarray(start, start + size.width), y * size.width);
  }
  return noise;
}
