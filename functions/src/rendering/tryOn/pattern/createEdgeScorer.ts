import { blurPlane } from '../../../imaging/blur';
import type { Point } from '../../../imaging/geometry';
import { computePlane } from '../../../imaging/image';
import { clamp } from '../../../imaging/math';
import { erodeMask } from '../../../imaging/morphology';
import { getPolylineNormal } from '../../../imaging/polyline';
import { resizeImage, resizePlane, scaleSize } from '../../../imaging/resample';
import type { Texture } from './Pattern';

const TENSOR_SIGMA_PX = 0.8;
/** The points at each end of a curve lie on the garment's silhouette and are skipped. */
const END_POINT_COUNT = 2;
/** Only the weaker part of a curve counts, so that a label or a logo cannot carry it. */
const SCORED_FRACTION = 0.75;

/**
 * Returns a function that measures how much more the fabric's color changes across a curve than
 * along it. It reads the color structure tensor (Di Zenzo 1986) of the texture, reduced by `scale`.
 */
export function createEdgeScorer(texture: Texture, scale: number): (curve: Point[]) => number {
  const { width, height, data } = resizeImage(texture.image, scaleSize(texture.image, scale));
  const interior = erodeMask(resizePlane(texture.alpha, { width, height }), 1);
  const [across, down] = [3, 3 * width];
  const [xx, xy, yy] = [
    [across, across],
    [across, down],
    [down, down],
  ].map(([firstStride, secondStride]) => {
    const products = computePlane(interior, (index, _x, y) => {
      if (interior.data[index] < 0.5 || y === 0 || y === height - 1) return 0;
      let sum = 0;
      for (let offset = index * 3; offset < index * 3 + 3; offset++) {
        sum +=
          (data[offset + firstStride] - data[offset - firstStride]) *
          (data[offset + secondStride] - data[offset - secondStride]);
      }
      return sum / (3 * 255 ** 2);
    });
    return blurPlane(products, TENSOR_SIGMA_PX).data;
  });
  const getContrast = (index: number, x: number, y: number): number =>
    Math.sqrt(Math.sqrt(Math.abs(xx[index] * x * x + 2 * xy[index] * x * y + yy[index] * y * y)));

  return curve => {
    const strengths = new Float32Array(curve.length - 2 * END_POINT_COUNT).map((_value, offset) => {
      const point = curve[offset + END_POINT_COUNT];
      const index =
        clamp(Math.floor(point.y * scale), 0, height - 1) * width + Math.floor(point.x * scale);
      const { x, y } = getPolylineNormal(curve, offset + END_POINT_COUNT);
      return getContrast(index, x, y) - getContrast(index, -y, x);
    });
    const weakest = strengths.sort().subarray(0, SCORED_FRACTION * strengths.length);
    return weakest.reduce((sum, strength) => sum + strength) / weakest.length;
  };
}
