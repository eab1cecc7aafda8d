import type { Plane, RgbImage } from './image';
import { resizeImage, resizePlane } from './resample';

/** In mask pixels; every second neighbor is read. */
const WINDOW_RADIUS = 4;
const CERTAIN_PROBABILITY = 0.93;
/** In squared 8-bit levels. */
const COLOR_VARIANCE = 60;

/**
 * Joint bilateral upsampling (Kopf et al. 2007) of `masks`, which sum to 1, to the size of `guide`.
 * An uncertain pixel takes the classes of the nearby mask pixels that have its color.
 */
export function upsampleMasks(guide: RgbImage, masks: Plane[]): Plane[] {
  const { width, height } = masks[0];
  const colors = resizeImage(guide, masks[0]).data;
  const results = masks.map(mask => resizePlane(mask, guide));
  // The fourth power lets the pixels that the model is sure of outvote those on its blurred edges.
  const votes = masks.map(({ data }) => data.map(probability => (probability * probability) ** 2));
  const sums = new Float32Array(masks.length);

  for (let index = 0; index < guide.width * guide.height; index++) {
    let maxProbability = 0;
    for (let part = 0; part < sums.length; part++)
      maxProbability = Math.max(maxProbability, results[part].data[index]);
    if (maxProbability > CERTAIN_PROBABILITY) continue;

    const column = Math.floor(((index % guide.width) * width) / guide.width);
    const row = Math.floor((Math.floor(index / guide.width) * height) / guide.height);
    sums.fill(0);
    for (let y = Math.max(0, row - WINDOW_RADIUS); y <= row + WINDOW_RADIUS && y < height; y += 2) {
      for (
        let x = Math.max(0, column - WINDOW_RADIUS);
        x <= column + WINDOW_RADIUS && x < width;
        x += 2
      ) {
        const neighbor = y * width + x;
        let distance = COLOR_VARIANCE;
        for (let channel = 0; channel < 3; channel++)
          distance += (guide.data[index * 3 + channel] - colors[neighbor * 3 + channel]) ** 2;
        const weight =
          1 / (distance * Math.sqrt(distance) * (4 + (x - column) ** 2 + (y - row) ** 2));
        for (let part = 0; part < sums.length; part++) sums[part] += weight * votes[part][neighbor];
      }
    }
    let total = Number.MIN_VALUE;
    for (let part = 0; part < sums.length; part++) total += sums[part];
    for (let part = 0; part < sums.length; part++) results[part].data[index] = sums[part] / total;
  }
  return results;
}
