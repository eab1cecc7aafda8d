import type { GarmentCategory } from '../../../contract/analyze';
import type { LinearClassifier } from '../vision/linearClassifier';
import categoryModel from './categoryModel.json';

export type SleeveLength = 'short' | 'long';

/** The principal components of garments' standardized MobileNet activations. */
export interface GarmentSubspace {
  means: number[];
  scales: number[];
  components: number[][];
}

export interface GarmentModel {
  category: LinearClassifier<GarmentCategory>;
  sleeveLength: LinearClassifier<SleeveLength>;
  subspace: GarmentSubspace;
}

export const GARMENT_MODEL = categoryModel as GarmentModel;
