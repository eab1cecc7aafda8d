import { median, range, sum, sumBy } from 'es-toolkit';
import { clamp, lerp } from './math';

/** Returns `count` evenly spaced values, including `start` and `end`. */
export function getLinearSpace(start: number, end: number, count: number): number[] {
  return range(count).map(index => lerp(start, end, index / (count - 1)));
}

/** Piecewise linear interpolation over ascending `positions`; constant beyond both ends. */
export function interpolateSeries(
  positions: readonly number[],
  values: readonly number[],
  position: number,
): number {
  const index = positions.findIndex(candidate => candidate > position);
  if (index <= 0) return values[index === 0 ? 0 : values.length - 1];
  return lerp(
    values[index - 1],
    values[index],
    (position - positions[index - 1]) / (positions[index] - positions[index - 1]),
  );
}

/** Replaces each null by interpolating its neighbors, or by `fallback` if every value is null. */
export function fillSeriesGaps(values: (number | null)[], fallback: number): number[] {
  const knownIndices = range(values.length).filter(index => values[index] !== null);
  const knownValues = values.filter(value => value !== null);
  return values.map(
    (value, index) =>
      value ??
      (knownValues.length > 0 ? interpolateSeries(knownIndices, knownValues, index) : fallback),
  );
}

/** Gaussian smoothing; `sigma` is in samples. */
export function smoothSeries(values: number[], sigma: number): number[] {
  const radius = Math.ceil(2 * sigma);
  const weights = range(-radius, radius + 1).map(offset => Math.exp(-0.5 * (offset / sigma) ** 2));
  return values.map(
    (_value, index) =>
      sumBy(getWindow(values, index, radius), (value, offset) => value * weights[offset]) /
      sum(weights),
  );
}

export function applyMedianFilter(values: number[], radius: number): number[] {
  return values.map((_value, index) => median(getWindow(values, index, radius)));
}

function getWindow(values: number[], index: number, radius: number): number[] {
  return range(index - radius, index + radius + 1).map(
    neighbor => values[clamp(neighbor, 0, values.length - 1)],
  );
}
