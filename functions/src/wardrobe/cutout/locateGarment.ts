import { range } from 'es-toolkit';
import { computePlane, type Plane } from '../../imaging/image';
import { getDotProduct, predictClasses } from '../../vision/linearClassifier';
import type { FeatureMap } from '../../vision/mobileNet';
import locationModel from './locationModel.json';

export type CellLabel = 'garment' | 'surface';

/** In half image sizes from the center. */
const CENTER_RADIUS = 0.4;
const BORDER_RADIUS = 0.9;

/** Returns the mean activation of each channel under per-cell `weights`. */
export function poolFeatures(
  { channelCount, data }: FeatureMap,
  weights: ArrayLike<number>,
): number[] {
  const sums = new Array<number>(channelCount).fill(0);
  let totalWeight = Number.EPSILON;
  for (let cell = 0; cell < weights.length; cell++) {
    totalWeight += weights[cell];
    for (let channel = 0; channel < channelCount; channel++) {
      sums[channel] += weights[cell] * data[cell * channelCount + channel];
    }
  }
  return sums.map(sum => sum / totalWeight);
}

/** For each cell: its activations, its position, and its similarity to the center and the border. */
export function getCellFeatures(featureMap: FeatureMap): number[][] {
  const { cellCount, channelCount, data } = featureMap;
  const offsets = range(cellCount ** 2).map(cell =>
    [cell % cellCount, Math.floor(cell / cellCount)].map(position =>
      Math.abs((2 * position + 1) / cellCount - 1),
    ),
  );
  const references = [
    poolFeatures(
      featureMap,
      offsets.map(offset => Number(Math.max(...offset) < CENTER_RADIUS)),
    ),
    poolFeatures(
      featureMap,
      offsets.map(offset => Number(Math.max(...offset) > BORDER_RADIUS)),
    ),
  ];
  return offsets.map(([x, y], cell) => {
    const activations = Array.from(data.subarray(cell * channelCount, (cell + 1) * channelCount));
    return activations.concat(
      x * x,
      y * y,
      references.map(reference => getCosine(activations, reference)),
    );
  });
}

/** Returns a coarse map of the probability that each cell shows the garment. */
export function locateGarment(featureMap: FeatureMap): Plane {
  const cellFeatures = getCellFeatures(featureMap);
  return computePlane({ width: featureMap.cellCount, height: featureMap.cellCount }, cell => {
    const [{ label, probability }] = predictClasses(locationModel, cellFeatures[cell]);
    return label === 'garment' ? probability : 1 - probability;
  });
}

export function getCosine(first: number[], second: number[]): number {
  return (
    getDotProduct(first, second) /
    Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second))
  );
}
