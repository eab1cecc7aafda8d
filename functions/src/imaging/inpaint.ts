import { cloneImage, mergeChannels, type Plane, type RgbImage, splitChannels } from './image';
import { averageMatches, createPatchField, improveMatches, type PatchField } from './patchMatch';
import { sumPlane } from './planeArithmetic';
import { extrapolateLocalMean, fillPushPull } from './pushPull';
import type { Random } from './random';
import { resizeImage, resizePlane, scaleSize } from './resample';

/** The finest level is chosen so that its hole has at most this many pixels. */
const MAX_HOLE_PIXEL_COUNT = 6000;
const MIN_REDUCTION = 3;
const LEVELS = [
  { reduction: 2.8, passCount: 8, searchRadiusPx: 30 },
  { reduction: 1.7, passCount: 4, searchRadiusPx: 14 },
  { reduction: 1, passCount: 2, searchRadiusPx: 6 },
];

/** Returns the local mean color of the `known` pixels of `image`, extended smoothly everywhere. */
export function extrapolateColor(image: RgbImage, known: Plane, cellSizePx: number): RgbImage {
  return mergeChannels(extrapolateLocalMean(splitChannels(image), known, cellSizePx));
}

function inheritMatches(field: PatchField, coarse: PatchField): void {
  const { width } = field.image;
  const coarseWidth = coarse.image.width;
  const scale = width / coarseWidth;
  for (const target of field.holeIndices) {
    const coarseX = Math.floor((target % width) / scale);
    const coarseY = Math.floor(target / width / scale);
    const match = coarse.matches[coarseY * coarseWidth + coarseX];
    const source =
      target +
      Math.round((Math.floor(match / coarseWidth) - coarseY) * scale) * width +
      Math.round(((match % coarseWidth) - coarseX) * scale);
    if (match >= 0 && field.isSource[source]) field.matches[target] = source;
  }
  averageMatches(field);
}

/** Enlarges the solved field, and adds the fine detail of each match under a tent window. */
function transferDetail(image: RgbImage, field: PatchField): RgbImage {
  const { width } = image;
  const base = resizeImage(field.image, image);
  const result = cloneImage(base);
  const fieldWidth = field.image.width;
  const [scaleX, scaleY] = [width / fieldWidth, image.height / field.image.height];
  for (const target of field.holeIndices) {
    const match = field.matches[target];
    if (match < 0) continue;
    const [column, row] = [target % fieldWidth, Math.floor(target / fieldWidth)];
    const [centerX, centerY] = [(column + 0.5) * scaleX - 0.5, (row + 0.5) * scaleY - 0.5];
    const shift =
      3 *
      (Math.round((Math.floor(match / fieldWidth) - row) * scaleY) * width +
        Math.round(((match % fieldWidth) - column) * scaleX));
    for (let y = Math.ceil(centerY - scaleY); y < centerY + scaleY; y++) {
      for (let x = Math.ceil(centerX - scaleX); x < centerX + scaleX; x++) {
        const weight = (1 - Math.abs(x - centerX) / scaleX) * (1 - Math.abs(y - centerY) / scaleY);
        for (let offset = (y * width + x) * 3, end = offset + 3; offset < end; offset++) {
          result.data[offset] += weight * (image.data[offset + shift] - base.data[offset + shift]);
        }
      }
    }
  }
  return result;
}

/**
 * Fills `hole` with the structure and texture of `source`. The masks may be smaller than `image`.
 * Only the pixels of `hole` are meaningful in the result.
 */
export function inpaintImage(
  image: RgbImage,
  hole: Plane,
  source: Plane,
  random: Random,
): RgbImage {
  const holePixelCount = sumPlane(hole) * (image.width / hole.width) ** 2;
  const finestSize = scaleSize(
    image,
    1 / Math.max(MIN_REDUCTION, Math.sqrt(holePixelCount / MAX_HOLE_PIXEL_COUNT)),
  );
  const estimate = mergeChannels(
    fillPushPull(splitChannels(resizeImage(image, finestSize)), resizePlane(source, finestSize)),
  );
  let solved: PatchField | undefined;
  for (const { reduction, passCount, searchRadiusPx } of LEVELS) {
    const size = scaleSize(finestSize, 1 / reduction);
    const field = createPatchField(
      resizeImage(estimate, size),
      resizePlane(hole, size),
      resizePlane(source, size),
    );
    if (field.sourceIndices.length === 0) continue;
    if (solved) inheritMatches(field, solved);
    for (let pass = 0; pass < passCount; pass++) {
      improveMatches(field, pass % 2 === 0 ? 1 : -1, searchRadiusPx, random);
      // Averaging poor early matches into the estimate would make later passes confirm them.
      if (pass >= passCount / 2) averageMatches(field);
    }
    solved = field;
  }
  return solved ? transferDetail(image, solved) : resizeImage(estimate, image);
}
