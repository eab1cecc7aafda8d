import { smoothClosedCurve } from '../../../imaging/curves';
import type { Point } from '../../../imaging/geometry';
import { computePlane, type Plane } from '../../../imaging/image';
import { clamp, smoothstep } from '../../../imaging/math';
import { getDistanceToMask, rasterizePolygons } from '../../../imaging/morphology';
import { multiplyPlanes, smoothstepPlane } from '../../../imaging/planeArithmetic';
import { FACE_OUTLINE } from '../../../vision/faceLandmarks';
import { type Face, getLandmarks } from '../../../vision/faceMesh';
import { type HeadFrame, projectToImage } from '../../../vision/headFrame';
import type { Subject } from '../../subject';
import type { Head } from '../head';
import { getSkullOutline } from '../skullProjection';
import { type BodyShape, estimateBodyShape } from './bodyShape';

/** Ears lie between these heights in head space. */
const EAR_RANGE_CM = { bottom: -4, top: 4.6 };
export const EAR_DEPTH_CM = -3.6;
const MAX_PROTRUSION_CM = 3;
/** Hair is removed generously: a leftover is more visible than an unneeded fill. */
const MIN_REMOVED_PROBABILITY = 0.3;

/** What is kept, removed and rebuilt. The planes have the size of the reduced subject. */
export interface Layout extends BodyShape {
  /** The bald head without its ears. */
  headShape: Plane;
  /** The face, ears, beard and glasses that stay. */
  keptHead: Plane;
  /** The distance to the nearest pixel that is removed. */
  removalDistanceCm: Plane;

  /** The person without hair, from 0 to 1. */
  silhouette: Plane;
}

function getFaceOutline(face: Face): Point[] {
  return smoothClosedCurve(getLandmarks(face, FACE_OUTLINE));
}

export function rasterizeFaceShape({ image, face }: Subject): Plane {
  return rasterizePolygons(image, [getFaceOutline(face)]);
}

/** Returns the mask of the bald head without its ears. */
export function rasterizeHeadShape({ image, face, masks }: Subject, head: Head): Plane {
  const outlines = [getSkullOutline(head), getFaceOutline(face)];
  return multiplyPlanes(
    rasterizePolygons(image, outlines),
    smoothstepPlane(0.6, 0.3, masks.background),
  );
}

/** Returns the area just outside the head in which skin is removed: a larger scalp, and the ears unless kept. */
function getProtrusionMask(headShape: Plane, frame: HeadFrame, keepsEars: boolean): Plane {
  const headDistance = getDistanceToMask(headShape);
  const earCenter = projectToImage(frame, [0, 0, EAR_DEPTH_CM]);
  const minRemovedHeightCm = keepsEars ? EAR_RANGE_CM.top : EAR_RANGE_CM.bottom;
  return computePlane(headShape, (index, x, y) => {
    const heightCm =
      ((x - earCenter.x) * frame.yAxis[0] - (y - earCenter.y) * frame.yAxis[1]) / frame.pixelsPerCm;
    const distanceCm = headDistance.data[index] / frame.pixelsPerCm;
    return distanceCm < MAX_PROTRUSION_CM
      ? smoothstep(0.1, 0.35, distanceCm) * smoothstep(0, 1, heightCm - minRemovedHeightCm)
      : 0;
  });
}

/** `subject` is reduced. Hanging hair replaces the ears, which would otherwise stick out of it. */
export function createLayout(subject: Subject, head: Head, keepsEars: boolean): Layout {
  const { masks, frame } = subject;
  const headShape = rasterizeHeadShape(subject, head);
  const protrusion = getProtrusionMask(headShape, frame, keepsEars);
  const keptHead = computePlane(
    headShape,
    index =>
      clamp(masks.faceSkin.data[index] + masks.accessories.data[index] ** 3) *
      (1 - protrusion.data[index]),
  );
  const removed = computePlane(
    headShape,
    index => masks.hair.data[index] + protrusion.data[index] * (1 - masks.background.data[index]),
  );
  const removalDistancePx = getDistanceToMask(removed, MIN_REMOVED_PROBABILITY);
  const removalDistanceCm = computePlane(
    removed,
    index => removalDistancePx.data[index] / frame.pixelsPerCm,
  );
  const body = estimateBodyShape(subject, smoothstepPlane(0.9, 0.4, removalDistanceCm));
  const silhouette = computePlane(headShape, index =>
    clamp(
      Math.max(headShape.data[index], keptHead.data[index]) +
        body.bodyMask.data[index] * (1 - protrusion.data[index]),
    ),
  );
  return {
    headShape,
    keptHead,
    removalDistanceCm,
    ...body,
    silhouette,
  };
}
