import {
  type Box,
  getBoundingBox,
  mapSquarePoint,
  type Point,
  type RotatedSquare,
} from './geometry';
import {
  cloneImage,
  createImage,
  createPlane,
  type Plane,
  type RgbImage,
  type Size,
} from './image';
import { cv, filterImage, filterPlane, type Mat } from './openCv';

const WARP_OVERSAMPLING = 1.3;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(2, Math.round(width * scale)),
    height: Math.max(2, Math.round(height * scale)),
  };
}

function resizeMat(input: Mat, output: Mat, { width, height }: Size): void {
  const interpolation = width < input.cols ? cv.INTER_AREA : cv.INTER_LINEAR;
  cv.resize(input, output, new cv.Size(width, height), 0, 0, interpolation);
}

export function resizePlane(plane: Plane, size: Size): Plane {
  return filterPlane(plane, (input, output) => resizeMat(input, output, size));
}

export function resizeImage(image: RgbImage, size: Size): RgbImage {
  return filterImage(image, (input, output) => resizeMat(input, output, size));
}

export function mirrorImage(image: RgbImage): RgbImage {
  return filterImage(image, (input, output) => cv.flip(input, output, 1));
}

export function cropPlane(plane: Plane, box: Box): Plane {
  const crop = createPlane(box);
  for (let y = 0; y < box.height; y++) {
    const start = (box.top + y) * plane.width + box.left;
    crop.data.set(plane.data.subarray(start, start + box.width), y * box.width);
  }
  return crop;
}

export function cropImage(image: RgbImage, box: Box): RgbImage {
  const crop = createImage(box);
  for (let y = 0; y < box.height; y++) {
    const start = ((box.top + y) * image.width + box.left) * 3;
    crop.data.set(image.data.subarray(start, start + box.width * 3), y * box.width * 3);
  }
  return crop;
}

/** Returns a copy of `image` whose `box` is replaced by `patch`. */
export function pasteImage(image: RgbImage, patch: RgbImage, box: Box): RgbImage {
  const result = cloneImage(image);
  for (let y = 0; y < box.height; y++) {
    const row = patch.data.subarray(y * box.width * 3, (y + 1) * box.width * 3);
    result.data.set(row, ((box.top + y) * image.width + box.left) * 3);
  }
  return result;
}

/** Returns a plane of `size` that contains `plane` in `box` and 0 elsewhere. */
export function padPlane(plane: Plane, box: Box, size: Size): Plane {
  const result = createPlane(size);
  for (let y = 0; y < box.height; y++) {
    const row = plane.data.subarray(y * box.width, (y + 1) * box.width);
    result.data.set(row, (box.top + y) * size.width + box.left);
  }
  return result;
}

/** Resamples `square` to an upright image of `sizePx`. `border` fills the area outside `image`. */
export function extractSquare(
  image: RgbImage,
  square: RotatedSquare,
  sizePx: number,
  border: 'black' | 'replicate' = 'black',
): RgbImage {
  // warpAffine has no area filter, so the square's bounding box is reduced first.
  const corners = [0, 1].flatMap(u => [0, 1].map(v => mapSquarePoint(square, u, v)));
  const box = getBoundingBox(corners, (2 * square.sizePx) / sizePx, image);
  const reducedSize = scaleSize(box, Math.min(1, (WARP_OVERSAMPLING * sizePx) / square.sizePx));
  const getReducedPoint = (column: number, row: number): Point => {
    const { x, y } = mapSquarePoint(square, (column + 0.5) / sizePx, (row + 0.5) / sizePx);
    return {
      x: ((x - box.left + 0.5) * reducedSize.width) / box.width - 0.5,
      y: ((y - box.top + 0.5) * reducedSize.height) / box.height - 0.5,
    };
  };
  const [origin, right, below] = [
    getReducedPoint(0, 0),
    getReducedPoint(1, 0),
    getReducedPoint(0, 1),
  ];
  const coefficients = (['x', 'y'] as const).flatMap(axis => [
    right[axis] - origin[axis],
    below[axis] - origin[axis],
    origin[axis],
  ]);
  return filterImage(cropImage(image, box), (input, output, track) => {
    const reduced = track(new cv.Mat());
    resizeMat(input, reduced, reducedSize);
    const matrix = track(cv.matFromArray(2, 3, cv.CV_64F, coefficients));
    const borderMode = border === 'black' ? cv.BORDER_CONSTANT : cv.BORDER_REPLICATE;
    cv.warpAffine(
      reduced,
      output,
      matrix,
      new cv.Size(sizePx, sizePx),
      cv.INTER_LINEAR | cv.WARP_INVERSE_MAP,
      borderMode,
    );
  });
}
