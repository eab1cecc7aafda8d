/** 8-bit sRGB pixels in row-major order, three interleaved channels. */
export interface RgbImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** One floating-point channel in row-major order. Masks and color channels range from 0 to 1. */
export interface Plane {
  width: number;
  height: number;
  data: Float32Array;
}

export interface Size {
  width: number;
  height: number;
}

export function createImage({ width, height }: Size): RgbImage {
  return { width, height, data: new Uint8ClampedArray(width * height * 3) };
}

export function cloneImage({ width, height, data }: RgbImage): RgbImage {
  return { width, height, data: data.slice() };
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

/** Returns a plane whose value at each pixel is `getValue(index, x, y)`. */
export function computePlane(
  size: Size,
  getValue: (index: number, x: number, y: number) => number,
): Plane {
  const plane = createPlane(size);
  const { width, height, data } = plane;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) data[index] = getValue(index, x, y);
  }
  return plane;
}

/** Returns the red, green and blue channels, still sRGB-encoded, from 0 to 1. */
export function splitChannels(image: RgbImage): Plane[] {
  return [0, 1, 2].map(channel => {
    const plane = createPlane(image);
    for (let index = 0; index < plane.data.length; index++) {
      plane.data[index] = image.data[index * 3 + channel] / 255;
    }
    return plane;
  });
}

export function mergeChannels(channels: Plane[]): RgbImage {
  const image = createImage(channels[0]);
  channels.forEach(({ data }, channel) => {
    for (let index = 0; index < data.length; index++) {
      image.data[index * 3 + channel] = data[index] * 255;
    }
  });
  return image;
}

/** Bilinear interpolation; coordinates outside the plane take the nearest edge value. */
export function samplePlane({ width, height, data }: Plane, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x, 0), width - 1.001);
  const clampedY = Math.min(Math.max(y, 0), height - 1.001);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const index = row * width + column;
  const fractionX = clampedX - column;
  const top = data[index] + (data[index + 1] - data[index]) * fractionX;
  const bottom = data[index + width] + (data[index + width + 1] - data[index + width]) * fractionX;
  return top + (bottom - top) * (clampedY - row);
}
