import { drawOverlay } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import { computePlane, type RgbImage } from '../../../imaging/image';
import { extrapolateColor, inpaintImage } from '../../../imaging/inpaint';
import { smoothstep } from '../../../imaging/math';
import { dilateMask } from '../../../imaging/morphology';
import { multiplyPlanes, smoothstepPlane, sumPlane } from '../../../imaging/planeArithmetic';
import { resizeImage, resizePlane } from '../../../imaging/resample';
import { extendSkin } from './extendSkin';
import type { PlateInput } from './PlateInput';

/** Hair's thin ends and its shadow reach this far onto the body. */
const MARGIN_CM = { skin: 0.2, clothes: 0.8 };
const FEATHER_CM = 0.6;
const MIN_TEXTURED_AREA_CM2 = 12;
const NECK_EDGE_SHADE = 0.4;
const JAW_SHADE = 0.25;

/** Draws neck and clothes over the old hair. */
export function fillBody(canvas: RgbImage, input: PlateInput): void {
  const { subject, reduced, layout, random } = input;
  const {
    image,
    masks,
    frame: { pixelsPerCm },
  } = reduced;
  const { bodyMask, skinLabel, keptHead, removalDistanceCm } = layout;
  const isSkin = smoothstepPlane(0.5, 0.55, skinLabel);
  const hole = computePlane(isSkin, index => {
    const marginCm = isSkin.data[index] > 0.5 ? MARGIN_CM.skin : MARGIN_CM.clothes;
    return (
      smoothstep(marginCm + FEATHER_CM, marginCm, removalDistanceCm.data[index]) *
      smoothstep(1, 0.7, keptHead.data[index]) *
      (1 - layout.headShape.data[index] ** 4)
    );
  });

  const clothesSource = computePlane(hole, index =>
    hole.data[index] < 1 ? smoothstep(0.7, 0.95, masks.clothes.data[index]) : 0,
  );
  const clothesHole = computePlane(
    hole,
    index => hole.data[index] * bodyMask.data[index] * (1 - isSkin.data[index]),
  );
  const fill =
    sumPlane(clothesHole) > MIN_TEXTURED_AREA_CM2 * pixelsPerCm ** 2
      ? inpaintImage(
          subject.image,
          dilateMask(clothesHole, 0.6 * pixelsPerCm),
          clothesSource,
          random,
        )
      : resizeImage(extrapolateColor(image, clothesSource, 0.4 * pixelsPerCm), canvas);

  const nearJaw = blurPlane(layout.headShape, 0.9 * pixelsPerCm);
  const interior = blurPlane(layout.silhouette, 0.9 * pixelsPerCm);
  const skin = extendSkin(canvas, input, {
    // Face skin has a negligible weight: it decides only when the neck is entirely hidden.
    samples: computePlane(
      hole,
      index => smoothstep(0.7, 1, masks.bodySkin.data[index]) + 1e-4 * masks.faceSkin.data[index],
    ),
    corrected: masks.bodySkin,
    shading: computePlane(
      hole,
      index => 1 - NECK_EDGE_SHADE * (1 - interior.data[index]) - JAW_SHADE * nearJaw.data[index],
    ),
  });
  drawOverlay(fill, skin, resizePlane(isSkin, canvas));
  drawOverlay(
    canvas,
    fill,
    multiplyPlanes(
      resizePlane(hole, canvas),
      smoothstepPlane(0.3, 0.7, resizePlane(layout.silhouette, canvas)),
      resizePlane(smoothstepPlane(0, 0.15, bodyMask), canvas),
    ),
  );
}
