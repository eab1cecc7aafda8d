import { mapValues } from 'es-toolkit';
import type { SelfieAnalysis } from '../../../contract/analyze';
import { ApiError } from '../../../contract/errors';
import {
  getBoundingBox,
  getEnclosingSquare,
  lerpPoint,
  mapSquarePoint,
  type Point,
  type RotatedSquare,
} from '../imaging/geometry';
import { computePlane, type Plane, type RgbImage, samplePlane, type Size } from '../imaging/image';
import { multiplyPlanes } from '../imaging/planeArithmetic';
import { extractSquare, mirrorImage } from '../imaging/resample';
import { detectSingleFace } from '../vision/faceDetection';
import { LANDMARK } from '../vision/faceLandmarks';
import { type Face, fitFaceMesh, getFaceSquare, MESH_CROP_SCALE } from '../vision/faceMesh';
import { MASK_MODEL_SIZE, type PartMasks, segmentParts } from '../vision/partMasks';

/** Image pixels for each mask pixel. */
export const MASK_STRIDE = 3;

const PORTRAIT_SIZE_PX = MASK_STRIDE * MASK_MODEL_SIZE.width;
/** The side of the portrait in face sizes; it takes in the hair and the neckline. */
const PORTRAIT_SCALE = 2.2;
/** A typical hairline, in mesh heights above the chin. */
const HAIRLINE_LEVEL = 1.1;
const ORIENTATION_SAMPLE_STRIDE_PX = 3;

/** A square crop with the face centered and the eyes level. Every measurement starts from it. */
export interface Portrait {
  image: RgbImage;
  face: Face;
  /** A second, independent fit on the mirror image; averaging the two halves the mesh's noise. */
  mirroredFace: Face;
  /** At 1 / MASK_STRIDE of the image's resolution, and 0 outside the photo. */
  masks: PartMasks;
  /** The face's size as a fraction of the photo's diagonal. */
  faceSizeFraction: number;
  faceBounds: SelfieAnalysis['faceBounds'];
}

/** Throws `no_face` or `multiple_faces` unless `photo` shows one face. */
export async function createPortrait(photo: RgbImage): Promise<Portrait> {
  // Front cameras differ in whether they mirror, and the models are not symmetric.
  const isMirrored = isBrighterOnLeft(photo);
  const orientedPhoto = isMirrored ? mirrorImage(photo) : photo;
  const detectedFace = await detectSingleFace(orientedPhoto);
  const square = getFaceSquare(detectedFace, PORTRAIT_SCALE);
  const image = extractSquare(orientedPhoto, square, PORTRAIT_SIZE_PX, 'replicate');
  const photoMask = getPhotoMask(square, photo);
  return {
    image,
    face: await fitCenteredFace(image),
    mirroredFace: await fitCenteredFace(mirrorImage(image)),
    masks: mapValues(await segmentParts(image, MASK_MODEL_SIZE), mask =>
      multiplyPlanes(mask, photoMask),
    ),
    faceSizeFraction: square.sizePx / PORTRAIT_SCALE / Math.hypot(photo.width, photo.height),
    faceBounds: getFaceBounds(detectedFace, photo, isMirrored),
  };
}

/** Returns the value of one of a portrait's masks at a point of its image. */
export function sampleMask(mask: Plane, { x, y }: Point): number {
  return samplePlane(mask, (x + 0.5) / MASK_STRIDE - 0.5, (y + 0.5) / MASK_STRIDE - 0.5);
}

function getFaceBounds(
  { landmarks }: Face,
  photo: Size,
  isMirrored: boolean,
): Portrait['faceBounds'] {
  const hairline = lerpPoint(
    landmarks[LANDMARK.chin],
    landmarks[LANDMARK.foreheadTop],
    HAIRLINE_LEVEL,
  );
  const { left, top, width, height } = getBoundingBox([...landmarks, hairline], 0, photo);
  return {
    x: (isMirrored ? photo.width - left - width : left) / photo.width,
    y: top / photo.height,
    width: width / photo.width,
    height: height / photo.height,
  };
}

function isBrighterOnLeft({ width, height, data }: RgbImage): boolean {
  let greenDifference = 0;
  for (let y = 0; y < height; y += ORIENTATION_SAMPLE_STRIDE_PX) {
    for (let x = 0; x < width / 2; x += ORIENTATION_SAMPLE_STRIDE_PX) {
      greenDifference += data[(y * width + x) * 3 + 1] - data[((y + 1) * width - 1 - x) * 3 + 1];
    }
  }
  return greenDifference > 0;
}

async function fitCenteredFace(image: RgbImage): Promise<Face> {
  const sizePx = (PORTRAIT_SIZE_PX * MESH_CROP_SCALE) / PORTRAIT_SCALE;
  const face = await fitFaceMesh(image, { ...getEnclosingSquare(image), sizePx });
  if (!face) throw new ApiError('no_face', 'the face mesh does not fit the detected face');
  return face;
}

function getPhotoMask(square: RotatedSquare, { width, height }: Size): Plane {
  return computePlane(MASK_MODEL_SIZE, (_index, column, row) => {
    const { x, y } = mapSquarePoint(
      square,
      column / MASK_MODEL_SIZE.width,
      row / MASK_MODEL_SIZE.height,
    );
    return Number(x >= 0 && x < width && y >= 0 && y < height);
  });
}
