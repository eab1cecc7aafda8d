import { vec3 } from 'gl-matrix';
import { createVector, type Vector3 } from '../../../imaging/vector';

const HEIGHT_SIGMA = 0.11;

/** A polyline from root to tip, in head space. */
export type Path = Vector3[];

/** The random values that all guides of one lock share. */
export interface LockVariation {
  /** Uniform from 0 to 1. */
  length: number;
  /** Standard normal. */
  height: number;
  /** An offset whose scale is the texture's `disorderCm`. */
  strayCm: Vector3;
}

export function getHeightScale({ height }: LockVariation): number {
  return Math.exp(HEIGHT_SIGMA * height);
}

/** The shape of one cut on one head. */
export interface PathGenerator {
  /** Roots in different sections, such as the two sides of a parting, never share a lock. */
  getSection(root: Vector3): string;
  tracePath(root: Vector3, variation: LockVariation): Path;
  /** From 0 (bare skin) to 1 (full coverage). */
  getDensity(root: Vector3): number;
}

/** Returns points at equal distances along `path`, at most `maxStepCm` apart, including both ends. */
export function resamplePath(path: Path, maxStepCm: number): Path {
  const distancesCm = [0];
  for (let index = 1; index < path.length; index++) {
    distancesCm.push(distancesCm[index - 1] + vec3.distance(path[index - 1], path[index]));
  }
  const lengthCm = distancesCm[path.length - 1];
  const stepCount = Math.max(2, Math.ceil(lengthCm / maxStepCm));
  const result: Path = [];
  for (let step = 0, end = 1; step <= stepCount; step++) {
    const distanceCm = (lengthCm * step) / stepCount;
    while (end < path.length - 1 && distancesCm[end] < distanceCm) end++;
    const point = createVector();
    vec3.lerp(
      point,
      path[end - 1],
      path[end],
      (distanceCm - distancesCm[end - 1]) / (distancesCm[end] - distancesCm[end - 1] || 1),
    );
    result.push(point);
  }
  return result;
}

/** Writes the unit tangent of `path` at `index` to `output`. */
export function getTangent(output: Vector3, path: Path, index: number): Vector3 {
  vec3.subtract(output, path[Math.min(index + 1, path.length - 1)], path[Math.max(index - 1, 0)]);
  vec3.normalize(output, output);
  return output;
}
