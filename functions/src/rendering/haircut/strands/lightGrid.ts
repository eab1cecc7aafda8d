import { smoothstep } from '../../../imaging/math';
import { projectToImage } from '../../../vision/headFrame';
import { type Head, SKULL_CENTER_CM } from '../head';
import type { ProjectedGuide } from './projectGuides';

const CELL_SIZE_CM = 0.55;
const MARGIN_CELL_COUNT = 3;
/** The summed width of all fibers in a cross-section of a head of hair, as far as it blocks light. */
const TOTAL_FIBER_WIDTH_CM = 110;
/** The head blocks light as ellipsoids: the skull, the lower face and the neck. */
const BLOCKERS = [
  { centerCm: SKULL_CENTER_CM, radiiCm: [7.4, 8.2, 9.4] },
  { centerCm: [0, -2.5, 0], radiiCm: [7, 7.5, 6.5] },
  { centerCm: [0, -10, -3.5], radiiCm: [5, 11, 5] },
] as const;

/** Each light's direction in whole cells (x right, y down, z away from the camera) and its weight. */
const LIGHTS = [
  { step: [0, 0, -1], weight: 0.1 },
  { step: [0, -1, -1], weight: 0.26 },
  { step: [0, -1, 0], weight: 0.16 },
  { step: [-1, 0, -1], weight: 0.12 },
  { step: [1, 0, -1], weight: 0.12 },
  { step: [-1, -1, -1], weight: 0.12 },
  { step: [1, -1, -1], weight: 0.12 },
];

/** A scalar volume in image space, in x, y, z order from the fastest to the slowest index. */
export interface Grid {
  origin: number[];
  cellCounts: number[];
  cellSizePx: number;
  data: Float32Array;
}

function createEnclosingGrid(guides: ProjectedGuide[], cellSizePx: number): Grid {
  const minimum = [Infinity, Infinity, Infinity];
  const maximum = [-Infinity, -Infinity, -Infinity];
  for (const { positions } of guides) {
    for (let offset = 0; offset < positions.length; offset++) {
      const axis = offset % 3;
      if (positions[offset] < minimum[axis]) minimum[axis] = positions[offset];
      if (positions[offset] > maximum[axis]) maximum[axis] = positions[offset];
    }
  }
  const origin = minimum.map(value => value - MARGIN_CELL_COUNT * cellSizePx);
  const cellCounts = maximum.map(
    (value, axis) => Math.ceil((value - origin[axis]) / cellSizePx) + MARGIN_CELL_COUNT,
  );
  return {
    origin,
    cellCounts,
    cellSizePx,
    data: new Float32Array(cellCounts[0] * cellCounts[1] * cellCounts[2]),
  };
}

function addHairDensity(
  { origin, cellCounts, cellSizePx, data }: Grid,
  guides: ProjectedGuide[],
): void {
  for (const { positions, stepCm, density } of guides) {
    const opticalDepth =
      (density * stepCm * TOTAL_FIBER_WIDTH_CM) / guides.length / CELL_SIZE_CM ** 2;
    for (let offset = 0; offset < positions.length; offset += 3) {
      const x = Math.round((positions[offset] - origin[0]) / cellSizePx);
      const y = Math.round((positions[offset + 1] - origin[1]) / cellSizePx);
      const z = Math.round((positions[offset + 2] - origin[2]) / cellSizePx);
      data[(z * cellCounts[1] + y) * cellCounts[0] + x] += opticalDepth;
    }
  }
}

function addHeadDensity({ origin, cellCounts, cellSizePx, data }: Grid, { frame }: Head): void {
  for (const { centerCm, radiiCm } of BLOCKERS) {
    const { x: centerX, y: centerY, z: centerZ } = projectToImage(frame, [...centerCm]);
    const [xTerms, yTerms, zTerms] = [centerX, centerY, centerZ].map((center, axis) =>
      Float32Array.from(
        { length: cellCounts[axis] },
        (_, cell) =>
          ((origin[axis] + cell * cellSizePx - center) / (radiiCm[axis] * frame.pixelsPerCm)) ** 2,
      ),
    );
    for (let z = 0, index = 0; z < zTerms.length; z++) {
      for (let y = 0; y < yTerms.length; y++) {
        for (let x = 0; x < xTerms.length; x++, index++) {
          data[index] += smoothstep(1, 0.5, xTerms[x] + yTerms[y] + zTerms[z]);
        }
      }
    }
  }
}

/** Adds one light to `illumination`: each cell takes the light that leaves its neighbor toward the source. */
function sweepLight(
  { cellCounts, data: cellTransmittances }: Grid,
  step: number[],
  weight: number,
  illumination: Float32Array,
): void {
  const [columnCount, rowCount, sliceCount] = cellCounts;
  const neighborOffset = (step[2] * rowCount + step[1]) * columnCount + step[0];
  const outgoing = new Float32Array(illumination.length).fill(1);
  for (let z = 0, index = 0; z < sliceCount; z++) {
    for (let y = 0; y < rowCount; y++) {
      for (let x = 0; x < columnCount; x++, index++) {
        const isBorder = z === 0 || y === 0 || x === 0 || x === columnCount - 1;
        const incoming = isBorder ? 1 : outgoing[index + neighborOffset];
        // The floor keeps the products out of the slow subnormal range.
        outgoing[index] = incoming * cellTransmittances[index] + 1e-6;
        illumination[index] += weight * incoming;
      }
    }
  }
}

/** Returns the fraction of the light that reaches each cell through the hair and past the head. */
export function createLightGrid(guides: ProjectedGuide[], head: Head, sideBalance: number): Grid {
  const grid = createEnclosingGrid(guides, CELL_SIZE_CM * head.frame.pixelsPerCm);
  addHairDensity(grid, guides);
  addHeadDensity(grid, head);
  const transmittances = { ...grid, data: grid.data.map(opticalDepth => 1 / (1 + opticalDepth)) };
  const illumination = new Float32Array(grid.data.length);
  for (const { step, weight } of LIGHTS) {
    sweepLight(transmittances, step, weight * (1 + step[0] * sideBalance), illumination);
  }
  return { ...grid, data: illumination };
}

/** Creates a trilinear sampler of `grid`. Positions outside it are fully lit. */
export function createGridSampler({
  origin,
  cellCounts,
  cellSizePx,
  data,
}: Grid): (x: number, y: number, z: number) => number {
  const [columnCount, rowCount, sliceCount] = cellCounts;
  const [originX, originY, originZ] = origin;
  const cellsPerPixel = 1 / cellSizePx;
  const sampleSlice = (index: number, fractionX: number, fractionY: number): number => {
    const top = data[index] + (data[index + 1] - data[index]) * fractionX;
    const bottom =
      data[index + columnCount] +
      (data[index + columnCount + 1] - data[index + columnCount]) * fractionX;
    return top + (bottom - top) * fractionY;
  };
  return (xPx, yPx, zPx) => {
    const x = (xPx - originX) * cellsPerPixel;
    const y = (yPx - originY) * cellsPerPixel;
    const z = (zPx - originZ) * cellsPerPixel;
    if (
      x < 0 ||
      y < 0 ||
      z < 0 ||
      x >= columnCount - 1 ||
      y >= rowCount - 1 ||
      z >= sliceCount - 1
    ) {
      return 1;
    }
    const index = ((z | 0) * rowCount + (y | 0)) * columnCount + (x | 0);
    const near = sampleSlice(index, x - (x | 0), y - (y | 0));
    return (
      near +
      (sampleSlice(index + rowCount * columnCount, x - (x | 0), y - (y | 0)) - near) * (z - (z | 0))
    );
  };
}
