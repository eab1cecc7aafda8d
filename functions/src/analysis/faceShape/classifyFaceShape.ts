import type { FaceShape } from '../../../../contract/faceShape';
import {
  type LinearClassifier,
  predictClasses,
  type Prediction,
} from '../../vision/linearClassifier';
import fittedModel from './faceShapeModel.json';
import { type FaceGeometry, getShapeFeatures } from './measureFaceGeometry';

/** The change of a half width, in cheek widths, that multiplies the odds of a diamond by e. */
const DIAMOND_MARGIN_SCALE = 0.002;

/** Bounds the x of one point of the half outline. A smile moves that point with the mouth corner. */
export interface WidthLimit {
  outlineIndex: number;
  maxX: number;
  smileSlope: number;
}

export interface FaceShapeModel {
  /** Covers the five shapes that have labelled photos. */
  classifier: LinearClassifier<FaceShape>;
  /** Diamond has no labelled photos. It wins when the forehead and the jaw are both narrow. */
  diamondLimits: WidthLimit[];
}

/** Returns all six shapes, most probable first. */
export function classifyFaceShape(
  geometry: FaceGeometry,
  { classifier, diamondLimits } = fittedModel as FaceShapeModel,
): Prediction<FaceShape>[] {
  const { halfOutline, mouthCorner } = geometry;
  const predictions = predictClasses(classifier, getShapeFeatures(geometry));
  const margins = diamondLimits.map(
    ({ outlineIndex, maxX, smileSlope }) =>
      maxX + smileSlope * mouthCorner.x - halfOutline[outlineIndex].x,
  );
  const diamondWeight =
    predictions[0].probability * Math.exp(Math.min(...margins) / DIAMOND_MARGIN_SCALE);
  predictions.push({ label: 'diamond', probability: diamondWeight });
  return predictions
    .map(({ label, probability }) => ({ label, probability: probability / (1 + diamondWeight) }))
    .sort((first, second) => second.probability - first.probability);
}
