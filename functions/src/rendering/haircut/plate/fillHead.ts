import { drawOverlay } from '../../../imaging/blend';
import { blurPlane } from '../../../imaging/blur';
import { getDistance } from '../../../imaging/geometry';
import { computePlane, type Plane, type RgbImage } from '../../../imaging/image';
import { lerp, smoothstep } from '../../../imaging/math';
import { getDistanceToMask, rasterizePolygons } from '../../../imaging/morphology';
import { multiplyPlanes, smoothstepPlane } from '../../../imaging/planeArithmetic';
import { resizePlane } from '../../../imaging/resample';
import {
  EYES,
  getBrowOutline,
  getEyeOutline,
  LANDMARK,
  NOSE_AND_MOUTH,
} from '../../../vision/faceLandmarks';
import { getLandmarks } from '../../../vision/faceMesh';
import type { Subject } from '../../subject';
import { extendSkin } from './extendSkin';
import { rasterizeFaceShape } from './layout';
import type { PlateInput } from './PlateInput';

/** Skin is replaced up to this far from hair. Wisps of bangs reach farther than a hairline does. */
const MARGIN_CM = { ear: 0.2, hairline: 0.6, bangs: 1.3 };
const EDGE_SHADE = 0.36;
/** A rebuilt forehead gets a soft highlight, without which it looks flat. */
const FOREHEAD_HIGHLIGHT = { gain: 0.22, radiusCm: 6 };

function getFeatureDistance({ image, face }: Subject, outlines: number[][]): Plane {
  return getDistanceToMask(
    rasterizePolygons(
      image,
      outlines.map(outline => getLandmarks(face, outline)),
    ),
  );
}

function getHeadShading({ reduced, layout }: PlateInput, bangs: Plane): Plane {
  const { pixelsPerCm } = reduced.frame;
  const interior = blurPlane(layout.headShape, 1.1 * pixelsPerCm);
  const forehead = reduced.face.landmarks[LANDMARK.foreheadTop];
  return computePlane(interior, (index, x, y) => {
    const highlight =
      bangs.data[index] === 0
        ? 0
        : bangs.data[index] *
          smoothstep(FOREHEAD_HIGHLIGHT.radiusCm * pixelsPerCm, 0, getDistance(forehead, { x, y }));
    return 1 - EDGE_SHADE * (1 - interior.data[index]) + FOREHEAD_HIGHLIGHT.gain * highlight;
  });
}

/** Draws skin over the old hair on the face and skull. Returns the mask of the replaced pixels. */
export function fillHead(canvas: RgbImage, input: PlateInput, headShape: Plane): Plane {
  const { reduced, layout } = input;
  const {
    image,
    masks,
    face,
    frame: { pixelsPerCm },
  } = reduced;
  const featureDistance = getFeatureDistance(reduced, [...EYES.map(getEyeOutline), NOSE_AND_MOUTH]);
  const outsideFeatures = smoothstepPlane(0.3 * pixelsPerCm, 0.75 * pixelsPerCm, featureDistance);
  const outsideBrows = smoothstepPlane(
    0,
    0.5 * pixelsPerCm,
    getFeatureDistance(reduced, EYES.map(getBrowOutline)),
  );
  const faceShape = rasterizeFaceShape(reduced);
  const bangs = blurPlane(multiplyPlanes(masks.hair, faceShape), 1.2 * pixelsPerCm);
  const eyeRow = face.landmarks[LANDMARK.noseBridge].y;

  const hole = computePlane(image, (index, _, y) => {
    const foreheadMarginCm = lerp(
      MARGIN_CM.hairline,
      MARGIN_CM.bangs,
      smoothstep(0.03, 0.15, bangs.data[index]),
    );
    const cheekMarginCm = lerp(MARGIN_CM.ear, MARGIN_CM.hairline, faceShape.data[index]);
    const marginCm = lerp(
      cheekMarginCm,
      foreheadMarginCm,
      smoothstep(eyeRow, eyeRow - 2 * pixelsPerCm, y),
    );
    const visibleBrow =
      (1 - outsideBrows.data[index]) * smoothstep(0.05, 0.45, layout.removalDistanceCm.data[index]);
    const protection = Math.max(
      visibleBrow,
      1 - outsideFeatures.data[index],
      smoothstep(0.2, 0.6, masks.accessories.data[index]),
    );
    return (
      smoothstep(marginCm, 0.3 * marginCm, layout.removalDistanceCm.data[index]) * (1 - protection)
    );
  });

  const insideHead = smoothstepPlane(0.5, 0.9, blurPlane(layout.headShape, 0.3 * pixelsPerCm));
  const skin = extendSkin(canvas, input, {
    samples: multiplyPlanes(
      smoothstepPlane(0.7, 1, masks.faceSkin),
      outsideFeatures,
      outsideBrows,
      layout.headShape,
    ),
    corrected: multiplyPlanes(insideHead, smoothstepPlane(0, 0.6 * pixelsPerCm, featureDistance)),
    shading: getHeadShading(input, bangs),
  });
  const alpha = multiplyPlanes(resizePlane(hole, canvas), headShape);
  drawOverlay(canvas, skin, alpha);
  return alpha;
}
