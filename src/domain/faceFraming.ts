export interface DetectedFace {
  /** The face's width divided by the short side of the frame. */
  sizeRatio: number;
  yawDegrees: number;
  pitchDegrees: number;
}

export type FramingHint = 'noFace' | 'severalFaces' | 'tooFar' | 'tooClose' | 'turned' | 'ready';

const SIZE_RATIO_RANGES = {
  selfie: { min: 0.28, max: 0.7 },
  headAndShoulders: { min: 0.18, max: 0.42 },
};
const MAX_TURN_DEGREES = 15;
/** A face below this fraction of the largest face's size belongs to the background. */
const MIN_SUBJECT_FRACTION = 0.4;

/** Returns `faces` without those in the background, such as passers-by and posters. */
export function getSubjectFaces<Face extends DetectedFace>(faces: Face[]): Face[] {
  const largestSizeRatio = Math.max(...faces.map(face => face.sizeRatio));
  return faces.filter(face => face.sizeRatio >= MIN_SUBJECT_FRACTION * largestSizeRatio);
}

export function getFramingHint(
  faces: DetectedFace[],
  framing: keyof typeof SIZE_RATIO_RANGES,
): FramingHint {
  const [face, secondFace] = getSubjectFaces(faces);
  if (!face) return 'noFace';
  if (secondFace) return 'severalFaces';
  if (face.sizeRatio < SIZE_RATIO_RANGES[framing].min) return 'tooFar';
  if (face.sizeRatio > SIZE_RATIO_RANGES[framing].max) return 'tooClose';
  const turnDegrees = Math.max(Math.abs(face.yawDegrees), Math.abs(face.pitchDegrees));
  return turnDegrees > MAX_TURN_DEGREES ? 'turned' : 'ready';
}
