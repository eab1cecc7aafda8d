import { blurPlane } from '../../imaging/blur';
import { computePlane, createPlane, type Plane, type Size } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import { addPlanes, smoothstepPlane } from '../../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../../imaging/pushPull';
import { resizePlane } from '../../imaging/resample';
import type { Face } from '../../vision/faceMesh';
import { projectToImage } from '../../vision/headFrame';
import type { Subject } from '../subject';
import { getScalpPosition, type Head, NECK_CENTER_CM } from './head';
import { EAR_DEPTH_CM, type Layout } from './plate/layout';
import { createSkullRaycaster } from './skullProjection';
import type { Occluder } from './strands/Strands';

/** Strands that only graze the cheek are hidden; they would show as detached spots. */
const CHEEK_CLEARANCE_CM = 1.3;
/** Roots lie on the scalp, so the skull hides only what is at least this far inside it. */
const SCALP_INSET_CM = 0.4;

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
      SCALP_INSET_CM * head.frame.pixelsPerCm;
    const cheekDepth = faceDepth.data[index] - CHEEK_CLEARANCE_CM * head.frame.pixelsPerCm;
    // The skull decides above the eyes and behind the temples; the face mesh decides elsewhere.
    const skullWeight = Math.max(
      smoothstep(-0.3, 0, direction[1]),
      smoothstep(0.35, 0.15, direction[2]),
    );
    return lerp(cheekDepth, skullDepth, skullWeight);
  });
}

/** `reduced`, `head` and `layout` share one scale; the occluder has `size`. */
export function createOccluder(
  reduced: Subject,
  head: Head,
  { silhouette, headShape, keptHead }: Layout,
  size: Size,
): Occluder {
  const depth = blurPlane(createDepthMap(reduced, head, addPlanes(headShape, keptHead)), 1);
  const scale = size.width / depth.width;
  return {
    // Eroded, because the silhouette's edge pixels contain background, which would outline dark hair.
    alpha: smoothstepPlane(0.55, 0.95, resizePlane(silhouette, size)),
    depth: resizePlane(
      computePlane(depth, index => depth.data[index] * scale),
      size,
    ),
  };
}
