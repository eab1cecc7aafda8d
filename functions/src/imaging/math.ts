export function clamp(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Hermite interpolation from 0 at `start` to 1 at `end`; `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) return 0;
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}
