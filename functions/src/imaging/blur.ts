import { createPlane, type Plane } from './image';
import { multiplyPlanes } from './planeArithmetic';
import { cv, filterPlane } from './openCv';
import { scaleSize } from './resample';

/** A wide blur runs on a reduced copy on which its sigma is at least this value. */
const MIN_REDUCED_SIGMA_PX = 1.25;
const MIN_WEIGHT = 1e-6;

/** Gaussian blur. */
export function blurPlane(plane: Plane, sigmaPx: number): Plane {
  const reduction = Math.max(1, Math.floor(sigmaPx / MIN_REDUCED_SIGMA_PX));
  const reducedSize = scaleSize(plane, 1 / reduction);
  const reducedSigmaPx = sigmaPx / reduction;
  const kernelSizePx = 2 * Math.ceil(2.2 * reducedSigmaPx) + 1;
  return filterPlane(plane, (input, output) => {
    cv.resize(
      input,
      output,
      new cv.Size(reducedSize.width, reducedSize.height),
      0,
      0,
      cv.INTER_AREA,
    );
    cv.GaussianBlur(output, input, new cv.Size(kernelSizePx, kernelSizePx), reducedSigmaPx);
    cv.resize(input, output, new cv.Size(plane.width, plane.height));
  });
}

/** Normalized convolution: the Gaussian mean of `plane` under the per-pixel `weights`. */
export function blurWeighted(plane: Plane, weights: Plane, sigmaPx: number): Plane {
  const sums = blurPlane(multiplyPlanes(plane, weights), sigmaPx).data;
  const weightSums = blurPlane(weights, sigmaPx).data;
  const result = createPlane(plane);
  for (let index = 0; index < sums.length; index++) {
    result.data[index] =
      weightSums[index] > MIN_WEIGHT ? sums[index] / weightSums[index] : plane.data[index];
  }
  return result;
}
