/** Indices into the 468-point face mesh. "Left" and "right" are the sides of the image. */
export const LANDMARK = {
  foreheadTop: 10,
  noseBridge: 168,
  noseTip: 1,
  noseBase: 2,
  chin: 152,
  leftEyeOuter: 33,
  leftEyeInner: 133,
  rightEyeOuter: 263,
  rightEyeInner: 362,
  leftMouthCorner: 61,
  rightMouthCorner: 291,
  leftTemple: 127,
  rightTemple: 356,
  leftCheekEdge: 234,
  rightCheekEdge: 454,
  leftCheek: 50,
  rightCheek: 280,
  leftJaw: 172,
  rightJaw: 397,
} as const;

/** Clockwise from the top of the forehead. */
export const FACE_OUTLINE = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148,
  176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];
export const OUTER_LIPS = [
  61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291, 375, 321, 405, 314, 17, 84, 181, 91, 146,
];
export const INNER_LIPS = [
  78, 191, 80, 81, 82, 13, 312, 311, 310, 415, 308, 324, 318, 402, 317, 14, 87, 178, 88, 95,
];
/** Encloses the nose below the bridge, and the mouth. */
export const NOSE_AND_MOUTH = [197, 437, 358, 410, 291, 375, 405, 17, 181, 146, 61, 186, 129, 217];

/** The curves of one eye and its brow, each from the outer to the inner end. */
export interface EyeContours {
  upperLid: number[];
  lowerLid: number[];
  browTop: number[];
  browBottom: number[];
}

export const LEFT_EYE: EyeContours = {
  upperLid: [33, 246, 161, 160, 159, 158, 157, 173, 133],
  lowerLid: [33, 7, 163, 144, 145, 153, 154, 155, 133],
  browTop: [70, 63, 105, 66, 107],
  browBottom: [46, 53, 52, 65, 55],
};

export const RIGHT_EYE: EyeContours = {
  upperLid: [263, 466, 388, 387, 386, 385, 384, 398, 362],
  lowerLid: [263, 249, 390, 373, 374, 380, 381, 382, 362],
  browTop: [300, 293, 334, 296, 336],
  browBottom: [276, 283, 282, 295, 285],
};

export const EYES = [LEFT_EYE, RIGHT_EYE];

export function getEyeOutline({ upperLid, lowerLid }: EyeContours): number[] {
  return [...upperLid, ...lowerLid.toReversed()];
}

export function getBrowOutline({ browTop, browBottom }: EyeContours): number[] {
  return [...browTop, ...browBottom.toReversed()];
}
