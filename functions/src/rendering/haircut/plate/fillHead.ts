import { median } from 'simple-statistics';
import { drawOverlay, scaleBrightness } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import { getLumaPlane } from '../../../imaging/color';
import { computePlane, type Plane, type RgbImage } from '../../../imaging/image';
import { extrapolateColor } from '../../../imaging/inpaint';
import { lerp, smoothstep } from '../../../imaging/math';
import { getDistanceToMask, rasterizePolygons } from '../../../imaging/morphology';
import { multiplyPlanes, sampleMaskIndices } from '../../../imaging/planeArithmetic';
import { resizeImage, resizePlane } from '../../../imaging/resample';
import {
  EYES,
  FACE_OUTLINE,
  getBrowOutline,
  getEyeOutline,
  NOSE_AND_MOUTH,
} from '../../../vision/faceLandmarks';
import { getLandmarks } from '../../../vision/faceMesh';
import type { Subject } from '../../subject';
import type { PlateInput } from './PlateInput';

/** Skin is replaced up to this far from hair. Bangs also leave a shadow on the forehead. */
const MARGIN_CM = { hairline: 0.55, bangs: 1.5 };
/** Skin darker than this fraction of the face's median luma is shadow, beard or a missed hair. */
const MIN_RELATIVE_LUMA = 0.72;
const EDGE_SHADE = 0.42;

function getFeatureDistance({ image, face }: Subject, outlines: number[][]): Plane {
  return getDistanceToMask(
    rasterizePolygons(
      image,
      outlines.map(outline => getLandmarks(face, outline)),
    ),
  );
}

/** Draws skin over the old hair on the face and skull. Returns the mask of the changed pixels. */
export function fillHead(
  canvas: RgbImage,
  { reduced, layout }: PlateInput,
  headShape: Plane,
): Plane {
  const {
    image,
    masks,
    face,
    frame: { pixelsPerCm },
  } = reduced;
  const featureDistance = getFeatureDistance(reduced, [...EYES.map(getEyeOutline), NOSE_AND_MOUTH]);
  const browDistance = getFeatureDistance(reduced, EYES.map(getBrowOutline));
  const bangs = blurPlane(
    multiplyPlanes(masks.hair, rasterizePolygons(image, [getLandmarks(face, FACE_OUTLINE)])),
    1.2 * pixelsPerCm,
  );
  const hole = computePlane(image, index => {
    const marginCm = lerp(
      MARGIN_CM.hairline,
      MARGIN_CM.bangs,
      smoothstep(0.03, 0.15, bangs.data[index]),
    );
    const nearHair = smoothstep(marginCm, 0.25 * marginCm, layout.removalDistanceCm.data[index]);
    const visibleFeature = Math.max(
      smoothstep(0.5 * pixelsPerCm, 0, browDistance.data[index]),
      smoothstep(1.3 * pixelsPerCm, 0.5 * pixelsPerCm, featureDistance.data[index]),
    );
    const protection = Math.max(
      visibleFeature * smoothstep(0.5, 0.15, masks.hair.data[index]),
      smoothstep(0.7 * pixelsPerCm, 0.35 * pixelsPerCm, featureDistance.data[index]),
      smoothstep(0.2, 0.6, masks.accessories.data[index]),
    );
    return nearHair * (1 - protection);
  });

  const luma = getLumaPlane(image);
  const medianLuma = median([
    0.5,
    ...sampleMaskIndices(masks.faceSkin, 500).map(index => luma.data[index]),
  ]);
  const source = computePlane(image, index => {
    const isClear =
      browDistance.data[index] > 0.4 * pixelsPerCm &&
      featureDistance.data[index] > 1.2 * pixelsPerCm;
    const brightness =
      0.01 + smoothstep(MIN_RELATIVE_LUMA, MIN_RELATIVE_LUMA + 0.15, luma.data[index] / medianLuma);
    return isClear
      ? smoothstep(0.9, 0.4, hole.data[index]) *
          smoothstep(0.85, 1, masks.faceSkin.data[index]) *
          brightness
      : 0;
  });
  const skin = extrapolateColor(image, source, 0.5 * pixelsPerCm);
  const interior = blurPlane(resizePlane(headShape, image), 1.1 * pixelsPerCm);
  scaleBrightness(
    skin,
    computePlane(image, index => 1 - EDGE_SHADE * (1 - interior.data[index])),
  );
  const alpha = multiplyPlanes(resizePlane(hole, canvas), headShape);
  drawOverlay(canvas, resizeImage(skin, canvas), alpha);
  return alpha;
}
