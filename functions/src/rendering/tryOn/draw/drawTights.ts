import type { Rgb } from '../../../imaging/color';
import { createImage } from '../../../imaging/image';
import type { Body } from '../body/Body';
import { getCrossSection } from '../body/Limb';
import { getLegwearEndY } from '../fit/extendOverOldSkirt';
import { createTubeMesh } from '../fit/Mesh';
import { type Canvas, drawLayer } from './Layer';
import { rasterizeMeshes } from './rasterizeMesh';

const COLOR_LEVELS: Rgb = [44, 40, 44];
const SHADE_EXPONENT = 3;
const RADIUS_SCALE = 1.06;
/** In torso lengths. */
const HEM_OVERLAP = 0.14;

/** Whether old trousers or an old skirt would show below `hemY`. */
export function needsTights(body: Body, hemY: number): boolean {
  return hemY < Math.min(body.image.height + 0.1 * body.torsoLengthPx, getLegwearEndY(body));
}

/** Covers both legs below `hemY` with opaque tights, since the photo does not show their skin. */
export function drawTights(canvas: Canvas, hemY: number): void {
  const image = createImage({ width: 2, height: 2 });
  image.data.set(Array(4).fill(COLOR_LEVELS).flat());
  const startY = hemY - HEM_OVERLAP * canvas.body.torsoLengthPx;
  for (const { bareSections } of canvas.body.legs) {
    const tube = bareSections
      .filter(({ center }, index) => center.y > startY || index > bareSections.length - 3)
      .map(section => getCrossSection(section, RADIUS_SCALE));
    const mesh = createTubeMesh(tube, tube).map(row =>
      row.map(vertex => ({ ...vertex, shade: vertex.shade ** SHADE_EXPONENT })),
    );
    drawLayer(canvas, rasterizeMeshes(canvas, [mesh], { image, imageScale: 1 }));
  }
}
