import { vec3 } from 'gl-matrix';
import { getDistance } from '../../functions/src/imaging/geometry';
import {
  createImage,
  createPlane,
  type RgbImage,
  type Size,
} from '../../functions/src/imaging/image';
import { clamp, smoothstep } from '../../functions/src/imaging/math';
import { createVector, movePoint, type Vector3 } from '../../functions/src/imaging/vector';
import {
  AVERAGE_SKULL_RADII_CM,
  getAverageHairlineRad,
  getViewAxis,
  HAIRLINE_AZIMUTHS_RAD,
  type Head,
  NECK_CENTER_CM,
  SKULL_CENTER_CM,
} from '../../functions/src/rendering/haircut/head';
import type { Occluder } from '../../functions/src/rendering/haircut/strands/Strands';
import {
  convertToHeadSpace,
  type HeadFrame,
  projectToImage,
} from '../../functions/src/vision/headFrame';

const PIXELS_PER_CM = 20;
const SIZE: Size = { width: 36 * PIXELS_PER_CM, height: 45 * PIXELS_PER_CM };
const YAW_RAD = 0.24;
const CAMERA_DISTANCE_CM = 14;
const MAX_RAY_LENGTH_CM = 30;
const SURFACE_TOLERANCE_CM = 0.02;
/** sRGB levels. The mannequin is a gray that resembles no skin tone. */
const SURFACE_COLOR = [226, 221, 217];
const BACKDROP_COLOR = [138, 134, 137];

/** Ellipsoids of the right half, each joined to the previous ones over `blendCm`. */
const PARTS: { centerCm: Vector3; radiiCm: Vector3; blendCm: number }[] = [
  { centerCm: SKULL_CENTER_CM, radiiCm: [7.6, 8.8, 9.7], blendCm: 0.1 },
  { centerCm: [0, -0.8, -0.6], radiiCm: [6.6, 7.3, 6.3], blendCm: 1 },
  { centerCm: [0, -6.6, 2.8], radiiCm: [2.3, 2, 2.2], blendCm: 2.5 },
  { centerCm: [0, 1.2, 5.6], radiiCm: [0.6, 2.6, 1.3], blendCm: 0.9 },
  { centerCm: [0, -0.7, 6.2], radiiCm: [1.2, 0.8, 1.2], blendCm: 0.8 },
  { centerCm: [0, -3.3, 4.8], radiiCm: [2.1, 0.4, 1.05], blendCm: 0.4 },
  { centerCm: [0, -4.05, 4.6], radiiCm: [1.8, 0.45, 1.05], blendCm: 0.2 },
  { centerCm: [7.7, 0.5, -3], radiiCm: [0.8, 2.7, 1.5], blendCm: 0.3 },
  { centerCm: [0, -9, -3.6], radiiCm: [4.7, 13, 4.8], blendCm: 0.6 },
  { centerCm: [0, -27, -4], radiiCm: [21, 12, 9], blendCm: 4.5 },
];

const FRAME: HeadFrame = {
  origin: { x: SIZE.width / 2 + 0.6 * PIXELS_PER_CM, y: 21 * PIXELS_PER_CM, z: 0 },
  pixelsPerCm: PIXELS_PER_CM,
  xAxis: [Math.cos(YAW_RAD), 0, -Math.sin(YAW_RAD)],
  yAxis: [0, 1, 0],
  zAxis: [Math.sin(YAW_RAD), 0, Math.cos(YAW_RAD)],
};

export const MANNEQUIN_HEAD: Head = {
  frame: FRAME,
  skullRadiiCm: AVERAGE_SKULL_RADII_CM,
  hairlineRad: HAIRLINE_AZIMUTHS_RAD.map(getAverageHairlineRad),
  browHeightCm: 5.6,
};

/** The signed distance to the smooth union of PARTS. */
function getSurfaceDistanceCm([x, y, z]: Vector3): number {
  return PARTS.reduce((distanceCm, { centerCm, radiiCm, blendCm }) => {
    const scaled = vec3.divide(
      createVector(),
      vec3.subtract(createVector(), [Math.abs(x), y, z], centerCm),
      radiiCm,
    );
    const radius = vec3.length(scaled);
    const estimateCm = (radius * (radius - 1)) / vec3.length(vec3.divide(scaled, scaled, radiiCm));
    // The estimate is too small far from a flat ellipsoid, where its bounding sphere is more exact.
    const partDistanceCm = Math.max(
      estimateCm,
      vec3.distance([Math.abs(x), y, z], centerCm) - Math.max(...radiiCm),
    );
    const overlap = Math.max(0, 1 - Math.abs(distanceCm - partDistanceCm) / blendCm);
    return Math.min(distanceCm, partDistanceCm) - (overlap * overlap * blendCm) / 4;
  }, Infinity);
}

/** Sphere tracing. */
function findSurfacePoint(x: number, y: number): Vector3 | null {
  const start = convertToHeadSpace(FRAME, { x, y, z: -CAMERA_DISTANCE_CM * PIXELS_PER_CM });
  for (let lengthCm = 0; lengthCm < MAX_RAY_LENGTH_CM;) {
    const point = movePoint(start, getViewAxis(FRAME, 2), -lengthCm);
    const distanceCm = getSurfaceDistanceCm(point);
    if (distanceCm < SURFACE_TOLERANCE_CM) return point;
    lengthCm += distanceCm;
  }
  return null;
}

function getSurfaceBrightness(point: Vector3): number {
  const axes: Vector3[] = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  const normal = createVector();
  vec3.normalize(
    normal,
    axes.map(
      axis => getSurfaceDistanceCm(movePoint(point, axis, 0.05)) - getSurfaceDistanceCm(point),
    ),
  );
  const toLight: Vector3 = [-0.5, 0.55, 0.67];
  const openness = clamp(
    getSurfaceDistanceCm(movePoint(movePoint(point, normal, 2), toLight, 1.5)) / 2.6,
  );
  return 0.5 + 0.28 * smoothstep(-0.3, 1.1, vec3.dot(normal, toLight)) + 0.22 * openness;
}

export function drawMannequin(): { image: RgbImage; occluder: Occluder } {
  const image = createImage(SIZE);
  const [alpha, depth] = [createPlane(SIZE), createPlane(SIZE)];
  const bodyDepth = projectToImage(FRAME, NECK_CENTER_CM).z;
  for (let index = 0; index < alpha.data.length; index++) {
    const [x, y] = [index % SIZE.width, Math.floor(index / SIZE.width)];
    const point = findSurfacePoint(x, y);
    const vignette = 1.08 - (0.4 * getDistance({ x, y }, FRAME.origin)) / SIZE.width;
    const brightness = point ? getSurfaceBrightness(point) : vignette;
    image.data.set(
      (point ? SURFACE_COLOR : BACKDROP_COLOR).map(level => level * brightness),
      index * 3,
    );
    if (!point) continue;
    const isBody = point[1] < -9 || (point[1] < -5 && point[2] < 0.5);
    alpha.data[index] = 1;
    depth.data[index] = isBody ? bodyDepth : projectToImage(FRAME, point).z + 0.4 * PIXELS_PER_CM;
  }
  return { image, occluder: { alpha, depth } };
}
