import { addGrain, drawOverlay } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import { computePlane, type Plane, type RgbImage } from '../../../imaging/image';
import { extrapolateColor, inpaintImage } from '../../../imaging/inpaint';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { dilateMask, getDistanceToMask } from '../../../imaging/morphology';
import {
  invertMask,
  multiplyPlanes,
  smoothstepPlane,
  sumPlane,
  thresholdPlane,
} from '../../../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../../../imaging/pushPull';
import { resizeImage, resizePlane } from '../../../imaging/resample';
import type { PlateInput } from './PlateInput';

/** Stray hairs reach beyond the hair mask. A plain background can be replaced farther out unnoticed. */
const MARGIN_CM = { plain: 4, busy: 1 };
const FEATHER_FRACTION = 0.6;
/** The mean color step between neighboring reduced pixels, in 8-bit levels, from plain to busy. */
const BUSY_STEP_RANGE = [1.2, 2.4] as const;
const PLAIN_TOLERANCE_LEVELS = 5;
const MIN_BUSY_AREA_CM2 = 3;

/** Returns, from 0 to 1, how much structure the background has beyond the reach of stray hairs. */
function measureBusyness({ reduced, layout }: PlateInput, background: Plane): Plane {
  const { width, data } = reduced.image;
  const steps = computePlane(background, (index, x, y) => {
    if (x === 0 || y === 0) return 0;
    let sum = 0;
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      sum +=
        Math.abs(data[offset] - data[offset - 3]) +
        Math.abs(data[offset] - data[offset - width * 3]);
    }
    return sum / 6;
  });
  const known = computePlane(
    background,
    index =>
      background.data[index] * (0.001 + smoothstep(1.8, 2.6, layout.removalDistanceCm.data[index])),
  );
  return smoothstepPlane(
    ...BUSY_STEP_RANGE,
    extrapolateLocalMean([steps], known, 4 * reduced.frame.pixelsPerCm)[0],
  );
}

/** A robust local mean: a second pass ignores the pixels that differ from the first, such as stray hairs. */
function estimatePlainBackground({ reduced, layout }: PlateInput, background: Plane): RgbImage {
  const { image, frame } = reduced;
  const source = multiplyPlanes(background, smoothstepPlane(0.9, 1.8, layout.removalDistanceCm));
  const estimate = extrapolateColor(image, source, 2.5 * frame.pixelsPerCm);
  const inliers = computePlane(source, index => {
    const difference = Math.abs(image.data[index * 3 + 1] - estimate.data[index * 3 + 1]);
    return (
      source.data[index] *
      smoothstep(2 * PLAIN_TOLERANCE_LEVELS, PLAIN_TOLERANCE_LEVELS, difference)
    );
  });
  return extrapolateColor(image, inliers, 0.9 * frame.pixelsPerCm);
}

/** Inpaints the busy parts of `hole` that remain visible beside the person. */
function drawStructure(
  fill: RgbImage,
  { subject, reduced, layout, random }: PlateInput,
  { background, busyness, hole }: Record<'background' | 'busyness' | 'hole', Plane>,
): void {
  const { pixelsPerCm } = reduced.frame;
  const outside = invertMask(layout.silhouette);
  const busyHole = multiplyPlanes(hole, busyness);
  if (sumPlane(multiplyPlanes(busyHole, outside)) < MIN_BUSY_AREA_CM2 * pixelsPerCm ** 2) return;
  const target = multiplyPlanes(busyHole, dilateMask(outside, 0.6 * pixelsPerCm));
  const source = multiplyPlanes(
    background,
    thresholdPlane(layout.removalDistanceCm, MARGIN_CM.busy),
  );
  drawOverlay(
    fill,
    inpaintImage(subject.image, target, source, random),
    resizePlane(busyness, fill),
  );
}

/** Draws background over the old hair. */
export function fillBackground(canvas: RgbImage, input: PlateInput): void {
  const { reduced, layout } = input;
  const {
    masks,
    frame: { pixelsPerCm },
  } = reduced;
  const background = smoothstepPlane(
    0.2 * pixelsPerCm,
    0.4 * pixelsPerCm,
    getDistanceToMask(invertMask(masks.background), 0.3),
  );
  const busyness = measureBusyness(input, background);
  const hole = computePlane(background, index => {
    const marginCm = lerp(MARGIN_CM.plain, MARGIN_CM.busy, clamp(2 * busyness.data[index]));
    return smoothstep(
      marginCm * (1 + FEATHER_FRACTION),
      marginCm,
      layout.removalDistanceCm.data[index],
    );
  });
  const fill = resizeImage(estimatePlainBackground(input, background), canvas);
  drawStructure(fill, input, { background, busyness, hole });

  // Next to hair the kept parts lose their edge pixels, which contain hair; elsewhere they keep them.
  const kept = computePlane(hole, index => {
    const parts =
      layout.headShape.data[index] +
      layout.keptHead.data[index] +
      masks.clothes.data[index] +
      masks.bodySkin.data[index];
    return Math.min(layout.silhouette.data[index], parts);
  });
  const softKept = blurPlane(kept, 0.15 * pixelsPerCm);
  const reducedAlpha = computePlane(hole, index => {
    const threshold = lerp(0.78, 0.2, smoothstep(0.25, 0.7, layout.removalDistanceCm.data[index]));
    return hole.data[index] * smoothstep(threshold + 0.15, threshold - 0.15, softKept.data[index]);
  });
  const alpha = resizePlane(reducedAlpha, canvas);
  drawOverlay(canvas, fill, alpha);
  addGrain(canvas, input.noise, input.grainLevels, alpha);
}
