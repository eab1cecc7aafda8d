import { addGrain } from '../../../imaging/blend';
import { computeRgb, convertLinearToRgb } from '../../../imaging/color';
import { cloneImage, type Plane, type RgbImage } from '../../../imaging/image';
import { paintPolygons } from '../../../imaging/paint';
import { addPlanes } from '../../../imaging/planeArithmetic';
import { EYES } from '../../../vision/faceLandmarks';
import { createBrowHairs, getBrowShape } from '../../browHairs';
import { measureHairColor } from '../../hairColor/hairPigment';
import { drawHiddenEars } from './drawEars';
import { fillBackground } from './fillBackground';
import { fillBody } from './fillBody';
import { fillHead } from './fillHead';
import { rasterizeHeadShape } from './layout';
import type { PlateInput } from './PlateInput';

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

/** Returns the photo with a bald head, rebuilt from back to front. */
export function removeHair(input: PlateInput, noise: Plane): RgbImage {
  const { subject, head, keepsEars, grainLevels } = input;
  const canvas = cloneImage(subject.image);
  const headShape = rasterizeHeadShape(subject, head);
  const filledBackground = fillBackground(canvas, input);
  fillBody(canvas, input);

  addGrain(canvas, noise, grainLevels, filledBackground);
  const filledSkin = fillHead(canvas, input, headShape);
  if (keepsEars) drawHiddenEars(canvas, subject, addPlanes(filledBackground, filledSkin));
  addGrain(canvas, noise, SKIN_GRAIN_GAIN * grainLevels, filledSkin);
  drawHiddenBrows(canvas, input, filledSkin);
  return canvas;
}
