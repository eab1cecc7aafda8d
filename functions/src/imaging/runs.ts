import type { Plane } from './image';

/** A horizontal interval, in pixels. */
export interface Span {
  left: number;
  right: number;
}

/** Returns the intervals of row `y` in which `mask` exceeds 0.5, from left to right. */
export function getRowRuns({ width, data }: Plane, y: number): Span[] {
  const runs: Span[] = [];
  const rowStart = Math.round(y) * width;
  for (let x = 0; x < width; x++) {
    const left = x;
    while (x < width && data[rowStart + x] > 0.5) x++;
    if (x > left) runs.push({ left, right: x - 1 });
  }
  return runs;
}

/** Returns the first gap between `runs` whose center is within `maxOffsetPx` of `centerX`. */
export function findGap(runs: Span[], centerX: number, maxOffsetPx: number): Span | undefined {
  return runs
    .slice(1)
    .map((run, index) => ({ left: runs[index].right, right: run.left }))
    .find(({ left, right }) => Math.abs((left + right) / 2 - centerX) <= maxOffsetPx);
}
