import { blurPlane } from '../../imaging/blur';
import { createPlane, type Plane } from '../../imaging/image';
import { getWeightedMean } from '../../imaging/planeArithmetic';
import { resizePlane, scaleSize } from '../../imaging/resample';

const CELL_SIZE_PX = 4;
const TENSOR_SIGMA_CM = { fine: 0.28, coarse: 1.1 };
/** The coarse tensor decides where the hair shows no detail. */
const COARSE_WEIGHT = 0.4;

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

/** Line integral convolution: averages `plane` along the flow, `stepCount` steps each way, under `mask`. */
export function convolveAlongFlow(
  plane: Plane,
  { directionX, directionY }: HairFlow,
  mask: Plane,
  stepPx: number,
  stepCount: number,
): Plane {
  const { width, height, data } = plane;
  const result = createPlane(plane);
  const getCell = (x: number, y: number): number =>
    ((y / CELL_SIZE_PX) | 0) * directionX.width + ((x / CELL_SIZE_PX) | 0);
  for (let index = 0; index < data.length; index++) {
    if (mask.data[index] === 0) continue;
    let sum = data[index];
    for (let sign = -1; sign <= 1; sign += 2) {
      let x = (index % width) + 0.5;
      let y = ((index / width) | 0) + 0.5;
      let stepX = sign * directionX.data[getCell(x, y)];
      let stepY = sign * directionY.data[getCell(x, y)];
      for (let step = 0; step < stepCount; step++) {
        const cell = getCell(x, y);
        const lengthPx =
          directionX.data[cell] * stepX + directionY.data[cell] * stepY < 0 ? -stepPx : stepPx;
        stepX = directionX.data[cell] * lengthPx;
        stepY = directionY.data[cell] * lengthPx;
        x += stepX;
        y += stepY;
        if (x < 0 || y < 0 || x >= width || y >= height) break;
        sum += data[(y | 0) * width + (x | 0)];
      }
    }
    result.data[index] = sum / (2 * stepCount + 1);
  }
  return result;
}
