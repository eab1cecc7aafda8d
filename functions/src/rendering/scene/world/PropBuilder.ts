import { clamp } from '../../../imaging/math';
import type { Random } from '../../../imaging/random';
import type { Vector3 } from '../../../imaging/vector';
import type { Conditions } from '../SceneRequest';
import { parseLinearColor, type PointLight, scaleColor, type World } from './World';

export const WARM_LIGHT_HEX = '#FFC47E';
export const DARK_METAL_HEX = '#2A2826';
export const WOOD_HEXES = ['#9A6A40', '#7C5232', '#B08254'];
const COLOR_VARIATION_SIGMA = 0.16;

export interface PropContext {
  world: World;
  conditions: Conditions;
  accentHex: string;
  random: Random;
}

/** Adds the parts of one prop to a world. Positions are relative to the prop's spot on the ground. */
export class PropBuilder {
  constructor(
    readonly context: PropContext,
    private readonly origin: Vector3,
  ) {}

  getUniform(minimum: number, maximum: number): number {
    return this.context.random.uniform(minimum, maximum);
  }

  pickOne<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getUniform(0, items.length))];
  }

  /** `base` is the center of the box's bottom face. A `glow` above 0 makes it emit its color. */
  addBox([x, y, z]: Vector3, [width, height, depth]: Vector3, hex: string, glow = 0): void {
    this.addSolid(false, [x, y + height / 2, z], [width / 2, height / 2, depth / 2], hex, glow);
  }

  addSphere(center: Vector3, radius: number, hex: string, glow = 0): void {
    this.addSolid(true, center, [radius, radius, radius], hex, glow);
  }

  /** Scatters `count` spheres with a normal distribution of standard deviations `spread`. */
  addCluster(
    center: Vector3,
    spread: Vector3,
    count: number,
    radius: number,
    hexes: readonly string[],
  ): void {
    for (let index = 0; index < count; index++) {
      const [x, y, z] = center.map(
        (value, axis) => value + clamp(this.context.random.normal(1), -1.7, 1.7) * spread[axis],
      );
      this.addSphere([x, y, z], radius * this.getUniform(0.6, 1.3), this.pickOne(hexes));
    }
  }

  addLight(
    position: Vector3,
    hex: string,
    intensity: number,
    kind: PointLight['kind'] = 'glint',
  ): void {
    this.context.world.lights.push({
      position: this.toWorld(position),
      color: parseLinearColor(hex, intensity * this.getUniform(0.5, 1.3)),
      kind,
    });
  }

  private toWorld([x, y, z]: Vector3): Vector3 {
    return [this.origin[0] + x, this.origin[1] + y, this.origin[2] + z];
  }

  private addSolid(
    isSphere: boolean,
    center: Vector3,
    halfSize: Vector3,
    hex: string,
    glow: number,
  ): void {
    const albedo = parseLinearColor(
      hex,
      Math.min(1.1, Math.exp(this.context.random.normal(COLOR_VARIATION_SIGMA))),
    );
    const material = { albedo, emission: glow > 0 ? scaleColor(albedo, glow) : undefined };
    this.context.world.solids.push({ isSphere, center: this.toWorld(center), halfSize, material });
  }
}
