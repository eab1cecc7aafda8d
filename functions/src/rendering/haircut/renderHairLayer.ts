import type { Cut, Groom } from '../../catalog/Cut';
import { computePlane, type Plane, type Size } from '../../imaging/image';
import { lerp, smoothstep } from '../../imaging/math';
import { createRandom } from '../../imaging/random';
import { resizePlane, scaleSize } from '../../imaging/resample';
import { createCombedGenerator } from './groom/combed';
import { createDrapedGenerator } from './groom/draped';
import { generateGuides } from './groom/generateGuides';
import type { PathGenerator } from './groom/path';
import { createRadialGenerator } from './groom/radial';
import { getHairlineDistanceCm, HAIRLINE_FEATHER_CM, type Head } from './head';
import { createSkullRaycaster } from './skullProjection';
import { generateStrands } from './strands/generateStrands';
import { createLightGrid } from './strands/lightGrid';
import { projectGuides } from './strands/projectGuides';
import { rasterizeStrands } from './strands/rasterizeStrands';
import { shadeStrands } from './strands/shadeStrands';
import type { HairLayer, Occluder } from './strands/Strands';
import { TEXTURES } from './textures';

/** Shorter hair needs more roots to cover the same area. */
const COUNTS_BY_GENERATOR = {
  draped: { lockScale: 1, guideCount: 2000, strandCount: 19_000 },
  combed: { lockScale: 3, guideCount: 4200, strandCount: 32_000 },
  radial: { lockScale: 2.4, guideCount: 4400, strandCount: 17_000 },
};

const MIN_SIDEBURN_DENSITY = 0.45;
const SCALP_REDUCTION = 2;

export interface HairInput {
  head: Head;
  cut: Cut;
  occluder: Occluder;
  sideBalance: number;
  seed: number;
}

export interface Hair extends HairLayer {
  /** The density of the roots on the visible part of the scalp. */
  scalpDensity: Plane;
}

function createPathGenerator(head: Head, groom: Groom): PathGenerator {
  switch (groom.generator) {
    case 'draped':
      return createDrapedGenerator(head, groom);
    case 'combed':
      return createCombedGenerator(head, groom);
    case 'radial':
      return createRadialGenerator(head, groom);
  }
}

function renderScalpDensity(head: Head, generator: PathGenerator, size: Size): Plane {
  const castRay = createSkullRaycaster(head);
  const reduced = computePlane(scaleSize(size, 1 / SCALP_REDUCTION), (_, x, y) => {
    const root = castRay((x + 0.25) * SCALP_REDUCTION, (y + 0.25) * SCALP_REDUCTION);
    if (!root) return 0;
    const sideburnThinning = lerp(MIN_SIDEBURN_DENSITY, 1, smoothstep(-0.35, 0.25, root[1]));
    return (
      smoothstep(...HAIRLINE_FEATHER_CM, getHairlineDistanceCm(head, root)) *
      generator.getDensity(root) *
      sideburnThinning
    );
  });
  return resizePlane(reduced, size);
}

/** Grows, lights and rasterizes a cut. The result has no color yet. */
export function renderHairLayer({ head, cut, occluder, sideBalance, seed }: HairInput): Hair {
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
  return {
    ...rasterizeStrands(strands, shading, occluder),
    scalpDensity: renderScalpDensity(head, generator, occluder.alpha),
  };
}
