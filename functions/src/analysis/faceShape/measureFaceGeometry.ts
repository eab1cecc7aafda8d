import { range } from 'es-toolkit';
import { getCentroid, lerpPoint, type Point } from '../../imaging/geometry';
import { FACE_OUTLINE, LANDMARK } from '../../vision/faceLandmarks';
import { type Face, getLandmarks } from '../../vision/faceMesh';
import { convertToHeadSpace, getHeadAngles, getHeadFrame } from '../../vision/headFrame';
import { type Portrait, sampleMask } from '../Portrait';

/** Indices into `FaceGeometry.halfOutline`. */
export const OUTLINE_INDEX = { top: 0, forehead: 4, cheek: 8, jawStart: 11, jaw: 12, chin: 18 };

/** The outline points whose x and y the classifier reads; their neighbors add no information. */
const WIDTH_FEATURE_INDICES = [2, 4, 6, 10, 11, 12, 13, 15, 16];
const HEIGHT_FEATURE_INDICES = [0, 10, 12, 15, 18];
const INNER_LIP_LANDMARKS = { upper: 13, lower: 14 };

/**
 * The search for the jaw's edge, in multiples of the mesh outline's distance from the center. A wider
 * range takes in beards and the fold that a smile pushes out under the chin.
 */
const JAW_SEARCH = { start: 0.94, end: 1.06, step: 0.005 };

/** A face above this fraction of the photo's diagonal is nearer than about 45 cm to a phone. */
const CLOSE_UP_FACE_FRACTION = 0.28;
/** Magnification for each cm nearer to the camera, per unit of face fraction above that. */
const CLOSE_UP_GAIN_PER_CM = 0.012;

/** Lengths are in cheek widths, with the head turned to the front and both sides averaged. */
export interface FaceGeometry {
  /** The right half of the mesh outline from top to chin; y is 0 at the eyes and points down. */
  halfOutline: Point[];
  /** From `jawStart` to `chin`: the skin's edge relative to the mesh, which tends to an average jaw. */
  jawScales: number[];
  mouthCorner: Point;
  mouthOpening: number;
  pitchDeg: number;
  yawDeg: number;
}

export function measureFaceGeometry(portrait: Portrait): FaceGeometry {
  const fits = [portrait.face, portrait.mirroredFace].map(face =>
    frontalizeFace(face, portrait.faceSizeFraction),
  );
  const getSymmetricPoint = (rightIndex: number, leftIndex: number): Point =>
    getCentroid(
      fits.flatMap(points => [
        points[rightIndex],
        { x: -points[leftIndex].x, y: points[leftIndex].y },
      ]),
    );
  const { upper, lower } = INNER_LIP_LANDMARKS;
  const { pitchDeg, yawDeg } = getHeadAngles(getHeadFrame(portrait.face));
  return {
    halfOutline: range(OUTLINE_INDEX.chin + 1).map(index =>
      getSymmetricPoint(...getOutlinePair(index)),
    ),
    jawScales: range(OUTLINE_INDEX.jawStart, OUTLINE_INDEX.chin + 1).map(index => {
      const [right, left] = getOutlinePair(index);
      return (findSkinEdge(portrait, right) + findSkinEdge(portrait, left)) / 2;
    }),
    mouthCorner: getSymmetricPoint(LANDMARK.rightMouthCorner, LANDMARK.leftMouthCorner),
    mouthOpening: getSymmetricPoint(lower, lower).y - getSymmetricPoint(upper, upper).y,
    pitchDeg,
    yawDeg,
  };
}

/** The mouth and the head's angles are included so that the classifier can cancel their effects. */
export function getShapeFeatures(geometry: FaceGeometry): number[] {
  const { halfOutline, jawScales, mouthCorner, mouthOpening, pitchDeg, yawDeg } = geometry;
  return [
    ...WIDTH_FEATURE_INDICES.map(index => halfOutline[index].x),
    ...HEIGHT_FEATURE_INDICES.map(index => halfOutline[index].y),
    ...jawScales,
    mouthCorner.x,
    mouthCorner.y,
    mouthOpening,
    pitchDeg,
    yawDeg ** 2,
  ];
}

function getOutlinePair(index: number): [number, number] {
  return [FACE_OUTLINE[index], FACE_OUTLINE[(FACE_OUTLINE.length - index) % FACE_OUTLINE.length]];
}

function frontalizeFace(face: Face, faceSizeFraction: number): Point[] {
  const frame = getHeadFrame(face);
  const closeUpGain = CLOSE_UP_GAIN_PER_CM * Math.max(0, faceSizeFraction - CLOSE_UP_FACE_FRACTION);
  const points = face.landmarks.map(landmark => {
    const [xCm, yCm, zCm] = convertToHeadSpace(frame, landmark);
    const magnification = 1 + closeUpGain * zCm;
    return { x: xCm / magnification, y: -yCm / magnification };
  });
  const cheekWidthCm = points[LANDMARK.rightCheekEdge].x - points[LANDMARK.leftCheekEdge].x;
  const eyeLevelCm = (points[LANDMARK.leftEyeOuter].y + points[LANDMARK.rightEyeOuter].y) / 2;
  return points.map(({ x, y }) => ({ x: x / cheekWidthCm, y: (y - eyeLevelCm) / cheekWidthCm }));
}

/** Integrates the face mask along the ray through a landmark, which locates its edge to subpixels. */
function findSkinEdge({ face, masks }: Portrait, landmarkIndex: number): number {
  const center = getCentroid(getLandmarks(face, [LANDMARK.leftCheekEdge, LANDMARK.rightCheekEdge]));
  const { start, end, step } = JAW_SEARCH;
  let edgeScale = start;
  let coverage = 1;
  for (let scale = start; scale < end; scale += step) {
    const point = lerpPoint(center, face.landmarks[landmarkIndex], scale);
    coverage = Math.min(coverage, sampleMask(masks.faceSkin, point));
    edgeScale += step * coverage;
  }
  return edgeScale;
}
