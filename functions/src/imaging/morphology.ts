import type { Box, Point } from './geometry';
import { createPlane, type Plane, type Size } from './image';
import { convertPlaneToMat, cv, filterPlane, withMats } from './openCv';
import { invertMask, smoothstepPlane } from './planeArithmetic';

const SUBPIXEL_BIT_COUNT = 4;

/** Returns each pixel's distance, in pixels, to the nearest pixel where `mask` exceeds `threshold`. */
export function getDistanceToMask(mask: Plane, threshold = 0.5): Plane {
  return filterPlane(mask, (input, output) => {
    cv.threshold(input, input, threshold, 1, cv.THRESH_BINARY_INV);
    input.convertTo(input, cv.CV_8U);
    cv.distanceTransform(input, output, cv.DIST_L2, 3);
    cv.threshold(output, output, mask.width + mask.height, 0, cv.THRESH_TRUNC);
  });
}

/** Grows the area where `mask` exceeds 0.5 by `radiusPx`. */
export function dilateMask(mask: Plane, radiusPx: number): Plane {
  return smoothstepPlane(radiusPx + 1, radiusPx, getDistanceToMask(mask));
}

/** Shrinks the area where `mask` exceeds 0.5 by `radiusPx`. */
export function erodeMask(mask: Plane, radiusPx: number): Plane {
  return smoothstepPlane(radiusPx, radiusPx + 1, getDistanceToMask(invertMask(mask)));
}

/** Returns the bounding box of the pixels where `mask` exceeds 0.5; it is empty if there are none. */
export function getMaskBox(mask: Plane): Box {
  return withMats(track => {
    const mat = track(convertPlaneToMat(mask));
    mat.convertTo(mat, cv.CV_8U);
    const { x, y, width, height } = cv.boundingRect(mat);
    return { left: x, top: y, width, height };
  });
}

/** Returns the anti-aliased mask of the union of `polygons`. */
export function rasterizePolygons(size: Size, polygons: Point[][]): Plane {
  return filterPlane(createPlane(size), (canvas, output, track) => {
    canvas.convertTo(canvas, cv.CV_8U);
    for (const polygon of polygons) {
      const coordinates = polygon
        .flatMap(({ x, y }) => [x, y])
        .map(value => Math.round(value * 2 ** SUBPIXEL_BIT_COUNT));
      const contours = track(new cv.MatVector());
      contours.push_back(track(cv.matFromArray(polygon.length, 1, cv.CV_32SC2, coordinates)));
      cv.fillPoly(canvas, contours, new cv.Scalar(255), cv.LINE_AA, SUBPIXEL_BIT_COUNT);
    }
    canvas.convertTo(output, cv.CV_32F, 1 / 255);
  });
}
