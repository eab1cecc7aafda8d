import { blurPlane } from '../../imaging/blur';
import type { Point } from '../../imaging/geometry';
import { createPlane, type Plane, samplePlane } from '../../imaging/image';
import { getWeightedMean } from '../../imaging/planeArithmetic';
import type { Random } from '../../imaging/random';
import { resizePlane, scaleSize } from '../../imaging/resample';

const CELL_SIZE_PX = 4;
const TENSOR_SIGMA_CM = { fine: 0.28, coarse: 1.1 };
/** The coarse tensor decides where the hair shows no detail. */
const COARSE_WEIGHT = 0.7;
/** The mean number of noise strands over each pixel. */
const STRAND_OVERDRAW = 1.5;

/** The local direction of the strands, one unit vector for each cell of CELL_SIZE_PX. */
export interface HairFlow {
  directionX: Plane;
  directionY: Plane;
  /** The mean agreement of neighboring directions: about 0.2 for coily hair, 0.7 for straight hair. */
  coherence: number;
}

/** Estimates the flow of `logLuminance` under `mask` from its structure tensor. */
export function estimateHairFlow(
  { width, height, data }: Plane,
  mask: Plane,
  pixelsPerCm: number,
): HairFlow {
  const size = scaleSize(
    { width: width + CELL_SIZE_PX, height: height + CELL_SIZE_PX },
    1 / CELL_SIZE_PX,
  );
  const [difference, product, energy] = [createPlane(size), createPlane(size), createPlane(size)];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      if (mask.data[index] < 0.5) continue;
      const gradientX = data[index + 1] - data[index - 1];
      const gradientY = data[index + width] - data[index - width];
      const cell = ((y / CELL_SIZE_PX) | 0) * size.width + ((x / CELL_SIZE_PX) | 0);
      difference.data[cell] += gradientX * gradientX - gradientY * gradientY;
      product.data[cell] += 2 * gradientX * gradientY;
      energy.data[cell] += gradientX * gradientX + gradientY * gradientY;
    }
  }
  const [fine, coarse] = [TENSOR_SIGMA_CM.fine, TENSOR_SIGMA_CM.coarse].map(sigmaCm =>
    [difference, product, energy].map(
      plane => blurPlane(plane, (sigmaCm * pixelsPerCm) / CELL_SIZE_PX).data,
    ),
  );
  const [directionX, directionY, coherences] = [
    createPlane(size),
    createPlane(size),
    createPlane(size),
  ];
  for (let cell = 0; cell < energy.data.length; cell++) {
    const gradientAngleRad =
      Math.atan2(
        fine[1][cell] + COARSE_WEIGHT * coarse[1][cell],
        fine[0][cell] + COARSE_WEIGHT * coarse[0][cell],
      ) / 2;
    directionX.data[cell] = -Math.sin(gradientAngleRad);
    directionY.data[cell] = Math.cos(gradientAngleRad);
    coherences.data[cell] =
      Math.sqrt(fine[0][cell] ** 2 + fine[1][cell] ** 2) / (fine[2][cell] + 1e-6);
  }
  return {
    directionX,
    directionY,
    coherence: getWeightedMean(coherences, resizePlane(mask, size)),
  };
}

function getCell({ directionX }: HairFlow, x: number, y: number): number {
  return ((y / CELL_SIZE_PX) | 0) * directionX.width + ((x / CELL_SIZE_PX) | 0);
}

/** Averages `plane` over five pixels along the flow, under `mask`, which keeps strands and removes noise. */
export function smoothAlongFlow(plane: Plane, flow: HairFlow, mask: Plane): Plane {
  const { width, height, data } = plane;
  const result = createPlane(plane);
  for (let y = 3; y < height - 3; y++) {
    for (let x = 3, index = y * width + 3; x < width - 3; x++, index++) {
      if (mask.data[index] === 0) continue;
      const directionX = flow.directionX.data[getCell(flow, x, y)];
      const directionY = flow.directionY.data[getCell(flow, x, y)];
      let sum = 0;
      for (let step = -2; step <= 2; step++) {
        sum +=
          data[((y + 0.5 + step * directionY) | 0) * width + ((x + 0.5 + step * directionX) | 0)];
      }
      result.data[index] = sum / 5;
    }
  }
  return result;
}

/** Adds `value` along the streamline from `start`, fading in and out. */
function addStreamline(
  { width, height, data }: Plane,
  flow: HairFlow,
  start: Point,
  lengthPx: number,
  value: number,
): void {
  let { x, y } = start;
  // The flow has no sign, so the start's column parity chooses which way to follow it.
  let stepX = (x | 0) % 2 ? 1 : -1;
  let stepY = stepX;
  for (
    let step = 0;
    step < lengthPx && x >= 0 && y >= 0 && x < width - 1 && y < height - 1;
    step++
  ) {
    const weight = (value * step * (lengthPx - step)) / lengthPx ** 2;
    const index = (y | 0) * width + (x | 0);
    const fractionX = x - (x | 0);
    const fractionY = y - (y | 0);
    data[index] += weight * (1 - fractionX) * (1 - fractionY);
    data[index + 1] += weight * fractionX * (1 - fractionY);
    data[index + width] += weight * (1 - fractionX) * fractionY;
    data[index + width + 1] += weight * fractionX * fractionY;
    const cell = getCell(flow, x, y);
    const sign =
      flow.directionX.data[cell] * stepX + flow.directionY.data[cell] * stepY < 0 ? -1 : 1;
    stepX = sign * flow.directionX.data[cell];
    stepY = sign * flow.directionY.data[cell];
    x += stepX;
    y += stepY;
  }
}

/** Returns a zero-mean texture of strands of `lengthPx` that follow the flow under `mask`. */
export function createStrandNoise(
  flow: HairFlow,
  mask: Plane,
  lengthPx: number,
  random: Random,
): Plane {
  const noise = createPlane(mask);
  for (let count = (STRAND_OVERDRAW * mask.data.length) / lengthPx; count > 0; count--) {
    const start = { x: random.uniform(0, mask.width - 1), y: random.uniform(0, mask.height - 1) };
    if (samplePlane(mask, start.x, start.y) > 0) {
      addStreamline(noise, flow, start, lengthPx, random.normal(4));
    }
  }
  return noise;
}
