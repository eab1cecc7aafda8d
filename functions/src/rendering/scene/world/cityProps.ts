import type { Vector3 } from '../../../imaging/vector';
import { DARK_METAL_HEX, PropBuilder, WARM_LIGHT_HEX } from './PropBuilder';

const FACADE_HEXES = ['#A9694E', '#D8C8AE', '#8E5A48', '#C9B79F', '#9A9690', '#E4DACA'];
const TOWER_HEXES = ['#8FA0B2', '#B9B4AA', '#6F7F90', '#CFC6B8'];
const SIGN_HEXES = ['#FF5A4A', '#5AD6E6', '#FFD27A', '#FFF2DC', WARM_LIGHT_HEX];
const CAR_HEXES = ['#D8D8D8', '#20242A', '#E8B923', '#8A1F1F', '#3A5578'];
const GLASS_HEX = '#3E4C5A';

function areLampsOn({ context: { conditions } }: PropBuilder): boolean {
  return (
    conditions.time === 'night' || conditions.time === 'sunset' || conditions.weather === 'rain'
  );
}

/** A window is a slab that passes through its building and shows on two opposite faces. */
function addWindow(builder: PropBuilder, base: Vector3, size: Vector3): void {
  const isLit = areLampsOn(builder) && builder.getUniform(0, 1) < 0.4;
  builder.addBox(
    base,
    size,
    isLit ? WARM_LIGHT_HEX : GLASS_HEX,
    isLit ? builder.getUniform(0.15, 0.6) : 0,
  );
}

function buildShop(builder: PropBuilder): void {
  const floorCount = Math.round(builder.getUniform(2, 5));
  builder.addBox([0, 0, 0], [8, 3.2 * floorCount + 1, 7.6], builder.pickOne(FACADE_HEXES));
  for (let floor = 0; floor < floorCount; floor++) {
    for (const offset of [-2.5, 0, 2.5]) {
      addWindow(builder, [0, 0.7 + 3.2 * floor, offset], [8.1, 1.9, 1.3]);
      addWindow(builder, [offset, 0.7 + 3.2 * floor, 0], [1.3, 1.9, 7.7]);
    }
  }
  builder.addBox(
    [0, 2.8, 0],
    [10, 0.45, 4],
    builder.pickOne([builder.context.accentHex, builder.context.accentHex, '#EFE6D6']),
  );
  if (!areLampsOn(builder)) return;
  for (const x of [-5.2, -4.4, 4.4, 5.2]) {
    builder.addLight(
      [x, builder.getUniform(1.5, 7), builder.getUniform(-3, 3)],
      builder.pickOne([...SIGN_HEXES, builder.context.accentHex]),
      0.5,
    );
  }
}

function buildTower(builder: PropBuilder): void {
  const [width, height] = [builder.getUniform(7, 14), 4 + 48 * builder.getUniform(0, 1) ** 2.5];
  builder.addBox([0, 0, 0], [width, height, width], builder.pickOne(TOWER_HEXES));
  for (let y = 2; y < height - 2; y += 4.5) {
    addWindow(builder, [0, y, 0], [width * 0.8, 1.6, width + 0.1]);
  }
  if (!areLampsOn(builder)) return;
  for (let count = 0; count < 3; count++) {
    builder.addLight(
      [builder.getUniform(-0.5, 0.5) * width, builder.getUniform(0.1, 1) * height, -width],
      builder.pickOne(SIGN_HEXES.slice(1)),
      0.35,
    );
  }
}

function buildStreetLamp(builder: PropBuilder): void {
  builder.addBox([0, 0, 0], [0.12, 3.6, 0.12], DARK_METAL_HEX);
  builder.addSphere([0, 3.75, 0], 0.2, '#F2EBDD');
  if (areLampsOn(builder)) builder.addLight([0, 3.7, -0.5], WARM_LIGHT_HEX, 1.6, 'lamp');
}

function buildCar(builder: PropBuilder): void {
  builder.addBox([0, 0.25, 0], [1.75, 0.7, 4.2], builder.pickOne(CAR_HEXES));
  builder.addBox([0, 0.95, 0.2], [1.5, 0.5, 2.3], GLASS_HEX);
  const lightHex = builder.pickOne(['#FF3B2A', '#FFF0D0']);
  for (const x of [-0.65, 0.65]) {
    builder.addLight([x, 0.8, -2.3], lightHex, areLampsOn(builder) ? 0.9 : 0.15);
  }
}

function buildStringLights(builder: PropBuilder): void {
  const slant = builder.getUniform(-0.35, 0.35);
  for (let x = -5; x <= 5; x += 0.5) {
    builder.addLight(
      [x, 3.05 - 0.4 * Math.abs(Math.cos(x * 0.55 + slant)), slant * x],
      WARM_LIGHT_HEX,
      0.7,
    );
  }
}

function buildRailing(builder: PropBuilder): void {
  builder.addBox([0, 0, 0], [30, 0.75, 0.3], '#B9AC9C');
  builder.addBox([0, 1.08, 0], [30, 0.05, 0.05], DARK_METAL_HEX);
  for (let x = -6; x <= 6; x++) builder.addBox([x, 0.75, 0], [0.04, 0.35, 0.04], DARK_METAL_HEX);
  if (areLampsOn(builder)) builder.addLight([0, 2.5, -8], WARM_LIGHT_HEX, 2, 'lamp');
}

function buildBench(builder: PropBuilder): void {
  builder.addBox([0, 0.4, 0], [1.7, 0.08, 0.5], builder.context.accentHex);
  builder.addBox([0, 0.58, 0.25], [1.7, 0.35, 0.06], builder.context.accentHex);
  for (const x of [-0.75, 0.75]) builder.addBox([x, 0, 0], [0.08, 0.4, 0.5], DARK_METAL_HEX);
}

export const CITY_PROPS = {
  shop: buildShop,
  tower: buildTower,
  streetLamp: buildStreetLamp,
  car: buildCar,
  stringLights: buildStringLights,
  railing: buildRailing,
  bench: buildBench,
};
