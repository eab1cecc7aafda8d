import { vec3 } from 'gl-matrix';
import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';
import { computeRgb, getLuminance, type Rgb } from '../../../imaging/color';
import type { Random } from '../../../imaging/random';
import { createVector, movePoint, type Vector3 } from '../../../imaging/vector';
import {
  type Material,
  mixColors,
  type PointLight,
  scaleColor,
  type Solid,
  type World,
} from '../world/World';
import { createGround, type GetGroundMaterial } from './ground';
import { createSky, type GetSkyColor, getSkyGradient } from './sky';
import { SolidIndex } from './SolidIndex';

const MAX_DISTANCE_M = 2000;
const SURFACE_OFFSET_M = 0.004;
const LAMP_GAIN = 0.8;
/** A camera's white balance removes this much of the lamps' color from what they light. */
const LAMP_WHITE_BALANCE = 0.55;
/** Brighter bounces are clamped; they would show as speckles. */
const MAX_BOUNCE_RADIANCE: Rgb = [0.7, 0.7, 0.7];
/** Softens the inverse square law, as the size of a real lamp does. */
const LAMP_RADIUS_SQUARED_M2 = 0.9;
const ALBEDO_VARIATION = 0.14;

const UP: Vector3 = [0, 1, 0];

interface Surface extends Material {
  position: Vector3;
  normal: Vector3;
  distanceM: number;
  /** From 0 (matte) to 1 (open water). */
  wetness: number;
}

/** Traces one diffuse bounce, with shadows from the sun; lamps cast none. */
export class PathTracer {
  readonly solidIndex: SolidIndex;
  private readonly noise: NoiseFunction2D;
  private readonly getSkyColor: GetSkyColor;
  private readonly lamps: PointLight[];
  private readonly getGroundMaterial: GetGroundMaterial;

  constructor(
    private readonly world: World,
    private readonly random: Random,
  ) {
    this.solidIndex = new SolidIndex(world.solids);
    this.noise = createNoise2D(() => random.uniform());
    this.getSkyColor = createSky(world, this.noise);
    this.lamps = world.lights
      .filter(light => light.kind !== 'glint')
      .map(light => ({
        ...light,
        color: mixColors(
          light.color,
          computeRgb(() => getLuminance(...light.color)),
          LAMP_WHITE_BALANCE,
        ),
      }));
    this.getGroundMaterial = createGround(world.ground, this.noise);
  }

  traceCameraRay(origin: Vector3, direction: Vector3): Rgb {
    const { atmosphere } = this.world;
    const surface = this.findSurface(origin, direction);
    if (!surface) return this.getSkyColor(direction);
    let color = this.shadeSurface(surface, this.traceBounce(surface));
    if (surface.wetness > 0) color = this.addReflection(color, surface, direction);
    return mixColors(
      atmosphere.horizon,
      color,
      Math.exp(-Math.min(surface.distanceM, 250) / atmosphere.visibilityM),
    );
  }

  private findSurface(origin: Vector3, direction: Vector3): Surface | null {
    const groundDistanceM = direction[1] < 0 ? -origin[1] / direction[1] : Infinity;
    const hit = this.solidIndex.findHit(
      origin,
      direction,
      Math.min(groundDistanceM, MAX_DISTANCE_M),
    );
    const distanceM = hit ? hit.distanceM : groundDistanceM;
    if (distanceM === Infinity) return null;
    const position = movePoint(origin, direction, distanceM - SURFACE_OFFSET_M);
    if (!hit) return this.getGroundSurface(position, distanceM);
    const { albedo, emission } = hit.solid.material;
    const variation = this.noise(0.9 * (position[0] + position[2]), 0.9 * position[1]);
    return {
      albedo: scaleColor(albedo, 1 + ALBEDO_VARIATION * variation),
      emission,
      position,
      normal: getSolidNormal(hit.solid, position),
      distanceM,
      wetness: 0,
    };
  }

  private getGroundSurface(position: Vector3, distanceM: number): Surface {
    const { albedo, wetness } = this.getGroundMaterial(position[0], position[2]);
    return { albedo, emission: undefined, position, normal: UP, distanceM, wetness };
  }

  private traceBounce({ position, normal }: Surface): Rgb {
    // A point on the unit sphere around the normal's tip gives a cosine-weighted direction.
    const direction: Vector3 = [
      this.random.normal(1),
      this.random.normal(1),
      this.random.normal(1),
    ];
    vec3.normalize(
      direction,
      vec3.scaleAndAdd(direction, normal, vec3.normalize(direction, direction), 0.999),
    );
    const surface = this.findSurface(position, direction);
    const radiance = surface
      ? this.shadeSurface(surface, this.world.ambient)
      : getSkyGradient(this.world.atmosphere, direction);
    vec3.min(radiance, radiance, MAX_BOUNCE_RADIANCE);
    return radiance;
  }

  private shadeSurface({ position, normal, albedo, emission }: Surface, indirectLight: Rgb): Rgb {
    const { sun, sunDirection } = this.world.atmosphere;
    const light = scaleColor(this.world.ambient, 0.5);
    vec3.add(light, light, indirectLight);
    const sunCosine = vec3.dot(normal, sunDirection);
    if (sunCosine > 0 && !this.solidIndex.findHit(position, sunDirection, MAX_DISTANCE_M, true)) {
      vec3.scaleAndAdd(light, light, sun, sunCosine);
    }
    for (const lamp of this.lamps) {
      const x = lamp.position[0] - position[0];
      const y = lamp.position[1] - position[1];
      const z = lamp.position[2] - position[2];
      const projection = x * normal[0] + y * normal[1] + z * normal[2];
      const squaredDistance = x * x + y * y + z * z + LAMP_RADIUS_SQUARED_M2;
      if (projection > 0) {
        vec3.scaleAndAdd(
          light,
          light,
          lamp.color,
          (LAMP_GAIN * projection) / (squaredDistance * Math.sqrt(squaredDistance)),
        );
      }
    }
    vec3.multiply(light, light, albedo);
    if (emission) vec3.add(light, light, emission);
    return light;
  }

  /** Schlick's Fresnel reflection of the sky. Waves tilt the mirror toward the camera. */
  private addReflection(color: Rgb, { position, wetness }: Surface, direction: Vector3): Rgb {
    const waveHeight = this.world.ground.shore?.waveHeight ?? 0;
    const ripple = this.noise((14 * position[0]) / position[2], 130 / position[2]);
    const elevation = Math.abs(-direction[1] + waveHeight * (0.2 + 0.13 * ripple));
    const reflectance = 0.04 + 0.9 * (1 - Math.min(1, elevation)) ** 4;
    return mixColors(
      color,
      this.getSkyColor([direction[0], elevation, direction[2]]),
      wetness * reflectance,
    );
  }
}

function getSolidNormal({ isSphere, center, halfSize }: Solid, position: Vector3): Vector3 {
  const offset = movePoint(position, center, -1);
  if (isSphere) return movePoint(createVector(), offset, 1 / vec3.length(offset));
  const gapX = Math.abs(offset[0]) - halfSize[0];
  const gapY = Math.abs(offset[1]) - halfSize[1];
  const gapZ = Math.abs(offset[2]) - halfSize[2];
  const axis = gapX > gapY && gapX > gapZ ? 0 : gapY > gapZ ? 1 : 2;
  const normal = createVector();
  normal[axis] = Math.sign(offset[axis]);
  return normal;
}
