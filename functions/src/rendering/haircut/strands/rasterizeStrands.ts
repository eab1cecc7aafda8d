import { createPlane } from '../../../imaging/image';
import type { HairLayer, Occluder, Strands, StrandShading } from './Strands';

const DEPTH_BIN_COUNT = 512;
/** A pixel that lets less light through counts as opaque. */
const MIN_TRANSMITTANCE = 0.05;
/** x and y of both ends, z, opacity, diffuse and specular. */
const SEGMENT_STRIDE = 8;

/** Counting sort from near to far. Copying the segments keeps the drawing loop's reads sequential. */
function sortSegments(
  { vertexCount, positions, opacities }: Strands,
  { diffuse, specular }: StrandShading,
): Float32Array {
  let [minZ, maxZ] = [Infinity, -Infinity];
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const z = positions[vertex * 3 + 2];
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  const binsPerPixel = (DEPTH_BIN_COUNT - 1) / (maxZ - minZ);
  const binStarts = new Int32Array(DEPTH_BIN_COUNT + 1);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    if (opacities[vertex] > 0) {
      binStarts[(((positions[vertex * 3 + 2] - minZ) * binsPerPixel) | 0) + 1]++;
    }
  }
  for (let bin = 0; bin < DEPTH_BIN_COUNT; bin++) binStarts[bin + 1] += binStarts[bin];
  const segments = new Float32Array(binStarts[DEPTH_BIN_COUNT] * SEGMENT_STRIDE);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    if (!(opacities[vertex] > 0)) continue;
    const z = positions[vertex * 3 + 2];
    const offset = binStarts[((z - minZ) * binsPerPixel) | 0]++ * SEGMENT_STRIDE;
    segments[offset] = positions[vertex * 3];
    segments[offset + 1] = positions[vertex * 3 + 1];
    segments[offset + 2] = positions[vertex * 3 + 3];
    segments[offset + 3] = positions[vertex * 3 + 4];
    segments[offset + 4] = z;
    segments[offset + 5] = opacities[vertex];
    segments[offset + 6] = diffuse[vertex];
    segments[offset + 7] = specular[vertex];
  }
  return segments;
}

/** Draws one anti-aliased line (Xiaolin Wu) under what is already in `layer`. */
function drawSegment(
  layer: HairLayer,
  transmittances: Float32Array,
  occluder: Occluder,
  segments: Float32Array,
  offset: number,
): void {
  const { width, height } = layer.coverage;
  const startX = segments[offset];
  const startY = segments[offset + 1];
  const endX = segments[offset + 2];
  const endY = segments[offset + 3];
  const isSteep = Math.abs(endY - startY) > Math.abs(endX - startX);
  const majorStart = isSteep ? startY : startX;
  const majorEnd = isSteep ? endY : endX;
  const minorStart = isSteep ? startX : startY;
  const slope = ((isSteep ? endX : endY) - minorStart) / (majorEnd - majorStart);
  const majorStride = isSteep ? width : 1;
  const minorStride = isSteep ? 1 : width;
  const minorLimit = (isSteep ? width : height) - 1;
  const firstMajor = Math.max(0, Math.ceil(Math.min(majorStart, majorEnd))) | 0;
  const majorLimit =
    Math.min(isSteep ? height : width, Math.ceil(Math.max(majorStart, majorEnd))) | 0;
  const coverages = layer.coverage.data;
  const diffuseSums = layer.diffuse.data;
  const specularSums = layer.specular.data;
  const depthSums = layer.depth.data;
  const occluderDepths = occluder.depth.data;
  const diffuse = segments[offset + 6];
  const specular = segments[offset + 7];
  const z = segments[offset + 4];
  const opacity = Math.min(1, segments[offset + 5] * Math.sqrt(1 + slope * slope));
  for (let major = firstMajor; major < majorLimit; major++) {
    const minor = minorStart + (major - majorStart) * slope;
    if (minor < 0 || minor >= minorLimit) continue;
    const fraction = minor - (minor | 0);
    for (
      let side = 0, index = major * majorStride + (minor | 0) * minorStride;
      side < 2;
      side++, index += minorStride
    ) {
      const transmittance = transmittances[index];
      if (transmittance < MIN_TRANSMITTANCE) continue;
      let weight = transmittance * opacity * (side === 0 ? 1 - fraction : fraction);
      if (transmittance - weight < MIN_TRANSMITTANCE) weight = transmittance;
      transmittances[index] = transmittance - weight;
      if (z > occluderDepths[index]) weight *= 1 - occluder.alpha.data[index];
      coverages[index] += weight;
      diffuseSums[index] += weight * diffuse;
      specularSums[index] += weight * specular;
      depthSums[index] += weight * z;
    }
  }
}

/** Composites the strands from front to back. A segment whose two ends are already covered is skipped. */
export function rasterizeStrands(
  strands: Strands,
  shading: StrandShading,
  occluder: Occluder,
): HairLayer {
  const size = occluder.alpha;
  const layer = {
    coverage: createPlane(size),
    diffuse: createPlane(size),
    specular: createPlane(size),
    depth: createPlane(size),
  };
  const transmittances = createPlane(size).data.fill(1);
  const isCovered = (x: number, y: number): boolean =>
    x < 0 ||
    y < 0 ||
    x >= size.width ||
    y >= size.height ||
    transmittances[(y | 0) * size.width + (x | 0)] === 0;
  const segments = sortSegments(strands, shading);
  for (let offset = 0; offset < segments.length; offset += SEGMENT_STRIDE) {
    if (
      isCovered(segments[offset], segments[offset + 1]) &&
      isCovered(segments[offset + 2], segments[offset + 3])
    ) {
      continue;
    }
    drawSegment(layer, transmittances, occluder, segments, offset);
  }
  return layer;
}
