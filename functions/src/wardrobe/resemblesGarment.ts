import { sumBy } from 'es-toolkit';
import { smoothstep } from '../imaging/math';
import { getWeightedMean, invertMask, sumPlane } from '../imaging/planeArithmetic';
import { resizePlane } from '../imaging/resample';
import { getDotProduct } from '../vision/linearClassifier';
import { getCategoryFeatures, getCellWeights } from './classifyGarment';
import { getCosine, poolFeatures } from './cutout/locateGarment';
import type { LooseGarment } from './Garment';
import { findSymmetryAxis } from './findSymmetryAxis';
import { GARMENT_MODEL, type GarmentSubspace } from './garmentModel';

/** No single signal separates garments from other objects. */
const EVIDENCE_WEIGHTS = {
  clothes: 4,
  categoryScore: 4,
  symmetry: 11,
  novelty: -6,
  area: -8,
  uniformity: -1.5,
};
/** Fewer than 1% of home photos of garments have less evidence. */
const MIN_EVIDENCE = 14;
/** The cosine between the cut-out's features and its surroundings', from distinct to alike. */
const UNIFORMITY_RANGE = [0.92, 0.96] as const;

/** Whether the object that was cut out is plausibly a garment, a shoe or a hat. */
export function resemblesGarment(garment: LooseGarment, model = GARMENT_MODEL): boolean {
  const { mask, masks } = garment;
  const features = getCategoryFeatures(garment);
  const categoryScore = Math.max(
    ...model.category.classes.map(({ bias, weights }) => bias + getDotProduct(weights, features)),
  );
  const evidence =
    EVIDENCE_WEIGHTS.clothes * getWeightedMean(masks.clothes, resizePlane(mask, masks.clothes)) +
    EVIDENCE_WEIGHTS.categoryScore * categoryScore +
    EVIDENCE_WEIGHTS.symmetry * findSymmetryAxis(mask).symmetry +
    EVIDENCE_WEIGHTS.novelty * measureNovelty(getAppearanceFeatures(garment), model.subspace) +
    EVIDENCE_WEIGHTS.area * (sumPlane(mask) / mask.data.length) +
    EVIDENCE_WEIGHTS.uniformity * measureUniformity(garment);
  return evidence >= MIN_EVIDENCE;
}

/** The MobileNet activations of the whole cut-out. */
export function getAppearanceFeatures(garment: LooseGarment): number[] {
  return poolFeatures(garment.featureMap, getCellWeights(garment).data).map(Math.sqrt);
}

/** Returns 1 for a cut-out that is an arbitrary part of a texture or a scene, and 0 for an object. */
function measureUniformity({ mask, featureMap }: LooseGarment): number {
  const inside = resizePlane(mask, { width: featureMap.cellCount, height: featureMap.cellCount });
  const [subject, surroundings] = [inside, invertMask(inside)].map(({ data }) =>
    poolFeatures(featureMap, data),
  );
  return smoothstep(...UNIFORMITY_RANGE, getCosine(subject, surroundings));
}

/** Returns the log of the mean squared error with which the subspace reconstructs `features`. */
function measureNovelty(
  features: number[],
  { means, scales, components }: GarmentSubspace,
): number {
  const standardized = features.map((value, index) => (value - means[index]) / scales[index]);
  const explained = sumBy(components, component => getDotProduct(component, standardized) ** 2);
  return Math.log((getDotProduct(standardized, standardized) - explained) / features.length);
}
