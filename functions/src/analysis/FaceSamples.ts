import { erodeMask } from '../imaging/morphology';
import { addPlanes, sumPlane } from '../imaging/planeArithmetic';
import { EYES, getBrowOutline, getEyeOutline } from '../vision/faceLandmarks';
import type { Plane } from '../imaging/image';
import type { Portrait } from './Portrait';
import { type ColorSamples, sampleMaskArea, sampleRegion, sampleSkin } from './sampleColors';

// Polygons of mesh landmarks. The cheeks stay above a beard.
const FOREHEAD = [67, 109, 10, 338, 297, 299, 337, 9, 108, 69];
const NOSE = [168, 351, 437, 363, 4, 134, 217, 122];
const LOWER_LIP = [95, 88, 178, 87, 14, 317, 402, 318, 324, 321, 405, 314, 17, 84, 181, 91];
const CHEEKS = [
  [116, 117, 118, 101, 36, 205, 187, 123],
  [345, 346, 347, 330, 266, 425, 411, 352],
];
const UNDER_EYES = [
  [24, 23, 22, 26, 233, 121, 120, 119, 229],
  [254, 253, 252, 256, 453, 350, 349, 348, 449],
];
const IRISES = [
  [160, 159, 158, 153, 145],
  [387, 386, 385, 380, 374],
];

/** In mask pixels. */
const MIN_PART_AREA_PX = 500;
const PART_EDGE_MARGIN_PX = 2;

/** The colors of each region of a portrait. A region that is not visible has no samples. */
export interface FaceSamples {
  /** The face and the neck; the cheeks alone redden with a smile. */
  skin: ColorSamples;
  wholeFace: ColorSamples;
  forehead: ColorSamples;
  nose: ColorSamples;
  lips: ColorSamples;
  cheeks: ColorSamples[];
  underEyes: ColorSamples[];
  eyes: ColorSamples[];
  irises: ColorSamples[];
  brows: ColorSamples[];
  hair: ColorSamples;
  clothes: ColorSamples;
  /** The clothes and the background. */
  surroundings: ColorSamples;
}

export function sampleFace(portrait: Portrait): FaceSamples {
  const { faceSkin, bodySkin, hair, clothes, background } = portrait.masks;
  const samplePart = (mask: Plane): ColorSamples =>
    sumPlane(mask) < MIN_PART_AREA_PX
      ? []
      : sampleMaskArea(portrait, erodeMask(mask, PART_EDGE_MARGIN_PX));
  return {
    skin: samplePart(addPlanes(faceSkin, bodySkin)),
    wholeFace: samplePart(faceSkin),
    forehead: sampleSkin(portrait, FOREHEAD),
    nose: sampleSkin(portrait, NOSE),
    lips: sampleSkin(portrait, LOWER_LIP),
    cheeks: CHEEKS.map(outline => sampleSkin(portrait, outline)),
    underEyes: UNDER_EYES.map(outline => sampleSkin(portrait, outline)),
    eyes: EYES.map(eye => sampleRegion(portrait, getEyeOutline(eye))),
    irises: IRISES.map(outline => sampleRegion(portrait, outline)),
    brows: EYES.map(eye => sampleSkin(portrait, getBrowOutline(eye))),
    hair: samplePart(hair),
    clothes: samplePart(clothes),
    surroundings: samplePart(addPlanes(clothes, background)),
  };
}
