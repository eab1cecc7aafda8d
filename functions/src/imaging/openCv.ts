import openCvModule from '@techstark/opencv-js';
import type { Plane, RgbImage } from './image';

export type Mat = openCvModule.Mat;

/** The OpenCV runtime. It is defined once `loadOpenCv` resolves; `decodePhoto` awaits that. */
export let cv: typeof openCvModule;

export async function loadOpenCv(): Promise<void> {
  cv = await openCvModule;
}

interface Deletable {
  delete(): void;
}

/** Registers an OpenCV object for deletion and returns it. */
export type Track = <Resource extends Deletable>(resource: Resource) => Resource;

/** Runs `operation`, then frees the WebAssembly memory of every object that it tracked. */
export function withMats<Result>(operation: (track: Track) => Result): Result {
  const resources: Deletable[] = [];
  try {
    return operation(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.forEach(resource => resource.delete());
  }
}

export function convertPlaneToMat({ width, height, data }: Plane): Mat {
  const mat = new cv.Mat(height, width, cv.CV_32F);
  mat.data32F.set(data);
  return mat;
}

export function convertImageToMat({ width, height, data }: RgbImage): Mat {
  const mat = new cv.Mat(height, width, cv.CV_8UC3);
  mat.data.set(data);
  return mat;
}

/** Runs an OpenCV operation whose `output` is a single channel of any depth. */
export function filterPlane(
  plane: Plane,
  operation: (input: Mat, output: Mat, track: Track) => void,
): Plane {
  return withMats(track => {
    const output = track(new cv.Mat());
    operation(track(convertPlaneToMat(plane)), output, track);
    output.convertTo(output, cv.CV_32F);
    return { width: output.cols, height: output.rows, data: output.data32F.slice() };
  });
}

/** Runs an OpenCV operation whose `output` is 8-bit RGB. */
export function filterImage(
  image: RgbImage,
  operation: (input: Mat, output: Mat, track: Track) => void,
): RgbImage {
  return withMats(track => {
    const output = track(new cv.Mat());
    operation(track(convertImageToMat(image)), output, track);
    return { width: output.cols, height: output.rows, data: new Uint8ClampedArray(output.data) };
  });
}
