import { ApiError } from '../../../contract/errors';
import {
  getAngleRad,
  getEnclosingSquare,
  mapSquarePoint,
  type RotatedSquare,
} from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import { defineAnchorDetector, type Detection, suppressOverlaps } from './anchorDetector';
import { type Face, fitFaceMesh, getFaceSquare, MESH_CROP_SCALE } from './faceMesh';

const MIN_DETECTION_SCORE = 0.5;
const MAX_CANDIDATE_COUNT = 6;
const TILE_CENTERS = [0.3, 0.7];
const TILE_SCALE = 0.6;
/** A face below this fraction of the largest face's size belongs to a bystander or a picture. */
const MIN_RELATIVE_FACE_SIZE = 0.25;

const detectFullRange = defineAnchorDetector({
  fileName: 'face_detection_full_range.tflite',
  inputSizePx: 192,
  anchorGrids: [{ cellCount: 48, anchorsPerCell: 1 }],
  minScore: MIN_DETECTION_SCORE,
});

const detectShortRange = defineAnchorDetector({
  fileName: 'face_detection_short_range.tflite',
  inputSizePx: 128,
  anchorGrids: [
    { cellCount: 16, anchorsPerCell: 2 },
    { cellCount: 8, anchorsPerCell: 6 },
  ],
  minScore: MIN_DETECTION_SCORE,
});

async function detectInTiles(image: RgbImage, square: RotatedSquare): Promise<Detection[]> {
  const detections: Detection[] = [];
  for (const v of TILE_CENTERS) {
    for (const u of TILE_CENTERS) {
      const tile = {
        center: mapSquarePoint(square, u, v),
        sizePx: square.sizePx * TILE_SCALE,
        angleRad: 0,
      };
      detections.push(...(await detectFullRange(image, tile)));
    }
  }
  return suppressOverlaps(detections);
}

/** Fits the mesh twice: the first pass centers the crop of the second. */
async function confirmFace(
  image: RgbImage,
  { center, sizePx, keypoints }: Detection,
): Promise<Face | null> {
  const angleRad = getAngleRad(keypoints[0], keypoints[1]);
  const firstFit = await fitFaceMesh(image, { center, sizePx: sizePx * MESH_CROP_SCALE, angleRad });
  return firstFit && fitFaceMesh(image, getFaceSquare(firstFit, MESH_CROP_SCALE));
}

function getFaceSizePx(face: Face): number {
  return getFaceSquare(face, 1).sizePx;
}

/** Returns the faces in `image`, largest first. Each detector runs only if the previous found none. */
export async function detectFaces(image: RgbImage): Promise<Face[]> {
  for (const detect of [detectFullRange, detectShortRange, detectInTiles]) {
    const detections = await detect(image, getEnclosingSquare(image));
    const faces: Face[] = [];
    for (const detection of detections.slice(0, MAX_CANDIDATE_COUNT)) {
      const face = await confirmFace(image, detection);
      if (face) faces.push(face);
    }
    if (faces.length > 0) {
      return faces.sort((first, second) => getFaceSizePx(second) - getFaceSizePx(first));
    }
  }
  return [];
}

/** Returns the one face of a selfie; throws `no_face` or `multiple_faces` otherwise. */
export async function detectSingleFace(image: RgbImage): Promise<Face> {
  const faces = await detectFaces(image);
  if (faces.length === 0) throw new ApiError('no_face', 'photo contains no face');
  const minSizePx = MIN_RELATIVE_FACE_SIZE * getFaceSizePx(faces[0]);
  const faceCount = faces.filter(face => getFaceSizePx(face) >= minSizePx).length;
  if (faceCount > 1) {
    throw new ApiError('multiple_faces', `photo contains ${faceCount} faces; expected 1`);
  }
  return faces[0];
}
