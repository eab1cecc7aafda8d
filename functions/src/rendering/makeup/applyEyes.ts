import { meanBy, minBy, range } from 'es-toolkit';
import { getLumaPlane, getTrimmedMeanColor, type Rgb } from '../../imaging/color';
import { smoothOpenCurve } from '../../imaging/curves';
import type { Point } from '../../imaging/geometry';
import { type RgbImage, samplePlane } from '../../imaging/image';
import { rasterizePolygons } from '../../imaging/morphology';
import { getPolygonColors, visitPolygonPixels } from '../../imaging/paint';
import { type EyeContours, EYES, getEyeOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { getLitColor } from '../photoLighting';
import type { Subject } from '../subject';
import type { MakeupInput } from './MakeupInput';
import { getEyeSide, offsetOnFace } from './offsetOnFace';
import { type Finish, getPigmentGains, getUncoveredWeight, tintPixel } from './pigment';

/** The rise of the wing and the shadow for each centimeter that they extend outward. */
const WING_SLOPES = { lifted: 0.62, extended: 0.22 };
const LASH_LINE_OFFSETS_CM = range(-1, 5).map(step => 0.03 * step);
/** A wash over the lid, then a deeper tone at the lash line. */
const SHADOW_LAYERS = [
  { heightCm: 0.85, featherCm: 0.24, opacity: 0.8 },
  { heightCm: 0.42, featherCm: 0.14, opacity: 0.55 },
];
const SHADOW_FINISH: Finish = { chroma: 0.4, coverage: 0.9, maxLuminanceGain: 0.72 };
const LINER_FINISH: Finish = { chroma: 0.15, coverage: 1, maxLuminanceGain: 0.12 };
const LOWER_LINER_OPACITY = 0.35;

/** Moves the mesh's upper lid onto the darkest nearby row, which is the lash line. */
function findLashLine({ image, face, frame }: Subject, eye: EyeContours): Point[] {
  const luma = getLumaPlane(image);
  const lid = smoothOpenCurve(getLandmarks(face, eye.upperLid));
  const candidates = LASH_LINE_OFFSETS_CM.map(upCm =>
    lid.map(point => offsetOnFace(frame, point, 0, upCm)),
  );
  return minBy(candidates, curve => meanBy(curve, ({ x, y }) => samplePlane(luma, x, y))) ?? lid;
}

/** Returns a band above `lashLine` that is `heightCm` tall at the outer corner and ends in a wing. */
function createLidBand(
  { subject, advice }: MakeupInput,
  eye: EyeContours,
  lashLine: Point[],
  heightCm: number,
  wingLengthCm: number,
): Point[] {
  const { frame } = subject;
  const top = lashLine.map((point, index) =>
    offsetOnFace(frame, point, 0, heightCm * Math.sqrt(1 - index / (lashLine.length - 1))),
  );
  const wingTip = offsetOnFace(
    frame,
    lashLine[0],
    getEyeSide(eye) * wingLengthCm,
    wingLengthCm * WING_SLOPES[advice.eyes.placement] + heightCm / 2,
  );
  return [wingTip, ...top.slice(4), ...lashLine.toReversed()];
}

function applyEye(canvas: RgbImage, input: MakeupInput, eye: EyeContours): void {
  const { subject, advice, strength, lightColor } = input;
  const { image, face, frame } = subject;
  const lashLine = findLashLine(subject, eye);
  const opening = rasterizePolygons(image, [getLandmarks(face, getEyeOutline(eye))]);
  const tintOutline = (outline: Point[], featherCm: number, gains: Rgb, opacity: number): void =>
    visitPolygonPixels(canvas, [outline], featherCm * frame.pixelsPerCm, (index, coverage) =>
      tintPixel(
        canvas,
        index,
        gains,
        coverage * opacity * (1 - opening.data[index]) * getUncoveredWeight(subject, index),
      ),
    );

  const surface = getTrimmedMeanColor(
    getPolygonColors(image, createLidBand(input, eye, lashLine, 1.2, 0.8)),
    0.75,
    0.98,
  );
  const shadowGains = getPigmentGains(
    surface,
    getLitColor(advice.eyes.shadowColor, lightColor),
    SHADOW_FINISH,
  );
  for (const { heightCm, featherCm, opacity } of SHADOW_LAYERS) {
    tintOutline(
      createLidBand(input, eye, lashLine, heightCm, strength.wingLengthCm + 0.3),
      featherCm,
      shadowGains,
      opacity * strength.shadow,
    );
  }

  const linerGains = getPigmentGains(
    surface,
    getLitColor(advice.eyes.linerColor, lightColor),
    LINER_FINISH,
  );
  tintOutline(
    createLidBand(input, eye, lashLine, strength.linerWidthCm, strength.wingLengthCm),
    0.035,
    linerGains,
    strength.liner,
  );
  const outerLowerLid = getLandmarks(face, eye.lowerLid.slice(0, 5));
  const lowerEdge = outerLowerLid.map((point, index) =>
    offsetOnFace(frame, point, 0, -strength.linerWidthCm * (1 - index / 4)),
  );
  tintOutline(
    [...outerLowerLid, ...lowerEdge.toReversed()],
    0.07,
    linerGains,
    LOWER_LINER_OPACITY * strength.liner,
  );
}

export function applyEyes(canvas: RgbImage, input: MakeupInput): void {
  for (const eye of EYES) applyEye(canvas, input, eye);
}
