import type { Cut } from '../../../catalog/Cut';
import { createRandom } from '../../../imaging/random';
import { createPathGenerator } from '../groom/createPathGenerator';
import { generateGuides } from '../groom/generateGuides';
import type { Head } from '../head';
import { TEXTURES } from '../textures';
import { generateStrands } from './generateStrands';
import { createLightGrid } from './lightGrid';
import { projectGuides } from './projectGuides';
import { rasterizeStrands } from './rasterizeStrands';
import { shadeStrands } from './shadeStrands';
import type { HairLayer, Occluder } from './Strands';

/** Shorter hair needs more roots to cover the same area. */
const COUNTS_BY_GENERATOR = {
  draped: { lockScale: 1, guideCount: 2000, strandCount: 19_000 },
  combed: { lockScale: 3, guideCount: 4200, strandCount: 32_000 },
  radial: { lockScale: 2.4, guideCount: 4400, strandCount: 17_000 },
};

export interface HairInput {
  head: Head;
  cut: Cut;
  occluder: Occluder;
  sideBalance: number;
  seed: number;
}

/** Grows, lights and rasterizes a cut. The result has no color yet. */
export function renderStrands({ head, cut, occluder, sideBalance, seed }: HairInput): HairLayer {
  const random = createRandom(seed);
  const texture = TEXTURES[cut.textureId];
  const { lockScale, guideCount, strandCount } = COUNTS_BY_GENERATOR[cut.groom.generator];
  const lockCount = texture.lockCount * (texture.plyCount ? Math.sqrt(lockScale) : lockScale);
  const generator = createPathGenerator(head, cut.groom);

  const guides = projectGuides(
    generateGuides({ head, generator, texture, lockCount, guideCount, random }),
    head.frame,
    occluder,
  );
  const strands = generateStrands({
    guides,
    texture,
    strandCount: strandCount * (texture.strandScale ?? 1),
    pixelsPerCm: head.frame.pixelsPerCm,
    random,
  });
  const shading = shadeStrands(
    strands,
    createLightGrid(guides, head, sideBalance),
    texture.gloss,
    sideBalance,
  );
  return rasterizeStrands(strands, shading, occluder);
}
