import { range } from 'es-toolkit';
import {
  getAngleRad,
  getDistance,
  getEnclosingSquare,
  mapSquarePoint,
  type Point,
  type RotatedSquare,
} from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import { extractSquare } from '../imaging/resample';
import { defineAnchorDetector } from './anchorDetector';
import { applySigmoid, defineLiteRtModel } from './liteRtModel';

const INPUT_SIZE_PX = 256;
const LANDMARK_COUNT = 33;
/** The landmarks, two alignment points and four unused points. */
const OUTPUT_POINT_COUNT = 39;
const VALUES_PER_POINT = 5;
const CROP_SCALE = 1.25;
const MIN_PRESENCE = 0.5;

/** Indices into `Pose.landmarks`. "Left" and "right" are the image's sides for a person who faces the camera. */
export const JOINT = {
  nose: 0,
  leftShoulder: 12,
  rightShoulder: 11,
  leftElbow: 14,
  rightElbow: 13,
  leftWrist: 16,
  rightWrist: 15,
  leftIndexFinger: 20,
  rightIndexFinger: 19,
  leftHip: 24,
  rightHip: 23,
  leftKnee: 26,
  rightKnee: 25,
  leftAnkle: 28,
  rightAnkle: 27,
} as const;

/** In image pixels; a joint outside the frame is extrapolated and has a low `visibility`. */
export interface PoseLandmark extends Point {
  visibility: number;
}

export interface Pose {
  landmarks: PoseLandmark[];
  /** The crop for a further `fitPose` pass on this person. */
  square: RotatedSquare;
}

const detectPeople = defineAnchorDetector({
  fileName: 'pose_detection.tflite',
  inputSizePx: 224,
  anchorGrids: [
    { cellCount: 28, anchorsPerCell: 2 },
    { cellCount: 14, anchorsPerCell: 2 },
    { cellCount: 7, anchorsPerCell: 6 },
  ],
  minScore: 0.5,
});

const runPoseModel = defineLiteRtModel({ fileName: 'pose_landmark_full.tflite', blackLevel: 0 });

function getBodySquare(hipCenter: Point, pointAboveHead: Point): RotatedSquare {
  return {
    center: hipCenter,
    sizePx: 2 * CROP_SCALE * getDistance(hipCenter, pointAboveHead),
    angleRad: getAngleRad(hipCenter, pointAboveHead) + Math.PI / 2,
  };
}

/** Runs one pass of the pose model on a square centered on the hips; returns null without a person. */
export async function fitPose(image: RgbImage, square: RotatedSquare): Promise<Pose | null> {
  const outputs = await runPoseModel(extractSquare(image, square, INPUT_SIZE_PX));
  const presence = outputs.find(output => output.length === 1);
  const values = outputs.find(output => output.length === OUTPUT_POINT_COUNT * VALUES_PER_POINT);
  if (!presence || !values) throw new Error('pose model returned no presence or landmark tensor');
  if (presence[0] < MIN_PRESENCE) return null;
  const points = range(0, values.length, VALUES_PER_POINT).map(offset => ({
    ...mapSquarePoint(square, values[offset] / INPUT_SIZE_PX, values[offset + 1] / INPUT_SIZE_PX),
    visibility: applySigmoid(values[offset + 3]),
  }));
  return {
    landmarks: points.slice(0, LANDMARK_COUNT),
    square: getBodySquare(points[LANDMARK_COUNT], points[LANDMARK_COUNT + 1]),
  };
}

/** Returns the pose of the most prominent person, or null. The detector needs a visible head. */
export async function detectPose(image: RgbImage): Promise<Pose | null> {
  const [person] = await detectPeople(image, getEnclosingSquare(image));
  return person ? fitPose(image, getBodySquare(person.keypoints[0], person.keypoints[1])) : null;
}

export function translatePose({ landmarks, square }: Pose, deltaX: number, deltaY: number): Pose {
  const translate = ({ x, y }: Point): Point => ({ x: x + deltaX, y: y + deltaY });
  return {
    landmarks: landmarks.map(landmark => ({ ...landmark, ...translate(landmark) })),
    square: { ...square, center: translate(square.center) },
  };
}
