import { blurPlane } from '../../../imaging/blur';
import { smoothClosedCurve } from '../../../imaging/curves';
import type { Point } from '../../../imaging/geometry';
import { computePlane, createPlane, type Plane } from '../../../imaging/image';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { getDistanceToMask, rasterizePolygons } from '../../../imaging/morphology';
import { multiplyPlanes, smoothstepPlane } from '../../../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../../../imaging/pushPull';
import { resizePlane } from '../../../imaging/resample';
import { FACE_OUTLINE } from '../../../vision/faceLandmarks';
import { type Face, getLandmarks } from '../../../vision/faceMesh';
import { projectToImage } from '../../../vision/headFrame';
import type { Subject } from '../../subject';
import { getScalpPosition, type Head, NECK_CENTER_CM } from '../head';
import { createSkullRaycaster, getSkullOutline } from '../skullProjection';
import type { Occluder } from '../strands/Strands';
import { type BodyShape, estimateBodyShape } from './bodyShape';

/** Ears lie between these heights in head space. */
const EAR_RANGE_CM = { bottom: -4, top: 4.6 };
/** Strands that only graze the cheek are hidden; they would show as detached spots. */
const CHEEK_CLEARANCE_CM = 1.3;
const EAR_DEPTH_CM = -3.6;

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
  /** In pixels of the reduced subject. */
  depth: Plane;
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

function interpolateFaceDepth(face: Face, head: Head, size: Plane): Plane {
  const earPoints = [-1, 1].flatMap(side =>
    [-2, 0, 2, 4].map(y =>
      projectToImage(head.frame, [side * (head.skullRadiiCm[0] + 1), y, EAR_DEPTH_CM]),
    ),
  );
  const [depths, known] = [createPlane(size), createPlane(size)];
  for (const { x, y, z } of [...face.landmarks, ...earPoints]) {
    const index =
      clamp(Math.round(y), 0, size.height - 1) * size.width +
      clamp(Math.round(x), 0, size.width - 1);
    depths.data[index] = z;
    known.data[index] = head.frame.pixelsPerCm ** 2;
  }
  return extrapolateLocalMean([depths], known, 0.6 * head.frame.pixelsPerCm)[0];
}

function createDepthMap({ face }: Subject, head: Head, headMask: Plane): Plane {
  const faceDepth = interpolateFaceDepth(face, head, headMask);
  const castRay = createSkullRaycaster(head);
  const bodyDepth = projectToImage(head.frame, NECK_CENTER_CM).z;
  return computePlane(headMask, (index, x, y) => {
    if (headMask.data[index] < 0.3) return bodyDepth;
    const direction = castRay(x, y);
    if (!direction) return Math.min(faceDepth.data[index], bodyDepth);
    const skullDepth =
      projectToImage(head.frame, getScalpPosition(head, direction)).z +
      0.4 * head.frame.pixelsPerCm;
    return lerp(
      faceDepth.data[index] - CHEEK_CLEARANCE_CM * head.frame.pixelsPerCm,
      skullDepth,
      Math.max(smoothstep(-0.3, 0, direction[1]), smoothstep(0.35, 0.15, direction[2])),
    );
  });
}

/** `subject` is reduced. Hanging hair replaces the ears, which would otherwise stick out of it. */
export function createLayout(subject: Subject, head: Head, keepsEars: boolean): Layout {
  const { masks, frame } = subject;
  const headShape = rasterizeHeadShape(subject, head);
  const headDistance = getDistanceToMask(headShape);
  const earCenter = projectToImage(frame, [0, 0, EAR_DEPTH_CM]);
  const minRemovedHeightCm = keepsEars ? EAR_RANGE_CM.top : EAR_RANGE_CM.bottom;
  const protrusion = computePlane(headShape, (index, x, y) => {
    const heightCm =
      ((x - earCenter.x) * frame.yAxis[0] - (y - earCenter.y) * frame.yAxis[1]) / frame.pixelsPerCm;
    const distanceCm = headDistance.data[index] / frame.pixelsPerCm;
    return distanceCm < 3
      ? smoothstep(0.1, 0.35, distanceCm) * smoothstep(0, 1, heightCm - minRemovedHeightCm)
      : 0;
  });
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
  const removalDistancePx = getDistanceToMask(removed, 0.3);
  const removalDistanceCm = computePlane(
    removed,
    index => removalDistancePx.data[index] / frame.pixelsPerCm,
  );
  const body = estimateBodyShape(subject, smoothstepPlane(0.9, 0.4, removalDistanceCm));
  const headMask = computePlane(headShape, index =>
    Math.max(headShape.data[index], keptHead.data[index]),
  );
  const silhouette = computePlane(headShape, index =>
    clamp(headMask.data[index] + body.bodyMask.data[index] * (1 - protrusion.data[index])),
  );
  return {
    headShape,
    keptHead,
    removalDistanceCm,
    ...body,
    silhouette,
    depth: blurPlane(createDepthMap(subject, head, headMask), 1),
  };
}

export function createOccluder({ silhouette, depth }: Layout, { image }: Subject): Occluder {
  const scale = image.width / depth.width;
  return {
    // Eroded, because the silhouette's edge pixels contain background, which would outline dark hair.
    alpha: smoothstepPlane(0.55, 0.95, resizePlane(silhouette, image)),
    depth: resizePlane(
      computePlane(depth, index => depth.data[index] * scale),
      image,
    ),
  };
}
