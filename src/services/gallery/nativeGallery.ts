import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { ProblemError } from '../../domain/problem';
import { getNativeErrorFields } from '../getNativeErrorFields';
import { writeExportFile } from '../temporaryFiles/nativeTemporaryFiles';
import type { Gallery } from './Gallery';

const SCOPED_STORAGE_API_LEVEL = 29;

async function requestWritePermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  return (
    (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted'
  );
}

export const nativeGallery: Gallery = {
  async saveImage(base64) {
    if (!(await requestWritePermission())) {
      throw new ProblemError('gallery_denied');
    }
    try {
      await CameraRoll.saveAsset(await writeExportFile(base64), { type: 'photo' });
    } catch (cause) {
      const { code, domain } = getNativeErrorFields(cause);
      // On iOS the library reads the new asset back, which add-only access forbids. It then rejects
      // without a Photos error, although the image was saved.
      if (code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain') {
        return;
      }
      const isDenied = code?.startsWith('E_PHOTO_LIBRARY_AUTH_');
      throw new ProblemError(isDenied ? 'gallery_denied' : 'gallery_failed', { cause });
    }
  },
};
