import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  /** Returns a uniform value from `minimum` up to `maximum`. */
  uniform(minimum?: number, maximum?: number): number;
  /** Returns a normal value with mean 0. */
  normal(sigma: number): number;
}

/** Returns a deterministic generator for the integer `seed`. */
export function createRandom(seed: number): Random {
  const getUniform = randomLcg(Math.abs(seed) + 1);
  const getNormal = randomNormal.source(getUniform)();
  return {
    uniform: (minimum = 0, maximum = 1) => minimum + (maximum - minimum) * getUniform(),
    normal: sigma => sigma * getNormal(),
  };
}
