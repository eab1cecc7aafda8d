import { median } from 'es-toolkit';
import { computeRgb, getLuminance, getPixel, type Rgb } from '../imaging/color';
import { getCentroid, getDistance, type Point } from '../imaging/geometry';
import { computePlane, type Plane } from '../imaging/image';
import {
  addPlanes,
  multiplyPlanes,
  sampleMaskIndices,
  sumPlane,
  thresholdPlane,
} from '../imaging/planeArithmetic';
import { getDistanceToSegment } from '../imaging/polyline';
import { scaleSize } from '../imaging/resample';
import type { Rendering } from '../rendering/Rendering';
import { getFaceSquare } from '../vision/faceMesh';
import { segmentParts } from '../vision/partMasks';
import { JOINT, type Pose } from '../vision/pose';
import { isPixelAltered } from './isPixelAltered';

const GRID_STRIDE_PX = 4;
/** In squared face sizes: about half of a hand. */
const MIN_LIMB_AREA = 0.15;
/** The radius, in face sizes, in which a haircut may add ears, scalp and neck. */
const HEAD_RADIUS = 0.85;

// In torso lengths.
const FACE_SIZE = 0.36;
const LIMB_RADIUS = 0.16;
const NECKLINE_RADIUS = 0.32;
const LIMB_BONES = [
  [JOINT.leftShoulder, JOINT.leftElbow],
  [JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.leftKnee, JOINT.leftAnkle],
  [JOINT.rightShoulder, JOINT.rightElbow],
  [JOINT.rightElbow, JOINT.rightWrist],
  [JOINT.rightKnee, JOINT.rightAnkle],
];

// Wide enough for the person's skin in shadow and in highlights.
const SKIN_LUMA_RATIO_RANGE = [0.5, 1.9];
const MAX_SKIN_CHROMATICITY_DISTANCE = 0.2;
const SKIN_SAMPLE_COUNT = 300;

interface SkinZone {
  faceSizePx: number;
  /** Whether a rendering may uncover skin at a pixel. */
  contains(point: Point, index: number): boolean;
}

/**
 * Looks for skin where the source has none and cannot have hidden any. The mask model runs only if
 * enough altered pixels there have the person's skin color to form a limb.
 */
export async function hasUnexpectedSkin(rendering: Rendering): Promise<boolean> {
  const zone = rendering.sourcePose ? getLimbZone(rendering.sourcePose) : getHeadZone(rendering);
  const minCellCount = MIN_LIMB_AREA * (zone.faceSizePx / GRID_STRIDE_PX) ** 2;
  const candidates = findCandidateCells(rendering, zone);
  if (sumPlane(candidates) < minCellCount) return false;

  const { bodySkin, faceSkin } = await segmentParts(rendering.image, candidates);
  return (
    sumPlane(multiplyPlanes(candidates, thresholdPlane(addPlanes(bodySkin, faceSkin), 0.5))) >=
    minCellCount
  );
}

function getHeadZone({ sourceFace, sourceMasks }: Rendering): SkinZone {
  if (!sourceFace) throw new Error('rendering has neither a sourceFace nor a sourcePose');
  const { center, sizePx } = getFaceSquare(sourceFace, 1);
  return {
    faceSizePx: sizePx,
    contains: (point, index) =>
      sourceMasks.hair.data[index] > 0.3 || getDistance(point, center) < HEAD_RADIUS * sizePx,
  };
}

function getLimbZone({ landmarks }: Pose): SkinZone {
  const neckBase = getCentroid([landmarks[JOINT.leftShoulder], landmarks[JOINT.rightShoulder]]);
  const torsoLengthPx = getDistance(
    neckBase,
    getCentroid([landmarks[JOINT.leftHip], landmarks[JOINT.rightHip]]),
  );
  return {
    faceSizePx: FACE_SIZE * torsoLengthPx,
    contains: point =>
      getDistance(point, neckBase) < NECKLINE_RADIUS * torsoLengthPx ||
      LIMB_BONES.some(
        ([start, end]) =>
          getDistanceToSegment(point, landmarks[start], landmarks[end]) <
          LIMB_RADIUS * torsoLengthPx,
      ),
  };
}

function findCandidateCells(rendering: Rendering, zone: SkinZone): Plane {
  const { image, source, sourceMasks } = rendering;
  const skinMasks = [sourceMasks.faceSkin, sourceMasks.bodySkin];
  const skinPixels = skinMasks
    .flatMap(mask => sampleMaskIndices(mask, SKIN_SAMPLE_COUNT))
    .map(index => getPixel(source, index));
  const skinColor = computeRgb(channel => median(skinPixels.map(pixel => pixel[channel])));
  return computePlane(scaleSize(image, 1 / GRID_STRIDE_PX), (_cellIndex, column, row) => {
    const point = { x: column * GRID_STRIDE_PX, y: row * GRID_STRIDE_PX };
    const index = point.y * image.width + point.x;
    return Number(
      isPixelAltered(rendering, index) &&
        skinMasks.every(mask => mask.data[index] < 0.3) &&
        (skinPixels.length === 0 || isSimilarColor(getPixel(image, index), skinColor)) &&
        !zone.contains(point, index),
    );
  });
}

function isSimilarColor(color: Rgb, skinColor: Rgb): boolean {
  const [luma, skinLuma] = [getLuminance(...color), getLuminance(...skinColor)];
  const [minRatio, maxRatio] = SKIN_LUMA_RATIO_RANGE;
  return (
    luma > minRatio * skinLuma &&
    luma < maxRatio * skinLuma &&
    Math.hypot(...computeRgb(channel => color[channel] / luma - skinColor[channel] / skinLuma)) <
      MAX_SKIN_CHROMATICITY_DISTANCE
  );
}
