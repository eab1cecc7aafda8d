import { blurPlane } from './blur';
import { getLinearPixel, type Rgb } from './color';
import { getBoundingBox, type Point } from './geometry';
import type { RgbImage, Size } from './image';
import { rasterizePolygons } from './morphology';

/** Calls `visit` with the index and the coverage of each pixel that the blurred `polygons` touch. */
export function visitPolygonPixels(
  size: Size,
  polygons: Point[][],
  featherPx: number,
  visit: (index: number, coverage: number) => void,
): void {
  const box = getBoundingBox(polygons.flat(), 2 + 2.5 * featherPx, size);
  const mask = rasterizePolygons(
    box,
    polygons.map(polygon => polygon.map(({ x, y }) => ({ x: x - box.left, y: y - box.top }))),
  );
  const coverages = (featherPx > 0 ? blurPlane(mask, featherPx) : mask).data;
  for (let y = 0, index = 0; y < box.height; y++) {
    for (let x = 0; x < box.width; x++, index++) {
      if (coverages[index] > 0.004) {
        visit((box.top + y) * size.width + box.left + x, coverages[index]);
      }
    }
  }
}

/** Fills the blurred `polygons` with `color`, in place, at the per-pixel opacity `getOpacity(index)`. */
export function paintPolygons(
  canvas: RgbImage,
  polygons: Point[][],
  color: Rgb,
  featherPx: number,
  getOpacity: (index: number) => number,
): void {
  const { data } = canvas;
  visitPolygonPixels(canvas, polygons, featherPx, (index, coverage) => {
    const opacity = coverage * getOpacity(index);
    for (let channel = 0; channel < 3; channel++) {
      data[index * 3 + channel] += opacity * (255 * color[channel] - data[index * 3 + channel]);
    }
  });
}

/** Returns the linear colors of the pixels inside `polygon`. */
export function getPolygonColors(image: RgbImage, polygon: Point[]): Rgb[] {
  const colors: Rgb[] = [];
  visitPolygonPixels(image, [polygon], 0, index => colors.push(getLinearPixel(image, index)));
  return colors;
}
