import { addGrain } from '../../../imaging/blend';
import { computeRgb, convertLinearToRgb } from '../../../imaging/color';
import type { Plane, RgbImage } from '../../../imaging/image';
import { getMaskBox } from '../../../imaging/morphology';
import { paintPolygons } from '../../../imaging/paint';
import { invertMask, multiplyPlanes, smoothstepPlane } from '../../../imaging/planeArithmetic';
import { cropImage, pasteImage } from '../../../imaging/resample';
import { EYES } from '../../../vision/faceLandmarks';
import { createBrowHairs, getBrowShape } from '../../browHairs';
import { measureHairColor } from '../../hairColor/hairPigment';
import { drawHiddenEars } from './drawEars';
import { fillBackground } from './fillBackground';
import { fillBody } from './fillBody';
import { fillHead } from './fillHead';
import { rasterizeHeadShape } from './layout';
import { cropPlateInput, type PlateInput } from './PlateInput';

/** Pores add to the sensor noise on skin. */
const SKIN_GRAIN_GAIN = 1.6;
/** The linear color of a brow, in multiples of the green channel of the person's hair. */
const BROW_TINT = [0.9, 0.5, 0.32];
const MAX_BROW_GREEN = 0.1;

/** Draws the parts of the brows that the skin fill replaced. */
function drawHiddenBrows(
  canvas: RgbImage,
  { subject, reduced, random }: PlateInput,
  filledSkin: Plane,
): void {
  const [, hairGreen] = measureHairColor(reduced);
  const color = convertLinearToRgb(
    computeRgb(channel => Math.min(hairGreen, MAX_BROW_GREEN) * BROW_TINT[channel]),
  );
  const { face, frame } = subject;
  for (const eye of EYES) {
    paintPolygons(
      canvas,
      [getBrowShape(face, eye)],
      color,
      0.13 * frame.pixelsPerCm,
      index => 0.5 * filledSkin.data[index],
    );
    paintPolygons(
      canvas,
      createBrowHairs(face, eye, random),
      color,
      0.5,
      index => 0.35 * filledSkin.data[index],
    );
  }
}

function rebuildHead(canvas: RgbImage, input: PlateInput): void {
  const filledSkin = fillHead(canvas, input, rasterizeHeadShape(input.subject, input.head));
  if (input.keepsEars) drawHiddenEars(canvas, input.subject);
  addGrain(canvas, input.noise, SKIN_GRAIN_GAIN * input.grainLevels, filledSkin);
  drawHiddenBrows(canvas, input, filledSkin);
}

/** Returns the photo with a bald head, rebuilt from back to front. Each stage works on its own crop. */
export function removeHair(input: PlateInput): RgbImage {
  const { removalDistanceCm, bodyMask, headShape } = input.layout;
  const removed = smoothstepPlane(1, 0, removalDistanceCm);
  const stages = [
    { draw: fillBackground, area: removed, marginCm: 7 },
    { draw: fillBody, area: multiplyPlanes(removed, bodyMask, invertMask(headShape)), marginCm: 5 },
    { draw: rebuildHead, area: headShape, marginCm: 3 },
  ];
  let plate = input.subject.image;
  for (const { draw, area, marginCm } of stages.filter(stage => getMaskBox(stage.area).width > 0)) {
    const crop = cropPlateInput(input, area, marginCm);
    const canvas = cropImage(plate, crop.box);
    draw(canvas, crop.input);
    plate = pasteImage(plate, canvas, crop.box);
  }
  return plate;
}
