import { ApiError } from '../../../contract/errors';
import type { RgbImage } from '../imaging/image';
import { getHeadAngles, getHeadFrame, MAX_HEAD_ANGLE_DEG } from '../vision/headFrame';
import type { FaceSamples } from './FaceSamples';
import type { Portrait } from './Portrait';
import { getBandLab } from './sampleColors';

/** A frame is unlit when almost no channel value exceeds this 8-bit level. */
const UNLIT_LEVEL = 60;
const MIN_LIT_FRACTION = 0.002;

// The whites of the eyes and the skin's highlights are bright at every skin depth. In L*.
const MIN_SCLERA_LIGHTNESS = 26;
const MIN_HIGHLIGHT_LIGHTNESS = 36;

const MIN_SKIN_CHROMA = 2.5;

/** Throws `photo_underexposed` for a frame so dark that face detection may fail. */
export function validateFrameExposure({ data }: RgbImage): void {
  let litCount = 0;
  for (let index = 0; index < data.length; index++) {
    if (data[index] > UNLIT_LEVEL) litCount++;
    if (litCount > MIN_LIT_FRACTION * data.length) return;
  }
  throw new ApiError('photo_underexposed', `photo has almost no value above level ${UNLIT_LEVEL}`);
}

/** Throws unless the face is lit, uncovered, in color and turned to the camera. */
export function validatePortrait(
  { face }: Portrait,
  { eyes, wholeFace, skin, cheeks }: FaceSamples,
): void {
  const scleraLightness = Math.max(...eyes.map(eye => getBandLab(eye, 0.85, 0.95).l));
  const highlightLightness = getBandLab(wholeFace, 0.98, 1).l;
  if (scleraLightness < MIN_SCLERA_LIGHTNESS && highlightLightness < MIN_HIGHLIGHT_LIGHTNESS) {
    throw new ApiError(
      'photo_underexposed',
      `sclera L* is below ${MIN_SCLERA_LIGHTNESS} and highlight L* below ${MIN_HIGHLIGHT_LIGHTNESS}`,
    );
  }
  const { yawDeg, pitchDeg } = getHeadAngles(getHeadFrame(face));
  if (Math.max(Math.abs(yawDeg), Math.abs(pitchDeg)) > MAX_HEAD_ANGLE_DEG) {
    throw new ApiError(
      'face_not_frontal',
      `head yaw or pitch exceeds ${MAX_HEAD_ANGLE_DEG} degrees`,
    );
  }
  if (cheeks.every(cheek => cheek.length === 0)) {
    throw new ApiError('no_face', 'both cheeks are covered');
  }
  const { a, b } = getBandLab(skin);
  if (Math.hypot(a, b) < MIN_SKIN_CHROMA) {
    throw new ApiError('grayscale_photo', `skin chroma is below ${MIN_SKIN_CHROMA}`);
  }
}
