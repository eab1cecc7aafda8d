import { launchImageLibrary } from 'react-native-image-picker';
import { ProblemError } from '../../domain/problem';
import type { PhotoPicker } from './PhotoPicker';

/** Android's picker throws above MediaStore.getPickImagesMaxLimit(), which is 100 on stock builds. */
const MAX_SELECTION_COUNT = 50;

/** The system picker needs no permission, so it also works under limited photo access. */
export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const {
      errorCode,
      errorMessage,
      assets = [],
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new ProblemError('library_failed', { cause: errorMessage ?? errorCode });
    }
    // The document picker of older Android versions ignores `selectionLimit`.
    return assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  },
};
