import { vec3 } from 'gl-matrix';
import { clamp, smoothstep } from '../../../imaging/math';
import type { Random } from '../../../imaging/random';
import { createVector, movePoint, type Vector3 } from '../../../imaging/vector';
import { SKULL_CENTER_CM } from '../head';
import type { Curl } from '../textures';
import { getTangent, type Path } from './path';

const ROOT_BLEND_POINT_COUNT = 4;

export interface CurlVariation {
  phaseRad: number;
  radiusScale: number;
  /** Negative for a left-handed helix. */
  frequencyScale: number;
  /** Tilts the helix's first normal, which is otherwise undefined for hair that points outward. */
  normalOffset: Vector3;
}

export function createCurlVariation(
  { phaseScope, phaseJitterRad = Math.PI }: Curl,
  random: Random,
): CurlVariation {
  const isWave = phaseScope === 'head';
  const handedness = isWave || random.uniform() < 0.5 ? 1 : -1;
  const tiltCm = isWave ? 0 : 10;
  return {
    phaseRad: random.normal(phaseJitterRad),
    radiusScale: Math.exp(random.normal(0.18)),
    frequencyScale: handedness * Math.exp(random.normal(0.05 * phaseJitterRad)),
    normalOffset: [random.normal(tiltCm), random.normal(tiltCm), random.normal(tiltCm)],
  };
}

/**
 * Winds a helix around an evenly sampled `path`, in a parallel-transported frame. The ply of a braid
 * follows a figure of eight instead of a circle.
 */
export function curlPath(path: Path, curl: Curl, variation: CurlVariation, isBraid: boolean): Path {
  const stepCm = vec3.distance(path[0], path[1]);
  const [tangent, normal, binormal] = [createVector(), createVector(), createVector()];
  vec3.add(normal, vec3.subtract(normal, path[0], SKULL_CENTER_CM), variation.normalOffset);
  return path.map((point, index) => {
    getTangent(tangent, path, index);
    vec3.normalize(binormal, vec3.cross(binormal, tangent, normal));
    vec3.cross(normal, binormal, tangent);
    // Waves line up by height across the head; other curls advance along their own path.
    const distanceCm = curl.phaseScope === 'head' ? point[1] + 0.25 * point[2] : index * stepCm;
    const phaseRad =
      variation.phaseRad +
      (2 * Math.PI * variation.frequencyScale * distanceCm) / curl.wavelengthCm;
    const radiusCm =
      curl.radiusCm *
      variation.radiusScale *
      smoothstep(0.2 * curl.rampCm, curl.rampCm, index * stepCm);
    const result = movePoint(point, binormal, radiusCm * Math.cos(phaseRad));
    vec3.scaleAndAdd(
      result,
      result,
      normal,
      radiusCm * (isBraid ? 0.6 * Math.sin(2 * phaseRad) : Math.sin(phaseRad)),
    );
    return result;
  });
}

/** Gives each point of `path` the displacement of the nearest point of its lock, so that a ringlet stays in phase. */
export function followLockCurl(path: Path, lockPath: Path, curledLockPath: Path): Path {
  const [tangent, offset, nextOffset] = [createVector(), createVector(), createVector()];
  const lockStepCm = vec3.distance(lockPath[0], lockPath[1]);
  let lockPosition = 0;
  return path.map((point, index) => {
    const nearIndex = Math.round(lockPosition);
    const advanceCm = vec3.dot(
      vec3.subtract(offset, point, lockPath[nearIndex]),
      getTangent(tangent, lockPath, nearIndex),
    );
    lockPosition = clamp(nearIndex + advanceCm / lockStepCm, 0, lockPath.length - 1.001);
    const start = Math.floor(lockPosition);
    vec3.subtract(offset, curledLockPath[start], lockPath[start]);
    vec3.subtract(nextOffset, curledLockPath[start + 1], lockPath[start + 1]);
    vec3.lerp(offset, offset, nextOffset, lockPosition - start);
    return movePoint(point, offset, Math.min(1, index / ROOT_BLEND_POINT_COUNT));
  });
}
