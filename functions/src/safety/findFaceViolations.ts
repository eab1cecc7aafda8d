import { getDistance } from '../imaging/geometry';
import type { Rendering } from '../rendering/Rendering';
import { EYES, getEyeOutline, LANDMARK, NOSE_AND_MOUTH } from '../vision/faceLandmarks';
import { type Face, fitFaceMesh, getFaceSquare, MESH_CROP_SCALE } from '../vision/faceMesh';
import { getIdentityEmbedding } from '../vision/identity';
import { isPixelAltered } from './isPixelAltered';
import type { Violation } from './SafetyCheck';

const MAX_IDENTITY_DISTANCE = 0.5;
/** In face sizes. */
const MAX_LANDMARK_DISPLACEMENT = 0.03;
/** The brows and the outline are left out, because a new haircut may cover them. */
const FEATURE_LANDMARKS = [...EYES.flatMap(getEyeOutline), ...NOSE_AND_MOUTH, LANDMARK.noseTip];

const MAX_ALTERED_FRACTION = 0.05;
const MIN_FACE_PIXEL_COUNT = 200;

export async function findFaceViolations(rendering: Rendering): Promise<Violation[]> {
  if (rendering.sourceFace) return compareFace(rendering, rendering.sourceFace);
  return hasAlteredFacePixels(rendering) ? ['distortedFace'] : [];
}

async function compareFace({ image, source }: Rendering, sourceFace: Face): Promise<Violation[]> {
  // Both meshes are fitted on the same crop, so that equal pixels give equal landmarks.
  const square = getFaceSquare(sourceFace, MESH_CROP_SCALE);
  const expectedFace = (await fitFaceMesh(source, square)) ?? sourceFace;
  const face = await fitFaceMesh(image, square);
  if (!face) return ['distortedFace'];

  const violations: Violation[] = [];
  const displacementsPx = FEATURE_LANDMARKS.map(index =>
    getDistance(face.landmarks[index], expectedFace.landmarks[index]),
  );
  if (
    Math.max(...displacementsPx) >
    (MAX_LANDMARK_DISPLACEMENT * square.sizePx) / MESH_CROP_SCALE
  ) {
    violations.push('distortedFace');
  }
  const expectedEmbedding = await getIdentityEmbedding(source, expectedFace);
  const embedding = await getIdentityEmbedding(image, face);
  if (
    Math.hypot(...embedding.map((value, index) => value - expectedEmbedding[index])) >
    MAX_IDENTITY_DISTANCE
  ) {
    violations.push('differentPerson');
  }
  return violations;
}

/** A face without a mesh, which may be cropped or too small for the models, must keep its pixels. */
function hasAlteredFacePixels(rendering: Rendering): boolean {
  let faceCount = 0;
  let alteredCount = 0;
  rendering.sourceMasks.faceSkin.data.forEach((probability, index) => {
    if (probability < 0.9) return;
    faceCount++;
    if (isPixelAltered(rendering, index)) alteredCount++;
  });
  return faceCount >= MIN_FACE_PIXEL_COUNT && alteredCount > MAX_ALTERED_FRACTION * faceCount;
}
