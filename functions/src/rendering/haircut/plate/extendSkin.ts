import { blurPlane } from '../../../imaging/blur';
import {
  computePlane,
  mergeChannels,
  type Plane,
  type RgbImage,
  splitChannels,
} from '../../../imaging/image';
import { extrapolateColor } from '../../../imaging/inpaint';
import { clamp, lerp } from '../../../imaging/math';
import { createWhiteNoise } from '../../../imaging/noise';
import { invertMask, multiplyPlanes, smoothstepPlane } from '../../../imaging/planeArithmetic';
import { extrapolateLocalMean } from '../../../imaging/pushPull';
import { resizeImage, resizePlane } from '../../../imaging/resample';
import type { PlateInput } from './PlateInput';
import { shadeSkin } from './shadeSkin';

/** The old hair's shadow fades out between these distances from it. */
const SHADOW_RANGE_CM = [0.6, 2.2] as const;
const CELL_SIZE_CM = { local: 0.3, target: 1.3 };
const GAIN_RANGE = [0.85, 2] as const;
const MOTTLING = { sigmaCm: 0.2, strength: 0.04 };

interface SkinRegion {
  /** The visible skin whose color is sampled. */
  samples: Plane;
  /** The pixels that the old hair's shadow is lifted from. */
  corrected: Plane;
  /** The shading of the rebuilt skin, as a brightness factor. */
  shading: Plane;
}

function liftShadow(canvas: RgbImage, local: RgbImage, target: RgbImage, weights: Plane): void {
  const [localData, targetData] = [resizeImage(local, canvas).data, target.data];
  const weightData = resizePlane(weights, canvas).data;
  for (let index = 0; index < weightData.length; index++) {
    if (weightData[index] === 0) continue;
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      canvas.data[offset] *= lerp(
        1,
        clamp(targetData[offset] / (localData[offset] + 0.5), GAIN_RANGE[0], GAIN_RANGE[1]),
        weightData[index],
      );
    }
  }
}

/**
 * Returns skin that continues under the old hair. To meet it without a seam, the visible skin on
 * `canvas` is relit, in place, where that hair shaded it. The region's planes are reduced.
 */
export function extendSkin(
  canvas: RgbImage,
  { reduced, layout, random }: PlateInput,
  { samples, corrected, shading }: SkinRegion,
): RgbImage {
  const {
    image,
    frame: { pixelsPerCm },
  } = reduced;
  const distanceCm = layout.removalDistanceCm;
  const local = extrapolateColor(
    image,
    multiplyPlanes(samples, smoothstepPlane(0.1, 0.3, distanceCm)),
    CELL_SIZE_CM.local * pixelsPerCm,
  );
  const unshaded = smoothstepPlane(...SHADOW_RANGE_CM, distanceCm);
  const targetWeights = multiplyPlanes(samples, smoothstepPlane(0.1, 1.6, distanceCm));
  const reducedTarget = mergeChannels(
    extrapolateLocalMean(
      splitChannels(image),
      targetWeights,
      CELL_SIZE_CM.target * pixelsPerCm,
    ).map(channel => blurPlane(channel, 0.4 * pixelsPerCm)),
  );
  const mottling = blurPlane(
    createWhiteNoise(image, Math.floor(random.uniform(0, 1e6))),
    MOTTLING.sigmaCm * pixelsPerCm,
  );
  shadeSkin(
    reducedTarget,
    computePlane(image, index => shading.data[index] + MOTTLING.strength * mottling.data[index]),
  );
  const target = resizeImage(reducedTarget, canvas);
  liftShadow(canvas, local, target, multiplyPlanes(corrected, invertMask(unshaded)));
  return target;
}
