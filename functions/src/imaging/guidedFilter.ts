import { mat3, vec3 } from 'gl-matrix';
import { createPlane, type Plane, type RgbImage, splitChannels } from './image';
import { clamp } from './math';
import { cv, filterPlane } from './openCv';
import { multiplyPlanes } from './planeArithmetic';
import { resizeImage, resizePlane, scaleSize } from './resample';

/** The linear models are fitted on a reduced copy on which the window has this radius. */
const REDUCED_RADIUS_PX = 2;
const REGULARIZATION = 4e-4;

function averageWindows(plane: Plane): Plane {
  const sizePx = 2 * REDUCED_RADIUS_PX + 1;
  return filterPlane(plane, (input, output) => cv.blur(input, output, new cv.Size(sizePx, sizePx)));
}

/** Returns the red, green, blue and constant coefficients that predict `mask` in each window. */
function fitLinearModels(channels: Plane[], mask: Plane): Plane[] {
  const planes = [...channels, mask];
  const means = planes.map(plane => averageWindows(plane).data);
  const getCovariance = ([first, second]: number[]): Float32Array =>
    averageWindows(multiplyPlanes(planes[first], planes[second])).data.map(
      (value, index) => value - means[first][index] * means[second][index],
    );
  const [rr, rg, rb, gg, gb, bb, rm, gm, bm] = [
    [0, 0],
    [0, 1],
    [0, 2],
    [1, 1],
    [1, 2],
    [2, 2],
    [0, 3],
    [1, 3],
    [2, 3],
  ].map(getCovariance);
  const coefficients = planes.map(() => createPlane(mask));
  const [matrix, slope] = [mat3.create(), vec3.create()];
  for (let index = 0; index < mask.data.length; index++) {
    coefficients[3].data[index] = means[3][index];
    if (means[3][index] < 0.002 || means[3][index] > 0.998) continue;
    mat3.set(
      matrix,
      rr[index] + REGULARIZATION,
      rg[index],
      rb[index],
      rg[index],
      gg[index] + REGULARIZATION,
      gb[index],
      rb[index],
      gb[index],
      bb[index] + REGULARIZATION,
    );
    mat3.invert(matrix, matrix);
    vec3.transformMat3(slope, vec3.set(slope, rm[index], gm[index], bm[index]), matrix);
    for (let channel = 0; channel < 3; channel++) {
      coefficients[channel].data[index] = slope[channel];
      coefficients[3].data[index] -= slope[channel] * means[channel][index];
    }
  }
  return coefficients;
}

/** The fast color guided filter (He and Sun 2015): moves the edges of `mask` onto those of `guide`. */
export function applyGuidedFilter(guide: RgbImage, mask: Plane, radiusPx: number): Plane {
  const size = scaleSize(guide, Math.min(0.5, REDUCED_RADIUS_PX / radiusPx));
  const models = fitLinearModels(splitChannels(resizeImage(guide, size)), resizePlane(mask, size));
  const [red, green, blue, constant] = models.map(
    model => resizePlane(averageWindows(model), guide).data,
  );
  const result = createPlane(guide);
  const { data } = guide;
  for (let index = 0; index < constant.length; index++) {
    result.data[index] = clamp(
      constant[index] +
        (red[index] * data[index * 3] +
          green[index] * data[index * 3 + 1] +
          blue[index] * data[index * 3 + 2]) /
          255,
    );
  }
  return result;
}
