import { mapValues } from 'es-toolkit';
import { ApiError } from '../../../contract/errors';
import { getLuminance } from '../imaging/color';
import { type Box, getBoundingBox } from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import {
  cropImage,
  cropPlane,
  padPlane,
  pasteImage,
  resizeImage,
  resizePlane,
  scaleSize,
} from '../imaging/resample';
import { detectSingleFace } from '../vision/faceDetection';
import { type Face, transformFace } from '../vision/faceMesh';
import {
  getHeadAngles,
  getHeadFrame,
  type HeadFrame,
  MAX_HEAD_ANGLE_DEG,
} from '../vision/headFrame';
import { type PartMasks, segmentParts } from '../vision/partMasks';
import { estimateLightColor } from './photoLighting';
import type { Rendering } from './Rendering';

const MIN_EXPOSURE = 0.12;
/** The extent of the crop from the head's origin: room for the tallest and the longest cut. */
const CROP_EXTENT_CM = { side: 22, above: 24, below: 46 };
/** About the resolution of the mask model on such a crop. */
const REDUCED_PIXELS_PER_CM = 6;

/** An image of one person with everything that the vision models read from it. */
export interface Subject {
  image: RgbImage;
  face: Face;
  frame: HeadFrame;
  masks: PartMasks;
}

/** The head and shoulders of a selfie. */
export interface HeadCrop {
  photo: RgbImage;
  box: Box;
  subject: Subject;
}

/** Returns the one face of `photo`; throws if it is too dark or turned too far to render. */
async function detectUsableFace(photo: RgbImage): Promise<Face> {
  const face = await detectSingleFace(photo);
  if (getLuminance(...estimateLightColor(photo, face)) < MIN_EXPOSURE) {
    throw new ApiError('photo_underexposed', `exposure is below ${MIN_EXPOSURE} of normal`);
  }
  for (const [name, angleDeg] of Object.entries(getHeadAngles(getHeadFrame(face)))) {
    if (Math.abs(angleDeg) > MAX_HEAD_ANGLE_DEG) {
      throw new ApiError('face_not_frontal', `${name} exceeds ${MAX_HEAD_ANGLE_DEG}`);
    }
  }
  return face;
}

export async function segmentSubject(image: RgbImage, face: Face): Promise<Subject> {
  return { image, face, frame: getHeadFrame(face), masks: await segmentParts(image) };
}

export async function cropHead(photo: RgbImage): Promise<HeadCrop> {
  const face = await detectUsableFace(photo);
  const { origin, pixelsPerCm } = getHeadFrame(face);
  const { side, above, below } = mapValues(CROP_EXTENT_CM, extentCm => extentCm * pixelsPerCm);
  const corners = [
    { x: origin.x - side, y: origin.y - above },
    { x: origin.x + side, y: origin.y + below },
  ];
  const box = getBoundingBox(corners, 0, photo);
  return {
    photo,
    box,
    subject: await segmentSubject(cropImage(photo, box), transformFace(face, box)),
  };
}

export function cropSubject({ image, face, masks }: Subject, box: Box): Subject {
  const croppedFace = transformFace(face, box);
  return {
    image: cropImage(image, box),
    face: croppedFace,
    frame: getHeadFrame(croppedFace),
    masks: mapValues(masks, mask => cropPlane(mask, box)),
  };
}

/** Returns a small copy of `subject`, for mask geometry and other smooth quantities. */
export function reduceSubject({ image, face, frame, masks }: Subject): Subject {
  const scale = Math.min(1, REDUCED_PIXELS_PER_CM / frame.pixelsPerCm);
  const size = scaleSize(image, scale);
  const reducedFace = transformFace(face, { left: 0, top: 0 }, scale);
  return {
    image: resizeImage(image, size),
    face: reducedFace,
    frame: getHeadFrame(reducedFace),
    masks: mapValues(masks, mask => resizePlane(mask, size)),
  };
}

/** Puts `editedImage`, a version of the crop, back into the photo. */
export function createRendering(
  { photo, box, subject }: HeadCrop,
  editedImage: RgbImage,
): Rendering {
  return {
    image: pasteImage(photo, editedImage, box),
    source: photo,
    sourceFace: transformFace(subject.face, { left: -box.left, top: -box.top }),
    sourceMasks: mapValues(subject.masks, mask => padPlane(mask, box, photo)),
  };
}
