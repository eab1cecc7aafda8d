import { partition, range } from 'es-toolkit';
import { keepLargeComponents, morphMask } from '../../../imaging/components';
import { computePlane } from '../../../imaging/image';
import { lerp } from '../../../imaging/math';
import { dilateMask, getMaskBox } from '../../../imaging/morphology';
import { invertMask, multiplyPlanes } from '../../../imaging/planeArithmetic';
import { resizeImage, resizePlane, scaleSize } from '../../../imaging/resample';
import { createColorHistogram, getColorBin } from '../colorHistogram';
import { getCenter, getHalfWidth } from '../outline';
import { createTexture } from './createTexture';
import { createFlatGarment, type FlatGarment, getRowExtent } from './straightenGarment';

const REDUCTION = 4;
/** The gap lies below `startLevel` of the height, and within `maxOffset` half widths of the axis. */
const GAP_REGION = { startLevel: 0.35, maxOffset: 0.55 };
/** A color of the floor is this many times more frequent in that region than in the rest. */
const MIN_SHARE_RATIO = 4;
/** As a fraction of the garment's height; a shorter patch is a print. */
const MIN_GAP_HEIGHT = 0.22;

/** Removes the floor that the cut-out kept between the legs of trousers or shorts. */
export function clearLegGap(garment: FlatGarment): FlatGarment {
  const { source, texture, topY, bottomY } = garment;
  const image = resizeImage(texture.image, scaleSize(texture.image, 1 / REDUCTION));
  const alpha = resizePlane(texture.alpha, image).data;
  const isInGapRegion = (index: number): boolean => {
    const [x, y] = [REDUCTION * (index % image.width), REDUCTION * Math.floor(index / image.width)];
    const extent = getRowExtent(garment, y);
    return (
      y > lerp(topY, bottomY, GAP_REGION.startLevel) &&
      Math.abs(x - getCenter(extent)) < GAP_REGION.maxOffset * getHalfWidth(extent)
    );
  };
  const [gapShares, fabricShares] = partition(
    range(alpha.length).filter(index => alpha[index] > 0.5),
    isInGapRegion,
  ).map(indices => createColorHistogram(image, indices));
  const candidates = computePlane(image, index => {
    if (alpha[index] < 0.5 || !isInGapRegion(index)) return 0;
    const bin = getColorBin(image, index);
    return Number(gapShares[bin] > MIN_SHARE_RATIO * fabricShares[bin]);
  });
  const floor = keepLargeComponents(morphMask(candidates, 'close', 1));
  if (REDUCTION * getMaskBox(floor).height < MIN_GAP_HEIGHT * (bottomY - topY)) return garment;
  const fabric = invertMask(resizePlane(dilateMask(floor, 1), texture.alpha));
  return createFlatGarment(
    source,
    createTexture(texture.image, multiplyPlanes(texture.alpha, fabric)),
  );
}
