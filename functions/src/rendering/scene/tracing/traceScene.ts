import { vec3 } from 'gl-matrix';
import { createPlane, type Plane } from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import { createRandom } from '../../../imaging/random';
import type { SceneRequest } from '../SceneRequest';
import { buildWorld, LOCATIONS, resolveConditions } from '../world/buildWorld';
import type { PointLight } from '../world/World';
import { CAMERA_POSITION, getCameraRay, projectToPicture } from './camera';
import { PathTracer } from './PathTracer';
import { SolidIndex } from './SolidIndex';

const RAY_BUDGET = 130_000;
const MAX_SAMPLE_COUNT = 8;

export interface TraceInput {
  request: SceneRequest;
  /** Square; only its nonzero pixels are traced. */
  mask: Plane;
  seed: number;
}

function isLightVisible({ position, kind }: PointLight, solidIndex: SolidIndex): boolean {
  const { u, v } = projectToPicture(position);
  return (
    kind !== 'fill' &&
    !solidIndex.findHit(
      CAMERA_POSITION,
      getCameraRay(u, v),
      vec3.distance(CAMERA_POSITION, position),
      true,
    )
  );
}

/** Builds the scene, and returns its linear red, green and blue radiance and the lights in view. */
export function traceScene({ request, mask, seed }: TraceInput): {
  radiance: Plane[];
  visibleLights: PointLight[];
} {
  const random = createRandom(seed);
  const location = LOCATIONS[request.location];
  const accentHex =
    request.accentHex ?? location.accentHexes[Math.abs(seed) % location.accentHexes.length];
  const world = buildWorld(location, resolveConditions(request), accentHex, random);
  const tracer = new PathTracer(world, random);

  const sizePx = mask.width;
  const sampleCount = clamp(Math.round(RAY_BUDGET / sizePx ** 2), 1, MAX_SAMPLE_COUNT);
  const radiance = [createPlane(mask), createPlane(mask), createPlane(mask)];
  for (let index = 0; index < mask.data.length; index++) {
    if (mask.data[index] === 0) continue;
    for (let sample = 0; sample < sampleCount; sample++) {
      const u = ((index % sizePx) + random.uniform()) / sizePx;
      const v = (Math.floor(index / sizePx) + (sample + random.uniform()) / sampleCount) / sizePx;
      const color = tracer.traceCameraRay(CAMERA_POSITION, getCameraRay(u, v));
      for (let channel = 0; channel < 3; channel++) {
        radiance[channel].data[index] += color[channel] / sampleCount;
      }
    }
  }
  return {
    radiance,
    visibleLights: world.lights.filter(light => isLightVisible(light, tracer.solidIndex)),
  };
}
