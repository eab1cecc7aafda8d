import { getBoundingBox } from '../../../imaging/geometry';
import {
  createImage,
  createPlane,
  type Plane,
  type RgbImage,
  samplePlane,
} from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import { resizeImage, scaleSize } from '../../../imaging/resample';
import type { Mesh, Vertex } from '../fit/Mesh';
import { type Canvas, type Layer, LAYER_MARGIN } from './Layer';

export const EDGE_WIDTH_PX = 1.3;
/** Light that the surface reflects whatever its dye, in 8-bit levels; it shows folds on black. */
const SHEEN_LEVEL = 28;

const MEAN_GAIN = 0.96;
const TEXTURE_OVERSAMPLING = 1.3;

export interface Material {
  image: RgbImage;
  /** Pixels of `image` for each unit of a vertex's `source`. */
  imageScale: number;
  /** In the units of `source`; opaque when absent. */
  alpha?: Plane;
  /** In the size of the canvas; unlit when absent. */
  lighting?: Plane;
}

/** Reduces `image` to the size at which it is drawn, so that fine stripes do not alias. */
export function createFabric({ lighting }: Canvas, image: RgbImage, drawScale: number): Material {
  const reduced = resizeImage(
    image,
    scaleSize(image, Math.min(1, TEXTURE_OVERSAMPLING * drawScale)),
  );
  return { image: reduced, imageScale: reduced.width / image.width, lighting };
}

export function rasterizeMeshes({ body }: Canvas, meshes: Mesh[], material: Material): Layer {
  const box = getBoundingBox(
    meshes.flat(2).map(({ target }) => target),
    LAYER_MARGIN * body.breadthPx,
    body.image,
  );
  const layer = { box, image: createImage(box), alpha: createPlane(box) };
  for (const mesh of meshes) {
    for (let row = 1; row < mesh.length; row++) {
      const [above, below] = [mesh[row - 1], mesh[row]];
      for (let column = 1; column < below.length; column++) {
        rasterizeTriangle(layer, material, above[column - 1], above[column], below[column]);
        rasterizeTriangle(layer, material, above[column - 1], below[column], below[column - 1]);
      }
    }
  }
  return layer;
}

function rasterizeTriangle(
  layer: Layer,
  material: Material,
  first: Vertex,
  second: Vertex,
  third: Vertex,
): void {
  const { left, top, width, height } = layer.box;
  const [a, b, c] = [first.target, second.target, third.target];
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (Math.abs(area) < 1e-6) return;
  const [minX, maxX] = [
    Math.max(left, Math.ceil(Math.min(a.x, b.x, c.x))),
    Math.min(left + width - 1, Math.max(a.x, b.x, c.x)),
  ];
  const [minY, maxY] = [
    Math.max(top, Math.ceil(Math.min(a.y, b.y, c.y))),
    Math.min(top + height - 1, Math.max(a.y, b.y, c.y)),
  ];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      // Barycentric coordinates.
      const v = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
      const w = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
      const u = 1 - v - w;
      if (Math.min(u, v, w) < -1e-6) continue;
      const sourceX = u * first.source.x + v * second.source.x + w * third.source.x;
      const sourceY = u * first.source.y + v * second.source.y + w * third.source.y;
      const edgeDistancePx =
        u * first.edgeDistancePx + v * second.edgeDistancePx + w * third.edgeDistancePx;
      const opacity =
        clamp(edgeDistancePx / EDGE_WIDTH_PX) *
        (material.alpha ? samplePlane(material.alpha, sourceX, sourceY) : 1);
      const index = (y - top) * width + x - left;
      if (opacity < layer.alpha.data[index]) continue;
      const light = material.lighting ? material.lighting.data[y * material.lighting.width + x] : 1;
      layer.alpha.data[index] = opacity;
      shadePixel(
        layer.image,
        index,
        material,
        sourceX,
        sourceY,
        light * (u * first.shade + v * second.shade + w * third.shade),
      );
    }
  }
}

/** Writes the bilinear sample of `material`, lit by `gain`, to pixel `index` of `output`. */
function shadePixel(
  output: RgbImage,
  index: number,
  { image, imageScale }: Material,
  sourceX: number,
  sourceY: number,
  gain: number,
): void {
  const { width, height, data } = image;
  const x = clamp((sourceX + 0.5) * imageScale - 0.5, 0, width - 1.001);
  const y = clamp((sourceY + 0.5) * imageScale - 0.5, 0, height - 1.001);
  const fractionX = x - Math.floor(x);
  for (let channel = 0; channel < 3; channel++) {
    const upper = (Math.floor(y) * width + Math.floor(x)) * 3 + channel;
    const lower = upper + width * 3;
    const upperValue = data[upper] + fractionX * (data[upper + 3] - data[upper]);
    const lowerValue = data[lower] + fractionX * (data[lower + 3] - data[lower]);
    const value = upperValue + (y - Math.floor(y)) * (lowerValue - upperValue);
    output.data[index * 3 + channel] =
      value * gain + SHEEN_LEVEL * (gain - MEAN_GAIN) * (1 - value / 255);
  }
}
