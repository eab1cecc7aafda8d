import type { Plane } from './image';
import { multiplyPlanes } from './planeArithmetic';
import { resizePlane, scaleSize } from './resample';

const COARSEST_SIZE_PX = 2;
const MIN_WEIGHT = 1e-9;
/** A reduced pixel counts as known once the reciprocal of this fraction of its area is known. */
const COVERAGE_GAIN = 2;

function fillPremultiplied(sums: Plane[], weights: Plane, coverageGain: number): Plane[] {
  if (Math.max(weights.width, weights.height) <= COARSEST_SIZE_PX) {
    const weightSum = weights.data.reduce((total, weight) => total + weight, MIN_WEIGHT);
    for (const { data } of sums) {
      data.fill(data.reduce((total, value) => total + value, 0) / weightSum);
    }
    return sums;
  }
  const halfSize = scaleSize(weights, 0.499);
  const coarse = fillPremultiplied(
    sums.map(sum => resizePlane(sum, halfSize)),
    resizePlane(weights, halfSize),
    COVERAGE_GAIN,
  );
  return coarse.map((coarsePlane, channel) => {
    const result = resizePlane(coarsePlane, weights);
    const { data } = result;
    const sum = sums[channel].data;
    for (let index = 0; index < data.length; index++) {
      const weight = weights.data[index];
      if (weight > MIN_WEIGHT) {
        data[index] += Math.min(1, weight * coverageGain) * (sum[index] / weight - data[index]);
      }
    }
    return result;
  });
}

/** Push-pull interpolation: keeps `planes` where `known` is 1 and extends them smoothly elsewhere. */
export function fillPushPull(planes: Plane[], known: Plane): Plane[] {
  return fillPremultiplied(
    planes.map(plane => multiplyPlanes(plane, known)),
    known,
    1,
  );
}

/** Returns the mean of the `known` pixels in cells of `cellSizePx`, extended smoothly everywhere. */
export function extrapolateLocalMean(planes: Plane[], known: Plane, cellSizePx: number): Plane[] {
  const reducedSize = scaleSize(known, 1 / Math.max(1, cellSizePx));
  const sums = planes.map(plane => resizePlane(multiplyPlanes(plane, known), reducedSize));
  return fillPremultiplied(sums, resizePlane(known, reducedSize), COVERAGE_GAIN).map(plane =>
    resizePlane(plane, known),
  );
}
