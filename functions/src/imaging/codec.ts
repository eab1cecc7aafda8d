import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../../../contract/errors';
import {
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_PIXEL_COUNT,
  MIN_SHORT_SIDE_PX,
  type PhotoKind,
} from '../../../contract/photo';
import type { RgbImage } from './image';
import { loadOpenCv } from './openCv';

const JPEG_QUALITY = 92;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

// The operation cache of libvips would keep pixels in memory after the response.
sharp.cache(false);

function throwUnreadablePhoto(): never {
  throw new ApiError('unreadable_photo', 'photo is not a complete JPEG, PNG or WebP file');
}

function validateHeader(
  { format, compression, width, height }: Metadata,
  minShortSidePx: number,
): void {
  if (!SUPPORTED_FORMATS.includes(format)) {
    const formatName = compression === 'hevc' ? 'HEIC (heif)' : format;
    throw new ApiError('unreadable_photo', `photo format ${formatName} is not JPEG, PNG or WebP`);
  }
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'photo_too_large',
      `photo is ${width}x${height}; the limit is ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  if (Math.min(width, height) < minShortSidePx) {
    throw new ApiError(
      'photo_too_small',
      `photo is ${width}x${height}; the short side must be at least ${minShortSidePx} px`,
    );
  }
}

export interface DecodeOptions {
  /** Selects the minimum short side; no minimum applies when absent. */
  kind?: PhotoKind;
  maxLongSidePx: number;
}

/** Validates a photo from its header, then decodes it upright, in sRGB and downscaled. */
export async function decodePhoto(
  bytes: Uint8Array,
  { kind, maxLongSidePx }: DecodeOptions,
): Promise<RgbImage> {
  if (bytes.length === 0) throwUnreadablePhoto();
  if (bytes.length > MAX_PHOTO_BYTE_COUNT) {
    throw new ApiError(
      'photo_too_large',
      `photo has ${bytes.length} bytes; the limit is ${MAX_PHOTO_BYTE_COUNT}`,
    );
  }
  const decoder = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  validateHeader(
    await decoder.metadata().catch(throwUnreadablePhoto),
    kind ? MIN_SHORT_SIDE_PX[kind] : 1,
  );
  const decoding = decoder
    .resize(maxLongSidePx, maxLongSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhoto);
  const [{ data, info }] = await Promise.all([decoding, loadOpenCv()]);
  return { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
}

/** Returns a sharp pipeline that reads `image`. */
export function createSharpPipeline({ width, height, data }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Encodes a JPEG without metadata. */
export function encodeJpeg(image: RgbImage): Promise<Buffer> {
  return createSharpPipeline(image)
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
