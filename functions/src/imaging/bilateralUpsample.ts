import { createPlane, type Plane, type RgbImage } from './image';
import { resizeImage, resizePlane } from './resample';

/** In mask pixels; every second neighbor is read. */
const WINDOW_RADIUS = 4;
const CERTAIN_VOTE = 0.72;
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
  const { labels, votes } = getVotes(masks);
  const certainties = resizePlane(votes, guide).data;
  const sums = new Float32Array(masks.length);

  for (let index = 0; index < certainties.length; index++) {
    if (certainties[index] > CERTAIN_VOTE) continue;
    const column = Math.floor(((index % guide.width) * width) / guide.width);
    const row = Math.floor((Math.floor(index / guide.width) * height) / guide.height);
    const red = guide.data[index * 3];
    const green = guide.data[index * 3 + 1];
    const blue = guide.data[index * 3 + 2];
    let total = 0;
    for (let y = Math.max(0, row - WINDOW_RADIUS); y <= row + WINDOW_RADIUS && y < height; y += 2) {
      for (
        let x = Math.max(0, column - WINDOW_RADIUS);
        x <= column + WINDOW_RADIUS && x < width;
        x += 2
      ) {
        const neighbor = y * width + x;
        const distance =
          COLOR_VARIANCE +
          (red - colors[neighbor * 3]) ** 2 +
          (green - colors[neighbor * 3 + 1]) ** 2 +
          (blue - colors[neighbor * 3 + 2]) ** 2;
        const weight =
          votes.data[neighbor] /
          (distance * Math.sqrt(distance) * (4 + (x - column) ** 2 + (y - row) ** 2));
        sums[labels[neighbor]] += weight;
        total += weight;
      }
    }
    for (let part = 0; part < sums.length; part++) {
      results[part].data[index] = sums[part] / total;
      sums[part] = 0;
    }
  }
  return results;
}

/** Each mask pixel votes for its most probable class; those on blurred edges have little weight. */
function getVotes(masks: Plane[]): { labels: Uint8Array; votes: Plane } {
  const votes = createPlane(masks[0]);
  const labels = new Uint8Array(votes.data.length);
  masks.forEach(({ data }, part) => {
    for (let index = 0; index < data.length; index++) {
      const vote = (data[index] * data[index]) ** 2;
      if (vote <= votes.data[index]) continue;
      votes.data[index] = vote;
      labels[index] = part;
    }
  });
  return { labels, votes };
}
