import ImageResizer from '@bam.tech/react-native-image-resizer';
import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import type { PhotoResizer } from './PhotoResizer';

const JPEG_QUALITY = 92;
const EXTRA_ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const nativePhotoResizer: PhotoResizer = {
  async resizePhoto(uri, maxSidePx) {
    const { path, width, height } = await ImageResizer.createResizedImage(
      uri,
      maxSidePx,
      maxSidePx,
      'JPEG',
      JPEG_QUALITY,
      EXTRA_ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    try {
      return { base64: await readFile(path, 'base64'), widthPx: width, heightPx: height };
    } finally {
      await unlink(path);
    }
  },
};
