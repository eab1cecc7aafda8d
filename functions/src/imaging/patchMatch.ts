import type { Plane, RgbImage } from './image';

import { getDistanceToMask } from './morphology';
import { invertMask } from './planeArithmetic';
import type { Random } from './random';

const PATCH_RADIUS_PX = 3;
/** The cost of a source patch grows with its distance, since light and focus vary across a photo. */
const COST_PER_PIXEL_OF_DISTANCE = 60;
/** The weight of an already filled pixel in a comparison, relative to a known pixel. */
const HOLE_WEIGHT = 0.3;
const SEARCH_RADIUS_DIVISOR = 3;

/** One resolution of an inpainting problem (Wexler et al. 2007, with PatchMatch by Barnes et al. 2009). */
export interface PatchField {
  /** Its hole pixels hold the current estimate. */
  image: RgbImage;
  holeIndices: number[];
  /** The centers of the patches that may be copied. */
  sourceIndices: number[];
  isSource: Uint8Array;
  /** How much each pixel counts in a comparison. */
  weights: Float32Array;
  /** For each hole pixel, the index of the center of its best source patch; -1 elsewhere. */
  matches: Int32Array;
  /** The index offsets of a checkerboard over the patch. */
  patchOffsets: Int32Array;
}

export function createPatchField(image: RgbImage, hole: Plane, source: Plane): PatchField {
  const { width, height } = image;
  const clearancesPx = getDistanceToMask(invertMask(source), 0.1).data;
  const patchOffsets: number[] = [];
  for (let y = -PATCH_RADIUS_PX; y <= PATCH_RADIUS_PX; y++) {
    for (let x = -PATCH_RADIUS_PX; x <= PATCH_RADIUS_PX; x++) {
      if ((x + y) % 2 === 0) patchOffsets.push(y * width + x);
    }
  }
  const field: PatchField = {
    image,
    holeIndices: [],
    sourceIndices: [],
    isSource: new Uint8Array(width * height),
    weights: new Float32Array(width * height),
    matches: new Int32Array(width * height).fill(-1),
    patchOffsets: Int32Array.from(patchOffsets),
  };
  for (let y = PATCH_RADIUS_PX; y < height - PATCH_RADIUS_PX; y++) {
    for (
      let x = PATCH_RADIUS_PX, index = y * width + x;
      x < width - PATCH_RADIUS_PX;
      x++, index++
    ) {
      if (source.data[index] >= 0.9) {
        field.weights[index] = 1;
      } else if (hole.data[index] > 0.02) {
        field.weights[index] = HOLE_WEIGHT;
        field.holeIndices.push(index);
      }
      if (clearancesPx[index] > 1.4 * PATCH_RADIUS_PX) {
        field.isSource[index] = 1;
        field.sourceIndices.push(index);
      }
    }
  }
  return field;
}

function getMatchCost(
  { image, weights, patchOffsets }: PatchField,
  target: number,
  source: number,
  maxCost: number,
): number {
  const { width, data } = image;
  let cost =
    COST_PER_PIXEL_OF_DISTANCE *
    (Math.abs((target % width) - (source % width)) + Math.abs(target - source) / width);
  for (let tap = 0; tap < patchOffsets.length && cost < maxCost; tap++) {
    const targetOffset = (target + patchOffsets[tap]) * 3;
    const sourceOffset = (source + patchOffsets[tap]) * 3;
    const red = data[targetOffset] - data[sourceOffset];
    const green = data[targetOffset + 1] - data[sourceOffset + 1];
    const blue = data[targetOffset + 2] - data[sourceOffset + 2];
    cost += weights[target + patchOffsets[tap]] * (red * red + green * green + blue * blue);
  }
  return cost;
}

/** One PatchMatch pass: each hole pixel tries its neighbors' matches, then random ones nearby. */
export function improveMatches(
  field: PatchField,
  scanDirection: 1 | -1,
  searchRadiusPx: number,
  random: Random,
): void {
  const {
    image: { width },
    holeIndices,
    sourceIndices,
    isSource,
    matches,
  } = field;
  let bestCost = Infinity;
  const tryMatch = (target: number, source: number): void => {
    if (source < 0 || source >= isSource.length || !isSource[source]) return;
    if (source === matches[target] && bestCost < Infinity) return;
    const cost = getMatchCost(field, target, source, bestCost);
    if (cost >= bestCost) return;
    bestCost = cost;
    matches[target] = source;
  };
  for (const target of scanDirection === 1 ? holeIndices : holeIndices.toReversed()) {
    bestCost = Infinity;
    tryMatch(target, matches[target]);
    tryMatch(target, matches[target - scanDirection] + scanDirection);
    tryMatch(target, matches[target - scanDirection * width] + scanDirection * width);
    tryMatch(target, sourceIndices[random.uniform(0, sourceIndices.length) | 0]);
    for (let radiusPx = searchRadiusPx; radiusPx > 1; radiusPx /= SEARCH_RADIUS_DIVISOR) {
      tryMatch(
        target,
        matches[target] +
          (random.uniform(-radiusPx, radiusPx) | 0) * width +
          (random.uniform(-radiusPx, radiusPx) | 0),
      );
    }
  }
}

/** Sets each hole pixel to the mean of what the overlapping matches propose for it. */
export function averageMatches({
  image: { data },
  holeIndices,
  matches,
  patchOffsets,
}: PatchField): void {
  for (const target of holeIndices) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let count = 0;
    for (let tap = 0; tap < patchOffsets.length; tap++) {
      const match = matches[target + patchOffsets[tap]];
      if (match < 0) continue;
      const offset = (match - patchOffsets[tap]) * 3;
      red += data[offset];
      green += data[offset + 1];
      blue += data[offset + 2];
      count++;
    }
    if (count === 0) continue;
    data[target * 3] = red / count;
    data[target * 3 + 1] = green / count;
    data[target * 3 + 2] = blue / count;
  }
}
