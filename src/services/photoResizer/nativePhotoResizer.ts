import ImageResizer from '@bam.tech/react-native-image-resizer';
import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import type { PhotoResizer } from './PhotoResizer';

const JPEG_QUALITY = 92;
const EXTRA_ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;
const TRANSPARENT_FORMAT_PATTERN = /\.(png|webp|gif|avif)$/i;
/** Without an alpha channel, Android creates a bitmap of 16 bits a pixel. */
const ENABLE_ALPHA = true;
const WHITE = { r: 1, g: 1, b: 1 };

async function readAndRemoveFile(path: string): Promise<string> {
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
}

/** Replaces a PNG with a JPEG that is white where it was transparent, and returns the new path. */
async function flattenToJpeg(pngPath: string): Promise<string> {
  try {
    const image = await Images.loadFromFileAsync(pngPath);
    return await Images.createBlankImage(image.width, image.height, ENABLE_ALPHA, WHITE)
      .renderInto(image, 0, 0, image.width, image.height)
      .saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  } finally {
    await unlink(pngPath);
  }
}

export const nativePhotoResizer: PhotoResizer = {
  async resizePhoto(uri, maxSidePx) {
    // Android's JPEG encoder turns transparency black, which hides a dark garment in a cutout.
    const needsFlattening = Platform.OS === 'android' && TRANSPARENT_FORMAT_PATTERN.test(uri);
    const { path, width, height } = await ImageResizer.createResizedImage(
      uri,
      maxSidePx,
      maxSidePx,
      needsFlattening ? 'PNG' : 'JPEG',
      JPEG_QUALITY,
      EXTRA_ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    const jpegPath = needsFlattening ? await flattenToJpeg(path) : path;
    return { base64: await readAndRemoveFile(jpegPath), widthPx: width, heightPx: height };
  },
};
