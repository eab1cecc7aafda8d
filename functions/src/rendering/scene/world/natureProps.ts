import type { Season } from '../../../catalog/Cut';
import type { Vector3 } from '../../../imaging/vector';
import { PropBuilder } from './PropBuilder';

const BARK_HEXES = ['#5A4634', '#6E5A46', '#46382C'];
const SNOW_HEX = '#F2F5FA';
const NEEDLE_HEXES = ['#2F5233', '#3F6A3C', '#27452F'];
const FLOWER_HEXES = ['#F6F0E6', '#F2C94C', '#E98AA8', '#A98AD6'];

export const LEAF_HEXES: Record<Season, string[]> = {
  spring: ['#9CC255', '#7FAE48', '#F6CFDA', '#F9E6EA'],
  summer: ['#62873F', '#85A24E', '#3F6230', '#A9B965'],
  autumn: ['#D98A2B', '#C2571F', '#E3B341', '#8F7A2C'],
  winter: [SNOW_HEX, '#DDE3EC', '#7A6A5C'],
};

function buildTree(builder: PropBuilder): void {
  const { season, time, weather } = builder.context.conditions;
  const height = builder.getUniform(4.5, 7.5);
  builder.addBox([0, 0, 0], [0.36, height, 0.36], builder.pickOne(BARK_HEXES));
  for (let bough = 0; bough < 8; bough++) {
    const center: Vector3 = [
      builder.getUniform(-1.9, 1.9),
      height + builder.getUniform(-2.4, 1.8),
      builder.getUniform(-1.9, 1.9),
    ];
    builder.addCluster(
      center,
      [0.75, 0.5, 0.75],
      14,
      season === 'winter' ? 0.22 : 0.42,
      LEAF_HEXES[season],
    );
    const isSunlit = time !== 'night' && weather === 'clear';
    if (isSunlit && bough < 3) {
      builder.addLight(
        [center[0], center[1], center[2] - 2],
        builder.pickOne([...LEAF_HEXES[season], '#FFF6DC']),
        0.22,
      );
    }
  }
}

function buildTallTree(builder: PropBuilder): void {
  const width = builder.getUniform(0.25, 0.7);
  builder.addBox([0, 0, 0], [width, 18, width], builder.pickOne(BARK_HEXES));
  builder.addCluster(
    [0, builder.getUniform(5, 15), 0],
    [1.5, 1.2, 1.5],
    22,
    0.42,
    LEAF_HEXES[builder.context.conditions.season],
  );
}

function buildPine(builder: PropBuilder): void {
  const height = builder.getUniform(6, 11);
  const hexes =
    builder.context.conditions.season === 'winter'
      ? [...NEEDLE_HEXES, SNOW_HEX, SNOW_HEX]
      : NEEDLE_HEXES;
  builder.addBox([0, 0, 0], [0.3, height * 0.8, 0.3], BARK_HEXES[0]);
  for (let tier = 1; tier <= 9; tier++) {
    const radius = 0.015 * height * tier;
    builder.addCluster(
      [0, height * (1.05 - tier / 10), 0],
      [radius, 0.14, radius],
      2 * tier,
      0.26 + 0.02 * tier,
      hexes,
    );
  }
}

function buildBush(builder: PropBuilder): void {
  builder.addCluster(
    [0, 0.5, 0],
    [0.55, 0.35, 0.55],
    22,
    0.24,
    LEAF_HEXES[builder.context.conditions.season].slice(0, 2),
  );
}

function buildFlowerBush(builder: PropBuilder): void {
  const { accentHex } = builder.context;
  const height = builder.getUniform(0.5, 1.3);
  builder.addCluster([0, height * 0.8, 0], [0.4, height / 2, 0.4], 30, 0.18, LEAF_HEXES.summer);
  builder.addCluster([0, height, -0.4], [0.42, height / 2, 0.25], 30, 0.075, [
    builder.pickOne([accentHex, accentHex, builder.pickOne(FLOWER_HEXES)]),
  ]);
}

function buildCactus(builder: PropBuilder): void {
  const height = builder.getUniform(2.4, 4);
  const hex = '#5E7B45';
  builder.addBox([0, 0, 0], [0.38, height, 0.38], hex);
  for (const side of [-1, 1]) {
    const armHeight = height * builder.getUniform(0.35, 0.55);
    builder.addBox([side * 0.35, armHeight, 0], [0.6, 0.25, 0.25], hex);
    builder.addBox([side * 0.62, armHeight, 0], [0.26, height * 0.3, 0.26], hex);
  }
}

function buildRocks(builder: PropBuilder): void {
  builder.addCluster([0, 0, 0], [0.6, 0.1, 0.5], 6, 0.35, ['#8A7A68', '#6E6358', '#A08A70']);
}

function buildFootpath(builder: PropBuilder): void {
  for (let z = 0; z < 50; z++) {
    builder.addBox([0.004 * z * z + 0.15 * z, 0, z], [2.4, 0.02, 1], '#CDBDA2');
  }
}

export const NATURE_PROPS = {
  tree: buildTree,
  tallTree: buildTallTree,
  pine: buildPine,
  bush: buildBush,
  flowerBush: buildFlowerBush,
  cactus: buildCactus,
  rocks: buildRocks,
  footpath: buildFootpath,
};
