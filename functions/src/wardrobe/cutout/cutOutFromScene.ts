import { mean, range } from 'es-toolkit';
import { computeRgb, getPixel } from '../../imaging/color';
import { fillHoles, keepLargeComponents, morphMask } from '../../imaging/components';
import { computePlane, createPlane, type Plane, type RgbImage } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import { erodeMask, getMaskBox } from '../../imaging/morphology';
import { convertImageToMat, cv, filterPlane } from '../../imaging/openCv';
import {
  addPlanes,
  invertMask,
  multiplyPlanes,
  sumPlane,
  thresholdPlane,
} from '../../imaging/planeArithmetic';
import { resizeImage, resizePlane, scaleSize } from '../../imaging/resample';
import { getRowRuns } from '../../imaging/runs';
import type { PartMasks } from '../../vision/partMasks';

const GRAB_CUT_LONG_SIDE_PX = 176;
const GRAB_CUT_ITERATION_COUNT = 2;
const GRAB_CUT_LABEL = { background: 0, foreground: 1, likelyBackground: 2, likelyForeground: 3 };
const CERTAIN_PROBABILITY = 0.85;
const CERTAIN_MARGIN_PX = 5;
/** The Dice overlap of the two estimates, from unrelated to agreeing. */
const AGREEMENT_RANGE = [0.6, 0.85] as const;
const MIN_CLASS_FRACTION = 0.02;
const MIN_RETAINED_FRACTION = 0.65;
/** In 8-bit levels: an outline that follows no edge is drawn on a bare wall or floor. */
const MIN_OUTLINE_CONTRAST = 3;
/** In garment widths. */
const CENTRAL_HALF_WIDTH = 0.2;

/**
 * Cuts out a garment on a floor, a bed or a hanger with GrabCut. It starts from `location`, which is
 * coarse but dependable, and from the clothes mask, which is sharp but often fails without a wearer.
 */
export function cutOutFromScene(photo: RgbImage, location: Plane, masks: PartMasks): Plane {
  const image = resizeImage(
    photo,
    scaleSize(photo, GRAB_CUT_LONG_SIDE_PX / Math.max(photo.width, photo.height)),
  );
  const coarse = resizePlane(location, image);
  const clothes = resizePlane(addPlanes(masks.clothes, masks.accessories), image);
  const agreement =
    (2 * sumPlane(multiplyPlanes(coarse, clothes))) / (1 + sumPlane(addPlanes(coarse, clothes)));
  const clothesWeight = 0.5 * smoothstep(...AGREEMENT_RANGE, agreement);
  const prior = computePlane(image, index =>
    lerp(coarse.data[index], clothes.data[index], clothesWeight),
  );

  const likelyMask = thresholdPlane(prior, 0.5);
  const garmentFraction = sumPlane(likelyMask) / prior.data.length;
  // GrabCut needs samples of both classes.
  if (garmentFraction < MIN_CLASS_FRACTION) return createPlane(image);
  if (garmentFraction > 1 - MIN_CLASS_FRACTION) return likelyMask;
  let mask = runGrabCut(image, prior, CERTAIN_PROBABILITY);
  if (sumPlane(mask) < MIN_RETAINED_FRACTION * sumPlane(likelyMask)) {
    // On a garment of nearly the surface's color, the cut has shrunk to the print.
    mask = runGrabCut(image, prior, 0.5);
  }
  if (measureOutlineContrast(image, mask) < MIN_OUTLINE_CONTRAST) return createPlane(image);
  // The opening removes a hanger's hook; a second large component is the other shoe of a pair.
  return fillCentralHoles(keepLargeComponents(morphMask(mask, 'open', 1), 0.3));
}

/** Returns the mean color step across the left and right edges of `mask`. */
function measureOutlineContrast(image: RgbImage, mask: Plane): number {
  const steps = range(image.height).flatMap(y =>
    getRowRuns(mask, y)
      .flatMap(({ left, right }) => [left, right])
      .map(x => {
        const [before, after] = [-2, 2].map(offset =>
          getPixel(image, y * image.width + clamp(x + offset, 0, image.width - 1)),
        );
        return 255 * Math.max(...computeRgb(channel => Math.abs(before[channel] - after[channel])));
      }),
  );
  return steps.length > 0 ? mean(steps) : 0;
}

/** A hole near the middle is a print in the surface's color; one at the side is beside a sleeve. */
function fillCentralHoles(mask: Plane): Plane {
  const { left, width } = getMaskBox(mask);
  const filled = fillHoles(mask);
  return computePlane(
    mask,
    (index, x) =>
      (Math.abs((x - left) / width - 0.5) < CENTRAL_HALF_WIDTH ? filled : mask).data[index],
  );
}

function runGrabCut(image: RgbImage, prior: Plane, minForegroundProbability: number): Plane {
  const foreground = erodeMask(
    thresholdPlane(prior, minForegroundProbability),
    CERTAIN_MARGIN_PX,
  ).data;
  const background = erodeMask(
    thresholdPlane(invertMask(prior), CERTAIN_PROBABILITY),
    CERTAIN_MARGIN_PX,
  ).data;
  const initialLabels = computePlane(image, (index, x, y) => {
    if (foreground[index] > 0.5) return GRAB_CUT_LABEL.foreground;
    if (prior.data[index] > 0.5) return GRAB_CUT_LABEL.likelyForeground;
    const isBorder = x % (image.width - 1) === 0 || y % (image.height - 1) === 0;
    return isBorder || background[index] > 0.5
      ? GRAB_CUT_LABEL.background
      : GRAB_CUT_LABEL.likelyBackground;
  });
  const labels = filterPlane(initialLabels, (input, output, track) => {
    input.convertTo(output, cv.CV_8U);
    // GrabCut initializes its color models with k-means on OpenCV's global generator.
    cv.setRNGSeed(1);
    const [backgroundModel, foregroundModel] = [track(new cv.Mat()), track(new cv.Mat())];
    cv.grabCut(
      track(convertImageToMat(image)),
      output,
      new cv.Rect(),
      backgroundModel,
      foregroundModel,
      GRAB_CUT_ITERATION_COUNT,
      cv.GC_INIT_WITH_MASK,
    );
  });
  return computePlane(image, index => labels.data[index] % 2);
}
