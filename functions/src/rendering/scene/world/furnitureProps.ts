import type { Vector3 } from '../../../imaging/vector';
import { LEAF_HEXES } from './natureProps';
import { DARK_METAL_HEX, PropBuilder, WARM_LIGHT_HEX, WOOD_HEXES } from './PropBuilder';

const BOOK_HEXES = ['#8A2F2A', '#2F4A66', '#D9C9A6', '#3E5A3E', '#B8863B', '#4A3226', '#EDE4D2'];
const BOTTLE_HEXES = ['#EDE6DA', '#B8742A', '#3F5A34', '#F4F1EA', '#5A2A22'];
const LINEN_HEX = '#F0EBE2';

function addChair(builder: PropBuilder, x: number, z: number, hex: string): void {
  builder.addBox([x, 0.42, z], [0.44, 0.07, 0.44], hex);
  builder.addBox([x, 0.55, z + 0.2], [0.44, 0.42, 0.06], hex);
  for (const side of [-0.19, 0.19]) {
    builder.addBox([x + side, 0, z], [0.04, 0.42, 0.04], DARK_METAL_HEX);
  }
}

function addShelf(
  builder: PropBuilder,
  [x, y, z]: Vector3,
  width: number,
  itemHexes: string[],
  spacing: number,
): void {
  builder.addBox([x, y - 0.05, z], [width, 0.05, 0.36], WOOD_HEXES[1]);
  for (
    let offset = spacing - width / 2;
    offset < width / 2 - spacing / 2;
    offset += spacing * builder.getUniform(0.9, 1.3)
  ) {
    builder.addBox(
      [x + offset, y, z - 0.04],
      [0.11, builder.getUniform(0.18, 0.32), 0.2],
      builder.pickOne(itemHexes),
    );
  }
}

function buildCafeTable(builder: PropBuilder): void {
  builder.addBox([0, 0.72, 0], [0.8, 0.05, 0.8], builder.pickOne(WOOD_HEXES));
  builder.addBox([0, 0, 0], [0.08, 0.72, 0.08], DARK_METAL_HEX);
  builder.addCluster([0, 0.83, 0], [0.18, 0, 0.18], 2, 0.06, [LINEN_HEX]);
  for (const x of [-0.6, 0.6]) addChair(builder, x, 0.2, builder.context.accentHex);
}

function buildDiningTable(builder: PropBuilder): void {
  builder.addBox([0, 0.4, 0], [1, 0.37, 1], LINEN_HEX);
  builder.addLight([0, 1.02, 0], '#FFB25A', 0.6);
  builder.addLight([builder.getUniform(-0.4, 0.4), 0.92, -0.3], LINEN_HEX, 0.15);
  for (const x of [-0.75, 0.75]) addChair(builder, x, 0.3, builder.context.accentHex);
}

function buildCounter(builder: PropBuilder): void {
  builder.addBox([0, 0, -1.4], [4.4, 1, 0.7], builder.context.accentHex);
  builder.addBox([0, 1, -1.4], [4.6, 0.06, 0.85], WOOD_HEXES[2]);
  builder.addBox([0.6, 1.06, -1.4], [0.8, 0.42, 0.5], '#C9CBCE');
  for (const y of [1.55, 2.1, 2.65]) {
    addShelf(builder, [0, y, 0], 4.4, BOTTLE_HEXES, 0.24);
    builder.addBox([0, y + 0.38, 0.12], [4.4, 0.06, 0.05], WARM_LIGHT_HEX, 1.6);
  }
}

function buildBookcase(builder: PropBuilder): void {
  builder.addBox([0, 0, 0.2], [1.7, 3.1, 0.05], '#3A2818');
  for (const x of [-0.85, 0.85]) builder.addBox([x, 0, 0], [0.08, 3.1, 0.42], WOOD_HEXES[1]);
  for (let y = 0.15; y < 3; y += 0.44) {
    addShelf(builder, [0, y, 0], 1.7, [...BOOK_HEXES, builder.context.accentHex], 0.11);
  }
}

function buildDesk(builder: PropBuilder): void {
  builder.addBox([0, 0.7, 0], [1.6, 0.05, 0.8], '#D9C3A0');
  for (const x of [-0.75, 0.75]) builder.addBox([x, 0, 0], [0.05, 0.7, 0.7], LINEN_HEX);
  builder.addBox(
    [0, 0.88, 0.2],
    [0.62, 0.38, 0.04],
    builder.pickOne([DARK_METAL_HEX, '#A9C4E2']),
    0.5,
  );
  addChair(builder, 0.3, -0.8, builder.context.accentHex);
}

function buildSofa(builder: PropBuilder): void {
  const { accentHex } = builder.context;
  builder.addBox([0, 0.1, 0], [2.2, 0.38, 0.9], accentHex);
  builder.addBox([0, 0.1, 0.45], [2.2, 0.85, 0.25], accentHex);
  for (const side of [-1, 1]) {
    builder.addBox([1.1 * side, 0.1, 0], [0.22, 0.58, 0.95], accentHex);
    builder.addSphere(
      [0.7 * side, 0.7, 0.2],
      0.23,
      builder.pickOne([LINEN_HEX, '#D9A441', '#C47A5A']),
    );
  }
}

function buildPendant(builder: PropBuilder): void {
  const height = builder.getUniform(2.3, 2.7);
  builder.addBox([0, height + 0.15, 0], [0.02, 1.5, 0.02], DARK_METAL_HEX);
  builder.addSphere([0, height + 0.15, 0], 0.13, '#8A6A3A');
  builder.addLight([0, height - 0.1, 0], WARM_LIGHT_HEX, 1.5, 'lamp');
}

function buildFloorLamp(builder: PropBuilder): void {
  builder.addBox([0, 0, 0], [0.04, 1.5, 0.04], DARK_METAL_HEX);
  builder.addBox([0, 1.5, -0.2], [0.42, 0.34, 0.05], '#FFDDB0', 1.8);
  builder.addLight([0, 1.68, 0], WARM_LIGHT_HEX, 0.5, 'lamp');
}

function buildCeilingPanel(builder: PropBuilder): void {
  builder.addBox([0, 2.92, 0], [1.4, 0.04, 0.25], '#FFFAF0', 3);
  builder.addLight([0, 2.5, 0], '#F4F8FF', 0.7, 'fill');
}

function buildHousePlant(builder: PropBuilder): void {
  const height = builder.getUniform(1.1, 1.6);
  builder.addBox([0, 0, 0], [0.38, 0.5, 0.38], builder.pickOne(['#B8704A', LINEN_HEX]));
  builder.addCluster([0, height, 0], [0.22, 0.3 * height, 0.22], 55, 0.085, LEAF_HEXES.summer);
}

function buildPicture(builder: PropBuilder): void {
  const [width, height, y] = [
    builder.getUniform(0.45, 0.7),
    builder.getUniform(0.55, 0.9),
    builder.getUniform(1.4, 1.7),
  ];
  builder.addBox([0, y, 0], [width, height, 0.04], DARK_METAL_HEX);
  builder.addBox([0, y + 0.04, -0.02], [width - 0.08, height - 0.08, 0.04], LINEN_HEX);
  builder.addBox(
    [0, y + 0.14, -0.04],
    [width - 0.24, height - 0.28, 0.04],
    builder.pickOne(BOOK_HEXES),
  );
}

function buildPaperBackdrop(builder: PropBuilder): void {
  builder.addBox([0, 0, 0], [12, 8, 0.1], builder.context.accentHex);
  // A side wall keeps the sun off the paper.
  builder.addBox([-4, 0, -3], [0.1, 12, 12], LINEN_HEX);
  builder.addLight([builder.getUniform(-0.5, -0.1), 1.25, -1.1], '#FFFFFF', 2.6, 'fill');
}

export const FURNITURE_PROPS = {
  cafeTable: buildCafeTable,
  diningTable: buildDiningTable,
  counter: buildCounter,
  bookcase: buildBookcase,
  desk: buildDesk,
  sofa: buildSofa,
  pendant: buildPendant,
  floorLamp: buildFloorLamp,
  ceilingPanel: buildCeilingPanel,
  housePlant: buildHousePlant,
  picture: buildPicture,
  paperBackdrop: buildPaperBackdrop,
};
