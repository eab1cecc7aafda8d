import { drawOverlay } from '../../../imaging/blend';
import { computePlane, type Plane, type RgbImage } from '../../../imaging/image';
import { extrapolateColor, inpaintImage } from '../../../imaging/inpaint';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { getDistanceToMask } from '../../../imaging/morphology';
import { invertMask, smoothstepPlane, sumPlane } from '../../../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../../../imaging/pushPull';
import { resizeImage, resizePlane } from '../../../imaging/resample';
import type { PlateInput } from './PlateInput';

/** Stray hairs reach beyond the hair mask. A plain background can be replaced farther out unnoticed. */
const MARGIN_CM = { plain: 3.2, busy: 1 };
const FEATHER_CM = 0.6;
/** The mean color step between neighboring reduced pixels, in 8-bit levels, from plain to busy. */
const BUSY_STEP_RANGE = [1.2, 2.4] as const;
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

/** Draws background over the old hair. Returns the mask of the changed pixels. */
export function fillBackground(canvas: RgbImage, input: PlateInput): Plane {
  const { subject, reduced, layout, exposed, random } = input;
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
    const marginCm = lerp(MARGIN_CM.plain, MARGIN_CM.busy, busyness.data[index]);
    return smoothstep(marginCm + FEATHER_CM, marginCm, layout.removalDistanceCm.data[index]);
  });
  const source = computePlane(hole, index => (hole.data[index] < 1 ? background.data[index] : 0));
  const visibleHole = computePlane(hole, index => hole.data[index] * exposed.data[index]);
  const busyAreaCm2 =
    sumPlane(
      computePlane(
        hole,
        index =>
          visibleHole.data[index] * busyness.data[index] * (1 - layout.silhouette.data[index]),
      ),
    ) /
    pixelsPerCm ** 2;
  const outsideDistance = getDistanceToMask(invertMask(layout.silhouette));
  const fill =
    busyAreaCm2 > MIN_BUSY_AREA_CM2
      ? inpaintImage(
          subject.image,
          computePlane(hole, index =>
            outsideDistance.data[index] < 0.6 * pixelsPerCm ? visibleHole.data[index] : 0,
          ),
          source,
          random,
        )
      : resizeImage(extrapolateColor(reduced.image, source, 0.5 * pixelsPerCm), canvas);

  const kept = computePlane(hole, index =>
    Math.min(
      layout.silhouette.data[index],
      clamp(layout.keptHead.data[index] + masks.clothes.data[index] + masks.bodySkin.data[index]),
    ),
  );
  // Next to hair the kept parts lose their edge pixels, which contain hair; elsewhere they keep them.
  const reducedAlpha = computePlane(hole, index => {
    const threshold = lerp(0.75, 0.15, smoothstep(0.3, 0.8, layout.removalDistanceCm.data[index]));
    return hole.data[index] * smoothstep(threshold + 0.2, threshold - 0.15, kept.data[index]);
  });
  const alpha = resizePlane(reducedAlpha, canvas);
  drawOverlay(canvas, fill, alpha);
  return alpha;
}
