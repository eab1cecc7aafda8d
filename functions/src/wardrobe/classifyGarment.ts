import { meanBy, range } from 'es-toolkit';
import type { GarmentCategory } from '../../../contract/analyze';
import type { Box } from '../imaging/geometry';
import { computePlane, type Plane } from '../imaging/image';
import { getMaskBox } from '../imaging/morphology';
import { cropPlane, padPlane, resizePlane } from '../imaging/resample';
import { findGap, getRowRuns } from '../imaging/runs';
import { predictClasses, type Prediction } from '../vision/linearClassifier';
import { poolFeatures } from './cutout/locateGarment';
import type { LooseGarment } from './Garment';
import { GARMENT_MODEL, type SleeveLength } from './garmentModel';

/** The collar, the middle and the hem, as fractions of the garment's height. */
const BAND_CENTERS = [0.1, 0.5, 0.9];
const BAND_SIGMA = 0.2;
const SURFACE_WEIGHT = 0.02;
export const SILHOUETTE_SIZE = { width: 14, height: 14 };

// Height over width in a product shot, which, unlike a home photo, is not foreshortened.
const MIN_DRESS_ASPECT_RATIO = 1.6;
const MAX_TOP_ASPECT_RATIO = 2;
const MIN_TROUSERS_ASPECT_RATIO = 1.7;
const MIN_SPLIT_ROW_FRACTION = 0.4;

/** Where a gap between straps or legs lies, as fractions of the garment's height and width. */
const GAP = { strapLevels: [0.1, 0.3], legLevels: [0.6, 1], maxOffset: 0.15 } as const;

export function classifyGarment(garment: LooseGarment, model = GARMENT_MODEL): GarmentCategory {
  const [{ label }] = predictClasses(model.category, getCategoryFeatures(garment));
  return correctByProportions(label, garment);
}

/** For a home photo of a top with sleeves, which may be folded or hang against the torso. */
export function classifySleeveLength(
  garment: LooseGarment,
  model = GARMENT_MODEL,
): Prediction<SleeveLength> {
  return predictClasses(model.sleeveLength, getCategoryFeatures(garment))[0];
}

/** Returns how much each cell of the feature map counts toward the garment's features. */
export function getCellWeights({ mask, featureMap: { cellCount } }: LooseGarment): Plane {
  const coverage = resizePlane(mask, { width: cellCount, height: cellCount });
  return computePlane(coverage, cell => Math.sqrt(coverage.data[cell]) + SURFACE_WEIGHT);
}

/** The silhouette, followed by the MobileNet activations of three horizontal bands of the garment. */
export function getCategoryFeatures(garment: LooseGarment): number[] {
  const { mask, featureMap } = garment;
  const box = getMaskBox(mask);
  const cellWeights = getCellWeights(garment);
  const activations = BAND_CENTERS.flatMap(center => {
    const weights = computePlane(cellWeights, (cell, _column, row) => {
      const level = (((row + 0.5) * mask.height) / cellWeights.height - box.top) / box.height;
      return cellWeights.data[cell] * Math.exp(-0.5 * ((level - center) / BAND_SIGMA) ** 2);
    });
    return poolFeatures(featureMap, weights.data).map(Math.sqrt);
  });
  return [...getSymmetricSilhouette(mask, box).data, ...activations];
}

function getSymmetricSilhouette(mask: Plane, box: Box): Plane {
  const sidePx = Math.max(box.width, box.height);
  const centeredBox = { ...box, left: (sidePx - box.width) >> 1, top: (sidePx - box.height) >> 1 };
  const { width, data } = resizePlane(
    padPlane(cropPlane(mask, box), centeredBox, { width: sidePx, height: sidePx }),
    SILHOUETTE_SIZE,
  );
  return computePlane(
    SILHOUETTE_SIZE,
    (index, x, y) => (data[index] + data[(y + 1) * width - 1 - x]) / 2,
  );
}

/** The classifier is fitted on home photos, where a long fitted top has the outline of a dress. */
function correctByProportions(
  category: GarmentCategory,
  { source, mask }: LooseGarment,
): GarmentCategory {
  const { left, top, width, height } = getMaskBox(mask);
  const isSplit = (startLevel: number, endLevel: number): boolean =>
    meanBy(range(Math.round(top + startLevel * height), Math.round(top + endLevel * height)), y =>
      findGap(getRowRuns(mask, y), left + width / 2, GAP.maxOffset * width) ? 1 : 0,
    ) > MIN_SPLIT_ROW_FRACTION;
  const upperCategory =
    height / width > (category === 'dress' ? MIN_DRESS_ASPECT_RATIO : MAX_TOP_ASPECT_RATIO)
      ? 'dress'
      : 'top';
  const hasStraps = (category === 'skirt' || category === 'shorts') && isSplit(...GAP.strapLevels);
  if (hasStraps) return upperCategory;
  if (source === 'homePhoto' || category === 'shoes' || category === 'accessory') return category;
  if (height / width > MIN_TROUSERS_ASPECT_RATIO && isSplit(...GAP.legLevels)) return 'trousers';
  return category === 'top' || category === 'dress' ? upperCategory : category;
}
