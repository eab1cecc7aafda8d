import { computeRgb, getPixel, getTrimmedMeanColor, type Rgb } from '../../../imaging/color';
import { createImage, createPlane, type RgbImage } from '../../../imaging/image';
import { lerp, smoothstep } from '../../../imaging/math';
import { createWhiteNoise } from '../../../imaging/noise';
import { sampleMaskIndices } from '../../../imaging/planeArithmetic';
import { addGrain } from '../../../imaging/blend';
import type { Body } from '../body/Body';
import { getSleeveSections } from '../body/bodyRegions';
import { getLevelY } from '../body/Figure';
import { getCrossSection, type Limb } from '../body/measureLimb';
import { ARMPIT_LEVEL } from '../body/measureTorso';
import { getLegwearEndY } from '../fit/extendOverOldSkirt';
import { createTubeMesh } from '../fit/Mesh';
import { extendColors } from '../pattern/createTexture';
import { type Canvas, cutLayer, drawLayer } from './Layer';
import { rasterizeMeshes } from './rasterizeMesh';

const TIGHTS_COLOR: Rgb = [40, 37, 41];
const TIGHTS_SHADE_EXPONENT = 3;
const SKIN_SHADE_EXPONENT = 1.5;
const SKIN_GRAIN_LEVELS = 1.4;
/** The share of the person's mean skin color in drawn skin; the rest follows the nearest real skin. */
const MEAN_SKIN_WEIGHT = 0.4;
/** The fraction of the arm over which drawn skin fades into real skin. */
const ARM_BLEND_LENGTH = 0.12;

/** Returns the color that the person's skin would have at each pixel. */
export function extendSkin({ image, masks, breadthPx }: Body): RgbImage {
  return extendColors(image, masks.bodySkin, 0.05 * breadthPx);
}

/** Draws the part of an arm that the old sleeve covered. */
export function drawBareArm(canvas: Canvas, arm: Limb, skin: RgbImage): void {
  const { body } = canvas;
  const meanColor = getTrimmedMeanColor(
    sampleMaskIndices(body.masks.bodySkin, 500).map(index => getPixel(body.image, index)),
    0.4,
    0.9,
  );
  const sections = getSleeveSections(
    body,
    arm,
    arm.coverage + ARM_BLEND_LENGTH,
    ({ bareRadiusPx }) => bareRadiusPx,
  );
  const colors = createImage({ width: 2, height: sections.length });
  const tube = createTubeMesh(sections, sections);
  const mesh = tube.map((row, rowIndex) => {
    const { x, y } = row[row.length >> 1].target;
    const localColor = getPixel(
      skin,
      Math.round(Math.min(y, skin.height - 1)) * skin.width + Math.round(x),
    );
    const meanWeight = lerp(1, MEAN_SKIN_WEIGHT, smoothstep(0.5, 1, rowIndex / tube.length));
    const color = computeRgb(
      channel => 255 * lerp(localColor[channel], meanColor[channel], meanWeight),
    );
    colors.data.set([...color, ...color], rowIndex * 6);
    const fadePx = (arm.coverage < 1 ? 0.45 : 1.5) * (tube.length - 1 - rowIndex);
    return row.map(vertex => ({
      ...vertex,
      source: { x: 0, y: rowIndex },
      shade: vertex.shade ** SKIN_SHADE_EXPONENT,
      edgeDistancePx: Math.min(vertex.edgeDistancePx, fadePx),
    }));
  });
  const layer = rasterizeMeshes(canvas, [mesh], { image: colors, imageScale: 1 });
  addGrain(layer.image, createWhiteNoise(layer.box, 1), SKIN_GRAIN_LEVELS, layer.alpha);
  drawLayer(canvas, layer, 0.15);
}

/** Whether old trousers or an old skirt would show below `hemY`. */
export function needsTights(body: Body, hemY: number): boolean {
  return hemY < Math.min(body.image.height + 0.1 * body.torsoLengthPx, getLegwearEndY(body));
}

/** Covers both legs with opaque tights, since the photo does not show their skin. */
export function drawTights(canvas: Canvas): void {
  const image = createImage({ width: 2, height: 2 });
  image.data.set(Array(4).fill(TIGHTS_COLOR).flat());
  for (const { sections } of canvas.body.legs) {
    const tube = sections
      .slice(3)
      .map(section => getCrossSection(section, section.bareRadiusPx + 2));
    const mesh = createTubeMesh(tube, tube).map(row =>
      row.map(vertex => ({ ...vertex, shade: vertex.shade ** TIGHTS_SHADE_EXPONENT })),
    );
    drawLayer(canvas, rasterizeMeshes(canvas, [mesh], { image, imageScale: 1 }));
  }
}

/** Redraws the photo's arms and hands in front of the new garment, with or without their sleeves. */
export function restoreArms(canvas: Canvas, parts: 'skin' | 'skinAndSleeves'): void {
  const { body } = canvas;
  const { image, armMask, masks } = body;
  const [startY, endY] = [getLevelY(body, ARMPIT_LEVEL / 2), getLevelY(body, ARMPIT_LEVEL)];
  const mask = createPlane(image);
  for (let index = 0; index < mask.data.length; index++) {
    if (armMask.data[index] === 0) continue;
    const opacity =
      parts === 'skin'
        ? Math.min(armMask.data[index], masks.bodySkin.data[index])
        : armMask.data[index];
    mask.data[index] =
      smoothstep(0.35, 0.9, opacity) * smoothstep(startY, endY, index / image.width);
  }
  drawLayer(canvas, cutLayer(canvas, image, mask), 0.25);
}
