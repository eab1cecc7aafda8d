import { blurWeighted } from '../../imaging/blur';
import { computeRgb, getTrimmedMeanColor } from '../../imaging/color';
import type { Point } from '../../imaging/geometry';
import { type RgbImage, splitChannels } from '../../imaging/image';
import { clamp, lerp } from '../../imaging/math';
import { getPolygonColors, visitPolygonPixels } from '../../imaging/paint';
import { EYES, NOSE_AND_MOUTH } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import type { MakeupInput } from './MakeupInput';
import { offsetOnFace } from './offsetOnFace';
import { tintPixel } from './pigment';

/** Blotches and redness lie between these scales. Pores and freckles are finer, the face's form coarser. */
const BAND_SIGMA_CM = { fine: 0.16, coarse: 0.7 };
/** In sRGB units. A larger difference is an edge, a fold or a mole, and is kept. */
const EDGE_LIMIT = 0.05;
const NOSE_WEIGHT = 0.25;
const SHINE_GAINS = { matte: 1.35, satin: 0.7 };
const CONCEALER = { depthCm: 1.5, featherCm: 0.3, maxGain: 1.45, opacity: 0.75 };

function evenSkinTone(canvas: RgbImage, { subject, advice, strength, skin }: MakeupInput): void {
  const { pixelsPerCm } = subject.frame;
  const weights = skin.data.slice();
  visitPolygonPixels(
    skin,
    [getLandmarks(subject.face, NOSE_AND_MOUTH)],
    0.4 * pixelsPerCm,
    (index, coverage) => {
      weights[index] *= lerp(1, NOSE_WEIGHT, coverage);
    },
  );
  const channels = splitChannels(subject.image);
  const [fine, coarse] = [BAND_SIGMA_CM.fine, BAND_SIGMA_CM.coarse].map(sigmaCm =>
    channels.map(channel => blurWeighted(channel, skin, sigmaCm * pixelsPerCm).data),
  );
  const shineGain = SHINE_GAINS[advice.base.finish];
  for (let index = 0; index < weights.length; index++) {
    if (weights[index] === 0) continue;
    const difference = fine[1][index] - coarse[1][index];
    const opacity =
      (weights[index] * strength.base * (difference > 0 ? shineGain : 1)) /
      (1 + (difference / EDGE_LIMIT) ** 2);
    for (let channel = 0; channel < 3; channel++) {
      canvas.data[index * 3 + channel] -=
        255 * opacity * (fine[channel][index] - coarse[channel][index]);
    }
  }
}

/** Moves the skin under each eye toward the color of the cheek below it. */
function concealUnderEyes(canvas: RgbImage, { subject, strength, skin }: MakeupInput): void {
  const { image, face, frame } = subject;
  for (const eye of EYES) {
    const lid = getLandmarks(face, eye.lowerLid).slice(1);
    const getBand = (startCm: number, endCm: number): Point[] => [
      ...lid.map(point => offsetOnFace(frame, point, 0, -startCm)),
      ...lid.toReversed().map(point => offsetOnFace(frame, point, 0, -endCm)),
    ];
    const band = getBand(0.4, CONCEALER.depthCm);
    const [shadow, cheek] = [band, getBand(CONCEALER.depthCm, 2.5)].map(polygon =>
      getTrimmedMeanColor(getPolygonColors(image, polygon), 0.3, 0.7),
    );
    const gains = computeRgb(channel =>
      clamp(cheek[channel] / (shadow[channel] + 1e-4), 1, CONCEALER.maxGain),
    );
    visitPolygonPixels(canvas, [band], CONCEALER.featherCm * frame.pixelsPerCm, (index, coverage) =>
      tintPixel(
        canvas,
        index,
        gains,
        coverage * skin.data[index] * strength.base * CONCEALER.opacity,
      ),
    );
  }
}

export function applyBase(canvas: RgbImage, input: MakeupInput): void {
  evenSkinTone(canvas, input);
  concealUnderEyes(canvas, input);
}
