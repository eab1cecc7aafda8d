import type { RgbImage } from '../../imaging/image';

const LEVELS_PER_BIN = 22;
const BINS_PER_CHANNEL = Math.ceil(256 / LEVELS_PER_BIN);

/** Returns the histogram bin of pixel `index`. */
export function getColorBin({ data }: RgbImage, index: number): number {
  return [0, 1, 2].reduce(
    (bin, channel) =>
      bin * BINS_PER_CHANNEL + Math.floor(data[index * 3 + channel] / LEVELS_PER_BIN),
    0,
  );
}

/** Returns the share of the pixels at `indices` in each RGB bin. */
export function createColorHistogram(image: RgbImage, indices: number[]): number[] {
  const histogram = new Array<number>(BINS_PER_CHANNEL ** 3).fill(0);
  for (const index of indices) histogram[getColorBin(image, index)] += 1 / indices.length;
  return histogram;
}
