import { mapValues, range } from 'es-toolkit';
import { ApiError } from '../../../../contract/errors';
import { type Box, getBoundingBox } from '../../imaging/geometry';
import { clamp } from '../../imaging/math';
import { cv, filterImage, filterPlane, type Mat, type Track } from '../../imaging/openCv';
import { invertMask, sumPlane, thresholdPlane } from '../../imaging/planeArithmetic';
import { cropPlane } from '../../imaging/resample';
import { transformFace } from '../../vision/faceMesh';
import { getHeadFrame } from '../../vision/headFrame';
import type { Subject } from '../subject';

/** The candidate sides of the square, from the preferred to the tightest. */
const SIDES_CM = range(43, 22, -1);
/** The head's origin sits this far down the square. */
const ORIGIN_V = 0.48;
/** The part of the head, from its origin, that must stay in the picture. */
const REQUIRED_EXTENT_CM = { side: 9, above: 11.5, below: 10 };
const MAX_CONTACT_CM = 0.6;

/** Whether the person is cut off by the photo's edge along `edge`, within the span of `square`. */
function isCutOff(
  { masks: { background }, frame }: Subject,
  square: Box,
  edge: 'left' | 'right' | 'top',
): boolean {
  const span = getBoundingBox(
    [
      { x: square.left, y: square.top },
      { x: square.left + square.width, y: square.top + square.height },
    ],
    0,
    background,
  );
  const strip =
    edge === 'top'
      ? { ...span, top: 0, height: 1 }
      : { ...span, left: edge === 'left' ? 0 : background.width - 1, width: 1 };
  return (
    sumPlane(thresholdPlane(invertMask(cropPlane(background, strip)), 0.5)) >
    MAX_CONTACT_CM * frame.pixelsPerCm
  );
}

/** Positions a square so that no cut edge of the person is inside it; returns null if it cannot be. */
function positionSquare(subject: Subject, sideCm: number): Box | null {
  const {
    image,
    frame: { origin, pixelsPerCm },
  } = subject;
  const sidePx = Math.round(sideCm * pixelsPerCm);
  const square = {
    left: Math.round(origin.x - sidePx / 2),
    top: Math.min(Math.round(origin.y - ORIGIN_V * sidePx), image.height - sidePx),
    width: sidePx,
    height: sidePx,
  };
  const minLeft = isCutOff(subject, square, 'left') ? 0 : -Infinity;
  const maxLeft = isCutOff(subject, square, 'right') ? image.width - sidePx : Infinity;
  if (minLeft > maxLeft) return null;
  square.left = clamp(square.left, minLeft, maxLeft);
  if (isCutOff(subject, square, 'top')) square.top = Math.max(0, square.top);
  const { side, above, below } = mapValues(REQUIRED_EXTENT_CM, extentCm => extentCm * pixelsPerCm);
  const containsHead =
    square.left <= origin.x - side &&
    square.left + sidePx >= origin.x + side &&
    square.top <= origin.y - above &&
    square.top + sidePx >= origin.y + below;
  return containsHead && square.top + sidePx <= image.height ? square : null;
}

/** Creates an OpenCV operation that resizes `box`, repeating the edge pixels where it exceeds the input. */
function createBoxResampler(
  { left, top, width, height }: Box,
  sizePx: number,
  interpolation: number,
): (input: Mat, output: Mat, track: Track) => void {
  return (input, output, track) => {
    const paddingPx = Math.max(0, -left, -top, left + width - input.cols);
    const padded = track(new cv.Mat());
    cv.copyMakeBorder(input, padded, paddingPx, 0, paddingPx, paddingPx, cv.BORDER_REPLICATE);
    const crop = track(padded.roi(new cv.Rect(left + paddingPx, top + paddingPx, width, height)));
    cv.resize(crop, output, new cv.Size(sizePx, sizePx), 0, 0, interpolation);
  };
}

/** Returns `subject` reframed as a square head-and-shoulders picture of `sizePx`. */
export function frameProfile(subject: Subject, sizePx: number): Subject {
  const square = SIDES_CM.map(sideCm => positionSquare(subject, sideCm)).find(
    candidate => candidate !== null,
  );
  if (!square) {
    throw new ApiError('framing_too_tight', 'photo has no room for a square around the head');
  }
  const face = transformFace(subject.face, square, sizePx / square.width);
  return {
    image: filterImage(subject.image, createBoxResampler(square, sizePx, cv.INTER_CUBIC)),
    face,
    frame: getHeadFrame(face),
    masks: mapValues(subject.masks, mask =>
      filterPlane(mask, createBoxResampler(square, sizePx, cv.INTER_LINEAR)),
    ),
  };
}
