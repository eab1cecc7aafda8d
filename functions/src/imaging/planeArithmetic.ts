import { createPlane, type Plane } from './image';
import { smoothstep } from './math';

export function addPlanes(first: Plane, ...others: Plane[]): Plane {
  const data = first.data.slice();
  for (const other of others) {
    for (let index = 0; index < data.length; index++) data[index] += other.data[index];
  }
  return { width: first.width, height: first.height, data };
}

export function multiplyPlanes(first: Plane, ...others: Plane[]): Plane {
  const data = first.data.slice();
  for (const other of others) {
    for (let index = 0; index < data.length; index++) data[index] *= other.data[index];
  }
  return { width: first.width, height: first.height, data };
}

export function invertMask(mask: Plane): Plane {
  const result = createPlane(mask);
  for (let index = 0; index < mask.data.length; index++) result.data[index] = 1 - mask.data[index];
  return result;
}

/** Returns 1 where `plane` exceeds `threshold`, otherwise 0. */
export function thresholdPlane(plane: Plane, threshold: number): Plane {
  const result = createPlane(plane);
  for (let index = 0; index < plane.data.length; index++) {
    result.data[index] = plane.data[index] > threshold ? 1 : 0;
  }
  return result;
}

/** Applies `smoothstep` to each value: 0 at `start`, 1 at `end`. */
export function smoothstepPlane(start: number, end: number, plane: Plane): Plane {
  const result = createPlane(plane);
  for (let index = 0; index < plane.data.length; index++) {
    result.data[index] = smoothstep(start, end, plane.data[index]);
  }
  return result;
}

export function sumPlane({ data }: Plane): number {
  let sum = 0;
  for (let index = 0; index < data.length; index++) sum += data[index];
  return sum;
}

/** Returns the mean of `plane` under `weights`, or 0 if the weights sum to 0. */
export function getWeightedMean(plane: Plane, weights: Plane): number {
  const weightSum = sumPlane(weights);
  return weightSum > 0 ? sumPlane(multiplyPlanes(plane, weights)) / weightSum : 0;
}

/** Returns about `maxCount` evenly spaced indices of the pixels where `mask` exceeds 0.5. */
export function sampleMaskIndices(mask: Plane, maxCount: number): number[] {
  const stride = Math.max(1, Math.round(Math.sqrt(sumPlane(mask) / maxCount)));
  const indices: number[] = [];
  for (let y = 0; y < mask.height; y += stride) {
    for (let x = 0; x < mask.width; x += stride) {
      if (mask.data[y * mask.width + x] > 0.5) indices.push(y * mask.width + x);
    }
  }
  return indices;
}
